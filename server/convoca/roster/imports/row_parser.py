"""Validates a spreadsheet row with the rules of an entry that is added by hand."""

from collections import Counter
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from pydantic import ValidationError

from convoca.core.text import build_comparison_key
from convoca.roster.entry_values import (
    build_household_id,
    build_legacy_household_id,
    build_name_key,
)
from convoca.roster.imports.schemas import ImportField, ImportProblem, ImportProblemCode
from convoca.roster.imports.table import MAX_SAMPLE_LENGTH, NAME_FIELDS
from convoca.roster.imports.vocabulary import parse_boolean, parse_language
from convoca.roster.schemas import RosterEntryFields
from convoca.roster.sub_communities import PATH_SEPARATOR

Texts = Mapping[ImportField, str]


@dataclass(frozen=True)
class ParsedRow:
    number: int
    fields: RosterEntryFields
    is_designated_voter: bool
    name_key: str
    household_id: UUID | None
    legacy_household_id: UUID | None


class InvalidRowError(Exception):
    def __init__(self, code: ImportProblemCode, value: str = "") -> None:
        super().__init__(code)
        self.code = code
        self.value = value


def build_problem(row_number: int, code: ImportProblemCode, value: str) -> ImportProblem:
    return ImportProblem(row_number=row_number, code=code, value=value[:MAX_SAMPLE_LENGTH])


def index_sub_communities(paths: Mapping[UUID, str]) -> dict[str, UUID]:
    """Map the key of each path, and of each name that is unique, to the sub-community's id."""
    keys = [
        (build_comparison_key(path.rpartition(PATH_SEPARATOR)[2]), community_id)
        for community_id, path in paths.items()
    ]
    key_counts = Counter(key for key, _ in keys)
    return {key: community_id for key, community_id in keys if key_counts[key] == 1} | {
        build_comparison_key(path): community_id for community_id, path in paths.items()
    }


def parse_flag(texts: Texts, field: ImportField, *, default: bool) -> bool:
    if field not in texts:
        return default
    value = parse_boolean(texts[field])
    if value is None:
        raise InvalidRowError(ImportProblemCode.INVALID_BOOLEAN, texts[field])
    return value


@dataclass(frozen=True)
class RowParser:
    community_id: UUID
    sub_community_ids: Mapping[str, UUID]
    existing_household_ids: Collection[UUID]
    building_header: str

    def find_sub_community_id(self, name: str) -> UUID | None:
        return self.sub_community_ids.get(build_comparison_key(name))

    def parse_location(self, texts: Texts) -> tuple[UUID | None, str | None]:
        """Return the sub-community and the household's label.

        A building is the sub-community of that name if there is one, or else part of the label.
        """
        sub_community_id = None
        if name := texts.get(ImportField.SUB_COMMUNITY):
            sub_community_id = self.find_sub_community_id(name)
            if sub_community_id is None:
                raise InvalidRowError(ImportProblemCode.UNKNOWN_SUB_COMMUNITY, name)
        unit, building = texts.get(ImportField.HOUSEHOLD), texts.get(ImportField.BUILDING)
        if building is None:
            return sub_community_id, unit

        label = unit and f"{building}, {unit}"
        building_id = self.find_sub_community_id(building) or self.find_sub_community_id(
            f"{self.building_header} {building}"
        )
        # An import from before the sub-community's creation has used the long label.
        household_id = build_household_id(sub_community_id or self.community_id, label)
        is_label_in_use = household_id in self.existing_household_ids
        if building_id and sub_community_id in (None, building_id) and not is_label_in_use:
            return building_id, unit
        return sub_community_id, label

    def parse_row(self, number: int, texts: Texts) -> ParsedRow:
        name = " ".join(texts[field] for field in NAME_FIELDS if field in texts)
        if not name:
            raise InvalidRowError(ImportProblemCode.MISSING_NAME)
        sub_community_id, household = self.parse_location(texts)
        try:
            fields = RosterEntryFields(
                display_name=name,
                household=household,
                email=texts.get(ImportField.EMAIL),
                language=parse_language(texts.get(ImportField.LANGUAGE, "")),
                sub_community_id=sub_community_id,
                is_voting=parse_flag(texts, ImportField.IS_VOTING, default=True),
            )
        except ValidationError as error:
            detail = error.errors()[0]
            is_email = detail["loc"] == ("email",)
            code = ImportProblemCode.INVALID_EMAIL if is_email else ImportProblemCode.TOO_LONG
            raise InvalidRowError(code, detail["input"]) from error
        scope_id = sub_community_id or self.community_id
        return ParsedRow(
            number=number,
            fields=fields,
            is_designated_voter=parse_flag(texts, ImportField.IS_DESIGNATED_VOTER, default=False),
            name_key=build_name_key(name),
            household_id=build_household_id(scope_id, household),
            legacy_household_id=build_legacy_household_id(scope_id, household),
        )
