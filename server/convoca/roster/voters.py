from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from convoca.authorization.filters import select_root_id, select_subtree_ids
from convoca.models.roster import RosterEntry


def match_roster_scope(community_id: UUID) -> ColumnElement[bool]:
    """Match a root community's whole roster, or the entries in and below a sub-community."""
    is_in_subtree = RosterEntry.sub_community_id.in_(select_subtree_ids(community_id))
    # The second condition implies the first, but only the first can use an index.
    return and_(
        RosterEntry.community_id == select_root_id(community_id),
        (RosterEntry.community_id == community_id) | is_in_subtree,
    )


def select_voting_entries(community_id: UUID) -> Select[RosterEntry]:
    return select(RosterEntry).where(match_roster_scope(community_id), RosterEntry.is_voting)


def select_designated_voters(community_id: UUID) -> Select[RosterEntry]:
    return select(RosterEntry).where(
        match_roster_scope(community_id), RosterEntry.is_designated_voter
    )


async def assign_default_voters(session: AsyncSession, scope: ColumnElement[bool]) -> None:
    """Designate the first voting entry of each household in `scope` that has no voter."""
    other = aliased(RosterEntry)
    other_takes_precedence = exists().where(
        other.household_id == RosterEntry.household_id,
        other.is_designated_voter | (other.is_voting & (other.position < RosterEntry.position)),
    )
    await session.execute(
        update(RosterEntry)
        .where(
            scope,
            RosterEntry.household_id.is_not(None),
            RosterEntry.is_voting,
            ~other_takes_precedence,
        )
        .values(is_designated_voter=True)
    )
