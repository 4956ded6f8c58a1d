"""Sends a new announcement to its recipients, so that publishing it causes no request."""

from collections.abc import Collection
from datetime import timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.queries import get_announcement
from convoca.announcements.schemas import AnnouncementDetail
from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.core.clock import get_current_time
from convoca.models.announcements import Announcement, AnnouncementReceipt, AnnouncementStatus
from convoca.realtime.audience import group_actors
from convoca.realtime.schemas import AddressedMessage, RealtimeEventType, SocketEvent

# Long enough for the replay after a restart of the server.
MAX_NEW_AGE = timedelta(minutes=5)


class NewAnnouncementEvent(SocketEvent):
    type: Literal[RealtimeEventType.ANNOUNCEMENT_UPDATED] = RealtimeEventType.ANNOUNCEMENT_UPDATED
    community_id: UUID
    announcement: AnnouncementDetail


def is_new_announcement(announcement: Announcement) -> bool:
    return (
        announcement.status is AnnouncementStatus.PUBLISHED
        and announcement.version == 1
        and announcement.published_at > get_current_time() - MAX_NEW_AGE
    )


async def build_announcement_messages(
    session: AsyncSession, announcement_id: UUID, actors: Collection[Actor]
) -> list[AddressedMessage]:
    user_ids = {actor.id for actor in actors}
    announcement = await session.get(Announcement, announcement_id)
    if announcement is None or not is_new_announcement(announcement):
        return [AddressedMessage(None, user_ids)]

    # These members are not its author and have not responded, so only their roles differ.
    receipts = await session.scalars(
        select(AnnouncementReceipt.user_id)
        .filter_by(announcement_id=announcement_id, is_recipient=True, is_seen=False)
        .where(match_ids(AnnouncementReceipt.user_id, user_ids))
    )
    recipient_ids = set(receipts.all())
    groups = group_actors(
        [actor for actor in actors if actor.id in recipient_ids],
        lambda actor: actor.roles[announcement.community_id],
    )

    addressed_messages = [AddressedMessage(None, user_ids - recipient_ids)]
    for actor, group_ids in groups:
        message = NewAnnouncementEvent(
            community_id=announcement.community_id,
            ref_id=announcement_id,
            announcement=await get_announcement(
                session, actor=actor, announcement_id=announcement_id
            ),
        )
        addressed_messages.append(AddressedMessage(message, group_ids))
    return addressed_messages
