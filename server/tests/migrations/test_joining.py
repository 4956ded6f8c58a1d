from passlib.hash import pbkdf2_sha256


async def test_code_that_was_sent_before_the_upgrade_signs_in(released_database):
    await released_database.connection.execute(
        "INSERT INTO sign_in_codes (email, code_hash, locale, failed_attempt_count, expires_at)"
        " VALUES ('dana@example.org', $1, 'en', 0, '2027-01-09T06:20:00Z')",
        pbkdf2_sha256.hash("04561298"),
    )

    await released_database.upgrade_schema()

    body = {"email": "dana@example.org", "code": "04561298"}
    response = await released_database.factory.send_request("POST", "/auth/verify", None, json=body)
    assert response["user"]["displayName"] == "Dana Reyes"


async def test_stored_join_requests_open_without_an_answer(released_database):
    connection = released_database.connection
    community_id = await connection.fetchval("SELECT community_id FROM join_requests")

    await released_database.upgrade_schema()

    organizer = await released_database.sign_in("dana@example.org")
    path = f"/communities/{community_id}/join-requests"
    items = await released_database.factory.list_items(path, organizer)
    assert [item["answer"] for item in items] == ["", ""]


async def test_upgrade_adds_no_sub_community_to_calendar_links(released_database):
    await released_database.upgrade_schema()

    organizer = await released_database.sign_in("dana@example.org")
    items = await released_database.factory.list_items("/communities", organizer)
    assert [item["name"] for item in items if item["calendarFeedEnabled"]] == ["Elm St Tenants"]
