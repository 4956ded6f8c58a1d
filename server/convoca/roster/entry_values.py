"""Derives an entry's stored columns from the fields that an organizer provides."""

import re
from typing import Any
from uuid import UUID, uuid5

from convoca.core.text import (
    build_comparison_key,
    build_natural_sort_key,
    convert_digits_to_ascii,
    normalize_search_text,
)
from convoca.roster.schemas import RosterEntryFields

# Keeps an index row below PostgreSQL's size limit.
MAX_SORT_LABEL_LENGTH = 200
LAST_CODE_POINT = "\U0010ffff"
# A space between two digits separates two numbers: "1 12" is not "11 2".
NON_SEPARATING_SPACE = re.compile(r"(?<![0-9]) | (?![0-9])")


def build_household_key(label: str) -> str:
    """Return a key that is equal for "4B" and "4 b", but differs for "007" and "7"."""
    return NON_SEPARATING_SPACE.sub("", convert_digits_to_ascii(build_comparison_key(label)))


def build_entry_values(community_id: UUID, fields: RosterEntryFields) -> dict[str, Any]:
    household_id = None
    sort_key = LAST_CODE_POINT
    if fields.household:
        scope_id = fields.sub_community_id or community_id
        household_key = build_household_key(fields.household)
        household_id = uuid5(scope_id, household_key)
        sort_label = build_natural_sort_key(household_key)[:MAX_SORT_LABEL_LENGTH]
        sort_key = f"{sort_label}\t{household_id}"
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
        "sort_key": sort_key,
    }
