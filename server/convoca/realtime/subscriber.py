import asyncio
from dataclasses import dataclass, field
from uuid import UUID

from convoca.models.users import Language
from convoca.realtime.schemas import WATCHED_TYPES, RealtimeEvent, SubscriptionMessage, Watch


@dataclass(eq=False)
class Subscriber:
    """One socket's outgoing messages. A newer message replaces the queued one of its event."""

    user_id: UUID
    session_id: UUID
    language: Language | None
    # None for an app that names no watches, and so receives every counter.
    watches: list[Watch] | None = None
    # The items whose current counts this socket has yet to receive.
    newly_watched_events: list[RealtimeEvent] = field(default_factory=list)
    is_revoked: bool = False
    queued_messages: dict[RealtimeEvent | None, str] = field(default_factory=dict)
    has_changed: asyncio.Event = field(default_factory=asyncio.Event)

    def apply_subscription(self, subscription: SubscriptionMessage) -> None:
        current_events = set(self.list_watched_events()).difference(self.newly_watched_events)
        self.language = subscription.language or self.language
        self.watches = subscription.watches
        self.newly_watched_events = [
            event for event in self.list_watched_events() if event not in current_events
        ]

    def list_watched_events(self) -> list[RealtimeEvent]:
        return [
            RealtimeEvent(type=watch.type, community_id=watch.community_id, ref_id=watch.ref_id)
            for watch in self.watches or []
            if watch.ref_id
        ]

    def accepts_event(self, event: RealtimeEvent) -> bool:
        if self.watches is None or event.type not in WATCHED_TYPES:
            return True
        return any(watch.matches_event(event) for watch in self.watches)

    def enqueue_message(self, message: str, event: RealtimeEvent | None = None) -> None:
        if not self.is_revoked:
            # In its previous position, it would precede older data such as an unread count.
            self.queued_messages.pop(event, None)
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
