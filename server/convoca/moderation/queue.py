"""The moderators' lists. Each covers a community and all communities below it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Nullable,
    and_,
    bindparam,
    exists,
    func,
    or_,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_lineage, select_subtree_ids
from convoca.authorization.permissions import get_administered_community
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.models.base import inline_enum
from convoca.models.communities import Community, Membership, Role
from convoca.models.moderation import Appeal, AppealStatus, ModerationAction, Report, ReportStatus
from convoca.models.users import User
from convoca.moderation.mute_permissions import can_mute, load_organized_communities
from convoca.moderation.reported_texts import add_reported_text, load_text_copies
from convoca.moderation.schemas import QueueCounts, ReportedItem
from convoca.moderation.targets import TargetKey, load_targets
from convoca.users.schemas import summarize_user

IS_OPEN_REPORT = Report.status == ReportStatus.OPEN
HAS_PENDING_APPEAL = ModerationAction.appeal.has(Appeal.status == AppealStatus.PENDING)

# A count, because for EXISTS the planner expects an early match and scans all memberships.
OTHER_ORGANIZER_COUNT = (
    select(func.count())
    .select_from(Membership)
    .where(
        match_lineage(Membership.community_id),
        Membership.role == inline_enum(Role.ORGANIZER),
        Membership.ended_at.is_(None),
        Membership.user_id != bindparam("actor_id"),
    )
    .scalar_subquery()
)
SUBTREE_COMMUNITIES = select(Community, OTHER_ORGANIZER_COUNT > 0).where(
    Community.id.in_(select_subtree_ids(bindparam("community_id")))
)

CASE_REPORT = aliased(Report)
IS_OPEN_IN_SAME_CASE = and_(
    CASE_REPORT.community_id == Report.community_id,
    CASE_REPORT.target_type == Report.target_type,
    CASE_REPORT.target_id == Report.target_id,
    CASE_REPORT.status == ReportStatus.OPEN,
)
HAS_EARLIER_OPEN_REPORT = exists().where(
    IS_OPEN_IN_SAME_CASE,
    tuple_(CASE_REPORT.created_at, CASE_REPORT.id) < tuple_(Report.created_at, Report.id),
)
# A case is listed through its first open report, so that a page does not aggregate every case.
OPEN_CASES = (
    select(
        Report.community_id,
        Report.target_type,
        Report.target_id,
        select(func.array_agg(CASE_REPORT.reason)).where(IS_OPEN_IN_SAME_CASE).scalar_subquery(),
        select(func.array_agg(CASE_REPORT.note)).where(IS_OPEN_IN_SAME_CASE).scalar_subquery(),
        Nullable(User),
    )
    .outerjoin(User, User.id == Report.affected_user_id)
    .where(IS_OPEN_REPORT, ~HAS_EARLIER_OPEN_REPORT)
)


@dataclass(frozen=True)
class QueueScope:
    actor: Actor
    communities: dict[UUID, Community]
    # The communities whose sole organizer is the actor, who may then decide their own case.
    own_case_community_ids: set[UUID]

    def match_decidable(self, model: type[Report | ModerationAction]) -> ColumnElement[bool]:
        return and_(
            model.community_id.in_(self.communities),
            or_(
                model.affected_user_id.is_distinct_from(self.actor.id),
                model.community_id.in_(self.own_case_community_ids),
            ),
        )

    def can_decide(self, action: ModerationAction) -> bool:
        if action.affected_user_id == self.actor.id:
            return action.community_id in self.own_case_community_ids
        return action.community_id in self.communities


async def load_queue_scope(session: AsyncSession, actor: Actor, community_id: UUID) -> QueueScope:
    result = await session.execute(
        SUBTREE_COMMUNITIES, {"community_id": community_id, "actor_id": actor.id}
    )
    rows = result.all()
    # Finds the community among the loaded rows, without another query.
    await get_administered_community(session, actor, community_id, Role.MODERATOR)
    return QueueScope(
        actor=actor,
        communities={community.id: community for community, _ in rows},
        own_case_community_ids={community.id for community, has_other in rows if not has_other},
    )


async def list_reported_items(
    session: AsyncSession, *, actor: Actor, community_id: UUID, page: PageRequest
) -> Page[ReportedItem]:
    scope = await load_queue_scope(session, actor, community_id)
    statement = OPEN_CASES.where(scope.match_decidable(Report))
    sort_keys = [Report.created_at, Report.id]
    result = await fetch_page(session, statement, page, sort_keys=sort_keys, descending=True)

    current_targets = await load_targets(session, [TargetKey(*row[:3]) for row in result.rows])
    copies = await load_text_copies(session, current_targets, open_only=True)
    targets = {
        key: add_reported_text(target, copies[key]) for key, target in current_targets.items()
    }
    organized_communities = await load_organized_communities(
        session, [user.id for *_, user in result.rows if user is not None]
    )
    items = [
        ReportedItem(
            community_id=case_community_id,
            target_type=target_type,
            target_id=target_id,
            target=targets.get(TargetKey(case_community_id, target_type, target_id)),
            affected_user=summarize_user(affected_user),
            reporter_count=len(reasons),
            reasons=sorted(set(reasons)),
            notes=sorted(filter(None, notes)),
            can_mute=affected_user is not None
            and affected_user.deletion_requested_at is None
            and can_mute(
                actor, scope.communities[case_community_id], organized_communities[affected_user.id]
            ),
        )
        for case_community_id, target_type, target_id, reasons, notes, affected_user in result.rows
    ]
    return Page(items=items, next_cursor=result.next_cursor)


async def count_queue_items(
    session: AsyncSession, *, actor: Actor, community_id: UUID
) -> QueueCounts:
    scope = await load_queue_scope(session, actor, community_id)
    cases = (
        select(Report.community_id, Report.target_type, Report.target_id)
        .where(IS_OPEN_REPORT, scope.match_decidable(Report))
        .distinct()
    )
    reports = select(func.count()).select_from(cases.subquery())
    appeals = (
        select(func.count())
        .select_from(ModerationAction)
        .where(HAS_PENDING_APPEAL, scope.match_decidable(ModerationAction))
    )
    result = await session.execute(select(reports.scalar_subquery(), appeals.scalar_subquery()))
    report_count, appeal_count = result.one()
    return QueueCounts(report_count=report_count, appeal_count=appeal_count)
