from dataclasses import replace
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.permissions import get_administered_community
from convoca.authorization.rate_limits import CREATIONS_PER_USER, consume_attempt
from convoca.authorization.roles import get_role, get_staff_roles
from convoca.authorization.versions import increment_version
from convoca.communities.invite_codes import assign_invite_code
from convoca.communities.members import (
    find_membership,
    lock_active_user,
    lock_managed_community,
    start_membership,
)
from convoca.communities.queries import build_community_response, can_have_sub_communities
from convoca.communities.schemas import (
    CommunityCreate,
    CommunityResponse,
    CommunityUpdate,
    SubCommunityCreate,
)
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.models.communities import Community, Role
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


async def build_creator_response(
    session: AsyncSession, actor: Actor, community: Community
) -> CommunityResponse:
    """Describe `community` with the actor's membership in it, which `actor.roles` can predate."""
    role = get_role(await get_staff_roles(session, community.id), actor.id)
    creator = replace(actor, roles={**actor.roles, community.id: role})
    return build_community_response(creator, community)


async def find_created_community(
    session: AsyncSession, actor: Actor, community_id: UUID, *, parent_id: UUID | None
) -> Community | None:
    community = await find_earlier_creation(session, Community, community_id, created_by=actor.id)
    if community is None:
        return None
    membership = await find_membership(session, community_id, actor.id)
    if membership is None or community.parent_id != parent_id:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={community_id} is already in use")
    return community


async def create_community(
    session: AsyncSession, *, actor: Actor, request: CommunityCreate
) -> CommunityResponse:
    await lock_active_user(session, actor.id)
    if community := await find_created_community(session, actor, request.id, parent_id=None):
        return await build_creator_response(session, actor, community)
    await consume_attempt(session, CREATIONS_PER_USER, actor.id)

    community = Community(**request.model_dump(), root_id=request.id, created_by=actor.id)
    assign_invite_code(community)
    session.add(community)
    await start_membership(session, community, actor.id, Role.ORGANIZER)
    return await build_creator_response(session, actor, community)


async def create_sub_community(
    session: AsyncSession, *, actor: Actor, parent_id: UUID, request: SubCommunityCreate
) -> CommunityResponse:
    parent = await lock_managed_community(session, actor, parent_id)
    if not can_have_sub_communities(parent):
        raise ConflictError(
            ErrorCode.NESTING_TOO_DEEP, f"parent_id={parent_id} is two levels below its root"
        )
    if community := await find_created_community(session, actor, request.id, parent_id=parent_id):
        return await build_creator_response(session, actor, community)
    await consume_attempt(session, CREATIONS_PER_USER, actor.id)

    community = Community(
        **request.model_dump(),
        parent_id=parent.id,
        root_id=parent.root_id,
        language=parent.language,
        created_by=actor.id,
    )
    session.add(community)
    # The creator's role is inherited, so that stepping down above also applies here.
    await start_membership(session, parent, actor.id)
    await start_membership(session, community, actor.id)
    await publish_event(session, RealtimeEventType.COMMUNITY_UPDATED, parent.id, community.id)
    return await build_creator_response(session, actor, community)


async def update_community(
    session: AsyncSession, *, actor: Actor, community_id: UUID, request: CommunityUpdate
) -> CommunityResponse:
    community = await lock_managed_community(session, actor, community_id)
    # The row was loaded before the lock.
    await session.refresh(community)

    increment_version(community, request.expected_version)
    for name, value in request.model_dump(exclude={"expected_version"}, exclude_none=True).items():
        setattr(community, name, value)
    audience_id = community.parent_id or community.id
    await publish_event(session, RealtimeEventType.COMMUNITY_UPDATED, audience_id, community.id)
    return build_community_response(actor, community)


async def replace_invite_code(
    session: AsyncSession, *, actor: Actor, community_id: UUID
) -> CommunityResponse:
    community = await get_administered_community(session, actor, community_id, Role.ORGANIZER)
    if community.parent_id is not None:
        raise NotFoundError

    assign_invite_code(community)
    await publish_event(session, RealtimeEventType.COMMUNITY_UPDATED, community.id, community.id)
    return build_community_response(actor, community)
