from pydantic_core import from_json
from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.locks import LockScope, acquire_lock
from convoca.models.polls import Ballot, Poll, TallySnapshot
from convoca.polls.configs import CONFIG_ADAPTER
from convoca.polls.schemas import PollResults
from convoca.polls.tally.dispatch import TALLY_ADAPTER, tally_answers

# One statement, so that the counter and the answers come from the same database snapshot.
CURRENT_ANSWERS = select(
    Poll.submission_count,
    select(cast(func.json_agg(Ballot.answer), Text))
    .where(Ballot.poll_id == Poll.id)
    .scalar_subquery(),
).where(Poll.id == bindparam("poll_id"))


async def recount_ballots(session: AsyncSession, poll: Poll, snapshot: TallySnapshot) -> None:
    result = await session.execute(CURRENT_ANSWERS, {"poll_id": poll.id})
    submission_count, answers_json = result.one()
    answers = from_json(answers_json or "[]")
    config = CONFIG_ADAPTER.validate_python(poll.config)

    snapshot.tally = tally_answers(config, poll.option_ids, answers, poll.lot_seed).model_dump()
    snapshot.submission_count = submission_count
    snapshot.ballot_count = len(answers)
    session.add(snapshot)


async def get_current_snapshot(session: AsyncSession, poll: Poll) -> TallySnapshot:
    """Return a snapshot that counts at least every ballot committed before `poll` was loaded."""
    snapshot = await session.get(TallySnapshot, poll.id)
    if snapshot is not None and snapshot.submission_count >= poll.submission_count:
        return snapshot

    # Concurrent readers wait here for one recount and then reuse it.
    await acquire_lock(session, LockScope.TALLY, poll.id)
    snapshot = await session.get(TallySnapshot, poll.id, populate_existing=True)
    if snapshot is None or snapshot.submission_count < poll.submission_count:
        snapshot = snapshot or TallySnapshot(poll_id=poll.id)
        await recount_ballots(session, poll, snapshot)
    return snapshot


def reaches_quorum(poll: Poll, ballot_count: int) -> bool | None:
    if poll.quorum_percent is None:
        return None
    return ballot_count > 0 and 100 * ballot_count >= poll.quorum_percent * poll.eligible_count


async def build_results(session: AsyncSession, poll: Poll) -> PollResults:
    snapshot = await get_current_snapshot(session, poll)
    tally = TALLY_ADAPTER.validate_python(snapshot.tally)
    quorum_reached = reaches_quorum(poll, snapshot.ballot_count)
    return PollResults(
        ballot_count=snapshot.ballot_count,
        eligible_count=poll.eligible_count,
        quorum_reached=quorum_reached,
        tally=tally.remove_decision() if quorum_reached is False else tally,
    )
