from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.dml import ReturningUpdate

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.actor import Actor
from convoca.authorization.filters import (
    VIEWER_ID_PARAMETER,
    IdExpression,
)
from convoca.core.errors import ConflictError, ErrorCode
from convoca.models.polls import Poll, PollStatus
from convoca.models.voters import EligibleVoter, VoterStatus
from convoca.polls.access import Participation, get_poll_view, sync_and_lock_poll
from convoca.polls.ballot_changes import count_ballot_change
from convoca.polls.ballot_storage import build_answer_columns, find_answer
from convoca.polls.ballot_writes import write_ballot
from convoca.polls.kinds.registry import ANSWER_ADAPTER, Answer, check_answer
from convoca.polls.lifecycle import require_status
from convoca.polls.schemas import BallotReceipt, BallotRequest, OwnBallot


@dataclass(frozen=True)
class BallotClaim:
    voter_id: UUID
    is_first_ballot: bool


def match_voter(
    poll_id: IdExpression, caster_id: IdExpression, voter_id: UUID | None
) -> ColumnElement[bool]:
    """Match a voter whose ballot `caster_id` casts: `voter_id`, or else the caster as a voter."""
    return and_(
        EligibleVoter.poll_id == poll_id,
        EligibleVoter.caster_id == caster_id,
        EligibleVoter.id == voter_id if voter_id else ~EligibleVoter.has_proxy,
    )


def build_claim(voter_condition: ColumnElement[bool]) -> ReturningUpdate[UUID]:
    return (
        update(EligibleVoter)
        .where(voter_condition, EligibleVoter.status == VoterStatus.PENDING)
        .values(status=VoterStatus.VOTED)
        .returning(EligibleVoter.id)
        .execution_options(dml_strategy="core_only")
    )


# Prebuilt, because building it takes a tenth of the CPU budget per voter.
CLAIM_OWN_BALLOT = build_claim(match_voter(bindparam("claimed_poll_id"), VIEWER_ID_PARAMETER, None))


async def claim_ballot(
    session: AsyncSession, poll_id: UUID, caster_id: UUID, voter_id: UUID | None
) -> BallotClaim:
    """Mark the voter as having voted. The update waits for a concurrent ballot, paper or link."""
    if voter_id:
        marked_id = await session.scalar(build_claim(match_voter(poll_id, caster_id, voter_id)))
    else:
        marked_id = await session.scalar(
            CLAIM_OWN_BALLOT, {"claimed_poll_id": poll_id, "viewer_id": caster_id}
        )
    if marked_id:
        return BallotClaim(marked_id, is_first_ballot=True)

    voter = await session.scalar(
        select(EligibleVoter).where(match_voter(poll_id, caster_id, voter_id))
    )
    if voter is None:
        raise ConflictError(ErrorCode.NOT_ELIGIBLE, "the user casts no such ballot in this poll")
    if voter.status is not VoterStatus.VOTED:
        raise ConflictError(ErrorCode.PAPER_ISSUED, f"voter_id={voter.id} has a paper ballot")
    return BallotClaim(voter.id, is_first_ballot=False)


def check_ballot(
    poll: Poll, participation: Participation, answer: Answer, *, expected_revision: int
) -> None:
    require_status(poll, PollStatus.OPEN)
    if not participation.is_eligible:
        code = ErrorCode.PAPER_ISSUED if participation.has_paper_ballot else ErrorCode.NOT_ELIGIBLE
        raise ConflictError(code, f"the user has no app ballot in poll_id={poll.id}")
    if poll.revision != expected_revision:
        raise ConflictError(ErrorCode.POLL_CHANGED, f"the poll is now at revision={poll.revision}")
    check_answer(poll, answer)


async def save_ballot(
    session: AsyncSession,
    key_store: BallotKeyStore,
    actor: Actor,
    poll: Poll,
    request: BallotRequest,
) -> BallotReceipt:
    claim = await claim_ballot(session, poll.id, actor.id, request.voter_id)
    if not claim.is_first_ballot:
        await count_ballot_change(session, poll.id, claim.voter_id)

    read_alert_count = await write_ballot(
        session,
        actor,
        poll,
        await build_answer_columns(key_store, poll, request.answer.model_dump()),
        voter_id=claim.voter_id,
        is_first_ballot=claim.is_first_ballot,
    )
    return BallotReceipt(answer=request.answer, read_alert_count=read_alert_count)


async def cast_ballot(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    poll_id: UUID,
    request: BallotRequest,
) -> BallotReceipt:
    revision = await sync_and_lock_poll(session, key_store, actor, poll_id)
    expected_revision = revision if request.poll_revision is None else request.poll_revision

    poll, participation = await get_poll_view(session, actor, poll_id)
    check_ballot(poll, participation, request.answer, expected_revision=expected_revision)
    return await save_ballot(session, key_store, actor, poll, request)


async def get_own_ballot(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    poll: Poll,
    voter_id: UUID | None,
) -> OwnBallot:
    answer = await find_answer(session, key_store, poll, match_voter(poll.id, actor.id, voter_id))
    return OwnBallot(answer=ANSWER_ADAPTER.validate_python(answer) if answer else None)
