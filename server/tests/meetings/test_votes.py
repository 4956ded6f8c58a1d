import pytest

from tests.polls.support import get_error


async def send_proxy_ballot(meeting, poll, holder, account):
    _, giver = await meeting.factory.get_json(f"/polls/{poll['id']}/own-voters", holder)
    answer = {"kind": poll["kind"], "choice": "no"}
    path = f"/polls/{poll['id']}/ballot"
    return await meeting.send_request("PUT", path, account, answer=answer, voterId=giver["id"])


async def send_hands(meeting, poll, **counts):
    totals = {"paperCount": sum(counts.values()), "markCounts": counts}
    return await meeting.send_poll_action(poll, "show-of-hands", totals=totals)


@pytest.fixture
async def proxy_vote(factory, meeting, motion, ana):
    """The closed motion, on which Ana voted yes for herself and no for Ruth."""
    await meeting.execute_poll_action(motion, "open")
    await factory.cast_ballot(motion, ana, choice="yes")
    await send_proxy_ballot(meeting, motion, ana, ana)
    return await meeting.execute_poll_action(motion, "close")


async def test_poll_waits_for_the_chair(meeting, motion, clock):
    clock.advance_time(days=20)

    assert (await meeting.get_poll(motion))["status"] == "draft"


async def test_repeated_opening_keeps_the_voters(meeting, motion, member):
    await meeting.execute_poll_action(motion, "open")
    await meeting.check_in(member)

    await meeting.execute_poll_action(motion, "open")

    poll = await meeting.get_poll(motion, member)
    assert (poll["eligibleCount"], poll["ineligibilityReason"]) == (2, "not_present")


async def test_holder_keeps_the_ballot_of_a_giver_who_arrives_late(meeting, motion, ana, ruth):
    await meeting.execute_poll_action(motion, "open")

    await meeting.check_in(ruth)

    assert get_error(await send_proxy_ballot(meeting, motion, ana, ruth)) == (409, "not_eligible")
    assert (await send_proxy_ballot(meeting, motion, ana, ana)).status_code == 200


async def test_named_votes_mark_a_proxy_ballot(factory, proxy_vote, ana):
    votes = await factory.list_items(f"/polls/{proxy_vote['id']}/votes", ana)

    assert [(vote["answer"]["choice"], vote["isProxy"]) for vote in votes] == [
        ("yes", False),
        ("no", True),
    ]


async def test_ballot_csv_marks_a_proxy_ballot(client, proxy_vote, ana):
    response = await client.get(f"/polls/{proxy_vote['id']}/ballots.csv", auth=ana)

    assert response.text.splitlines()[1:] == ['"Ana","yes"', '"Ana (proxy)","no"']


async def test_exports_mark_a_proxy_ballot(factory, community, proxy_vote, organizer, ana):
    community_export = await factory.get_json(f"/communities/{community.id}/export", organizer)
    personal_export = await factory.get_json("/me/export", ana)

    for ballots in (community_export["namedBallots"], personal_export["ballots"]):
        marks = {ballot["answer"]["choice"]: ballot["isProxy"] for ballot in ballots}
        assert marks == {"yes": False, "no": True}


async def test_quorum_is_that_of_the_opening_and_not_the_turnout(meeting, motion, ana):
    results = (await meeting.hold_vote(motion, ana, "yes"))["results"]

    assert (results["quorumReached"], results["tally"]["passed"]) == (True, True)


async def test_chair_is_told_first_when_there_is_no_quorum(meeting, ana):
    await meeting.start_meeting(ana)
    poll = await meeting.add_motion()
    assert get_error(await meeting.send_poll_action(poll, "open")) == (409, "no_quorum")

    results = (await meeting.hold_vote(poll, ana, "yes"))["results"]

    assert (results["quorumReached"], results["tally"]["passed"]) == (False, None)


async def test_vote_needs_a_voter(meeting):
    await meeting.start_meeting()

    response = await meeting.send_poll_action(await meeting.add_motion(), "open")

    assert get_error(response) == (409, "no_voters_present")


async def test_threshold_is_over_those_present_or_represented(meeting, motion, ana):
    poll = await meeting.add_motion(config={"thresholdBase": "eligible_voters"})

    assert (await meeting.hold_vote(poll, ana, "yes"))["results"]["tally"]["yesShare"] == 0.5


async def test_vote_alerts_only_those_who_cast_it(factory, meeting, motion, ana, ruth, member):
    await meeting.hold_vote(motion, ana, "yes")

    assert await factory.list_notification_kinds(ana) == [
        "poll_closed",
        "poll_opened",
        "proxy_confirmed",
    ]
    assert await factory.list_notification_kinds(ruth) == ["proxy_confirmed"]
    assert await factory.list_notification_kinds(member) == []


async def test_rules_are_locked_by_the_first_vote(meeting, motion):
    await meeting.execute_poll_action(motion, "open")

    response = await meeting.send_request("PUT", f"/events/{meeting.event_id}/meeting")

    assert get_error(response) == (409, "meeting_rules_locked")


async def test_show_of_hands_is_recorded_as_such(meeting, motion):
    await send_hands(meeting, motion, yes=1)

    poll = await meeting.get_poll(motion)

    assert (poll["meetingVote"]["isShowOfHands"], poll["results"]["tally"]["yesCount"]) == (True, 1)


async def test_show_of_hands_can_be_repeated_but_not_changed(meeting, motion):
    await send_hands(meeting, motion, yes=1)

    assert (await send_hands(meeting, motion, yes=1)).status_code == 204
    assert get_error(await send_hands(meeting, motion, no=1)) == (409, "poll_closed")


async def test_hands_cannot_exceed_those_present(meeting, motion):
    assert get_error(await send_hands(meeting, motion, yes=1, no=1)) == (409, "too_many_hands")
    assert (await meeting.get_poll(motion))["status"] == "draft"


async def test_secret_vote_cannot_be_a_show_of_hands(meeting, motion):
    response = await send_hands(meeting, await meeting.add_motion(anonymous=True), yes=1)

    assert get_error(response) == (409, "show_of_hands_unavailable")


async def test_only_the_holder_reads_a_secret_proxy_ballot(
    factory, meeting, motion, organizer, ana, ruth
):
    poll = await meeting.add_motion(anonymous=True)
    await meeting.execute_poll_action(poll, "open")
    await send_proxy_ballot(meeting, poll, ana, ana)
    _, giver = await factory.get_json(f"/polls/{poll['id']}/own-voters", ana)
    path = f"/polls/{poll['id']}/ballot"

    ballots = [
        await factory.get_json(path, account, voterId=giver["id"])
        for account in (ana, ruth, organizer)
    ]

    assert [ballot["answer"] for ballot in ballots] == [
        {"kind": "yes_no_abstain", "choice": "no"},
        None,
        None,
    ]
