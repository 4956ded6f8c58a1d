from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.clock import get_current_time
from convoca.core.database import get_deletable_row
from convoca.core.errors import ConflictError, ErrorCode, ForbiddenError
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
    publish_case_change,
    record_action,
)
from convoca.moderation.hides import find_active_hide, hide_target
from convoca.moderation.mutes import mute_author
from convoca.moderation.schemas import ActionCreate
from convoca.moderation.targets import get_target_key, set_target_hidden
from convoca.realtime.publisher import publish_access_change


def record_appeal_decision(appeal: Appeal, actor: Actor, status: AppealStatus) -> None:
    appeal.status = status
    appeal.decided_by = actor.id
    appeal.decided_at = get_current_time()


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
        if case.target is not None:
            await record_action(session, case, ActionType.RESTORE, moderator_id=actor.id)

    action.reversed_at = get_current_time()
    if action.pending_appeal is not None:
        record_appeal_decision(action.pending_appeal, actor, AppealStatus.REVERSED)


def choose_reversal_notification(case: Case, action: ModerationAction) -> NotificationKind | None:
    if action.action is ActionType.MUTE:
        return NotificationKind.MEMBER_UNMUTED
    if case.target is not None:
        return NotificationKind.CONTENT_RESTORED
    # A deleted target is not restored, so only an appellant is waiting for news.
    return NotificationKind.APPEAL_REVERSED if action.pending_appeal else None


async def undo_action_and_notify(
    session: AsyncSession, actor: Actor, case: Case, action: ModerationAction
) -> None:
    kind = choose_reversal_notification(case, action)
    await undo_action(session, actor, case, action)
    if kind is not None:
        await notify_affected_user(session, action, kind, actor_id=actor.id)


async def dismiss_reports(session: AsyncSession, actor: Actor, case: Case) -> None:
    if await close_reports(session, case, ReportStatus.DISMISSED) == 0:
        raise ConflictError(ErrorCode.ALREADY_HANDLED, "the target has no open reports")

    await record_action(session, case, ActionType.DISMISS, moderator_id=actor.id)
    hide = await find_active_hide(session, case)
    if hide is not None and hide.awaits_review:
        await undo_action_and_notify(session, actor, case, hide)


async def create_action(session: AsyncSession, *, actor: Actor, request: ActionCreate) -> None:
    case = await lock_case_for_decision(session, actor, get_target_key(request))
    match request.action:
        case "dismiss":
            await dismiss_reports(session, actor, case)
        case "hide":
            await hide_target(session, actor, case, request.reason)
        case "mute" | "hide_and_mute":
            await mute_author(session, actor, case, request)
    await publish_case_change(session, case)


async def lock_action_for_decision(
    session: AsyncSession, actor: Actor, action_id: UUID
) -> tuple[Case, ModerationAction]:
    action = await get_deletable_row(session, ModerationAction, action_id)
    case = await lock_case_for_decision(session, actor, get_target_key(action))
    return case, await session.get_one(ModerationAction, action_id, populate_existing=True)


async def reverse_action(session: AsyncSession, *, actor: Actor, action_id: UUID) -> None:
    case, action = await lock_action_for_decision(session, actor, action_id)
    if not action.is_reversible:
        raise ConflictError(ErrorCode.ALREADY_HANDLED, f"action_id={action_id} is not in force")
    if action.appeal is not None and not actor.has_inherited_role(case.community, Role.ORGANIZER):
        raise ForbiddenError(ErrorCode.FORBIDDEN, "an appealed action requires role=organizer")

    await undo_action_and_notify(session, actor, case, action)
    await publish_case_change(session, case)
