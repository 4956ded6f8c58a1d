"""A post as one member sees it. One statement loads its images, mentions and reactions too."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import JSON, ScalarSelect, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import IdExpression
from convoca.authorization.permissions import can_see_hidden_content
from convoca.discussions.mentions import render_mentions
from convoca.discussions.schemas import MentionedMember, PostResponse, ReactionCount
from convoca.images.schemas import parse_images
from convoca.models.communities import Role
from convoca.models.conversation import Mention, Reaction, ReactionKind
from convoca.models.discussions import Post, PostStatus, Thread
from convoca.models.users import User
from convoca.users.blocks import match_blocked_user
from convoca.users.schemas import summarize_user


class PostView(NamedTuple):
    post: Post
    body: str
    mentions: list[object] | None
    reactions: list[object] | None
    is_author_blocked: bool


def aggregate_rows(statement: Select[*tuple[Any, ...]]) -> ScalarSelect[Any]:
    """Select the rows of `statement` for the enclosing query's post, as a JSON array or NULL."""
    rows = statement.correlate(Post).subquery()
    return select(func.json_agg(rows.table_valued(), type_=JSON)).scalar_subquery()


MENTION_POSITION = func.strpos(Post.body, func.text(Mention.id))
MENTIONED_MEMBERS = aggregate_rows(
    select(Mention.user_id, User.display_name.label("name"))
    .join(User, User.id == Mention.user_id)
    .where(Mention.post_id == Post.id, MENTION_POSITION > 0, User.display_name.is_not(None))
    .order_by(MENTION_POSITION)
)


def select_reaction_counts(
    post_id: IdExpression, viewer_id: UUID
) -> Select[ReactionKind, int, bool]:
    return (
        select(
            Reaction.kind,
            func.count().label("count"),
            func.bool_or(Reaction.user_id == viewer_id).label("is_own"),
        )
        .where(Reaction.post_id == post_id)
        .group_by(Reaction.kind)
    )


def select_post_views(actor: Actor) -> Select[Post, str, Any, Any, bool]:
    return select(
        Post,
        render_mentions(Post.body, actor.language).label("rendered_body"),
        MENTIONED_MEMBERS.label("mentions"),
        aggregate_rows(select_reaction_counts(Post.id, actor.id)).label("reactions"),
        match_blocked_user(Post.author_id, blocker_id=actor.id).label("is_author_blocked"),
    )


def can_read_post(actor: Actor, thread: Thread, post: Post) -> bool:
    if post.status is PostStatus.HIDDEN:
        return can_see_hidden_content(actor, thread.community_id, post.author_id)
    return post.status is PostStatus.VISIBLE


def build_post_response(
    actor: Actor, thread: Thread, view: PostView, author_role: Role
) -> PostResponse:
    post = view.post
    is_readable = can_read_post(actor, thread, post)
    mentions = [MentionedMember.model_validate(item) for item in view.mentions or []]
    reactions = [ReactionCount.model_validate(item) for item in view.reactions or []]
    return PostResponse(
        id=post.id,
        thread_id=post.thread_id,
        parent_id=post.parent_id,
        is_root=post.is_root,
        depth=post.depth,
        status=post.status,
        body=view.body if is_readable else None,
        mentions=mentions if is_readable else [],
        images=parse_images(post.images) if is_readable else [],
        reactions=reactions if is_readable else [],
        author=summarize_user(post.author) if is_readable else None,
        author_role=author_role if is_readable else Role.MEMBER,
        is_author_blocked=is_readable and view.is_author_blocked,
        is_own=post.author_id == actor.id,
        created_at=post.created_at,
        edited_at=post.edited_at,
    )


async def get_own_post(
    session: AsyncSession, actor: Actor, thread: Thread, post_id: UUID
) -> PostResponse:
    statement = select_post_views(actor).where(Post.id == post_id)
    result = await session.execute(statement.execution_options(populate_existing=True))
    view = PostView(*result.one())
    return build_post_response(actor, thread, view, actor.roles[thread.community_id])
