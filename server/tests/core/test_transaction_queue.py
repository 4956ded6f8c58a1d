import asyncio
from contextlib import AsyncExitStack
from unittest.mock import AsyncMock

import pytest


@pytest.fixture
async def occupy_slots(app, monkeypatch):
    """Hold some of the 10 slots, and give requests no time to wait for one."""

    async def acquire_slots(count, *, is_read=False):
        for _ in range(count):
            slot = app.state.transaction_queue.acquire_slot(is_read=is_read)
            await stack.enter_async_context(slot)

    monkeypatch.setattr("convoca.core.transaction_queue.QUEUE_TIMEOUT_SECONDS", 0)
    async with AsyncExitStack() as stack:
        yield acquire_slots


async def test_request_that_gets_no_slot_is_told_when_to_retry(client, member, occupy_slots):
    await occupy_slots(10)

    response = await client.get("/me", auth=member)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


async def test_health_check_needs_no_slot(client, occupy_slots):
    await occupy_slots(10)

    response = await client.get("/health")

    assert response.status_code == 200


async def test_read_is_dropped_when_its_client_has_disconnected(app, member):
    send = AsyncMock()
    headers = [(b"authorization", f"Bearer {member.token}".encode())]
    scope = {
        "type": "http",
        "method": "GET",
        "path": "/me",
        "query_string": b"",
        "headers": headers,
    }

    await app(scope, AsyncMock(return_value={"type": "http.disconnect"}), send)

    assert send.call_args_list[0].args[0]["status"] == 400


async def test_failed_request_releases_its_slot(client, member, occupy_slots):
    await occupy_slots(7, is_read=True)
    await occupy_slots(2)
    failed_response = await client.get("/invites/UNKNOWN", auth=member)

    next_response = await client.get("/me", auth=member)

    assert (failed_response.status_code, next_response.status_code) == (404, 200)


async def test_reads_leave_two_slots_for_writes(client, member, occupy_slots):
    await occupy_slots(8, is_read=True)

    response = await client.get("/me", auth=member)

    assert response.status_code == 503


async def test_write_does_not_wait_for_reads(client, member, occupy_slots):
    await occupy_slots(8, is_read=True)

    response = await client.patch("/me", json={"locale": "es"}, auth=member)

    assert response.status_code == 200


async def test_background_work_waits_for_the_request_in_progress(app):
    queue = app.state.transaction_queue
    async with queue.acquire_slot(is_read=False):
        waiting_task = asyncio.create_task(queue.wait_until_idle())
        done_early, _ = await asyncio.wait([waiting_task], timeout=0.01)

    done_afterwards, _ = await asyncio.wait([waiting_task], timeout=0.5)

    assert (len(done_early), len(done_afterwards)) == (0, 1)
