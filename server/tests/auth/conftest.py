import pytest

from dev.fakes import extract_sign_in_code


@pytest.fixture
def request_code(factory, adapters):
    async def request_emailed_code(email="member@example.org", **fields):
        body = {"email": email, **fields}
        await factory.send_request("POST", "/auth/request-code", None, json=body)
        return extract_sign_in_code(adapters.email_sender.emails[-1])

    return request_emailed_code


@pytest.fixture
def verify_code(client):
    async def post_code(code, email="member@example.org"):
        return await client.post("/auth/verify", json={"email": email, "code": code})

    return post_code
