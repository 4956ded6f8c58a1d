from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import require_membership
from convoca.core.errors import NotFoundError
from convoca.events.deletion import IS_EVENT_IN_USE
from convoca.events.queries import has_ended, select_events_with_rsvp
from convoca.events.recurrence import find_extension_date, get_time_zone, list_preceding_dates
from convoca.events.reminders import can_request_rsvps
from convoca.events.schemas import EventDetail, EventMeeting, EventTextResponse, EventTranslation
from convoca.events.series_schemas import SeriesSummary
from convoca.events.tasks import list_tasks
from convoca.files.event_attachments import HAS_ATTACHMENTS, list_event_attachments
from convoca.images.covers import read_cover
from convoca.models.communities import Community, Role
from convoca.models.events import Event, EventSeries, EventStatus, Rsvp, RsvpAnswer
from convoca.models.meetings import Meeting
from convoca.models.users import User
from convoca.texts.schemas import build_translation_responses
from convoca.users.schemas import UserSummary, summarize_member

ATTENDEE_PREVIEW_COUNT = 3
MEMBER_COUNT = select(Community.member_count).filter_by(id=Event.community_id).scalar_subquery()


async def list_first_attendees(session: AsyncSession, event_id: UUID) -> list[UserSummary]:
    users = await session.scalars(
        select(User)
        .join(Rsvp)
        .filter_by(event_id=event_id, answer=RsvpAnswer.GOING)
        .where(User.deletion_requested_at.is_(None))
        .order_by(Rsvp.number, Rsvp.user_id)
        .limit(ATTENDEE_PREVIEW_COUNT)
    )
    return [summarize_member(user) for user in users]


async def get_series_summary(session: AsyncSession, series_id: UUID) -> SeriesSummary:
    is_scheduled = (Event.status == EventStatus.SCHEDULED).label("is_scheduled")
    max_planned_date = func.max(Event.planned_date).over()
    result = await session.execute(
        select(EventSeries, max_planned_date, Event.starts_at, Event.all_day, is_scheduled)
        .join_from(EventSeries, Event)
        .where(EventSeries.id == series_id)
        .order_by(is_scheduled.desc(), Event.starts_at.desc())
        .limit(1)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    series, last_planned_date, starts_at, all_day, has_scheduled_occurrence = row
    assert last_planned_date is not None
    extension_date = find_extension_date(series, last_planned_date)
    last_start = starts_at.astimezone(get_time_zone(series.time_zone, all_day=all_day))
    return SeriesSummary(
        id=series.id,
        frequency=series.frequency,
        interval=series.interval,
        weekdays=sorted({day.isoweekday() for day in series.reference_dates}),
        monthly_pattern=series.monthly_pattern,
        last_date=last_start.date() if has_scheduled_occurrence else None,
        extension_date=extension_date,
        preceding_dates=list_preceding_dates(series, extension_date),
    )


def count_unanswered_members(actor: Actor, event: Event, member_count: int) -> int | None:
    # An ended event keeps the answers of former members.
    if has_ended(event) or not actor.has_role(event.community_id, Role.ORGANIZER):
        return None
    answer_count = event.going_count + event.maybe_count + event.no_count + event.waitlist_count
    return member_count - answer_count


async def get_event(session: AsyncSession, *, actor: Actor, event_id: UUID) -> EventDetail:
    result = await session.execute(
        select_events_with_rsvp(actor_id=actor.id)
        .add_columns(
            MEMBER_COUNT.label("member_count"),
            IS_EVENT_IN_USE.label("is_in_use"),
            HAS_ATTACHMENTS.label("has_attachments"),
            Meeting.id.label("meeting_id"),
            Meeting.status.label("meeting_status"),
        )
        .outerjoin(Meeting, Meeting.event_id == Event.id)
        .where(Event.id == event_id)
        .execution_options(populate_existing=True)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    event: Event = row.Event
    require_membership(actor, event.community_id)

    language = event.get_translation_language(actor.language)
    text = event.get_text(language)
    is_past_occurrence = event.series_id is not None and has_ended(event)
    can_manage = actor.can_publish(event.community_id) and not is_past_occurrence
    return EventDetail(
        id=event.id,
        version=event.version,
        community_id=event.community_id,
        title=text.title,
        location=text.location,
        status=event.status,
        all_day=event.all_day,
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        start_date=event.start_date,
        end_date=event.end_date,
        capacity=event.capacity,
        going_count=event.going_count,
        guest_count=event.guest_count,
        maybe_count=event.maybe_count,
        no_count=event.no_count,
        waitlist_count=event.waitlist_count,
        my_answer=row.answer,
        my_guest_count=row.my_guest_count,
        waitlist_position=row.waitlist_position,
        description=text.description,
        text_format=event.text_format,
        translation_language=language,
        original=EventTextResponse.model_validate(event) if language else None,
        translations=build_translation_responses(event, EventTranslation),
        cover=read_cover(event),
        poll_id=event.poll_id,
        thread_id=event.thread_id,
        reply_count=event.reply_count,
        has_ended=has_ended(event),
        can_manage=can_manage,
        can_delete=can_manage and not row.is_in_use,
        can_remind=can_manage and can_request_rsvps(event),
        can_export_attendees=actor.has_role(event.community_id, Role.ORGANIZER),
        unanswered_count=count_unanswered_members(actor, event, row.member_count),
        max_guests_per_member=event.max_guests_per_member,
        first_attendees=await list_first_attendees(session, event_id),
        series=await get_series_summary(session, event.series_id) if event.series_id else None,
        meeting=EventMeeting(id=row.meeting_id, status=row.meeting_status)
        if row.meeting_id
        else None,
        tasks=await list_tasks(session, actor, event),
        attachments=(
            await list_event_attachments(session, actor, event_id) if row.has_attachments else []
        ),
    )
