from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.permissions import get_content
from convoca.authorization.rate_limits import POSTS_PER_USER, consume_attempt
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from convoca.core.locks import add_row_lock
from convoca.core.search_text import build_search_text
from convoca.discussions.post_content import erase_post_content, save_images_and_mentions
from convoca.discussions.post_views import get_own_post
from convoca.discussions.schemas import PostContent, PostResponse
from convoca.discussions.service import publish_thread_change
from convoca.models.discussions import Post, PostStatus, Thread
from convoca.realtime.schemas import RealtimeEventType


async def lock_own_post(session: AsyncSession, actor: Actor, post_id: UUID) -> tuple[Thread, Post]:
    """Load the actor's post. The lock on its thread serializes changes to the thread's posts."""
    thread_id = await session.scalar(select(Post.thread_id).where(Post.id == post_id))
    if thread_id is None:
        raise NotFoundError
    thread = await get_content(session, actor, Thread, thread_id, for_update=True)
    post = await session.get_one(Post, post_id)
    if post.author_id != actor.id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"post_id={post_id} has another author")
    return thread, post


async def edit_post(
    session: AsyncSession, *, actor: Actor, post_id: UUID, content: PostContent
) -> PostResponse:
    thread, post = await lock_own_post(session, actor, post_id)
    await require_not_muted(session, actor, thread.community_id)
    if post.status is not PostStatus.VISIBLE:
        raise ConflictError(ErrorCode.CONTENT_UNAVAILABLE, f"post_id={post_id} is {post.status}")
    await consume_attempt(session, POSTS_PER_USER, actor.id)

    if "mentions" not in content.model_fields_set:
        content.mentions = (await get_own_post(session, actor, thread, post_id)).mentions
    previous_body, has_new_images = post.body, content.changes_images(post.images)
    post.body = content.body
    post.search_text = build_search_text(content.body)
    await save_images_and_mentions(session, actor, thread, post, content)
    if post.body != previous_body or has_new_images:
        post.edited_at = get_current_time()
    await publish_thread_change(session, RealtimeEventType.POST_UPDATED, thread)
    return await get_own_post(session, actor, thread, post_id)


async def delete_post(session: AsyncSession, *, actor: Actor, post_id: UUID) -> None:
    thread, post = await lock_own_post(session, actor, post_id)
    if post.status is PostStatus.DELETED:
        return

    post.status = PostStatus.DELETED
    await erase_post_content(session, post)
    if not post.is_root:
        thread.reply_count -= 1
    elif thread.reply_count == 0 or thread.is_title_hidden:
        thread.title = thread.search_text = ""
        thread.is_title_hidden = False
    await publish_thread_change(session, RealtimeEventType.POST_UPDATED, thread)


async def set_post_hidden(session: AsyncSession, post_id: UUID, *, is_hidden: bool) -> None:
    thread_of_post = select(Thread).join(Post).where(Post.id == post_id)
    thread = await session.scalar(add_row_lock(thread_of_post, Thread))
    if thread is None:
        raise NotFoundError
    post = await session.get_one(Post, post_id, populate_existing=True)
    if post.status is PostStatus.DELETED:
        return

    post.status = PostStatus.HIDDEN if is_hidden else PostStatus.VISIBLE
    if post.is_root:
        thread.is_title_hidden = is_hidden
    await publish_thread_change(session, RealtimeEventType.POST_UPDATED, thread)
