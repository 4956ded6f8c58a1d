"""Add series, waitlists, guests and sign-ups"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0017"
down_revision = "0016"

NUMBER_RSVPS = """
UPDATE rsvps SET number = numbered.number
FROM (
    SELECT event_id, user_id,
        row_number() OVER (PARTITION BY event_id ORDER BY answered_at, user_id) AS number
    FROM rsvps
) AS numbered
WHERE (rsvps.event_id, rsvps.user_id) = (numbered.event_id, numbered.user_id)
"""
SET_LAST_RSVP_NUMBERS = """
UPDATE events SET last_rsvp_number = (SELECT count(*) FROM rsvps WHERE event_id = events.id)
"""


def build_foreign_key(table_name: str) -> sa.ForeignKey:
    return sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")


def build_key_column(name: str, table_name: str, *, index: bool = False) -> sa.Column[UUID]:
    return sa.Column(name, sa.Uuid(), build_foreign_key(table_name), primary_key=True, index=index)


def add_counter_columns(table_name: str, *names: str) -> None:
    for name in names:
        op.add_column(table_name, sa.Column(name, sa.Integer(), nullable=False, server_default="0"))


def upgrade() -> None:
    op.create_table(
        "event_series",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "community_id", sa.Uuid(), build_foreign_key("communities"), nullable=False, index=True
        ),
        sa.Column("frequency", sa.String(40), nullable=False),
        sa.Column("interval", sa.Integer(), nullable=False),
        sa.Column("monthly_pattern", sa.String(40), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
    )
    op.create_table(
        "task_signups",
        build_key_column("event_id", "events"),
        sa.Column("task_id", sa.Uuid(), primary_key=True),
        build_key_column("user_id", "users", index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "event_attachments",
        build_key_column("event_id", "events"),
        build_key_column("file_id", "files", index=True),
    )

    op.add_column(
        "events", sa.Column("series_id", sa.Uuid(), build_foreign_key("event_series"), index=True)
    )
    op.add_column("events", sa.Column("planned_date", sa.Date()))
    op.add_column("events", sa.Column("tasks", JSONB(), nullable=False, server_default="[]"))
    op.add_column("events", sa.Column("rsvps_requested_at", sa.DateTime(timezone=True)))
    add_counter_columns(
        "events", "max_guests_per_member", "guest_count", "waitlist_count", "last_rsvp_number"
    )
    add_counter_columns("rsvps", "guest_count", "number")
    op.drop_index("ix_rsvps_event_id_answer_answered_at_user_id")
    op.execute(NUMBER_RSVPS)
    op.execute(SET_LAST_RSVP_NUMBERS)
    op.create_index(
        "ix_rsvps_event_id_answer_number_user_id",
        "rsvps",
        ["event_id", "answer", "number", "user_id"],
    )
