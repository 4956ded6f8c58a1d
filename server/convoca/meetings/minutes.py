from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.mutes import require_not_muted
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.search_text import build_search_text
from convoca.meetings.access import lock_meeting, publish_meeting_event, require_row_count_below
from convoca.meetings.lifecycle import publish_status_change
from convoca.meetings.minutes_names import store_published_names
from convoca.meetings.minutes_queries import get_minutes
from convoca.meetings.minutes_schemas import Minutes
from convoca.models.meetings import Meeting, MeetingStatus, MinutesCorrection
from convoca.models.notifications import NotificationKind
from convoca.models.polls import Poll, PollStatus
from convoca.notifications.service import create_notifications
from convoca.polls.schemas import AddendumCreate
from convoca.realtime.schemas import RealtimeEventType

MAX_CORRECTION_COUNT = 50


def iterate_texts(minutes: Minutes) -> Iterator[str]:
    for item in minutes.items:
        yield from (item.title, item.body)
        yield from (note.text for note in item.notes)
        yield from (poll.question for poll in item.polls)
    yield from (correction.text for correction in minutes.corrections)


async def publish_minutes(session: AsyncSession, actor: Actor, meeting: Meeting) -> None:
    minutes = await get_minutes(session, actor=actor, meeting_id=meeting.id)
    await store_published_names(session, minutes)
    text = " · ".join(filter(None, iterate_texts(minutes)))
    meeting.minutes_text = text
    meeting.search_text = build_search_text(meeting.title, text)
    await publish_meeting_event(session, meeting, RealtimeEventType.MINUTES_UPDATED)


async def finalize_minutes(session: AsyncSession, *, actor: Actor, meeting_id: UUID) -> None:
    meeting = await lock_meeting(
        session, actor, meeting_id, MeetingStatus.ENDED, MeetingStatus.FINAL
    )
    if meeting.status is MeetingStatus.FINAL:
        return
    await require_not_muted(session, actor, meeting.community_id)
    is_counting = exists().where(Poll.meeting_id == meeting_id, Poll.status == PollStatus.COUNTING)
    if await session.scalar(select(is_counting)):
        raise ConflictError(
            ErrorCode.POLL_COUNTING, f"meeting_id={meeting_id} has uncounted paper ballots"
        )

    meeting.status = MeetingStatus.FINAL
    meeting.finalized_at = get_current_time()
    await publish_minutes(session, actor, meeting)
    await publish_status_change(session, meeting)
    await create_notifications(
        session,
        NotificationKind.MINUTES_PUBLISHED,
        meeting.community_id,
        meeting.event_id,
        actor_id=actor.id,
    )


async def add_correction(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, request: AddendumCreate
) -> None:
    meeting = await lock_meeting(session, actor, meeting_id, MeetingStatus.FINAL)
    correction = await find_earlier_creation(
        session, MinutesCorrection, request.id, author_id=actor.id, meeting_id=meeting_id
    )
    if correction and correction.text != request.text:
        raise ConflictError(
            ErrorCode.ADDENDUM_PUBLISHED, f"id={request.id} was published with a different text"
        )
    if correction:
        return
    await require_not_muted(session, actor, meeting.community_id)
    is_own_correction = MinutesCorrection.meeting_id == meeting_id
    await require_row_count_below(session, is_own_correction, MAX_CORRECTION_COUNT)

    session.add(
        MinutesCorrection(
            id=request.id, meeting_id=meeting_id, author_id=actor.id, text=request.text
        )
    )
    await publish_minutes(session, actor, meeting)
