from uuid import UUID

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.locks import add_row_lock
from convoca.discussions.subject_threads import delete_thread
from convoca.events.access import lock_managed_events
from convoca.events.alerts import publish_event_change
from convoca.events.poll_links import publish_link_change
from convoca.events.series_schemas import SeriesScope
from convoca.files.event_attachments import list_attached_file_ids, remove_event_attachments
from convoca.models.discussions import Thread
from convoca.models.events import Event, EventSeries, Rsvp, TaskSignup
from convoca.models.meetings import Meeting

# Such an event holds members' contributions, so it can be cancelled but not deleted.
IS_EVENT_IN_USE = or_(
    exists().where(Rsvp.event_id == Event.id).correlate(Event),
    exists().where(TaskSignup.event_id == Event.id),
    exists().where(Meeting.event_id == Event.id).correlate(Event),
    exists().where(Thread.id == Event.thread_id, Thread.last_post_number > 0),
)


async def delete_event(
    session: AsyncSession, *, actor: Actor, event_id: UUID, scope: SeriesScope
) -> None:
    events = await lock_managed_events(session, actor, event_id, scope)
    # A reply locks its thread, so none can arrive between the check and the deletion.
    threads = select(Thread.id).where(match_ids(Thread.id, [event.thread_id for event in events]))
    await session.execute(add_row_lock(threads, Thread))
    used_id = await session.scalar(
        select(Event.id).where(match_ids(Event.id, [event.id for event in events]), IS_EVENT_IN_USE)
    )
    if used_id:
        raise ConflictError(ErrorCode.EVENT_IN_USE, f"event_id={used_id} can only be cancelled")

    await remove_event_attachments(session, events, await list_attached_file_ids(session, events))
    for event in events:
        # The event's foreign key to its thread cascades.
        await delete_thread(session, event.thread_id)
        await publish_link_change(session, event)
    has_occurrences = exists().where(Event.series_id == EventSeries.id)
    await session.execute(
        delete(EventSeries).where(EventSeries.id == events[0].series_id, ~has_occurrences)
    )
    await publish_event_change(session, events[0])
