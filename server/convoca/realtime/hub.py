import asyncio
from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, exists, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import match_membership
from convoca.models.auth import UserSession
from convoca.models.notifications import Notification
from convoca.realtime.schemas import Envelope, ReadyMessage

READY_MESSAGE = ReadyMessage().model_dump_json()


@dataclass(eq=False)
class Subscriber:
    """One socket's outgoing messages. A message that is already queued is not queued again."""

    user_id: UUID
    session_id: UUID
    queued_messages: dict[str, None] = field(default_factory=dict)
    has_messages: asyncio.Event = field(default_factory=asyncio.Event)

    def enqueue_message(self, message: str) -> None:
        self.queued_messages[message] = None
        self.has_messages.set()

    async def dequeue_messages(self) -> list[str]:
        await self.has_messages.wait()
        self.has_messages.clear()
        messages, self.queued_messages = list(self.queued_messages), {}
        return messages


async def list_audience_session_ids(
    session: AsyncSession, envelope: Envelope, session_ids: list[UUID]
) -> set[UUID]:
    """Return those of `session_ids` that are unrevoked and may receive `envelope` right now."""
    statement = select(UserSession.id).where(
        UserSession.id == any_(literal(session_ids, ARRAY(Uuid)))
    )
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

    async def deliver_envelopes(
        self, session: AsyncSession, envelopes: Collection[Envelope]
    ) -> None:
        session_ids = [subscriber.session_id for subscriber in self.subscribers]
        if not session_ids:
            return
        for envelope in envelopes:
            audience = await list_audience_session_ids(session, envelope, session_ids)
            message = envelope.event.model_dump_json(by_alias=True)
            for subscriber in self.subscribers:
                if subscriber.session_id in audience:
                    subscriber.enqueue_message(message)
