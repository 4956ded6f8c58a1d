"""Decides who can vote in a poll, and explains it to those who cannot."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, func, insert, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import require_role
from convoca.core.database import get_deletable_row
from convoca.core.locks import LockScope, acquire_lock
from convoca.models.communities import Community, Membership, Role
from convoca.models.polls import Poll
from convoca.models.roster import RosterEntry
from convoca.models.voters import Electorate, EligibleVoter
from convoca.polls.schemas import ElectorateSizes, IneligibilityReason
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
    result = await session.execute(select(func.count()).where(EligibleVoter.poll_id == poll.id))
    poll.eligible_count = result.scalar_one()


async def count_entries(session: AsyncSession, entries: Select[RosterEntry]) -> int:
    return (await session.execute(entries.with_only_columns(func.count()))).scalar_one()


async def get_electorate_sizes(
    session: AsyncSession, *, actor: Actor, community_id: UUID
) -> ElectorateSizes:
    require_role(actor, community_id, Role.ORGANIZER)
    community = await get_deletable_row(session, Community, community_id)
    return ElectorateSizes(
        members=community.member_count,
        roster=await count_entries(session, select_voting_entries(community_id)),
        households=await count_entries(session, select_designated_voters(community_id)),
    )


async def has_other_voter(session: AsyncSession, poll: Poll, entry: RosterEntry) -> bool:
    """Whether another entry has the household's vote, on the roster or in this poll."""
    is_substituted = exists().where(
        EligibleVoter.poll_id == poll.id,
        EligibleVoter.roster_entry_id == RosterEntry.id,
        RosterEntry.household_id == entry.household_id,
        RosterEntry.id != entry.id,
    )
    return not entry.is_designated_voter or bool(await session.scalar(select(is_substituted)))


async def get_ineligibility_reason(
    session: AsyncSession, poll: Poll, user_id: UUID
) -> IneligibilityReason:
    """Explain why `user_id` casts no ballot in an open poll."""
    if await session.scalar(
        select(EligibleVoter.has_proxy).filter_by(poll_id=poll.id, user_id=user_id)
    ):
        return IneligibilityReason.HAS_PROXY
    if poll.electorate is Electorate.MEMBERS:
        return (
            IneligibilityReason.NOT_PRESENT if poll.meeting_id else IneligibilityReason.JOINED_LATER
        )

    entry = await session.scalar(
        select(RosterEntry)
        .join(Community, Community.root_id == RosterEntry.community_id)
        .where(Community.id == poll.community_id, RosterEntry.user_id == user_id)
    )
    if entry is None:
        return IneligibilityReason.NOT_LINKED
    if not entry.is_voting:
        return IneligibilityReason.NON_VOTING_ENTRY
    if poll.electorate is Electorate.HOUSEHOLDS and entry.household_id is None:
        return IneligibilityReason.NO_HOUSEHOLD
    if poll.electorate is Electorate.HOUSEHOLDS and await has_other_voter(session, poll, entry):
        return IneligibilityReason.NOT_DESIGNATED_VOTER
    if poll.meeting_id:
        return IneligibilityReason.NOT_PRESENT
    return IneligibilityReason.NOT_LISTED_AT_OPENING
