"""The changes to a roster entry that affect its account's memberships and polls."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.versions import increment_version
from convoca.communities.members import find_membership, start_membership
from convoca.communities.queries import list_removal_community_ids
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.models.communities import Community
from convoca.models.roster import RosterEntry
from convoca.polls.removed_entries import copy_name_to_voters, lock_running_polls
from convoca.polls.voter_accounts import lock_voter_accounts, sync_voter_accounts
from convoca.realtime.publisher import publish_access_change, publish_members_change
from convoca.roster.access import lock_entry
from convoca.roster.matches import record_rejection
from convoca.roster.schemas import RosterEntryUpdate
from convoca.roster.service import delete_entry, erase_entry, save_entry


async def find_linked_entry(
    session: AsyncSession, community_id: UUID, user_id: UUID
) -> RosterEntry | None:
    return await session.scalar(
        select(RosterEntry).filter_by(community_id=community_id, user_id=user_id)
    )


async def join_entry_sub_community(session: AsyncSession, entry: RosterEntry) -> None:
    """Let the linked member see the polls in which `entry` votes. A removal stays in force."""
    if entry.user_id is None or entry.sub_community_id is None:
        return
    if await find_membership(session, entry.community_id, entry.user_id) is None:
        return
    community = await session.get_one(Community, entry.sub_community_id)
    if community.lineage_ids & await list_removal_community_ids(session, entry.user_id):
        return
    parent = await session.get_one(Community, community.parent_id)
    await start_membership(session, parent, entry.user_id)
    await start_membership(session, community, entry.user_id)


async def publish_link_change(
    session: AsyncSession, community_id: UUID, user_ids: list[UUID | None]
) -> None:
    for user_id in filter(None, user_ids):
        await publish_access_change(session, community_id, user_id)
    await publish_members_change(session, [community_id])


async def set_entry_user(session: AsyncSession, entry: RosterEntry, user_id: UUID | None) -> None:
    """The only writer of `entry.user_id`. The caller holds `lock_memberships`."""
    await lock_voter_accounts(session, entry.community_id)
    entry.user_id = user_id
    await session.flush()
    await sync_voter_accounts(session, entry.community_id)


async def link_entry(session: AsyncSession, entry: RosterEntry, user_id: UUID | None) -> None:
    """The caller holds `lock_memberships`."""
    affected_user_ids = [entry.user_id, user_id]
    await set_entry_user(session, entry, user_id)
    await join_entry_sub_community(session, entry)
    await publish_link_change(session, entry.community_id, affected_user_ids)


async def change_entry_user(
    session: AsyncSession, *, actor: Actor, entry_id: UUID, user_id: UUID | None
) -> None:
    entry = await lock_entry(session, actor, entry_id)
    if entry.user_id == user_id:
        return
    if user_id is not None:
        if await find_membership(session, entry.community_id, user_id) is None:
            raise NotFoundError
        if await find_linked_entry(session, entry.community_id, user_id):
            raise ConflictError(ErrorCode.ALREADY_LINKED, f"user_id={user_id} has another entry")

    if entry.user_id is not None:
        # Otherwise a matching address would let the previous user undo the organizer's decision.
        await record_rejection(session, entry.id, entry.user_id)
    await link_entry(session, entry, user_id)


async def update_entry(
    session: AsyncSession, *, actor: Actor, entry_id: UUID, request: RosterEntryUpdate
) -> None:
    entry = await lock_entry(session, actor, entry_id)
    increment_version(entry, request.expected_version)
    changes_sub_community = entry.sub_community_id != request.sub_community_id
    await save_entry(session, entry, request)
    if changes_sub_community:
        await join_entry_sub_community(session, entry)


async def remove_entry(session: AsyncSession, *, actor: Actor, entry_id: UUID) -> None:
    entry = await lock_entry(session, actor, entry_id)
    await lock_running_polls(session, entry.community_id)
    await lock_voter_accounts(session, entry.community_id)
    await copy_name_to_voters(session, entry)
    # The entry is not unlinked first, so that its account keeps its vote in open polls.
    await delete_entry(session, entry)
    await publish_link_change(session, entry.community_id, [entry.user_id])


async def erase_linked_entry(session: AsyncSession, community_id: UUID, user_id: UUID) -> None:
    """The caller holds `lock_memberships`."""
    if entry := await find_linked_entry(session, community_id, user_id):
        await set_entry_user(session, entry, None)
        await erase_entry(session, entry)
