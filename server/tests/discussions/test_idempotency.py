import asyncio
from uuid import uuid4

import pytest


@pytest.fixture
def post_body():
    return {"id": str(uuid4()), "body": "I kept a log."}


@pytest.fixture
def thread_body(post_body):
    return {**post_body, "title": "Heating"}


async def test_resent_reply_creates_one_post_and_one_notification(
    client, factory, posts_path, post_body, organizer, member
):
    first = await client.post(posts_path, json=post_body, auth=member)

    second = await client.post(posts_path, json=post_body, auth=member)

    assert (second.status_code, second.json()) == (201, first.json())
    assert len(await factory.list_items(posts_path, member)) == 2
    assert await factory.list_notification_kinds(organizer) == ["reply_posted"]


async def test_concurrent_requests_with_one_id_create_one_post(
    client, factory, thread_id, posts_path, post_body, member
):
    responses = await asyncio.gather(
        *(client.post(posts_path, json=post_body, auth=member) for _ in range(5))
    )

    assert [response.status_code for response in responses] == [201] * 5
    assert (await factory.get_json(f"/threads/{thread_id}", member))["replyCount"] == 1


async def test_post_id_of_another_author_is_a_conflict(
    client, posts_path, post_body, organizer, member
):
    await client.post(posts_path, json=post_body, auth=member)

    response = await client.post(posts_path, json=post_body, auth=organizer)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


async def test_one_id_sent_to_two_threads_at_once_creates_one_post(
    client, factory, community, post_body, member
):
    threads = [await factory.create_thread(community) for _ in range(2)]
    paths = [f"/threads/{thread['id']}/posts" for thread in threads]

    responses = await asyncio.gather(
        *(client.post(path, json=post_body, auth=member) for path in paths)
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_resent_reply_succeeds_after_its_author_was_muted(
    client, factory, community, posts_path, post_body, member
):
    await client.post(posts_path, json=post_body, auth=member)
    await factory.moderate_target(community, "mute", "user", member.id)

    response = await client.post(posts_path, json=post_body, auth=member)

    assert response.status_code == 201


async def test_resent_reply_stays_deleted(client, posts_path, post_body, member):
    await client.post(posts_path, json=post_body, auth=member)
    await client.delete(f"/posts/{post_body['id']}", auth=member)

    response = await client.post(posts_path, json=post_body, auth=member)

    assert (response.json()["status"], response.json()["body"]) == ("deleted", None)


async def test_concurrent_requests_with_one_id_create_one_thread(
    client, factory, threads_path, thread_body, member
):
    responses = await asyncio.gather(
        *(client.post(threads_path, json=thread_body, auth=member) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [201] * 3
    assert len(await factory.list_items(threads_path, member)) == 1


async def test_resent_thread_stays_deleted(client, factory, threads_path, thread_body, member):
    await client.post(threads_path, json=thread_body, auth=member)
    await client.delete(f"/posts/{thread_body['id']}", auth=member)

    await client.post(threads_path, json=thread_body, auth=member)

    assert await factory.list_items(threads_path, member) == []


async def test_thread_id_of_another_author_is_a_conflict(
    client, threads_path, thread_id, thread_body, member
):
    response = await client.post(threads_path, json={**thread_body, "id": thread_id}, auth=member)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


async def test_own_thread_id_from_another_community_is_a_conflict(
    client, factory, threads_path, thread_body, member
):
    await factory.create_thread(await factory.create_community(member), **thread_body)

    response = await client.post(threads_path, json=thread_body, auth=member)

    assert response.status_code == 409


async def test_id_of_a_subject_thread_is_a_conflict(
    client, factory, community, threads_path, thread_body, organizer
):
    poll = await factory.create_poll(community)
    body = {**thread_body, "id": poll["threadId"]}

    response = await client.post(threads_path, json=body, auth=organizer)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")
