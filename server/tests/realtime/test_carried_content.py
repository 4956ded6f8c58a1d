"""An event carries exactly what the route returns to the same member."""

import pytest


@pytest.fixture(params=["member", "organizer"])
async def viewer(request, open_socket, member, organizer):
    """Each of the two roles in turn, while the other one is connected too."""
    is_member = request.param == "member"
    await open_socket(organizer if is_member else member)
    return member if is_member else organizer


async def test_opening_carries_the_poll(factory, open_socket, community, viewer):
    socket = await open_socket(viewer)

    poll = await factory.create_poll(community, anonymous=True)

    assert await socket.drain_last_event("poll.status_changed") == {
        "type": "poll.status_changed",
        "communityId": community.id,
        "refId": poll["id"],
        "poll": await factory.get_json(f"/polls/{poll['id']}", viewer),
        "isAwaitingVote": True,
    }


@pytest.mark.parametrize("has_voted", [False, True])
async def test_close_carries_the_results_and_only_the_own_participation(
    factory, open_socket, community, organizer, has_voted
):
    voter, abstainer = await factory.create_members(community, 2)
    poll = await factory.create_poll(community, anonymous=True)
    await factory.cast_ballot(poll, voter, optionId=poll["options"][0]["id"])
    await open_socket(abstainer if has_voted else voter)
    account = voter if has_voted else abstainer
    socket = await open_socket(account)

    await factory.send_request("POST", f"/polls/{poll['id']}/close", organizer)

    event = await socket.drain_last_event("poll.status_changed")
    assert event["poll"] == await factory.get_json(f"/polls/{poll['id']}", account)


async def publish_addendum(factory, poll, organizer):
    path = f"/polls/{poll['id']}/addenda"
    await factory.send_request("POST", path, organizer, json={"text": "The quote has arrived."})


async def test_change_of_an_open_poll_carries_no_results_before_voting(
    factory, open_socket, community, organizer, member
):
    poll = await factory.create_poll(community, liveResults=True)
    await factory.cast_ballot(poll, organizer, optionId=poll["options"][0]["id"])
    socket = await open_socket(member)

    await publish_addendum(factory, poll, organizer)

    assert (await socket.drain_last_event("poll.status_changed"))["poll"]["results"] is None


async def test_member_who_cannot_vote_is_not_asked_to(factory, open_socket, community, organizer):
    poll = await factory.create_poll(community)
    socket = await open_socket(await factory.create_member(community))

    await publish_addendum(factory, poll, organizer)

    event = await socket.drain_last_event("poll.status_changed")
    assert (event["poll"], event["isAwaitingVote"]) == (None, False)


async def test_each_socket_of_a_member_gets_its_own_language(
    factory, open_socket, community, member
):
    sockets = [await open_socket(member), await open_socket(member, language="es")]

    await factory.create_announcement(
        community, title="Water off", translations={"es": {"title": "Sin agua", "body": "Martes"}}
    )

    events = [await socket.drain_last_event("announcement.updated") for socket in sockets]
    assert [event["announcement"]["title"] for event in events] == ["Water off", "Sin agua"]


@pytest.mark.parametrize("role", ["member", "organizer"])
async def test_publication_carries_the_announcement(factory, open_socket, community, role):
    accounts = {
        "member": await factory.create_member(community),
        "organizer": await factory.create_member(community, role="organizer"),
    }
    sockets = {name: await open_socket(account) for name, account in accounts.items()}

    announcement = await factory.create_announcement(community, requiresAck=True)

    event = await sockets[role].drain_last_event("announcement.updated")
    path = f"/announcements/{announcement['id']}"
    assert event["announcement"] == await factory.get_json(path, accounts[role])


async def test_alert_carries_the_unread_count_of_its_recipient(
    factory, open_socket, community, member
):
    await factory.create_announcement(community)
    sockets = [await open_socket(member), await open_socket(await factory.create_member(community))]

    await factory.create_poll(community)

    events = [await socket.drain_last_event("notification.created") for socket in sockets]
    assert [event["unreadCount"] for event in events] == [2, 1]


async def test_large_audience_gets_a_refetch_window_by_its_size(
    factory, open_socket, community, organizer, member, monkeypatch
):
    monkeypatch.setattr("convoca.realtime.hub.MIN_SPREAD_AUDIENCE_SIZE", 2)
    socket, _second_socket = await open_socket(member), await open_socket(organizer)

    await factory.create_thread(community)

    assert (await socket.drain_last_event("post.created"))["refetchWindowMs"] == 50
