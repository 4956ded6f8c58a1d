from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import match_ids
from convoca.models.events import Event, Rsvp, RsvpAnswer, TaskSignup
from convoca.models.notifications import NotificationKind
from convoca.notifications.service import create_notifications
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


async def notify_attendees(
    session: AsyncSession, events: Sequence[Event], kind: NotificationKind, *, actor_id: UUID | None
) -> None:
    """Alert once, about the first of `events`, each member who may attend or help at any."""
    event_ids = [event.id for event in events]
    attendees = union_all(
        select(Rsvp.user_id).where(
            match_ids(Rsvp.event_id, event_ids), Rsvp.answer != RsvpAnswer.NO
        ),
        select(TaskSignup.user_id).where(match_ids(TaskSignup.event_id, event_ids)),
    ).subquery()
    await create_notifications(
        session,
        kind,
        events[0].community_id,
        events[0].id,
        actor_id=actor_id,
        recipient_ids=select(attendees.c.user_id),
    )


async def publish_event_change(session: AsyncSession, event: Event) -> None:
    """One message with the id of the series stands for all its other occurrences."""
    for ref_id in filter(None, [event.id, event.series_id]):
        await publish_event(session, RealtimeEventType.EVENT_UPDATED, event.community_id, ref_id)
