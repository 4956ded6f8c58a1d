from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.history import store_text_version
from convoca.announcements.queries import (
    get_visible_announcement,
)
from convoca.announcements.schemas import Acknowledgement
from convoca.authorization.actor import Actor
from convoca.authorization.versions import require_version
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode
from convoca.models.announcements import Announcement, AnnouncementReceipt
from convoca.notifications.read_state import mark_all_read
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


def require_acknowledgement_requested(announcement: Announcement) -> None:
    if not announcement.requires_ack:
        raise ConflictError(
            ErrorCode.ACKNOWLEDGEMENT_NOT_REQUIRED,
            f"announcement_id={announcement.id} has requiresAck=false",
        )


async def mark_seen(session: AsyncSession, *, actor: Actor, announcement_id: UUID) -> None:
    await get_visible_announcement(session, actor, announcement_id)

    await session.execute(
        update(AnnouncementReceipt)
        .filter_by(announcement_id=announcement_id, user_id=actor.id)
        .values(is_seen=True)
    )
    await mark_all_read(session, actor=actor, ref_id=announcement_id)


def build_acknowledgement(receipt: AnnouncementReceipt) -> Acknowledgement:
    assert receipt.acknowledged_at is not None
    assert receipt.acknowledged_version is not None
    return Acknowledgement(
        announcement_id=receipt.announcement_id,
        user_id=receipt.user_id,
        at=receipt.acknowledged_at,
        version=receipt.acknowledged_version,
    )


async def acknowledge_announcement(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID, expected_version: int | None
) -> Acknowledgement:
    announcement = await get_visible_announcement(session, actor, announcement_id, for_update=True)
    require_acknowledgement_requested(announcement)
    require_version(announcement, expected_version)

    receipt = await session.get(AnnouncementReceipt, (announcement_id, actor.id))
    if receipt is None:
        receipt = AnnouncementReceipt(announcement_id=announcement_id, user_id=actor.id)
        session.add(receipt)
    if receipt.acknowledged_at is not None:
        return build_acknowledgement(receipt)

    receipt.acknowledged_version = await store_text_version(session, announcement)
    receipt.acknowledged_at = get_current_time()
    receipt.is_seen = True
    if receipt.is_recipient:
        announcement.acknowledged_count += 1
    await mark_all_read(session, actor=actor, ref_id=announcement_id)
    await publish_event(
        session,
        RealtimeEventType.ACKNOWLEDGEMENT_CREATED,
        announcement.community_id,
        announcement_id,
    )
    return build_acknowledgement(receipt)
