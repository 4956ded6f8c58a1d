"""The organizers' list of who has acknowledged an announcement, and who has not."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.queries import (
    get_visible_announcement,
)
from convoca.announcements.receipts import require_acknowledgement_requested
from convoca.announcements.schemas import Recipient, RecipientQuery
from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_membership
from convoca.authorization.permissions import require_role
from convoca.communities.queries import list_sub_community_ids
from convoca.core.database import get_deletable_row
from convoca.core.pagination import Page, fetch_page
from convoca.models.announcements import Announcement, AnnouncementReceipt
from convoca.models.communities import Community, Membership, Role
from convoca.models.users import User
from convoca.users.display_names import assign_name_tags


def select_recipient_ids(announcement_id: UUID, *, acknowledged: bool) -> Select[UUID]:
    return select(AnnouncementReceipt.user_id).where(
        AnnouncementReceipt.announcement_id == announcement_id,
        AnnouncementReceipt.is_recipient,
        AnnouncementReceipt.acknowledged_at.is_not(None) == acknowledged,
    )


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
