import pytest


@pytest.fixture
def set_block(factory):
    def send_request(blocker, blocked, method="PUT"):
        return factory.send_request(method, f"/me/blocks/{blocked.id}", blocker)

    return send_request


async def test_posts_are_marked_for_the_blocker_alone(
    factory, set_block, posts_path, organizer, member, moderator
):
    await set_block(member, organizer)

    pages = [await factory.list_items(posts_path, user) for user in (member, moderator, organizer)]

    assert [post["isAuthorBlocked"] for [post] in pages] == [True, False, False]


async def test_unblocking_restores_the_posts(factory, set_block, posts_path, organizer, member):
    await set_block(member, organizer)

    await set_block(member, organizer, "DELETE")

    assert (await factory.list_items(posts_path, member))[0]["isAuthorBlocked"] is False


async def test_thread_list_neither_quotes_nor_counts_a_blocked_post(
    factory, set_block, thread_id, threads_path, organizer, member
):
    await set_block(member, organizer)

    [thread] = await factory.list_items(threads_path, member)

    assert (thread["latestExcerpt"], thread["unreadCount"]) == (None, 0)


async def test_threads_replies_and_mentions_stop_alerting(
    factory, community, set_block, thread_id, organizer, member
):
    await factory.create_post(thread_id, member)
    await set_block(member, organizer)

    await factory.create_content(community, "threads", {"title": "Rent", "body": "Ideas?"})
    mentions = [{"userId": member.id, "name": "María"}]
    await factory.create_post(thread_id, organizer, "@María", mentions=mentions)

    assert await factory.list_notification_kinds(member) == []


async def test_announcements_and_polls_still_alert(
    factory, community, set_block, organizer, member
):
    await set_block(member, organizer)

    await factory.create_announcement(community)
    await factory.create_poll(community)

    kinds = await factory.list_notification_kinds(member)
    assert kinds == ["poll_opened", "announcement_published"]
