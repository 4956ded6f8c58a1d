import asyncio
from dataclasses import replace
from unittest.mock import AsyncMock

import pytest
from asyncpg import CannotConnectNowError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError


async def test_token_in_the_first_message_is_answered_with_ready(open_socket, member):
    socket = await open_socket()

    await socket.send_token(member)

    assert (await socket.receive_message())["type"] == "ready"


@pytest.mark.parametrize("message", ["", "not JSON", "{}", '{"token": 1}', b"\x00"])
async def test_malformed_first_message_closes_the_socket(open_socket, message):
    socket = await open_socket()

    await socket.connection.send(message)

    assert await socket.receive_close_code() == 1002


async def test_socket_without_a_first_message_is_closed_after_the_timeout(open_socket, monkeypatch):
    monkeypatch.setattr("convoca.realtime.router.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    socket = await open_socket()

    assert await socket.receive_close_code() == 1002


async def test_invalid_token_is_rejected(open_socket, member):
    socket = await open_socket()

    await socket.send_token(replace(member, token="invalid"))

    assert await socket.receive_close_code() == 1008


async def test_token_of_a_revoked_session_is_rejected(client, open_socket, member):
    await client.post("/auth/sign-out", auth=member)
    socket = await open_socket()

    await socket.send_token(member)

    assert await socket.receive_close_code() == 1008


@pytest.mark.parametrize("path", ["/auth/sign-out", "/me/deletion-request"])
async def test_revoking_the_session_closes_its_open_socket(factory, open_socket, member, path):
    socket = await open_socket(member)

    await factory.send_request("POST", path, member, json={})

    assert await socket.receive_close_code() == 1008


async def test_session_expiry_closes_its_open_socket(clock, open_socket, member):
    socket = await open_socket(member)

    clock.advance_time(days=180)

    assert await socket.receive_close_code() == 1008


@pytest.mark.parametrize(
    "error_class", [ConnectionRefusedError, TimeoutError, CannotConnectNowError, PoolTimeoutError]
)
async def test_unavailable_database_closes_the_socket_with_try_again_later(
    open_socket, member, monkeypatch, error_class
):
    monkeypatch.setattr("convoca.realtime.router.load_actor", AsyncMock(side_effect=error_class))
    socket = await open_socket()

    await socket.send_token(member)

    assert await socket.receive_close_code() == 1013


async def test_invalid_subscription_closes_the_socket(open_socket, member):
    socket = await open_socket(member)

    await socket.connection.send('{"watches": [{"type": "moderation.changed"}]}')

    assert await socket.receive_close_code() == 1002


async def test_eleventh_socket_of_one_user_is_rejected(open_socket, organizer, member):
    for account in [organizer, *[member] * 10]:
        await open_socket(account)
    socket = await open_socket()

    await socket.send_token(member)

    assert await socket.receive_close_code() == 1013


async def test_closed_socket_does_not_count_toward_the_limit(open_socket, member):
    earlier_sockets = [await open_socket(member) for _ in range(10)]
    await earlier_sockets[0].connection.close()
    socket = await open_socket()

    await socket.send_token(member)

    assert (await socket.receive_message())["type"] == "ready"


async def test_socket_waits_for_earlier_sockets_beyond_the_queue_timeout(
    worker, open_socket, member, monkeypatch
):
    await open_socket(member)
    monkeypatch.setattr("convoca.core.transaction_queue.QUEUE_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(worker.app.state.hub, "authentication_slots", asyncio.Semaphore(1))
    sockets = [await open_socket() for _ in range(8)]

    await asyncio.gather(*(socket.send_token(member) for socket in sockets))

    assert [(await socket.receive_message())["type"] for socket in sockets] == ["ready"] * 8
