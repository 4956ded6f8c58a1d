"""Link an event to its poll and sort date slots"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

# Ballots and stored counts refer to option ids, so the order is free to change.
SORT_DATE_SLOTS = """
    UPDATE polls SET options = (
        SELECT jsonb_agg(
            slot ORDER BY
            concat(slot ->> 'date', slot ->> 'starts_at', slot ->> 'ends_at') COLLATE "C"
        )
        FROM jsonb_array_elements(options) AS slot
    )
    WHERE kind = 'date'
"""


def upgrade() -> None:
    op.add_column(
        "events", sa.Column("poll_id", sa.Uuid(), sa.ForeignKey("polls.id", ondelete="SET NULL"))
    )
    op.create_index(op.f("ix_events_poll_id"), "events", ["poll_id"])
    op.execute(SORT_DATE_SLOTS)
