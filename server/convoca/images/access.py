from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.authorization.permissions import (
    can_see_community_name,
    can_see_details,
    can_see_hidden_content,
)
from convoca.authorization.reviews import can_review_target
from convoca.core.database import get_deletable_row
from convoca.core.errors import NotFoundError
from convoca.images.quotes import IS_QUOTED_BY_VERSION
from convoca.models.announcements import Announcement, AnnouncementStatus
from convoca.models.communities import Community, JoinRequest, Membership
from convoca.models.discussions import Post, PostStatus
from convoca.models.events import Event
from convoca.models.images import Image, ImageUsage
from convoca.models.moderation import TargetType


async def can_read_inline_image(
    session: AsyncSession, actor: Actor, image: Image, community_id: UUID
) -> bool:
    owner: Post | Announcement
    if image.post_id:
        owner = await get_deletable_row(session, Post, image.post_id)
        target_type, is_visible = TargetType.POST, owner.status is PostStatus.VISIBLE
    elif image.announcement_id:
        owner = await get_deletable_row(session, Announcement, image.announcement_id)
        target_type = TargetType.ANNOUNCEMENT
        is_visible = owner.status is AnnouncementStatus.PUBLISHED
    else:
        return False

    if not actor.is_member(community_id):
        return await can_review_target(session, actor, community_id, target_type, owner.id)
    if is_visible and image.usage is ImageUsage.REMOVED:
        quoted_id = select(Image.id).where(Image.id == image.id, IS_QUOTED_BY_VERSION)
        is_visible = await session.scalar(quoted_id) is not None
    return is_visible or can_see_hidden_content(actor, community_id, owner.author_id)


async def can_read_profile_photo(session: AsyncSession, actor: Actor, image: Image) -> bool:
    """A photo shows where its user is or was a member, or has asked to join.

    Its URL names no community, so a hide in any of the actor's communities applies.
    """
    if image.uploader_id == actor.id:
        return True
    membership, join_request = (
        exists().where(
            model.user_id == image.uploader_id, match_ids(model.community_id, actor.community_ids)
        )
        for model in (Membership, JoinRequest)
    )
    unmoderated_ids = [
        community_id
        for community_id in actor.community_ids
        if not can_see_hidden_content(actor, community_id, image.uploader_id)
    ]
    hide = membership.where(
        Membership.is_hidden, match_ids(Membership.community_id, unmoderated_ids)
    )
    return bool(await session.scalar(select((membership | join_request) & ~hide)))


def match_readable_event_cover(actor: Actor, image_id: UUID) -> ColumnElement[bool]:
    return exists().where(
        Event.cover_image_id == image_id, match_ids(Event.community_id, actor.community_ids)
    )


async def can_read_image(session: AsyncSession, actor: Actor, image: Image) -> bool:
    if image.usage is ImageUsage.UNUSED:
        is_in_scope = image.community_id is None or actor.is_member(image.community_id)
        return is_in_scope and image.uploader_id == actor.id
    if image.community_id is None:
        return await can_read_profile_photo(session, actor, image)
    if image.usage is ImageUsage.COVER:
        community = await get_deletable_row(session, Community, image.community_id)
        return can_see_community_name(actor, community) and can_see_details(actor, community)
    if image.usage is ImageUsage.EVENT_COVER:
        return bool(await session.scalar(select(match_readable_event_cover(actor, image.id))))
    return await can_read_inline_image(session, actor, image, image.community_id)


async def get_readable_image(session: AsyncSession, *, actor: Actor, image_id: UUID) -> Image:
    image = await get_deletable_row(session, Image, image_id)
    if not await can_read_image(session, actor, image):
        raise NotFoundError
    return image
