from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_membership
from convoca.authorization.mutes import find_active_mute
from convoca.authorization.permissions import get_content, require_membership
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.core.text import EXCERPT_LENGTH, build_excerpt
from convoca.discussions.schemas import ThreadBase, ThreadDetail, ThreadSummary
from convoca.models.communities import Membership
from convoca.models.discussions import Post, PostStatus, Thread, ThreadReadMarker
from convoca.models.users import User
from convoca.notifications.inbox import mark_all_read

MAX_UNREAD_COUNT = 100

LAST_READ_NUMBER = func.coalesce(ThreadReadMarker.last_post_number, 0)
IS_VISIBLE_POST = and_(Post.thread_id == Thread.id, Post.status == PostStatus.VISIBLE)
UNREAD_POST_IDS = (
    select(Post.id)
    .where(
        IS_VISIBLE_POST,
        Post.number > LAST_READ_NUMBER,
        Post.author_id.is_distinct_from(Membership.user_id),
        Post.created_at > Membership.joined_at,
    )
    .correlate_except(Post)
)
UNREAD_COUNT = (
    select(func.count())
    .select_from(UNREAD_POST_IDS.order_by(Post.number.desc()).limit(MAX_UNREAD_COUNT).subquery())
    .scalar_subquery()
)
LATEST_POST = select(Post).where(IS_VISIBLE_POST).order_by(Post.number.desc()).limit(1)
LATEST_EXCERPT = LATEST_POST.with_only_columns(
    func.left(Post.body, EXCERPT_LENGTH)
).scalar_subquery()
LATEST_AUTHOR_NAME = (
    LATEST_POST.with_only_columns(User.display_name)
    .select_from(Post)
    .outerjoin(User)
    .scalar_subquery()
)
THREADS_WITH_READ_STATE = (
    select(Thread)
    .join(Membership, Membership.community_id == Thread.community_id)
    .outerjoin(
        ThreadReadMarker,
        and_(
            ThreadReadMarker.thread_id == Thread.id, ThreadReadMarker.user_id == Membership.user_id
        ),
    )
)
THREAD_SUMMARIES = THREADS_WITH_READ_STATE.add_columns(
    UNREAD_COUNT, LATEST_EXCERPT, LATEST_AUTHOR_NAME
)


def select_summaries(
    actor: Actor, *conditions: ColumnElement[bool]
) -> Select[Thread, int, str | None, str | None]:
    return THREAD_SUMMARIES.where(match_membership(actor.id, Thread.community_id), *conditions)


def build_summary(
    thread: Thread, unread_count: int, excerpt: str | None, author_name: str | None
) -> ThreadSummary:
    return ThreadSummary(
        **dict(ThreadBase.model_validate(thread)),
        unread_count=unread_count,
        latest_excerpt=build_excerpt(excerpt) if excerpt else None,
        latest_author_name=author_name,
    )


async def list_threads(
    session: AsyncSession, *, actor: Actor, community_id: UUID, page: PageRequest
) -> Page[ThreadSummary]:
    require_membership(actor, community_id)
    statement = select_summaries(
        actor, Thread.community_id == community_id, Thread.last_post_number > 0
    )
    result = await fetch_page(
        session, statement, page, sort_keys=[Thread.last_activity_at, Thread.id], descending=True
    )
    return Page(items=[build_summary(*row) for row in result.rows], next_cursor=result.next_cursor)


async def list_unread_threads(
    session: AsyncSession, *, actor: Actor, community_ids: list[UUID], since: datetime, limit: int
) -> list[ThreadSummary]:
    statement = select_summaries(
        actor,
        Thread.community_id.in_(community_ids),
        Thread.last_activity_at > since,
        Thread.last_activity_at > Membership.joined_at,
        Thread.last_post_number > LAST_READ_NUMBER,
        UNREAD_POST_IDS.exists(),
    )
    rows = await session.execute(statement.order_by(Thread.last_activity_at.desc()).limit(limit))
    return [build_summary(*row) for row in rows]


async def get_thread(session: AsyncSession, *, actor: Actor, thread_id: UUID) -> ThreadDetail:
    thread = await get_content(session, actor, Thread, thread_id)
    first_unread_post_id = await session.scalar(
        THREADS_WITH_READ_STATE.with_only_columns(
            UNREAD_POST_IDS.order_by(Post.sort_path).limit(1).scalar_subquery(),
            maintain_column_froms=True,
        ).where(Thread.id == thread_id, match_membership(actor.id, thread.community_id))
    )
    return ThreadDetail(
        **dict(ThreadBase.model_validate(thread)),
        first_unread_post_id=first_unread_post_id,
        mute=await find_active_mute(session, actor, thread.community_id),
    )


async def mark_thread_read(
    session: AsyncSession, *, actor: Actor, thread_id: UUID, last_post_number: int
) -> None:
    thread = await get_content(session, actor, Thread, thread_id)

    number = min(last_post_number, thread.last_post_number)
    await session.execute(
        insert(ThreadReadMarker)
        .values(user_id=actor.id, thread_id=thread_id, last_post_number=number)
        .on_conflict_do_update(
            index_elements=[ThreadReadMarker.user_id, ThreadReadMarker.thread_id],
            set_={"last_post_number": func.greatest(ThreadReadMarker.last_post_number, number)},
        )
    )
    await mark_all_read(session, actor=actor, ref_id=thread_id)
