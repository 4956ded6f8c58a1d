from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.rate_limits import (
    JOINS_PER_USER,
    WRONG_INVITE_CODES_PER_USER,
    consume_attempt,
    decrement_attempt_count,
)
from convoca.communities.members import (
    find_latest_membership,
    lock_active_user,
    lock_community,
    start_membership,
)
from convoca.core.clock import get_current_time
from convoca.core.errors import ErrorCode, NotFoundError
from convoca.core.text import normalize_code
from convoca.memberships.join_requests import create_join_request, delete_join_request
from convoca.memberships.roster_matches import admit_listed_user
from convoca.memberships.schemas import Invite, InviteAcceptance, JoinStatus
from convoca.models.communities import Community, JoinRequest
from convoca.models.roster import RosterEntry
from convoca.roster.matches import list_matches


async def get_invited_community(session: AsyncSession, actor: Actor, code: str) -> Community:
    # Counting before the lookup, and not counting a valid code, also limits concurrent guesses.
    await consume_attempt(session, WRONG_INVITE_CODES_PER_USER, actor.id)
    community = await session.scalar(
        select(Community).where(
            Community.invite_code == normalize_code(code),
            Community.invite_expires_at > get_current_time(),
        )
    )
    if community is None:
        # Raising rolls the transaction back, so the failed attempt is committed first.
        await session.commit()
        raise NotFoundError(ErrorCode.INVALID_CODE)
    await decrement_attempt_count(session, WRONG_INVITE_CODES_PER_USER, actor.id)
    return community


async def build_invite(session: AsyncSession, community: Community, user_id: UUID) -> Invite:
    membership = await find_latest_membership(session, community.id, user_id)
    was_removed = bool(membership and membership.was_removed)
    requires_approval = community.requires_approval or was_removed
    join_request = await session.get(JoinRequest, (community.id, user_id))
    if membership is not None and membership.ended_at is None:
        status = JoinStatus.MEMBER
    elif requires_approval and join_request is not None:
        status = JoinStatus.PENDING
    else:
        status = JoinStatus.NOT_MEMBER
    in_community = RosterEntry.community_id == community.id
    return Invite(
        id=community.id,
        name=community.name,
        description=community.description,
        member_count=community.member_count,
        requires_approval=requires_approval,
        join_question=community.join_question if requires_approval else "",
        status=status,
        roster_matches=[] if was_removed else await list_matches(session, user_id, in_community),
    )


async def preview_invite(session: AsyncSession, *, actor: Actor, code: str) -> Invite:
    return await build_invite(session, await get_invited_community(session, actor, code), actor.id)


async def accept_invite(
    session: AsyncSession, *, actor: Actor, code: str, request: InviteAcceptance
) -> Invite:
    community = await get_invited_community(session, actor, code)
    await consume_attempt(session, JOINS_PER_USER, actor.id)
    await lock_active_user(session, actor.id)
    await lock_community(session, community)
    invite = await build_invite(session, community, actor.id)

    if any(match.entry_id == request.roster_entry_id for match in invite.roster_matches):
        entry = await session.get_one(RosterEntry, request.roster_entry_id)
        await admit_listed_user(session, community, entry, actor.id)
    elif invite.status is not JoinStatus.NOT_MEMBER:
        return invite
    elif invite.requires_approval:
        await create_join_request(session, community, actor.id, request.answer)
    else:
        await delete_join_request(session, community.id, actor.id)
        await start_membership(session, community, actor.id)
    return await build_invite(session, community, actor.id)
