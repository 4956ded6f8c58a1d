import pytest

from dev.database import create_migrated_database

INSERT_MEETING = """
    INSERT INTO meetings (
        id, community_id, event_id, notice_id, chair_id, chair_name, status,
        started_at, ended_at, finalized_at, version, electorate, check_in_code,
        peak_voter_count, eligible_count, present_count, proxy_count,
        title, location, minutes_text, search_text
    )
    SELECT
        gen_random_uuid(), events.community_id, events.id, announcements.id, users.id, $1, $2,
        now(), now(), now(), 1, 'members', '123456',
        0, 0, 0, 0,
        events.title, '', '', ''
    FROM events, announcements, users
    WHERE events.title = 'General meeting'
        AND announcements.title LIKE 'Water off%'
        AND users.email = 'dana@example.org'
    RETURNING id, notice_id
"""


@pytest.fixture
def upgrade_with_meeting(released_database):
    """Store a meeting at revision 0025, upgrade, and return its `id` and `notice_id`."""

    async def insert_and_upgrade(*, chair_name="Former Name", status="final"):
        database_url = released_database.factory.settings.database_url
        await create_migrated_database(database_url, "0025", key_store=released_database.key_store)
        meeting = await released_database.connection.fetchrow(INSERT_MEETING, chair_name, status)
        await released_database.upgrade_schema()
        return meeting

    return insert_and_upgrade


async def test_final_minutes_keep_the_chairs_name(released_database, upgrade_with_meeting):
    meeting = await upgrade_with_meeting(chair_name="Former Name")

    dana = await released_database.sign_in("dana@example.org")
    minutes = await released_database.factory.get_json(f"/meetings/{meeting['id']}/minutes", dana)
    assert minutes["chair"]["displayName"] == "Former Name"


async def test_draft_minutes_get_no_stored_name(released_database, upgrade_with_meeting):
    await upgrade_with_meeting(chair_name=None, status="ended")

    assert await released_database.connection.fetchval("SELECT count(*) FROM minutes_names") == 0


async def test_only_the_notice_is_linked_to_its_meeting(released_database, upgrade_with_meeting):
    meeting = await upgrade_with_meeting()

    rows = await released_database.connection.fetch(
        "SELECT id, meeting_id FROM announcements WHERE meeting_id IS NOT NULL"
    )
    assert [tuple(row) for row in rows] == [(meeting["notice_id"], meeting["id"])]
