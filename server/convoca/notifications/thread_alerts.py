"""A member has at most one unread notification about a thread."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.models.communities import Membership
from convoca.models.discussions import Post, PostStatus
from convoca.models.notifications import Notification, NotificationKind

NotificationRows = Select[*tuple[Any, ...]]


def match_unread_alerts(thread_id: UUID) -> ColumnElement[bool]:
    return and_(
        Notification.ref_id == thread_id,
        Notification.post_id.is_not(None),
        Notification.read_at.is_(None),
    )


def select_user_ids_with_unread_mention(thread_id: UUID) -> Select[UUID]:
    return (
        select(Notification.user_id)
        .join(Post, Post.id == Notification.post_id)
        .where(
            match_unread_alerts(thread_id),
            Notification.kind == NotificationKind.MEMBER_MENTIONED,
            Post.status == PostStatus.VISIBLE,
        )
    )


def replace_unread_alerts(
    rows: NotificationRows, kind: NotificationKind, thread_id: UUID
) -> NotificationRows:
    """Make the statement of the new `rows` delete their predecessors, and add up the item counts.

    A reply does not replace a mention.
    """
    if kind is NotificationKind.REPLY_POSTED:
        rows = rows.where(Membership.user_id.not_in(select_user_ids_with_unread_mention(thread_id)))
    user_ids = rows.with_only_columns(Membership.user_id)
    replaced = (
        delete(Notification)
        .where(match_unread_alerts(thread_id), Notification.user_id.in_(user_ids))
        .returning(Notification.user_id, Notification.kind, Notification.item_count)
        .cte()
    )
    totals = (
        select(replaced.c.user_id, func.sum(replaced.c.item_count).label("item_count"))
        .where(replaced.c.kind == kind)
        .group_by(replaced.c.user_id)
        .subquery()
    )
    item_count = func.coalesce(totals.c.item_count, 0) + 1
    return rows.outerjoin_from(
        Membership, totals, totals.c.user_id == Membership.user_id
    ).add_columns(item_count.label("item_count"))


async def delete_alerts_from_author(
    session: AsyncSession, *, user_id: UUID, author_id: UUID
) -> None:
    post_ids = select(Post.id).where(Post.author_id == author_id)
    await session.execute(
        delete(Notification).filter_by(user_id=user_id).where(Notification.post_id.in_(post_ids))
    )
