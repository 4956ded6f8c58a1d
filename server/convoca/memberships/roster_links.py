"""Links roster entries to accounts, with the effects on memberships and polls."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.models.roster import RosterEntry
from convoca.polls.voter_accounts import lock_voter_accounts, sync_voter_accounts


async def set_entry_user(session: AsyncSession, entry: RosterEntry, user_id: UUID | None) -> None:
    """The only writer of `entry.user_id`. The caller holds `lock_memberships`."""
    await lock_voter_accounts(session, entry.community_id)
    entry.user_id = user_id
    await session.flush()
    await sync_voter_accounts(session, entry.community_id)
