from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from convoca.models.communities import Role
from convoca.models.moderation import (
    ActionType,
    Appeal,
    AppealStatus,
    ModerationAction,
    ReportStatus,
)
from convoca.models.notifications import NotificationKind
from convoca.moderation.cases import (
    Case,
    close_reports,
    lock_case_for_decision,
    notify_affected_user,
    record_action,
)
from convoca.moderation.mute_permissions import can_mute, load_organized_communities
from convoca.moderation.schemas import ActionCreate
from convoca.moderation.targets import get_target_key, set_target_hidden
from convoca.realtime.publisher import publish_access_change


def record_appeal_decision(appeal: Appeal, actor: Actor, status: AppealStatus) -> None:
    appeal.status = status
    appeal.decided_by = actor.id
    appeal.decided_at = get_current_time()


async def list_active_actions(
    session: AsyncSession, case: Case, action_type: ActionType
) -> list[ModerationAction]:
    actions = await session.scalars(
        select(ModerationAction).filter_by(**case.key._asdict(), action=action_type)
    )
    return [action for action in actions if action.is_reversible]


async def find_active_hide(session: AsyncSession, case: Case) -> ModerationAction | None:
    hides = await list_active_actions(session, case, ActionType.HIDE)
    return hides[0] if hides else None


async def undo_action(
    session: AsyncSession, actor: Actor, case: Case, action: ModerationAction
) -> None:
    if action.action is ActionType.MUTE:
        await record_action(session, case, ActionType.UNMUTE, moderator_id=actor.id)
        if case.affected_user_id is not None:
            await publish_access_change(session, case.community.id, case.affected_user_id)
    else:
        await set_target_hidden(session, case.key, is_hidden=False)
        await close_reports(session, case, ReportStatus.DISMISSED)
        await record_action(session, case, ActionType.RESTORE, moderator_id=actor.id)

    action.reversed_at = get_current_time()
    if action.pending_appeal is not None:
        record_appeal_decision(action.pending_appeal, actor, AppealStatus.REVERSED)


async def dismiss_reports(session: AsyncSession, actor: Actor, case: Case) -> None:
    if await close_reports(session, case, ReportStatus.DISMISSED) == 0:
        raise ConflictError(ErrorCode.ALREADY_HANDLED, "the target has no open reports")

    await record_action(session, case, ActionType.DISMISS, moderator_id=actor.id)
    hide = await find_active_hide(session, case)
    if hide is not None and hide.awaits_review:
        await undo_action(session, actor, case, hide)
        await notify_affected_user(
            session, hide, NotificationKind.CONTENT_RESTORED, actor_id=actor.id
        )


async def hide_target(session: AsyncSession, actor: Actor, case: Case) -> None:
    if case.target is None:
        raise ConflictError(ErrorCode.CONTENT_UNAVAILABLE, "the target has been deleted")
    closed_count = await close_reports(session, case, ReportStatus.ACTIONED)
    earlier_hide = await find_active_hide(session, case)
    if case.target.is_hidden and earlier_hide is not None and not earlier_hide.awaits_review:
        if closed_count == 0:
            raise ConflictError(ErrorCode.ALREADY_HANDLED, "a moderator has hidden the target")
        return

    await set_target_hidden(session, case.key, is_hidden=True)
    action = await record_action(session, case, ActionType.HIDE, moderator_id=actor.id)
    if earlier_hide is not None:
        earlier_hide.is_superseded = True
        if earlier_hide.pending_appeal is not None:
            earlier_hide.pending_appeal.action_id = action.id
    await notify_affected_user(session, action, NotificationKind.CONTENT_HIDDEN, actor_id=actor.id)


async def mute_author(session: AsyncSession, actor: Actor, case: Case, duration: timedelta) -> None:
    if case.affected_user_id is None:
        raise ConflictError(ErrorCode.CONTENT_UNAVAILABLE, "the author's account has been deleted")
    organized_communities = await load_organized_communities(session, [case.affected_user_id])
    if not can_mute(actor, case.community, organized_communities[case.affected_user_id]):
        raise ForbiddenError(
            ErrorCode.CANNOT_MUTE_ORGANIZER, "a moderator cannot mute an organizer"
        )

    closed_count = await close_reports(session, case, ReportStatus.ACTIONED)
    mutes = await list_active_actions(session, case, ActionType.MUTE)
    if closed_count == 0 and any(mute.until == mute.created_at + duration for mute in mutes):
        raise ConflictError(ErrorCode.ALREADY_HANDLED, f"muteDays={duration.days} is in force")

    action = await record_action(
        session, case, ActionType.MUTE, moderator_id=actor.id, duration=duration
    )
    await notify_affected_user(session, action, NotificationKind.MEMBER_MUTED, actor_id=actor.id)
    await publish_access_change(session, case.community.id, case.affected_user_id)


async def create_action(session: AsyncSession, *, actor: Actor, request: ActionCreate) -> None:
    case = await lock_case_for_decision(session, actor, get_target_key(request))
    match request.action:
        case "dismiss":
            await dismiss_reports(session, actor, case)
        case "hide":
            await hide_target(session, actor, case)
        case "mute":
            await mute_author(session, actor, case, timedelta(days=request.mute_days))


async def lock_action_for_decision(
    session: AsyncSession, actor: Actor, action_id: UUID
) -> tuple[Case, ModerationAction]:
    action = await session.get(ModerationAction, action_id)
    if action is None:
        raise NotFoundError
    case = await lock_case_for_decision(session, actor, get_target_key(action))
    return case, await session.get_one(ModerationAction, action_id, populate_existing=True)


async def reverse_action(session: AsyncSession, *, actor: Actor, action_id: UUID) -> None:
    case, action = await lock_action_for_decision(session, actor, action_id)
    if not action.is_reversible:
        raise ConflictError(ErrorCode.ALREADY_HANDLED, f"action_id={action_id} is not in force")
    if action.appeal is not None and not actor.has_inherited_role(case.community, Role.ORGANIZER):
        raise ForbiddenError(ErrorCode.FORBIDDEN, "an appealed action requires role=organizer")

    await undo_action(session, actor, case, action)
    is_mute = action.action is ActionType.MUTE
    kind = NotificationKind.MEMBER_UNMUTED if is_mute else NotificationKind.CONTENT_RESTORED
    await notify_affected_user(session, action, kind, actor_id=actor.id)
