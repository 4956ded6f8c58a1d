"""Add the roster"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "roster_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("community_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("display_name", sa.Text()),
        sa.Column("email", sa.Text(), index=True),
        sa.Column("language", sa.String(40)),
        sa.Column("sub_community_id", sa.Uuid(), index=True),
        sa.Column("user_id", sa.Uuid()),
        sa.Column("is_voting", sa.Boolean(), nullable=False),
        sa.Column("household", sa.Text()),
        sa.Column("household_id", sa.Uuid(), index=True),
        sa.Column("is_designated_voter", sa.Boolean(), nullable=False),
        sa.Column("import_key", sa.Uuid()),
        sa.Column("invited_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("sort_key", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(["community_id"], ["communities.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["sub_community_id"], ["communities.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
        sa.CheckConstraint(
            "NOT is_designated_voter OR (is_voting AND household_id IS NOT NULL)",
            name="designated_voter",
        ),
        sa.Index(None, "community_id", "sort_key", "position"),
        sa.Index(None, "user_id", "community_id", unique=True),
        sa.Index(
            "uq_roster_entries_designated_voter",
            "household_id",
            unique=True,
            postgresql_where=sa.text("is_designated_voter"),
        ),
    )
    op.create_table(
        "roster_rejections",
        sa.Column("entry_id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), primary_key=True, index=True),
        sa.ForeignKeyConstraint(["entry_id"], ["roster_entries.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
