import asyncio
from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, exists, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import match_membership
from convoca.core.clock import get_current_time
from convoca.models.auth import UserSession
from convoca.models.notifications import Notification
from convoca.realtime.schemas import Envelope, ReadyMessage, RealtimeEvent

READY_MESSAGE = ReadyMessage().model_dump_json()


@dataclass(eq=False)
class Subscriber:
    """One socket's outgoing messages. A message that is already queued is not queued again."""

    user_id: UUID
    session_id: UUID
    is_revoked: bool = False
    queued_messages: dict[str, None] = field(default_factory=dict)
    has_changed: asyncio.Event = field(default_factory=asyncio.Event)

    def enqueue_message(self, message: str) -> None:
        self.queued_messages[message] = None
        self.has_changed.set()

    def mark_revoked(self) -> None:
        self.is_revoked = True
        self.has_changed.set()

    async def dequeue_messages(self) -> list[str]:
        await self.has_changed.wait()
        self.has_changed.clear()
        messages, self.queued_messages = list(self.queued_messages), {}
        return messages


def select_active_session_ids(session_ids: Collection[UUID]) -> Select[UUID]:
    return select(UserSession.id).where(
        UserSession.id == any_(literal(list(session_ids), ARRAY(Uuid))),
        UserSession.expires_at > get_current_time(),
    )


async def list_audience_session_ids(
    session: AsyncSession, envelope: Envelope, session_ids: Collection[UUID]
) -> set[UUID]:
    """Return those of `session_ids` that are active and may receive `envelope` right now."""
    statement = select_active_session_ids(session_ids)
    if envelope.user_id:
        statement = statement.where(UserSession.user_id == envelope.user_id)
    else:
        statement = statement.where(
            exists().where(match_membership(UserSession.user_id, envelope.event.community_id))
        )
    if envelope.notified_at:
        statement = statement.where(
            exists().where(
                Notification.user_id == UserSession.user_id,
                Notification.created_at == envelope.notified_at,
                Notification.ref_id == envelope.event.ref_id,
            )
        )
    return set(await session.scalars(statement))


class Hub:
    """The open sockets of one worker."""

    def __init__(self) -> None:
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

    async def deliver_envelopes(
        self, session: AsyncSession, envelopes: Collection[Envelope]
    ) -> None:
        session_ids = {subscriber.session_id for subscriber in self.subscribers}
        # Several envelopes can carry the same event to overlapping audiences.
        audiences: defaultdict[RealtimeEvent, set[UUID]] = defaultdict(set)
        for envelope in envelopes:
            audience = await list_audience_session_ids(session, envelope, session_ids)
            audiences[envelope.event].update(audience)

        for event, audience in audiences.items():
            message = event.model_dump_json(by_alias=True)
            for subscriber in self.subscribers:
                if subscriber.session_id in audience:
                    subscriber.enqueue_message(message)
