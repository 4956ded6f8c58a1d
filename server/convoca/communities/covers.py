from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.communities.members import lock_managed_community
from convoca.core.errors import ConflictError, ErrorCode
from convoca.images.covers import CoverRequest, apply_cover
from convoca.images.ownership import replace_image
from convoca.models.images import ImageUsage
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


async def set_cover(
    session: AsyncSession, *, actor: Actor, community_id: UUID, request: CoverRequest
) -> None:
    community = await lock_managed_community(session, actor, community_id)
    if community.is_archived:
        raise ConflictError(
            ErrorCode.COMMUNITY_ARCHIVED, f"community_id={community_id} is archived"
        )

    await replace_image(
        session,
        ImageUsage.COVER,
        old_id=community.cover_image_id,
        new_id=request.image_id,
        uploader_id=actor.id,
        community_id=community_id,
    )
    apply_cover(community, request)
    audience_id = community.parent_id or community.id
    await publish_event(session, RealtimeEventType.COMMUNITY_UPDATED, audience_id, community.id)
