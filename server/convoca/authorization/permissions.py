from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from convoca.core.locks import lock_row
from convoca.models.communities import Community, Role


class CommunityContent(Protocol):
    @property
    def community_id(self) -> UUID: ...


ContentT = TypeVar("ContentT", bound=CommunityContent)


def require_membership(actor: Actor, community_id: UUID) -> None:
    """Refuse a non-member, and a member whose request would write to an archived community."""
    if not actor.is_member(community_id):
        raise NotFoundError
    if actor.is_writing and actor.is_archived(community_id):
        raise ConflictError(
            ErrorCode.COMMUNITY_ARCHIVED, f"community_id={community_id} is archived"
        )


def require_role(actor: Actor, community_id: UUID, role: Role) -> None:
    require_membership(actor, community_id)
    if not actor.has_role(community_id, role):
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={role} is required")


async def get_content(
    session: AsyncSession,
    actor: Actor,
    model: type[ContentT],
    content_id: UUID,
    *,
    for_update: bool = False,
) -> ContentT:
    """Load a row of `model`. Raise NotFoundError unless the actor is in its community."""
    if for_update:
        content = await lock_row(session, model, content_id)
    else:
        content = await session.get(model, content_id)
    if content is None:
        raise NotFoundError
    require_membership(actor, content.community_id)
    return content


def can_see_community_name(actor: Actor, community: Community) -> bool:
    return actor.is_member(community.parent_id or community.id) or actor.has_inherited_role(
        community, Role.MODERATOR
    )


def can_see_details(actor: Actor, community: Community) -> bool:
    is_moderator = actor.has_inherited_role(community, Role.MODERATOR)
    return actor.is_member(community.id) or community.is_open or is_moderator


async def get_listed_community(
    session: AsyncSession, actor: Actor, community_id: UUID
) -> Community:
    """Load a community whose name the actor may see, as a member or not."""
    community = await session.get(Community, community_id)
    if community is None or not can_see_community_name(actor, community):
        raise NotFoundError
    return community


async def get_administered_community(
    session: AsyncSession, actor: Actor, community_id: UUID, role: Role
) -> Community:
    """Load a community in which the actor has `role`, directly or through an ancestor.

    With `role=Role.MEMBER` it admits the members, and the moderators of an ancestor.
    """
    community = await get_listed_community(session, actor, community_id)
    if not actor.has_inherited_role(community, Role.MODERATOR):
        require_membership(actor, community_id)
    if not actor.has_inherited_role(community, role):
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={role} is required")
    return community


def can_see_hidden_content(actor: Actor, community_id: UUID, author_id: UUID | None) -> bool:
    return author_id == actor.id or actor.has_role(community_id, Role.MODERATOR)
