"""Add recent events"""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.create_table(
        "recent_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("community_id", sa.Uuid()),
        sa.Column("user_id", sa.Uuid()),
        sa.Column("is_for_staff", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recent_events")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recent_events_user_id"), ondelete="CASCADE"
        ),
    )
    op.create_index(
        op.f("ix_recent_events_community_id_is_for_staff_created_at"),
        "recent_events",
        ["community_id", "is_for_staff", "created_at"],
    )
    op.create_index(
        op.f("ix_recent_events_user_id_created_at"), "recent_events", ["user_id", "created_at"]
    )
