from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.database import get_deletable_row
from convoca.models.communities import Community, Role
from convoca.models.moderation import ModerationAction, Report, ReportStatus, TargetType


async def can_review_target(
    session: AsyncSession,
    actor: Actor,
    community_id: UUID,
    target_type: TargetType,
    target_id: UUID,
) -> bool:
    """Whether the actor moderates `community_id`, member or not, and can still decide the case."""
    community = await get_deletable_row(session, Community, community_id)
    if not actor.has_inherited_role(community, Role.MODERATOR):
        return False
    target = {"community_id": community_id, "target_type": target_type, "target_id": target_id}
    if await session.scalar(select(Report.id).filter_by(**target, status=ReportStatus.OPEN)):
        return True
    actions = await session.scalars(select(ModerationAction).filter_by(**target))
    return any(action.is_open_to_decision for action in actions)
