import pytest

from tests.polls.support import get_error


@pytest.fixture
async def amendment(meeting, motion):
    return await meeting.execute_poll_action(motion, "amendments", question="Replace the roof")


async def send_edit(meeting, poll, **changes):
    body = {name: poll[name] for name in ("kind", "question", "closesAt")}
    return await meeting.send_request("PUT", f"/polls/{poll['id']}", **body | changes)


async def test_amendment_is_voted_on_first(meeting, motion, amendment):
    assert get_error(await meeting.send_poll_action(motion, "open")) == (409, "amendment_pending")


@pytest.mark.parametrize(
    ("choice", "expected_question"), [("yes", "Replace the roof"), ("no", "Fix the roof")]
)
async def test_motion_takes_only_a_passed_wording(
    meeting, motion, amendment, ana, choice, expected_question
):
    await meeting.hold_vote(amendment, ana, choice)

    assert (await meeting.get_poll(motion))["question"] == expected_question


async def test_amendment_without_a_quorum_changes_nothing(meeting, motion, amendment, ana, ruth):
    await meeting.execute_request("DELETE", f"{meeting.path}/proxies/{ruth.id}", ruth)

    await meeting.hold_vote(amendment, ana, "yes")

    assert (await meeting.get_poll(motion))["question"] == "Fix the roof"


async def test_amendments_are_voted_on_one_at_a_time(meeting, motion, amendment):
    second = await meeting.execute_poll_action(motion, "amendments", question="Patch the roof")
    await meeting.execute_poll_action(amendment, "open")

    assert get_error(await meeting.send_poll_action(second, "open")) == (409, "amendment_pending")


async def test_every_wording_stays_on_record(meeting, motion, amendment, ana):
    second = await meeting.execute_poll_action(motion, "amendments", question="Patch the roof")
    for poll in (amendment, second, motion):
        await meeting.hold_vote(poll, ana, "yes")
    await meeting.end_meeting()

    [item] = (await meeting.get_json("/minutes"))["items"]

    assert [
        (poll["meetingVote"]["previousWording"]["question"], poll["question"])
        for poll in item["polls"]
    ] == [
        ("Fix the roof", "Replace the roof"),
        ("Replace the roof", "Patch the roof"),
        ("Fix the roof", "Patch the roof"),
    ]


async def test_amended_motion_is_not_shown_in_its_old_translation(
    factory, community, meeting, motion, ana
):
    reader = await factory.create_member(community, locale="es")
    poll = await meeting.add_motion(translations={"es": {"question": "Reparar el tejado"}})
    amendment = await meeting.execute_poll_action(poll, "amendments", question="Replace the roof")

    await meeting.hold_vote(amendment, ana, "yes")

    assert (await meeting.get_poll(poll, reader))["question"] == "Replace the roof"


async def test_edit_does_not_open_a_motion(meeting, motion):
    poll = (await send_edit(meeting, motion, question="Patch the roof")).json()

    assert (poll["question"], poll["status"]) == ("Patch the roof", "draft")


async def test_amended_motion_cannot_be_edited(meeting, motion, amendment, ana):
    await meeting.hold_vote(amendment, ana, "yes")

    assert get_error(await send_edit(meeting, motion)) == (409, "wording_on_record")


async def test_motion_keeps_its_kind_while_an_amendment_waits(meeting, motion, amendment):
    response = await send_edit(meeting, motion, kind="open_text")

    assert get_error(response) == (409, "amendment_pending")
