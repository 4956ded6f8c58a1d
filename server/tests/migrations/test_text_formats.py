TEXT = "# 4B has **no** heat\n- 2 degrees"


async def test_stored_texts_stay_plain_and_unchanged(released_database):
    fetch_id = released_database.connection.fetchval
    announcement_id = await fetch_id(
        "UPDATE announcements SET body = $1 WHERE title LIKE 'Water off%' RETURNING id", TEXT
    )
    poll_id = await fetch_id(
        "UPDATE polls SET description = $1 WHERE question LIKE 'Potluck%' RETURNING id", TEXT
    )
    event_id = await fetch_id(
        "UPDATE events SET description = $1 WHERE title = 'General meeting' RETURNING id", TEXT
    )

    await released_database.upgrade_schema()

    organizer = await released_database.sign_in("dana@example.org")
    factory = released_database.factory
    items = [
        await factory.get_json(f"/announcements/{announcement_id}", organizer),
        *await factory.list_items(f"/announcements/{announcement_id}/versions", organizer),
        await factory.get_json(f"/polls/{poll_id}", organizer),
        await factory.get_json(f"/events/{event_id}", organizer),
    ]
    texts = [(item["textFormat"], item.get("body") or item["description"]) for item in items]
    assert texts == [("plain", TEXT)] * 4
    assert items[0]["excerpt"] == "# 4B has **no** heat - 2 degrees"
