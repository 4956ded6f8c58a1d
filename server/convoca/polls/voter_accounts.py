"""Applies the roster's links to the voters of open polls."""

from uuid import UUID

from sqlalchemy import exists, select, update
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


async def sync_voter_accounts(session: AsyncSession, root_id: UUID) -> None:
    """Give each unused ballot to its entry's account, unless that account has used another one."""
    open_poll_ids = select(Poll.id).where(
        Poll.community_id.in_(select_subtree_ids(root_id)),
        Poll.status == PollStatus.OPEN,
        Poll.electorate != Electorate.MEMBERS,
    )
    update_outdated_voters = (
        update(EligibleVoter)
        .where(
            EligibleVoter.poll_id.in_(open_poll_ids),
            EligibleVoter.status == VoterStatus.PENDING,
            ~EligibleVoter.has_proxy,
            EligibleVoter.roster_entry_id == RosterEntry.id,
            EligibleVoter.user_id.is_distinct_from(RosterEntry.user_id),
        )
        .execution_options(synchronize_session=False)
    )
    other_voter = aliased(EligibleVoter)
    has_other_ballot = exists().where(
        other_voter.poll_id == EligibleVoter.poll_id, other_voter.user_id == RosterEntry.user_id
    )
    await session.execute(update_outdated_voters.values(user_id=None, caster_id=None))
    await session.execute(
        update_outdated_voters.where(~has_other_ballot).values(
            user_id=RosterEntry.user_id, caster_id=RosterEntry.user_id
        )
    )
