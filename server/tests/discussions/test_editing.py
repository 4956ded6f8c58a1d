import asyncio

import pytest
from sqlalchemy import select

from convoca.models.discussions import Post


@pytest.fixture
async def post_id(factory, thread_id, member):
    return (await factory.create_post(thread_id, member, "I kept a log."))["id"]


async def test_edit_replaces_the_body_and_marks_the_post(
    client, factory, posts_path, post_id, organizer, member
):
    await client.patch(f"/posts/{post_id}", json={"body": "I kept photos."}, auth=member)

    _, post = await factory.list_items(posts_path, organizer)
    assert post["body"] == "I kept photos."
    assert post["editedAt"] is not None


async def test_edit_without_a_change_does_not_mark_the_post(client, post_id, member):
    response = await client.patch(f"/posts/{post_id}", json={"body": "I kept a log. "}, auth=member)

    assert response.json()["editedAt"] is None


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_organizer_cannot_change_a_post_of_another_author(client, post_id, organizer, method):
    response = await client.request(method, f"/posts/{post_id}", json={"body": "x"}, auth=organizer)

    assert response.status_code == 403


async def test_deleted_post_cannot_be_edited(client, post_id, member):
    await client.delete(f"/posts/{post_id}", auth=member)

    response = await client.patch(f"/posts/{post_id}", json={"body": "Back."}, auth=member)

    assert (response.status_code, response.json()["code"]) == (409, "content_unavailable")


async def test_hidden_post_cannot_be_edited(client, factory, community, post_id, member):
    await factory.moderate_target(community, "hide", "post", post_id)

    response = await client.patch(f"/posts/{post_id}", json={"body": "Sorry."}, auth=member)

    assert (response.status_code, response.json()["code"]) == (409, "content_unavailable")


async def test_deleted_post_leaves_a_placeholder_above_its_replies(
    client, factory, thread_id, posts_path, post_id, organizer, member
):
    await factory.create_post(thread_id, organizer, "Thank you.", parentId=post_id)

    await client.delete(f"/posts/{post_id}", auth=member)

    _, post, reply = await factory.list_items(posts_path, organizer)
    assert (post["status"], post["body"], post["author"]) == ("deleted", None, None)
    assert (reply["body"], reply["parentId"]) == ("Thank you.", post_id)


async def test_deletion_erases_the_body_from_the_database(client, factory, post_id, member):
    await client.delete(f"/posts/{post_id}", auth=member)

    result = await factory.execute_statement(
        select(Post.body, Post.search_text).where(Post.id == post_id)
    )
    assert result.one() == ("", "")


async def test_concurrent_deletions_lower_the_reply_count_once(
    client, factory, thread_id, post_id, member
):
    await asyncio.gather(*(client.delete(f"/posts/{post_id}", auth=member) for _ in range(3)))

    assert (await factory.get_json(f"/threads/{thread_id}", member))["replyCount"] == 0


async def test_thread_leaves_the_list_when_its_only_post_is_deleted(
    client, factory, threads_path, thread_id, organizer
):
    await client.delete(f"/posts/{thread_id}", auth=organizer)

    assert await factory.list_items(threads_path, organizer) == []


async def test_queued_reply_is_accepted_after_the_root_was_deleted(
    client, thread_id, posts_path, organizer, member
):
    await client.delete(f"/posts/{thread_id}", auth=organizer)

    response = await client.post(posts_path, json={"body": "Written offline."}, auth=member)

    assert response.status_code == 201


async def test_post_of_a_deleted_account_remains_without_an_author(
    factory, posts_path, post_id, organizer, member
):
    await factory.send_request("POST", "/me/deletion-request", member, json={})

    _, post = await factory.list_items(posts_path, organizer)
    assert (post["body"], post["author"]) == ("I kept a log.", None)
