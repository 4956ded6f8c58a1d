import pytest

from tests.polls.support import get_error

RESULT_SUFFIXES = ["/results", "/votes", "/comments"]
ALL_HIDDEN = [(409, "results_hidden")] * 3
ALL_VISIBLE = [(200, None)] * 3


async def list_result_errors(poll, account):
    return [
        get_error(await poll.send_request("GET", suffix, account)) for suffix in RESULT_SUFFIXES
    ]


@pytest.fixture
async def hidden_poll(create_poll, organizer, member):
    poll = await create_poll("feature_feedback", liveResults=False)
    await poll.cast_ballot(organizer)
    await poll.cast_ballot(member)
    return poll


async def test_results_are_hidden_from_voters_and_organizers_while_open(
    hidden_poll, organizer, member
):
    assert await list_result_errors(hidden_poll, member) == ALL_HIDDEN
    assert await list_result_errors(hidden_poll, organizer) == ALL_HIDDEN


async def test_detail_shows_only_the_turnout_while_results_are_hidden(hidden_poll):
    detail = await hidden_poll.get_json()

    assert (detail["ballotCount"], detail["eligibleCount"], detail["results"]) == (2, 2, None)


async def test_no_response_depends_on_a_hidden_answer(
    factory, community, moderator, hidden_poll, organizer, member
):
    paths = [
        hidden_poll.path,
        f"{hidden_poll.path}/ballot",
        f"/communities/{community.id}/polls",
        f"/threads/{hidden_poll.body['threadId']}/posts",
        "/dashboard",
        "/notifications",
    ]
    requests = [(path, viewer) for path in paths for viewer in (organizer, moderator)]
    earlier_bodies = [await factory.get_json(*request) for request in requests]

    await hidden_poll.cast_ballot(member, feedback={"A": {"vote": "down", "comment": "Too dear"}})

    assert [await factory.get_json(*request) for request in requests] == earlier_bodies


async def test_every_member_sees_the_results_after_the_close(factory, community, hidden_poll):
    await hidden_poll.end_poll()

    later_member = await factory.create_member(community)

    assert await list_result_errors(hidden_poll, later_member) == ALL_VISIBLE
    assert (await hidden_poll.get_json(account=later_member))["results"]["ballotCount"] == 2


async def test_results_are_visible_after_the_closing_time_without_the_scheduler(clock, hidden_poll):
    clock.advance_time(days=7)

    assert (await hidden_poll.get_json("/results"))["ballotCount"] == 2


async def test_live_results_are_visible_after_voting(poll, member):
    await poll.cast_ballot(member)

    assert await list_result_errors(poll, member) == ALL_VISIBLE


async def test_live_results_are_hidden_from_an_organizer_who_has_not_voted(poll, organizer, member):
    await poll.cast_ballot(member)

    assert await list_result_errors(poll, organizer) == ALL_HIDDEN
    assert (await poll.get_json())["results"] is None


async def test_dashboard_omits_live_results(factory, poll, organizer, member):
    await poll.cast_ballot(member)

    [item] = (await factory.get_json("/dashboard", organizer))["polls"]

    assert (item["ballotCount"], item["results"]) == (1, None)


async def test_cancellation_hides_live_results(poll, member):
    await poll.cast_ballot(member)
    await poll.get_json("/results", member)

    await poll.end_poll("cancel")

    assert await list_result_errors(poll, member) == ALL_HIDDEN
    assert (await poll.get_json(account=member))["results"] is None
