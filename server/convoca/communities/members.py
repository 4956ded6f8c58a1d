"""Writes membership rows and keeps `Community.member_count` equal to their number."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids, match_membership, select_subtree_ids
from convoca.authorization.permissions import get_administered_community
from convoca.authorization.roles import get_role, get_staff_roles
from convoca.communities.electorate_changes import publish_electorate_change
from convoca.core.clock import get_current_time
from convoca.core.errors import ErrorCode, ForbiddenError, NotFoundError, UnauthenticatedError
from convoca.core.locks import LockScope, acquire_lock
from convoca.core.text import normalize_search_text
from convoca.models.communities import Community, Membership, Role
from convoca.models.users import User
from convoca.realtime.publisher import publish_access_change, publish_members_change


async def lock_memberships(session: AsyncSession, community: Community) -> None:
    """Serialize membership and role changes in the tree that contains `community`."""
    await acquire_lock(session, LockScope.MEMBERSHIPS, community.root_id)


async def lock_community(session: AsyncSession, community: Community) -> None:
    """Take `lock_memberships` and reload `community`, which can change during the wait."""
    await lock_memberships(session, community)
    statement = select(Community).filter_by(id=community.id)
    if await session.scalar(statement.execution_options(populate_existing=True)) is None:
        raise NotFoundError


async def lock_managed_community(
    session: AsyncSession, actor: Actor, community_id: UUID
) -> Community:
    """Load a community in which the actor is an organizer, and call `lock_community`."""
    community = await get_administered_community(session, actor, community_id, Role.ORGANIZER)
    await lock_community(session, community)
    # `actor.roles` predates the lock. Trusting it would let a demoted organizer undo the demotion.
    if get_role(await get_staff_roles(session, community_id), actor.id) is not Role.ORGANIZER:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={Role.ORGANIZER} has been revoked")
    return community


async def lock_active_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialize joining a root community with the user's deletion request.

    Call it before `lock_memberships`, which is the order in which the deletion takes the locks.
    """
    locked_id = await session.scalar(
        select(User.id).filter_by(id=user_id, deletion_requested_at=None).with_for_update(read=True)
    )
    if locked_id is None:
        raise UnauthenticatedError(ErrorCode.ACCOUNT_DELETED, f"user_id={user_id} is deleted")


async def find_membership(
    session: AsyncSession, community_id: UUID, user_id: UUID
) -> Membership | None:
    return await session.scalar(select(Membership).where(match_membership(user_id, community_id)))


async def find_latest_membership(
    session: AsyncSession, community_id: UUID, user_id: UUID
) -> Membership | None:
    """Return the current membership, or else the one that ended last."""
    return await session.scalar(
        select(Membership)
        .filter_by(community_id=community_id, user_id=user_id)
        .order_by(Membership.joined_at.desc())
        .limit(1)
    )


async def start_memberships(
    session: AsyncSession,
    community: Community,
    user_ids: Collection[UUID],
    role: Role = Role.MEMBER,
) -> list[UUID]:
    """Add the non-members among `user_ids` and return them. The caller holds `lock_memberships`."""
    was_hidden = exists().where(
        Membership.community_id == community.id, Membership.user_id == User.id, Membership.is_hidden
    )
    users = await session.execute(
        select(User.id, User.display_name, User.locale, was_hidden.label("was_hidden")).where(
            match_ids(User.id, user_ids), ~exists().where(match_membership(User.id, community.id))
        )
    )
    memberships = [
        Membership(
            community_id=community.id,
            user_id=user.id,
            role=role,
            search_name=normalize_search_text(user.display_name or ""),
            locale=user.locale,
            is_hidden=user.was_hidden,
        )
        for user in users
    ]
    session.add_all(memberships)
    await session.execute(
        update(Community)
        .where(Community.id == community.id)
        .values(member_count=Community.member_count + len(memberships))
    )
    for membership in memberships:
        await publish_access_change(session, community.id, membership.user_id)
    await publish_members_change(session, community.lineage_ids)
    await publish_electorate_change(session, community.id)
    return [membership.user_id for membership in memberships]


async def start_membership(
    session: AsyncSession, community: Community, user_id: UUID, role: Role = Role.MEMBER
) -> None:
    await start_memberships(session, community, [user_id], role)


async def end_memberships(session: AsyncSession, community: Community, user_id: UUID) -> list[UUID]:
    """End the user's memberships in `community` and below it. Return those communities' ids."""
    result = await session.scalars(
        update(Membership)
        .where(
            Membership.user_id == user_id,
            Membership.community_id.in_(select_subtree_ids(community.id)),
            Membership.ended_at.is_(None),
        )
        .values(ended_at=get_current_time())
        .returning(Membership.community_id)
    )
    community_ids = list(result)
    await session.execute(
        update(Community)
        .where(Community.id.in_(community_ids))
        .values(member_count=Community.member_count - 1)
    )
    await publish_access_change(session, community.id, user_id)
    await publish_members_change(session, {*community.lineage_ids, *community_ids})
    await publish_electorate_change(session, community.id)
    return community_ids
