from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.mutes import Mute, find_active_mute, require_not_muted
from convoca.authorization.permissions import (
    can_see_hidden_content,
    get_content,
    require_membership,
)
from convoca.authorization.rate_limits import POSTS_PER_USER, consume_attempt
from convoca.core.clock import get_current_time
from convoca.core.errors import ErrorCode, ForbiddenError
from convoca.core.search_text import build_search_text
from convoca.discussions.read_state import select_unread_post_ids
from convoca.discussions.schemas import MAX_UNREAD_POST_IDS, ThreadDetail
from convoca.discussions.subscriptions import select_subscription_state
from convoca.models.communities import Role
from convoca.models.discussions import Post, SubjectType, Thread
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


def can_edit_title(actor: Actor, thread: Thread, root_author_id: UUID | None) -> bool:
    if thread.subject_type is not SubjectType.GENERAL or thread.is_title_hidden:
        return False
    return root_author_id == actor.id or actor.has_role(thread.community_id, Role.MODERATOR)


async def get_own_mute(session: AsyncSession, *, actor: Actor, community_id: UUID) -> Mute | None:
    require_membership(actor, community_id)
    return await find_active_mute(session, actor, community_id)


async def get_thread(session: AsyncSession, *, actor: Actor, thread_id: UUID) -> ThreadDetail:
    thread = await get_content(session, actor, Thread, thread_id)
    root_author_id = select(Post.author_id).filter_by(id=thread_id, is_root=True)
    post_ids = select(Post.id).filter_by(thread_id=thread_id)
    unread_post_ids = (
        select_unread_post_ids(thread_id=thread_id, user_id=actor.id)
        .order_by(Post.sort_path)
        .limit(MAX_UNREAD_POST_IDS)
    )
    result = await session.execute(
        select(
            root_author_id.label("root_author_id"),
            post_ids.order_by(Post.sort_path.desc()).limit(1).label("last_id"),
            func.array(unread_post_ids.scalar_subquery()).label("unread_ids"),
            select_subscription_state(thread, actor.id).label("subscription"),
        )
    )
    posts = result.one()

    can_see_title = not thread.is_title_hidden or can_see_hidden_content(
        actor, thread.community_id, posts.root_author_id
    )
    return ThreadDetail(
        id=thread.id,
        community_id=thread.community_id,
        title=thread.translate_field("title", actor.language) if can_see_title else "",
        subject_type=thread.subject_type,
        subject_id=thread.subject_id,
        reply_count=thread.reply_count,
        last_post_number=thread.last_post_number,
        last_activity_at=thread.last_activity_at,
        first_unread_post_id=next(iter(posts.unread_ids), None),
        unread_post_ids=posts.unread_ids,
        last_post_id=posts.last_id,
        can_edit_title=can_edit_title(actor, thread, posts.root_author_id),
        subscription=posts.subscription,
        mute=await find_active_mute(session, actor, thread.community_id),
    )


async def edit_title(session: AsyncSession, *, actor: Actor, thread_id: UUID, title: str) -> None:
    thread = await get_content(session, actor, Thread, thread_id, for_update=True)
    root_post = await session.get(Post, thread_id)
    if root_post is None or not can_edit_title(actor, thread, root_post.author_id):
        raise ForbiddenError(
            ErrorCode.FORBIDDEN, f"canEditTitle is false for thread_id={thread_id}"
        )
    if title == thread.title:
        return
    await require_not_muted(session, actor, thread.community_id)
    await consume_attempt(session, POSTS_PER_USER, actor.id)

    thread.title = title
    thread.search_text = build_search_text(title)
    root_post.edited_at = get_current_time()
    await publish_event(session, RealtimeEventType.POST_UPDATED, thread.community_id, thread_id)
