"""Store the subject of recent events"""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    # A row without a subject cannot be replayed, and would expire within an hour.
    op.execute("TRUNCATE recent_events")
    op.add_column("recent_events", sa.Column("type", sa.Text, nullable=False))
    op.add_column("recent_events", sa.Column("ref_id", sa.Uuid, nullable=False))
    op.add_column("recent_events", sa.Column("excluded_user_id", sa.Uuid))
    op.create_foreign_key(
        op.f("fk_recent_events_excluded_user_id"),
        "recent_events",
        "users",
        ["excluded_user_id"],
        ["id"],
        ondelete="SET NULL",
    )
