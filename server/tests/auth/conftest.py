import pytest


@pytest.fixture
def verify_code(client):
    async def post_code(code, email="member@example.org"):
        return await client.post("/auth/verify", json={"email": email, "code": code})

    return post_code
