from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.permissions import get_content, require_membership
from convoca.core.database import get_deletable_row
from convoca.core.errors import ConflictError, ErrorCode, ForbiddenError, InvalidInputError
from convoca.core.locks import add_deletion_lock, prevent_deletion
from convoca.files.deletion import delete_files
from convoca.files.directories import (
    create_missing_directories,
    publish_file_store_change,
    set_file_location,
)
from convoca.files.executables import has_executable_extension
from convoca.files.queries import (
    build_file_metadata,
    can_manage_entry,
    get_readable_file,
    is_attached_to_event,
)
from convoca.files.schemas import FileMetadata, FileUpdate
from convoca.models.communities import Community
from convoca.models.files import File, FileView
from convoca.notifications.read_state import mark_file_notifications_read
from convoca.storage.quota import lock_file_store


async def lock_managed_file(session: AsyncSession, actor: Actor, file_id: UUID) -> File:
    file = await get_readable_file(session, actor=actor, file_id=file_id)
    require_membership(actor, file.community_id)
    if not can_manage_entry(actor, file.community_id, file.uploader_id):
        raise ForbiddenError(ErrorCode.FORBIDDEN, "only the uploader or an organizer may change it")
    await lock_file_store(session, await get_deletable_row(session, Community, file.community_id))
    return await get_content(session, actor, File, file_id, for_update=True)


async def update_file(
    session: AsyncSession, *, actor: Actor, file_id: UUID, request: FileUpdate
) -> FileMetadata:
    file = await lock_managed_file(session, actor, file_id)
    await require_not_muted(session, actor, file.community_id)
    if file.directory_path is None or file.is_hidden:
        raise ConflictError(
            ErrorCode.CONTENT_UNAVAILABLE, f"file_id={file_id} is hidden or an attachment"
        )
    name = request.name or file.name
    if has_executable_extension(name):
        raise InvalidInputError(ErrorCode.EXECUTABLE_FILE, "name has an executable's extension")
    directory_path = await create_missing_directories(
        session, actor, file.community_id, request.directory_path or file.directory_path
    )
    existing_id = await session.scalar(
        select(File.id).filter_by(
            community_id=file.community_id, directory_path=directory_path, name=name
        )
    )
    if existing_id not in (None, file_id):
        raise ConflictError(ErrorCode.NAME_TAKEN, "the directory has a file with this name")

    set_file_location(file, directory_path=directory_path, name=name)
    await publish_file_store_change(session, file.community_id)
    return build_file_metadata(actor, file)


async def delete_file(session: AsyncSession, *, actor: Actor, file_id: UUID) -> None:
    file = await lock_managed_file(session, actor, file_id)
    if file.announcement_id or file.agenda_item_id or await is_attached_to_event(session, file_id):
        raise ConflictError(
            ErrorCode.CONTENT_UNAVAILABLE,
            f"file_id={file_id} is attached to an announcement, event or agenda item",
        )

    await delete_files(session, File.id == file_id)
    await publish_file_store_change(session, file.community_id)


async def set_file_hidden(session: AsyncSession, file_id: UUID, *, is_hidden: bool) -> None:
    file = await prevent_deletion(session, File, file_id)
    file.is_hidden = is_hidden
    await publish_file_store_change(session, file.community_id)


async def mark_files_seen(session: AsyncSession, *, actor: Actor, file_ids: list[UUID]) -> None:
    views = select(literal(actor.id), File.id).where(
        File.id.in_(file_ids), File.community_id.in_(actor.community_ids)
    )
    await session.execute(
        insert(FileView)
        .from_select(["user_id", "file_id"], add_deletion_lock(views, File))
        .on_conflict_do_nothing()
    )
    await mark_file_notifications_read(session, actor=actor, file_ids=file_ids)
