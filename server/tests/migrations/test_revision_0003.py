import pytest


@pytest.mark.parametrize("resource", ["announcements", "polls", "events", "threads"])
async def test_every_item_stored_at_revision_0003_opens(released_database, resource):
    rows = await released_database.connection.fetch(
        f"SELECT {resource}.id::text FROM {resource} JOIN communities"
        " ON communities.id = community_id AND communities.name = 'Elm St Tenants'"
    )
    stored_ids = [row["id"] for row in rows]

    await released_database.upgrade_schema()

    organizer = await released_database.sign_in("dana@example.org")
    items = [
        await released_database.factory.get_json(f"/{resource}/{stored_id}", organizer)
        for stored_id in stored_ids
    ]
    assert [item["id"] for item in items] == stored_ids != []
