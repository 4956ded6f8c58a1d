"""Releases the RSVPs and task sign-ups of users who are no longer members."""

from uuid import UUID

from sqlalchemy import Subquery, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import select_member_ids
from convoca.core.clock import get_current_time
from convoca.core.locks import add_row_lock
from convoca.events.queries import NO_RSVP, RsvpState, get_rsvp_state, match_ending_after
from convoca.events.rsvps import adjust_counts, apply_rsvp_transition
from convoca.events.schemas import LAST_UTC_OFFSET_MINUTES
from convoca.models.events import Event, Rsvp, TaskSignup


def select_participations() -> Subquery:
    return union(
        select(Rsvp.event_id, Rsvp.user_id), select(TaskSignup.event_id, TaskSignup.user_id)
    ).subquery()


async def release_future_rsvps(
    session: AsyncSession, user_id: UUID, community_ids: list[UUID]
) -> None:
    participations = select_participations()
    statement = (
        select(Event)
        .where(
            Event.id.in_(select(participations.c.event_id).filter_by(user_id=user_id)),
            Event.community_id.in_(community_ids),
            match_ending_after(get_current_time(), LAST_UTC_OFFSET_MINUTES),
        )
        .order_by(Event.id)
    )
    for event in await session.scalars(add_row_lock(statement, Event)):
        # Read after the lock, because its previous holder may have promoted the user.
        old = await get_rsvp_state(session, event_id=event.id, user_id=user_id)
        await apply_rsvp_transition(session, event, user_id=user_id, old=old, new=NO_RSVP)


async def release_former_member_rsvps(session: AsyncSession, event: Event) -> None:
    """Delete the RSVPs that `event` kept because it had ended when their members left."""
    rsvps = await session.scalars(select(Rsvp).filter_by(event_id=event.id))
    states = {rsvp.user_id: RsvpState(rsvp.answer, rsvp.guest_count) for rsvp in rsvps}
    # Recounted, because the erasure of an account deletes its rows without changing the counts.
    event.going_count = event.guest_count = event.waitlist_count = 0
    event.maybe_count = event.no_count = 0
    for state in states.values():
        adjust_counts(event, state, 1)

    participations = select_participations()
    user_ids = await session.scalars(
        select(participations.c.user_id)
        .filter_by(event_id=event.id)
        .where(participations.c.user_id.not_in(select_member_ids(event.community_id)))
    )
    # Attendees come last, so that no former member is promoted from the waitlist.
    for user_id in sorted(user_ids, key=lambda key: states.get(key, NO_RSVP).attendee_count):
        old = states.get(user_id, NO_RSVP)
        await apply_rsvp_transition(session, event, user_id=user_id, old=old, new=NO_RSVP)
