from tests.polls.support import get_error


async def send_deletion(meeting, poll):
    return await meeting.send_request("DELETE", f"/polls/{poll['id']}")


async def add_amendment(meeting, motion):
    return await meeting.execute_poll_action(motion, "amendments", question="Replace the roof")


async def list_questions(meeting):
    [item] = (await meeting.get_json())["items"]
    return [vote["question"] for vote in item["votes"]]


async def test_motion_is_deleted_with_its_amendment(meeting, motion):
    await add_amendment(meeting, motion)

    await send_deletion(meeting, motion)

    assert await list_questions(meeting) == []


async def test_amendment_is_deleted_without_its_motion(meeting, motion):
    await send_deletion(meeting, await add_amendment(meeting, motion))

    assert await list_questions(meeting) == ["Fix the roof"]


async def test_opened_vote_cannot_be_deleted(meeting, motion):
    await meeting.execute_poll_action(motion, "open")

    assert get_error(await send_deletion(meeting, motion)) == (409, "vote_in_use")


async def test_vote_cancelled_before_opening_cannot_be_deleted(meeting, motion):
    await meeting.execute_poll_action(motion, "cancel")

    assert get_error(await send_deletion(meeting, motion)) == (409, "poll_cancelled")


async def test_motion_is_deleted_with_an_amendment_cancelled_before_opening(meeting, motion):
    await meeting.execute_poll_action(await add_amendment(meeting, motion), "cancel")

    await send_deletion(meeting, motion)

    assert await list_questions(meeting) == []


async def test_motion_with_a_held_amendment_cannot_be_deleted(meeting, motion, ana):
    await meeting.hold_vote(await add_amendment(meeting, motion), ana, "no")

    assert get_error(await send_deletion(meeting, motion)) == (409, "vote_in_use")


async def test_vote_with_a_reply_cannot_be_deleted(meeting, motion, ana):
    await meeting.execute_request("POST", f"/threads/{motion['threadId']}/posts", ana, body="Why?")

    assert get_error(await send_deletion(meeting, motion)) == (409, "vote_in_use")


async def test_vote_of_an_ended_meeting_cannot_be_deleted(meeting, motion):
    await meeting.end_meeting()

    assert get_error(await send_deletion(meeting, motion)) == (409, "meeting_ended")


async def test_poll_outside_a_meeting_cannot_be_deleted(factory, community, meeting):
    poll = await factory.create_poll(community)

    assert get_error(await send_deletion(meeting, poll)) == (404, "not_found")
