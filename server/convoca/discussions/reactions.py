from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.permissions import get_content
from convoca.authorization.rate_limits import REACTIONS_PER_USER, consume_attempt
from convoca.core.database import get_deletable_row
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.core.locks import prevent_deletion
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.discussions.post_views import can_read_post, select_reaction_counts
from convoca.discussions.schemas import ReactionCount, ReactionResponse
from convoca.models.conversation import Reaction, ReactionKind
from convoca.models.discussions import Post, PostStatus, Thread
from convoca.models.users import User
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType
from convoca.users.display_names import assign_name_tags
from convoca.users.schemas import summarize_member


async def set_reaction(
    session: AsyncSession, *, actor: Actor, post_id: UUID, kind: ReactionKind, is_present: bool
) -> list[ReactionCount]:
    post = await prevent_deletion(session, Post, post_id)
    thread = await get_content(session, actor, Thread, post.thread_id)
    if post.status is not PostStatus.VISIBLE:
        raise ConflictError(ErrorCode.CONTENT_UNAVAILABLE, f"post_id={post_id} is {post.status}")
    await consume_attempt(session, REACTIONS_PER_USER, actor.id)

    key = {"post_id": post_id, "kind": kind, "user_id": actor.id}
    if is_present:
        await require_not_muted(session, actor, thread.community_id)
        await session.execute(insert(Reaction).values(key).on_conflict_do_nothing())
    else:
        await session.execute(delete(Reaction).filter_by(**key))
    await publish_event(session, RealtimeEventType.REACTIONS_CHANGED, thread.community_id, post_id)
    rows = await session.execute(select_reaction_counts(post_id, actor.id))
    return [ReactionCount.model_validate(row) for row in rows.mappings()]


async def list_reactions(
    session: AsyncSession, *, actor: Actor, post_id: UUID, page: PageRequest
) -> Page[ReactionResponse]:
    post = await get_deletable_row(session, Post, post_id)
    thread = await get_content(session, actor, Thread, post.thread_id)
    if not can_read_post(actor, thread, post):
        raise NotFoundError

    statement = (
        select(User, Reaction.kind)
        .join(Reaction, Reaction.user_id == User.id)
        .where(Reaction.post_id == post_id, User.deletion_requested_at.is_(None))
    )
    result = await fetch_page(session, statement, page, sort_keys=[Reaction.kind, Reaction.user_id])
    items = [ReactionResponse(user=summarize_member(user), kind=kind) for user, kind in result.rows]
    await assign_name_tags(session, thread.community_id, [item.user for item in items])
    return Page(items=items, next_cursor=result.next_cursor)
