import pytest


async def test_member_starts_a_thread_with_a_root_post(factory, community, member):
    thread = await factory.create_thread(community, member, body="Who has a ladder?")

    (root,) = await factory.list_items(f"/threads/{thread['id']}/posts", member)
    assert (root["body"], root["isRoot"], root["depth"]) == ("Who has a ladder?", True, 0)
    assert thread["replyCount"] == 0


async def test_title_is_stored_as_one_trimmed_line(factory, community):
    thread = await factory.create_thread(community, title="  Noise \n after  midnight ")

    assert thread["title"] == "Noise after midnight"


@pytest.mark.parametrize(
    "fields", [{"title": " "}, {"title": "x" * 121}, {"body": "\n"}, {"body": "x" * 5001}]
)
async def test_invalid_thread_is_rejected(client, threads_path, member, fields):
    body = {"title": "Noise", "body": "Who else heard it?", **fields}

    response = await client.post(threads_path, json=body, auth=member)

    assert response.status_code == 422


async def test_threads_are_paged_by_latest_activity(factory, community, threads_path, member):
    threads = [await factory.create_thread(community, title=title) for title in "ABC"]
    await factory.create_post(threads[0]["id"], member)

    first = await factory.get_json(threads_path, member, limit=2)
    second = await factory.get_json(threads_path, member, limit=2, cursor=first["nextCursor"])

    assert [thread["title"] for thread in first["items"] + second["items"]] == ["A", "C", "B"]
    assert second["nextCursor"] is None


async def test_each_summary_shows_the_latest_post_of_its_thread(
    factory, community, threads_path, thread_id, member
):
    await factory.create_thread(community, body="Who has a ladder?")
    await factory.create_post(thread_id, member, "I kept\na log.")

    threads = await factory.list_items(threads_path, member)

    assert [(thread["latestAuthorName"], thread["latestExcerpt"]) for thread in threads] == [
        ("María Ortiz", "I kept a log."),
        ("Dana Reyes", "Who has a ladder?"),
    ]


async def test_thread_of_a_sub_community_is_not_listed_in_its_parent(
    factory, community, threads_path, organizer
):
    await factory.create_thread(await factory.create_sub_community(community))

    assert await factory.list_items(threads_path, organizer) == []


async def test_subject_thread_without_posts_is_not_listed(factory, community, threads_path, member):
    await factory.create_poll(community)

    assert await factory.list_items(threads_path, member) == []


@pytest.mark.parametrize(
    ("subject_type", "expected_title"),
    [
        ("poll", "Which repair comes first?"),
        ("event", "General meeting"),
        ("announcement", "Water off Tuesday"),
    ],
)
async def test_subject_thread_is_listed_after_its_first_post(
    factory, community, threads_path, member, subject_type, expected_title
):
    subject = await getattr(factory, f"create_{subject_type}")(community)

    await factory.create_post(subject["threadId"], member)

    (thread,) = await factory.list_items(threads_path, member)
    assert (thread["subjectType"], thread["subjectId"]) == (subject_type, subject["id"])
    assert (thread["title"], thread["replyCount"]) == (expected_title, 1)
