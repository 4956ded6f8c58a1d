import pytest

from tests.support.factory import format_time_from_now

INVISIBLE_TEXT = "\u200b\u3164\u200b"


@pytest.fixture
def send_poll(client, community):
    async def send_poll_with_labels(*labels):
        body = {
            "kind": "single_choice",
            "question": "Which repair?",
            "options": [{"label": label} for label in labels],
            "closesAt": format_time_from_now(days=1),
        }
        path = f"/communities/{community.id}/polls"
        return await client.post(path, json=body, auth=community.organizer)

    return send_poll_with_labels


@pytest.mark.parametrize(
    ("resource", "body"),
    [
        ("sub-communities", {"name": INVISIBLE_TEXT}),
        ("announcements", {"title": INVISIBLE_TEXT, "body": "Fixed"}),
        ("announcements", {"title": "Lift", "body": INVISIBLE_TEXT}),
        ("threads", {"title": "Lift", "body": INVISIBLE_TEXT}),
    ],
)
async def test_invisible_content_is_refused(client, community, organizer, resource, body):
    path = f"/communities/{community.id}/{resource}"

    response = await client.post(path, json=body, auth=organizer)

    assert response.status_code == 422


async def test_invisible_display_name_is_refused(client, organizer):
    response = await client.patch("/me", json={"displayName": INVISIBLE_TEXT}, auth=organizer)

    assert response.status_code == 422


async def test_invisible_option_is_refused(send_poll):
    assert (await send_poll("Roof", INVISIBLE_TEXT)).status_code == 422


async def test_options_that_differ_by_a_direction_mark_are_duplicates(send_poll):
    assert (await send_poll("Roof", "Roof\u200f")).status_code == 422


async def test_joiners_inside_emoji_and_persian_words_are_kept(send_poll):
    response = await send_poll("👩\u200d🔧", "می\u200cخواهم")

    labels = [option["label"] for option in response.json()["options"]]
    assert labels == ["👩\u200d🔧", "می\u200cخواهم"]
