from random import randrange
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.actor import Actor
from convoca.core.errors import ConflictError, ErrorCode
from convoca.models.polls import BallotCounter, EligibleVoter, Poll, PollStatus
from convoca.notifications.inbox import mark_poll_notifications_read
from convoca.polls.access import Participation, lock_and_reload_poll, sync_and_get_poll
from convoca.polls.ballot_changes import count_ballot_change
from convoca.polls.ballot_storage import find_answer, save_answer
from convoca.polls.kinds.registry import ANSWER_ADAPTER, Answer, check_answer
from convoca.polls.lifecycle import require_status
from convoca.polls.schemas import BallotRequest, OwnBallot
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType

COUNTER_SHARD_COUNT = 8


def check_ballot(
    poll: Poll, participation: Participation, answer: Answer, *, expected_revision: int
) -> None:
    require_status(poll, PollStatus.OPEN)
    if not participation.is_eligible:
        raise ConflictError(ErrorCode.NOT_ELIGIBLE, "the user was not a member at opensAt")
    if poll.revision != expected_revision:
        raise ConflictError(ErrorCode.POLL_CHANGED, f"the poll is now at revision={poll.revision}")
    check_answer(poll, answer)


async def mark_as_voted(session: AsyncSession, poll_id: UUID, voter_id: UUID) -> bool:
    """Return True for the voter's first ballot, and for only one of two concurrent first ones."""
    marked_id = await session.scalar(
        update(EligibleVoter)
        .filter_by(poll_id=poll_id, user_id=voter_id, has_voted=False)
        .values(has_voted=True)
        .returning(EligibleVoter.user_id)
    )
    return marked_id is not None


async def count_submission(session: AsyncSession, poll_id: UUID, *, is_first_ballot: bool) -> None:
    await session.execute(
        insert(BallotCounter)
        .values(
            poll_id=poll_id,
            shard_index=randrange(COUNTER_SHARD_COUNT),
            ballot_count=int(is_first_ballot),
            submission_count=1,
        )
        .on_conflict_do_update(
            index_elements=["poll_id", "shard_index"],
            set_={
                "ballot_count": BallotCounter.ballot_count + int(is_first_ballot),
                "submission_count": BallotCounter.submission_count + 1,
            },
        )
    )


async def save_ballot(
    session: AsyncSession, key_store: BallotKeyStore, poll: Poll, voter_id: UUID, answer: Answer
) -> None:
    await save_answer(session, key_store, poll, voter_id, answer.model_dump())
    is_first_ballot = await mark_as_voted(session, poll.id, voter_id)
    await count_submission(session, poll.id, is_first_ballot=is_first_ballot)


async def cast_ballot(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    poll_id: UUID,
    request: BallotRequest,
) -> OwnBallot:
    poll, _ = await sync_and_get_poll(session, key_store, actor, poll_id)
    expected_revision = poll.revision if request.poll_revision is None else request.poll_revision

    poll, participation = await lock_and_reload_poll(session, actor, poll_id)
    check_ballot(poll, participation, request.answer, expected_revision=expected_revision)
    if participation.has_voted:
        await count_ballot_change(session, poll_id, actor.id)
    else:
        await mark_poll_notifications_read(session, actor=actor, poll_id=poll_id)

    await save_ballot(session, key_store, poll, actor.id, request.answer)
    # Without live results, an event for a changed ballot would reveal only the time of the change.
    if not participation.has_voted or poll.live_results:
        await publish_event(session, RealtimeEventType.POLL_UPDATED, poll.community_id, poll_id)
    return OwnBallot(answer=request.answer)


async def get_own_ballot(
    session: AsyncSession, *, key_store: BallotKeyStore, actor: Actor, poll: Poll
) -> OwnBallot:
    answer = await find_answer(session, key_store, poll, actor.id)
    return OwnBallot(answer=ANSWER_ADAPTER.validate_python(answer) if answer else None)
