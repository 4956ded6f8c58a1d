"""The rate limit of changed ballots. It has one counter for each voter in each poll."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.rate_limits import (
    CHANGES_PER_BALLOT,
    consume_attempt,
    delete_counters,
)
from convoca.models.voters import EligibleVoter, VoterStatus


def format_counter_subject(poll_id: UUID, voter_id: UUID) -> str:
    return f"{poll_id}:{voter_id}"


async def count_ballot_change(session: AsyncSession, poll_id: UUID, voter_id: UUID) -> None:
    await consume_attempt(session, CHANGES_PER_BALLOT, format_counter_subject(poll_id, voter_id))


async def delete_ballot_change_counters(session: AsyncSession, poll_id: UUID) -> None:
    """Delete the poll's counters, whose expiry times show when each voter changed their ballot."""
    voter_ids = await session.scalars(
        select(EligibleVoter.id).filter_by(poll_id=poll_id, status=VoterStatus.VOTED)
    )
    subjects = [format_counter_subject(poll_id, voter_id) for voter_id in voter_ids]
    await delete_counters(session, CHANGES_PER_BALLOT, subjects)
