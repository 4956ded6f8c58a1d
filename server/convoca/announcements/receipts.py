from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.history import store_text_version
from convoca.announcements.queries import (
    REMINDER_INTERVAL,
    get_visible_announcement,
    is_reminder_interval_over,
)
from convoca.announcements.schemas import Acknowledgement, Recipient, RecipientQuery
from convoca.announcements.service import lock_managed_announcement, require_published
from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_membership
from convoca.authorization.permissions import require_role
from convoca.authorization.versions import require_version
from convoca.communities.queries import list_sub_community_ids
from convoca.core.clock import get_current_time
from convoca.core.database import get_deletable_row
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.pagination import Page, fetch_page
from convoca.models.announcements import Announcement, AnnouncementReceipt
from convoca.models.communities import Community, Membership, Role
from convoca.models.notifications import NotificationKind
from convoca.models.users import User
from convoca.notifications.inbox import mark_all_read
from convoca.notifications.schemas import ReminderReach
from convoca.notifications.service import count_opted_out_recipients, create_notifications
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType
from convoca.users.display_names import assign_name_tags


def require_acknowledgement_requested(announcement: Announcement) -> None:
    if not announcement.requires_ack:
        raise ConflictError(
            ErrorCode.ACKNOWLEDGEMENT_NOT_REQUIRED,
            f"announcement_id={announcement.id} has requiresAck=false",
        )


def select_recipient_ids(announcement_id: UUID, *, acknowledged: bool) -> Select[UUID]:
    return select(AnnouncementReceipt.user_id).where(
        AnnouncementReceipt.announcement_id == announcement_id,
        AnnouncementReceipt.is_recipient,
        AnnouncementReceipt.acknowledged_at.is_not(None) == acknowledged,
    )


async def mark_seen(session: AsyncSession, *, actor: Actor, announcement_id: UUID) -> None:
    await get_visible_announcement(session, actor, announcement_id)

    await session.execute(
        update(AnnouncementReceipt)
        .filter_by(announcement_id=announcement_id, user_id=actor.id)
        .values(is_seen=True)
    )
    await mark_all_read(session, actor=actor, ref_id=announcement_id)


def build_acknowledgement(receipt: AnnouncementReceipt) -> Acknowledgement:
    assert receipt.acknowledged_at is not None
    assert receipt.acknowledged_version is not None
    return Acknowledgement(
        announcement_id=receipt.announcement_id,
        user_id=receipt.user_id,
        at=receipt.acknowledged_at,
        version=receipt.acknowledged_version,
    )


async def acknowledge_announcement(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID, expected_version: int | None
) -> Acknowledgement:
    announcement = await get_visible_announcement(session, actor, announcement_id, for_update=True)
    require_acknowledgement_requested(announcement)
    require_version(announcement, expected_version)

    receipt = await session.get(AnnouncementReceipt, (announcement_id, actor.id))
    if receipt is None:
        receipt = AnnouncementReceipt(announcement_id=announcement_id, user_id=actor.id)
        session.add(receipt)
    if receipt.acknowledged_at is not None:
        return build_acknowledgement(receipt)

    receipt.acknowledged_version = await store_text_version(session, announcement)
    receipt.acknowledged_at = get_current_time()
    receipt.is_seen = True
    if receipt.is_recipient:
        announcement.acknowledged_count += 1
    await mark_all_read(session, actor=actor, ref_id=announcement_id)
    await publish_event(
        session,
        RealtimeEventType.ACKNOWLEDGEMENT_CREATED,
        announcement.community_id,
        announcement_id,
    )
    return build_acknowledgement(receipt)


async def get_tracked_announcement(
    session: AsyncSession, actor: Actor, announcement_id: UUID
) -> Announcement:
    """Return the announcement if `actor` may see who has acknowledged it."""
    announcement = await get_visible_announcement(session, actor, announcement_id)
    require_role(actor, announcement.community_id, Role.ORGANIZER)
    require_acknowledgement_requested(announcement)
    return announcement


def select_current_recipients(
    announcement: Announcement, *, acknowledged: bool
) -> Select[UUID, str | None, UUID | None]:
    return (
        select(User.id, User.display_name, User.photo_id)
        .join(Membership, match_membership(User.id, announcement.community_id))
        .where(User.id.in_(select_recipient_ids(announcement.id, acknowledged=acknowledged)))
    )


async def build_recipients(
    session: AsyncSession,
    actor: Actor,
    community: Community,
    user_rows: Sequence[tuple[UUID, str | None, UUID | None]],
) -> list[Recipient]:
    user_ids = [user_id for user_id, *_ in user_rows]
    sub_community_ids = await list_sub_community_ids(session, actor, community, user_ids)
    recipients = [
        Recipient(
            id=user_id,
            display_name=name or "",
            photo_id=photo_id,
            sub_community_ids=sub_community_ids[user_id],
        )
        for user_id, name, photo_id in user_rows
    ]
    await assign_name_tags(session, community.id, recipients)
    return recipients


async def list_recipients(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID, query: RecipientQuery
) -> Page[Recipient]:
    """List the recipients who are still members, by name."""
    announcement = await get_tracked_announcement(session, actor, announcement_id)

    statement = select_current_recipients(announcement, acknowledged=query.acknowledged)
    result = await fetch_page(
        session, statement, query, sort_keys=[Membership.search_name, Membership.user_id]
    )
    community = await get_deletable_row(session, Community, announcement.community_id)
    items = await build_recipients(session, actor, community, result.rows)
    return Page(items=items, next_cursor=result.next_cursor)


async def send_reminder(session: AsyncSession, *, actor: Actor, announcement_id: UUID) -> None:
    announcement = await lock_managed_announcement(session, actor, announcement_id)
    require_published(announcement)
    require_acknowledgement_requested(announcement)
    if not is_reminder_interval_over(announcement):
        raise ConflictError(
            ErrorCode.REMINDER_TOO_SOON, f"reminders must be {REMINDER_INTERVAL} apart"
        )

    announcement.reminded_at = get_current_time()
    await create_notifications(
        session,
        NotificationKind.ANNOUNCEMENT_REMINDER,
        announcement.community_id,
        announcement_id,
        actor_id=actor.id,
        recipient_ids=select_recipient_ids(announcement_id, acknowledged=False),
    )


async def get_reminder_reach(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID
) -> ReminderReach:
    announcement = await get_visible_announcement(session, actor, announcement_id)
    require_role(actor, announcement.community_id, Role.ORGANIZER)

    opted_out_count = await count_opted_out_recipients(
        session,
        NotificationKind.ANNOUNCEMENT_REMINDER,
        announcement.community_id,
        actor_id=actor.id,
        recipient_ids=select_recipient_ids(announcement_id, acknowledged=False),
    )
    return ReminderReach(opted_out_count=opted_out_count)
