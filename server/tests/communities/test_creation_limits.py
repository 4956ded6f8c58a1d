import asyncio
from uuid import uuid4

import pytest

from convoca.core.settings import CommunityCreationSettings


@pytest.fixture(autouse=True)
def limit_of_one(settings, monkeypatch):
    monkeypatch.setattr(settings, "max_communities_per_user", 1)


async def post_community(client, account, **fields):
    return await client.post("/communities", json={"name": "Book Club", **fields}, auth=account)


async def test_root_community_above_the_limit_is_refused(client, organizer):
    response = await post_community(client, organizer)

    assert (response.status_code, response.json()["code"]) == (409, "too_many_communities")


async def test_concurrent_requests_do_not_exceed_the_limit(client, non_member):
    responses = await asyncio.gather(*(post_community(client, non_member) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_repeated_request_succeeds_at_the_limit(client, non_member):
    community_id = str(uuid4())
    await post_community(client, non_member, id=community_id)

    response = await post_community(client, non_member, id=community_id)

    assert response.status_code == 201


async def test_joined_community_does_not_count(client, member):
    assert (await post_community(client, member)).status_code == 201


@pytest.mark.parametrize(
    ("email", "expected_status"), [("dana@example.org", 201), ("sam@example.org", 403)]
)
async def test_only_listed_addresses_create_communities(
    client, factory, settings, monkeypatch, email, expected_status
):
    monkeypatch.setenv("COMMUNITY_CREATORS", "luc@example.org, Dana@Example.org,")
    creators = CommunityCreationSettings().community_creators
    monkeypatch.setattr(settings, "community_creators", creators)

    response = await post_community(client, await factory.create_account(email=email))

    assert response.status_code == expected_status
