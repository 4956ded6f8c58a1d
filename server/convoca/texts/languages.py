from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import select_member_ids
from convoca.authorization.permissions import require_role
from convoca.models.communities import Role
from convoca.models.users import User
from convoca.texts.schemas import LanguageUsage


async def list_member_languages(
    session: AsyncSession, *, actor: Actor, community_id: UUID
) -> list[LanguageUsage]:
    """List the languages in which the members use the app, the most used one first."""
    require_role(actor, community_id, Role.ORGANIZER)
    rows = await session.execute(
        select(User.locale.label("language"), func.count().label("member_count"))
        .where(User.id.in_(select_member_ids(community_id)))
        .group_by(User.locale)
        .order_by(func.count().desc(), User.locale)
    )
    return [LanguageUsage.model_validate(row) for row in rows]
