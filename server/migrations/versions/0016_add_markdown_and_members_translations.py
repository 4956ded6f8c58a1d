"""Add Markdown and members' translations"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0016"
down_revision = "0015"

ITEM_TABLES = ["announcements", "polls", "events"]


def add_object_column(table_name: str, column_name: str) -> None:
    op.add_column(table_name, sa.Column(column_name, JSONB(), nullable=False, server_default="{}"))


def upgrade() -> None:
    for table_name in [*ITEM_TABLES, "announcement_versions"]:
        # Stored texts stay plain, so that a "#" or "**" in them keeps its look.
        op.add_column(
            table_name,
            sa.Column("text_format", sa.String(40), nullable=False, server_default="plain"),
        )
        op.alter_column(table_name, "text_format", server_default=None)
        add_object_column(table_name, "translations")
    for table_name in ITEM_TABLES:
        add_object_column(table_name, "outdated_translations")
    add_object_column("threads", "translations")
    add_object_column("polls", "late_translation_times")
