from uuid import uuid4

import pytest

from convoca.core.locks import LockScope
from tests.polls.support import build_selections, get_error
from tests.support.factory import format_time_from_now
from tests.support.locking import send_queued_requests
from tests.support.meetings import create_meeting


async def send_runoff(poll, organizer=None, *, community_id=None, **fields):
    path = f"/communities/{community_id or poll.body['communityId']}/polls"
    body = {
        "kind": "approval",
        "question": "Runoff",
        "options": [{"label": "A"}, {"label": "B"}],
        "closesAt": format_time_from_now(days=1),
        "tiedPollId": poll.id,
    }
    auth = organizer or poll.organizer
    return await poll.factory.client.post(path, json=body | fields, auth=auth)


@pytest.fixture
async def tied_poll(create_closed_poll):
    return await create_closed_poll("approval", build_selections("AB"))


async def test_poll_refers_to_its_runoff(tied_poll):
    runoff = (await send_runoff(tied_poll)).json()

    assert (await tied_poll.get_json())["runoffId"] == runoff["id"]


async def test_runoff_publishes_a_change_of_the_tied_poll(tied_poll, drain_events):
    await send_runoff(tied_poll)

    events = [(event["type"], event["ref_id"]) for event in await drain_events()]
    assert ("poll.status_changed", tied_poll.id) in events


async def test_two_organizers_create_one_runoff(factory, community, tied_poll):
    other_organizer = await factory.create_member(community, role="organizer")
    requests = [send_runoff(tied_poll), send_runoff(tied_poll, other_organizer)]

    statuses = await send_queued_requests(factory, tied_poll.id, *requests, scope=LockScope.POLL)

    assert statuses == [201, 409]


async def test_runoff_on_an_agenda_prevents_another(factory, community, tied_poll):
    meeting = await create_meeting(factory, community)
    await meeting.add_motion(tiedPollId=tied_poll.id)

    assert get_error(await send_runoff(tied_poll)) == (409, "poll_has_runoff")


async def test_retry_returns_the_same_runoff(tied_poll):
    runoff_id = str(uuid4())
    await send_runoff(tied_poll, id=runoff_id)

    response = await send_runoff(tied_poll, id=runoff_id)

    assert response.json()["id"] == runoff_id


async def test_poll_does_not_refer_to_a_cancelled_runoff(factory, organizer, tied_poll):
    runoff = (await send_runoff(tied_poll)).json()

    await factory.send_request("POST", f"/polls/{runoff['id']}/cancel", organizer)

    assert (await tied_poll.get_json())["runoffId"] is None


async def test_cancelled_runoff_can_be_replaced(factory, organizer, tied_poll):
    runoff = (await send_runoff(tied_poll)).json()

    await factory.send_request("POST", f"/polls/{runoff['id']}/cancel", organizer)

    assert (await send_runoff(tied_poll)).status_code == 201


async def test_open_poll_is_refused(poll):
    assert get_error(await send_runoff(poll)) == (409, "poll_not_closed")


async def test_poll_of_another_community_is_not_found(factory, organizer, tied_poll):
    other_community = await factory.create_community(organizer)

    response = await send_runoff(tied_poll, community_id=other_community.id)

    assert response.status_code == 404
