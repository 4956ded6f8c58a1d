from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.locks import LockScope, acquire_lock
from convoca.models.polls import Ballot, EligibleVoter, Poll, PollStatus
from convoca.polls.ballot_changes import count_ballot_change
from convoca.polls.kinds.registry import ANSWER_ADAPTER, check_answer
from convoca.polls.lifecycle import require_status
from convoca.polls.queries import get_poll_with_participation
from convoca.polls.schemas import BallotRequest, OwnBallot
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType

OWN_ANSWER = select(Ballot.answer).filter_by(
    poll_id=bindparam("poll_id"), voter_id=bindparam("actor_id")
)
NEW_BALLOT = insert(Ballot).values(
    id=bindparam("ballot_id"),
    poll_id=bindparam("voted_poll_id"),
    voter_id=bindparam("actor_id"),
    answer=bindparam("new_answer"),
    cast_at=bindparam("now"),
    updated_at=bindparam("now"),
)
SAVE_BALLOT = NEW_BALLOT.on_conflict_do_update(
    index_elements=[Ballot.poll_id, Ballot.voter_id],
    set_={"answer": NEW_BALLOT.excluded.answer, "updated_at": NEW_BALLOT.excluded.updated_at},
).execution_options(dml_strategy="raw")
# Returns a row only for the voter's first ballot.
MARK_AS_VOTED = (
    update(EligibleVoter)
    .filter_by(poll_id=bindparam("voted_poll_id"), user_id=bindparam("actor_id"), has_voted=False)
    .values(has_voted=True)
    .returning(EligibleVoter.user_id)
    .cte()
)
# Matches no row if the poll ended or changed while the ballot waited for the lock.
COUNT_SUBMISSION = (
    update(Poll)
    .where(
        Poll.id == bindparam("voted_poll_id"),
        Poll.revision == bindparam("checked_revision"),
        Poll.status == PollStatus.OPEN,
    )
    .values(
        submission_count=Poll.submission_count + 1,
        ballot_count=Poll.ballot_count
        + select(func.count()).select_from(MARK_AS_VOTED).scalar_subquery(),
    )
    .returning(Poll.id)
    .execution_options(synchronize_session=False)
)


def require_revision(poll: Poll, revision: int | None) -> None:
    if revision not in (None, poll.revision):
        raise ConflictError(ErrorCode.POLL_CHANGED, f"the poll is now at revision={poll.revision}")


async def save_ballot(
    session: AsyncSession, actor: Actor, poll: Poll, request: BallotRequest
) -> None:
    checked_revision = poll.revision
    voter = {"voted_poll_id": poll.id, "actor_id": actor.id}
    ballot = {
        "ballot_id": uuid4(),
        "new_answer": request.answer.model_dump(),
        "now": get_current_time(),
    }

    await session.execute(SAVE_BALLOT, voter | ballot)
    await publish_event(session, RealtimeEventType.POLL_UPDATED, poll.community_id, poll.id)
    # Runs last because it locks the poll's row, for which other ballots wait until the commit.
    if not await session.scalar(COUNT_SUBMISSION, voter | {"checked_revision": checked_revision}):
        await session.refresh(poll)
        require_status(poll, PollStatus.OPEN)
        require_revision(poll, checked_revision)


async def cast_ballot(
    session: AsyncSession, *, actor: Actor, poll_id: UUID, request: BallotRequest
) -> OwnBallot:
    poll, has_voted = await get_poll_with_participation(session, actor, poll_id)
    require_status(poll, PollStatus.OPEN)
    if has_voted is None:
        raise ConflictError(ErrorCode.NOT_ELIGIBLE, "the user was not a member at opensAt")
    require_revision(poll, request.poll_revision)
    check_answer(poll, request.answer)

    await acquire_lock(session, LockScope.POLL, poll_id, shared=True)
    if has_voted:
        await count_ballot_change(session, poll_id, actor.id)
    await save_ballot(session, actor, poll, request)
    return OwnBallot(answer=request.answer)


async def get_own_ballot(session: AsyncSession, *, actor: Actor, poll_id: UUID) -> OwnBallot:
    await get_poll_with_participation(session, actor, poll_id)
    answer = await session.scalar(OWN_ANSWER, {"poll_id": poll_id, "actor_id": actor.id})
    return OwnBallot(answer=ANSWER_ADAPTER.validate_python(answer) if answer else None)
