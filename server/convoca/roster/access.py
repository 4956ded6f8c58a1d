"""Only a root community has a roster, and only its organizers can read or change it."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import get_administered_community, get_content
from convoca.communities.members import lock_managed_community
from convoca.core.errors import NotFoundError
from convoca.models.communities import Community, Role
from convoca.models.roster import RosterEntry


def require_root(community: Community) -> Community:
    if community.parent_id is not None:
        raise NotFoundError
    return community


async def get_roster_community(
    session: AsyncSession, actor: Actor, community_id: UUID
) -> Community:
    return require_root(
        await get_administered_community(session, actor, community_id, Role.ORGANIZER)
    )


async def lock_roster(session: AsyncSession, actor: Actor, community_id: UUID) -> Community:
    """Roster changes share the lock of memberships, because a link can start a membership."""
    return require_root(await lock_managed_community(session, actor, community_id))


async def lock_entry(session: AsyncSession, actor: Actor, entry_id: UUID) -> RosterEntry:
    entry = await get_content(session, actor, RosterEntry, entry_id)
    await lock_roster(session, actor, entry.community_id)
    return await get_content(session, actor, RosterEntry, entry_id, for_update=True)
