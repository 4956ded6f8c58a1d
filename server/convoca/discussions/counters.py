from collections import defaultdict
from collections.abc import Collection
from typing import Literal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.discussions.schemas import ReactionCount
from convoca.models.conversation import Reaction
from convoca.models.discussions import Post, PostStatus, Thread
from convoca.realtime.schemas import AddressedMessage, CounterEvent, RealtimeEventType


class ReactionCountsEvent(CounterEvent):
    type: Literal[RealtimeEventType.REACTIONS_CHANGED] = RealtimeEventType.REACTIONS_CHANGED
    thread_id: UUID
    counts: list[ReactionCount]


async def build_reaction_messages(
    session: AsyncSession, post_id: UUID, actors: Collection[Actor]
) -> list[AddressedMessage]:
    thread = await session.scalar(
        select(Thread).join(Post).where(Post.id == post_id, Post.status == PostStatus.VISIBLE)
    )
    if thread is None:
        return []
    is_recipient = match_ids(Reaction.user_id, [actor.id for actor in actors])
    recipient_ids = func.array_agg(Reaction.user_id).filter(is_recipient)
    rows = await session.execute(
        select(Reaction.kind, func.count(), recipient_ids)
        .where(Reaction.post_id == post_id)
        .group_by(Reaction.kind)
    )
    totals = [(kind, count, set(user_ids or [])) for kind, count, user_ids in rows]

    user_ids_by_own_kinds = defaultdict(set)
    for actor in actors:
        own_kinds = frozenset(kind for kind, _, user_ids in totals if actor.id in user_ids)
        user_ids_by_own_kinds[own_kinds].add(actor.id)

    addressed_messages = []
    for own_kinds, user_ids in user_ids_by_own_kinds.items():
        counts = [
            ReactionCount(kind=kind, count=count, is_own=kind in own_kinds)
            for kind, count, _ in totals
        ]
        message = ReactionCountsEvent(
            community_id=thread.community_id, ref_id=post_id, thread_id=thread.id, counts=counts
        )
        addressed_messages.append(AddressedMessage(message, user_ids))
    return addressed_messages
