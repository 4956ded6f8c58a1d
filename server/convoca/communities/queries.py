from collections import defaultdict
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids, select_subtree_ids
from convoca.authorization.permissions import (
    can_see_community_name,
    can_see_details,
    get_listed_community,
    require_membership,
)
from convoca.communities.schemas import CommunityResponse
from convoca.core.pagination import Page
from convoca.core.text import build_natural_sort_key
from convoca.images.covers import read_cover
from convoca.models.communities import Community, Membership, Role


async def list_removal_community_ids(session: AsyncSession, user_id: UUID) -> set[UUID]:
    """List the communities in which the user's latest membership ended with a removal."""
    rows = await session.execute(
        select(Membership.community_id, Membership.was_removed)
        .where(Membership.user_id == user_id)
        .order_by(Membership.joined_at)
    )
    latest_rows = {row.community_id: row for row in rows}
    return {row.community_id for row in latest_rows.values() if row.was_removed}


def can_upload(actor: Actor, community: Community) -> bool:
    required_role = Role.MEMBER if community.members_can_upload else Role.ORGANIZER
    return actor.has_role(community.id, required_role) and not community.is_archived


def can_join(actor: Actor, community: Community, *, was_removed: bool = False) -> bool:
    if community.parent_id is None or actor.is_member(community.id):
        return False
    is_open_to_actor = (
        community.is_open and actor.is_member(community.parent_id) and not was_removed
    )
    return is_open_to_actor or actor.has_inherited_role(community, Role.ORGANIZER)


def can_have_sub_communities(community: Community) -> bool:
    return community.parent_id in (None, community.root_id)


def build_community_response(
    actor: Actor, community: Community, *, was_removed: bool = False
) -> CommunityResponse:
    is_organizer = actor.has_inherited_role(community, Role.ORGANIZER)
    is_moderator = actor.has_inherited_role(community, Role.MODERATOR)
    shows_details = can_see_details(actor, community)
    return CommunityResponse(
        id=community.id,
        version=community.version,
        parent_id=community.parent_id,
        root_id=community.root_id,
        name=community.name,
        description=community.description if shows_details else "",
        cover=read_cover(community) if shows_details else None,
        has_checklist=community.has_checklist and is_organizer and community.created_by == actor.id,
        language=community.language,
        member_count=community.member_count if shows_details else None,
        requires_approval=community.requires_approval,
        join_question=community.join_question,
        is_open=community.is_open,
        is_archived=community.is_archived,
        members_can_upload=community.members_can_upload,
        calendar_feed_enabled=community.calendar_feed_enabled,
        email_includes_text=community.email_includes_text,
        invite_code=community.invite_code if is_organizer else None,
        invite_expires_at=community.invite_expires_at if is_organizer else None,
        role=actor.roles.get(community.id),
        can_join=can_join(actor, community, was_removed=was_removed),
        can_publish=actor.can_publish(community.id),
        can_upload=can_upload(actor, community),
        can_moderate=is_moderator,
        can_manage=is_organizer,
        can_add_sub_community=(
            is_organizer and can_have_sub_communities(community) and not community.is_archived
        ),
    )


async def get_community(
    session: AsyncSession, *, actor: Actor, community_id: UUID
) -> CommunityResponse:
    community = await get_listed_community(session, actor, community_id)
    removal_community_ids = await list_removal_community_ids(session, actor.id)
    return build_community_response(
        actor, community, was_removed=community_id in removal_community_ids
    )


async def list_communities(session: AsyncSession, *, actor: Actor) -> Page[CommunityResponse]:
    """List the actor's communities and the sub-communities whose names they see, in one page."""
    communities = await session.scalars(
        select(Community).where(Community.root_id.in_(actor.community_ids))
    )
    removal_community_ids = await list_removal_community_ids(session, actor.id)
    items = [
        build_community_response(
            actor, community, was_removed=community.id in removal_community_ids
        )
        for community in communities
        if can_see_community_name(actor, community)
    ]
    items.sort(key=lambda item: (build_natural_sort_key(item.name), item.id))
    return Page(items=items, next_cursor=None)


async def list_joined_subtree_ids(
    session: AsyncSession, actor: Actor, community_id: UUID
) -> list[UUID]:
    """List `community_id` and the communities below it of which the actor is a member."""
    require_membership(actor, community_id)
    return list(filter(actor.is_member, await session.scalars(select_subtree_ids(community_id))))


async def list_sub_community_ids(
    session: AsyncSession, actor: Actor, community: Community, user_ids: list[UUID]
) -> defaultdict[UUID, list[UUID]]:
    """Map each user to their communities below `community` whose names the actor may see."""
    rows = await session.execute(
        select(Membership.user_id, Community.id, Community.parent_id)
        .join(Community, Community.id == Membership.community_id)
        .where(
            match_ids(Membership.user_id, user_ids),
            Membership.ended_at.is_(None),
            Community.id != community.id,
            or_(Community.parent_id == community.id, Community.root_id == community.id),
        )
        .order_by(Community.created_at)
    )
    is_moderator = actor.has_inherited_role(community, Role.MODERATOR)
    community_ids = defaultdict(list)
    for row in rows:
        if is_moderator or actor.is_member(row.parent_id):
            community_ids[row.user_id].append(row.id)
    return community_ids
