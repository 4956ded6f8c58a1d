"""revision_0003_results.json holds each poll's results, as the code of that revision closed it."""

import json
from pathlib import Path

RESULTS_PATH = Path(__file__).with_name("revision_0003_results.json")


def remove_new_fields(value, released_value):
    """Return `value` without the keys, at any depth, that `released_value` lacks."""
    if isinstance(released_value, dict):
        return {key: remove_new_fields(value[key], item) for key, item in released_value.items()}
    if isinstance(released_value, list):
        return [remove_new_fields(*pair) for pair in zip(value, released_value, strict=True)]
    return value


async def fetch_final_results(factory, poll_id, organizer):
    poll = await factory.get_json(f"/polls/{poll_id}", organizer)
    if poll["status"] == "open":
        poll = await factory.send_request("POST", f"/polls/{poll_id}/close", organizer)
    return poll["results"]


async def test_open_and_closed_polls_have_the_same_results_after_the_upgrade(released_database):
    expected_results = json.loads(RESULTS_PATH.read_text())

    await released_database.upgrade_schema()

    organizer = await released_database.sign_in("dana@example.org")
    results = {
        poll_id: await fetch_final_results(released_database.factory, poll_id, organizer)
        for poll_id in expected_results
    }
    assert len(results) == 26
    assert remove_new_fields(results, expected_results) == expected_results
