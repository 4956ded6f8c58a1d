import json


async def test_stored_date_slots_are_sorted(released_database):
    options = [
        {"id": "a", "label": "", "date": "2030-06-03"},
        {"id": "b", "label": "", "date": "2030-06-17"},
        {
            "id": "c",
            "label": "",
            "starts_at": "2030-06-10T17:00:00Z",
            "ends_at": "2030-06-10T18:00:00Z",
        },
    ]
    poll_id = await released_database.connection.fetchval(
        "UPDATE polls SET options = $1 WHERE question = 'Potluck dinner date' RETURNING id",
        json.dumps(options),
    )

    await released_database.upgrade_schema()

    organizer = await released_database.sign_in("dana@example.org")
    poll = await released_database.factory.get_json(f"/polls/{poll_id}", organizer)
    assert [option["id"] for option in poll["options"]] == ["a", "c", "b"]
