from passlib.hash import pbkdf2_sha256


async def test_pending_push_moves_to_the_queue(released_database):
    connection = released_database.connection
    notification_id = await connection.fetchval(
        "UPDATE notifications SET push_due_at = created_at, push_attempt_count = 2 "
        "WHERE id = (SELECT id FROM notifications LIMIT 1) RETURNING id"
    )

    await released_database.upgrade_schema()

    rows = await connection.fetch("SELECT ref_id, kind, attempt_count FROM deliveries")
    assert [tuple(row) for row in rows] == [(notification_id, "push", 2)]


async def test_code_sent_before_the_upgrade_still_works(released_database):
    await released_database.connection.execute(
        "INSERT INTO sign_in_codes (email, code_hash, locale, failed_attempt_count, expires_at) "
        "VALUES ('dana@example.org', $1, 'en', 0, '2027-01-09T06:20:00Z')",
        pbkdf2_sha256.hash("04561298"),
    )
    await released_database.upgrade_schema()

    response = await released_database.factory.client.post(
        "/auth/verify", json={"email": "dana@example.org", "code": "04561298"}
    )

    assert response.status_code == 200
