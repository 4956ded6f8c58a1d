from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import select_member_ids
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.locks import add_row_lock
from convoca.events.access import get_managed_event, has_started, require_not_ended
from convoca.events.alerts import notify_attendees
from convoca.events.queries import require_scheduled
from convoca.models.communities import Community, Membership
from convoca.models.events import Event, Rsvp
from convoca.models.notifications import NotificationKind
from convoca.notifications.schemas import ReminderReach
from convoca.notifications.service import count_opted_out_recipients, create_notifications

# The reminder uses the first lead time that still lies in the future.
REMINDER_LEAD_TIMES = [timedelta(days=1), timedelta(hours=1)]
ALL_DAY_REMINDER_LEAD_TIMES = [timedelta(hours=8)]
RSVP_REQUEST_INTERVAL = timedelta(days=1)


def choose_reminder_time(starts_at: datetime, time_zone: str, *, all_day: bool) -> datetime | None:
    if all_day:
        # 16:00 UTC is daytime west of UTC, where an event without a known zone is also placed.
        starts_at = min(starts_at, starts_at.replace(tzinfo=ZoneInfo(time_zone)))
    lead_times = ALL_DAY_REMINDER_LEAD_TIMES if all_day else REMINDER_LEAD_TIMES
    candidates = (starts_at - lead_time for lead_time in lead_times)
    return next((candidate for candidate in candidates if candidate > get_current_time()), None)


def select_event_ids_due_for_reminder() -> Select[UUID]:
    return select(Event.id).where(Event.remind_at <= get_current_time())


async def send_event_reminder(session: AsyncSession, event_id: UUID) -> None:
    claim = select_event_ids_due_for_reminder().where(Event.id == event_id)
    if await session.scalar(add_row_lock(claim, Event, skip_locked=True)) is None:
        return

    event = await session.get_one(Event, event_id)
    event.remind_at = None
    community = await session.get_one(Community, event.community_id)
    if not (has_started(event) or community.is_archived):
        await notify_attendees(session, [event], NotificationKind.EVENT_REMINDER, actor_id=None)


def select_unanswered_member_ids(event: Event) -> Select[UUID]:
    has_answered = exists().where(Rsvp.event_id == event.id, Rsvp.user_id == Membership.user_id)
    return select_member_ids(event.community_id).where(~has_answered)


def can_request_rsvps(event: Event) -> bool:
    requested_at = event.rsvps_requested_at
    return requested_at is None or requested_at + RSVP_REQUEST_INTERVAL <= get_current_time()


async def request_missing_rsvps(session: AsyncSession, *, actor: Actor, event_id: UUID) -> None:
    event = await get_managed_event(session, actor, event_id, for_update=True)
    require_scheduled(event)
    require_not_ended(event)
    if not can_request_rsvps(event):
        raise ConflictError(
            ErrorCode.REMINDER_TOO_SOON, f"reminders must be {RSVP_REQUEST_INTERVAL} apart"
        )

    event.rsvps_requested_at = get_current_time()
    await create_notifications(
        session,
        NotificationKind.RSVP_REQUESTED,
        event.community_id,
        event.id,
        actor_id=actor.id,
        recipient_ids=select_unanswered_member_ids(event),
    )


async def get_reminder_reach(
    session: AsyncSession, *, actor: Actor, event_id: UUID
) -> ReminderReach:
    event = await get_managed_event(session, actor, event_id)
    opted_out_count = await count_opted_out_recipients(
        session,
        NotificationKind.RSVP_REQUESTED,
        event.community_id,
        actor_id=actor.id,
        recipient_ids=select_unanswered_member_ids(event),
    )
    return ReminderReach(opted_out_count=opted_out_count)
