from collections import Counter
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_membership, select_member_ids
from convoca.authorization.permissions import require_membership
from convoca.authorization.rate_limits import RSVP_CHANGES_PER_USER, consume_attempt
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.core.locks import add_row_lock
from convoca.events.queries import (
    build_summary,
    find_answer,
    has_ended,
    match_ending_after,
    require_scheduled,
)
from convoca.events.schemas import LAST_UTC_OFFSET_MINUTES, EventSummary, RsvpRequest
from convoca.models.base import build_upsert
from convoca.models.communities import Membership
from convoca.models.events import Event, Rsvp, RsvpAnswer
from convoca.notifications.inbox import mark_all_read
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


async def lock_membership_and_event(session: AsyncSession, actor: Actor, event_id: UUID) -> Event:
    # Without the membership lock, a concurrent removal would miss this answer and never free it.
    # The rows are locked in the same order as in a removal: the membership, then the event.
    statement = (
        select(Event)
        .join(Membership, match_membership(actor.id, Event.community_id))
        .where(Event.id == event_id)
    )
    event = await session.scalar(add_row_lock(statement, Membership, Event))
    if event is None:
        raise NotFoundError
    require_membership(actor, event.community_id)
    return event


def require_open_for_answers(event: Event, utc_offset_minutes: int) -> None:
    require_scheduled(event)
    if has_ended(event, utc_offset_minutes):
        raise ConflictError(ErrorCode.EVENT_ENDED, f"event_id={event.id} has ended")


def require_free_capacity(event: Event) -> None:
    if event.capacity is not None and event.going_count >= event.capacity:
        raise ConflictError(ErrorCode.EVENT_FULL, f"capacity={event.capacity} is reached")


def adjust_answer_count(event: Event, answer: RsvpAnswer, change: int) -> None:
    match answer:
        case RsvpAnswer.GOING:
            event.going_count += change
        case RsvpAnswer.MAYBE:
            event.maybe_count += change
        case RsvpAnswer.NO:
            event.no_count += change


async def apply_rsvp_transition(
    session: AsyncSession,
    event: Event,
    *,
    user_id: UUID,
    old_answer: RsvpAnswer | None,
    new_answer: RsvpAnswer | None,
) -> None:
    """Create, change or delete a user's RSVP, with the counts. The caller has locked `event`."""
    if old_answer is not None:
        adjust_answer_count(event, old_answer, -1)
    if new_answer is None:
        await session.execute(delete(Rsvp).filter_by(event_id=event.id, user_id=user_id))
    else:
        adjust_answer_count(event, new_answer, 1)
        await session.execute(
            build_upsert(
                Rsvp,
                event_id=event.id,
                user_id=user_id,
                answer=new_answer,
                answered_at=get_current_time(),
            )
        )
    await publish_event(session, RealtimeEventType.RSVP_CHANGED, event.community_id, event.id)


async def set_rsvp(
    session: AsyncSession, *, actor: Actor, event_id: UUID, request: RsvpRequest
) -> EventSummary:
    event = await lock_membership_and_event(session, actor, event_id)
    require_open_for_answers(event, request.utc_offset_minutes)
    await mark_all_read(session, actor=actor, ref_id=event_id)
    old_answer = await find_answer(session, event_id=event_id, user_id=actor.id)
    if request.answer is old_answer:
        return build_summary(actor, event, old_answer)
    if request.answer is RsvpAnswer.GOING:
        require_free_capacity(event)
    if old_answer is not None:
        await consume_attempt(session, RSVP_CHANGES_PER_USER, actor.id)

    await apply_rsvp_transition(
        session, event, user_id=actor.id, old_answer=old_answer, new_answer=request.answer
    )
    return build_summary(actor, event, request.answer)


async def release_future_rsvps(
    session: AsyncSession, user_id: UUID, community_ids: list[UUID]
) -> None:
    statement = (
        select(Event, Rsvp.answer)
        .join(Rsvp)
        .where(
            Rsvp.user_id == user_id,
            Event.community_id.in_(community_ids),
            match_ending_after(get_current_time(), LAST_UTC_OFFSET_MINUTES),
        )
        .order_by(Event.id)
    )
    for event, answer in await session.execute(add_row_lock(statement, Event)):
        await apply_rsvp_transition(
            session, event, user_id=user_id, old_answer=answer, new_answer=None
        )


async def release_former_member_rsvps(session: AsyncSession, event: Event) -> None:
    """Delete the RSVPs that `event` kept because it had ended when their members left."""
    # Recounted, because the erasure of an account deletes its rows without changing the counts.
    counts = Counter(await session.scalars(select(Rsvp.answer).filter_by(event_id=event.id)))
    event.going_count = counts[RsvpAnswer.GOING]
    event.maybe_count = counts[RsvpAnswer.MAYBE]
    event.no_count = counts[RsvpAnswer.NO]

    for rsvp in await session.scalars(
        select(Rsvp).where(
            Rsvp.event_id == event.id, Rsvp.user_id.not_in(select_member_ids(event.community_id))
        )
    ):
        await apply_rsvp_transition(
            session, event, user_id=rsvp.user_id, old_answer=rsvp.answer, new_answer=None
        )
