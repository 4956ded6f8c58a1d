"""Decides which rows of a table are new, which are on the roster, and which have a problem."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from convoca.models.roster import RosterEntry
from convoca.roster.entry_values import build_checksums, build_import_key, build_name_key
from convoca.roster.imports.row_parser import (
    InvalidRowError,
    ParsedRow,
    RowParser,
    build_problem,
    index_sub_communities,
)
from convoca.roster.imports.schemas import ImportField, ImportProblem, ImportProblemCode
from convoca.roster.imports.table import Table


@dataclass(frozen=True)
class ImportPlan:
    rows: list[ParsedRow]
    existing_entries_by_row_number: dict[int, RosterEntry]
    problems: list[ImportProblem]

    @property
    def new_rows(self) -> list[ParsedRow]:
        return [row for row in self.rows if row.number not in self.existing_entries_by_row_number]


@dataclass(frozen=True)
class Identity:
    name_key: str
    household_id: UUID | None
    sub_community_id: UUID | None
    email: str | None
    import_key: UUID | None
    # Not compared, so that rows with "4B" and "4-B" remain duplicates of each other.
    legacy_import_key: UUID | None = field(compare=False)

    @property
    def checksums(self) -> set[int]:
        return build_checksums(self.name_key, self.import_key, self.legacy_import_key)


# From the most to the least certain. None matches nothing. An address alone is no evidence,
# because a couple can share one.
MATCH_KEY_GETTERS: list[Callable[[Identity], Hashable]] = [
    lambda identity: identity,
    lambda identity: identity.email and (identity.name_key, identity.household_id, identity.email),
    lambda identity: (identity.name_key, identity.household_id),
    lambda identity: identity.import_key,
    lambda identity: identity.legacy_import_key,
    lambda identity: identity.email and (identity.name_key, identity.email),
    lambda identity: identity.name_key,
]


def identify_row(row: ParsedRow) -> Identity:
    legacy_id = row.legacy_household_id
    return Identity(
        name_key=row.name_key,
        household_id=row.household_id,
        sub_community_id=row.fields.sub_community_id,
        email=row.fields.email,
        import_key=build_import_key(row.name_key, row.household_id),
        legacy_import_key=build_import_key(row.name_key, legacy_id) if legacy_id else None,
    )


def identify_entry(entry: RosterEntry) -> Identity:
    return Identity(
        name_key=build_name_key(entry.display_name or ""),
        household_id=entry.household_id,
        sub_community_id=entry.sub_community_id,
        email=entry.email,
        import_key=entry.import_key,
        legacy_import_key=entry.import_key,
    )


def parse_rows(
    table: Table, parser: RowParser
) -> tuple[dict[Identity, ParsedRow], list[ImportProblem]]:
    rows: dict[Identity, ParsedRow] = {}
    problems = []
    for table_row in table.rows:
        number, texts = table_row.number, table.get_texts(table_row)
        if not texts:
            continue
        try:
            row = parser.parse_row(number, texts)
        except InvalidRowError as error:
            problems.append(build_problem(number, error.code, error.value))
            continue
        if rows.setdefault(identify_row(row), row) is not row:
            name = row.fields.display_name
            problems.append(build_problem(number, ImportProblemCode.DUPLICATE_ROW, name))
        elif row.fields.language is None and (language := texts.get(ImportField.LANGUAGE)):
            problems.append(build_problem(number, ImportProblemCode.UNKNOWN_LANGUAGE, language))
    return rows, problems


def match_entries(
    rows: Mapping[Identity, ParsedRow], entries: Sequence[RosterEntry]
) -> dict[int, RosterEntry]:
    """Pair row numbers with entries, each at most once."""
    unmatched_entries = {entry: identify_entry(entry) for entry in entries if entry.display_name}
    matches: dict[int, RosterEntry] = {}
    for get_key in MATCH_KEY_GETTERS:
        entries_by_key = defaultdict(list)
        for entry, identity in unmatched_entries.items():
            if key := get_key(identity):
                entries_by_key[key].append(entry)
        for identity, row in rows.items():
            if row.number not in matches and (candidates := entries_by_key.get(get_key(identity))):
                matches[row.number] = candidates.pop()
                del unmatched_entries[matches[row.number]]
    return matches


def find_erased_row_numbers(
    rows: Mapping[Identity, ParsedRow], entries: Sequence[RosterEntry]
) -> set[int]:
    """Find the rows that share a household or a checksum with an erased entry."""
    household_ids = {entry.household_id for entry in entries if entry.display_name is None} - {None}
    checksums = {checksum for entry in entries for checksum in entry.erased_checksums or []}
    return {
        row.number
        for identity, row in rows.items()
        if row.household_id in household_ids or (checksums and checksums & identity.checksums)
    }


def have_conflict(first_value: object, second_value: object) -> bool:
    return None not in (first_value, second_value) and first_value != second_value


def plan_import(
    table: Table,
    community_id: UUID,
    entries: Sequence[RosterEntry],
    sub_community_paths: Mapping[UUID, str],
) -> ImportPlan:
    if not table.has_name_column:
        return ImportPlan(rows=[], existing_entries_by_row_number={}, problems=[])
    parser = RowParser(
        community_id=community_id,
        sub_community_ids=index_sub_communities(sub_community_paths),
        existing_household_ids={entry.household_id for entry in entries if entry.household_id},
        building_header=table.get_header(ImportField.BUILDING),
    )
    rows, problems = parse_rows(table, parser)
    matches = match_entries(rows, entries)
    erased_row_numbers = find_erased_row_numbers(rows, entries)

    plan = ImportPlan(rows=[], existing_entries_by_row_number={}, problems=problems)
    for row in rows.values():
        name, entry = row.fields.display_name, matches.get(row.number)
        if entry and not have_conflict(entry.household_id, row.household_id):
            plan.rows.append(row)
            plan.existing_entries_by_row_number[row.number] = entry
        elif entry and not have_conflict(entry.email, row.fields.email):
            # A move, a second unit or a namesake: only the organizer can tell.
            problems.append(build_problem(row.number, ImportProblemCode.OTHER_HOUSEHOLD, name))
        elif row.number in erased_row_numbers:
            # An old file must not restore a person who has deleted their account.
            problems.append(build_problem(row.number, ImportProblemCode.ERASED_ENTRY, name))
        else:
            plan.rows.append(row)
    problems.sort(key=lambda problem: problem.row_number)
    return plan
