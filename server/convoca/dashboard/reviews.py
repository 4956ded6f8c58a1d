"""Counts the join requests, reports and appeals that wait for the viewer's decision."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    case,
    func,
    null,
    or_,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.dashboard.schemas import ReviewKind, ReviewQueue
from convoca.models.base import inline_enum
from convoca.models.communities import Community, JoinRequest, Role
from convoca.models.moderation import ModerationAction, Report
from convoca.moderation.queue import HAS_EARLIER_OPEN_REPORT, HAS_PENDING_APPEAL, IS_OPEN_REPORT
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
    ).where(IS_OPEN_REPORT, ~HAS_EARLIER_OPEN_REPORT),
    select(
        inline_enum(ReviewKind.JOIN_REQUESTS).label("kind"),
        JoinRequest.community_id,
        null().label("affected_user_id"),
        null().label("moderator_id"),
    ),
).subquery()


def build_queue_id(moderated_ids: list[UUID]) -> ColumnElement[UUID]:
    """Return the highest of `moderated_ids` at or above the query's `Community` row, or NULL."""
    lineage: list[SQLColumnExpression[UUID]] = [
        Community.root_id,
        func.coalesce(Community.parent_id, Community.id),
        Community.id,
    ]
    return case(*((match_ids(column, moderated_ids), column) for column in lineage))


def select_review_counts(
    user_id: UUID, *, moderated_ids: list[UUID], organized_ids: list[UUID]
) -> Select[str, UUID, int]:
    item = WAITING_ITEMS.c
    queue_id = build_queue_id(moderated_ids).label("queue_id")
    requires_organizer = or_(
        item.kind == ReviewKind.JOIN_REQUESTS.value, item.moderator_id.is_not_distinct_from(user_id)
    )
    return (
        select(item.kind, queue_id, func.count().label("item_count"))
        .join(Community, Community.id == item.community_id)
        .where(
            queue_id.is_not(None),
            or_(~requires_organizer, build_queue_id(organized_ids).is_not(None)),
            or_(item.affected_user_id.is_distinct_from(user_id), match_no_other_organizer(user_id)),
        )
        .group_by(queue_id, item.kind)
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
        select_review_counts(
            actor.id, moderated_ids=moderated_ids, organized_ids=list_ids_with_role(Role.ORGANIZER)
        )
    )
    queues = [
        ReviewQueue(kind=row.kind, community_id=row.queue_id, item_count=row.item_count)
        for row in rows
    ]
    return sorted(queues, key=lambda queue: list(ReviewKind).index(queue.kind))
