async def test_stored_members_are_counted_in_their_language(released_database):
    connection = released_database.connection
    await connection.execute("UPDATE users SET locale = 'fr'")
    community_id = await connection.fetchval(
        "SELECT id FROM communities WHERE name = 'Elm St Tenants'"
    )

    await released_database.upgrade_schema()

    organizer = await released_database.sign_in("dana@example.org")
    path = f"/communities/{community_id}/languages"
    usages = await released_database.factory.get_json(path, organizer)
    assert [usage["language"] for usage in usages] == ["fr"]
