"""Covers, profile photos and pins"""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def add_image_reference(table_name: str, column_name: str) -> None:
    foreign_key = sa.ForeignKey("images.id", ondelete="SET NULL")
    op.add_column(table_name, sa.Column(column_name, sa.Uuid(), foreign_key, index=True))


def upgrade() -> None:
    add_image_reference("users", "photo_id")
    for table_name in ("communities", "events"):
        op.add_column(table_name, sa.Column("cover_scene", sa.String(40)))
        add_image_reference(table_name, "cover_image_id")
    op.add_column(
        "communities",
        sa.Column("has_checklist", sa.Boolean(), nullable=False, server_default="false"),
    )
    for table_name in ("announcements", "threads", "files"):
        op.add_column(table_name, sa.Column("pinned_at", sa.DateTime(timezone=True)))
        op.create_index(
            f"ix_{table_name}_community_id_pinned_at",
            table_name,
            ["community_id", "pinned_at"],
            postgresql_where=sa.text("pinned_at IS NOT NULL"),
        )
