"""Applies the roster's links to the voters of open polls."""

from uuid import UUID

from sqlalchemy import Update, case, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from convoca.authorization.filters import select_subtree_ids
from convoca.core.locks import LockScope, acquire_lock
from convoca.models.polls import Poll, PollStatus
from convoca.models.roster import RosterEntry
from convoca.models.voters import Electorate, EligibleVoter, VoterStatus


async def lock_voter_accounts(session: AsyncSession, root_id: UUID) -> None:
    """Wait for the polls that are opening. Call it before changing a link or a voter."""
    await acquire_lock(session, LockScope.VOTER_ACCOUNTS, root_id)


async def sync_own_accounts(session: AsyncSession, update_unused_ballots: Update) -> None:
    """Give each ballot to its entry's account, unless that account has used another one."""
    update_outdated_voters = update_unused_ballots.where(
        EligibleVoter.roster_entry_id == RosterEntry.id,
        EligibleVoter.user_id.is_distinct_from(RosterEntry.user_id),
    )
    other_voter = aliased(EligibleVoter)
    has_other_ballot = exists().where(
        other_voter.poll_id == EligibleVoter.poll_id, other_voter.user_id == RosterEntry.user_id
    )
    holder_case = (EligibleVoter.has_proxy, EligibleVoter.caster_id)
    await session.execute(update_outdated_voters.values(user_id=None, caster_id=case(holder_case)))
    await session.execute(
        update_outdated_voters.where(~has_other_ballot).values(
            user_id=RosterEntry.user_id, caster_id=case(holder_case, else_=RosterEntry.user_id)
        )
    )


async def sync_voter_accounts(session: AsyncSession, root_id: UUID) -> None:
    open_poll_ids = select(Poll.id).where(
        Poll.community_id.in_(select_subtree_ids(root_id)),
        Poll.status == PollStatus.OPEN,
        Poll.electorate != Electorate.MEMBERS,
    )
    update_unused_ballots = (
        update(EligibleVoter)
        .where(
            EligibleVoter.poll_id.in_(open_poll_ids), EligibleVoter.status == VoterStatus.PENDING
        )
        .execution_options(synchronize_session=False)
    )
    await sync_own_accounts(session, update_unused_ballots)
    await session.execute(
        update_unused_ballots.where(
            EligibleVoter.holder_entry_id == RosterEntry.id,
            EligibleVoter.caster_id.is_distinct_from(RosterEntry.user_id),
        ).values(caster_id=RosterEntry.user_id)
    )
