from dataclasses import replace

import pytest
from jwt.utils import base64url_encode
from pydantic import SecretStr
from sqlalchemy import select

from convoca.auth.service import delete_expired_credentials
from convoca.authorization.tokens import encode_session_token
from convoca.models.auth import SignInCode, UserSession


@pytest.fixture
async def account(factory):
    return await factory.create_account(email="member@example.org")


@pytest.fixture
async def user_session(session_factory, account):
    async with session_factory() as session:
        return await session.scalar(select(UserSession))


async def test_sign_out_revokes_only_the_session_of_its_token(
    client, account, request_code, verify_code
):
    sign_in_response = await verify_code(await request_code())
    second_device = replace(account, token=sign_in_response.json()["token"])

    await client.post("/auth/sign-out", auth=account)

    assert (await client.get("/me", auth=account)).status_code == 401
    assert (await client.get("/me", auth=second_device)).status_code == 200


async def test_deletion_request_revokes_a_pending_code(client, account, request_code, verify_code):
    code = await request_code()
    await client.post("/me/deletion-request", auth=account)

    response = await verify_code(code)

    assert response.status_code == 401


async def test_expired_token_is_rejected(client, clock, account):
    clock.advance_time(days=180, seconds=1)

    response = await client.get("/me", auth=account)

    assert response.json()["code"] == "unauthenticated"


async def test_token_signed_with_another_key_is_rejected(client, settings, account, user_session):
    secret_key = SecretStr("another-key-0123456789-abcdefghijklmnop")
    token = encode_session_token(
        settings.model_copy(update={"secret_key": secret_key}), user_session
    )

    response = await client.get("/me", auth=replace(account, token=token))

    assert response.json()["code"] == "unauthenticated"


async def test_unsigned_token_is_rejected(client, account):
    header = base64url_encode(b'{"alg":"none","typ":"JWT"}').decode()
    _, claims, _ = account.token.split(".")

    response = await client.get("/me", auth=replace(account, token=f"{header}.{claims}."))

    assert response.json()["code"] == "unauthenticated"


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Bearer \xff", b"Basic YTpi"])
async def test_malformed_authorization_header_is_rejected(client, header):
    response = await client.get("/me", headers={b"Authorization": header})

    assert response.status_code == 401
    assert response.json()["code"] == "unauthenticated"


@pytest.mark.parametrize(
    ("model", "lifetime_minutes"), [(SignInCode, 10), (UserSession, 180 * 24 * 60)]
)
@pytest.mark.parametrize(("remaining_minutes", "expected_row_count"), [(1, 1), (-1, 0)])
async def test_cleanup_deletes_only_expired_credentials(
    clock,
    session_factory,
    account,
    request_code,
    model,
    lifetime_minutes,
    remaining_minutes,
    expected_row_count,
):
    await request_code()
    clock.advance_time(minutes=lifetime_minutes - remaining_minutes)

    async with session_factory() as session:
        await delete_expired_credentials(session)

        assert len((await session.scalars(select(model))).all()) == expected_row_count
