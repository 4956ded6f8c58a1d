from collections import Counter
from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    delete,
    exists,
    false,
    func,
    or_,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.permissions import get_content, require_membership
from convoca.authorization.rate_limits import CREATIONS_PER_USER, consume_attempt
from convoca.communities.queries import can_upload
from convoca.core.errors import ConflictError, ErrorCode, ForbiddenError, InvalidInputError
from convoca.core.text import normalize_search_text
from convoca.files.paths import MAX_DIRECTORY_DEPTH, list_path_lineage
from convoca.files.queries import can_manage_entry
from convoca.files.quota import QUOTA_BYTES, get_used_bytes, lock_file_store
from convoca.files.schemas import DirectoryResponse, FileStore
from convoca.models.communities import Community, Role
from convoca.models.files import Directory, File
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


def match_subtree(column: SQLColumnExpression[str | None], path: str) -> ColumnElement[bool]:
    return or_(column == path, column.startswith(f"{path}/", autoescape=True))


def match_restricted_files(actor: Actor, community_id: UUID) -> ColumnElement[bool]:
    """Match the files that the actor may not move."""
    if actor.has_role(community_id, Role.ORGANIZER):
        return false()
    return File.uploader_id.is_distinct_from(actor.id)


async def has_files(
    session: AsyncSession, directory: Directory, *conditions: ColumnElement[bool]
) -> bool:
    file_exists = exists().where(
        File.community_id == directory.community_id,
        match_subtree(File.directory_path, directory.path),
        *conditions,
    )
    return bool(await session.scalar(select(file_exists)))


async def publish_file_store_change(session: AsyncSession, community_id: UUID) -> None:
    await publish_event(session, RealtimeEventType.FILE_UPDATED, community_id, community_id)


async def get_file_store(session: AsyncSession, *, actor: Actor, community_id: UUID) -> FileStore:
    require_membership(actor, community_id)
    community = await session.get_one(Community, community_id)

    file_counts: Counter[str] = Counter()
    restricted_paths: set[str] = set()
    for path, file_count, is_restricted in await session.execute(
        select(
            File.directory_path,
            func.count().filter(~File.is_hidden),
            func.bool_or(match_restricted_files(actor, community_id)),
        )
        .filter_by(community_id=community_id)
        .group_by(File.directory_path)
    ):
        if path is not None:
            file_counts.update(dict.fromkeys(list_path_lineage(path), file_count))
            if is_restricted:
                restricted_paths.update(list_path_lineage(path))

    directories = [
        DirectoryResponse(
            id=directory.id,
            path=directory.path,
            parent_path=str(PurePosixPath(directory.path).parent),
            name=PurePosixPath(directory.path).name,
            file_count=file_counts[directory.path],
            can_manage=can_manage_entry(actor, community_id, directory.created_by)
            and directory.path not in restricted_paths,
        )
        for directory in await session.scalars(
            select(Directory).filter_by(community_id=community_id)
        )
    ]
    directories.sort(key=lambda directory: normalize_search_text(directory.path).split("/"))
    return FileStore(
        directories=directories,
        used_bytes=await get_used_bytes(session, community),
        quota_bytes=QUOTA_BYTES,
    )


async def authorize_upload(session: AsyncSession, actor: Actor, community_id: UUID) -> Community:
    require_membership(actor, community_id)
    community = await session.get_one(Community, community_id)
    if not can_upload(actor, community):
        raise ForbiddenError(ErrorCode.FORBIDDEN, "role=organizer or membersCanUpload is required")
    await require_not_muted(session, actor, community_id)
    return community


async def create_missing_directories(
    session: AsyncSession, actor: Actor, community_id: UUID, path: str
) -> None:
    for ancestor_path in list_path_lineage(path):
        await session.execute(
            insert(Directory)
            .values(community_id=community_id, path=ancestor_path, created_by=actor.id)
            .on_conflict_do_nothing()
        )


async def require_unused_path(
    session: AsyncSession, community_id: UUID, path: str, *, old_path: str | None = None
) -> None:
    """Compare `path` case-insensitively with all directories except the one at `old_path`."""
    paths = await session.scalars(select(Directory.path).filter_by(community_id=community_id))
    if any(other != old_path and other.casefold() == path.casefold() for other in paths):
        raise ConflictError(ErrorCode.NAME_TAKEN, "a directory with this path exists")


async def create_directory(
    session: AsyncSession, *, actor: Actor, community_id: UUID, path: str
) -> None:
    community = await authorize_upload(session, actor, community_id)
    await consume_attempt(session, CREATIONS_PER_USER, actor.id)
    await lock_file_store(session, community)
    await require_unused_path(session, community_id, path)

    await create_missing_directories(session, actor, community_id, path)
    await publish_file_store_change(session, community_id)


async def lock_managed_directory(
    session: AsyncSession, actor: Actor, directory_id: UUID
) -> Directory:
    directory = await get_content(session, actor, Directory, directory_id)
    if not can_manage_entry(actor, directory.community_id, directory.created_by):
        raise ForbiddenError(ErrorCode.FORBIDDEN, "only the creator or an organizer may change it")
    await lock_file_store(session, await session.get_one(Community, directory.community_id))
    return await get_content(session, actor, Directory, directory_id, for_update=True)


async def move_directory(
    session: AsyncSession, *, actor: Actor, directory_id: UUID, path: str
) -> None:
    directory = await lock_managed_directory(session, actor, directory_id)
    community_id, old_path = directory.community_id, directory.path
    if await has_files(session, directory, match_restricted_files(actor, community_id)):
        raise ForbiddenError(
            ErrorCode.FORBIDDEN, "moving the files of another uploader requires role=organizer"
        )
    await require_not_muted(session, actor, community_id)
    if path == old_path:
        return
    if path.startswith(f"{old_path}/"):
        raise InvalidInputError(ErrorCode.INVALID_INPUT, "path must not be inside the directory")
    await require_unused_path(session, community_id, path, old_path=old_path)

    for moved_directory in await session.scalars(
        select(Directory).where(
            Directory.community_id == community_id, match_subtree(Directory.path, old_path)
        )
    ):
        moved_directory.path = path + moved_directory.path.removeprefix(old_path)
        if moved_directory.path.count("/") > MAX_DIRECTORY_DEPTH:
            raise ConflictError(
                ErrorCode.NESTING_TOO_DEEP, f"directories nest at most {MAX_DIRECTORY_DEPTH} deep"
            )
    await create_missing_directories(session, actor, community_id, path)
    await session.execute(
        update(File)
        .where(File.community_id == community_id, match_subtree(File.directory_path, old_path))
        .values(
            directory_path=func.concat(path, func.substr(File.directory_path, len(old_path) + 1))
        )
    )
    await publish_file_store_change(session, community_id)


async def delete_directory(session: AsyncSession, *, actor: Actor, directory_id: UUID) -> None:
    directory = await lock_managed_directory(session, actor, directory_id)
    community_id = directory.community_id
    if await has_files(session, directory):
        raise ConflictError(ErrorCode.DIRECTORY_NOT_EMPTY, f"directory_id={directory_id} has files")

    await session.execute(
        delete(Directory).where(
            Directory.community_id == community_id, match_subtree(Directory.path, directory.path)
        )
    )
    await publish_file_store_change(session, community_id)
