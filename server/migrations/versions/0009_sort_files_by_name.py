"""Sort files by name"""

import re
from os.path import splitext

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def build_sort_key(search_text: str) -> str:
    stem, extension = splitext(re.sub(r"[0-9]+", lambda digits: digits[0].zfill(15), search_text))
    return f"{stem}\t{extension}"[:300]


def upgrade() -> None:
    op.add_column("files", sa.Column("sort_key", sa.Text(collation="C")))
    connection = op.get_bind()
    for file in connection.execute(sa.text("SELECT id, search_text FROM files")).all():
        connection.execute(
            sa.text("UPDATE files SET sort_key = :sort_key WHERE id = :id"),
            {"id": file.id, "sort_key": build_sort_key(file.search_text)},
        )
    op.alter_column("files", "sort_key", nullable=False)
    op.drop_index("ix_files_community_id_directory_path_created_at_id")
    op.create_index(
        "ix_files_community_id_directory_path_sort_key_id",
        "files",
        ["community_id", "directory_path", "sort_key", "id"],
    )
