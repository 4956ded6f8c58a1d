async def test_attendees_keep_their_order_and_a_new_one_comes_last(released_database):
    connection, factory = released_database.connection, released_database.factory
    event_id = await connection.fetchval(
        "SELECT id FROM events WHERE title = 'City housing hearing'"
    )
    rows = await connection.fetch(
        "SELECT user_id::text FROM rsvps WHERE event_id = $1 AND answer = 'going'"
        " ORDER BY answered_at",
        event_id,
    )
    await released_database.upgrade_schema()
    organizer = await released_database.sign_in("dana@example.org")

    await factory.set_rsvp({"id": event_id}, organizer)

    attendees = await factory.list_items(f"/events/{event_id}/attendees", organizer)
    assert [user["id"] for user in attendees] == [*(row["user_id"] for row in rows), organizer.id]
