from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_lineage
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.schemas import ResponseModel
from convoca.models.communities import Community
from convoca.models.moderation import ActionType, ModerationAction

LONGEST_ACTIVE_MUTE = (
    select(ModerationAction.id.label("action_id"), ModerationAction.until)
    .join(Community, match_lineage(ModerationAction.community_id))
    .where(
        Community.id == bindparam("community_id"),
        ModerationAction.affected_user_id == bindparam("user_id"),
        ModerationAction.action == ActionType.MUTE,
        ModerationAction.reversed_at.is_(None),
        ModerationAction.until > bindparam("now"),
    )
    .order_by(ModerationAction.until.desc())
    .limit(1)
)


class Mute(ResponseModel):
    action_id: UUID
    until: datetime


async def find_active_mute(session: AsyncSession, actor: Actor, community_id: UUID) -> Mute | None:
    parameters = {"community_id": community_id, "user_id": actor.id, "now": get_current_time()}
    row = (await session.execute(LONGEST_ACTIVE_MUTE, parameters)).first()
    return Mute.model_validate(row) if row else None


async def require_not_muted(session: AsyncSession, actor: Actor, community_id: UUID) -> None:
    if mute := await find_active_mute(session, actor, community_id):
        raise ConflictError(ErrorCode.MUTED, f"the user is muted until {mute.until.isoformat()}")
