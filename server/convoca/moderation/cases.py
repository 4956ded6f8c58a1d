"""A case is one target with its reports and actions."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import select_role_holder_ids
from convoca.authorization.permissions import get_administered_community
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.core.locks import LockScope, acquire_lock, prevent_deletion
from convoca.memberships.service import is_last_organizer
from convoca.models.communities import Community, Membership, Role
from convoca.models.moderation import (
    ActionType,
    ModerationAction,
    Report,
    ReportReason,
    ReportStatus,
)
from convoca.models.notifications import NotificationKind
from convoca.moderation.reported_texts import erase_reported_texts
from convoca.moderation.schemas import Target
from convoca.moderation.targets import TargetKey, find_target
from convoca.notifications.service import create_notifications
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


@dataclass(frozen=True)
class Case:
    key: TargetKey
    community: Community
    # None if the item has been deleted or the user has left.
    target: Target | None
    affected_user_id: UUID | None


async def lock_case(session: AsyncSession, community: Community, key: TargetKey) -> Case:
    # One lock per community, because a mute in one case replaces the mute of another case.
    await acquire_lock(session, LockScope.MODERATION, community.id)
    await prevent_deletion(session, Community, community.id)
    if target := await find_target(session, key):
        return Case(key, community, target, target.author.id if target.author else None)

    earlier_records = (
        select(Report.affected_user_id)
        .filter_by(**key._asdict())
        .union(select(ModerationAction.affected_user_id).filter_by(**key._asdict()))
    )
    record = (await session.execute(earlier_records)).first()
    if record is None:
        raise NotFoundError
    return Case(key, community, None, record.affected_user_id)


async def lock_case_for_decision(session: AsyncSession, actor: Actor, key: TargetKey) -> Case:
    community = await get_administered_community(session, actor, key.community_id, Role.MODERATOR)
    case = await lock_case(session, community, key)
    if case.affected_user_id == actor.id and not await is_last_organizer(
        session, community, actor.id
    ):
        raise ConflictError(ErrorCode.OWN_CASE, "only a sole organizer may decide their own case")
    return case


async def record_action(
    session: AsyncSession,
    case: Case,
    action_type: ActionType,
    *,
    moderator_id: UUID | None,
    reason: ReportReason | None = None,
    duration: timedelta | None = None,
) -> ModerationAction:
    """Add an action to the history. `moderator_id=None` records an automatic one."""
    now = get_current_time()
    action = ModerationAction(
        **case.key._asdict(),
        action=action_type,
        moderator_id=moderator_id,
        affected_user_id=case.affected_user_id,
        is_automatic=moderator_id is None,
        is_own_case=moderator_id is not None and moderator_id == case.affected_user_id,
        reason=reason,
        until=now + duration if duration else None,
        created_at=now,
    )
    session.add(action)
    await session.flush()
    return action


def supersede_action(action: ModerationAction, replacement: ModerationAction) -> None:
    action.is_superseded = True
    if action.pending_appeal is not None:
        action.pending_appeal.action_id = replacement.id


async def find_most_reported_reason(session: AsyncSession, case: Case) -> ReportReason | None:
    return await session.scalar(
        select(Report.reason)
        .filter_by(**case.key._asdict(), status=ReportStatus.OPEN)
        .group_by(Report.reason)
        .order_by(func.count().desc(), Report.reason)
    )


async def close_reports(session: AsyncSession, case: Case, status: ReportStatus) -> int:
    result = await session.scalars(
        update(Report)
        .filter_by(**case.key._asdict(), status=ReportStatus.OPEN)
        .values(status=status)
        .returning(Report.id)
    )
    report_ids = result.all()
    if status is ReportStatus.DISMISSED:
        await erase_reported_texts(session, Report.id.in_(report_ids))
    return len(report_ids)


async def find_excluded_user_id(session: AsyncSession, case: Case) -> UUID | None:
    """Return the affected user, unless they are the sole organizer and so decide the case."""
    user_id = case.affected_user_id
    if user_id is None or await is_last_organizer(session, case.community, user_id):
        return None
    return user_id


async def publish_case_change(session: AsyncSession, case: Case) -> None:
    await publish_event(
        session,
        RealtimeEventType.MODERATION_CHANGED,
        case.community.id,
        case.community.id,
        excluded_user_id=await find_excluded_user_id(session, case),
    )


async def notify_moderators(
    session: AsyncSession, case: Case, kind: NotificationKind, *, actor_id: UUID | None
) -> None:
    moderator_ids = select_role_holder_ids(case.community, Role.MODERATOR)
    if excluded_id := await find_excluded_user_id(session, case):
        moderator_ids = moderator_ids.where(Membership.user_id != excluded_id)
    # Sent in the root, because an ancestor's moderator need not be in the case's community.
    await create_notifications(
        session,
        kind,
        case.community.root_id,
        case.community.id,
        actor_id=actor_id,
        recipient_ids=moderator_ids,
    )


async def notify_affected_user(
    session: AsyncSession,
    action: ModerationAction,
    kind: NotificationKind,
    *,
    actor_id: UUID | None,
) -> None:
    if action.affected_user_id is not None:
        await create_notifications(
            session,
            kind,
            action.community_id,
            action.id,
            actor_id=actor_id,
            recipient_ids=[action.affected_user_id],
        )
