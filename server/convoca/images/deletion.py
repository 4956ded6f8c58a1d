"""Rows are deleted in the request's transaction, and their bytes by a job after it commits."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, delete, exists
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.clock import get_current_time
from convoca.images.quotes import IS_QUOTED_BY_REPORT, IS_QUOTED_BY_VERSION
from convoca.models.events import Event
from convoca.models.files import StorageDeletion
from convoca.models.images import IS_ORPHANED_IMAGE, Image, ImageUsage

UNUSED_IMAGE_LIFETIME = timedelta(days=30)


async def delete_images(session: AsyncSession, *conditions: ColumnExpressionArgument[bool]) -> None:
    rows = await session.execute(
        delete(Image).where(*conditions).returning(Image.storage_key, Image.thumbnail_storage_key)
    )
    now = get_current_time()
    session.add_all(StorageDeletion(storage_key=key, due_at=now) for keys in rows for key in keys)


async def delete_ownerless_images(session: AsyncSession) -> None:
    cutoff = get_current_time() - UNUSED_IMAGE_LIFETIME
    await delete_images(session, Image.usage == ImageUsage.UNUSED, Image.created_at < cutoff)
    await delete_images(session, IS_ORPHANED_IMAGE)
    await delete_images(
        session, Image.usage == ImageUsage.REMOVED, ~IS_QUOTED_BY_REPORT, ~IS_QUOTED_BY_VERSION
    )
    has_event = exists().where(Event.cover_image_id == Image.id)
    await delete_images(session, Image.usage == ImageUsage.EVENT_COVER, ~has_event)


async def delete_personal_images(session: AsyncSession, user_id: UUID) -> None:
    """Covers and the images of announcements belong to their community, and remain."""
    await delete_images(
        session,
        Image.uploader_id == user_id,
        Image.usage.not_in([ImageUsage.COVER, ImageUsage.EVENT_COVER]),
        Image.announcement_id.is_(None),
    )
