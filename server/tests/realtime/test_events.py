from uuid import uuid4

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


async def test_anonymous_ballot_sends_poll_updated_without_voter_or_counts(
    factory, open_socket, community, organizer, member
):
    socket = await open_socket(organizer)
    poll = await factory.create_poll(community, anonymous=True)
    await socket.drain_events()

    await factory.cast_ballot(poll, member, optionId=poll["options"][0]["id"])

    assert await socket.drain_events() == [
        {"type": "poll.updated", "communityId": community.id, "refId": poll["id"]}
    ]


async def test_rsvp_sends_rsvp_changed(factory, open_socket, community, organizer, member):
    socket = await open_socket(organizer)
    event = await factory.create_event(community)
    await socket.drain_events()

    await factory.set_rsvp(event, member)

    assert await socket.drain_events() == [
        {"type": "rsvp.changed", "communityId": community.id, "refId": event["id"]}
    ]


async def test_notification_created_reaches_only_the_notified_members(
    factory, open_socket, community, organizer, member, moderator
):
    participant_socket, other_socket = await open_socket(member), await open_socket(moderator)
    thread = await factory.create_thread(community, member)

    await factory.create_post(thread["id"], organizer)

    assert "notification.created" in await participant_socket.drain_event_types()
    assert set(await other_socket.drain_event_types()) == {"post.created"}


async def test_event_is_sent_only_after_the_commit(session_factory, open_socket, community, member):
    socket = await open_socket(member)

    async with session_factory.begin() as session:
        await publish_event(session, RealtimeEventType.POLL_UPDATED, community.id, uuid4())
        types_before_commit = await socket.drain_event_types()

    assert types_before_commit == []
    assert await socket.drain_event_types() == ["poll.updated"]


async def test_event_is_discarded_by_a_rollback(session_factory, open_socket, community, member):
    socket = await open_socket(member)

    async with session_factory() as session:
        await publish_event(session, RealtimeEventType.POLL_UPDATED, community.id, uuid4())
        await session.rollback()

    assert await socket.drain_events() == []


async def test_event_does_not_reach_another_community(factory, open_socket, member):
    socket = await open_socket(member)

    await factory.create_announcement(await factory.create_community())

    assert await socket.drain_events() == []


async def test_event_of_a_sub_community_does_not_reach_its_parent(
    factory, open_socket, community, member
):
    socket = await open_socket(member)
    sub_community = await factory.create_sub_community(community)
    await socket.drain_events()

    await factory.create_announcement(sub_community)

    assert await socket.drain_events() == []


async def test_open_socket_receives_the_events_of_a_community_joined_later(
    factory, open_socket, community
):
    account = await factory.create_account()
    socket = await open_socket(account)

    await factory.add_member(community, account)
    await factory.create_thread(community)

    assert "post.created" in await socket.drain_event_types()


async def test_removal_sends_access_changed_to_the_removed_member_only(
    factory, open_socket, community, member, moderator
):
    member_socket, other_socket = await open_socket(member), await open_socket(moderator)

    await factory.remove_member(community, member)

    assert await member_socket.drain_event_types() == ["access.changed"]
    assert "access.changed" not in await other_socket.drain_event_types()


async def test_removed_member_gets_no_event_notification_push_or_download(
    client, factory, adapters, run_job, open_socket, community, organizer, member
):
    device = {"token": "phone", "platform": "ios"}
    await factory.send_request("PUT", "/me/device-token", member, json=device)
    thread = await factory.create_thread(community, member)
    file = await factory.upload_file(community)
    socket = await open_socket(member)
    await factory.remove_member(community, member)
    await socket.drain_events()

    await factory.create_post(thread["id"], organizer)
    await run_job("dispatch_pushes")

    assert await socket.drain_events() == []
    assert await factory.list_notification_kinds(member) == []
    assert adapters.push_sender.pushes == []
    assert (await client.get(f"/files/{file['id']}", auth=member)).status_code == 404
