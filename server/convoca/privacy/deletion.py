from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.auth.service import revoke_all_credentials
from convoca.authorization.filters import select_member_ids
from convoca.communities.members import find_membership, lock_memberships
from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.core.locks import lock_row
from convoca.delivery.queue import delete_deliveries
from convoca.discussions.mentions import index_mentions_of_user
from convoca.files.attachments import IS_UNUSED_ATTACHMENT
from convoca.files.deletion import delete_files
from convoca.images.deletion import delete_personal_images
from convoca.meetings.minutes_names import erase_recorded_names
from convoca.memberships.join_requests import delete_all_join_requests
from convoca.memberships.roster_accounts import erase_linked_entry
from convoca.memberships.service import (
    assign_role,
    end_membership_with_effects,
    is_last_organizer,
    notify_member,
)
from convoca.models.communities import Community, Membership, Role
from convoca.models.deliveries import DeliveryKind
from convoca.models.files import File
from convoca.models.moderation import ModerationAction, Report, TargetType
from convoca.models.notifications import NotificationKind
from convoca.models.users import User
from convoca.privacy.schemas import DeletionPreview, Succession
from convoca.users.display_names import assign_name_tags
from convoca.users.schemas import summarize_user
from convoca.users.service import clear_profile


async def list_root_communities(session: AsyncSession, user_id: UUID) -> Sequence[Community]:
    """Includes those that the user has left, where a roster entry can still be linked to them."""
    communities = await session.scalars(
        select(Community)
        .where(
            Community.parent_id.is_(None),
            Community.id.in_(select(Membership.community_id).filter_by(user_id=user_id)),
        )
        .order_by(Community.id)
    )
    return communities.all()


async def find_default_successor(
    session: AsyncSession, community_id: UUID, user_id: UUID
) -> User | None:
    """Return the longest-standing other moderator, or else member."""
    successor_id = (
        select_member_ids(community_id)
        .where(Membership.user_id != user_id)
        .order_by(Membership.role == Role.MEMBER, Membership.joined_at)
        .limit(1)
    )
    return await session.scalar(select(User).where(User.id == successor_id.scalar_subquery()))


async def preview_deletion(session: AsyncSession, *, user: User) -> DeletionPreview:
    successions = [
        Succession(
            community_id=community.id,
            community_name=community.name,
            default_successor=summarize_user(
                await find_default_successor(session, community.id, user.id)
            ),
        )
        for community in await list_root_communities(session, user.id)
        if await is_last_organizer(session, community, user.id)
    ]
    for succession in successions:
        if succession.default_successor:
            await assign_name_tags(session, succession.community_id, [succession.default_successor])
    return DeletionPreview(successions=successions)


async def appoint_successor(
    session: AsyncSession, community_id: UUID, user_id: UUID, successor_id: UUID | None
) -> None:
    if successor_id is None:
        default_successor = await find_default_successor(session, community_id, user_id)
        if default_successor is None:
            return
        successor_id = default_successor.id
    membership = await find_membership(session, community_id, successor_id)
    if membership is None or membership.user_id == user_id:
        raise InvalidInputError(
            ErrorCode.INVALID_INPUT, f"successorIds[{community_id}] must be another member"
        )
    await assign_role(session, membership, Role.ORGANIZER)
    kind = NotificationKind.APPOINTED_SUCCESSOR
    await notify_member(session, kind, community_id, user_id=membership.user_id, actor_id=user_id)


async def request_deletion(
    session: AsyncSession, *, user: User, successor_ids: dict[UUID, UUID]
) -> None:
    # The row lock makes `lock_active_user` wait, so that no membership starts meanwhile.
    await lock_row(session, User, user.id)
    await delete_all_join_requests(session, user.id)
    await erase_recorded_names(session, user.id)
    for community in await list_root_communities(session, user.id):
        await lock_memberships(session, community)
        await erase_linked_entry(session, community.id, user.id)
        if await find_membership(session, community.id, user.id) is None:
            continue
        if await is_last_organizer(session, community, user.id):
            await appoint_successor(session, community.id, user.id, successor_ids.get(community.id))
        await end_membership_with_effects(session, community, user.id)
    await revoke_all_credentials(session, user=user)
    await clear_profile(session, user)
    await index_mentions_of_user(session, user.id)


def select_erasable_user_ids() -> Select[UUID]:
    return select(User.id).where(User.deletion_requested_at.is_not(None))


async def erase_user(session: AsyncSession, user_id: UUID) -> None:
    """Every foreign key to `users` cascades or is set to NULL. `target_id` has no foreign key."""
    claim = select_erasable_user_ids().where(User.id == user_id).with_for_update(skip_locked=True)
    if await session.scalar(claim) is None:
        return
    await delete_files(session, IS_UNUSED_ATTACHMENT, File.uploader_id == user_id)
    await delete_personal_images(session, user_id)
    # A vote that opened during `request_deletion` can have recorded the name afterwards.
    await erase_recorded_names(session, user_id)
    target = {"target_type": TargetType.USER, "target_id": user_id}
    await session.execute(delete(Report).filter_by(**target))
    await session.execute(delete(ModerationAction).filter_by(**target))
    await delete_deliveries(session, DeliveryKind.EMAIL_ALERT, [user_id])
    await session.execute(delete(User).where(User.id == user_id))
