from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.actor import Actor
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.models.moderation import ActionType, Appeal, AppealStatus, ModerationAction, TargetType
from convoca.moderation.appeals import can_decide_appeal
from convoca.moderation.comments import assign_encrypted_bodies
from convoca.moderation.mutes import MemberKey, load_active_mutes
from convoca.moderation.replacements import find_replacement
from convoca.moderation.reported_texts import TextCopy, add_reported_text, load_text_copies
from convoca.moderation.schemas import (
    ActionResponse,
    AppealResponse,
    AppealRestriction,
    CommunityMute,
    OwnActionQuery,
    Target,
)
from convoca.moderation.scope import QueueScope, load_queue_scope
from convoca.moderation.targets import TargetKey, get_target_key, load_targets
from convoca.users.display_names import assign_name_tags
from convoca.users.schemas import UserSummary, summarize_user

APPEALED_ACTIONS = (
    select(ModerationAction)
    .join(ModerationAction.appeal)
    .options(contains_eager(ModerationAction.appeal))
    .where(Appeal.status == AppealStatus.PENDING)
)


def can_see_target(actor: Actor, action: ModerationAction) -> bool:
    """A moderator outside the community reads its content only while a decision is possible."""
    if actor.is_member(action.community_id) or action.target_type is TargetType.USER:
        return True
    return action.is_open_to_decision


def find_action_target(
    action: ModerationAction,
    targets: dict[TargetKey, Target],
    copies: defaultdict[TargetKey, list[TextCopy]],
) -> Target | None:
    key = get_target_key(action)
    if key not in targets:
        return None
    # The text of a later report would tell the affected user about that report.
    earlier_copies = [copy for copy in copies[key] if copy.reported_at <= action.created_at]
    return add_reported_text(targets[key], earlier_copies)


def find_appeal_restriction(
    scope: QueueScope, action: ModerationAction
) -> AppealRestriction | None:
    community = scope.communities[action.community_id]
    if not scope.can_decide(action):
        return AppealRestriction.OWN_CASE
    if not can_decide_appeal(scope.actor, community, action, AppealStatus.REVERSED):
        return AppealRestriction.OWN_DECISION
    if not can_decide_appeal(scope.actor, community, action, AppealStatus.UPHELD):
        return AppealRestriction.UPHOLDING_REQUIRES_ORGANIZER
    return None


async def load_other_mutes(
    session: AsyncSession, actions: list[ModerationAction]
) -> dict[UUID, CommunityMute | None]:
    """Map the id of each mute in `actions` to the longest other one that applies to its member."""
    keys = {
        action.id: MemberKey(action.community_id, action.affected_user_id)
        for action in actions
        if action.action is ActionType.MUTE and action.affected_user_id is not None
    }
    mutes = await load_active_mutes(session, keys.values())
    return {
        action_id: next((mute for mute in mutes[key] if mute.action_id != action_id), None)
        for action_id, key in keys.items()
    }


def build_action_response(
    scope: QueueScope,
    action: ModerationAction,
    target: Target | None,
    other_mute: CommunityMute | None,
) -> ActionResponse:
    is_moderator_view = action.community_id in scope.communities
    is_affected = action.affected_user_id == scope.actor.id
    awaits_decision = is_moderator_view and action.pending_appeal is not None
    restriction = find_appeal_restriction(scope, action) if awaits_decision else None
    return ActionResponse(
        id=action.id,
        community_id=action.community_id,
        action=action.action,
        target_type=action.target_type,
        target_id=action.target_id,
        target=target if can_see_target(scope.actor, action) else None,
        affected_user=summarize_user(action.affected_user),
        moderator=summarize_user(action.moderator) if is_moderator_view else None,
        is_automatic=action.is_automatic,
        is_own_case=action.is_own_case,
        is_superseded=action.is_superseded,
        reason=action.reason,
        until=action.until,
        other_mute=other_mute,
        created_at=action.created_at,
        reversed_at=action.reversed_at,
        appeal=AppealResponse.model_validate(action.appeal) if action.appeal else None,
        appeal_restriction=restriction,
        can_appeal=is_affected and action.is_reversible and action.appeal is None,
        can_reverse=scope.can_reverse(action),
        can_uphold_appeal=awaits_decision and restriction is None,
        can_reverse_appeal=awaits_decision
        and restriction in (None, AppealRestriction.UPHOLDING_REQUIRES_ORGANIZER),
    )


async def fetch_actions(
    session: AsyncSession, scope: QueueScope, page: PageRequest, statement: Select[ModerationAction]
) -> Page[ActionResponse]:
    result = await fetch_page(
        session,
        statement,
        page,
        sort_keys=[ModerationAction.created_at, ModerationAction.id],
        descending=True,
    )
    actions = [action for (action,) in result.rows]
    targets = await load_targets(session, map(get_target_key, actions))
    copies = await load_text_copies(session, targets)
    other_mutes = await load_other_mutes(session, actions)
    items = [
        build_action_response(
            scope, action, find_action_target(action, targets, copies), other_mutes.get(action.id)
        )
        for action in actions
    ]
    return Page(items=items, next_cursor=result.next_cursor)


def list_named_users(actions: list[ActionResponse]) -> list[UserSummary]:
    return [user for action in actions for user in (action.affected_user, action.moderator) if user]


async def list_actions(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    community_id: UUID,
    page: PageRequest,
) -> Page[ActionResponse]:
    scope = await load_queue_scope(session, actor, community_id)
    statement = select(ModerationAction).where(ModerationAction.community_id.in_(scope.communities))
    actions = await fetch_actions(session, scope, page, statement)
    targets = [action.target for action in actions.items if action.target]
    await assign_encrypted_bodies(session, key_store, targets)
    await assign_name_tags(session, community_id, list_named_users(actions.items))
    return actions


async def list_appealed_actions(
    session: AsyncSession, *, actor: Actor, community_id: UUID, page: PageRequest
) -> Page[ActionResponse]:
    scope = await load_queue_scope(session, actor, community_id)
    statement = APPEALED_ACTIONS.where(scope.match_decidable(ModerationAction))
    actions = await fetch_actions(session, scope, page, statement)
    await assign_name_tags(session, community_id, list_named_users(actions.items))
    return actions


async def match_referenced_actions(session: AsyncSession, ref_id: UUID) -> ColumnElement[bool]:
    action = await session.get(ModerationAction, ref_id)
    replacement = await find_replacement(session, action) if action else None
    action_ids = [ref_id, replacement.id] if replacement else [ref_id]
    return or_(ModerationAction.id.in_(action_ids), ModerationAction.target_id == ref_id)


async def list_own_actions(
    session: AsyncSession, *, actor: Actor, query: OwnActionQuery
) -> Page[ActionResponse]:
    """List the hides and mutes that affect the actor."""
    conditions = [
        ModerationAction.affected_user_id == actor.id,
        ModerationAction.community_id.in_(actor.community_ids),
        ModerationAction.action.in_([ActionType.HIDE, ActionType.MUTE]),
    ]
    if query.ref_id is not None:
        conditions.append(await match_referenced_actions(session, query.ref_id))
    empty_scope = QueueScope(actor=actor, communities={}, own_case_community_ids=set())
    return await fetch_actions(
        session, empty_scope, query, select(ModerationAction).where(*conditions)
    )
