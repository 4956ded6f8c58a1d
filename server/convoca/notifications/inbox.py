from datetime import timedelta

from sqlalchemy import (
    ColumnElement,
    delete,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import IdExpression
from convoca.core.clock import get_current_time
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.models.communities import Community
from convoca.models.discussions import Post, PostStatus
from convoca.models.events import TaskSignup, select_signup_titles
from convoca.models.notifications import Notification, NotificationKind
from convoca.models.users import User
from convoca.notifications.kinds import REF_TYPES_BY_KIND, get_category
from convoca.notifications.schemas import MAX_UNREAD_COUNT, NotificationResponse, UnreadCount
from convoca.notifications.visibility import IS_VISIBLE, build_target_title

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
            build_target_title(actor.language).label("title"),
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


async def delete_old_notifications(session: AsyncSession) -> None:
    await session.execute(
        delete(Notification).where(Notification.created_at < get_current_time() - RETENTION_PERIOD)
    )
