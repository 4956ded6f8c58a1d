from datetime import date

import pytest

from dev.database import create_migrated_database

INSERT_SERIES = """
    INSERT INTO event_series (id, community_id, frequency, interval, monthly_pattern, time_zone)
    SELECT gen_random_uuid(), id, $1, $2, 'date', 'UTC' FROM communities LIMIT 1
    RETURNING id
"""
ADD_OCCURRENCE = """
    UPDATE events SET series_id = $1, planned_date = $2, status = 'scheduled'
    WHERE id = (SELECT id FROM events WHERE series_id IS NULL LIMIT 1)
"""


@pytest.mark.parametrize(
    ("frequency", "interval", "dates", "expected_dates"),
    [
        ("weekly", 2, ["2031-03-18", "2031-03-20", "2031-04-01"], ["2031-03-20", "2031-04-01"]),
        ("monthly", 1, ["2031-02-28", "2031-03-31", "2031-04-30"], ["2031-03-31"]),
    ],
)
async def test_stored_series_gets_its_reference_dates(
    released_database, frequency, interval, dates, expected_dates
):
    connection = released_database.connection
    database_url = released_database.factory.settings.database_url
    await create_migrated_database(database_url, "0030", key_store=released_database.key_store)
    series_id = await connection.fetchval(INSERT_SERIES, frequency, interval)
    for planned_date in dates:
        await connection.execute(ADD_OCCURRENCE, series_id, date.fromisoformat(planned_date))

    await released_database.upgrade_schema()

    statement = "SELECT reference_dates::text[] FROM event_series"
    assert await connection.fetchval(statement) == expected_dates
