import pytest


@pytest.fixture
async def reply(factory, thread_id, post_target, organizer):
    return await factory.create_post(thread_id, organizer, "Please don't.", parentId=post_target[1])


@pytest.fixture
async def hidden_post(moderation, post_target, reply):
    await moderation.create_reports(post_target, 3)


@pytest.fixture
async def hidden_root(moderation, thread_id, moderator):
    await moderation.create_action(moderator, "hide", ("post", thread_id))


@pytest.fixture
async def hidden_announcement(moderation, factory, community, member):
    announcement = await factory.create_announcement(community)
    await moderation.create_reports(("announcement", announcement["id"]), 3)
    return announcement


@pytest.fixture
async def hidden_file(moderation, factory, community, member):
    file = await factory.upload_file(community)
    await moderation.create_reports(("file", file["id"]), 3)
    return file


@pytest.fixture
async def hidden_member(moderation, member):
    await moderation.create_reports(("user", member.id), 3)


async def test_hidden_post_is_a_placeholder(hidden_post, get_post):
    post = await get_post()

    assert (post["status"], post["body"], post["author"]) == ("hidden", None, None)


async def test_reply_stays_below_a_hidden_post(
    factory, hidden_post, thread_id, post_target, reader
):
    *_, reply = await factory.list_items(f"/threads/{thread_id}/posts", reader)

    assert (reply["body"], reply["parentId"]) == ("Please don't.", post_target[1])


async def test_inbox_keeps_only_the_reply_to_a_hidden_post(factory, hidden_post, reply, reader):
    notifications = await factory.list_items("/notifications", reader)

    assert [notification["postId"] for notification in notifications] == [reply["id"]]


@pytest.mark.parametrize(("report_count", "is_listed"), [(0, True), (3, False)])
@pytest.mark.parametrize(
    ("path", "marker"),
    [
        ("/dashboard", "555-0142"),
        ("/communities/{id}/threads", "555-0142"),
        ("/communities/{id}/search?query=555-0142", "Rent reduction"),
    ],
)
async def test_post_is_listed_until_it_is_hidden(
    client, moderation, community, post_target, reader, path, marker, report_count, is_listed
):
    await moderation.create_reports(post_target, report_count)

    response = await client.get(path.format(id=community.id), auth=reader)

    assert (marker in response.raise_for_status().text) is is_listed


async def test_author_can_read_a_hidden_post(hidden_post, get_post, member):
    assert (await get_post(member))["body"] == "Their number is 555-0142."


async def test_moderator_can_read_a_hidden_post(hidden_post, get_post, moderator):
    assert (await get_post(moderator))["body"] == "Their number is 555-0142."


@pytest.mark.parametrize(("report_count", "is_shown"), [(0, True), (3, False)])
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
async def test_title_is_shown_until_the_root_is_hidden(
    client, moderation, community, thread_id, reply, member, path, report_count, is_shown
):
    await moderation.create_reports(("post", thread_id), report_count)

    response = await client.get(path.format(id=community.id, thread_id=thread_id), auth=member)

    assert ("Rent reduction" in response.raise_for_status().text) is is_shown


async def test_author_can_read_a_hidden_title(factory, hidden_root, thread_id, reader):
    assert (await factory.get_json(f"/threads/{thread_id}", reader))["title"] == "Rent reduction"


async def test_moderator_can_read_a_hidden_title(factory, hidden_root, thread_id, moderator):
    assert (await factory.get_json(f"/threads/{thread_id}", moderator))["title"] == "Rent reduction"


async def test_thread_whose_only_post_is_hidden_leaves_the_list(moderation, hidden_root, member):
    assert await moderation.list_items("threads", member) == []


async def test_hidden_announcement_is_not_found(client, hidden_announcement, member):
    response = await client.get(f"/announcements/{hidden_announcement['id']}", auth=member)

    assert response.status_code == 404


async def test_hidden_announcement_leaves_the_list(moderation, hidden_announcement, member):
    assert await moderation.list_items("announcements", member) == []


async def test_hidden_announcement_leaves_the_inbox(factory, hidden_announcement, member):
    assert await factory.list_notification_kinds(member) == []


async def test_hidden_announcement_leaves_the_dashboard(factory, hidden_announcement, member):
    assert (await factory.get_json("/dashboard", member))["announcements"] == []


async def test_thread_of_a_hidden_announcement_has_no_title(factory, hidden_announcement, member):
    thread = await factory.get_json(f"/threads/{hidden_announcement['threadId']}", member)

    assert thread["title"] == ""


async def test_hidden_file_cannot_be_downloaded(client, hidden_file, member):
    assert (await client.get(f"/files/{hidden_file['id']}", auth=member)).status_code == 404


async def test_hidden_file_leaves_the_list(moderation, hidden_file, member):
    assert await moderation.list_items("files", member) == []


async def test_hidden_file_leaves_the_inbox(factory, hidden_file, member):
    assert await factory.list_notification_kinds(member) == []


async def test_hidden_file_leaves_the_dashboard(factory, hidden_file, member):
    assert (await factory.get_json("/dashboard", member))["files"] == []


async def test_hidden_member_leaves_the_directory(moderation, hidden_member, reader):
    assert await moderation.list_items("members", reader, query="María") == []


async def test_posts_of_a_hidden_member_keep_their_author(hidden_member, get_post):
    assert (await get_post())["author"]["displayName"] == "María Ortiz"
