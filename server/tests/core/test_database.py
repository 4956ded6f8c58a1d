from contextlib import AsyncExitStack

import pytest


@pytest.fixture
async def semaphore(app, settings, monkeypatch):
    """Leave one transaction slot free, and give requests no time to wait for it."""
    monkeypatch.setattr("convoca.core.database.QUEUE_TIMEOUT_SECONDS", 0)
    async with AsyncExitStack() as stack:
        for _ in range(settings.database_pool_size - 1):
            await stack.enter_async_context(app.state.transaction_semaphore)
        yield app.state.transaction_semaphore


async def test_request_is_refused_when_its_wait_for_a_transaction_times_out(client, semaphore):
    async with semaphore:
        response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_failed_request_releases_its_transaction_slot(client, member, semaphore):
    failed_response = await client.get("/invites/UNKNOWN", auth=member)

    next_response = await client.get("/health")

    assert (failed_response.status_code, next_response.status_code) == (404, 200)
