from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.rate_limits import CREATIONS_PER_USER, consume_attempt
from convoca.communities.electorate_changes import publish_electorate_change
from convoca.core.database import count_rows
from convoca.core.errors import ConflictError, ErrorCode, InvalidInputError
from convoca.core.text import normalize_search_text
from convoca.models.roster import RosterEntry
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType
from convoca.roster.access import lock_entry, lock_roster
from convoca.roster.entry_values import apply_entry_fields, build_checksums, build_name_key
from convoca.roster.schemas import (
    MAX_ENTRY_COUNT,
    RosterEntryCreate,
    RosterEntryFields,
)
from convoca.roster.sub_communities import get_sub_community_paths
from convoca.roster.voters import assign_default_voters


async def publish_roster_change(session: AsyncSession, community_id: UUID) -> None:
    await publish_event(session, RealtimeEventType.ROSTER_CHANGED, community_id, community_id)
    await publish_electorate_change(session, community_id)


def require_entry_count(entry_count: int) -> None:
    if entry_count > MAX_ENTRY_COUNT:
        raise ConflictError(
            ErrorCode.ROSTER_TOO_LARGE, f"entry_count={entry_count} exceeds {MAX_ENTRY_COUNT}"
        )


async def save_entry(session: AsyncSession, entry: RosterEntry, fields: RosterEntryFields) -> None:
    paths = await get_sub_community_paths(session, entry.community_id)
    if fields.sub_community_id is not None and fields.sub_community_id not in paths:
        raise InvalidInputError(
            ErrorCode.INVALID_INPUT, "body.subCommunityId: is not below this community"
        )

    previous_household_id = entry.household_id
    if fields.email != entry.email:
        entry.invited_at = None
    apply_entry_fields(entry, fields)
    if entry.household_id != previous_household_id or not entry.is_voting:
        entry.is_designated_voter = False
    session.add(entry)
    household_ids = [previous_household_id, entry.household_id]
    await assign_default_voters(session, RosterEntry.household_id.in_(household_ids))
    await publish_roster_change(session, entry.community_id)


async def create_entry(
    session: AsyncSession, *, actor: Actor, community_id: UUID, request: RosterEntryCreate
) -> None:
    await consume_attempt(session, CREATIONS_PER_USER, actor.id)
    await lock_roster(session, actor, community_id)
    if await find_earlier_creation(session, RosterEntry, request.id, community_id=community_id):
        return
    entry_ids = select(RosterEntry.id).filter_by(community_id=community_id)
    require_entry_count(await count_rows(session, entry_ids) + 1)
    await save_entry(session, RosterEntry(id=request.id, community_id=community_id), request)


async def designate_voter(session: AsyncSession, *, actor: Actor, entry_id: UUID) -> None:
    entry = await lock_entry(session, actor, entry_id)
    if entry.household_id is None or not entry.is_voting:
        raise ConflictError(
            ErrorCode.CANNOT_VOTE_FOR_HOUSEHOLD,
            f"entry_id={entry_id} has household=null or isVoting=false",
        )

    await session.execute(
        update(RosterEntry)
        .where(RosterEntry.household_id == entry.household_id, RosterEntry.id != entry.id)
        .values(is_designated_voter=False)
    )
    entry.is_designated_voter = True
    await publish_roster_change(session, entry.community_id)


async def delete_entry(session: AsyncSession, entry: RosterEntry) -> None:
    await session.delete(entry)
    await assign_default_voters(session, RosterEntry.household_id.in_([entry.household_id]))
    await publish_roster_change(session, entry.community_id)


async def erase_entry(session: AsyncSession, entry: RosterEntry) -> None:
    """Clear what identifies the person. The household and its vote remain."""
    name_key = build_name_key(entry.display_name or "")
    entry.erased_checksums = sorted(
        build_checksums(name_key, entry.import_key).union(entry.erased_checksums or [])
    )
    entry.display_name = None
    entry.email = None
    entry.language = None
    entry.import_key = None
    entry.invited_at = None
    entry.search_text = normalize_search_text(entry.household or "")
    entry.version += 1
    await publish_roster_change(session, entry.community_id)
