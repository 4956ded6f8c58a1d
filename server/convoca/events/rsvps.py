from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.rate_limits import RSVP_CHANGES_PER_USER, consume_attempt
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode
from convoca.events.access import has_started, lock_answerable_event, require_not_started
from convoca.events.queries import WAITLIST_POSITION, RsvpState, build_summary, get_rsvp_state
from convoca.events.schemas import EventSummary, PartyRequest, RsvpRequest
from convoca.models.base import build_upsert
from convoca.models.events import Event, EventStatus, Rsvp, RsvpAnswer, TaskSignup
from convoca.models.notifications import NotificationKind
from convoca.notifications.read_state import mark_all_read
from convoca.notifications.service import create_notifications
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


def has_capacity(event: Event, added_attendee_count: int) -> bool:
    # A lowered capacity removes nobody, so a party can shrink while the event is over its limit.
    if event.capacity is None or added_attendee_count <= 0:
        return True
    return event.going_count + event.guest_count + added_attendee_count <= event.capacity


def adjust_counts(event: Event, state: RsvpState, change: int) -> None:
    match state.answer:
        case RsvpAnswer.GOING:
            event.going_count += change
            event.guest_count += change * state.guest_count
        case RsvpAnswer.MAYBE:
            event.maybe_count += change
        case RsvpAnswer.NO:
            event.no_count += change
        case RsvpAnswer.WAITLISTED:
            event.waitlist_count += change


async def apply_rsvp_transition(
    session: AsyncSession, event: Event, *, user_id: UUID, old: RsvpState, new: RsvpState
) -> None:
    """Create, change or delete a user's RSVP, with all effects. The caller has locked `event`."""
    adjust_counts(event, old, -1)
    adjust_counts(event, new, 1)
    values: dict[str, object] = {"answer": new.answer, "guest_count": new.guest_count}
    if new.answer is not old.answer:
        event.last_rsvp_number += 1
        values |= {"number": event.last_rsvp_number, "answered_at": get_current_time()}
    if new.answer is None:
        await session.execute(delete(Rsvp).filter_by(event_id=event.id, user_id=user_id))
    else:
        await session.execute(build_upsert(Rsvp, event_id=event.id, user_id=user_id, **values))

    if event.tasks and new.answer in (None, RsvpAnswer.NO):
        await session.execute(delete(TaskSignup).filter_by(event_id=event.id, user_id=user_id))
    if new.attendee_count < old.attendee_count:
        await promote_waitlisted_members(session, event)
    await publish_event(session, RealtimeEventType.RSVP_CHANGED, event.community_id, event.id)


async def promote_waitlisted_members(session: AsyncSession, event: Event) -> None:
    """Promote, in order, each party that fits whole. The caller has locked `event`."""
    is_upcoming = event.status is EventStatus.SCHEDULED and not has_started(event)
    if not (is_upcoming and event.waitlist_count and has_capacity(event, 1)):
        return

    promoted_ids = []
    for user_id, guest_count in await session.execute(
        select(Rsvp.user_id, Rsvp.guest_count)
        .filter_by(event_id=event.id, answer=RsvpAnswer.WAITLISTED)
        .order_by(Rsvp.number)
    ):
        old = RsvpState(RsvpAnswer.WAITLISTED, guest_count)
        new = RsvpState(RsvpAnswer.GOING, guest_count)
        if has_capacity(event, new.attendee_count):
            await apply_rsvp_transition(session, event, user_id=user_id, old=old, new=new)
            promoted_ids.append(user_id)
    if promoted_ids:
        kind = NotificationKind.WAITLIST_PROMOTED
        await create_notifications(
            session, kind, event.community_id, event.id, actor_id=None, recipient_ids=promoted_ids
        )


def build_going_state(event: Event, old: RsvpState, request: PartyRequest) -> RsvpState:
    guest_count = old.guest_count if request.guest_count is None else request.guest_count
    # A lowered limit removes no guests.
    if guest_count > max(event.max_guests_per_member, old.guest_count):
        raise ConflictError(
            ErrorCode.TOO_MANY_GUESTS,
            f"guestCount={guest_count} exceeds maxGuestsPerMember={event.max_guests_per_member}",
        )
    return RsvpState(RsvpAnswer.GOING, guest_count)


async def save_own_rsvp(
    session: AsyncSession, actor: Actor, event: Event, *, old: RsvpState, new: RsvpState
) -> EventSummary:
    if not has_capacity(event, new.attendee_count - old.attendee_count):
        raise ConflictError(ErrorCode.EVENT_FULL, f"capacity={event.capacity} is reached")
    if new != old:
        if old.answer is not None:
            await consume_attempt(session, RSVP_CHANGES_PER_USER, actor.id)
        await apply_rsvp_transition(session, event, user_id=actor.id, old=old, new=new)

    waitlist_position = None
    if new.answer is RsvpAnswer.WAITLISTED:
        waitlist_position = await session.scalar(
            select(WAITLIST_POSITION).where(Rsvp.event_id == event.id, Rsvp.user_id == actor.id)
        )
    return build_summary(actor, event, new.answer, new.guest_count, waitlist_position)


async def set_rsvp(
    session: AsyncSession, *, actor: Actor, event_id: UUID, request: RsvpRequest
) -> EventSummary:
    event = await lock_answerable_event(session, actor, event_id, request.utc_offset_minutes)
    await mark_all_read(session, actor=actor, ref_id=event_id)
    old = await get_rsvp_state(session, event_id=event_id, user_id=actor.id)
    is_going = request.answer is RsvpAnswer.GOING
    new = build_going_state(event, old, request) if is_going else RsvpState(request.answer)
    return await save_own_rsvp(session, actor, event, old=old, new=new)


async def join_waitlist(
    session: AsyncSession, *, actor: Actor, event_id: UUID, request: PartyRequest
) -> EventSummary:
    """A party that fits is going at once, and a repeated request does not undo a promotion."""
    event = await lock_answerable_event(session, actor, event_id, request.utc_offset_minutes)
    old = await get_rsvp_state(session, event_id=event_id, user_id=actor.id)
    new = build_going_state(event, old, request)
    if old.answer is not RsvpAnswer.GOING and not has_capacity(event, new.attendee_count):
        require_not_started(event)
        new = RsvpState(RsvpAnswer.WAITLISTED, new.guest_count)
    return await save_own_rsvp(session, actor, event, old=old, new=new)
