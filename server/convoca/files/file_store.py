"""A community's directory tree, as one member sees it."""

from collections import Counter
from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import require_membership
from convoca.core.database import count_rows, get_deletable_row
from convoca.core.text import build_natural_sort_key
from convoca.files.paths import list_path_lineage
from convoca.files.queries import can_manage_entry, match_restricted_files, match_visible_files
from convoca.files.schemas import DirectoryResponse, FileStore
from convoca.models.communities import Community
from convoca.models.files import Directory, File
from convoca.models.meetings import Meeting, MeetingStatus
from convoca.storage.quota import QUOTA_BYTES, get_used_bytes


def select_directory_contents(actor: Actor, community_id: UUID) -> Select[str | None, int, bool]:
    return (
        select(
            File.directory_path,
            func.count().label("file_count"),
            func.bool_or(match_restricted_files(actor, community_id)).label("is_restricted"),
        )
        .where(
            File.community_id == community_id,
            File.directory_path.is_not(None),
            match_visible_files(actor, community_id),
        )
        .group_by(File.directory_path)
    )


async def list_directories(
    session: AsyncSession, actor: Actor, community_id: UUID
) -> list[DirectoryResponse]:
    file_counts: Counter[str] = Counter()
    restricted_paths: set[str] = set()
    for row in await session.execute(select_directory_contents(actor, community_id)):
        lineage = list_path_lineage(row.directory_path)
        file_counts.update(dict.fromkeys(lineage, row.file_count))
        if row.is_restricted:
            restricted_paths.update(lineage)

    directories = sorted(
        await session.scalars(select(Directory).filter_by(community_id=community_id)),
        key=lambda directory: build_natural_sort_key(directory.path).split("/"),
    )
    return [
        DirectoryResponse(
            id=directory.id,
            path=directory.path,
            parent_path=str(PurePosixPath(directory.path).parent),
            name=PurePosixPath(directory.path).name,
            file_count=file_counts[directory.path],
            can_manage=can_manage_entry(actor, community_id, directory.created_by)
            and directory.path not in restricted_paths,
        )
        for directory in directories
    ]


async def count_final_minutes(session: AsyncSession, community_id: UUID) -> int:
    statement = select(Meeting.id).filter_by(community_id=community_id, status=MeetingStatus.FINAL)
    return await count_rows(session, statement)


async def get_file_store(session: AsyncSession, *, actor: Actor, community_id: UUID) -> FileStore:
    require_membership(actor, community_id)
    community = await get_deletable_row(session, Community, community_id)
    return FileStore(
        directories=await list_directories(session, actor, community_id),
        minutes_count=await count_final_minutes(session, community_id),
        used_bytes=await get_used_bytes(session, community),
        quota_bytes=QUOTA_BYTES,
    )
