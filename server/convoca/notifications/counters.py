from collections import defaultdict
from collections.abc import Collection
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.models.users import User
from convoca.notifications.inbox import build_unread_count
from convoca.realtime.schemas import AddressedMessage, RealtimeEventType, SocketEvent

RECIPIENT = aliased(User)


class UnreadCountEvent(SocketEvent):
    type: Literal[RealtimeEventType.NOTIFICATION_CREATED] = RealtimeEventType.NOTIFICATION_CREATED
    unread_count: int


async def build_unread_count_messages(
    session: AsyncSession, ref_id: UUID, actors: Collection[Actor]
) -> list[AddressedMessage]:
    rows = await session.execute(
        select(RECIPIENT.id, build_unread_count(RECIPIENT.id).label("unread_count")).where(
            match_ids(RECIPIENT.id, [actor.id for actor in actors])
        )
    )
    user_ids_by_count = defaultdict(set)
    for user_id, unread_count in rows.all():
        user_ids_by_count[unread_count].add(user_id)
    return [
        AddressedMessage(UnreadCountEvent(ref_id=ref_id, unread_count=unread_count), user_ids)
        for unread_count, user_ids in user_ids_by_count.items()
    ]
