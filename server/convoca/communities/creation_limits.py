"""Each root community has its own storage quota, so the operator limits who creates them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.rate_limits import CREATIONS_PER_USER, consume_attempt
from convoca.core.database import count_rows
from convoca.core.errors import ConflictError, ErrorCode, ForbiddenError
from convoca.core.settings import CommunityCreationSettings
from convoca.models.communities import Community
from convoca.models.users import User


async def authorize_root_creation(
    session: AsyncSession, settings: CommunityCreationSettings, user_id: UUID
) -> None:
    user = await session.get_one(User, user_id)
    if settings.community_creators and user.email not in settings.community_creators:
        raise ForbiddenError(
            ErrorCode.COMMUNITY_CREATION_RESTRICTED, "the address is not in COMMUNITY_CREATORS"
        )

    # This also locks the user's counter, so that concurrent requests cannot exceed the limit.
    await consume_attempt(session, CREATIONS_PER_USER, user_id)
    root_ids = select(Community.id).filter_by(created_by=user_id, parent_id=None)
    if await count_rows(session, root_ids) >= settings.max_communities_per_user:
        raise ConflictError(
            ErrorCode.TOO_MANY_COMMUNITIES,
            f"MAX_COMMUNITIES_PER_USER={settings.max_communities_per_user} is reached",
        )
