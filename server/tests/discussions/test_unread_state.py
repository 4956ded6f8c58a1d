import pytest
from sqlalchemy import insert

from convoca.models.discussions import Post


@pytest.fixture
def mark_read(factory, thread_id):
    async def put_read_marker(account, number):
        path = f"/threads/{thread_id}/read-marker"
        await factory.send_request("PUT", path, account, json={"lastPostNumber": number})

    return put_read_marker


@pytest.fixture
def list_unread_counts(factory, threads_path):
    async def list_counts(account):
        return [thread["unreadCount"] for thread in await factory.list_items(threads_path, account)]

    return list_counts


@pytest.fixture
def mark_posts_read(factory, thread_id):
    async def put_read_marker(account, *post_ids):
        path = f"/threads/{thread_id}/read-marker"
        await factory.send_request("PUT", path, account, json={"postIds": post_ids})

    return put_read_marker


async def test_only_the_reported_posts_become_read(
    factory, thread_id, organizer, member, mark_posts_read
):
    post_ids = [(await factory.create_post(thread_id, organizer))["id"] for _ in range(4)]

    await mark_posts_read(member, post_ids[3])
    await mark_posts_read(member, thread_id, post_ids[1])

    thread = await factory.get_json(f"/threads/{thread_id}", member)
    assert thread["unreadPostIds"] == [post_ids[0], post_ids[2]]


async def test_post_of_another_thread_marks_nothing_as_read(
    factory, community, member, mark_posts_read, list_unread_counts
):
    other_thread = await factory.create_thread(community)

    await mark_posts_read(member, other_thread["id"])

    assert await list_unread_counts(member) == [1, 1]


async def test_unread_count_has_no_upper_limit(factory, thread_id, member, list_unread_counts):
    post = {"thread_id": thread_id, "body": "Yes", "search_text": "yes", "depth": 1}
    posts = [post | {"number": number, "sort_path": str(number)} for number in range(2, 201)]

    await factory.execute_statement(insert(Post).values(posts))

    assert await list_unread_counts(member) == [200]


async def test_last_post_is_the_last_in_display_order(factory, thread_id, organizer):
    first_reply = await factory.create_post(thread_id, organizer)
    second_reply = await factory.create_post(thread_id, organizer)
    await factory.create_post(thread_id, organizer, parentId=first_reply["id"])

    thread = await factory.get_json(f"/threads/{thread_id}", organizer)

    assert thread["lastPostId"] == second_reply["id"]


async def test_reading_one_of_two_replies_leaves_their_notification_unread(
    factory, thread_id, organizer, member, mark_posts_read
):
    await factory.create_post(thread_id, member)
    read_post = await factory.create_post(thread_id, member)

    await mark_posts_read(organizer, read_post["id"])

    notifications = await factory.list_items("/notifications", organizer)
    assert [item["readAt"] for item in notifications] == [None]


async def test_unread_posts_are_counted_per_thread(
    factory, community, thread_id, organizer, member, list_unread_counts
):
    await factory.create_thread(community)
    await factory.create_post(thread_id, organizer)

    assert await list_unread_counts(member) == [2, 1]


async def test_own_posts_are_not_unread(thread_id, organizer, list_unread_counts):
    assert await list_unread_counts(organizer) == [0]


async def test_posts_from_before_joining_are_not_unread(
    factory, community, thread_id, list_unread_counts
):
    later_member = await factory.create_member(community)

    assert await list_unread_counts(later_member) == [0]


async def test_deleted_post_is_not_unread(
    client, factory, thread_id, organizer, member, list_unread_counts
):
    post = await factory.create_post(thread_id, member)

    await client.delete(f"/posts/{post['id']}", auth=member)

    assert await list_unread_counts(organizer) == [0]


async def test_read_marker_belongs_to_one_user(
    factory, thread_id, organizer, member, mark_read, list_unread_counts
):
    await factory.create_post(thread_id, member)

    await mark_read(member, 2)

    assert (await list_unread_counts(member), await list_unread_counts(organizer)) == ([0], [1])


async def test_read_marker_never_moves_back(member, mark_read, list_unread_counts):
    await mark_read(member, 1)

    await mark_read(member, 0)

    assert await list_unread_counts(member) == [0]


async def test_read_marker_does_not_cover_future_posts(
    factory, thread_id, organizer, member, mark_read, list_unread_counts
):
    await mark_read(member, 10**12)

    await factory.create_post(thread_id, organizer)

    assert await list_unread_counts(member) == [1]


async def test_first_unread_post_is_the_first_in_display_order(
    factory, thread_id, organizer, member, mark_read
):
    read_post = await factory.create_post(thread_id, organizer)
    await mark_read(member, 2)
    await factory.create_post(thread_id, organizer)
    nested_post = await factory.create_post(thread_id, organizer, parentId=read_post["id"])

    thread = await factory.get_json(f"/threads/{thread_id}", member)

    assert thread["firstUnreadPostId"] == nested_post["id"]


async def test_read_thread_has_no_first_unread_post(factory, thread_id, member, mark_read):
    await mark_read(member, 1)

    assert (await factory.get_json(f"/threads/{thread_id}", member))["firstUnreadPostId"] is None


async def test_dashboard_groups_replies_by_thread(factory, thread_id, organizer, member):
    await factory.create_post(thread_id, member, "First")
    await factory.create_post(thread_id, member, "Second")

    (thread,) = (await factory.get_json("/dashboard", organizer))["threads"]

    assert (thread["unreadCount"], thread["latestExcerpt"]) == (2, "Second")


async def test_dashboard_does_not_quote_the_own_reply(factory, thread_id, organizer, member):
    await factory.create_post(thread_id, member, "I kept a log.")
    await factory.create_post(thread_id, organizer, "Written offline.")

    (thread,) = (await factory.get_json("/dashboard", organizer))["threads"]

    assert (thread["latestAuthorName"], thread["latestExcerpt"]) == ("María Ortiz", "I kept a log.")


async def test_read_thread_leaves_the_dashboard(factory, member, mark_read):
    await mark_read(member, 1)

    assert (await factory.get_json("/dashboard", member))["threads"] == []


@pytest.mark.parametrize(("last_post_number", "expected_count"), [(1, 1), (2, 0)])
async def test_notification_stays_unread_until_its_reply_is_read(
    factory, thread_id, organizer, member, mark_read, last_post_number, expected_count
):
    await factory.create_post(thread_id, member)

    await mark_read(organizer, last_post_number)

    unread = await factory.get_json("/notifications/unread-count", organizer)
    assert unread["count"] == expected_count
