from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import (
    COMMUNITY_IDS_PARAMETER,
    VIEWER_ID_PARAMETER,
    IdExpression,
    match_ids,
)
from convoca.authorization.permissions import require_membership
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.core.text import EXCERPT_LENGTH, build_excerpt
from convoca.discussions.mentions import render_mentions
from convoca.discussions.read_state import (
    IS_UNREAD_POST,
    IS_VISIBLE_POST,
    LAST_READ_NUMBER,
    select_threads_with_marker,
)
from convoca.discussions.schemas import ThreadSummary
from convoca.models.base import inline_integer
from convoca.models.communities import Membership
from convoca.models.discussions import Post, Thread
from convoca.models.users import Language, User
from convoca.users.blocks import match_blocked_user

UNREAD_POSTS = (
    select(func.count().label("unread_count"), func.max(Post.number).label("last_number"))
    .where(IS_UNREAD_POST)
    .correlate_except(Post)
    .lateral()
)
IS_LAST_UNREAD_POST = (Post.thread_id == Thread.id) & (Post.number == UNREAD_POSTS.c.last_number)


def select_summaries(
    user_id: IdExpression, language: Language | None, post_condition: ColumnElement[bool]
) -> Select[Thread, int, str, str | None]:
    """Select the threads with a post that meets `post_condition`, quoting the latest such post."""
    latest_post = (
        select(Post.body, Post.author_id)
        .where(post_condition)
        .correlate_except(Post)
        .order_by(Post.number.desc())
        .limit(1)
        .lateral()
    )
    is_blocked = match_blocked_user(latest_post.c.author_id, blocker_id=Membership.user_id)
    excerpt = func.left(render_mentions(latest_post.c.body, language), EXCERPT_LENGTH)
    author_name = select(User.display_name).where(User.id == latest_post.c.author_id)
    return (
        select_threads_with_marker(user_id)
        .join_from(Thread, UNREAD_POSTS, true())
        .join_from(Thread, latest_post, true())
        .add_columns(
            UNREAD_POSTS.c.unread_count,
            case((~is_blocked, excerpt)).label("excerpt"),
            author_name.label("author_name"),
        )
    )


def build_summary(
    actor: Actor, thread: Thread, unread_count: int, excerpt: str | None, author_name: str | None
) -> ThreadSummary:
    return ThreadSummary(
        id=thread.id,
        community_id=thread.community_id,
        title=thread.get_visible_title(actor.language),
        subject_type=thread.subject_type,
        subject_id=thread.subject_id,
        reply_count=thread.reply_count,
        last_post_number=thread.last_post_number,
        last_activity_at=thread.last_activity_at,
        unread_count=unread_count,
        latest_excerpt=excerpt and build_excerpt(excerpt),
        latest_author_name=author_name,
    )


async def list_threads(
    session: AsyncSession, *, actor: Actor, community_id: UUID, page: PageRequest
) -> Page[ThreadSummary]:
    require_membership(actor, community_id)
    statement = select_summaries(actor.id, actor.language, IS_VISIBLE_POST).where(
        Thread.community_id == community_id
    )
    result = await fetch_page(
        session, statement, page, sort_keys=[Thread.last_activity_at, Thread.id], descending=True
    )
    return Page(
        items=[build_summary(actor, *row) for row in result.rows], next_cursor=result.next_cursor
    )


# Prebuilt, because building it takes a unit of the dashboard's budget.
@cache
def select_unread_summaries(
    language: Language | None, limit: int
) -> Select[Thread, int, str, str | None]:
    return (
        select_summaries(VIEWER_ID_PARAMETER, language, IS_LAST_UNREAD_POST)
        .where(
            match_ids(Thread.community_id, COMMUNITY_IDS_PARAMETER),
            Thread.last_activity_at > bindparam("since"),
            Thread.last_activity_at > Membership.joined_at,
            Thread.last_post_number > LAST_READ_NUMBER,
        )
        .order_by(Thread.last_activity_at.desc())
        .limit(inline_integer(limit))
    )


async def list_unread_threads(
    session: AsyncSession, *, actor: Actor, community_ids: list[UUID], since: datetime, limit: int
) -> list[ThreadSummary]:
    rows = await session.execute(
        select_unread_summaries(actor.language, limit),
        {"viewer_id": actor.id, "community_ids": community_ids, "since": since},
    )
    return [build_summary(actor, *row) for row in rows]
