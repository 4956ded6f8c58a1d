"""The moderators' lists. Each covers a community and all communities below it."""

from collections import Counter
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Nullable, Select, and_, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.actor import Actor
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.models.moderation import (
    Appeal,
    AppealStatus,
    ModerationAction,
    Report,
    ReportReason,
    ReportStatus,
    TargetType,
)
from convoca.models.users import User
from convoca.moderation.comments import assign_encrypted_bodies
from convoca.moderation.hides import load_active_hides
from convoca.moderation.mute_permissions import can_mute, load_organized_communities
from convoca.moderation.reported_texts import add_reported_text, load_text_copies
from convoca.moderation.schemas import QueueCounts, ReportedItem, Target
from convoca.moderation.scope import QueueScope, load_queue_scope
from convoca.moderation.targets import TargetKey, load_targets
from convoca.users.display_names import assign_name_tags
from convoca.users.schemas import summarize_user

IS_OPEN_REPORT = Report.status == ReportStatus.OPEN
HAS_PENDING_APPEAL = ModerationAction.appeal.has(Appeal.status == AppealStatus.PENDING)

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
CASE_REASONS = select(func.array_agg(CASE_REPORT.reason)).where(IS_OPEN_IN_SAME_CASE)
CASE_NOTES = select(func.array_agg(CASE_REPORT.note)).where(IS_OPEN_IN_SAME_CASE)


class OpenCase(NamedTuple):
    """A row of `select_open_cases`."""

    community_id: UUID
    target_type: TargetType
    target_id: UUID
    reasons: list[ReportReason]
    notes: list[str]
    affected_user: User | None

    @property
    def key(self) -> TargetKey:
        return TargetKey(self.community_id, self.target_type, self.target_id)


def select_open_cases(scope: QueueScope) -> Select[*tuple[Any, ...]]:
    # A case is listed through its first open report, so that a page does not aggregate every case.
    return (
        select(
            Report.community_id,
            Report.target_type,
            Report.target_id,
            CASE_REASONS.label("reasons"),
            CASE_NOTES.label("notes"),
            Nullable(User),
        )
        .outerjoin(User, User.id == Report.affected_user_id)
        .where(IS_OPEN_REPORT, ~HAS_EARLIER_OPEN_REPORT, scope.match_decidable(Report))
    )


async def load_reported_targets(
    session: AsyncSession, keys: list[TargetKey]
) -> dict[TargetKey, Target]:
    targets = await load_targets(session, keys)
    copies = await load_text_copies(session, targets, open_only=True)
    return {key: add_reported_text(target, copies[key]) for key, target in targets.items()}


async def list_unreviewed_hide_keys(
    session: AsyncSession, targets: dict[TargetKey, Target]
) -> list[TargetKey]:
    hidden_keys = [key for key, target in targets.items() if target.is_hidden]
    hides = await load_active_hides(session, hidden_keys) if hidden_keys else {}
    return [key for key, hide in hides.items() if hide.awaits_review]


async def list_reported_items(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    community_id: UUID,
    page: PageRequest,
) -> Page[ReportedItem]:
    scope = await load_queue_scope(session, actor, community_id)
    sort_keys = [Report.created_at, Report.id]
    result = await fetch_page(
        session, select_open_cases(scope), page, sort_keys=sort_keys, descending=True
    )
    cases = [OpenCase(*row) for row in result.rows]

    targets = await load_reported_targets(session, [case.key for case in cases])
    await assign_encrypted_bodies(session, key_store, targets.values())
    unreviewed_hide_keys = await list_unreviewed_hide_keys(session, targets)
    organized_communities = await load_organized_communities(
        session, [case.affected_user.id for case in cases if case.affected_user]
    )

    def can_mute_author(case: OpenCase) -> bool:
        user = case.affected_user
        if user is None or user.deletion_requested_at is not None:
            return False
        return can_mute(actor, scope.communities[case.community_id], organized_communities[user.id])

    items = [
        ReportedItem(
            community_id=case.community_id,
            target_type=case.target_type,
            target_id=case.target_id,
            target=targets.get(case.key),
            affected_user=summarize_user(case.affected_user),
            reporter_count=len(case.reasons),
            reasons=[reason for reason, _ in Counter(sorted(case.reasons)).most_common()],
            notes=sorted(filter(None, case.notes)),
            can_mute=can_mute_author(case),
            dismissal_restores_target=case.key in unreviewed_hide_keys,
        )
        for case in cases
    ]
    users = [item.affected_user for item in items if item.affected_user]
    await assign_name_tags(session, community_id, users)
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
    result = await session.execute(
        select(reports.label("report_count"), appeals.label("appeal_count"))
    )
    return QueueCounts.model_validate(result.one())
