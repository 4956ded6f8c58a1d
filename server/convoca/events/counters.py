from collections.abc import Collection
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.schemas import ResponseModel
from convoca.models.events import Event
from convoca.realtime.schemas import AddressedMessage, CounterEvent, RealtimeEventType


class RsvpCounts(ResponseModel):
    going_count: int
    maybe_count: int
    no_count: int
    guest_count: int
    waitlist_count: int


class RsvpCountsEvent(CounterEvent):
    type: Literal[RealtimeEventType.RSVP_CHANGED] = RealtimeEventType.RSVP_CHANGED
    counts: RsvpCounts


async def build_rsvp_messages(
    session: AsyncSession, event_id: UUID, actors: Collection[Actor]
) -> list[AddressedMessage]:
    event = await session.get(Event, event_id)
    if event is None:
        return []
    message = RsvpCountsEvent(
        community_id=event.community_id, ref_id=event_id, counts=RsvpCounts.model_validate(event)
    )
    return [AddressedMessage(message, {actor.id for actor in actors})]
