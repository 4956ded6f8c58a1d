"""A poll's counts. Each worker caches those of an open poll; the close stores the final ones."""

import asyncio
from dataclasses import dataclass, field
from datetime import datetime
from functools import lru_cache
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import from_json
from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.models.base import build_upsert
from convoca.models.polls import Ballot, Poll, PollStatus, TallySnapshot
from convoca.polls.kinds.registry import CONFIG_ADAPTER, Tally, tally_answers
from convoca.polls.schemas import PollResults

MAX_CACHED_POLL_COUNT = 100

# One statement, so that the counter and the answers come from the same database snapshot.
CURRENT_ANSWERS = select(
    Poll.submission_count,
    select(cast(func.json_agg(Ballot.answer), Text))
    .where(Ballot.poll_id == Poll.id)
    .scalar_subquery(),
).where(Poll.id == bindparam("poll_id"))
STORED_SNAPSHOT = select(
    TallySnapshot.submission_count, TallySnapshot.ballot_count, TallySnapshot.tally
).where(TallySnapshot.poll_id == bindparam("poll_id"))


class Snapshot(BaseModel, frozen=True, from_attributes=True):
    submission_count: int
    ballot_count: int
    tally: Tally


@dataclass
class SnapshotCache:
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    snapshot: Snapshot | None = None


@lru_cache(maxsize=MAX_CACHED_POLL_COUNT)
def get_snapshot_cache(poll_id: UUID, created_at: datetime) -> SnapshotCache:
    """Return the poll's cache. `created_at` tells it from a deleted poll with the same id."""
    return SnapshotCache()


async def recount_ballots(session: AsyncSession, poll: Poll) -> Snapshot:
    result = await session.execute(CURRENT_ANSWERS, {"poll_id": poll.id})
    submission_count, answers_json = result.one()
    answers = from_json(answers_json or "[]")
    config = CONFIG_ADAPTER.validate_python(poll.config)

    return Snapshot(
        submission_count=submission_count,
        ballot_count=len(answers),
        tally=tally_answers(config, poll.option_ids, answers, poll.lot_seed),
    )


async def store_final_snapshot(session: AsyncSession, poll: Poll) -> None:
    snapshot = await recount_ballots(session, poll)
    await session.execute(build_upsert(TallySnapshot, poll_id=poll.id, **snapshot.model_dump()))


async def get_current_snapshot(session: AsyncSession, poll: Poll) -> Snapshot:
    """Return a snapshot that counts at least every ballot committed before `poll` was loaded."""
    if poll.status is PollStatus.CLOSED:
        result = await session.execute(STORED_SNAPSHOT, {"poll_id": poll.id})
        return Snapshot.model_validate(result.one())

    cache = get_snapshot_cache(poll.id, poll.created_at)
    # Concurrent requests wait here for one recount and then reuse it.
    async with cache.lock:
        if cache.snapshot is None or cache.snapshot.submission_count < poll.submission_count:
            cache.snapshot = await recount_ballots(session, poll)
        return cache.snapshot


def reaches_quorum(poll: Poll, ballot_count: int) -> bool | None:
    if poll.quorum_percent is None:
        return None
    return ballot_count > 0 and 100 * ballot_count >= poll.quorum_percent * poll.eligible_count


async def build_results(session: AsyncSession, poll: Poll) -> PollResults:
    snapshot = await get_current_snapshot(session, poll)
    tally = snapshot.tally
    quorum_reached = reaches_quorum(poll, snapshot.ballot_count)
    return PollResults(
        ballot_count=snapshot.ballot_count,
        eligible_count=poll.eligible_count,
        quorum_reached=quorum_reached,
        tally=tally.remove_decision() if quorum_reached is False else tally,
    )
