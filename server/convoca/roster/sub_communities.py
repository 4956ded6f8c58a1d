from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.models.communities import Community

PATH_SEPARATOR = " › "


async def get_sub_community_paths(session: AsyncSession, root_id: UUID) -> dict[UUID, str]:
    """Map each sub-community to a unique text: its name, after that of a parent below the root."""
    rows = await session.execute(
        select(Community.id, Community.parent_id, Community.name).where(
            Community.root_id == root_id, Community.id != root_id
        )
    )
    communities = {row.id: row for row in rows}
    return {
        row.id: (
            row.name
            if row.parent_id == root_id
            else f"{communities[row.parent_id].name}{PATH_SEPARATOR}{row.name}"
        )
        for row in communities.values()
    }
