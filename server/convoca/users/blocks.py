"""A block changes only what the blocker sees and receives. The blocked user is never told."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, any_, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import IdExpression, match_ids
from convoca.core.errors import ErrorCode, InvalidInputError, NotFoundError
from convoca.core.locks import prevent_deletion
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.models.communities import Community, Membership
from convoca.models.conversation import UserBlock
from convoca.models.users import User
from convoca.notifications.thread_alerts import delete_alerts_from_author
from convoca.users.display_names import assign_name_tags
from convoca.users.schemas import UserSummary, summarize_member


def match_blocked_user(
    user_id: SQLColumnExpression[UUID | None], *, blocker_id: IdExpression
) -> ColumnElement[bool]:
    blocked_ids = select(UserBlock.blocked_id).where(UserBlock.blocker_id == blocker_id)
    # PostgreSQL builds the array once, where EXISTS would search the index for every row.
    id_array = func.array(blocked_ids.correlate_except(UserBlock).scalar_subquery())
    return func.coalesce(user_id == any_(id_array), False)


async def block_user(session: AsyncSession, *, actor: Actor, user_id: UUID) -> None:
    if user_id == actor.id:
        raise InvalidInputError(ErrorCode.INVALID_INPUT, "path.user_id: must be another user")
    # An ended membership counts too, because a former member's posts remain.
    shares_community = exists().where(
        Membership.user_id == user_id, match_ids(Membership.community_id, actor.community_ids)
    )
    if not await session.scalar(select(shares_community)):
        raise NotFoundError

    await prevent_deletion(session, User, user_id)
    await session.execute(
        insert(UserBlock).values(blocker_id=actor.id, blocked_id=user_id).on_conflict_do_nothing()
    )
    await delete_alerts_from_author(session, user_id=actor.id, author_id=user_id)


async def unblock_user(session: AsyncSession, *, actor: Actor, user_id: UUID) -> None:
    await session.execute(delete(UserBlock).filter_by(blocker_id=actor.id, blocked_id=user_id))


async def list_shared_root_ids(
    session: AsyncSession, actor: Actor, user_ids: list[UUID]
) -> list[UUID]:
    """List the actor's root communities of which one of `user_ids` is or was a member."""
    statement = (
        select(Community.root_id)
        .join(Membership, Membership.community_id == Community.id)
        .where(
            match_ids(Community.id, actor.community_ids), match_ids(Membership.user_id, user_ids)
        )
    )
    return list(await session.scalars(statement.distinct()))


async def list_blocked_users(
    session: AsyncSession, *, actor: Actor, page: PageRequest
) -> Page[UserSummary]:
    statement = (
        select(User)
        .join(UserBlock, UserBlock.blocked_id == User.id)
        .where(UserBlock.blocker_id == actor.id, User.deletion_requested_at.is_(None))
    )
    result = await fetch_page(session, statement, page, sort_keys=[UserBlock.created_at, User.id])
    items = [summarize_member(user) for (user,) in result.rows]
    for root_id in await list_shared_root_ids(session, actor, [item.id for item in items]):
        await assign_name_tags(session, root_id, items)
    return Page(items=items, next_cursor=result.next_cursor)
