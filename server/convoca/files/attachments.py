from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from convoca.authorization.actor import Actor
from convoca.authorization.filters import select_tree_ids
from convoca.core.clock import get_current_time
from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.files.deletion import delete_files
from convoca.files.queries import build_file_metadata, is_hidden_from
from convoca.files.schemas import FileMetadata
from convoca.models.announcements import Announcement
from convoca.models.files import EventAttachment, File

UNUSED_ATTACHMENT_LIFETIME = timedelta(days=30)
MAX_ATTACHMENT_COUNT = 10
IS_UNUSED_ATTACHMENT = and_(
    File.directory_path.is_(None),
    File.announcement_id.is_(None),
    File.agenda_item_id.is_(None),
    ~exists().where(EventAttachment.file_id == File.id),
)


def match_unused_attachments(uploader_id: UUID, community_id: UUID) -> ColumnElement[bool]:
    """A draft's audience can change after an upload, so this covers the community's whole tree."""
    return and_(
        IS_UNUSED_ATTACHMENT,
        File.uploader_id == uploader_id,
        File.community_id.in_(select_tree_ids(community_id)),
    )


def require_available_attachments(file_ids: set[UUID], *, available_ids: set[UUID]) -> None:
    if not file_ids <= available_ids:
        raise InvalidInputError(
            ErrorCode.ATTACHMENT_UNAVAILABLE,
            "attachmentIds must name attachments that this user uploaded to this community",
        )


def require_attachment_limit(attachment_count: int) -> None:
    if attachment_count > MAX_ATTACHMENT_COUNT:
        raise InvalidInputError(
            ErrorCode.INVALID_INPUT, f"the limit is {MAX_ATTACHMENT_COUNT} attachments in total"
        )


async def list_visible_attachments(
    session: AsyncSession, actor: Actor, condition: ColumnElement[bool]
) -> list[FileMetadata]:
    files = await session.scalars(select(File).where(condition).order_by(File.created_at))
    return [build_file_metadata(actor, file) for file in files if not is_hidden_from(actor, file)]


async def list_attachments(
    session: AsyncSession, actor: Actor, announcement_id: UUID
) -> list[FileMetadata]:
    return await list_visible_attachments(session, actor, File.announcement_id == announcement_id)


async def list_attachment_ids(session: AsyncSession, announcement_id: UUID) -> set[UUID]:
    return set(await session.scalars(select(File.id).filter_by(announcement_id=announcement_id)))


async def attach_files(
    session: AsyncSession,
    actor: Actor,
    owner_column: InstrumentedAttribute[UUID | None],
    owner_id: UUID,
    file_ids: set[UUID],
    *,
    community_id: UUID,
) -> None:
    """Attach the actor's uploads in `file_ids`. An id that is already attached has no effect."""
    await session.execute(
        update(File)
        .where(File.id.in_(file_ids), match_unused_attachments(actor.id, community_id))
        .values({owner_column: owner_id, File.community_id: community_id})
    )
    attached_ids = set(await session.scalars(select(File.id).where(owner_column == owner_id)))
    require_available_attachments(file_ids, available_ids=attached_ids)
    require_attachment_limit(len(attached_ids))


async def add_attachments(
    session: AsyncSession, actor: Actor, announcement: Announcement, file_ids: set[UUID]
) -> None:
    await attach_files(
        session,
        actor,
        File.announcement_id,
        announcement.id,
        file_ids,
        community_id=announcement.community_id,
    )


async def delete_unused_attachments(session: AsyncSession) -> None:
    cutoff = get_current_time() - UNUSED_ATTACHMENT_LIFETIME
    await delete_files(session, IS_UNUSED_ATTACHMENT, File.created_at < cutoff)
