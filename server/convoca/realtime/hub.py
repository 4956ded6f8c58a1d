import asyncio
from collections.abc import Awaitable, Callable, Collection, Mapping
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.core.clock import get_current_time
from convoca.core.logs import log_error_without_message
from convoca.models.auth import UserSession
from convoca.realtime.audience import Audience, load_audiences
from convoca.realtime.schemas import (
    Delivery,
    Envelope,
    ReadyMessage,
    RealtimeEvent,
    RealtimeEventType,
)

# Loads the counts of an event's ref_id, and assigns them to the actors who may see them.
CounterBuilder = Callable[[AsyncSession, UUID, Collection[Actor]], Awaitable[list[Delivery]]]
CounterBuilders = Mapping[RealtimeEventType, CounterBuilder]

READY_MESSAGE = ReadyMessage().model_dump_json()


@dataclass(eq=False)
class Subscriber:
    """One socket's outgoing messages. A newer message replaces the queued one of its event."""

    user_id: UUID
    session_id: UUID
    is_revoked: bool = False
    queued_messages: dict[RealtimeEvent | None, str] = field(default_factory=dict)
    has_changed: asyncio.Event = field(default_factory=asyncio.Event)

    def enqueue_message(self, message: str, event: RealtimeEvent | None = None) -> None:
        self.queued_messages[event] = message
        self.has_changed.set()

    def mark_revoked(self) -> None:
        self.is_revoked = True
        self.has_changed.set()

    async def dequeue_messages(self) -> list[str]:
        await self.has_changed.wait()
        self.has_changed.clear()
        messages, self.queued_messages = list(self.queued_messages.values()), {}
        return messages


def select_active_session_ids(session_ids: Collection[UUID]) -> Select[UUID]:
    return select(UserSession.id).where(
        match_ids(UserSession.id, session_ids),
        UserSession.expires_at > get_current_time(),
    )


class Hub:
    """The open sockets of one worker."""

    def __init__(self, counter_builders: CounterBuilders) -> None:
        self.counter_builders = counter_builders
        self.subscribers: set[Subscriber] = set()

    def count_user_sockets(self, user_id: UUID) -> int:
        return sum(subscriber.user_id == user_id for subscriber in self.subscribers)

    def broadcast_ready(self) -> None:
        for subscriber in self.subscribers:
            subscriber.enqueue_message(READY_MESSAGE)

    async def close_revoked_sockets(self, session: AsyncSession) -> None:
        session_ids = {subscriber.session_id for subscriber in self.subscribers}
        active_ids = await session.scalars(select_active_session_ids(session_ids))
        revoked_ids = session_ids.difference(active_ids)
        for subscriber in self.subscribers:
            if subscriber.session_id in revoked_ids:
                subscriber.mark_revoked()

    async def build_deliveries(
        self, session: AsyncSession, event: RealtimeEvent, audience: Audience
    ) -> list[Delivery]:
        if event.type not in self.counter_builders:
            return [Delivery(event, set(audience))]
        try:
            return await self.counter_builders[event.type](session, event.ref_id, audience.values())
        except SQLAlchemyError:
            # The listener reconnects, and then tells every client to refetch.
            raise
        except Exception as error:
            log_error_without_message(f"Event {event.type} for ref_id={event.ref_id}", error)
            return []

    def enqueue_delivery(self, event: RealtimeEvent, delivery: Delivery) -> None:
        message = delivery.message.model_dump_json(by_alias=True)
        for subscriber in self.subscribers:
            if subscriber.user_id in delivery.user_ids and not subscriber.is_revoked:
                subscriber.enqueue_message(message, event)

    async def deliver_envelopes(
        self, session: AsyncSession, envelopes: Collection[Envelope]
    ) -> None:
        if not envelopes:
            return
        user_ids = {subscriber.user_id for subscriber in self.subscribers}
        for event, audience in (await load_audiences(session, envelopes, user_ids)).items():
            for delivery in await self.build_deliveries(session, event, audience):
                self.enqueue_delivery(event, delivery)
