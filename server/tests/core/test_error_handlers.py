import socket
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text

from convoca.application import create_app
from convoca.models.users import User


def create_client(app):
    transport = httpx.ASGITransport(app=app, raise_app_exceptions=False)
    return httpx.AsyncClient(transport=transport, base_url="https://convoca.example")


@pytest.fixture
def patch_profile_update(monkeypatch):
    return lambda function: monkeypatch.setattr("convoca.users.service.update_profile", function)


async def test_unknown_route_returns_the_error_shape(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "detail": "Not Found"}


async def test_unsupported_method_returns_the_allowed_methods(client):
    response = await client.get("/auth/verify")

    assert response.status_code == 405
    assert response.headers["allow"] == "POST"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b'{"email": ', id="truncated"),
        pytest.param(b'{"email": "\xff"}', id="not UTF-8"),
        pytest.param(b"[" * 100_000, id="deep nesting"),
        pytest.param(b"9" * 5000, id="5000 digits"),
        pytest.param(rb'{"email": "a@example.org", "code": "\ud800"}', id="lone surrogate"),
    ],
)
async def test_malformed_body_is_invalid_input(client, content):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/verify", content=content, headers=headers)

    assert response.is_client_error
    assert response.json()["code"] == "invalid_input"


async def test_validation_error_names_the_field_and_omits_its_value(client):
    body = {"email": "member@example.org", "code": 4561298}

    response = await client.post("/auth/verify", json=body)

    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid_input",
        "detail": "body.code: Input should be a valid string",
    }


async def test_unexpected_error_does_not_expose_its_message(app, organizer, patch_profile_update):
    async def raise_error(*_args, **_kwargs):
        raise ValueError("member@example.org")

    patch_profile_update(raise_error)

    async with create_client(app) as client:
        response = await client.patch("/me", json={}, auth=organizer)

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "detail": "unexpected server error"}


async def test_database_error_is_logged_without_its_values(
    caplog, client, organizer, patch_profile_update
):
    async def cast_email_to_integer(session, **_kwargs):
        await session.execute(text("SELECT CAST(email AS integer) FROM users"))

    patch_profile_update(cast_email_to_integer)

    await client.patch("/me", json={}, auth=organizer)

    assert "sqlstate='22P02'" in caplog.text
    assert organizer.email not in caplog.text


async def test_unexpectedly_missing_row_is_a_server_error(app, organizer, patch_profile_update):
    async def load_missing_user(session, **_kwargs):
        await session.get_one(User, uuid4())

    patch_profile_update(load_missing_user)

    async with create_client(app) as client:
        response = await client.patch("/me", json={}, auth=organizer)

    assert response.status_code == 500


async def test_foreign_key_violation_is_a_logged_server_error(
    caplog, client, organizer, patch_profile_update
):
    async def refer_to_missing_user(session, **_kwargs):
        await session.execute(text("UPDATE user_sessions SET user_id = gen_random_uuid()"))

    patch_profile_update(refer_to_missing_user)

    response = await client.patch("/me", json={}, auth=organizer)

    assert response.status_code == 500
    assert "sqlstate='23503'" in caplog.text


async def test_failed_commit_is_not_reported_as_success(
    client, organizer, member, patch_profile_update
):
    async def assign_duplicate_email(_session, *, user, request):
        user.email = member.email

    patch_profile_update(assign_duplicate_email)

    response = await client.patch("/me", json={}, auth=organizer)

    assert response.status_code == 500


async def test_health_check_returns_503_when_the_database_is_unreachable(settings, adapters):
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://convoca@127.0.0.1:{non_listening_socket.getsockname()[1]}/db"
        app = create_app(settings.model_copy(update={"database_url": database_url}), adapters)

        async with create_client(app) as client:
            response = await client.get("/health")

    assert response.status_code == 503
    assert response.json()["code"] == "service_unavailable"
