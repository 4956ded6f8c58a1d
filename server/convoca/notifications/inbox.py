from datetime import timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Update,
    and_,
    delete,
    func,
    or_,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.dml import ReturningUpdate

from convoca.authorization.actor import Actor
from convoca.authorization.filters import IdExpression
from convoca.core.clock import get_current_time
from convoca.core.errors import NotFoundError
from convoca.core.locks import lock_row
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.models.communities import Community
from convoca.models.discussions import Post, PostStatus
from convoca.models.events import TaskSignup, select_signup_titles
from convoca.models.files import File
from convoca.models.notifications import Notification, NotificationKind
from convoca.models.users import User
from convoca.notifications.kinds import REF_TYPES_BY_KIND, get_category
from convoca.notifications.schemas import MAX_UNREAD_COUNT, NotificationResponse, UnreadCount
from convoca.notifications.visibility import IS_BATCH, IS_VISIBLE, TARGET_TITLE

RETENTION_PERIOD = timedelta(days=180)

POST_AUTHOR_NAME = (
    select(User.display_name)
    .join(Post)
    .where(Post.id == Notification.post_id, Post.status == PostStatus.VISIBLE)
    .scalar_subquery()
)
TASK_TITLES = func.array(
    select_signup_titles()
    .where(
        Notification.kind == NotificationKind.EVENT_REMINDER,
        TaskSignup.event_id == Notification.ref_id,
        TaskSignup.user_id == Notification.user_id,
    )
    .scalar_subquery()
)


async def list_notifications(
    session: AsyncSession, *, actor: Actor, page: PageRequest
) -> Page[NotificationResponse]:
    statement = (
        select(
            Notification,
            func.coalesce(Notification.community_name, Community.name).label("visible_name"),
            TARGET_TITLE.label("title"),
            POST_AUTHOR_NAME.label("author_name"),
            TASK_TITLES.label("task_titles"),
        )
        .join(Community, Community.id == Notification.community_id)
        .where(Notification.user_id == actor.id, IS_VISIBLE)
    )
    result = await fetch_page(
        session,
        statement,
        page,
        sort_keys=[Notification.created_at, Notification.id],
        descending=True,
    )
    items = [
        NotificationResponse(
            id=notification.id,
            kind=notification.kind,
            category=get_category(notification.kind),
            ref_type=REF_TYPES_BY_KIND[notification.kind],
            ref_id=notification.ref_id,
            post_id=notification.post_id,
            item_count=notification.item_count,
            community_id=notification.community_id,
            community_name=community_name,
            title=title,
            author_name=author_name,
            task_titles=task_titles,
            created_at=notification.created_at,
            read_at=notification.read_at,
        )
        for notification, community_name, title, author_name, task_titles in result.rows
    ]
    return Page(items=items, next_cursor=result.next_cursor)


def build_unread_count(user_id: IdExpression) -> ColumnElement[int]:
    unread_ids = (
        select(Notification.id)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None), IS_VISIBLE)
        .limit(MAX_UNREAD_COUNT)
    )
    return func.cardinality(func.array(unread_ids.scalar_subquery()))


async def count_unread(session: AsyncSession, *, actor: Actor) -> UnreadCount:
    result = await session.execute(select(build_unread_count(actor.id)))
    return UnreadCount(count=result.scalar_one())


async def mark_read(session: AsyncSession, *, actor: Actor, notification_id: UUID) -> None:
    notification = await lock_row(session, Notification, notification_id)
    if notification is None or notification.user_id != actor.id:
        raise NotFoundError
    notification.read_at = notification.read_at or get_current_time()


def build_unread_update(user_id: IdExpression) -> Update:
    return (
        update(Notification)
        .filter_by(user_id=user_id, read_at=None)
        .execution_options(dml_strategy="core_only")
    )


async def mark_all_read(session: AsyncSession, *, actor: Actor, ref_id: UUID | None = None) -> None:
    """Mark the actor's notifications as read: all of them, or those about `ref_id`."""
    statement = build_unread_update(actor.id).values(read_at=get_current_time())
    await session.execute(statement if ref_id is None else statement.filter_by(ref_id=ref_id))


async def mark_post_notifications_read(
    session: AsyncSession, *, actor: Actor, post_ids: list[UUID]
) -> None:
    await session.execute(
        build_unread_update(actor.id)
        .where(Notification.post_id.in_(post_ids), ~IS_BATCH)
        .values(read_at=get_current_time())
    )


def build_poll_read_update(user_id: IdExpression, poll_id: IdExpression) -> ReturningUpdate[UUID]:
    return (
        build_unread_update(user_id)
        .filter_by(ref_id=poll_id)
        # The current time would record when the user cast a ballot, which may be anonymous.
        .values(read_at=Notification.created_at)
        .returning(Notification.id)
    )


async def mark_poll_reminders_read(
    session: AsyncSession, *, poll_id: UUID, user_ids: CompoundSelect[UUID | None]
) -> None:
    await session.execute(
        update(Notification)
        .filter_by(kind=NotificationKind.POLL_REMINDER, ref_id=poll_id)
        .where(Notification.user_id.in_(user_ids))
        .values(read_at=Notification.created_at)
    )


async def mark_file_notifications_read(
    session: AsyncSession, *, actor: Actor, file_ids: list[UUID]
) -> None:
    """Mark as read the notifications about `file_ids`, and the batches in their communities."""
    is_batch_in_community = and_(
        Notification.item_count > 1,
        Notification.community_id.in_(select(File.community_id).where(File.id.in_(file_ids))),
    )
    await session.execute(
        build_unread_update(actor.id)
        .filter_by(kind=NotificationKind.FILE_UPLOADED)
        .where(or_(Notification.ref_id.in_(file_ids), is_batch_in_community))
        .values(read_at=get_current_time())
    )


async def delete_old_notifications(session: AsyncSession) -> None:
    await session.execute(
        delete(Notification).where(Notification.created_at < get_current_time() - RETENTION_PERIOD)
    )
