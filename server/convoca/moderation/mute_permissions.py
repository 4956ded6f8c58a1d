"""A moderator cannot mute an organizer."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.models.base import inline_enum
from convoca.models.communities import Community, Membership, Role


async def load_organized_communities(
    session: AsyncSession, user_ids: Collection[UUID]
) -> defaultdict[UUID, list[Community]]:
    rows = await session.execute(
        select(Membership.user_id, Community)
        .join(Community, Community.id == Membership.community_id)
        .where(
            match_ids(Membership.user_id, user_ids),
            Membership.role == inline_enum(Role.ORGANIZER),
            Membership.ended_at.is_(None),
        )
    )
    communities = defaultdict(list)
    for user_id, community in rows:
        communities[user_id].append(community)
    return communities


def can_mute(actor: Actor, community: Community, organized_communities: list[Community]) -> bool:
    """Whether the actor may mute, in `community`, the organizer of `organized_communities`."""
    # Both a role and a mute apply downward.
    would_mute_organizer = any(
        organized.id in community.lineage_ids or community.id in organized.lineage_ids
        for organized in organized_communities
    )
    return actor.has_inherited_role(community, Role.ORGANIZER) or not would_mute_organizer
