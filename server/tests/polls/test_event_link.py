import asyncio
from uuid import uuid4

import pytest

from tests.polls.support import get_error

EVENT_FIELDS = {
    "title": "Potluck",
    "allDay": True,
    "startDate": "2030-03-10",
    "endDate": "2030-03-10",
}


async def send_event(poll, *, community_id=None, **fields):
    path = f"/communities/{community_id or poll.body['communityId']}/events"
    body = {**EVENT_FIELDS, "pollId": poll.id, **fields}
    return await poll.factory.client.post(path, json=body, auth=poll.organizer)


@pytest.fixture
async def date_poll(create_closed_poll):
    return await create_closed_poll("date", [])


async def test_poll_and_event_refer_to_each_other(date_poll):
    event = (await send_event(date_poll)).json()

    assert event["pollId"] == date_poll.id
    assert (await date_poll.get_json())["eventId"] == event["id"]


async def test_second_event_is_refused(date_poll):
    await send_event(date_poll)

    assert get_error(await send_event(date_poll)) == (409, "poll_has_event")


async def test_concurrent_requests_create_one_event(date_poll):
    responses = await asyncio.gather(*(send_event(date_poll) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_retry_returns_the_same_event(date_poll):
    event_id = str(uuid4())
    await send_event(date_poll, id=event_id)

    response = await send_event(date_poll, id=event_id)

    assert response.json()["id"] == event_id


async def test_cancelled_event_can_be_replaced(factory, organizer, date_poll):
    event = (await send_event(date_poll)).json()

    await factory.send_request("POST", f"/events/{event['id']}/cancel", organizer)

    assert (await date_poll.get_json())["eventId"] is None
    assert (await send_event(date_poll)).status_code == 201


async def test_open_poll_is_refused(create_poll):
    poll = await create_poll("date")

    assert get_error(await send_event(poll)) == (409, "poll_not_closed")


async def test_poll_of_another_community_is_not_found(factory, organizer, date_poll):
    other_community = await factory.create_community(organizer)

    response = await send_event(date_poll, community_id=other_community.id)

    assert response.status_code == 404
