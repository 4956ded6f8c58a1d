from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_membership
from convoca.authorization.rate_limits import RSVP_CHANGES_PER_USER, consume_attempt
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.events.queries import LAST_TIME_ZONE_DELAY, build_summary, has_ended
from convoca.events.schemas import EventSummary
from convoca.events.service import require_scheduled
from convoca.models.communities import Membership
from convoca.models.events import Event, Rsvp, RsvpAnswer
from convoca.notifications.inbox import mark_all_read
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType

# Without the membership lock, a concurrent removal would miss this answer and never free it.
# The rows are locked in the same order as in a removal: the membership, then the event.
LOCK_MEMBERSHIP_AND_EVENT = (
    select(Event)
    .join(Membership, match_membership(bindparam("actor_id"), Event.community_id))
    .where(Event.id == bindparam("event_id"))
    .with_for_update(of=[Membership, Event], key_share=True)
)


def adjust_answer_count(event: Event, answer: RsvpAnswer, change: int) -> None:
    match answer:
        case RsvpAnswer.GOING:
            event.going_count += change
        case RsvpAnswer.MAYBE:
            event.maybe_count += change
        case RsvpAnswer.NO:
            event.no_count += change


async def set_rsvp(
    session: AsyncSession, *, actor: Actor, event_id: UUID, answer: RsvpAnswer
) -> EventSummary:
    parameters = {"actor_id": actor.id, "event_id": event_id}
    event = await session.scalar(LOCK_MEMBERSHIP_AND_EVENT, parameters)
    if event is None:
        raise NotFoundError
    require_scheduled(event)
    if has_ended(event):
        raise ConflictError(ErrorCode.EVENT_ENDED, f"event_id={event_id} has ended")
    await mark_all_read(session, actor=actor, ref_id=event_id)
    rsvp = await session.get(Rsvp, (event_id, actor.id))
    if rsvp is not None and rsvp.answer is answer:
        return build_summary(event, answer)
    is_full = event.capacity is not None and event.going_count >= event.capacity
    if answer is RsvpAnswer.GOING and is_full:
        raise ConflictError(ErrorCode.EVENT_FULL, f"capacity={event.capacity} is reached")

    if rsvp is None:
        session.add(Rsvp(event_id=event_id, user_id=actor.id, answer=answer))
    else:
        await consume_attempt(session, RSVP_CHANGES_PER_USER, actor.id)
        adjust_answer_count(event, rsvp.answer, -1)
        rsvp.answer = answer
        rsvp.answered_at = get_current_time()
    adjust_answer_count(event, answer, 1)
    await publish_event(session, RealtimeEventType.RSVP_CHANGED, event.community_id, event_id)
    return build_summary(event, answer)


async def release_future_rsvps(
    session: AsyncSession, user_id: UUID, community_ids: list[UUID]
) -> None:
    events = await session.scalars(
        select(Event)
        .join(Rsvp)
        .where(
            Rsvp.user_id == user_id,
            Event.community_id.in_(community_ids),
            Event.ends_at > get_current_time() - LAST_TIME_ZONE_DELAY,
        )
        .order_by(Event.id)
        .with_for_update(of=Event, key_share=True)
    )
    for event in events.all():
        if not has_ended(event):
            rsvp = await session.get_one(Rsvp, (event.id, user_id))
            adjust_answer_count(event, rsvp.answer, -1)
            await session.delete(rsvp)
            await publish_event(
                session, RealtimeEventType.RSVP_CHANGED, event.community_id, event.id
            )
