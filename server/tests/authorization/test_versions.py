import asyncio
from dataclasses import dataclass
from uuid import uuid4

import pytest

from tests.support.factory import format_time_from_now


@dataclass(frozen=True)
class Item:
    creation_path: str
    method: str
    path: str
    text_field: str
    body: dict


@pytest.fixture(params=["announcements", "polls", "events", "communities"])
async def item(request, factory, community, organizer):
    start_time, end_time = format_time_from_now(days=3), format_time_from_now(days=4)
    collection, method, text_field, other_fields = {
        "announcements": ("announcements", "PUT", "title", {"body": "Fill some bottles."}),
        "polls": ("polls", "PUT", "question", {"kind": "yes_no", "closesAt": end_time}),
        "events": ("events", "PUT", "title", {"startsAt": start_time, "endsAt": end_time}),
        "communities": ("sub-communities", "PATCH", "name", {}),
    }[request.param]
    creation_path = f"/communities/{community.id}/{collection}"
    body = {"id": str(uuid4()), text_field: "Original", **other_fields}
    await factory.send_request("POST", creation_path, organizer, json=body)
    return Item(creation_path, method, f"/{request.param}/{body['id']}", text_field, body)


@pytest.fixture
def send_edit(client, item, organizer):
    def send_request(text, **fields):
        body = item.body | {item.text_field: text} | fields
        return client.request(item.method, item.path, json=body, auth=organizer)

    return send_request


@pytest.fixture
def get_text_and_version(factory, item, organizer):
    async def send_request():
        detail = await factory.get_json(item.path, organizer)
        return detail[item.text_field], detail["version"]

    return send_request


async def test_edit_without_expected_version_increments_the_version(
    send_edit, get_text_and_version
):
    await send_edit("Corrected")

    assert await get_text_and_version() == ("Corrected", 2)


async def test_edit_of_an_older_version_is_refused(send_edit, get_text_and_version):
    await send_edit("Corrected", expectedVersion=1)

    response = await send_edit("Delayed", expectedVersion=1)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
    assert await get_text_and_version() == ("Corrected", 2)


async def test_one_of_several_concurrent_edits_succeeds(send_edit):
    edits = [send_edit(f"Edit {index}", expectedVersion=1) for index in range(4)]

    responses = await asyncio.gather(*edits)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_delayed_creation_does_not_undo_an_edit(
    factory, item, organizer, send_edit, get_text_and_version
):
    await send_edit("Corrected")

    await factory.send_request("POST", item.creation_path, organizer, json=item.body)

    assert await get_text_and_version() == ("Corrected", 2)


async def test_responses_of_members_do_not_increment_a_version(factory, community, member):
    announcement_path = f"/announcements/{(await factory.create_announcement(community))['id']}"
    event = await factory.create_event(community)

    await factory.send_request("PUT", f"{announcement_path}/acknowledgement", member)
    await factory.set_rsvp(event, member)

    paths = [announcement_path, f"/events/{event['id']}", f"/communities/{community.id}"]
    assert [(await factory.get_json(path, member))["version"] for path in paths] == [1, 1, 1]


async def test_outcome_of_an_older_version_is_refused(client, factory, community, organizer):
    path = f"/polls/{(await factory.create_poll(community))['id']}"
    await factory.send_request("POST", f"{path}/close", organizer)
    first_outcome = {"text": "Roof first.", "expectedVersion": 1}
    await factory.send_request("PUT", f"{path}/outcome", organizer, json=first_outcome)

    second_outcome = {"text": "Boiler first.", "expectedVersion": 1}
    response = await client.put(f"{path}/outcome", json=second_outcome, auth=organizer)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
