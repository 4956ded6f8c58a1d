from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.models.communities import Community
from convoca.models.polls import Poll
from convoca.models.roster import RosterEntry
from convoca.models.voters import Electorate, EligibleVoter
from convoca.polls.schemas import IneligibilityReason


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
