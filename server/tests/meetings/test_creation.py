from tests.polls.support import get_error


async def send_creation(meeting, **rules):
    path = f"/events/{meeting.event_id}/meeting"
    return await meeting.send_request("PUT", path, expectedVersion=0, **rules)


async def test_repeated_creation_returns_the_meeting(meeting):
    response = await send_creation(meeting, quorumCount=2, maxProxiesPerHolder=1)

    assert response.json()["id"] == meeting.id


async def test_second_creation_does_not_replace_the_rules(meeting):
    assert get_error(await send_creation(meeting)) == (409, "version_conflict")


async def test_cancelling_the_event_cancels_a_planned_meeting(meeting):
    await meeting.execute_request("POST", f"/events/{meeting.event_id}/cancel")

    assert (await meeting.get_json())["isCancelled"]
