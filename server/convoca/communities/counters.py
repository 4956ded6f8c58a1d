from collections.abc import Collection
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import can_see_details
from convoca.core.schemas import ResponseModel
from convoca.models.communities import Community
from convoca.realtime.schemas import AddressedMessage, CounterEvent, RealtimeEventType


class MemberCounts(ResponseModel):
    member_count: int


class MemberCountsEvent(CounterEvent):
    type: Literal[RealtimeEventType.MEMBERS_CHANGED] = RealtimeEventType.MEMBERS_CHANGED
    counts: MemberCounts


async def build_member_messages(
    session: AsyncSession, community_id: UUID, actors: Collection[Actor]
) -> list[AddressedMessage]:
    community = await session.get(Community, community_id)
    if community is None:
        return []
    message = MemberCountsEvent(
        community_id=community_id,
        ref_id=community_id,
        counts=MemberCounts.model_validate(community),
    )
    return [
        AddressedMessage(
            message, {actor.id for actor in actors if can_see_details(actor, community)}
        )
    ]
