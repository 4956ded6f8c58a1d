import asyncio
from uuid import uuid4

import pytest

MEETING = {"title": "Meeting", "startsAt": "2099-03-10T18:00:00Z", "endsAt": "2099-03-10T20:00:00Z"}


@pytest.mark.parametrize(
    ("local_time", "expected_time"),
    [
        ("2027-03-27T19:00:00+01:00", "2027-03-27T18:00:00Z"),
        ("2027-03-28T19:00:00+02:00", "2027-03-28T17:00:00Z"),
    ],
)
async def test_times_around_a_clock_change_are_returned_in_utc(
    factory, community, local_time, expected_time
):
    event = await factory.create_event(
        community, startsAt=local_time, endsAt="2027-03-29T00:00:00Z"
    )

    assert event["startsAt"] == expected_time


@pytest.mark.parametrize(
    "fields",
    [
        {"endsAt": "2099-03-10T18:00:00Z"},
        {"endsAt": "2099-03-10T19:00:00+02:00"},
        {"endsAt": None},
        {"startsAt": "2099-03-10T18:00:00"},
        {"allDay": True},
        {"allDay": True, "startDate": "2099-03-10", "endDate": "2099-03-09"},
        {"allDay": True, "startDate": "2099-03-10", "endDate": "9999-12-31"},
        {"title": "  "},
        {"capacity": 0},
    ],
    ids=str,
)
async def test_invalid_event_is_rejected(client, community, organizer, fields):
    response = await client.post(
        f"/communities/{community.id}/events", json=MEETING | fields, auth=organizer
    )

    assert response.status_code == 422
    assert response.json()["code"] == "invalid_input"


async def test_repeated_id_creates_one_event_and_one_notification(factory, community, member):
    event_id = str(uuid4())

    await asyncio.gather(*(factory.create_event(community, id=event_id) for _ in range(3)))

    events = await factory.list_items(f"/communities/{community.id}/events", member)
    assert [event["id"] for event in events] == [event_id]
    assert await factory.list_notification_kinds(member) == ["event_created"]


async def test_id_of_an_event_in_another_community_is_rejected(client, factory, event):
    other_community = await factory.create_community()

    response = await client.post(
        f"/communities/{other_community.id}/events",
        json=MEETING | {"id": event["id"]},
        auth=other_community.organizer,
    )

    assert response.status_code == 409
    assert response.json()["code"] == "id_conflict"


async def test_event_counts_the_replies_in_its_discussion(factory, event, member):
    await factory.create_post(event["threadId"], member)

    detail = await factory.get_json(f"/events/{event['id']}", member)

    assert detail["replyCount"] == 1


async def test_new_title_renames_the_discussion(factory, update_event, event, member):
    await update_event(event, title="Annual meeting")

    thread = await factory.get_json(f"/threads/{event['threadId']}", member)
    assert thread["title"] == "Annual meeting"


async def test_timed_event_can_become_an_all_day_event(update_event, event):
    response = await update_event(event, allDay=True, startDate="2099-03-10", endDate="2099-03-12")

    detail = response.json()
    assert (detail["startDate"], detail["endDate"]) == ("2099-03-10", "2099-03-12")


async def test_cancelled_event_cannot_be_edited(update_event, cancel_event, event):
    await cancel_event(event)

    response = await update_event(event, title="Annual meeting")

    assert response.status_code == 409
    assert response.json()["code"] == "event_cancelled"
