import asyncio

import pytest


@pytest.fixture
def send_reaction(client, thread_id):
    def send_request(method, account, kind="like"):
        return client.request(method, f"/posts/{thread_id}/reactions/{kind}", auth=account)

    return send_request


async def test_concurrent_repetitions_count_once(send_reaction, member):
    responses = await asyncio.gather(*(send_reaction("PUT", member) for _ in range(3)))

    assert responses[-1].json() == [{"kind": "like", "count": 1, "isOwn": True}]


async def test_repeated_removal_keeps_the_other_members_reaction(send_reaction, member, organizer):
    await send_reaction("PUT", organizer)
    await send_reaction("PUT", member)
    await send_reaction("DELETE", member)

    response = await send_reaction("DELETE", member)

    assert response.json() == [{"kind": "like", "count": 1, "isOwn": False}]


async def test_list_has_each_posts_own_counts(
    factory, send_reaction, thread_id, posts_path, member, organizer
):
    await factory.create_post(thread_id, member)
    await send_reaction("PUT", organizer)
    await send_reaction("PUT", member)

    posts = await factory.list_items(posts_path, member)

    assert [post["reactions"] for post in posts] == [
        [{"kind": "like", "count": 2, "isOwn": True}],
        [],
    ]


async def test_members_see_who_reacted(factory, send_reaction, thread_id, member, organizer):
    await send_reaction("PUT", member, "thanks")

    [item] = await factory.list_items(f"/posts/{thread_id}/reactions", organizer)

    assert (item["user"]["displayName"], item["kind"]) == ("María Ortiz", "thanks")


async def test_reaction_alerts_nobody(factory, send_reaction, member, organizer):
    await send_reaction("PUT", member)

    assert await factory.list_notification_kinds(organizer) == []


async def test_deleted_post_takes_no_reaction(client, send_reaction, thread_id, member, organizer):
    await client.delete(f"/posts/{thread_id}", auth=organizer)

    assert (await send_reaction("PUT", member)).json()["code"] == "content_unavailable"


async def test_muted_member_cannot_react(factory, community, send_reaction, member):
    await factory.moderate_target(community, "mute", "user", member.id)

    assert (await send_reaction("PUT", member)).json()["code"] == "muted"
