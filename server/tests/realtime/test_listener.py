import asyncio
from contextlib import asynccontextmanager
from unittest.mock import patch

from sqlalchemy import text

TIMEOUT_SECONDS = 10
# The listener's connection runs no statements but LISTEN and its health check.
TERMINATE_LISTENER = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND (query = 'SELECT 1' OR query LIKE 'LISTEN %')
""")


@asynccontextmanager
async def pause_listener(hub):
    """Suspend the listener, so that all events of the block fall into one interval."""
    is_paused, is_resumed = asyncio.Event(), asyncio.Event()

    async def wait_until_resumed(_session):
        is_paused.set()
        await is_resumed.wait()

    with patch.object(hub, "close_revoked_sockets", wait_until_resumed):
        await asyncio.wait_for(is_paused.wait(), TIMEOUT_SECONDS)
    try:
        yield
    finally:
        is_resumed.set()


async def test_event_reaches_the_sockets_of_every_worker_once(
    factory, second_worker, open_socket, community, organizer, member
):
    sockets = [await open_socket(organizer), await open_socket(member, second_worker)]

    await factory.create_thread(community)

    event_types = [await socket.drain_event_types() for socket in sockets]
    assert event_types == [["post.created"], ["post.created", "notification.created"]]


async def test_ballots_within_one_interval_are_coalesced(
    factory, worker, open_socket, community, organizer
):
    voters = await factory.create_members(community, 5)
    poll = await factory.create_poll(community)
    socket = await open_socket(organizer)

    async with pause_listener(worker.app.state.hub):
        for voter in voters:
            await factory.cast_ballot(poll, voter, optionId=poll["options"][0]["id"])

    assert await socket.drain_event_types() == ["poll.updated"]


async def test_replies_and_their_notifications_within_one_interval_are_coalesced(
    factory, worker, open_socket, community, organizer, member
):
    thread = await factory.create_thread(community, member)
    socket = await open_socket(member)

    async with pause_listener(worker.app.state.hub):
        for _ in range(5):
            await factory.create_post(thread["id"], organizer)

    assert sorted(await socket.drain_event_types()) == ["notification.created", "post.created"]


async def test_counter_event_waits_for_a_full_tick_while_content_does_not(
    factory, open_socket, community, member, monkeypatch
):
    event = await factory.create_event(community)
    socket = await open_socket(member)
    monkeypatch.setattr("convoca.realtime.listener.TICKS_PER_FULL_TICK", 1_000_000)

    await factory.set_rsvp(event, member)
    await factory.create_thread(community)

    assert await socket.drain_event_types() == ["post.created"]


async def test_terminated_listener_sends_ready_and_resumes_delivery(
    factory, open_socket, community, member
):
    socket = await open_socket(member)

    await factory.execute_statement(TERMINATE_LISTENER)
    first_message = await socket.receive_message()
    await factory.create_thread(community)

    assert (first_message["type"], first_message["isCurrent"]) == ("ready", False)
    assert await socket.drain_event_types() == ["post.created", "notification.created"]
