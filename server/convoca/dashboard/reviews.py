"""Counts the join requests, reports and appeals that wait for the viewer's decision."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.dashboard.schemas import ReviewKind, ReviewQueue
from convoca.models.base import inline_enum
from convoca.models.communities import Community, JoinRequest, Role
from convoca.models.moderation import ModerationAction, Report
from convoca.moderation.queue import HAS_EARLIER_OPEN_REPORT, HAS_PENDING_APPEAL, IS_OPEN_REPORT
from convoca.moderation.scope import match_no_other_organizer


def build_queue_id(community_ids: list[UUID]) -> ColumnElement[UUID]:
    """Return the highest of `community_ids` at or above the query's `Community` row, or NULL."""
    lineage = [Community.root_id, Community.parent_id, Community.id]
    return case(*((column.in_(community_ids), column) for column in lineage))


def select_decidable_items(
    kind: ReviewKind,
    model: type[Report | ModerationAction],
    actor: Actor,
    moderated_ids: list[UUID],
) -> Select[str, UUID]:
    queue_id = build_queue_id(moderated_ids)
    return (
        select(inline_enum(kind).label("kind"), queue_id.label("queue_id"))
        .join_from(model, Community, Community.id == model.community_id)
        .where(
            queue_id.is_not(None),
            or_(
                model.affected_user_id.is_distinct_from(actor.id),
                match_no_other_organizer(actor.id),
            ),
        )
    )


async def list_review_queues(
    session: AsyncSession, *, actor: Actor, community_ids: list[UUID]
) -> list[ReviewQueue]:
    moderated_ids = [
        community_id
        for community_id in community_ids
        if actor.has_role(community_id, Role.MODERATOR)
    ]
    organized_ids = [
        community_id
        for community_id in community_ids
        if actor.has_role(community_id, Role.ORGANIZER)
    ]
    if not moderated_ids:
        return []

    join_requests = select(
        inline_enum(ReviewKind.JOIN_REQUESTS).label("kind"),
        JoinRequest.community_id.label("queue_id"),
    ).where(match_ids(JoinRequest.community_id, organized_ids))
    reports = select_decidable_items(ReviewKind.REPORTS, Report, actor, moderated_ids).where(
        IS_OPEN_REPORT, ~HAS_EARLIER_OPEN_REPORT
    )
    appeals = select_decidable_items(
        ReviewKind.APPEALS, ModerationAction, actor, moderated_ids
    ).where(
        HAS_PENDING_APPEAL,
        # Only an organizer decides the appeal of their own action.
        or_(
            ModerationAction.moderator_id.is_distinct_from(actor.id),
            build_queue_id(organized_ids).is_not(None),
        ),
    )
    items = union_all(join_requests, reports, appeals).subquery()
    rows = await session.execute(
        select(
            items.c.kind, items.c.queue_id.label("community_id"), func.count().label("item_count")
        )
        .group_by(items.c.queue_id, items.c.kind)
        .order_by(items.c.queue_id)
    )
    queues = [ReviewQueue.model_validate(row) for row in rows]
    return sorted(queues, key=lambda queue: list(ReviewKind).index(queue.kind))
