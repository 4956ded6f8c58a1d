from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, and_, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import get_content, require_membership
from convoca.core.clock import get_current_time
from convoca.core.pagination import Page, fetch_page
from convoca.events.schemas import (
    AttendeeQuery,
    EventBase,
    EventDetail,
    EventListQuery,
    EventSummary,
)
from convoca.models.communities import Role
from convoca.models.events import Event, EventStatus, Rsvp, RsvpAnswer
from convoca.models.users import User
from convoca.users.schemas import UserSummary, summarize_member

# A calendar date ends last in UTC-12.
LAST_TIME_ZONE_DELAY = timedelta(hours=12)
UPCOMING_PERIOD = timedelta(days=7)
ATTENDEE_PREVIEW_COUNT = 3


def has_ended(event: Event) -> bool:
    delay = LAST_TIME_ZONE_DELAY if event.all_day else timedelta()
    return event.ends_at + delay <= get_current_time()


def build_summary(event: Event, my_answer: RsvpAnswer | None) -> EventSummary:
    return EventSummary(**dict(EventBase.model_validate(event)), my_answer=my_answer)


def select_overlapping_events(
    actor: Actor, *, start: datetime, end: datetime | None, utc_offset_minutes: int
) -> Select[Event, RsvpAnswer]:
    # All-day events store dates as UTC, so they are compared with the viewer's wall-clock time.
    offset = timedelta(minutes=utc_offset_minutes)
    statement = (
        select(Event, Rsvp.answer)
        .outerjoin(Rsvp, and_(Rsvp.event_id == Event.id, Rsvp.user_id == actor.id))
        .where(
            Event.ends_at > min(start, start + offset),
            Event.ends_at > case((Event.all_day, start + offset), else_=start),
        )
    )
    if end is None:
        return statement
    return statement.where(Event.starts_at < case((Event.all_day, end + offset), else_=end))


async def list_events(
    session: AsyncSession, *, actor: Actor, community_id: UUID, query: EventListQuery
) -> Page[EventSummary]:
    require_membership(actor, community_id)
    statement = select_overlapping_events(
        actor,
        start=query.ends_after or get_current_time(),
        end=query.starts_before,
        utc_offset_minutes=query.utc_offset_minutes,
    ).where(Event.community_id == community_id)
    result = await fetch_page(session, statement, query, sort_keys=[Event.starts_at, Event.id])
    return Page(items=[build_summary(*row) for row in result.rows], next_cursor=result.next_cursor)


async def list_upcoming_events(
    session: AsyncSession,
    *,
    actor: Actor,
    community_ids: list[UUID],
    utc_offset_minutes: int,
    limit: int,
) -> list[EventSummary]:
    now = get_current_time()
    rows = await session.execute(
        select_overlapping_events(
            actor, start=now, end=now + UPCOMING_PERIOD, utc_offset_minutes=utc_offset_minutes
        )
        .where(Event.community_id.in_(community_ids), Event.status == EventStatus.SCHEDULED)
        .order_by(Event.starts_at)
        .limit(limit)
    )
    return [build_summary(*row) for row in rows]


async def list_attendees(
    session: AsyncSession, *, actor: Actor, event_id: UUID, query: AttendeeQuery
) -> Page[UserSummary]:
    await get_content(session, actor, Event, event_id)
    statement = (
        select(User)
        .join(Rsvp)
        .where(
            Rsvp.event_id == event_id,
            Rsvp.answer == query.answer,
            User.deletion_requested_at.is_(None),
        )
    )
    result = await fetch_page(session, statement, query, sort_keys=[Rsvp.answered_at, Rsvp.user_id])
    return Page(
        items=[summarize_member(user) for (user,) in result.rows], next_cursor=result.next_cursor
    )


async def get_event(session: AsyncSession, *, actor: Actor, event_id: UUID) -> EventDetail:
    event = await get_content(session, actor, Event, event_id)
    rsvp = await session.get(Rsvp, (event_id, actor.id))
    attendees = await list_attendees(
        session, actor=actor, event_id=event_id, query=AttendeeQuery(limit=ATTENDEE_PREVIEW_COUNT)
    )
    return EventDetail(
        **dict(build_summary(event, rsvp.answer if rsvp else None)),
        description=event.description,
        thread_id=event.thread_id,
        reply_count=event.reply_count,
        has_ended=has_ended(event),
        can_manage=actor.has_role(event.community_id, Role.ORGANIZER),
        first_attendees=attendees.items,
    )
