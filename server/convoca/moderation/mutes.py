"""A member has at most one active mute per community. A new mute replaces it."""

from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.authorization.mutes import match_active_mute
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode, ForbiddenError
from convoca.models.communities import Community, Role
from convoca.models.moderation import ActionType, ModerationAction, ReportStatus
from convoca.models.notifications import NotificationKind
from convoca.moderation.cases import (
    Case,
    close_reports,
    find_most_reported_reason,
    notify_affected_user,
    record_action,
    supersede_action,
)
from convoca.moderation.hides import confirm_automatic_hide, hide_target
from convoca.moderation.mute_permissions import can_mute, load_organized_communities
from convoca.moderation.schemas import ActionCreate, CommunityMute, MemberMutes
from convoca.moderation.scope import load_queue_scope
from convoca.realtime.publisher import publish_access_change

# Equal mutes within this period are a retry, or two moderators acting at once.
DUPLICATE_PERIOD = timedelta(minutes=5)


class MemberKey(NamedTuple):
    community_id: UUID
    user_id: UUID


async def load_active_mutes(
    session: AsyncSession, keys: Collection[MemberKey]
) -> defaultdict[MemberKey, list[CommunityMute]]:
    """Map each member to the mutes in their community and its ancestors, the longest first."""
    mutes: defaultdict[MemberKey, list[CommunityMute]] = defaultdict(list)
    if not keys:
        return mutes
    rows = await session.execute(
        select(
            ModerationAction.id.label("action_id"),
            ModerationAction.community_id,
            ModerationAction.until,
            ModerationAction.affected_user_id,
            Community.id.label("affected_community_id"),
        )
        .join_from(ModerationAction, Community, match_active_mute())
        .where(
            match_ids(Community.id, {key.community_id for key in keys}),
            ModerationAction.affected_user_id.in_({key.user_id for key in keys}),
        )
        .order_by(ModerationAction.until.desc())
    )
    for row in rows:
        key = MemberKey(row.affected_community_id, row.affected_user_id)
        mutes[key].append(CommunityMute.model_validate(row))
    return mutes


async def get_member_mutes(
    session: AsyncSession, *, actor: Actor, community_id: UUID, user_id: UUID
) -> MemberMutes:
    scope = await load_queue_scope(session, actor, community_id)
    key = MemberKey(community_id, user_id)
    mutes = (await load_active_mutes(session, [key]))[key]
    action = await find_mute_action(session, key)
    return MemberMutes(
        mute=next((mute for mute in mutes if mute.community_id == community_id), None),
        inherited_mute=next((mute for mute in mutes if mute.community_id != community_id), None),
        can_unmute=action is not None and scope.can_reverse(action),
    )


async def find_mute_action(session: AsyncSession, key: MemberKey) -> ModerationAction | None:
    return await session.scalar(
        select(ModerationAction)
        .filter_by(community_id=key.community_id, affected_user_id=key.user_id)
        .join(Community, Community.id == ModerationAction.community_id)
        .where(match_active_mute())
    )


def require_replaceable(
    actor: Actor, case: Case, mute: ModerationAction, extension: timedelta
) -> None:
    is_organizer = actor.has_inherited_role(case.community, Role.ORGANIZER)
    if mute.is_upheld and extension < timedelta() and not is_organizer:
        raise ForbiddenError(
            ErrorCode.FORBIDDEN, "shortening an upheld mute requires role=organizer"
        )


async def mute_author(
    session: AsyncSession, actor: Actor, case: Case, request: ActionCreate
) -> None:
    user_id = case.affected_user_id
    if user_id is None:
        raise ConflictError(ErrorCode.CONTENT_UNAVAILABLE, "the target has no known author")
    organized_communities = await load_organized_communities(session, [user_id])
    if not can_mute(actor, case.community, organized_communities[user_id]):
        raise ForbiddenError(
            ErrorCode.CANNOT_MUTE_ORGANIZER, "a moderator cannot mute an organizer"
        )

    reason = request.reason or await find_most_reported_reason(session, case)
    closed_count = await close_reports(session, case, ReportStatus.ACTIONED)
    is_target_visible = case.target is not None and not case.target.is_hidden
    hides_target = request.action == "hide_and_mute" and is_target_visible
    if hides_target:
        await hide_target(session, actor, case, reason)
    else:
        await confirm_automatic_hide(session, actor, case)

    duration = timedelta(days=request.mute_days)
    earlier_mute = await find_mute_action(session, MemberKey(case.community.id, user_id))
    if earlier_mute is not None:
        assert earlier_mute.until is not None
        extension = get_current_time() + duration - earlier_mute.until
        if closed_count == 0 and abs(extension) < DUPLICATE_PERIOD:
            if hides_target:
                return
            raise ConflictError(ErrorCode.ALREADY_HANDLED, f"muteDays={duration.days} is in force")
        require_replaceable(actor, case, earlier_mute, extension)

    action = await record_action(
        session, case, ActionType.MUTE, moderator_id=actor.id, duration=duration
    )
    if earlier_mute is not None:
        supersede_action(earlier_mute, action)
    await notify_affected_user(session, action, NotificationKind.MEMBER_MUTED, actor_id=actor.id)
    await publish_access_change(session, case.community.id, user_id)
