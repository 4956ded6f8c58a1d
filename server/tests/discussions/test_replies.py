import asyncio
from uuid import uuid4

import pytest


@pytest.fixture
async def post_ids(factory, thread_id, member):
    """Posts by body. A's replies arrive after B, so arrival order differs from display order."""
    ids = {}
    for body, parent in [("A", None), ("B", None), ("A1", "A"), ("A2", "A"), ("A1x", "A1")]:
        post = await factory.create_post(thread_id, member, body, parentId=ids.get(parent))
        ids[body] = post["id"]
    return ids


def list_bodies(page):
    return [post["body"] for post in page["items"]]


async def test_posts_are_listed_depth_first(factory, posts_path, post_ids, member):
    posts = await factory.list_items(posts_path, member)

    assert [(post["body"], post["depth"]) for post in posts] == [
        ("What should we ask for?", 0),
        ("A", 1),
        ("A1", 2),
        ("A1x", 3),
        ("A2", 2),
        ("B", 1),
    ]


async def test_reply_to_a_post_at_depth_3_becomes_its_sibling(factory, thread_id, post_ids, member):
    reply = await factory.create_post(thread_id, member, parentId=post_ids["A1x"])

    assert (reply["depth"], reply["parentId"]) == (3, post_ids["A1"])


async def test_top_level_post_of_a_subject_thread_is_not_a_root(factory, community, member):
    poll = await factory.create_poll(community)

    post = await factory.create_post(poll["threadId"], member)

    assert (post["isRoot"], post["depth"], post["parentId"]) == (False, 0, None)


async def test_tenth_post_sorts_after_the_ninth(factory, thread_id, posts_path, member):
    for body in "ABCDEFGHIJK":
        await factory.create_post(thread_id, member, body)

    page = await factory.get_json(posts_path, member)

    assert "".join(list_bodies(page)[1:]) == "ABCDEFGHIJK"


async def test_reply_on_an_earlier_page_does_not_shift_the_next_page(
    factory, thread_id, posts_path, post_ids, member
):
    first = await factory.get_json(posts_path, member, limit=5)
    await factory.create_post(thread_id, member, "A1y", parentId=post_ids["A1"])

    second = await factory.get_json(posts_path, member, limit=5, cursor=first["nextCursor"])

    assert (list_bodies(second), second["nextCursor"]) == (["B"], None)


async def test_pages_start_at_from_post_id(factory, posts_path, post_ids, member):
    query = {"fromPostId": post_ids["A1"], "limit": 2}

    first = await factory.get_json(posts_path, member, **query)
    second = await factory.get_json(posts_path, member, **query, cursor=first["nextCursor"])

    assert (list_bodies(first), list_bodies(second)) == (["A1", "A1x"], ["A2", "B"])


@pytest.mark.parametrize(
    ("limit", "expected_bodies"),
    [(2, ["A1", "A1x"]), (30, ["What should we ask for?", "A", "A1", "A1x"])],
)
async def test_earlier_page_ends_directly_before_from_post_id(
    factory, posts_path, post_ids, member, limit, expected_bodies
):
    page = await factory.get_json(posts_path, member, fromPostId=post_ids["A2"], limit=limit)

    earlier_page = await factory.get_json(posts_path, member, **page["earlierPage"])

    assert list_bodies(earlier_page) == expected_bodies


async def test_earlier_page_counts_only_the_posts_of_its_thread(
    factory, community, thread_id, posts_path, post_ids, member
):
    await factory.create_thread(community)

    page = await factory.get_json(posts_path, member, fromPostId=post_ids["A"])

    assert page["earlierPage"] == {"fromPostId": thread_id, "limit": 1}


async def test_first_post_has_no_earlier_page(factory, thread_id, posts_path, post_ids, member):
    page = await factory.get_json(posts_path, member, fromPostId=thread_id)

    assert page["earlierPage"] is None


async def test_request_without_from_post_id_has_no_earlier_page(factory, posts_path, member):
    page = await factory.get_json(posts_path, member)

    assert page["earlierPage"] is None


async def test_request_with_a_cursor_has_no_earlier_page(factory, posts_path, post_ids, member):
    query = {"fromPostId": post_ids["A1"], "limit": 2}
    first = await factory.get_json(posts_path, member, **query)

    second = await factory.get_json(posts_path, member, **query, cursor=first["nextCursor"])

    assert second["earlierPage"] is None


async def test_concurrent_replies_are_all_kept(factory, community, thread_id, posts_path, member):
    authors = await factory.create_members(community, 5)

    await asyncio.gather(*(factory.create_post(thread_id, author) for author in authors))

    thread = await factory.get_json(f"/threads/{thread_id}", member)
    assert (thread["replyCount"], thread["lastPostNumber"]) == (5, 6)
    assert len(await factory.list_items(posts_path, member)) == 6


async def test_post_shows_the_role_that_its_author_inherits(factory, community, moderator):
    building = await factory.create_sub_community(community)
    await factory.add_member(building, moderator)
    thread = await factory.create_thread(building)
    await factory.create_post(thread["id"], moderator)

    posts = await factory.list_items(f"/threads/{thread['id']}/posts", moderator)

    assert [post["authorRole"] for post in posts] == ["organizer", "moderator"]


@pytest.mark.parametrize("body", ["مرحباً\n\nПривет 👋", "'; DROP TABLE posts; -- <b>100%</b>"])
async def test_body_is_returned_unchanged(factory, thread_id, posts_path, member, body):
    await factory.create_post(thread_id, member, body)

    assert list_bodies(await factory.get_json(posts_path, member))[1] == body


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(" \n", 422), ("a\x00b", 422), ("я" * 5001, 422), ("я" * 5000, 201)],
    ids=["blank", "NUL", "5001 characters", "5000 characters"],
)
async def test_body_is_validated(client, posts_path, member, body, expected_status):
    response = await client.post(posts_path, json={"body": body}, auth=member)

    assert response.status_code == expected_status


@pytest.fixture(params=["unknown", "another thread", "another community"])
async def foreign_post_id(request, factory, community, member):
    if request.param == "unknown":
        return str(uuid4())
    if request.param == "another community":
        community = await factory.create_community(member)
    return (await factory.create_thread(community))["id"]


async def test_parent_outside_the_thread_is_rejected(client, posts_path, member, foreign_post_id):
    body = {"body": "Agreed.", "parentId": foreign_post_id}

    response = await client.post(posts_path, json=body, auth=member)

    assert response.status_code == 404


async def test_from_post_id_outside_the_thread_is_rejected(
    client, posts_path, member, foreign_post_id
):
    response = await client.get(posts_path, params={"fromPostId": foreign_post_id}, auth=member)

    assert response.status_code == 404


async def test_leading_count_adds_the_posts_above_from_post_id(
    factory, thread_id, posts_path, member
):
    posts = [await factory.create_post(thread_id, member, body) for body in "ABC"]

    page = await factory.get_json(posts_path, member, fromPostId=posts[2]["id"], leadingCount=1)

    assert [post["body"] for post in page["items"]] == ["B", "C"]
    assert page["earlierPage"] == {"fromPostId": thread_id, "limit": 2}
