async def test_notification_created_reaches_a_notified_member(
    factory, open_socket, community, organizer, member
):
    thread = await factory.create_thread(community, member)
    socket = await open_socket(member)

    await factory.create_post(thread["id"], organizer)

    assert sorted(await socket.drain_event_types()) == ["notification.created", "post.created"]


async def test_notification_created_does_not_reach_other_members(
    factory, open_socket, community, organizer, member, moderator
):
    thread = await factory.create_thread(community, member)
    socket = await open_socket(moderator)

    await factory.create_post(thread["id"], organizer)

    assert await socket.drain_event_types() == ["post.created"]


async def test_event_does_not_reach_another_community(factory, open_socket, member):
    socket = await open_socket(member)

    await factory.create_announcement(await factory.create_community())

    assert await socket.drain_events() == []


async def test_event_of_a_sub_community_does_not_reach_its_parent(
    factory, open_socket, community, member
):
    sub_community = await factory.create_sub_community(community)
    socket = await open_socket(member)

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


async def test_removal_sends_access_changed_to_the_removed_member(
    factory, open_socket, community, member
):
    socket = await open_socket(member)

    await factory.remove_member(community, member)

    assert await socket.drain_event_types() == ["access.changed"]


async def test_removal_does_not_send_access_changed_to_other_members(
    factory, open_socket, community, member, moderator
):
    socket = await open_socket(moderator)

    await factory.remove_member(community, member)

    assert "access.changed" not in await socket.drain_event_types()


async def test_removed_member_receives_no_event_of_their_thread(
    factory, open_socket, community, organizer, member
):
    thread = await factory.create_thread(community, member)
    socket = await open_socket(member)
    await factory.remove_member(community, member)
    await socket.drain_events()

    await factory.create_post(thread["id"], organizer)

    assert await socket.drain_events() == []
