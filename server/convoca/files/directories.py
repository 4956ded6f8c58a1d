from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.permissions import get_content, require_membership
from convoca.authorization.rate_limits import CREATIONS_PER_USER, consume_attempt
from convoca.communities.queries import can_upload
from convoca.core.database import get_deletable_row
from convoca.core.errors import ConflictError, ErrorCode, ForbiddenError, InvalidInputError
from convoca.core.search_text import build_search_text
from convoca.core.text import build_comparison_key
from convoca.files.paths import (
    MAX_DIRECTORY_DEPTH,
    adopt_existing_spelling,
    build_file_sort_key,
    choose_unused_name,
    list_path_lineage,
)
from convoca.files.queries import (
    can_manage_entry,
    list_file_names,
    match_restricted_files,
    match_visible_files,
)
from convoca.models.communities import Community
from convoca.models.files import Directory, File
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType
from convoca.storage.quota import lock_file_store


def match_subtree(column: SQLColumnExpression[str | None], path: str) -> ColumnElement[bool]:
    return or_(column == path, column.startswith(f"{path}/", autoescape=True))


def select_subtree_files(directory: Directory) -> Select[File]:
    return select(File).where(
        File.community_id == directory.community_id,
        match_subtree(File.directory_path, directory.path),
    )


async def has_visible_files(
    session: AsyncSession, actor: Actor, directory: Directory, *conditions: ColumnElement[bool]
) -> bool:
    files = select_subtree_files(directory).where(
        match_visible_files(actor, directory.community_id), *conditions
    )
    return bool(await session.scalar(select(files.exists())))


async def publish_file_store_change(session: AsyncSession, community_id: UUID) -> None:
    await publish_event(session, RealtimeEventType.FILE_UPDATED, community_id, community_id)


async def authorize_upload(session: AsyncSession, actor: Actor, community_id: UUID) -> Community:
    require_membership(actor, community_id)
    community = await get_deletable_row(session, Community, community_id)
    if not can_upload(actor, community):
        raise ForbiddenError(ErrorCode.FORBIDDEN, "role=organizer or membersCanUpload is required")
    await require_not_muted(session, actor, community_id)
    return community


async def list_directory_paths(session: AsyncSession, community_id: UUID) -> set[str]:
    return set(await session.scalars(select(Directory.path).filter_by(community_id=community_id)))


async def create_missing_directories(
    session: AsyncSession, actor: Actor, community_id: UUID, path: str
) -> str:
    """Return the stored spelling of `path`, which can differ in letter case."""
    stored_path = adopt_existing_spelling(path, await list_directory_paths(session, community_id))
    for ancestor_path in list_path_lineage(stored_path):
        await session.execute(
            insert(Directory)
            .values(
                community_id=community_id,
                path=ancestor_path,
                search_text=build_search_text(PurePosixPath(ancestor_path).name),
                created_by=actor.id,
            )
            .on_conflict_do_nothing()
        )
    return stored_path


def require_unused_path(path: str, existing_paths: set[str]) -> None:
    if build_comparison_key(path) in map(build_comparison_key, existing_paths):
        raise ConflictError(ErrorCode.NAME_TAKEN, "a directory with this path exists")


async def create_directory(
    session: AsyncSession, *, actor: Actor, community_id: UUID, path: str
) -> None:
    community = await authorize_upload(session, actor, community_id)
    await consume_attempt(session, CREATIONS_PER_USER, actor.id)
    await lock_file_store(session, community)
    require_unused_path(path, await list_directory_paths(session, community_id))

    await create_missing_directories(session, actor, community_id, path)
    await publish_file_store_change(session, community_id)


async def lock_managed_directory(
    session: AsyncSession, actor: Actor, directory_id: UUID
) -> Directory:
    directory = await get_content(session, actor, Directory, directory_id)
    if not can_manage_entry(actor, directory.community_id, directory.created_by):
        raise ForbiddenError(ErrorCode.FORBIDDEN, "only the creator or an organizer may change it")
    await lock_file_store(
        session, await get_deletable_row(session, Community, directory.community_id)
    )
    return await get_content(session, actor, Directory, directory_id, for_update=True)


async def move_directory(
    session: AsyncSession, *, actor: Actor, directory_id: UUID, path: str
) -> None:
    directory = await lock_managed_directory(session, actor, directory_id)
    community_id, old_path = directory.community_id, directory.path
    if await has_visible_files(
        session, actor, directory, match_restricted_files(actor, community_id)
    ):
        raise ForbiddenError(
            ErrorCode.FORBIDDEN, "moving the files of another uploader requires role=organizer"
        )
    await require_not_muted(session, actor, community_id)
    if path == old_path:
        return
    if build_comparison_key(path).startswith(build_comparison_key(f"{old_path}/")):
        raise InvalidInputError(ErrorCode.INVALID_INPUT, "path must not be inside the directory")
    other_paths = await list_directory_paths(session, community_id) - {old_path}
    require_unused_path(path, other_paths)
    path = adopt_existing_spelling(path, other_paths)

    directory.search_text = build_search_text(PurePosixPath(path).name)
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


def set_file_location(file: File, *, directory_path: str | None, name: str) -> None:
    file.directory_path = directory_path
    file.name = name
    file.search_text = build_search_text(name)
    file.sort_key = build_file_sort_key(name)


async def move_files_to_parent(session: AsyncSession, directory: Directory) -> None:
    parent_path = str(PurePosixPath(directory.path).parent)
    used_names = await list_file_names(session, directory.community_id, parent_path)
    for file in await session.scalars(select_subtree_files(directory)):
        name = choose_unused_name(file.name, used_names)
        used_names.add(name)
        set_file_location(file, directory_path=parent_path, name=name)


async def delete_directory(session: AsyncSession, *, actor: Actor, directory_id: UUID) -> None:
    directory = await lock_managed_directory(session, actor, directory_id)
    community_id = directory.community_id
    if await has_visible_files(session, actor, directory):
        raise ConflictError(ErrorCode.DIRECTORY_NOT_EMPTY, f"directory_id={directory_id} has files")

    # What remains is hidden from the actor, and an appeal can still restore it.
    await move_files_to_parent(session, directory)
    await session.execute(
        delete(Directory).where(
            Directory.community_id == community_id, match_subtree(Directory.path, directory.path)
        )
    )
    await publish_file_store_change(session, community_id)
