import asyncio
from collections import defaultdict
from collections.abc import Awaitable, Callable, Collection, Mapping
from dataclasses import replace
from time import monotonic
from uuid import UUID

from sqlalchemy import Select, Uuid, exists, func, literal, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import ID_ARRAY
from convoca.core.clock import get_current_time
from convoca.core.logs import log_error_without_message
from convoca.models.auth import UserSession
from convoca.realtime.audience import Audience, Candidates, load_audiences
from convoca.realtime.schemas import (
    COUNTER_TYPES,
    AddressedMessage,
    CounterEvent,
    Envelope,
    ReadyMessage,
    RealtimeEvent,
    RealtimeEventType,
    SocketEvent,
)
from convoca.realtime.subscriber import Subscriber

# Loads the data of an event's ref_id, and assigns it to the actors who may see it.
# All actors of one call have the same language.
MessageBuilder = Callable[
    [AsyncSession, UUID, Collection[Actor]], Awaitable[list[AddressedMessage]]
]
MessageBuilders = Mapping[RealtimeEventType, MessageBuilder]

# The intervals between two clients that refetch Home, and two that refetch everything.
# Each exceeds the worker's time for that refetch, so that other requests find room.
EVENT_REFETCH_MS = 25
FULL_REFETCH_SECONDS = 0.05
# Below these, the worker serves all refetches at once.
MIN_SPREAD_AUDIENCE_SIZE = 25
MIN_SPREAD_BACKLOG_SECONDS = 1
# Sending a counter to thousands of sockets at once would stall the ballots in progress.
COUNTER_BATCH_SIZE = 100
COUNTER_BATCH_PAUSE_SECONDS = 0.02
# After a restart, the other sockets wait without a timeout, and requests overtake them.
MAX_CONCURRENT_AUTHENTICATIONS = 4


def select_revoked_session_ids(session_ids: Collection[UUID]) -> Select[UUID]:
    session_id = func.unnest(literal(list(session_ids), ID_ARRAY), type_=Uuid).column_valued()
    return select(session_id).where(
        ~exists().where(UserSession.id == session_id, UserSession.expires_at > get_current_time())
    )


def serialize_message(message: SocketEvent, audience_size: int) -> str:
    if audience_size >= MIN_SPREAD_AUDIENCE_SIZE:
        message = message.model_copy(update={"refetch_window_ms": audience_size * EVENT_REFETCH_MS})
    return message.model_dump_json(by_alias=True)


def split_by_language(audience: Audience) -> list[Audience]:
    groups: defaultdict[str | None, Audience] = defaultdict(dict)
    for subscriber, actor in audience.items():
        language = subscriber.language
        is_account_language = language is actor.language
        groups[language][subscriber] = (
            actor if is_account_language else replace(actor, language=language)
        )
    return list(groups.values())


async def enqueue_messages(recipients: list[Subscriber], text: str, event: RealtimeEvent) -> None:
    for sent_count, subscriber in enumerate(recipients, start=1):
        subscriber.enqueue_message(text, event)
        if sent_count % COUNTER_BATCH_SIZE == 0 and event.type in COUNTER_TYPES:
            await asyncio.sleep(COUNTER_BATCH_PAUSE_SECONDS)


class Hub:
    """The open sockets of one worker."""

    def __init__(self, message_builders: MessageBuilders) -> None:
        self.message_builders = message_builders
        self.subscribers: set[Subscriber] = set()
        self.subscribers_by_user_id: dict[UUID, set[Subscriber]] = {}
        self.missed_envelopes: dict[Subscriber, list[Envelope]] = {}
        self.authentication_slots = asyncio.Semaphore(MAX_CONCURRENT_AUTHENTICATIONS)
        self.refetch_backlog_end_time = 0.0

    def add_subscriber(self, subscriber: Subscriber) -> None:
        self.subscribers.add(subscriber)
        self.subscribers_by_user_id.setdefault(subscriber.user_id, set()).add(subscriber)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        self.subscribers.remove(subscriber)
        self.missed_envelopes.pop(subscriber, None)
        self.subscribers_by_user_id[subscriber.user_id].remove(subscriber)
        if not self.subscribers_by_user_id[subscriber.user_id]:
            del self.subscribers_by_user_id[subscriber.user_id]

    def get_user_subscribers(self, user_id: UUID) -> set[Subscriber]:
        return self.subscribers_by_user_id.get(user_id, set())

    def reserve_refetch_delay_ms(self) -> int:
        """Schedule one client's full refetch after those of the clients before it."""
        now = monotonic()
        start_time = max(self.refetch_backlog_end_time, now)
        self.refetch_backlog_end_time = start_time + FULL_REFETCH_SECONDS
        return round(max(start_time - now - MIN_SPREAD_BACKLOG_SECONDS, 0) * 1000)

    def enqueue_ready(self, subscriber: Subscriber, *, is_current: bool) -> None:
        delay_ms = 0 if is_current else self.reserve_refetch_delay_ms()
        message = ReadyMessage(is_current=is_current, refetch_delay_ms=delay_ms)
        subscriber.enqueue_message(message.model_dump_json(by_alias=True))

    def resume_subscriber(self, subscriber: Subscriber, envelopes: list[Envelope] | None) -> None:
        if envelopes:
            self.missed_envelopes[subscriber] = envelopes
        else:
            self.enqueue_ready(subscriber, is_current=envelopes is not None)

    def broadcast_ready(self) -> None:
        self.missed_envelopes.clear()
        for subscriber in self.subscribers:
            self.enqueue_ready(subscriber, is_current=False)

    async def close_revoked_sockets(self, session: AsyncSession) -> None:
        session_ids = {subscriber.session_id for subscriber in self.subscribers}
        revoked_ids = set(await session.scalars(select_revoked_session_ids(session_ids)))
        for subscriber in self.subscribers:
            if subscriber.session_id in revoked_ids:
                subscriber.mark_revoked()

    def list_candidates(self, envelope: Envelope) -> list[Subscriber]:
        if envelope.user_id is not None:
            return [
                subscriber
                for subscriber in self.get_user_subscribers(envelope.user_id)
                if subscriber.session_id != envelope.excluded_session_id
            ]
        return [
            subscriber
            for subscriber in self.subscribers
            if subscriber.accepts_event(envelope.event)
        ]

    def dequeue_new_watches(self) -> Candidates:
        subscribers_by_event = defaultdict(list)
        for subscriber in self.subscribers:
            while subscriber.newly_watched_events:
                subscribers_by_event[subscriber.newly_watched_events.pop()].append(subscriber)
        return {
            Envelope(event=event): subscribers
            for event, subscribers in subscribers_by_event.items()
        }

    async def build_messages(
        self, session: AsyncSession, event: RealtimeEvent, audience: Audience
    ) -> list[AddressedMessage]:
        actors = {actor.id: actor for actor in audience.values()}
        if event.type not in self.message_builders:
            return [AddressedMessage(None, set(actors))]
        try:
            return await self.message_builders[event.type](session, event.ref_id, actors.values())
        except SQLAlchemyError:
            # The listener reconnects, and then tells every client to refetch.
            raise
        except Exception as error:
            log_error_without_message(f"Event {event.type} for ref_id={event.ref_id}", error)
            return []

    async def deliver_event(
        self, session: AsyncSession, event: RealtimeEvent, audience: Audience
    ) -> None:
        for group in split_by_language(audience):
            for addressed in await self.build_messages(session, event, group):
                message = addressed.message or event
                # A watch can name an item together with a community that it is not in.
                if isinstance(message, CounterEvent) and message.community_id != event.community_id:
                    continue
                recipients = [
                    subscriber for subscriber in group if subscriber.user_id in addressed.user_ids
                ]
                await enqueue_messages(recipients, serialize_message(message, len(audience)), event)

    async def deliver_envelopes(self, session: AsyncSession, candidates: Candidates) -> None:
        if not candidates:
            return
        for event, audience in (await load_audiences(session, candidates)).items():
            await self.deliver_event(session, event, audience)

    async def replay_missed_envelopes(self, session: AsyncSession) -> None:
        """Load each event once for all resumed sockets. Their `ready` follows the events."""
        envelopes_by_subscriber, self.missed_envelopes = self.missed_envelopes, {}
        candidates: Candidates = defaultdict(list)
        for subscriber, envelopes in envelopes_by_subscriber.items():
            for envelope in envelopes:
                if subscriber.accepts_event(envelope.event):
                    candidates[envelope].append(subscriber)
        await self.deliver_envelopes(session, candidates)
        for subscriber in envelopes_by_subscriber:
            self.enqueue_ready(subscriber, is_current=True)
