"""A user's answers to "Is this you?"."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.communities.admission import APPLICANT_WAS_REMOVED
from convoca.communities.members import lock_active_user, lock_community, start_membership
from convoca.core.database import get_deletable_row
from convoca.core.errors import NotFoundError
from convoca.core.locks import add_row_lock
from convoca.core.pagination import Page
from convoca.memberships.join_requests import delete_join_request
from convoca.memberships.roster_accounts import find_linked_entry, link_entry
from convoca.models.communities import Community, JoinRequest, Membership
from convoca.models.roster import RosterEntry
from convoca.roster.matches import list_matches, record_rejection, select_matching_entries
from convoca.roster.schemas import RosterMatch


def match_accessible_entries(user_id: UUID) -> ColumnElement[bool]:
    """Without an invite code, only members and applicants who were never removed are asked."""
    joined_ids = select(Membership.community_id).filter_by(user_id=user_id, ended_at=None)
    requested_ids = select(JoinRequest.community_id).where(
        JoinRequest.user_id == user_id, ~APPLICANT_WAS_REMOVED
    )
    return RosterEntry.community_id.in_(joined_ids.union_all(requested_ids))


async def list_own_matches(session: AsyncSession, *, actor: Actor) -> Page[RosterMatch]:
    matches = await list_matches(session, actor.id, match_accessible_entries(actor.id))
    return Page(items=matches, next_cursor=None)


async def lock_matching_entry(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> RosterEntry | None:
    statement = select_matching_entries(user_id).where(*conditions)
    return await session.scalar(add_row_lock(statement, RosterEntry))


async def admit_listed_user(
    session: AsyncSession, community: Community, entry: RosterEntry, user_id: UUID
) -> None:
    """Link `entry`, and admit a newcomer without approval. The caller holds `lock_memberships`."""
    await delete_join_request(session, community.id, user_id)
    await start_membership(session, community, user_id)
    await link_entry(session, entry, user_id)


async def confirm_match(session: AsyncSession, *, actor: Actor, entry_id: UUID) -> None:
    community_id = (await get_deletable_row(session, RosterEntry, entry_id)).community_id
    community = await get_deletable_row(session, Community, community_id)
    await lock_active_user(session, actor.id)
    await lock_community(session, community)
    linked_entry = await find_linked_entry(session, community_id, actor.id)
    if linked_entry and linked_entry.id == entry_id:
        return
    entry = await lock_matching_entry(
        session, actor.id, RosterEntry.id == entry_id, match_accessible_entries(actor.id)
    )
    if entry is None:
        raise NotFoundError
    await admit_listed_user(session, community, entry, actor.id)


async def reject_match(session: AsyncSession, *, actor: Actor, entry_id: UUID) -> None:
    await lock_active_user(session, actor.id)
    if await lock_matching_entry(session, actor.id, RosterEntry.id == entry_id):
        await record_rejection(session, entry_id, actor.id)
