import asyncio
import json

import asyncpg
import pytest

from convoca.realtime.publisher import NOTIFY_CHANNEL
from tests.polls.support import FIELDS_BY_KIND, PollDriver
from tests.support.factory import format_time_from_now


@pytest.fixture
def create_poll(factory, community):
    async def create_poll_of_kind(kind="single_choice", *, community=community, **fields):
        body = await factory.create_poll(community, kind, **FIELDS_BY_KIND.get(kind, {}) | fields)
        return PollDriver(factory, community.organizer, body)

    return create_poll_of_kind


@pytest.fixture
def create_closed_poll(factory, community, create_poll):
    """Create a closed poll in which "Member N" gave `answers[N]` and the organizer did not vote."""

    async def create_poll_with_answers(kind, answers, **fields):
        voters = await factory.create_members(community, len(answers))
        poll = await create_poll(kind, **fields)
        for voter, answer in zip(voters, answers, strict=True):
            await poll.cast_ballot(voter, **answer)
        await poll.end_poll()
        return poll

    return create_poll_with_answers


@pytest.fixture
async def poll(create_poll, member):
    """An open single-choice poll that closes in 7 days. `organizer` and `member` are eligible."""
    return await create_poll()


@pytest.fixture
async def upcoming_poll(create_poll, member):
    """A single-choice poll that opens in 1 day and closes in 7 days."""
    return await create_poll(opensAt=format_time_from_now(days=1))


@pytest.fixture
async def drain_events(settings):
    """Return the realtime events that were committed since the previous call."""
    payloads = asyncio.Queue()
    connection = await asyncpg.connect(settings.database_url)
    await connection.add_listener(NOTIFY_CHANNEL, lambda *args: payloads.put_nowait(args[-1]))

    async def read_until_sentinel():
        await connection.execute("SELECT pg_notify($1, '')", NOTIFY_CHANNEL)
        events = []
        while payload := await payloads.get():
            events.append(json.loads(payload)["event"])
        return events

    yield read_until_sentinel
    await connection.close()
