"""Counts the join requests, reports and appeals that wait for the viewer's decision."""

from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Subquery,
    any_,
    bindparam,
    case,
    func,
    null,
    or_,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import (
    ID_ARRAY,
    VIEWER_ID_PARAMETER,
    IdExpression,
    IdsExpression,
    match_ids,
)
from convoca.dashboard.schemas import ReviewKind, ReviewQueue
from convoca.models.base import inline_enum
from convoca.models.communities import Community, JoinRequest, Role
from convoca.models.moderation import ModerationAction, Report
from convoca.moderation.queue import HAS_PENDING_APPEAL, IS_OPEN_REPORT
from convoca.moderation.scope import match_no_other_organizer

# One row per pending appeal, reported target and join request.
WAITING_ITEMS = union_all(
    select(
        inline_enum(ReviewKind.APPEALS).label("kind"),
        ModerationAction.community_id,
        ModerationAction.affected_user_id,
        ModerationAction.moderator_id,
    ).where(HAS_PENDING_APPEAL),
    select(
        inline_enum(ReviewKind.REPORTS).label("kind"),
        Report.community_id,
        Report.affected_user_id,
        null().label("moderator_id"),
    )
    .where(IS_OPEN_REPORT)
    .group_by(Report.community_id, Report.target_type, Report.target_id, Report.affected_user_id),
    select(
        inline_enum(ReviewKind.JOIN_REQUESTS).label("kind"),
        JoinRequest.community_id,
        null().label("affected_user_id"),
        null().label("moderator_id"),
    ),
).subquery()


def build_queue_id(moderated_ids: IdsExpression) -> ColumnElement[UUID]:
    """Return the highest of `moderated_ids` at or above the query's `Community` row, or NULL."""
    lineage: list[SQLColumnExpression[UUID]] = [
        Community.root_id,
        func.coalesce(Community.parent_id, Community.id),
        Community.id,
    ]
    return case(*((match_ids(column, moderated_ids), column) for column in lineage))


def group_waiting_items(user_id: IdExpression, community_ids: Select[UUID]) -> Subquery:
    """Count the items that need the same permission together, so that it is checked once."""
    item = WAITING_ITEMS.c
    is_own_case = item.affected_user_id.is_not_distinct_from(user_id).label("is_own_case")
    requires_organizer = or_(
        item.kind == inline_enum(ReviewKind.JOIN_REQUESTS),
        item.moderator_id.is_not_distinct_from(user_id),
    ).label("requires_organizer")
    keys = (item.kind, item.community_id, is_own_case, requires_organizer)
    return (
        select(*keys, func.count().label("item_count"))
        # Unlike IN, this condition is applied inside each part of the union, with its index.
        .where(item.community_id == any_(func.array(community_ids.scalar_subquery())))
        .group_by(*keys)
        .subquery()
    )


# Prebuilt, because an organizer's dashboard exceeds its budget when each request builds it.
@cache
def select_review_counts() -> Select[str, UUID, int]:
    queue_id = build_queue_id(bindparam("moderated_ids", type_=ID_ARRAY)).label("queue_id")
    is_organizer = build_queue_id(bindparam("organized_ids", type_=ID_ARRAY)).is_not(None)
    community_ids = select(Community.id).where(queue_id.is_not(None))
    group = group_waiting_items(VIEWER_ID_PARAMETER, community_ids).c
    return (
        select(group.kind, queue_id, func.sum(group.item_count).label("item_count"))
        .join(Community, Community.id == group.community_id)
        .where(
            or_(~group.requires_organizer, is_organizer),
            or_(~group.is_own_case, match_no_other_organizer(VIEWER_ID_PARAMETER)),
        )
        .group_by(queue_id, group.kind)
        .order_by(queue_id)
    )


async def list_review_queues(
    session: AsyncSession, *, actor: Actor, community_ids: list[UUID]
) -> list[ReviewQueue]:
    def list_ids_with_role(role: Role) -> list[UUID]:
        return [
            community_id for community_id in community_ids if actor.has_role(community_id, role)
        ]

    moderated_ids = list_ids_with_role(Role.MODERATOR)
    if not moderated_ids:
        return []
    rows = await session.execute(
        select_review_counts(),
        {
            "viewer_id": actor.id,
            "moderated_ids": moderated_ids,
            "organized_ids": list_ids_with_role(Role.ORGANIZER),
        },
    )
    queues = [
        ReviewQueue(kind=row.kind, community_id=row.queue_id, item_count=row.item_count)
        for row in rows
    ]
    return sorted(queues, key=lambda queue: list(ReviewKind).index(queue.kind))
