"""A target has at most one active hide. A moderator's hide replaces an automatic one."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.core.errors import ConflictError, ErrorCode
from convoca.models.moderation import ActionType, ModerationAction, ReportReason, ReportStatus
from convoca.models.notifications import NotificationKind
from convoca.moderation.cases import (
    Case,
    close_reports,
    find_most_reported_reason,
    notify_affected_user,
    notify_moderators,
    record_action,
    supersede_action,
)
from convoca.moderation.targets import TargetKey, get_target_key, set_target_hidden


async def load_active_hides(
    session: AsyncSession, keys: Iterable[TargetKey]
) -> dict[TargetKey, ModerationAction]:
    hides = await session.scalars(
        select(ModerationAction).where(
            match_ids(ModerationAction.target_id, [key.target_id for key in keys]),
            ModerationAction.action == ActionType.HIDE,
        )
    )
    return {get_target_key(hide): hide for hide in hides if hide.is_reversible}


async def find_active_hide(session: AsyncSession, case: Case) -> ModerationAction | None:
    return (await load_active_hides(session, [case.key])).get(case.key)


async def hide_automatically(session: AsyncSession, case: Case) -> None:
    await set_target_hidden(session, case.key, is_hidden=True)
    reason = await find_most_reported_reason(session, case)
    action = await record_action(session, case, ActionType.HIDE, moderator_id=None, reason=reason)
    await notify_affected_user(session, action, NotificationKind.CONTENT_HIDDEN, actor_id=None)
    await notify_moderators(session, case, NotificationKind.CONTENT_AUTO_HIDDEN, actor_id=None)


async def hide_target(
    session: AsyncSession, actor: Actor, case: Case, reason: ReportReason | None
) -> None:
    if case.target is None:
        raise ConflictError(ErrorCode.CONTENT_UNAVAILABLE, "the target has been deleted")
    reason = reason or await find_most_reported_reason(session, case)
    closed_count = await close_reports(session, case, ReportStatus.ACTIONED)
    earlier_hide = await find_active_hide(session, case)
    if case.target.is_hidden and earlier_hide is not None and not earlier_hide.awaits_review:
        if closed_count == 0:
            raise ConflictError(ErrorCode.ALREADY_HANDLED, "a moderator has hidden the target")
        return

    await set_target_hidden(session, case.key, is_hidden=True)
    action = await record_action(
        session, case, ActionType.HIDE, moderator_id=actor.id, reason=reason
    )
    if earlier_hide is not None:
        supersede_action(earlier_hide, action)
    await notify_affected_user(session, action, NotificationKind.CONTENT_HIDDEN, actor_id=actor.id)


async def confirm_automatic_hide(session: AsyncSession, actor: Actor, case: Case) -> None:
    hide = await find_active_hide(session, case)
    if case.target is not None and hide is not None and hide.awaits_review:
        await hide_target(session, actor, case, hide.reason)
