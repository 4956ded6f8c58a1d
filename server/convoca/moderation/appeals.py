from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import get_content
from convoca.core.database import get_deletable_row
from convoca.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from convoca.models.communities import Community, Role
from convoca.models.moderation import Appeal, AppealStatus, ModerationAction, ReportStatus
from convoca.models.notifications import NotificationKind
from convoca.moderation.actions import lock_action_for_decision, record_appeal_decision, undo_action
from convoca.moderation.cases import (
    close_reports,
    lock_case,
    notify_affected_user,
    notify_moderators,
    publish_case_change,
)
from convoca.moderation.replacements import find_replacement
from convoca.moderation.targets import get_target_key


def can_decide_appeal(
    actor: Actor, community: Community, action: ModerationAction, status: AppealStatus
) -> bool:
    """An organizer may uphold or reverse. A moderator may reverse another moderator's action."""
    is_first_level = status is AppealStatus.REVERSED and action.moderator_id != actor.id
    return actor.has_inherited_role(community, Role.MODERATOR if is_first_level else Role.ORGANIZER)


async def create_appeal(
    session: AsyncSession, *, actor: Actor, action_id: UUID, text: str
) -> Appeal:
    action = await get_content(session, actor, ModerationAction, action_id)
    if action.affected_user_id != actor.id:
        raise NotFoundError
    community = await get_deletable_row(session, Community, action.community_id)
    case = await lock_case(session, community, get_target_key(action))
    await session.refresh(action)
    # A moderator can replace the action while the member writes the appeal.
    action = await find_replacement(session, action) or action
    if action.appeal is not None:
        raise ConflictError(ErrorCode.ALREADY_APPEALED, f"action_id={action_id} has an appeal")
    if not action.is_reversible:
        raise ConflictError(ErrorCode.ALREADY_HANDLED, f"action_id={action_id} is not in force")

    appeal = Appeal(action_id=action.id, user_id=actor.id, text=text)
    session.add(appeal)
    await notify_moderators(session, case, NotificationKind.APPEAL_FILED, actor_id=actor.id)
    await publish_case_change(session, case)
    return appeal


async def decide_appeal(
    session: AsyncSession, *, actor: Actor, action_id: UUID, status: AppealStatus
) -> None:
    case, action = await lock_action_for_decision(session, actor, action_id)
    if not can_decide_appeal(actor, case.community, action, status):
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"status={status} requires role=organizer here")
    if action.pending_appeal is None:
        raise ConflictError(
            ErrorCode.ALREADY_HANDLED, f"action_id={action_id} has no pending appeal"
        )

    record_appeal_decision(action.pending_appeal, actor, status)
    if action.affected_user_id == actor.id:
        action.is_own_case = True
    if status is AppealStatus.REVERSED:
        await undo_action(session, actor, case, action)
        kind = NotificationKind.APPEAL_REVERSED
    else:
        if action.is_automatic:
            await close_reports(session, case, ReportStatus.ACTIONED)
        kind = NotificationKind.APPEAL_UPHELD
    await notify_affected_user(session, action, kind, actor_id=actor.id)
    await publish_case_change(session, case)
