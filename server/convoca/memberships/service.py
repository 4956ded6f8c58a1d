from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import select_role_holder_ids, select_subtree_ids
from convoca.authorization.permissions import get_administered_community, get_listed_community
from convoca.authorization.roles import get_role, get_staff_roles
from convoca.communities.members import (
    end_memberships,
    find_membership,
    lock_community,
    lock_managed_community,
    start_membership,
    start_memberships,
)
from convoca.communities.queries import can_join, list_removal_community_ids
from convoca.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from convoca.events.feeds import revoke_feeds
from convoca.events.releases import release_future_rsvps
from convoca.files.deletion import delete_files
from convoca.images.deletion import delete_images
from convoca.models.communities import Community, Membership, Role
from convoca.models.files import File
from convoca.models.images import Image
from convoca.models.notifications import NotificationKind
from convoca.notifications.service import create_notifications
from convoca.realtime.publisher import publish_access_change, publish_members_change
from convoca.storage.quota import lock_file_store

PROMOTION_KINDS = {
    Role.MODERATOR: NotificationKind.PROMOTED_TO_MODERATOR,
    Role.ORGANIZER: NotificationKind.PROMOTED_TO_ORGANIZER,
}


async def notify_member(
    session: AsyncSession,
    kind: NotificationKind,
    community_id: UUID,
    *,
    user_id: UUID,
    actor_id: UUID,
) -> None:
    await create_notifications(
        session, kind, community_id, community_id, actor_id=actor_id, recipient_ids=[user_id]
    )


async def lock_membership(session: AsyncSession, community: Community, user_id: UUID) -> Membership:
    await lock_community(session, community)
    membership = await find_membership(session, community.id, user_id)
    if membership is None:
        raise NotFoundError
    return membership


async def is_last_organizer(session: AsyncSession, community: Community, user_id: UUID) -> bool:
    organizer_ids = await session.scalars(select_role_holder_ids(community, Role.ORGANIZER))
    return list(organizer_ids) == [user_id]


async def require_successor(session: AsyncSession, community: Community, user_id: UUID) -> None:
    if community.parent_id is None and await is_last_organizer(session, community, user_id):
        raise ConflictError(ErrorCode.LAST_ORGANIZER, f"user_id={user_id} is the last organizer")


async def assign_role(session: AsyncSession, membership: Membership, role: Role) -> None:
    membership.role = role
    await publish_access_change(session, membership.community_id, membership.user_id)
    await publish_members_change(session, [membership.community_id])


async def change_role(
    session: AsyncSession, *, actor: Actor, community_id: UUID, user_id: UUID, role: Role
) -> None:
    community = await lock_managed_community(session, actor, community_id)
    membership = await lock_membership(session, community, user_id)
    if role is not Role.ORGANIZER:
        await require_successor(session, community, user_id)
    previous_role = get_role(await get_staff_roles(session, community_id), user_id)
    if community.parent_id is not None:
        inherited_role = get_role(await get_staff_roles(session, community.parent_id), user_id)
        if not role.includes(inherited_role):
            raise ConflictError(
                ErrorCode.ROLE_INHERITED, f"role={inherited_role} is inherited from an ancestor"
            )

    await assign_role(session, membership, role)
    if not previous_role.includes(role):
        kind = PROMOTION_KINDS[role]
        await notify_member(session, kind, community_id, user_id=user_id, actor_id=actor.id)


async def end_membership_with_effects(
    session: AsyncSession, community: Community, user_id: UUID
) -> None:
    """End a membership and all that depends on it. The caller holds `lock_memberships`."""
    community_ids = await end_memberships(session, community, user_id)
    await release_future_rsvps(session, user_id, community_ids)
    await revoke_feeds(session, user_id, community_ids)

    await session.refresh(community)
    if community.parent_id is None and community.member_count == 0:
        # An upload that commits after delete_files would leave its bytes in storage.
        await lock_file_store(session, community)
        await delete_files(session, File.community_id.in_(select_subtree_ids(community.id)))
        await delete_images(session, Image.community_id.in_(select_subtree_ids(community.id)))
        await session.delete(community)


async def remove_member(
    session: AsyncSession, *, actor: Actor, community_id: UUID, user_id: UUID
) -> None:
    """Remove a member, or leave if `user_id` is the actor's own."""
    is_leaving = user_id == actor.id
    if is_leaving:
        community = await get_administered_community(session, actor, community_id, Role.MEMBER)
    else:
        community = await lock_managed_community(session, actor, community_id)
    membership = await lock_membership(session, community, user_id)
    if community.member_count > 1:
        await require_successor(session, community, user_id)

    membership.was_removed = not is_leaving
    await end_membership_with_effects(session, community, user_id)


async def add_sub_community_member(
    session: AsyncSession, *, actor: Actor, community_id: UUID, user_id: UUID
) -> None:
    community = await lock_managed_community(session, actor, community_id)
    if not community.parent_id or not await find_membership(session, community.parent_id, user_id):
        raise ConflictError(
            ErrorCode.NOT_PARENT_MEMBER, f"user_id={user_id} is not a member of the parent"
        )

    if await start_memberships(session, community, [user_id]):
        kind = NotificationKind.ADDED_TO_SUB_COMMUNITY
        await notify_member(session, kind, community_id, user_id=user_id, actor_id=actor.id)


async def join_sub_community(session: AsyncSession, *, actor: Actor, community_id: UUID) -> None:
    community = await get_listed_community(session, actor, community_id)
    if actor.is_member(community_id):
        return
    await lock_community(session, community)
    if not can_join(actor, community):
        raise ForbiddenError(ErrorCode.FORBIDDEN, "isOpen=true or role=organizer is required")
    parent = await session.get_one(Community, community.parent_id)

    if actor.has_inherited_role(community, Role.ORGANIZER):
        await lock_managed_community(session, actor, community_id)
        await start_membership(session, parent, actor.id)
    else:
        await lock_membership(session, parent, actor.id)
        if community_id in await list_removal_community_ids(session, actor.id):
            raise ConflictError(
                ErrorCode.APPROVAL_REQUIRED, "an organizer must add a removed member"
            )
    await start_membership(session, community, actor.id)


async def set_directory_entry_hidden(
    session: AsyncSession, community_id: UUID, user_id: UUID, *, is_hidden: bool
) -> None:
    await session.execute(
        update(Membership)
        .filter_by(community_id=community_id, user_id=user_id)
        .values(is_hidden=is_hidden)
    )
    await publish_members_change(session, [community_id])
