import asyncio
from dataclasses import replace

import pytest

from convoca.application import create_app, run_background_tasks
from tests.support.smtp_relay import run_smtp_relay

TIMEOUT_SECONDS = 60


@pytest.fixture
async def relay():
    async with run_smtp_relay() as relay:
        yield relay


@pytest.fixture
def create_workers(settings, adapters, relay):
    smtp_adapters = replace(adapters, email_sender=relay.create_sender())
    return lambda: [create_app(settings, smtp_adapters) for _ in range(2)]


async def test_200_codes_arrive_through_10_connections_across_a_restart(
    factory, clock, relay, create_workers, monkeypatch
):
    # As in a crash, the attempts in progress are abandoned.
    monkeypatch.setattr("convoca.delivery.dispatcher.SHUTDOWN_TIMEOUT_SECONDS", 0)
    addresses = [f"member{index:03}@example.org" for index in range(200)]
    for address in addresses:
        await factory.send_request("POST", "/auth/request-code", None, json={"email": address})
    relay.stall_after_count = 50
    first_worker, second_worker = create_workers()
    async with run_background_tasks(first_worker), run_background_tasks(second_worker):
        await asyncio.wait_for(relay.stalled.wait(), TIMEOUT_SECONDS)

    relay.stall_after_count = None
    clock.advance_time(seconds=30)
    workers = create_workers()
    async with run_background_tasks(workers[0]), run_background_tasks(workers[1]):
        await asyncio.gather(*(worker.state.email_dispatcher.drain_queue() for worker in workers))

    assert sorted(envelope.rcpt_tos[0] for envelope in relay.envelopes) == addresses
    assert relay.refused_connection_count == 0
