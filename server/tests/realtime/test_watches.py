import json

import pytest


@pytest.fixture
async def poll(factory, community, member):
    return await factory.create_poll(community, anonymous=True)


@pytest.fixture
def cast_vote(factory, poll, member):
    return lambda: factory.cast_ballot(poll, member, optionId=poll["options"][0]["id"])


def build_watch(community, ref_id=None):
    return {"type": "poll.updated", "communityId": community.id, "refId": ref_id}


async def test_turnout_is_not_sent_without_a_watch(open_socket, organizer, cast_vote):
    socket = await open_socket(organizer, watches=[])

    await cast_vote()

    assert await socket.drain_events() == []


async def test_watch_of_a_community_receives_the_turnout(
    open_socket, community, organizer, cast_vote
):
    socket = await open_socket(organizer, watches=[build_watch(community)])

    await cast_vote()

    assert await socket.drain_event_types() == ["poll.updated"]


async def test_new_watch_of_a_poll_receives_its_current_turnout(
    open_socket, community, organizer, poll, cast_vote
):
    await cast_vote()
    socket = await open_socket(organizer, watches=[])

    await socket.connection.send(json.dumps({"watches": [build_watch(community, poll["id"])]}))

    assert (await socket.receive_message())["counts"]["ballotCount"] == 1


async def test_new_watch_sends_nothing_to_other_watchers(
    open_socket, community, organizer, member, poll
):
    socket = await open_socket(organizer, watches=[build_watch(community, poll["id"])])

    await open_socket(member, watches=[build_watch(community, poll["id"])])

    assert await socket.drain_events() == []


@pytest.mark.parametrize("names_own_community", [False, True])
async def test_watch_of_a_non_member_receives_nothing(
    factory, open_socket, community, poll, names_own_community
):
    own_community = await factory.create_community()
    watch = build_watch(own_community if names_own_community else community, poll["id"])
    socket = await open_socket()

    await socket.send_token(own_community.organizer, watches=[watch])
    await socket.receive_message()

    assert await socket.drain_last_event("poll.updated") is None
