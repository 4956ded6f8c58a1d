from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.rate_limits import CREATIONS_PER_USER, consume_attempt
from convoca.authorization.roles import get_role, get_staff_roles
from convoca.authorization.versions import increment_version
from convoca.communities.admission import APPLICANT_WAS_REMOVED, admit_applicants
from convoca.communities.creation_limits import authorize_root_creation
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
from convoca.core.settings import CommunityCreationSettings
from convoca.core.text import build_comparison_key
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
    session: AsyncSession,
    *,
    settings: CommunityCreationSettings,
    actor: Actor,
    request: CommunityCreate,
) -> CommunityResponse:
    await lock_active_user(session, actor.id)
    if community := await find_created_community(session, actor, request.id, parent_id=None):
        return await build_creator_response(session, actor, community)
    await authorize_root_creation(session, settings, actor.id)

    community = Community(
        **request.model_dump(), root_id=request.id, created_by=actor.id, has_checklist=True
    )
    assign_invite_code(community)
    session.add(community)
    await start_membership(session, community, actor.id, Role.ORGANIZER)
    return await build_creator_response(session, actor, community)


async def require_distinct_name(
    session: AsyncSession, name: str, *, parent_id: UUID, community_id: UUID
) -> None:
    """Refuse the name of a sibling. Stored duplicates rule out a unique constraint."""
    sibling_names = await session.scalars(
        select(Community.name).where(Community.parent_id == parent_id, Community.id != community_id)
    )
    if build_comparison_key(name) in map(build_comparison_key, sibling_names):
        raise ConflictError(
            ErrorCode.COMMUNITY_NAME_TAKEN, f"name is already used below parent_id={parent_id}"
        )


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
    if parent.is_archived:
        raise ConflictError(ErrorCode.COMMUNITY_ARCHIVED, f"parent_id={parent_id} is archived")
    await require_distinct_name(session, request.name, parent_id=parent_id, community_id=request.id)
    await consume_attempt(session, CREATIONS_PER_USER, actor.id)

    community = Community(
        **request.model_dump(),
        parent_id=parent.id,
        root_id=parent.root_id,
        language=parent.language,
        calendar_feed_enabled=parent.calendar_feed_enabled,
        created_by=actor.id,
    )
    session.add(community)
    # The creator's role is inherited, so that stepping down above also applies here.
    await start_membership(session, parent, actor.id)
    await start_membership(session, community, actor.id)
    await publish_event(session, RealtimeEventType.COMMUNITY_UPDATED, parent.id, community.id)
    return await build_creator_response(session, actor, community)


async def propagate_calendar_feed_setting(session: AsyncSession, parent: Community) -> None:
    children = await session.scalars(
        select(Community).filter_by(parent_id=parent.id, inherits_calendar_feed=True)
    )
    for child in children.all():
        child.calendar_feed_enabled = parent.calendar_feed_enabled
        increment_version(child, None)
        await propagate_calendar_feed_setting(session, child)


async def update_community(
    session: AsyncSession, *, actor: Actor, community_id: UUID, request: CommunityUpdate
) -> CommunityResponse:
    community = await lock_managed_community(session, actor, community_id)
    if community.parent_id and request.name and request.name != community.name:
        await require_distinct_name(
            session, request.name, parent_id=community.parent_id, community_id=community_id
        )

    was_approval_required = community.requires_approval
    was_calendar_feed_enabled = community.calendar_feed_enabled
    increment_version(community, request.expected_version)
    for name, value in request.model_dump(exclude={"expected_version"}, exclude_none=True).items():
        setattr(community, name, value)
    if was_approval_required and not community.requires_approval:
        await admit_applicants(session, actor, community, ~APPLICANT_WAS_REMOVED)
    if was_calendar_feed_enabled != community.calendar_feed_enabled:
        community.inherits_calendar_feed = False
        await propagate_calendar_feed_setting(session, community)
    audience_id = community.parent_id or community.id
    await publish_event(session, RealtimeEventType.COMMUNITY_UPDATED, audience_id, community.id)
    return build_community_response(actor, community)


async def replace_invite_code(
    session: AsyncSession, *, actor: Actor, community_id: UUID
) -> CommunityResponse:
    community = await lock_managed_community(session, actor, community_id)
    if community.parent_id is not None:
        raise NotFoundError

    assign_invite_code(community)
    await publish_event(session, RealtimeEventType.COMMUNITY_UPDATED, community.id, community.id)
    return build_community_response(actor, community)
