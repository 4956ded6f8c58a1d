from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.permissions import get_content, require_membership
from convoca.authorization.rate_limits import CREATIONS_PER_USER, POSTS_PER_USER, consume_attempt
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.locks import prevent_deletion
from convoca.core.search_text import build_search_text
from convoca.discussions.post_content import save_images_and_mentions
from convoca.discussions.post_queries import get_post_in_thread
from convoca.discussions.post_views import get_own_post
from convoca.discussions.schemas import PostContent, PostCreate, PostResponse, ThreadCreate
from convoca.discussions.subscriptions import select_follower_ids
from convoca.models.communities import Community
from convoca.models.discussions import Post, SubjectType, Thread
from convoca.models.notifications import NotificationKind
from convoca.notifications.service import create_notifications
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType

MAX_DEPTH = 3
PATH_SEGMENT_LENGTH = 7


async def publish_thread_change(
    session: AsyncSession, event_type: RealtimeEventType, thread: Thread
) -> None:
    await publish_event(session, event_type, thread.community_id, thread.id)
    # A poll's counts include its replies.
    if thread.subject_type is SubjectType.POLL and thread.subject_id is not None:
        await publish_event(
            session, RealtimeEventType.POLL_UPDATED, thread.community_id, thread.subject_id
        )


def build_post(
    thread: Thread, *, post_id: UUID, author_id: UUID, body: str, parent: Post | None
) -> Post:
    """Build the next post of `thread` and advance the thread's counters."""
    is_root = thread.subject_type is SubjectType.GENERAL and parent is None
    thread.last_post_number += 1
    thread.reply_count += 0 if is_root else 1
    thread.last_activity_at = get_current_time()
    parent_path = parent.sort_path if parent else ""
    return Post(
        id=post_id,
        thread_id=thread.id,
        parent_id=parent.id if parent else None,
        author_id=author_id,
        body=body,
        search_text=build_search_text(body),
        is_root=is_root,
        depth=parent.depth + 1 if parent else 0,
        number=thread.last_post_number,
        sort_path=f"{parent_path}{thread.last_post_number:0{PATH_SEGMENT_LENGTH}d}",
        created_at=thread.last_activity_at,
    )


async def publish_post(
    session: AsyncSession, actor: Actor, thread: Thread, post: Post, content: PostContent
) -> None:
    session.add(post)
    await create_notifications(
        session,
        NotificationKind.THREAD_CREATED if post.is_root else NotificationKind.REPLY_POSTED,
        thread.community_id,
        thread.id,
        actor_id=actor.id,
        recipient_ids=None if post.is_root else select_follower_ids(thread),
        post_id=post.id,
    )
    await save_images_and_mentions(session, actor, thread, post, content)
    await publish_thread_change(session, RealtimeEventType.POST_CREATED, thread)


async def create_thread(
    session: AsyncSession, *, actor: Actor, community_id: UUID, request: ThreadCreate
) -> None:
    """Create a general thread. Its root post has the same id as the thread."""
    require_membership(actor, community_id)
    earlier_thread = await find_earlier_creation(
        session, Thread, request.id, community_id=community_id
    )
    if await find_earlier_creation(
        session, Post, request.id, author_id=actor.id, thread_id=request.id
    ):
        return
    if earlier_thread is not None:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={request.id} is already in use")
    await require_not_muted(session, actor, community_id)
    await consume_attempt(session, CREATIONS_PER_USER, actor.id)

    await prevent_deletion(session, Community, community_id)
    thread = Thread(
        id=request.id,
        community_id=community_id,
        title=request.title,
        search_text=build_search_text(request.title),
        subject_type=SubjectType.GENERAL,
    )
    session.add(thread)
    await session.flush()
    post = build_post(thread, post_id=thread.id, author_id=actor.id, body=request.body, parent=None)
    await publish_post(session, actor, thread, post, request)


async def resolve_parent(
    session: AsyncSession, thread: Thread, parent_id: UUID | None
) -> Post | None:
    if parent_id is None and thread.subject_type is not SubjectType.GENERAL:
        return None
    parent = await get_post_in_thread(session, thread.id, parent_id or thread.id)
    if parent.depth == MAX_DEPTH:
        return await session.get_one(Post, parent.parent_id)
    return parent


async def create_post(
    session: AsyncSession, *, actor: Actor, thread_id: UUID, request: PostCreate
) -> PostResponse:
    thread = await get_content(session, actor, Thread, thread_id, for_update=True)
    if post := await find_earlier_creation(
        session, Post, request.id, author_id=actor.id, thread_id=thread_id
    ):
        return await get_own_post(session, actor, thread, post.id)
    await require_not_muted(session, actor, thread.community_id)
    await consume_attempt(session, POSTS_PER_USER, actor.id)
    parent = await resolve_parent(session, thread, request.parent_id)

    post = build_post(
        thread, post_id=request.id, author_id=actor.id, body=request.body, parent=parent
    )
    await publish_post(session, actor, thread, post, request)
    return await get_own_post(session, actor, thread, post.id)
