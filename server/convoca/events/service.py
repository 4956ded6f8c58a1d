"""Creates an event, or every occurrence of a series."""

from dataclasses import replace
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.permissions import require_role
from convoca.authorization.rate_limits import CREATIONS_PER_USER, consume_attempt
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.locks import prevent_deletion
from convoca.discussions.subject_threads import copy_titles_to_thread, create_subject_thread
from convoca.events.alerts import publish_event_change
from convoca.events.content import apply_content
from convoca.events.extension import (
    list_occurrences,
    list_used_dates,
    lock_series,
    omit_scheduled_dates,
    reuse_or_build_series,
)
from convoca.events.poll_links import lock_poll_without_event, publish_link_change
from convoca.events.recurrence import (
    LocalSchedule,
    build_schedule_fields,
    convert_recurrence,
    convert_to_local_schedule,
    list_occurrence_dates,
    list_reference_dates,
)
from convoca.events.schemas import EventContent, EventCreate
from convoca.events.series_schemas import Recurrence
from convoca.files.event_attachments import add_event_attachments
from convoca.images.covers import claim_event_cover
from convoca.models.communities import Community, Role
from convoca.models.discussions import SubjectType
from convoca.models.events import Event
from convoca.models.notifications import NotificationKind
from convoca.notifications.service import create_notifications


def get_first_schedule(request: EventCreate, time_zone: str) -> LocalSchedule:
    return convert_to_local_schedule(request.get_interval(), time_zone, all_day=request.all_day)


def localize_recurrence(request: EventCreate, recurrence: Recurrence, time_zone: str) -> Recurrence:
    """A series keeps its `time_zone` when a client in another one extends it."""
    client_date = get_first_schedule(request, recurrence.time_zone).start_date
    series_date = get_first_schedule(request, time_zone).start_date
    return convert_recurrence(recurrence, time_zone, series_date - client_date)


def list_schedules(request: EventCreate, recurrence: Recurrence) -> list[LocalSchedule]:
    schedule = get_first_schedule(request, recurrence.time_zone)
    dates = list_occurrence_dates(recurrence, schedule.start_date)
    return [replace(schedule, start_date=start_date) for start_date in dates]


async def require_same_occurrences(
    session: AsyncSession, event: Event, request: EventCreate
) -> None:
    """A client saves the other changes of a retry as an edit, but no edit adds or drops dates."""
    series_ids = [event.series_id, request.series_id]
    occurrences = await list_occurrences(session, event.community_id, series_ids)
    created_dates = {
        other.planned_date for other in occurrences if other.extension_id == event.extension_id
    }
    requested_dates = set()
    if request.recurrence:
        recurrence = localize_recurrence(request, request.recurrence, event.time_zone)
        requested_dates = {schedule.start_date for schedule in list_schedules(request, recurrence)}
    if not created_dates <= requested_dates <= list_used_dates(occurrences):
        raise ConflictError(
            ErrorCode.RECURRENCE_CONFLICT, f"event_id={event.id} exists with other occurrences"
        )


async def insert_event(
    session: AsyncSession, actor: Actor, event: Event, content: EventContent
) -> None:
    event.author_id = actor.id
    event.thread_id = await create_subject_thread(
        session, SubjectType.EVENT, event.id, community_id=event.community_id, title=content.title
    )
    apply_content(event, content)
    session.add(event)
    await copy_titles_to_thread(session, event)


async def insert_series(
    session: AsyncSession,
    actor: Actor,
    community_id: UUID,
    request: EventCreate,
    recurrence: Recurrence,
) -> list[Event]:
    """Return the occurrences in order. The first has `request.id`."""
    await prevent_deletion(session, Community, community_id)
    extended_series = await lock_series(session, community_id, request.series_id)
    time_zone = extended_series.time_zone if extended_series else recurrence.time_zone
    recurrence = localize_recurrence(request, recurrence, time_zone)
    # The locking query misses the occurrences that were added while it waited.
    occurrences = await list_occurrences(session, community_id, [request.series_id])
    schedules = omit_scheduled_dates(list_schedules(request, recurrence), occurrences)
    series = reuse_or_build_series(
        extended_series, community_id, recurrence, total_count=len(occurrences) + len(schedules)
    )

    start_date = get_first_schedule(request, time_zone).start_date
    series.reference_dates = list_reference_dates(recurrence, start_date)
    session.add(series)
    await session.flush()
    events = []
    for index, schedule in enumerate(schedules):
        event = Event(
            id=request.id if index == 0 else uuid4(),
            community_id=community_id,
            series_id=series.id,
            planned_date=schedule.start_date,
            extension_id=request.id if request.series_id else None,
            time_zone=time_zone,
        )
        schedule_fields = build_schedule_fields(schedule, time_zone)
        await insert_event(session, actor, event, request.model_copy(update=schedule_fields))
        events.append(event)
    return events


async def create_event(
    session: AsyncSession, *, actor: Actor, community_id: UUID, request: EventCreate
) -> None:
    require_role(actor, community_id, Role.ORGANIZER)
    if earlier_event := await find_earlier_creation(
        session, Event, request.id, author_id=actor.id, community_id=community_id
    ):
        await require_same_occurrences(session, earlier_event, request)
        return
    await require_not_muted(session, actor, community_id)
    await consume_attempt(session, CREATIONS_PER_USER, actor.id)
    if request.poll_id:
        await lock_poll_without_event(session, poll_id=request.poll_id, community_id=community_id)
    await claim_event_cover(session, actor, community_id, request.cover)

    if request.recurrence:
        events = await insert_series(session, actor, community_id, request, request.recurrence)
    else:
        events = [Event(id=request.id, community_id=community_id, time_zone=request.time_zone)]
        await insert_event(session, actor, events[0], request)
    first_event = events[0]
    first_event.poll_id = request.poll_id
    await add_event_attachments(session, actor, events, request.attachment_ids)
    await create_notifications(
        session, NotificationKind.EVENT_CREATED, community_id, first_event.id, actor_id=actor.id
    )
    await publish_event_change(session, first_event)
    await publish_link_change(session, first_event)
