from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import match_lineage
from convoca.models.communities import Community, Membership, Role


def select_staff_roles(community_id: UUID) -> Select[UUID, Role]:
    return (
        select(Membership.user_id, Membership.role)
        .join(Community, match_lineage(Membership.community_id))
        .where(
            Community.id == community_id,
            Membership.role.in_([Role.MODERATOR, Role.ORGANIZER]),
            Membership.ended_at.is_(None),
        )
    )


async def get_staff_roles(session: AsyncSession, community_id: UUID) -> dict[UUID, Role]:
    """Map each moderator and organizer of a community or its ancestors to their highest role."""
    rows = await session.execute(select_staff_roles(community_id))
    return {row.user_id: row.role for row in sorted(rows, key=lambda row: row.role.rank)}


def get_role(staff_roles: dict[UUID, Role], user_id: UUID | None) -> Role:
    return staff_roles.get(user_id, Role.MEMBER) if user_id else Role.MEMBER
