"""A removed roster entry keeps its vote in a running poll, so its name is kept for that long."""

from uuid import UUID

from sqlalchemy import Select, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import select_subtree_ids
from convoca.core.locks import LockScope, acquire_lock
from convoca.core.text import normalize_search_text
from convoca.models.polls import Poll, PollStatus
from convoca.models.roster import RosterEntry
from convoca.models.voters import Electorate, EligibleVoter


def select_running_poll_ids(root_id: UUID) -> Select[UUID]:
    return select(Poll.id).where(
        Poll.community_id.in_(select_subtree_ids(root_id)),
        Poll.status.in_([PollStatus.OPEN, PollStatus.COUNTING]),
        Poll.electorate != Electorate.MEMBERS,
    )


async def lock_running_polls(session: AsyncSession, root_id: UUID) -> None:
    """Block their end, which would otherwise not clear a name that is being copied."""
    for poll_id in await session.scalars(select_running_poll_ids(root_id).order_by(Poll.id)):
        await acquire_lock(session, LockScope.POLL, poll_id, shared=True)


async def copy_name_to_voters(session: AsyncSession, entry: RosterEntry) -> None:
    """Copy no name if `entry` or its voter has an account, whose deletion must erase the name."""
    name = entry.display_name if entry.user_id is None else None
    poll_ids = select_running_poll_ids(entry.community_id)
    update_voters = update(EligibleVoter).where(EligibleVoter.poll_id.in_(poll_ids))
    search_text = normalize_search_text(name or "", entry.household or "")
    await session.execute(
        update_voters.filter_by(roster_entry_id=entry.id, user_id=None).values(
            removed_name=name,
            removed_household=entry.household,
            removed_search_text=search_text,
        )
    )
    await session.execute(
        update_voters.filter_by(holder_entry_id=entry.id, caster_id=None).values(
            removed_holder_name=name
        )
    )


async def clear_removed_names(session: AsyncSession, poll: Poll) -> None:
    if poll.electorate is Electorate.MEMBERS:
        return
    has_removed_name = or_(
        EligibleVoter.removed_search_text.is_not(None),
        EligibleVoter.removed_holder_name.is_not(None),
    )
    await session.execute(
        update(EligibleVoter)
        .where(EligibleVoter.poll_id == poll.id, has_removed_name)
        .values(
            removed_name=None,
            removed_household=None,
            removed_search_text=None,
            removed_holder_name=None,
        )
    )
