from contextlib import AsyncExitStack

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


async def test_request_is_refused_when_its_wait_for_a_slot_times_out(client, occupy_slots):
    await occupy_slots(10)

    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_failed_request_releases_its_slot(client, member, occupy_slots):
    await occupy_slots(7, is_read=True)
    await occupy_slots(2)
    failed_response = await client.get("/invites/UNKNOWN", auth=member)

    next_response = await client.get("/health")

    assert (failed_response.status_code, next_response.status_code) == (404, 200)


async def test_reads_leave_two_slots_for_writes(client, member, occupy_slots):
    await occupy_slots(8, is_read=True)

    response = await client.get("/me", auth=member)

    assert response.status_code == 503


async def test_write_does_not_wait_for_reads(client, member, occupy_slots):
    await occupy_slots(8, is_read=True)

    response = await client.patch("/me", json={"locale": "es"}, auth=member)

    assert response.status_code == 200
