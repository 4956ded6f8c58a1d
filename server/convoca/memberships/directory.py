from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_membership, match_search_words
from convoca.authorization.permissions import get_administered_community
from convoca.authorization.roles import get_role, get_staff_roles
from convoca.communities.queries import list_sub_community_ids
from convoca.core.pagination import Page, fetch_page
from convoca.memberships.schemas import Member, MemberQuery
from convoca.models.communities import Membership, Role
from convoca.models.users import User
from convoca.users.display_names import assign_name_tags
from convoca.users.schemas import summarize_member


async def list_members(
    session: AsyncSession, *, actor: Actor, community_id: UUID, query: MemberQuery
) -> Page[Member]:
    community = await get_administered_community(session, actor, community_id, Role.MEMBER)
    staff_roles = await get_staff_roles(session, community_id)

    statement = select(User, Membership.joined_at, Membership.is_hidden).where(
        match_membership(User.id, community_id),
        match_search_words(Membership.search_name, query.query),
    )
    if query.staff_only:
        statement = statement.where(Membership.user_id.in_(staff_roles))
    if not actor.has_inherited_role(community, Role.MODERATOR):
        statement = statement.where(or_(~Membership.is_hidden, User.id == actor.id))
    result = await fetch_page(
        session, statement, query, sort_keys=[Membership.search_name, Membership.user_id]
    )

    summaries = {user.id: summarize_member(user) for user, _, _ in result.rows}
    await assign_name_tags(session, community_id, list(summaries.values()))
    sub_community_ids = await list_sub_community_ids(session, actor, community, list(summaries))
    items = [
        Member(
            user_id=user.id,
            display_name=summaries[user.id].display_name,
            name_tag=summaries[user.id].name_tag,
            photo_id=user.photo_id,
            role=get_role(staff_roles, user.id),
            sub_community_ids=sub_community_ids[user.id],
            joined_at=joined_at,
            is_hidden=is_hidden,
        )
        for user, joined_at, is_hidden in result.rows
    ]
    return Page(items=items, next_cursor=result.next_cursor)
