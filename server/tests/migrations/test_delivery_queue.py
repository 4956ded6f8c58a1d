async def test_pending_push_moves_to_the_queue(released_database):
    connection = released_database.connection
    notification_id = await connection.fetchval(
        "UPDATE notifications SET push_due_at = created_at, push_attempt_count = 2 "
        "WHERE id = (SELECT id FROM notifications LIMIT 1) RETURNING id"
    )

    await released_database.upgrade_schema()

    rows = await connection.fetch("SELECT ref_id, kind, attempt_count FROM deliveries")
    assert [tuple(row) for row in rows] == [(notification_id, "push", 2)]
