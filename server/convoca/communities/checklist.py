from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import select_subtree_ids
from convoca.authorization.permissions import get_administered_community
from convoca.communities.members import lock_managed_community
from convoca.communities.schemas import Checklist
from convoca.images.covers import read_cover
from convoca.models.announcements import Announcement
from convoca.models.communities import Role
from convoca.models.polls import Poll
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


async def get_checklist(session: AsyncSession, *, actor: Actor, community_id: UUID) -> Checklist:
    community = await get_administered_community(session, actor, community_id, Role.ORGANIZER)
    subtree_ids = select_subtree_ids(community_id)
    result = await session.execute(
        select(
            exists().where(Announcement.community_id.in_(subtree_ids)).label("has_announcement"),
            exists().where(Poll.community_id.in_(subtree_ids)).label("has_poll"),
        )
    )
    content = result.one()
    return Checklist(
        has_cover=read_cover(community) is not None,
        has_members=community.member_count > 1,
        has_announcement=content.has_announcement,
        has_poll=content.has_poll,
    )


async def dismiss_checklist(session: AsyncSession, *, actor: Actor, community_id: UUID) -> None:
    community = await lock_managed_community(session, actor, community_id)
    community.has_checklist = False
    await publish_event(
        session, RealtimeEventType.COMMUNITY_UPDATED, community_id, community_id, user_id=actor.id
    )
