from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_lineage
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.schemas import ResponseModel
from convoca.models.communities import Community
from convoca.models.moderation import ActionType, ModerationAction


class Mute(ResponseModel):
    action_id: UUID
    until: datetime


def match_active_mute() -> ColumnElement[bool]:
    """Match the mutes in force in the query's `Community` row: its own and its ancestors'."""
    return and_(
        match_lineage(ModerationAction.community_id),
        ModerationAction.action == ActionType.MUTE,
        ModerationAction.reversed_at.is_(None),
        ~ModerationAction.is_superseded,
        ModerationAction.until > get_current_time(),
    )


async def find_active_mute(session: AsyncSession, actor: Actor, community_id: UUID) -> Mute | None:
    result = await session.execute(
        select(ModerationAction.id.label("action_id"), ModerationAction.until)
        .join(Community, match_active_mute())
        .where(Community.id == community_id, ModerationAction.affected_user_id == actor.id)
        .order_by(ModerationAction.until.desc())
    )
    row = result.first()
    return Mute.model_validate(row) if row else None


async def require_not_muted(session: AsyncSession, actor: Actor, community_id: UUID) -> None:
    if mute := await find_active_mute(session, actor, community_id):
        raise ConflictError(ErrorCode.MUTED, f"the user is muted until {mute.until.isoformat()}")
