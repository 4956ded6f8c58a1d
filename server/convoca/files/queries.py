from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, exists, false, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import (
    COMMUNITY_IDS_PARAMETER,
    VIEWER_ID_PARAMETER,
    match_ids,
    match_membership,
)
from convoca.authorization.permissions import can_see_hidden_content, require_membership
from convoca.authorization.reviews import can_review_target
from convoca.core.database import get_deletable_row
from convoca.core.errors import NotFoundError
from convoca.core.pagination import Page, fetch_page
from convoca.files.schemas import FileListQuery, FileMetadata
from convoca.models.announcements import Announcement, AnnouncementStatus
from convoca.models.base import inline_integer
from convoca.models.communities import Membership, Role
from convoca.models.files import EventAttachment, File, FileView
from convoca.models.moderation import TargetType
from convoca.users.display_names import assign_name_tags
from convoca.users.schemas import summarize_user


def match_visible_files(actor: Actor, community_id: UUID) -> ColumnElement[bool]:
    if actor.has_role(community_id, Role.MODERATOR):
        return true()
    return or_(~File.is_hidden, File.uploader_id == actor.id)


def match_restricted_files(actor: Actor, community_id: UUID) -> ColumnElement[bool]:
    """Match the files that the actor may not move."""
    if actor.has_role(community_id, Role.ORGANIZER):
        return false()
    return File.uploader_id.is_distinct_from(actor.id)


def can_manage_entry(actor: Actor, community_id: UUID, creator_id: UUID | None) -> bool:
    if actor.is_archived(community_id):
        return False
    return creator_id == actor.id or actor.has_role(community_id, Role.ORGANIZER)


def is_hidden_from(actor: Actor, file: File) -> bool:
    return file.is_hidden and not can_see_hidden_content(actor, file.community_id, file.uploader_id)


def build_file_metadata(actor: Actor, file: File) -> FileMetadata:
    is_in_tree = file.directory_path is not None
    return FileMetadata(
        id=file.id,
        community_id=file.community_id,
        directory_path=file.directory_path,
        name=file.name,
        mime=file.mime,
        size_bytes=file.size_bytes,
        uploader=summarize_user(file.uploader),
        created_at=file.created_at,
        is_hidden=file.is_hidden,
        is_own=file.uploader_id == actor.id,
        can_manage=is_in_tree and can_manage_entry(actor, file.community_id, file.uploader_id),
    )


async def is_attached_to_event(session: AsyncSession, file_id: UUID) -> bool:
    return bool(await session.scalar(select(exists().where(EventAttachment.file_id == file_id))))


async def can_read_attachment(session: AsyncSession, actor: Actor, file: File) -> bool:
    if file.agenda_item_id is not None:
        return True
    if file.announcement_id is None:
        return file.uploader_id == actor.id or await is_attached_to_event(session, file.id)
    announcement = await get_deletable_row(session, Announcement, file.announcement_id)
    return announcement.status is AnnouncementStatus.PUBLISHED or can_see_hidden_content(
        actor, file.community_id, announcement.author_id
    )


async def can_read_file(session: AsyncSession, actor: Actor, file: File) -> bool:
    if not actor.is_member(file.community_id):
        return await can_review_target(session, actor, file.community_id, TargetType.FILE, file.id)
    if is_hidden_from(actor, file):
        return False
    return file.directory_path is not None or await can_read_attachment(session, actor, file)


async def get_readable_file(session: AsyncSession, *, actor: Actor, file_id: UUID) -> File:
    file = await session.get(File, file_id)
    if file is None or not await can_read_file(session, actor, file):
        raise NotFoundError
    return file


async def get_file_metadata(session: AsyncSession, *, actor: Actor, file_id: UUID) -> FileMetadata:
    file = await get_readable_file(session, actor=actor, file_id=file_id)
    metadata = build_file_metadata(actor, file)
    if metadata.uploader:
        await assign_name_tags(session, file.community_id, [metadata.uploader])
    return metadata


async def list_files(
    session: AsyncSession, *, actor: Actor, community_id: UUID, query: FileListQuery
) -> Page[FileMetadata]:
    require_membership(actor, community_id)
    statement = select(File).where(
        File.community_id == community_id,
        File.directory_path == query.directory_path,
        match_visible_files(actor, community_id),
    )
    result = await fetch_page(session, statement, query, sort_keys=[File.sort_key, File.id])
    items = [build_file_metadata(actor, file) for (file,) in result.rows]
    uploaders = [item.uploader for item in items if item.uploader]
    await assign_name_tags(session, community_id, uploaders)
    return Page(items=items, next_cursor=result.next_cursor)


async def list_file_names(
    session: AsyncSession, community_id: UUID, directory_path: str
) -> set[str]:
    statement = select(File.name).filter_by(
        community_id=community_id, directory_path=directory_path
    )
    return set(await session.scalars(statement))


# Prebuilt, because the dashboard exceeds its budget when each request builds it.
@cache
def select_unseen_files(limit: int) -> Select[File]:
    return (
        select(File)
        .join(Membership, match_membership(VIEWER_ID_PARAMETER, File.community_id))
        .where(
            match_ids(File.community_id, COMMUNITY_IDS_PARAMETER),
            File.created_at > bindparam("since"),
            File.created_at > Membership.joined_at,
            File.directory_path.is_not(None),
            File.uploader_id.is_distinct_from(VIEWER_ID_PARAMETER),
            ~File.is_hidden,
            ~exists().where(FileView.file_id == File.id, FileView.user_id == VIEWER_ID_PARAMETER),
        )
        .order_by(File.created_at.desc())
        .limit(inline_integer(limit))
    )


async def list_unseen_files(
    session: AsyncSession, *, actor: Actor, community_ids: list[UUID], since: datetime, limit: int
) -> list[FileMetadata]:
    files = await session.scalars(
        select_unseen_files(limit),
        {"viewer_id": actor.id, "community_ids": community_ids, "since": since},
    )
    return [build_file_metadata(actor, file) for file in files]
