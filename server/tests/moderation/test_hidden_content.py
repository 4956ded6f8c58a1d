import pytest


async def test_hidden_post_leaves_a_placeholder_above_its_replies(
    moderation, factory, thread_id, post_target, organizer, reader
):
    await factory.create_post(thread_id, organizer, "Please don't.", parentId=post_target[1])

    await moderation.create_reports(post_target, 3)

    _, post, reply = await factory.list_items(f"/threads/{thread_id}/posts", reader)
    assert (post["status"], post["body"], post["author"]) == ("hidden", None, None)
    assert (reply["body"], reply["parentId"]) == ("Please don't.", post["id"])


async def test_hidden_post_leaves_the_inbox_and_its_reply_stays(
    moderation, factory, thread_id, post_target, organizer, reader
):
    reply = await factory.create_post(thread_id, organizer, parentId=post_target[1])

    await moderation.create_reports(post_target, 3)

    notifications = await factory.list_items("/notifications", reader)
    assert [notification["postId"] for notification in notifications] == [reply["id"]]


@pytest.mark.parametrize(
    ("path", "marker"),
    [
        ("/dashboard", "555-0142"),
        ("/communities/{id}/threads", "555-0142"),
        ("/communities/{id}/search?query=555-0142", "Rent reduction"),
    ],
)
async def test_hidden_post_leaves_the_lists(
    client, moderation, community, post_target, reader, path, marker
):
    url = path.format(id=community.id)
    before = await client.get(url, auth=reader)

    await moderation.create_reports(post_target, 3)

    after = (await client.get(url, auth=reader)).raise_for_status()
    assert (marker in before.text, marker in after.text) == (True, False)


async def test_author_and_moderator_can_read_a_hidden_post(
    moderation, post_target, get_post, member, moderator
):
    await moderation.create_action(moderator, "hide", post_target)

    assert (await get_post(member))["body"] == "Their number is 555-0142."
    assert (await get_post(moderator))["body"] == "Their number is 555-0142."


@pytest.mark.parametrize(
    "path",
    [
        "/dashboard",
        "/notifications",
        "/threads/{thread_id}",
        "/communities/{id}/threads",
        "/communities/{id}/search?query=number",
    ],
)
async def test_hiding_the_root_hides_the_title(
    client, moderation, factory, community, thread_id, post_target, organizer, member, path
):
    await factory.create_post(thread_id, organizer)
    url = path.format(id=community.id, thread_id=thread_id)
    before = await client.get(url, auth=member)

    await moderation.create_action(organizer, "hide", ("post", thread_id))

    after = (await client.get(url, auth=member)).raise_for_status()
    assert ("Rent reduction" in before.text, "Rent reduction" in after.text) == (True, False)


async def test_author_and_moderator_can_read_a_hidden_title(
    moderation, factory, thread_id, reader, moderator
):
    await moderation.create_action(moderator, "hide", ("post", thread_id))

    assert (await factory.get_json(f"/threads/{thread_id}", reader))["title"] == "Rent reduction"
    assert (await factory.get_json(f"/threads/{thread_id}", moderator))["title"] == "Rent reduction"


async def test_thread_whose_only_post_is_hidden_leaves_the_list(
    moderation, thread_id, member, moderator
):
    await moderation.create_action(moderator, "hide", ("post", thread_id))

    assert await moderation.list_items("threads", member) == []


async def test_hidden_announcement_is_unavailable_to_members(
    client, moderation, factory, community, member
):
    announcement = await factory.create_announcement(community)

    await moderation.create_reports(("announcement", announcement["id"]), 3)

    response = await client.get(f"/announcements/{announcement['id']}", auth=member)
    assert response.status_code == 404
    assert await moderation.list_items("announcements", member) == []
    assert await factory.list_notification_kinds(member) == []
    assert (await factory.get_json("/dashboard", member))["announcements"] == []
    assert (await factory.get_json(f"/threads/{announcement['threadId']}", member))["title"] == ""


async def test_hidden_file_is_unavailable_to_members(
    client, moderation, factory, community, member
):
    file = await factory.upload_file(community)

    await moderation.create_reports(("file", file["id"]), 3)

    assert (await client.get(f"/files/{file['id']}", auth=member)).status_code == 404
    assert await moderation.list_items("files", member) == []
    assert await factory.list_notification_kinds(member) == []
    assert (await factory.get_json("/dashboard", member))["files"] == []


async def test_hiding_a_user_hides_only_the_directory_entry(moderation, get_post, member, reader):
    await moderation.create_reports(("user", member.id), 3)

    assert await moderation.list_items("members", reader, query="María") == []
    assert (await get_post())["author"]["displayName"] == "María Ortiz"
