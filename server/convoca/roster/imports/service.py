import asyncio
from collections.abc import Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.models.roster import RosterEntry
from convoca.roster.access import get_roster_community, lock_roster
from convoca.roster.entry_values import apply_entry_fields, build_entry_values, build_import_key
from convoca.roster.imports.plan import ImportPlan, plan_import
from convoca.roster.imports.row_parser import ParsedRow
from convoca.roster.imports.schemas import ImportEntry, ImportPreview, ImportResult
from convoca.roster.imports.table import Table
from convoca.roster.schemas import RosterEntryFields
from convoca.roster.service import publish_roster_change, require_entry_count
from convoca.roster.sub_communities import get_sub_community_paths
from convoca.roster.voters import assign_default_voters


async def load_plan(session: AsyncSession, community_id: UUID, table: Table) -> ImportPlan:
    entries = (
        await session.scalars(select(RosterEntry).filter_by(community_id=community_id))
    ).all()
    paths = await get_sub_community_paths(session, community_id)
    plan = await asyncio.to_thread(plan_import, table, community_id, entries, paths)
    require_entry_count(len(entries) + len(plan.new_rows))
    return plan


async def preview_import(
    session: AsyncSession, *, actor: Actor, community_id: UUID, table: Table
) -> ImportPreview:
    await get_roster_community(session, actor, community_id)
    plan = await load_plan(session, community_id, table)
    entries = [
        ImportEntry(
            row_number=row.number,
            is_new=row.number not in plan.existing_entries_by_row_number,
            **row.fields.model_dump(),
        )
        for row in plan.rows
    ]
    return ImportPreview(
        columns=list(table.columns.values()),
        is_header_recognized=table.is_header_recognized,
        has_name_column=table.has_name_column,
        entries=entries,
        problems=plan.problems,
    )


def fill_empty_fields(entry: RosterEntry, fields: RosterEntryFields) -> bool:
    """Return whether `fields` had a value that `entry` lacked."""
    names = ["email", "language", "household"]
    # The sub-community is part of a household's identity, so setting it would split the household.
    if entry.household is None:
        names.append("sub_community_id")
    additions = {
        name: value
        for name in names
        if (value := getattr(fields, name)) and not getattr(entry, name)
    }
    if additions:
        current_fields = RosterEntryFields.model_validate(entry, from_attributes=True)
        apply_entry_fields(entry, current_fields.model_copy(update=additions))
        entry.version += 1
    return bool(additions)


def generate_insert_values(
    community_id: UUID, rows: list[ParsedRow], household_ids_with_voter: set[UUID | None]
) -> Iterator[dict[str, Any]]:
    """A row's designation counts only in a household that has no voter yet."""
    unavailable_ids = {None, *household_ids_with_voter}
    for row in rows:
        is_designated_voter = (
            row.is_designated_voter
            and row.fields.is_voting
            and row.household_id not in unavailable_ids
        )
        if is_designated_voter:
            unavailable_ids.add(row.household_id)
        yield build_entry_values(community_id, row.fields) | {
            "is_designated_voter": is_designated_voter,
            "import_key": build_import_key(row.name_key, row.household_id),
        }


async def import_roster(
    session: AsyncSession, *, actor: Actor, community_id: UUID, table: Table
) -> ImportResult:
    await lock_roster(session, actor, community_id)
    if not table.has_name_column:
        raise InvalidInputError(ErrorCode.INVALID_INPUT, "query.columns: no column has a name")
    plan = await load_plan(session, community_id, table)

    existing_entries = plan.existing_entries_by_row_number
    updated_count = sum(
        fill_empty_fields(existing_entries[row.number], row.fields)
        for row in plan.rows
        if row.number in existing_entries
    )
    in_community = RosterEntry.community_id == community_id
    household_ids = await session.scalars(
        select(RosterEntry.household_id).where(in_community, RosterEntry.is_designated_voter)
    )
    values = list(generate_insert_values(community_id, plan.new_rows, set(household_ids)))
    if values:
        # Without render_nulls, rows with different empty fields need separate statements.
        await session.execute(insert(RosterEntry).execution_options(render_nulls=True), values)
    await assign_default_voters(session, in_community)
    await publish_roster_change(session, community_id)
    return ImportResult(
        created_count=len(values),
        existing_count=len(existing_entries),
        updated_count=updated_count,
        problems=plan.problems,
    )
