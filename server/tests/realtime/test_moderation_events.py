async def test_dismissal_reaches_another_moderator(
    factory, open_socket, community, organizer, member, moderator
):
    await factory.create_report(community, organizer, "user", str(member.id))
    socket = await open_socket(moderator)

    await factory.moderate_target(community, "dismiss", "user", str(member.id))

    assert await socket.drain_events() == [
        {"type": "moderation.changed", "communityId": community.id, "refId": community.id}
    ]


async def test_report_in_a_sub_community_reaches_a_moderator_of_its_parent(
    factory, open_socket, community, organizer, member, moderator
):
    sub_community = await factory.create_sub_community(community)
    await factory.add_member(sub_community, member)
    socket = await open_socket(moderator)

    await factory.create_report(sub_community, organizer, "user", str(member.id))

    assert "moderation.changed" in await socket.drain_event_types()


async def test_report_does_not_reach_a_member(
    factory, open_socket, community, organizer, member, moderator
):
    socket = await open_socket(member)

    await factory.create_report(community, organizer, "user", str(moderator.id))

    assert await socket.drain_events() == []


async def test_report_does_not_reach_the_reported_moderator(
    factory, open_socket, community, member, moderator
):
    socket = await open_socket(moderator)

    await factory.create_report(community, member, "user", str(moderator.id))

    assert await socket.drain_events() == []
