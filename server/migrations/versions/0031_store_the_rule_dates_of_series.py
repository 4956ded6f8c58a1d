"""Store the rule dates of series"""

import sqlalchemy as sa
from alembic import op

revision = "0031"
down_revision = "0030"

# Cancelled occurrences did not move with their series, so they count only if it has no others.
SET_REFERENCE_DATES = """
    WITH occurrences AS (
        SELECT
            series_id,
            planned_date,
            max(planned_date) OVER (PARTITION BY series_id, status) AS last_date,
            rank() OVER (PARTITION BY series_id ORDER BY status = 'cancelled') AS status_rank,
            extract(day FROM planned_date + 1) = 1
                AND extract(day FROM planned_date) < 31 AS ends_short_month
        FROM events
        WHERE series_id IS NOT NULL
    ), candidates AS (
        SELECT
            series_id,
            array_agg(DISTINCT planned_date)
                FILTER (WHERE planned_date > last_date - 7 * series.interval) AS weekly_dates,
            array_agg(
                planned_date
                ORDER BY monthly_pattern = 'date' AND ends_short_month, planned_date DESC
            ) AS monthly_dates
        FROM occurrences JOIN event_series AS series ON series.id = series_id
        WHERE status_rank = 1
        GROUP BY series_id
    )
    UPDATE event_series
    SET reference_dates =
        CASE frequency WHEN 'weekly' THEN weekly_dates ELSE ARRAY[monthly_dates[1]] END
    FROM candidates
    WHERE id = series_id
"""


def upgrade() -> None:
    op.add_column("events", sa.Column("extension_id", sa.Uuid))
    op.add_column("event_series", sa.Column("reference_dates", sa.ARRAY(sa.Date)))
    op.execute(SET_REFERENCE_DATES)
    op.execute(
        "DELETE FROM event_series"
        " WHERE NOT EXISTS (SELECT FROM events WHERE series_id = event_series.id)"
    )
    op.alter_column("event_series", "reference_dates", nullable=False)
