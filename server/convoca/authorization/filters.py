"""SQL fragments that restrict a query to members, roles or a community subtree."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    DateTime,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    any_,
    bindparam,
    exists,
    literal,
    or_,
    select,
    true,
)
from sqlalchemy.orm import aliased

from convoca.core.clock import get_current_time
from convoca.core.text import normalize_search_text
from convoca.models.communities import Community, Membership, Role

IdExpression = UUID | SQLColumnExpression[UUID | None]
IdsExpression = Collection[UUID] | BindParameter[Sequence[UUID]]

ID_ARRAY: ARRAY[UUID] = ARRAY(Uuid)
# For the prebuilt statements.
VIEWER_ID_PARAMETER = bindparam("viewer_id", type_=Uuid)
COMMUNITY_IDS_PARAMETER = bindparam("community_ids", type_=ID_ARRAY)
NOW_PARAMETER = bindparam("now", callable_=get_current_time, type_=DateTime(timezone=True))
ENDED_MEMBERSHIP = aliased(Membership)


def match_ids(column: SQLColumnExpression[UUID | None], ids: IdsExpression) -> ColumnElement[bool]:
    """Unlike IN, the SQL is the same for any number of `ids`, so PostgreSQL reuses its plan."""
    return column == any_(ids if isinstance(ids, BindParameter) else literal(list(ids), ID_ARRAY))


def match_membership(user_id: IdExpression, community_id: IdExpression) -> ColumnElement[bool]:
    """Match the current membership row of `user_id` in `community_id`."""
    return and_(
        Membership.user_id == user_id,
        Membership.community_id == community_id,
        Membership.ended_at.is_(None),
    )


def match_lineage(column: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the id of the query's `Community` row, or of one of its ancestors."""
    return column.in_([Community.id, Community.parent_id, Community.root_id])


def match_search_words(search_text: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match rows whose normalized `search_text` contains every word of `query`."""
    words = normalize_search_text(query).split()
    return and_(true(), *(search_text.contains(word, autoescape=True) for word in words))


def select_member_ids(community_id: UUID) -> Select[UUID]:
    return select(Membership.user_id).where(
        Membership.community_id == community_id, Membership.ended_at.is_(None)
    )


def select_former_member_ids(community_id: UUID) -> Select[UUID]:
    """Select those who left or were removed, and have not joined again."""
    return select(ENDED_MEMBERSHIP.user_id).where(
        ENDED_MEMBERSHIP.community_id == community_id,
        ENDED_MEMBERSHIP.ended_at.is_not(None),
        ~exists()
        .where(match_membership(ENDED_MEMBERSHIP.user_id, community_id))
        .correlate(ENDED_MEMBERSHIP),
    )


def select_role_holder_ids(community: Community, role: Role) -> Select[UUID]:
    """Select the users who have at least `role` in `community` or an ancestor."""
    return (
        select(Membership.user_id)
        .where(
            Membership.community_id.in_(community.lineage_ids),
            Membership.role.in_([candidate for candidate in Role if candidate.includes(role)]),
            Membership.ended_at.is_(None),
        )
        .distinct()
        .correlate(None)
    )


def select_subtree_ids(community_id: IdExpression) -> Select[UUID]:
    """Select `community_id` and the ids of all communities below it."""
    return (
        select(Community.id)
        .where(
            or_(
                Community.id == community_id,
                Community.parent_id == community_id,
                Community.root_id == community_id,
            )
        )
        .correlate(None)
    )


def select_root_id(community_id: UUID) -> ScalarSelect[UUID]:
    return select(Community.root_id).filter_by(id=community_id).correlate(None).scalar_subquery()


def select_tree_ids(community_id: UUID) -> Select[UUID]:
    """Select the ids of all communities with the same root as `community_id`."""
    return select_subtree_ids(select_root_id(community_id))
