import pytest


@pytest.fixture
async def file(factory, community, member):
    return await factory.upload_file(community)


@pytest.fixture
async def reply(factory, community, organizer, member):
    """The organizer's reply in a thread that `member` started."""
    thread = await factory.create_thread(community, member)
    return await factory.create_post(thread["id"], organizer, "Ten percent.")


async def mark_reply_read(factory, reply, reader):
    path = f"/threads/{reply['threadId']}/read-marker"
    await factory.send_request("PUT", path, reader, json={"lastPostNumber": 2})


async def test_new_files_are_listed_newest_first(factory, community, member, file, list_titles):
    await factory.upload_file(community, name="Statutes.pdf")

    assert await list_titles("files", member) == ["Statutes.pdf", "Minutes.pdf"]


async def test_seen_file_is_absent(client, member, file, list_titles):
    await client.put("/files/seen", json={"fileIds": [file["id"]]}, auth=member)

    assert await list_titles("files", member) == []


async def test_own_file_is_absent(organizer, file, list_titles):
    assert await list_titles("files", organizer) == []


async def test_attachment_is_not_a_new_file(factory, community, member, list_titles):
    attachment = await factory.upload_file(community, isAttachment=True)

    await factory.create_announcement(community, attachmentIds=[attachment["id"]])

    assert await list_titles("files", member) == []


async def test_hidden_file_is_absent(factory, community, member, moderator, file, list_titles):
    await factory.moderate_target(community, "hide", "file", file["id"], moderator)

    assert await list_titles("files", member) == []


async def test_replies_are_grouped_by_thread(factory, organizer, member, reply):
    await factory.create_post(reply["threadId"], organizer, "Or fifteen.")

    (item,) = (await factory.get_json("/dashboard", member))["threads"]

    assert (item["unreadCount"], item["latestExcerpt"]) == (2, "Or fifteen.")


async def test_thread_with_the_newest_reply_comes_first(
    factory, community, organizer, member, reply, list_titles
):
    await factory.create_thread(community, title="Bicycles")

    await factory.create_post(reply["threadId"], organizer)

    assert await list_titles("threads", member) == ["Rent reduction", "Bicycles"]


async def test_read_thread_is_absent(factory, member, reply, list_titles):
    await mark_reply_read(factory, reply, member)

    assert await list_titles("threads", member) == []


async def test_new_reply_brings_a_read_thread_back(factory, organizer, member, reply, list_titles):
    await mark_reply_read(factory, reply, member)

    await factory.create_post(reply["threadId"], organizer)

    assert await list_titles("threads", member) == ["Rent reduction"]


async def test_own_posts_are_absent(factory, community, member, list_titles):
    thread = await factory.create_thread(community, member)

    await factory.create_post(thread["id"], member)

    assert await list_titles("threads", member) == []


async def test_deleted_reply_is_absent(client, organizer, member, reply, list_titles):
    await client.delete(f"/posts/{reply['id']}", auth=organizer)

    assert await list_titles("threads", member) == []


async def test_hidden_reply_leaves_the_excerpt_and_the_count(
    factory, community, member, moderator, reply
):
    hidden_post = await factory.create_post(reply["threadId"], moderator, "An insult.")
    await factory.moderate_target(community, "hide", "post", hidden_post["id"])

    (item,) = (await factory.get_json("/dashboard", member))["threads"]

    assert (item["unreadCount"], item["latestExcerpt"]) == (1, "Ten percent.")


async def test_activity_from_before_joining_is_absent(factory, community, file, reply):
    dashboard = await factory.get_json("/dashboard", await factory.create_member(community))

    assert (dashboard["files"], dashboard["threads"]) == ([], [])


@pytest.mark.parametrize(("age_days", "expected_counts"), [(13, (1, 1)), (15, (0, 0))])
async def test_activity_is_new_for_14_days(
    factory, clock, member, file, reply, age_days, expected_counts
):
    clock.advance_time(days=age_days)

    dashboard = await factory.get_json("/dashboard", member)

    assert (len(dashboard["files"]), len(dashboard["threads"])) == expected_counts
