import pytest


@pytest.fixture
async def thread(released_database):
    return await released_database.connection.fetchrow(
        "SELECT threads.* FROM threads JOIN communities ON communities.id = community_id"
        " WHERE communities.name = 'Elm St Tenants' AND title LIKE '%rent reduction%'"
        " AND subject_type = 'general'"
    )


async def test_stored_content_is_found_by_its_stems(released_database, thread):
    connection = released_database.connection
    await connection.execute(f"""
        UPDATE posts SET body = 'Новый лифт للسكان' WHERE id = '{thread["id"]}';
        UPDATE announcements SET body = 'Новый лифт للسكان';
        UPDATE events SET location = 'Новый лифт للسكان';
        UPDATE polls SET options = jsonb_set(options, '{{0,label}}', '"Новый лифт للسكان"');
        UPDATE files SET name = 'Новый лифт للسكان ' || name;
        UPDATE directories SET path = path || ' Новый лифт للسكان';
    """)

    await released_database.upgrade_schema()

    results = await released_database.factory.list_items(
        f"/communities/{thread['community_id']}/search",
        await released_database.sign_in("dana@example.org"),
        query="новые лифты سكان",
        limit=100,
    )
    expected_types = {"announcement", "poll", "thread", "event", "file", "directory"}
    assert {result["type"] for result in results} == expected_types


async def test_stored_read_marker_keeps_its_posts_read(released_database, thread):
    await released_database.connection.execute(
        "UPDATE thread_read_markers SET last_post_number = $1 WHERE thread_id = $2",
        thread["last_post_number"],
        thread["id"],
    )

    await released_database.upgrade_schema()

    organizer = await released_database.sign_in("dana@example.org")
    detail = await released_database.factory.get_json(f"/threads/{thread['id']}", organizer)
    assert detail["unreadPostIds"] == []
