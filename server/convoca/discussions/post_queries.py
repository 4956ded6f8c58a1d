from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import get_content
from convoca.authorization.roles import get_role, get_staff_roles
from convoca.core.errors import NotFoundError
from convoca.core.pagination import fetch_page
from convoca.discussions.post_views import PostView, build_post_response, select_post_views
from convoca.discussions.schemas import EarlierPage, PostListQuery, PostPage
from convoca.models.discussions import Post, Thread
from convoca.users.display_names import assign_name_tags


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

    statement = select_post_views(actor).where(Post.thread_id == thread_id)
    if query.from_post_id is not None:
        from_post = await get_post_in_thread(session, thread_id, query.from_post_id)
        start_path = await find_start_path(session, from_post, query.leading_count)
        statement = statement.where(Post.sort_path >= start_path)
    result = await fetch_page(session, statement, query, sort_keys=[Post.sort_path])
    views = [PostView(*row) for row in result.rows]

    earlier_page = None
    if views and query.from_post_id is not None and query.cursor is None:
        earlier_page = await find_earlier_page(session, views[0].post, query.limit)

    staff_roles = await get_staff_roles(session, thread.community_id)
    items = [
        build_post_response(actor, thread, view, get_role(staff_roles, view.post.author_id))
        for view in views
    ]
    authors = [item.author for item in items if item.author]
    await assign_name_tags(session, thread.community_id, authors)
    return PostPage(items=items, next_cursor=result.next_cursor, earlier_page=earlier_page)
