import asyncio
from unittest.mock import DEFAULT, AsyncMock

import pytest

from convoca.core.transaction_queue import TransactionQueue
from convoca.delivery.dispatcher import get_email_dispatcher, run_dispatcher
from convoca.dispatchers import create_email_dispatcher, create_push_dispatcher

TIMEOUT_SECONDS = 10


@pytest.fixture
def email_dispatcher(app, delivery_context, monkeypatch):
    dispatcher = create_email_dispatcher(delivery_context)
    dispatcher.max_concurrency = 1
    monkeypatch.setitem(app.dependency_overrides, get_email_dispatcher, lambda: dispatcher)
    return dispatcher


async def test_code_overtakes_an_earlier_alert(
    client, factory, adapters, community, member, delivery_context, run_job, email_dispatcher
):
    await factory.create_announcement(community)
    await create_push_dispatcher(delivery_context).drain_queue()
    await run_job("enqueue_alert_emails")
    await client.post("/auth/request-code", json={"email": "new@example.org"})

    await email_dispatcher.drain_queue()

    recipients = [email.recipient for email in adapters.email_sender.emails]
    assert recipients == ["new@example.org", member.email]


async def test_code_does_not_wait_for_the_poll_interval(
    client, adapters, email_dispatcher, monkeypatch
):
    monkeypatch.setattr("convoca.delivery.dispatcher.POLL_INTERVAL_SECONDS", 3600)
    emails = asyncio.Queue()
    adapters.email_sender.send = emails.put

    async with (
        run_dispatcher(email_dispatcher, TransactionQueue(1)),
        asyncio.timeout(TIMEOUT_SECONDS),
    ):
        await client.post("/auth/request-code", json={"email": "new@example.org"})
        email = await emails.get()

    assert email.recipient == "new@example.org"


async def test_email_in_progress_at_shutdown_is_not_sent_again(
    client, adapters, clock, email_dispatcher, send_deliveries
):
    emails = asyncio.Queue()
    adapters.email_sender.send = emails.put
    await client.post("/auth/request-code", json={"email": "new@example.org"})
    async with (
        run_dispatcher(email_dispatcher, TransactionQueue(1)),
        asyncio.timeout(TIMEOUT_SECONDS),
    ):
        await emails.get()
    clock.advance_time(minutes=1)

    await send_deliveries()

    assert emails.empty()


async def test_unexpected_error_does_not_block_the_next_delivery(
    client, adapters, email_dispatcher
):
    sender = adapters.email_sender
    sender.send = AsyncMock(wraps=sender.send, side_effect=[ValueError, DEFAULT])
    await client.post("/auth/request-code", json={"email": "first@example.org"})
    await client.post("/auth/request-code", json={"email": "second@example.org"})

    await email_dispatcher.drain_queue()

    assert [email.recipient for email in sender.emails] == ["second@example.org"]
