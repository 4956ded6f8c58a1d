from unittest.mock import AsyncMock

import pytest


@pytest.fixture
def cast_vote(factory):
    async def cast_vote_for_option(poll, voter, option_index=0):
        await factory.cast_ballot(poll, voter, optionId=poll["options"][option_index]["id"])

    return cast_vote_for_option


@pytest.mark.parametrize("live_results", [False, True])
@pytest.mark.parametrize("is_own_ballot", [False, True])
async def test_anonymous_ballot_sends_only_the_turnout(
    factory, open_socket, cast_vote, community, organizer, member, live_results, is_own_ballot
):
    poll = await factory.create_poll(community, anonymous=True, liveResults=live_results)
    await cast_vote(poll, organizer)
    socket = await open_socket(member if is_own_ballot else organizer)

    await cast_vote(poll, member)

    assert await socket.drain_events() == [
        {
            "type": "poll.updated",
            "communityId": community.id,
            "refId": poll["id"],
            "counts": {
                "ballotCount": 2,
                "eligibleCount": 2,
                "issuedPaperCount": 0,
                "replyCount": 0,
            },
            "results": None,
        }
    ]


async def test_changed_ballot_sends_nothing_without_live_results(
    factory, open_socket, cast_vote, community, organizer, member
):
    poll = await factory.create_poll(community, anonymous=True)
    await cast_vote(poll, member)
    socket = await open_socket(organizer)

    await cast_vote(poll, member, option_index=1)

    assert await socket.drain_events() == []


async def test_voter_receives_the_live_results_that_the_route_returns(
    factory, open_socket, cast_vote, community, organizer, member
):
    poll = await factory.create_poll(community, liveResults=True)
    await cast_vote(poll, organizer)
    await cast_vote(poll, member)
    socket = await open_socket(organizer)

    await cast_vote(poll, member, option_index=1)

    event = await socket.drain_last_event("poll.updated")
    assert event["results"] == await factory.get_json(f"/polls/{poll['id']}/results", organizer)


async def test_organizer_receives_no_live_results_before_voting(
    factory, open_socket, cast_vote, community, organizer, member
):
    poll = await factory.create_poll(community, liveResults=True)
    socket, _voter_socket = await open_socket(organizer), await open_socket(member)

    await cast_vote(poll, member)

    assert (await socket.drain_last_event("poll.updated"))["results"] is None


async def test_voter_receives_no_results_when_live_results_are_off(
    factory, open_socket, cast_vote, community, member
):
    poll = await factory.create_poll(community, liveResults=False)
    socket = await open_socket(member)

    await cast_vote(poll, member)

    assert (await socket.drain_last_event("poll.updated"))["results"] is None


async def test_reply_to_a_poll_sends_its_reply_count(
    factory, open_socket, community, organizer, member
):
    poll = await factory.create_poll(community)
    socket = await open_socket(organizer)

    await factory.create_post(poll["threadId"], member)

    assert (await socket.drain_last_event("poll.updated"))["counts"]["replyCount"] == 1


async def test_failing_count_does_not_interrupt_other_events(
    factory, open_socket, cast_vote, community, member, monkeypatch
):
    poll = await factory.create_poll(community, liveResults=True)
    socket = await open_socket(member)
    monkeypatch.setattr("convoca.polls.live_results.list_answers", AsyncMock(side_effect=KeyError))

    await cast_vote(poll, member)
    await factory.create_thread(community)

    assert await socket.drain_event_types() == ["post.created", "notification.created"]
