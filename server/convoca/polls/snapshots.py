"""A poll's counts at one moment. The close stores the final ones."""

from pydantic import BaseModel
from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.database import get_deletable_row
from convoca.models.polls import Poll, StoredAnswer, TallySnapshot
from convoca.polls.kinds.registry import CONFIG_ADAPTER, Tally, tally_answers
from convoca.polls.schemas import PollResults


class Snapshot(BaseModel, frozen=True, from_attributes=True):
    ballot_count: int
    paper_count: int = 0
    spoiled_count: int = 0
    tally: Tally


def build_snapshot(poll: Poll, answers: list[StoredAnswer], *, lot_seed: str | None) -> Snapshot:
    config = CONFIG_ADAPTER.validate_python(poll.config)
    return Snapshot(
        ballot_count=len(answers),
        tally=tally_answers(config, poll.option_ids, answers, lot_seed, poll.eligible_count),
    )


async def store_final_snapshot(
    session: AsyncSession,
    poll: Poll,
    answers: list[StoredAnswer],
    *,
    paper_count: int = 0,
    spoiled_count: int = 0,
) -> None:
    snapshot = build_snapshot(poll, answers, lot_seed=poll.lot_seed)
    await session.execute(
        insert(TallySnapshot).values(
            poll_id=poll.id,
            ballot_count=snapshot.ballot_count,
            paper_count=paper_count,
            spoiled_count=spoiled_count,
            tally=snapshot.tally.model_dump(),
        )
    )


def reaches_quorum(poll: Poll, turnout: int) -> bool | None:
    if poll.meeting_id and poll.quorum_count:
        return poll.eligible_count >= poll.quorum_count
    required_count = poll.required_ballot_count
    return None if required_count is None else turnout >= required_count


def build_results(poll: Poll, snapshot: Snapshot) -> PollResults:
    tally = snapshot.tally
    quorum_reached = reaches_quorum(poll, snapshot.ballot_count + snapshot.spoiled_count)
    return PollResults(
        ballot_count=snapshot.ballot_count,
        paper_count=snapshot.paper_count,
        spoiled_count=snapshot.spoiled_count,
        eligible_count=poll.eligible_count,
        quorum_reached=quorum_reached,
        tally=tally.remove_decision() if quorum_reached is False else tally,
    )


async def get_final_results(session: AsyncSession, poll: Poll) -> PollResults:
    stored_snapshot = await get_deletable_row(session, TallySnapshot, poll.id)
    return build_results(poll, Snapshot.model_validate(stored_snapshot))
