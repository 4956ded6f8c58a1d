from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_any_id, match_membership
from convoca.authorization.mutes import Mute, find_active_mute
from convoca.authorization.permissions import (
    can_see_hidden_content,
    get_content,
    require_membership,
)
from convoca.core.pagination import LITERAL_LIMIT, Page, PageRequest, fetch_page
from convoca.core.text import EXCERPT_LENGTH, build_excerpt
from convoca.discussions.schemas import ThreadBase, ThreadDetail, ThreadSummary
from convoca.models.base import inline_enum
from convoca.models.communities import Membership
from convoca.models.discussions import Post, PostStatus, Thread, ThreadReadMarker
from convoca.models.users import User
from convoca.notifications.inbox import mark_all_read

MAX_UNREAD_COUNT = 100

LAST_READ_NUMBER = func.coalesce(ThreadReadMarker.last_post_number, 0)
IS_VISIBLE_POST = and_(Post.thread_id == Thread.id, Post.status == inline_enum(PostStatus.VISIBLE))
VISIBLE_POST_IDS = select(Post.id).where(IS_VISIBLE_POST).correlate_except(Post)
UNREAD_POST_IDS = VISIBLE_POST_IDS.where(
    Post.number > LAST_READ_NUMBER,
    Post.author_id.is_distinct_from(Membership.user_id),
    Post.created_at > Membership.joined_at,
)
UNREAD_COUNT = (
    select(func.count())
    .select_from(UNREAD_POST_IDS.limit(MAX_UNREAD_COUNT).subquery())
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


def select_summaries(post_ids: Select[UUID]) -> Select[Thread, int, str | None, str | None]:
    """Select the threads that have a post in `post_ids`, each quoting the latest such post."""
    latest_post = (
        post_ids.with_only_columns(Post.body, Post.author_id)
        .order_by(Post.number.desc())
        .limit(1)
        .lateral()
    )
    author_name = select(User.display_name).where(User.id == latest_post.c.author_id)
    return THREADS_WITH_READ_STATE.join(latest_post, true()).add_columns(
        UNREAD_COUNT, func.left(latest_post.c.body, EXCERPT_LENGTH), author_name.scalar_subquery()
    )


THREAD_SUMMARIES = select_summaries(VISIBLE_POST_IDS)
UNREAD_THREAD_SUMMARIES = (
    select_summaries(UNREAD_POST_IDS)
    .where(
        match_membership(bindparam("actor_id"), Thread.community_id),
        match_any_id(Thread.community_id, "community_ids"),
        Thread.last_activity_at > bindparam("since"),
        Thread.last_activity_at > Membership.joined_at,
        Thread.last_post_number > LAST_READ_NUMBER,
    )
    .order_by(Thread.last_activity_at.desc())
    .limit(LITERAL_LIMIT)
)


def build_thread_base(thread: Thread) -> ThreadBase:
    base = ThreadBase.model_validate(thread)
    base.title = thread.visible_title
    return base


def build_summary(
    thread: Thread, unread_count: int, excerpt: str | None, author_name: str | None
) -> ThreadSummary:
    return ThreadSummary(
        **vars(build_thread_base(thread)),
        unread_count=unread_count,
        latest_excerpt=build_excerpt(excerpt) if excerpt else None,
        latest_author_name=author_name,
    )


async def list_threads(
    session: AsyncSession, *, actor: Actor, community_id: UUID, page: PageRequest
) -> Page[ThreadSummary]:
    require_membership(actor, community_id)
    statement = THREAD_SUMMARIES.where(
        match_membership(actor.id, Thread.community_id), Thread.community_id == community_id
    )
    result = await fetch_page(
        session, statement, page, sort_keys=[Thread.last_activity_at, Thread.id], descending=True
    )
    return Page(items=[build_summary(*row) for row in result.rows], next_cursor=result.next_cursor)


async def list_unread_threads(
    session: AsyncSession, *, actor: Actor, community_ids: list[UUID], since: datetime, limit: int
) -> list[ThreadSummary]:
    parameters = {
        "actor_id": actor.id,
        "community_ids": community_ids,
        "since": since,
        "limit": limit,
    }
    rows = await session.execute(UNREAD_THREAD_SUMMARIES, parameters)
    return [build_summary(*row) for row in rows]


async def can_see_hidden_title(session: AsyncSession, actor: Actor, thread: Thread) -> bool:
    root_author_id = await session.scalar(
        select(Post.author_id).filter_by(id=thread.id, is_root=True)
    )
    return can_see_hidden_content(actor, thread.community_id, root_author_id)


async def get_own_mute(session: AsyncSession, *, actor: Actor, community_id: UUID) -> Mute | None:
    require_membership(actor, community_id)
    return await find_active_mute(session, actor, community_id)


async def get_thread(session: AsyncSession, *, actor: Actor, thread_id: UUID) -> ThreadDetail:
    thread = await get_content(session, actor, Thread, thread_id)
    first_unread_post_id = await session.scalar(
        THREADS_WITH_READ_STATE.with_only_columns(
            UNREAD_POST_IDS.order_by(Post.sort_path).limit(1).scalar_subquery(),
            maintain_column_froms=True,
        ).where(Thread.id == thread_id, match_membership(actor.id, thread.community_id))
    )
    base = build_thread_base(thread)
    if thread.is_title_hidden and await can_see_hidden_title(session, actor, thread):
        base.title = thread.title
    return ThreadDetail(
        **vars(base),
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
    if number == thread.last_post_number:
        await mark_all_read(session, actor=actor, ref_id=thread_id)
