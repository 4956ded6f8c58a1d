from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import require_role
from convoca.models.communities import Membership, Role
from convoca.texts.schemas import LanguageUsage


async def list_member_languages(
    session: AsyncSession, *, actor: Actor, community_id: UUID
) -> list[LanguageUsage]:
    """List the languages in which the members use the app, the most used one first."""
    require_role(actor, community_id, Role.ORGANIZER)
    rows = await session.execute(
        select(Membership.locale.label("language"), func.count().label("member_count"))
        .where(Membership.community_id == community_id, Membership.ended_at.is_(None))
        .group_by(Membership.locale)
        .order_by(func.count().desc(), Membership.locale)
    )
    return [LanguageUsage.model_validate(row) for row in rows]
