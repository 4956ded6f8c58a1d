from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import can_see_hidden_content, get_content
from convoca.authorization.roles import get_role, get_staff_roles
from convoca.core.errors import NotFoundError
from convoca.core.pagination import fetch_page
from convoca.discussions.schemas import EarlierPage, PostListQuery, PostPage, PostResponse
from convoca.models.communities import Role
from convoca.models.discussions import Post, PostStatus, Thread
from convoca.users.schemas import summarize_user


def can_read_post(actor: Actor, thread: Thread, post: Post) -> bool:
    if post.status is PostStatus.HIDDEN:
        return can_see_hidden_content(actor, thread.community_id, post.author_id)
    return post.status is PostStatus.VISIBLE


def build_post_response(
    actor: Actor, thread: Thread, post: Post, author_role: Role
) -> PostResponse:
    is_readable = can_read_post(actor, thread, post)
    return PostResponse(
        id=post.id,
        thread_id=post.thread_id,
        parent_id=post.parent_id,
        is_root=post.is_root,
        depth=post.depth,
        status=post.status,
        body=post.body if is_readable else None,
        author=summarize_user(post.author) if is_readable else None,
        author_role=author_role if is_readable else Role.MEMBER,
        is_own=post.author_id == actor.id,
        created_at=post.created_at,
        edited_at=post.edited_at,
    )


async def get_post_in_thread(session: AsyncSession, thread_id: UUID, post_id: UUID) -> Post:
    post = await session.get(Post, post_id)
    if post is None or post.thread_id != thread_id:
        raise NotFoundError
    return post


def select_posts_before(post: Post, limit: int) -> Select[UUID, str]:
    """Select the `limit` posts that are displayed directly before `post`, the nearest first."""
    return (
        select(Post.id, Post.sort_path)
        .where(Post.thread_id == post.thread_id, Post.sort_path < post.sort_path)
        .order_by(Post.sort_path.desc())
        .limit(limit)
    )


async def find_start_path(session: AsyncSession, post: Post, leading_count: int) -> str:
    rows = (await session.execute(select_posts_before(post, leading_count))).all()
    return rows[-1].sort_path if rows else post.sort_path


async def find_earlier_page(
    session: AsyncSession, first_post: Post, limit: int
) -> EarlierPage | None:
    rows = (await session.execute(select_posts_before(first_post, limit))).all()
    return EarlierPage(from_post_id=rows[-1].id, limit=len(rows)) if rows else None


async def list_posts(
    session: AsyncSession, *, actor: Actor, thread_id: UUID, query: PostListQuery
) -> PostPage:
    thread = await get_content(session, actor, Thread, thread_id)

    statement = select(Post).where(Post.thread_id == thread_id)
    if query.from_post_id is not None:
        from_post = await get_post_in_thread(session, thread_id, query.from_post_id)
        start_path = await find_start_path(session, from_post, query.leading_count)
        statement = statement.where(Post.sort_path >= start_path)
    result = await fetch_page(session, statement, query, sort_keys=[Post.sort_path])
    posts = [post for (post,) in result.rows]

    earlier_page = None
    if posts and query.from_post_id is not None and query.cursor is None:
        earlier_page = await find_earlier_page(session, posts[0], query.limit)

    staff_roles = await get_staff_roles(session, thread.community_id)
    items = [
        build_post_response(actor, thread, post, get_role(staff_roles, post.author_id))
        for post in posts
    ]
    return PostPage(items=items, next_cursor=result.next_cursor, earlier_page=earlier_page)
