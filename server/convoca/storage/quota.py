from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import select_subtree_ids
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.locks import LockScope, acquire_lock, prevent_deletion
from convoca.models.communities import Community
from convoca.models.files import File
from convoca.models.images import Image

QUOTA_BYTES = 5 * 1024**3


async def lock_file_store(session: AsyncSession, community: Community) -> None:
    """Serialize the quota, name and directory checks of the tree that contains `community`."""
    await acquire_lock(session, LockScope.FILE_STORE, community.root_id)
    await prevent_deletion(session, Community, community.id)


async def get_used_bytes(session: AsyncSession, community: Community) -> int:
    file_bytes, image_bytes = (
        select(func.coalesce(func.sum(model.size_bytes), 0))
        .where(model.community_id.in_(select_subtree_ids(community.root_id)))
        .scalar_subquery()
        for model in (File, Image)
    )
    result = await session.execute(select(file_bytes + image_bytes))
    return int(result.scalar_one())


async def require_free_quota(session: AsyncSession, community: Community, size_bytes: int) -> None:
    free_bytes = QUOTA_BYTES - await get_used_bytes(session, community)
    if size_bytes > free_bytes:
        raise ConflictError(
            ErrorCode.QUOTA_EXCEEDED, f"size_bytes={size_bytes} exceeds free_bytes={free_bytes}"
        )
