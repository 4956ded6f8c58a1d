from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from convoca.authorization.actor import Actor
from convoca.authorization.filters import (
    match_membership,
    match_search_words,
    select_former_member_ids,
)
from convoca.authorization.permissions import require_membership, require_role
from convoca.core.clock import get_current_time
from convoca.core.errors import NotFoundError
from convoca.core.pagination import Page, fetch_page
from convoca.models.communities import Role
from convoca.models.roster import RosterEntry
from convoca.models.users import User
from convoca.roster.access import get_roster_community
from convoca.roster.schemas import (
    OwnRosterEntry,
    OwnRosterStatus,
    RosterEntryResponse,
    RosterFilter,
    RosterQuery,
    RosterSummary,
)

INVITATION_INTERVAL = timedelta(days=7)


def match_filter(community_id: UUID, roster_filter: RosterFilter) -> ColumnElement[bool]:
    match roster_filter:
        case RosterFilter.ALL:
            return true()
        case RosterFilter.NOT_IN_APP:
            # Only a member can be linked, and there are far fewer former members than current ones.
            has_left = RosterEntry.user_id.in_(select_former_member_ids(community_id))
            return RosterEntry.user_id.is_(None) | has_left
        case RosterFilter.NO_HOUSEHOLD:
            return RosterEntry.household_id.is_(None)


def match_invitable_entries() -> ColumnElement[bool]:
    """It ignores whether an account has the address, which an organizer must not learn."""
    return and_(
        RosterEntry.email.is_not(None),
        RosterEntry.user_id.is_(None),
        or_(
            RosterEntry.invited_at.is_(None),
            RosterEntry.invited_at <= get_current_time() - INVITATION_INTERVAL,
        ),
    )


def select_entry_views() -> Select[RosterEntry, str, bool]:
    member_name = (
        select(func.coalesce(User.display_name, ""))
        .where(User.id == RosterEntry.user_id, match_membership(User.id, RosterEntry.community_id))
        .label("member_name")
    )
    return select(RosterEntry, member_name, match_invitable_entries().label("can_invite"))


def build_entry_response(
    entry: RosterEntry, member_name: str | None, can_invite: bool
) -> RosterEntryResponse:
    return RosterEntryResponse(
        id=entry.id,
        version=entry.version,
        community_id=entry.community_id,
        display_name=entry.display_name,
        household=entry.household,
        household_id=entry.household_id,
        email=entry.email,
        language=entry.language,
        sub_community_id=entry.sub_community_id,
        is_voting=entry.is_voting,
        is_designated_voter=entry.is_designated_voter,
        user_id=entry.user_id,
        member_name=member_name,
        invited_at=entry.invited_at,
        can_invite=can_invite,
    )


async def list_entries(
    session: AsyncSession, *, actor: Actor, community_id: UUID, query: RosterQuery
) -> Page[RosterEntryResponse]:
    await get_roster_community(session, actor, community_id)
    statement = select_entry_views().where(
        RosterEntry.community_id == community_id,
        match_filter(community_id, query.filter),
        match_search_words(RosterEntry.search_text, query.query),
    )
    result = await fetch_page(
        session, statement, query, sort_keys=[RosterEntry.sort_key, RosterEntry.position]
    )
    items = [build_entry_response(*row) for row in result.rows]
    return Page(items=items, next_cursor=result.next_cursor)


async def get_entry(session: AsyncSession, *, actor: Actor, entry_id: UUID) -> RosterEntryResponse:
    rows = await session.execute(select_entry_views().where(RosterEntry.id == entry_id))
    row = rows.one_or_none()
    if row is None:
        raise NotFoundError
    entry = build_entry_response(*row)
    require_role(actor, entry.community_id, Role.ORGANIZER)
    return entry


async def get_summary(session: AsyncSession, *, actor: Actor, community_id: UUID) -> RosterSummary:
    await get_roster_community(session, actor, community_id)
    is_not_in_app = match_filter(community_id, RosterFilter.NOT_IN_APP)
    counts = await session.execute(
        select(
            func.count().label("entry_count"),
            func.count(RosterEntry.household_id.distinct()).label("household_count"),
            func.count().filter(is_not_in_app).label("not_in_app_count"),
            func.count().filter(match_invitable_entries()).label("invitable_count"),
        ).where(RosterEntry.community_id == community_id)
    )
    return RosterSummary.model_validate(counts.one())


async def get_own_status(
    session: AsyncSession, *, actor: Actor, community_id: UUID
) -> OwnRosterStatus:
    require_membership(actor, community_id)
    voter = aliased(RosterEntry)
    rows = await session.execute(
        select(RosterEntry, voter.id.label("voter_id"), voter.display_name.label("voter_name"))
        .outerjoin(
            voter, (voter.household_id == RosterEntry.household_id) & voter.is_designated_voter
        )
        .where(RosterEntry.community_id == community_id, RosterEntry.user_id == actor.id)
    )
    row = rows.one_or_none()
    if row is None:
        return OwnRosterStatus(entry=None)
    entry, voter_id, voter_name = row
    return OwnRosterStatus(
        entry=OwnRosterEntry(
            id=entry.id,
            display_name=entry.display_name,
            household=entry.household,
            email=entry.email,
            language=entry.language,
            sub_community_id=entry.sub_community_id,
            is_voting=entry.is_voting,
            is_designated_voter=entry.is_designated_voter,
            has_household_voter=voter_id is not None,
            household_voter_name=voter_name,
        )
    )
