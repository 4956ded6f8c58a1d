"""The chair's steps. Repeating one changes nothing, so a lost response is safe to retry."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.clock import get_current_time
from convoca.core.database import get_deletable_row
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.events.alerts import publish_event_change
from convoca.events.queries import require_scheduled
from convoca.meetings.access import ACTIVE_STATUSES, lock_meeting, publish_meeting_event
from convoca.meetings.agenda import delete_unused_item
from convoca.meetings.agenda_queries import list_items
from convoca.meetings.attendance_records import store_final_attendance
from convoca.models.events import Event
from convoca.models.meetings import AgendaItem, Meeting, MeetingStatus
from convoca.models.polls import Poll, PollStatus
from convoca.polls.lifecycle import lock_poll
from convoca.polls.meeting_votes import mark_not_held
from convoca.realtime.schemas import RealtimeEventType

CHAIRED_STATUSES = (MeetingStatus.IN_PROGRESS, MeetingStatus.ENDED)


async def publish_status_change(session: AsyncSession, meeting: Meeting) -> None:
    """The app also updates Home and the calendar event from this message."""
    await publish_meeting_event(session, meeting, RealtimeEventType.AGENDA_CHANGED)


async def start_meeting(session: AsyncSession, *, actor: Actor, meeting_id: UUID) -> None:
    meeting = await lock_meeting(session, actor, meeting_id, *ACTIVE_STATUSES)
    if meeting.status is MeetingStatus.IN_PROGRESS:
        return
    require_scheduled(await get_deletable_row(session, Event, meeting.event_id))

    items = await list_items(session, meeting_id)
    meeting.status = MeetingStatus.IN_PROGRESS
    meeting.started_at = get_current_time()
    meeting.chair_id = actor.id
    meeting.current_item_id = items[0].id if items else None
    await publish_status_change(session, meeting)


async def set_chair(session: AsyncSession, *, actor: Actor, meeting_id: UUID) -> None:
    meeting = await lock_meeting(session, actor, meeting_id, *CHAIRED_STATUSES)
    meeting.chair_id = actor.id
    await publish_meeting_event(session, meeting, RealtimeEventType.MEETING_UPDATED)


async def set_current_item(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, item_id: UUID
) -> None:
    meeting = await lock_meeting(session, actor, meeting_id, MeetingStatus.IN_PROGRESS)
    item = await get_deletable_row(session, AgendaItem, item_id)
    if item.meeting_id != meeting_id:
        raise NotFoundError
    meeting.current_item_id = item_id
    await publish_meeting_event(session, meeting, RealtimeEventType.AGENDA_CHANGED)


async def end_meeting(session: AsyncSession, *, actor: Actor, meeting_id: UUID) -> None:
    """Papers can still be counted afterwards. The minutes stay a draft until then."""
    meeting = await lock_meeting(session, actor, meeting_id, *CHAIRED_STATUSES)
    if meeting.has_ended:
        return

    polls = (await session.scalars(select(Poll).filter_by(meeting_id=meeting_id))).all()
    if any(poll.status is PollStatus.OPEN for poll in polls):
        raise ConflictError(ErrorCode.VOTE_STILL_OPEN, f"meeting_id={meeting_id} has an open poll")
    for poll in polls:
        if poll.status is PollStatus.DRAFT:
            await lock_poll(session, poll.id)
            await mark_not_held(session, poll, actor_id=actor.id)

    await store_final_attendance(session, meeting)
    event = await get_deletable_row(session, Event, meeting.event_id)
    meeting.title = event.title
    meeting.location = event.location
    meeting.status = MeetingStatus.ENDED
    meeting.ended_at = get_current_time()
    meeting.current_item_id = None
    await publish_meeting_event(session, meeting, RealtimeEventType.ATTENDANCE_CHANGED)
    await publish_status_change(session, meeting)


async def delete_meeting(session: AsyncSession, *, actor: Actor, meeting_id: UUID) -> None:
    meeting = await lock_meeting(session, actor, meeting_id, MeetingStatus.PLANNED)
    for item in await list_items(session, meeting_id):
        await delete_unused_item(session, item)
    await publish_meeting_event(session, meeting, RealtimeEventType.MEETING_UPDATED)
    await publish_event_change(session, await get_deletable_row(session, Event, meeting.event_id))
    await session.delete(meeting)
