from datetime import timedelta
from uuid import UUID

from sqlalchemy import Interval, and_, bindparam, case, select, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_any_id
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

# All-day events store dates as UTC, so they are compared with the viewer's wall-clock time.
ALL_DAY_OFFSET = case((Event.all_day, bindparam("utc_offset", type_=Interval)), else_=timedelta())
VIEWER_START = type_coerce(Event.starts_at - ALL_DAY_OFFSET, Event.starts_at.type)
START = bindparam("start", type_=Event.starts_at.type)
STARTS_BEFORE_END = Event.starts_at < bindparam("end", type_=Event.ends_at.type) + ALL_DAY_OFFSET
EVENTS_ENDING_AFTER_START = (
    select(Event, Rsvp.answer)
    .options(defer(Event.description), defer(Event.reply_count))
    .outerjoin(Rsvp, and_(Rsvp.event_id == Event.id, Rsvp.user_id == bindparam("actor_id")))
    # The second condition implies the first, but only the first can use an index.
    .where(Event.ends_at > START - timedelta(days=1), Event.ends_at > START + ALL_DAY_OFFSET)
)
UPCOMING_EVENTS = (
    EVENTS_ENDING_AFTER_START.where(
        match_any_id(Event.community_id, "community_ids"),
        Event.status == EventStatus.SCHEDULED,
        STARTS_BEFORE_END,
    )
    .order_by(VIEWER_START)
    .limit(bindparam("limit"))
)


def has_ended(event: Event) -> bool:
    delay = LAST_TIME_ZONE_DELAY if event.all_day else timedelta()
    return event.ends_at + delay <= get_current_time()


def build_summary(event: Event, my_answer: RsvpAnswer | None) -> EventSummary:
    return EventSummary(**vars(EventBase.model_validate(event)), my_answer=my_answer)


async def list_events(
    session: AsyncSession, *, actor: Actor, community_id: UUID, query: EventListQuery
) -> Page[EventSummary]:
    require_membership(actor, community_id)
    statement = EVENTS_ENDING_AFTER_START.where(Event.community_id == community_id).params(
        actor_id=actor.id,
        start=query.ends_after or get_current_time(),
        utc_offset=timedelta(minutes=query.utc_offset_minutes),
    )
    if query.starts_before is not None:
        statement = statement.where(STARTS_BEFORE_END).params(end=query.starts_before)
    result = await fetch_page(session, statement, query, sort_keys=[VIEWER_START, Event.id])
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
    parameters = {
        "actor_id": actor.id,
        "community_ids": community_ids,
        "start": now,
        "end": now + UPCOMING_PERIOD,
        "utc_offset": timedelta(minutes=utc_offset_minutes),
        "limit": limit,
    }
    rows = await session.execute(UPCOMING_EVENTS, parameters)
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
        **vars(build_summary(event, rsvp.answer if rsvp else None)),
        description=event.description,
        thread_id=event.thread_id,
        reply_count=event.reply_count,
        has_ended=has_ended(event),
        can_manage=actor.has_role(event.community_id, Role.ORGANIZER),
        first_attendees=attendees.items,
    )
