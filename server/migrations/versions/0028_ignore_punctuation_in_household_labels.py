"""Ignore punctuation in household labels"""

import re
import unicodedata
from uuid import UUID, uuid5

import sqlalchemy as sa
from alembic import op

revision = "0028"
down_revision = "0027"

# Copies of the rules at this revision, so that later changes do not alter the migration.
INEFFECTIVE_CHARACTER = re.compile(
    r"(?!(?<=[\u0620-\U0001faff])[\u200c\u200d](?=[\u0620-\U0001faff])|[\U000e0061-\U000e007a])"
    r"[\x00-\x1f\x7f-\x9f\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f"
    r"\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufffb"
    r"\U0001bca0-\U0001bca3\U0001d173-\U0001d17a\U000e0000-\U000e0fff]"
)
HOUSEHOLD_PUNCTUATION = re.compile(r"[#.]|(?<=\w)(?! -[0-9]) ?[-‐–] ?(?=\w)")
NON_SEPARATING_SPACE = re.compile(r"(?<![0-9]) | (?![0-9])")
SEARCH_EQUIVALENTS = str.maketrans(
    {"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d", "ı": "i", "’": "'", "‘": "'"}
    | {"ة": "ه", "ى": "ي", "ـ": ""}
)
SORT_KEY_NUMBER_WIDTH = 15
MAX_SORT_LABEL_LENGTH = 200

SELECT_ENTRIES = sa.text("""
    SELECT id, household, household_id, coalesce(sub_community_id, community_id) AS scope_id
    FROM roster_entries WHERE household IS NOT NULL ORDER BY position
""")
MOVE_ENTRY = sa.text("""
    UPDATE roster_entries
    SET household_id = :household_id, sort_key = :sort_key,
        is_designated_voter = is_designated_voter AND NOT EXISTS (
            SELECT FROM roster_entries WHERE household_id = :household_id AND is_designated_voter
        )
    WHERE id = :entry_id
""")
MOVE_SUBSTITUTE_VOTER = sa.text("""
    UPDATE meeting_participants AS participant
    SET household_id = CASE WHEN NOT EXISTS (
        SELECT FROM meeting_participants
        WHERE meeting_id = participant.meeting_id AND household_id = :household_id
    ) THEN CAST(:household_id AS uuid) END
    WHERE roster_entry_id = :entry_id AND household_id = :previous_id
""")
DESIGNATE_MISSING_VOTERS = sa.text("""
    UPDATE roster_entries AS entry SET is_designated_voter = true
    WHERE household_id IS NOT NULL AND is_voting AND NOT EXISTS (
        SELECT FROM roster_entries AS other
        WHERE other.household_id = entry.household_id
            AND (other.is_designated_voter OR (other.is_voting AND other.position < entry.position))
    )
""")


def convert_digits_to_ascii(text: str) -> str:
    return "".join(str(unicodedata.decimal(character, character)) for character in text)


def build_household_key(label: str) -> str:
    visible_words = (INEFFECTIVE_CHARACTER.sub("", word) for word in label.split())
    text = unicodedata.normalize("NFC", " ".join(filter(None, visible_words))).casefold()
    words = HOUSEHOLD_PUNCTUATION.sub(" ", convert_digits_to_ascii(text)).split()
    return NON_SEPARATING_SPACE.sub("", " ".join(words))


def build_sort_key(household_key: str, household_id: UUID) -> str:
    base_characters = "".join(
        character
        for character in unicodedata.normalize("NFKD", household_key).casefold()
        if unicodedata.category(character) not in {"Mn", "Cf"}
    )
    words = convert_digits_to_ascii(base_characters).translate(SEARCH_EQUIVALENTS).split()
    label = re.sub("[0-9]+", lambda digits: digits[0].zfill(SORT_KEY_NUMBER_WIDTH), " ".join(words))
    return f"{label[:MAX_SORT_LABEL_LENGTH]}\t{household_id}"


def upgrade() -> None:
    connection = op.get_bind()
    for entry in connection.execute(SELECT_ENTRIES).all():
        household_key = build_household_key(entry.household)
        household_id = uuid5(entry.scope_id, household_key)
        if household_id == entry.household_id:
            continue
        ids = {"entry_id": entry.id, "household_id": household_id}
        sort_key = build_sort_key(household_key, household_id)
        connection.execute(MOVE_ENTRY, ids | {"sort_key": sort_key})
        connection.execute(MOVE_SUBSTITUTE_VOTER, ids | {"previous_id": entry.household_id})
    connection.execute(DESIGNATE_MISSING_VOTERS)
