from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.actor import Actor
from convoca.authorization.permissions import get_content
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.meetings.access import ACTIVE_STATUSES, lock_meeting, require_row_count_below
from convoca.meetings.agenda import lock_item
from convoca.meetings.agenda_schemas import (
    AmendmentCreate,
    MeetingPollCreate,
    ShowOfHands,
    VoteOpening,
)
from convoca.meetings.attendance_records import record_attendance
from convoca.meetings.people import select_people
from convoca.meetings.quorum import select_counted_voters
from convoca.meetings.vote_deletion import delete_unused_polls
from convoca.models.meetings import Meeting, MeetingStatus
from convoca.models.notifications import NotificationKind
from convoca.models.polls import Poll, PollKind, PollStatus
from convoca.polls import meeting_votes
from convoca.polls.lifecycle import lock_poll, notify_poll_change, require_status
from convoca.polls.meeting_terms import apply_meeting_terms
from convoca.polls.service import AgendaLink, create_poll

MAX_POLL_COUNT = 100


async def create_item_poll(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    item_id: UUID,
    request: MeetingPollCreate,
    motion_id: UUID | None = None,
) -> None:
    meeting, _ = await lock_item(session, actor, item_id, *ACTIVE_STATUSES)
    is_other_poll = (Poll.meeting_id == meeting.id) & (Poll.id != request.id)
    await require_row_count_below(session, is_other_poll, MAX_POLL_COUNT)
    await create_poll(
        session,
        key_store=key_store,
        actor=actor,
        community_id=meeting.community_id,
        request=apply_meeting_terms(request, meeting.electorate),
        agenda_link=AgendaLink(meeting.id, item_id, motion_id),
    )


async def lock_vote(
    session: AsyncSession, actor: Actor, poll_id: UUID, *allowed_statuses: MeetingStatus
) -> tuple[Meeting, Poll]:
    poll = await get_content(session, actor, Poll, poll_id)
    if poll.meeting_id is None:
        raise NotFoundError
    meeting = await lock_meeting(session, actor, poll.meeting_id, *allowed_statuses)
    if await lock_poll(session, poll_id) is None:
        raise NotFoundError
    return meeting, poll


async def delete_vote(session: AsyncSession, *, actor: Actor, poll_id: UUID) -> None:
    _, poll = await lock_vote(session, actor, poll_id, *ACTIVE_STATUSES)
    if poll.status is not PollStatus.DRAFT:
        is_cancelled = poll.status is PollStatus.CANCELLED
        error_code = ErrorCode.POLL_CANCELLED if is_cancelled else ErrorCode.VOTE_IN_USE
        raise ConflictError(error_code, f"poll_id={poll_id} has status={poll.status}")

    is_vote_or_amendment = (Poll.id == poll_id) | (Poll.motion_id == poll_id)
    await delete_unused_polls(session, is_vote_or_amendment, ErrorCode.VOTE_IN_USE)


async def create_amendment(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    motion_id: UUID,
    request: AmendmentCreate,
) -> None:
    """An amendment is as secret as its motion, and needs a majority of the votes cast."""
    await lock_vote(session, actor, motion_id, *ACTIVE_STATUSES)
    motion = await meeting_votes.lock_amendable_motion(session, motion_id)
    assert motion.agenda_item_id is not None
    terms = {
        "kind": PollKind.YES_NO_ABSTAIN.value,
        "text_format": motion.text_format,
        "anonymous": motion.anonymous,
        "live_results": motion.live_results,
        "paper_ballots": motion.paper_ballots,
        "time_zone": motion.time_zone,
    }
    await create_item_poll(
        session,
        key_store=key_store,
        actor=actor,
        item_id=motion.agenda_item_id,
        request=MeetingPollCreate.model_validate(request.model_dump() | terms),
        motion_id=motion_id,
    )


async def open_for_attendees(
    session: AsyncSession, meeting: Meeting, poll: Poll, request: VoteOpening
) -> None:
    voters = select_counted_voters(select_people(meeting))
    await meeting_votes.open_meeting_poll(session, poll, voters, quorum_count=meeting.quorum_count)
    # Checked against the stored voters, so that a concurrent removal cannot come in between.
    if poll.eligible_count == 0:
        raise ConflictError(ErrorCode.NO_VOTERS_PRESENT, "no voter is present or represented")
    if meeting.reaches_quorum(poll.eligible_count) is False and not request.allows_no_quorum:
        raise ConflictError(
            ErrorCode.NO_QUORUM,
            f"{poll.eligible_count} voters are below quorumCount={meeting.quorum_count}",
        )
    meeting.current_item_id = poll.agenda_item_id
    await record_attendance(session, meeting)


async def open_vote(
    session: AsyncSession, *, actor: Actor, poll_id: UUID, request: VoteOpening
) -> None:
    meeting, poll = await lock_vote(session, actor, poll_id, MeetingStatus.IN_PROGRESS)
    if poll.status is PollStatus.OPEN:
        return
    require_status(poll, PollStatus.DRAFT)
    await open_for_attendees(session, meeting, poll, request)
    await notify_poll_change(session, poll, NotificationKind.POLL_OPENED, actor_id=actor.id)


async def record_show_of_hands(
    session: AsyncSession, *, actor: Actor, poll_id: UUID, request: ShowOfHands
) -> None:
    meeting, poll = await lock_vote(session, actor, poll_id, MeetingStatus.IN_PROGRESS)
    if await meeting_votes.has_recorded_hands(session, poll, request.totals):
        return
    if poll.status is PollStatus.DRAFT:
        await open_for_attendees(session, meeting, poll, request)
    await meeting_votes.close_by_show_of_hands(session, poll, request.totals, actor_id=actor.id)
