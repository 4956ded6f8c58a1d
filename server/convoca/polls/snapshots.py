import asyncio
from dataclasses import dataclass, field
from uuid import UUID
from weakref import WeakValueDictionary

from pydantic import BaseModel
from pydantic_core import from_json
from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.locks import LockScope, acquire_lock
from convoca.models.polls import Ballot, Poll, TallySnapshot
from convoca.polls.configs import CONFIG_ADAPTER
from convoca.polls.schemas import PollResults
from convoca.polls.tally.dispatch import Tally, tally_answers

# One statement, so that the counter and the answers come from the same database snapshot.
CURRENT_ANSWERS = select(
    Poll.submission_count,
    select(cast(func.json_agg(Ballot.answer), Text))
    .where(Ballot.poll_id == Poll.id)
    .scalar_subquery(),
).where(Poll.id == bindparam("poll_id"))
STORED_SNAPSHOT = select(
    TallySnapshot.submission_count, TallySnapshot.ballot_count, TallySnapshot.tally
).where(
    TallySnapshot.poll_id == bindparam("poll_id"),
    TallySnapshot.submission_count >= bindparam("submission_count"),
)
NEW_SNAPSHOT = insert(TallySnapshot)
SAVE_SNAPSHOT = NEW_SNAPSHOT.on_conflict_do_update(
    index_elements=[TallySnapshot.poll_id],
    set_={
        name: NEW_SNAPSHOT.excluded[name] for name in ("submission_count", "ballot_count", "tally")
    },
)


class Snapshot(BaseModel, frozen=True, from_attributes=True):
    submission_count: int
    ballot_count: int
    tally: Tally


@dataclass
class SharedRefresh:
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    snapshot: Snapshot | None = None


# An entry exists only while a request of this worker waits for the poll's snapshot.
refreshes_by_poll_id: WeakValueDictionary[UUID, SharedRefresh] = WeakValueDictionary()


async def find_current_snapshot(session: AsyncSession, poll: Poll) -> Snapshot | None:
    parameters = {"poll_id": poll.id, "submission_count": poll.submission_count}
    row = (await session.execute(STORED_SNAPSHOT, parameters)).first()
    return Snapshot.model_validate(row) if row else None


async def recount_ballots(session: AsyncSession, poll: Poll) -> Snapshot:
    result = await session.execute(CURRENT_ANSWERS, {"poll_id": poll.id})
    submission_count, answers_json = result.one()
    answers = from_json(answers_json or "[]")
    config = CONFIG_ADAPTER.validate_python(poll.config)

    snapshot = Snapshot(
        submission_count=submission_count,
        ballot_count=len(answers),
        tally=tally_answers(config, poll.option_ids, answers, poll.lot_seed),
    )
    await session.execute(SAVE_SNAPSHOT, {"poll_id": poll.id, **snapshot.model_dump()})
    return snapshot


async def refresh_snapshot(session: AsyncSession, poll: Poll) -> Snapshot:
    # Other workers wait here for one recount and then reuse it.
    await acquire_lock(session, LockScope.TALLY, poll.id)
    return await find_current_snapshot(session, poll) or await recount_ballots(session, poll)


async def get_current_snapshot(session: AsyncSession, poll: Poll) -> Snapshot:
    """Return a snapshot that counts at least every ballot committed before `poll` was loaded."""
    if snapshot := await find_current_snapshot(session, poll):
        return snapshot

    # One request refreshes for the others of this worker. If each took the database lock in turn
    # and held it until its commit, the queue would occupy the whole connection pool.
    refresh = refreshes_by_poll_id.setdefault(poll.id, SharedRefresh())
    async with refresh.lock:
        if refresh.snapshot is None or refresh.snapshot.submission_count < poll.submission_count:
            refresh.snapshot = await refresh_snapshot(session, poll)
        return refresh.snapshot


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
