"""Add versions and keep acknowledged announcement texts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0008"
down_revision = "0007"

# An edited announcement becomes version 2. The text of its version 1 was not stored.
NUMBER_EXISTING_VERSIONS = [
    "UPDATE announcements SET version = 2 WHERE edited_at IS NOT NULL",
    """
    UPDATE announcement_receipts
    SET acknowledged_version = CASE WHEN acknowledged_at < edited_at THEN 1 ELSE version END
    FROM announcements
    WHERE announcements.id = announcement_id AND acknowledged_at IS NOT NULL
    """,
    """
    UPDATE announcements SET outdated_acknowledgement_count = (
        SELECT count(*) FROM announcement_receipts
        WHERE announcement_id = id AND is_recipient AND acknowledged_version < version
    )
    """,
    """
    UPDATE announcements SET text_version = version
    WHERE EXISTS (
        SELECT FROM announcement_receipts
        WHERE announcement_id = id AND acknowledged_version = version
    )
    """,
    """
    INSERT INTO announcement_versions
        (announcement_id, version, title, body, published_at, attachment_names_by_id)
    SELECT id, version, title, body, coalesce(edited_at, published_at), (
        SELECT coalesce(jsonb_object_agg(files.id, files.name), '{}') FROM files
        WHERE files.announcement_id = announcements.id AND NOT files.is_hidden
    )
    FROM announcements WHERE text_version IS NOT NULL
    """,
]


def add_integer_column(table_name: str, column_name: str, initial_value: int) -> None:
    column = sa.Column(column_name, sa.Integer, nullable=False, server_default=str(initial_value))
    op.add_column(table_name, column)
    op.alter_column(table_name, column_name, server_default=None)


def create_tables() -> None:
    op.create_table(
        "announcement_versions",
        sa.Column("announcement_id", sa.Uuid, primary_key=True),
        sa.Column("version", sa.Integer, primary_key=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("attachment_names_by_id", JSONB, nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["announcement_id"], ["announcements.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "archived_acknowledgements",
        sa.Column("announcement_id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, primary_key=True, index=True),
        sa.Column("reset_version", sa.Integer, primary_key=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("acknowledged_version", sa.Integer, nullable=False),
        sa.ForeignKeyConstraint(["announcement_id"], ["announcements.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "deleted_announcements",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("community_id", sa.Uuid, nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_by_id", sa.Uuid),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["community_id"], ["communities.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["deleted_by_id"], ["users.id"], ondelete="SET NULL"),
    )
    op.create_index(None, "deleted_announcements", ["community_id", "deleted_at", "id"])


def upgrade() -> None:
    for table_name in ("announcements", "communities", "events", "polls"):
        add_integer_column(table_name, "version", 1)
    add_integer_column("announcements", "outdated_acknowledgement_count", 0)
    op.add_column("announcements", sa.Column("text_version", sa.Integer))
    op.add_column("announcement_receipts", sa.Column("acknowledged_version", sa.Integer))
    create_tables()
    for statement in NUMBER_EXISTING_VERSIONS:
        op.execute(statement)
