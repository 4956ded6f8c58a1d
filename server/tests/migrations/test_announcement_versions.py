import pytest


@pytest.fixture
async def announcement_id(released_database):
    """The seed's announcement that 36 members have acknowledged."""
    return await released_database.connection.fetchval(
        "SELECT id FROM announcements WHERE title LIKE 'Water off Tuesday%'"
    )


async def test_text_acknowledged_at_revision_0003_survives_an_edit(
    released_database, announcement_id
):
    await released_database.upgrade_schema()
    factory, path = released_database.factory, f"/announcements/{announcement_id}"
    organizer = await released_database.sign_in("dana@example.org")

    await factory.send_request("PUT", path, organizer, json={"title": "Friday", "body": "At 9."})

    [version] = await factory.list_items(f"{path}/versions", organizer)
    assert version["title"] == "Water off Tuesday, 9 am to 1 pm"
    assert version["attachmentNames"] == ["Plumber notice.pdf"]


async def test_acknowledgements_before_a_stored_edit_are_outdated(
    released_database, announcement_id
):
    await released_database.connection.execute(
        "UPDATE announcements SET edited_at = published_at + interval '1 hour' WHERE id = $1",
        announcement_id,
    )

    await released_database.upgrade_schema()

    organizer = await released_database.sign_in("dana@example.org")
    path = f"/announcements/{announcement_id}"
    detail = await released_database.factory.get_json(path, organizer)
    assert (detail["version"], detail["outdatedAcknowledgementCount"]) == (2, 36)
