from collections.abc import Collection
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.queries import can_see_progress
from convoca.announcements.schemas import AcknowledgementProgress
from convoca.authorization.actor import Actor
from convoca.models.announcements import Announcement
from convoca.realtime.schemas import AddressedMessage, CounterEvent, RealtimeEventType


class AcknowledgementCountsEvent(CounterEvent):
    type: Literal[RealtimeEventType.ACKNOWLEDGEMENT_CREATED] = (
        RealtimeEventType.ACKNOWLEDGEMENT_CREATED
    )
    counts: AcknowledgementProgress


async def build_acknowledgement_messages(
    session: AsyncSession, announcement_id: UUID, actors: Collection[Actor]
) -> list[AddressedMessage]:
    announcement = await session.get(Announcement, announcement_id)
    if announcement is None:
        return []
    message = AcknowledgementCountsEvent(
        community_id=announcement.community_id,
        ref_id=announcement_id,
        counts=AcknowledgementProgress.model_validate(announcement),
    )
    user_ids = {actor.id for actor in actors if can_see_progress(actor, announcement)}
    return [AddressedMessage(message, user_ids)]
