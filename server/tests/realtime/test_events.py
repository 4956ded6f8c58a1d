from uuid import uuid4

import pytest

from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


async def test_reply_sends_post_created_with_the_thread_id(
    factory, open_socket, community, organizer, member
):
    thread = await factory.create_thread(community)
    socket = await open_socket(member)

    await factory.create_post(thread["id"], organizer)

    assert await socket.drain_events() == [
        {"type": "post.created", "communityId": community.id, "refId": thread["id"]}
    ]


async def test_event_is_not_sent_before_the_commit(session_factory, open_socket, community, member):
    socket = await open_socket(member)

    async with session_factory.begin() as session:
        await publish_event(session, RealtimeEventType.POST_CREATED, community.id, uuid4())

        assert await socket.drain_events() == []


async def test_event_is_sent_after_the_commit(session_factory, open_socket, community, member):
    socket = await open_socket(member)

    async with session_factory.begin() as session:
        await publish_event(session, RealtimeEventType.POST_CREATED, community.id, uuid4())

    assert await socket.drain_event_types() == ["post.created"]


async def test_event_is_discarded_by_a_rollback(session_factory, open_socket, community, member):
    socket = await open_socket(member)

    async with session_factory() as session:
        await publish_event(session, RealtimeEventType.POST_CREATED, community.id, uuid4())
        await session.rollback()

    assert await socket.drain_events() == []


async def test_profile_change_reaches_the_sockets_of_its_user(factory, open_socket, member):
    socket = await open_socket(member)

    await factory.send_request("PATCH", "/me", member, json={"locale": "fr"})

    assert await socket.drain_events() == [
        {"type": "profile.updated", "communityId": None, "refId": str(member.id)}
    ]


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/communities/{id}/notification-preferences/polls", {"channel": "off"}),
        ("/me/quiet-hours", {"window": None}),
        ("/me/email-alerts", {"isEnabled": False}),
    ],
)
async def test_preference_change_reaches_the_sockets_of_its_user(
    factory, open_socket, community, member, path, body
):
    socket = await open_socket(member)

    await factory.send_request("PUT", path.format(id=community.id), member, json=body)

    assert await socket.drain_event_types() == ["profile.updated"]


async def test_profile_change_does_not_reach_other_members(factory, open_socket, organizer, member):
    socket = await open_socket(organizer)

    await factory.send_request("PATCH", "/me", member, json={"locale": "fr"})

    assert await socket.drain_events() == []
