async def test_notification_names_the_thread_the_post_and_its_author(
    factory, thread_id, organizer, member
):
    post = await factory.create_post(thread_id, member)

    (notification,) = await factory.list_items("/notifications", organizer)

    assert (notification["refId"], notification["postId"]) == (thread_id, post["id"])
    assert (notification["title"], notification["authorName"]) == ("Rent reduction", "María Ortiz")


async def test_participant_with_several_posts_is_notified_once(
    factory, thread_id, member, moderator
):
    await factory.create_post(thread_id, member)
    await factory.create_post(thread_id, member)

    await factory.create_post(thread_id, moderator)

    assert await factory.list_notification_kinds(member) == ["reply_posted"]


async def test_author_of_the_reply_is_not_notified(factory, thread_id, organizer):
    await factory.create_post(thread_id, organizer)

    assert await factory.list_notification_kinds(organizer) == []


async def test_member_who_has_not_posted_gets_no_reply_alert(factory, thread_id, organizer, member):
    await factory.create_post(thread_id, organizer)

    assert await factory.list_notification_kinds(member) == ["thread_created"]


async def test_removed_participant_is_not_notified(
    factory, community, thread_id, organizer, member
):
    await factory.create_post(thread_id, member)
    await factory.remove_member(community, member)

    await factory.create_post(thread_id, organizer)

    assert await factory.list_notification_kinds(member) == []


async def test_deleted_reply_leaves_the_inbox(client, factory, thread_id, organizer, member):
    post = await factory.create_post(thread_id, member)

    await client.delete(f"/posts/{post['id']}", auth=member)

    assert await factory.list_notification_kinds(organizer) == []
