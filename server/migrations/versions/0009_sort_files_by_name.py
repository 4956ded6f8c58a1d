"""Sort files by name"""

import re
import unicodedata
from os.path import splitext

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

# The rules of convoca.files.paths.build_file_sort_key at this revision.
EQUIVALENTS = str.maketrans(
    {"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d", "ı": "i", "’": "'", "‘": "'"}
    | {"ة": "ه", "ى": "ي", "ـ": ""}
)


def build_natural_sort_key(text: str) -> str:
    base_text = "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKD", text).casefold()
        if unicodedata.category(character) not in {"Mn", "Cf"}
    )
    normalized_text = " ".join(base_text.translate(EQUIVALENTS).split())
    return re.sub(r"[0-9]+", lambda digits: digits[0].zfill(15), normalized_text)


def build_sort_key(name: str) -> str:
    stem, extension = splitext(name)
    parts = (name, "") if len(extension) > 16 else (stem, extension)
    return "\t".join(map(build_natural_sort_key, parts))[:300]


def upgrade() -> None:
    op.add_column("files", sa.Column("sort_key", sa.Text(collation="C")))
    connection = op.get_bind()
    for file in connection.execute(sa.text("SELECT id, name FROM files")).all():
        connection.execute(
            sa.text("UPDATE files SET sort_key = :sort_key WHERE id = :id"),
            {"id": file.id, "sort_key": build_sort_key(file.name)},
        )
    op.alter_column("files", "sort_key", nullable=False)
    op.drop_index("ix_files_community_id_directory_path_created_at_id")
    op.create_index(
        "ix_files_community_id_directory_path_sort_key_id",
        "files",
        ["community_id", "directory_path", "sort_key", "id"],
    )
