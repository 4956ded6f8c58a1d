"""Which posts a member has read. Own and blocked posts, and those before joining, are read."""

from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import (
    IdExpression,
    match_ids,
    match_membership,
)
from convoca.authorization.permissions import get_content
from convoca.core.locks import prevent_deletion
from convoca.discussions.schemas import ReadMarkerUpdate
from convoca.models.base import inline_enum
from convoca.models.communities import Membership
from convoca.models.discussions import Post, PostStatus, Thread, ThreadReadMarker
from convoca.notifications.read_state import mark_all_read, mark_post_notifications_read
from convoca.users.blocks import match_blocked_user

IS_VISIBLE_POST = and_(Post.thread_id == Thread.id, Post.status == inline_enum(PostStatus.VISIBLE))
# These two refer to the tables of `select_threads_with_marker`.
LAST_READ_NUMBER = func.coalesce(ThreadReadMarker.last_post_number, 0)
IS_UNREAD_POST = and_(
    IS_VISIBLE_POST,
    Post.number > LAST_READ_NUMBER,
    ThreadReadMarker.read_numbers.contains(Post.number).is_not(True),
    Post.author_id.is_distinct_from(Membership.user_id),
    Post.created_at > Membership.joined_at,
    ~match_blocked_user(Post.author_id, blocker_id=Membership.user_id),
)


def select_threads_with_marker(user_id: IdExpression) -> Select[Thread]:
    """Select the user's threads, joined with their membership and their read marker."""
    return (
        select(Thread)
        .join_from(Thread, Membership, match_membership(user_id, Thread.community_id))
        .outerjoin_from(
            Thread,
            ThreadReadMarker,
            and_(ThreadReadMarker.thread_id == Thread.id, ThreadReadMarker.user_id == user_id),
        )
    )


def select_unread_post_ids(*, thread_id: UUID, user_id: UUID) -> Select[UUID]:
    return (
        select_threads_with_marker(user_id)
        .join_from(Thread, Post, IS_UNREAD_POST)
        .where(Thread.id == thread_id)
        .with_only_columns(Post.id)
    )


async def save_read_posts(
    session: AsyncSession, actor: Actor, thread: Thread, request: ReadMarkerUpdate
) -> None:
    number_ranges = func.range_agg(func.int4range(Post.number, Post.number + 1))
    read_numbers = select(func.coalesce(number_ranges, func.int4multirange())).where(
        Post.thread_id == thread.id, match_ids(Post.id, request.post_ids)
    )
    marker = insert(ThreadReadMarker).values(
        user_id=actor.id,
        thread_id=thread.id,
        last_post_number=min(request.last_post_number or 0, thread.last_post_number),
        read_numbers=read_numbers.scalar_subquery(),
    )
    await session.execute(
        marker.on_conflict_do_update(
            index_elements=[ThreadReadMarker.user_id, ThreadReadMarker.thread_id],
            set_={
                "last_post_number": func.greatest(
                    ThreadReadMarker.last_post_number, marker.excluded.last_post_number
                ),
                "read_numbers": ThreadReadMarker.read_numbers + marker.excluded.read_numbers,
            },
        )
    )


async def mark_thread_read(
    session: AsyncSession, *, actor: Actor, thread_id: UUID, request: ReadMarkerUpdate
) -> None:
    thread = await get_content(session, actor, Thread, thread_id)

    await prevent_deletion(session, Thread, thread_id)
    await save_read_posts(session, actor, thread, request)
    await mark_post_notifications_read(session, actor=actor, post_ids=request.post_ids)
    unread_post_ids = select_unread_post_ids(thread_id=thread_id, user_id=actor.id)
    if await session.scalar(unread_post_ids.limit(1)) is None:
        # The lists skip a thread whose marker is at its end, without reading its posts.
        await save_read_posts(
            session, actor, thread, ReadMarkerUpdate(last_post_number=thread.last_post_number)
        )
        await mark_all_read(session, actor=actor, ref_id=thread_id)
