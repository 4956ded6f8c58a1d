from sqlalchemy.ext.asyncio import AsyncSession

from convoca.models.moderation import ActionType, ModerationAction
from convoca.moderation.hides import load_active_hides
from convoca.moderation.mutes import MemberKey, find_mute_action
from convoca.moderation.targets import get_target_key


async def find_replacement(
    session: AsyncSession, action: ModerationAction
) -> ModerationAction | None:
    """Return the hide or mute that is in force instead of a superseded `action`."""
    if not action.is_superseded or action.affected_user_id is None:
        return None
    if action.action is ActionType.MUTE:
        member_key = MemberKey(action.community_id, action.affected_user_id)
        return await find_mute_action(session, member_key)
    target_key = get_target_key(action)
    return (await load_active_hides(session, [target_key])).get(target_key)
