"""Derives an entry's stored columns from the fields that an organizer provides."""

import re
from typing import Any
from uuid import NAMESPACE_OID, UUID, uuid5

from convoca.core.text import (
    build_comparison_key,
    build_natural_sort_key,
    convert_digits_to_ascii,
    normalize_code,
    normalize_search_text,
)
from convoca.models.roster import RosterEntry
from convoca.roster.schemas import RosterEntryFields

# Keeps an index row below PostgreSQL's size limit.
MAX_SORT_LABEL_LENGTH = 200
# So small that countless names share each checksum, and none can be recovered from it.
CHECKSUM_MODULUS = 2**14
LAST_CODE_POINT = "\U0010ffff"
# A minus sign stays, because "-1" is a basement.
HOUSEHOLD_PUNCTUATION = re.compile(r"[#.]|(?<=\w)(?! -[0-9]) ?[-‐–] ?(?=\w)")
# A space between two digits separates two numbers: "1 12" is not "11 2".
NON_SEPARATING_SPACE = re.compile(r"(?<![0-9]) | (?![0-9])")


def build_household_key(label: str) -> str:
    """Return a key that is equal for "4B", "4 b" and "#4-B", but differs for "007" and "7"."""
    text = convert_digits_to_ascii(build_comparison_key(label))
    words = HOUSEHOLD_PUNCTUATION.sub(" ", text).split()
    return NON_SEPARATING_SPACE.sub("", " ".join(words))


def build_household_id(scope_id: UUID, label: str | None) -> UUID | None:
    """`scope_id` is the entry's sub-community, or else its root community."""
    return uuid5(scope_id, build_household_key(label)) if label else None


def build_legacy_household_id(scope_id: UUID, label: str | None) -> UUID | None:
    """Return the id that a label with punctuation had before revision 0028.

    Import keys from that time still depend on it, because a hash cannot be migrated.
    """
    if not label or not HOUSEHOLD_PUNCTUATION.search(label):
        return None
    text = convert_digits_to_ascii(build_comparison_key(label))
    return uuid5(scope_id, NON_SEPARATING_SPACE.sub("", text))


def build_name_key(name: str) -> str:
    return normalize_code(name) or name


def build_import_key(name_key: str, household_id: UUID | None) -> UUID:
    return uuid5(household_id or NAMESPACE_OID, name_key)


def build_checksums(name_key: str, *import_keys: UUID | None) -> set[int]:
    keys = [build_import_key(name_key, household_id=None), *import_keys]
    return {key.int % CHECKSUM_MODULUS for key in keys if key}


def build_sort_key(label: str | None, household_id: UUID | None) -> str:
    if not label:
        return LAST_CODE_POINT
    sort_label = build_natural_sort_key(build_household_key(label))
    return f"{sort_label[:MAX_SORT_LABEL_LENGTH]}\t{household_id}"


def build_entry_values(community_id: UUID, fields: RosterEntryFields) -> dict[str, Any]:
    household_id = build_household_id(fields.sub_community_id or community_id, fields.household)
    return {
        "community_id": community_id,
        "display_name": fields.display_name,
        "email": fields.email,
        "language": fields.language,
        "sub_community_id": fields.sub_community_id,
        "is_voting": fields.is_voting,
        "household": fields.household or None,
        "household_id": household_id,
        "search_text": normalize_search_text(
            fields.display_name, fields.household or "", fields.email or ""
        ),
        "sort_key": build_sort_key(fields.household, household_id),
    }


def apply_entry_fields(entry: RosterEntry, fields: RosterEntryFields) -> None:
    for name, value in build_entry_values(entry.community_id, fields).items():
        setattr(entry, name, value)
