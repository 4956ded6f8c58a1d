"""Decides who can vote in a poll."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, insert, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import require_role
from convoca.core.database import count_rows, get_deletable_row
from convoca.core.locks import LockScope, acquire_lock
from convoca.models.communities import Community, Membership, Role
from convoca.models.polls import Poll
from convoca.models.roster import RosterEntry
from convoca.models.voters import Electorate, EligibleVoter
from convoca.polls.schemas import ElectorateSizes
from convoca.roster.voters import select_designated_voters, select_voting_entries

# Its columns are named like those of `EligibleVoter`, without `poll_id`.
VoterSelection = Select[*tuple[Any, ...]]


def select_members_at_opening(poll: Poll) -> VoterSelection:
    return select(Membership.user_id, Membership.user_id.label("caster_id")).where(
        Membership.community_id == poll.community_id,
        Membership.joined_at <= poll.opens_at,
        or_(Membership.ended_at.is_(None), Membership.ended_at > poll.opens_at),
    )


def select_entries_at_opening(poll: Poll, entries: Select[RosterEntry]) -> VoterSelection:
    return entries.where(RosterEntry.created_at <= poll.opens_at).with_only_columns(
        RosterEntry.id.label("roster_entry_id"),
        RosterEntry.user_id,
        RosterEntry.user_id.label("caster_id"),
    )


def select_electorate(poll: Poll) -> VoterSelection:
    match poll.electorate:
        case Electorate.MEMBERS:
            return select_members_at_opening(poll)
        case Electorate.ROSTER:
            return select_entries_at_opening(poll, select_voting_entries(poll.community_id))
        case Electorate.HOUSEHOLDS:
            return select_entries_at_opening(poll, select_designated_voters(poll.community_id))


async def store_voters(session: AsyncSession, poll: Poll, voters: VoterSelection) -> None:
    if poll.electorate is not Electorate.MEMBERS:
        # Otherwise a concurrent link would neither be read here nor find these voters.
        community = await get_deletable_row(session, Community, poll.community_id)
        await acquire_lock(session, LockScope.VOTER_ACCOUNTS, community.root_id, shared=True)
    rows = voters.add_columns(literal(poll.id).label("poll_id"))
    await session.execute(insert(EligibleVoter).from_select(rows.selected_columns.keys(), rows))
    voter_ids = select(EligibleVoter.id).filter_by(poll_id=poll.id)
    poll.eligible_count = await count_rows(session, voter_ids)


async def get_electorate_sizes(
    session: AsyncSession, *, actor: Actor, community_id: UUID
) -> ElectorateSizes:
    require_role(actor, community_id, Role.ORGANIZER)
    community = await get_deletable_row(session, Community, community_id)
    result = await session.execute(
        select_voting_entries(community_id).with_only_columns(
            func.count(), func.count().filter(RosterEntry.is_designated_voter)
        )
    )
    entry_count, household_count = result.one()
    return ElectorateSizes(
        members=community.member_count, roster=entry_count, households=household_count
    )
