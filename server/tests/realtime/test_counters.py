async def test_rsvp_sends_the_answer_counts(factory, open_socket, community, organizer, member):
    event = await factory.create_event(community)
    socket = await open_socket(organizer)

    await factory.set_rsvp(event, member)

    assert await socket.drain_events() == [
        {
            "type": "rsvp.changed",
            "communityId": community.id,
            "refId": event["id"],
            "counts": {
                "goingCount": 1,
                "maybeCount": 0,
                "noCount": 0,
                "guestCount": 0,
                "waitlistCount": 0,
            },
        }
    ]


async def test_removal_sends_the_counts_without_the_released_rsvp(
    factory, open_socket, community, organizer, member
):
    event = await factory.create_event(community, capacity=1)
    await factory.set_rsvp(event, member)
    socket = await open_socket(organizer)

    await factory.remove_member(community, member)

    assert (await socket.drain_last_event("rsvp.changed"))["counts"]["goingCount"] == 0


async def acknowledge_announcement(factory, announcement, account):
    path = f"/announcements/{announcement['id']}/acknowledgement"
    await factory.send_request("PUT", path, account)


async def test_acknowledgement_sends_the_progress_to_an_organizer(
    factory, open_socket, community, organizer, member
):
    announcement = await factory.create_announcement(community, requiresAck=True)
    socket = await open_socket(organizer)

    await acknowledge_announcement(factory, announcement, member)

    assert await socket.drain_events() == [
        {
            "type": "acknowledgement.created",
            "communityId": community.id,
            "refId": announcement["id"],
            "counts": {"acknowledgedCount": 1, "recipientCount": 2},
        }
    ]


async def test_acknowledgement_sends_nothing_to_a_moderator(
    factory, open_socket, community, member, moderator
):
    announcement = await factory.create_announcement(community, requiresAck=True)
    socket = await open_socket(moderator)

    await acknowledge_announcement(factory, announcement, member)

    assert await socket.drain_events() == []


async def test_reaction_sends_only_the_counts_of_its_post(
    factory, open_socket, community, organizer, member
):
    thread = await factory.create_thread(community)
    socket = await open_socket(organizer)

    await factory.send_request("PUT", f"/posts/{thread['id']}/reactions/like", member)

    assert await socket.drain_events() == [
        {
            "type": "reactions.changed",
            "communityId": community.id,
            "refId": thread["id"],
            "threadId": thread["id"],
            "counts": [{"kind": "like", "count": 1, "isOwn": False}],
        }
    ]
