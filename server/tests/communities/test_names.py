import pytest

from convoca.models.communities import Community
from tests.support.locking import send_queued_requests


@pytest.fixture
def post_sub_community(client, organizer):
    def send_request(parent, name):
        path = f"/communities/{parent.id}/sub-communities"
        return client.post(path, json={"name": name}, auth=organizer)

    return send_request


@pytest.mark.parametrize("name", ["Floor 1", " floor  1", "Floor 1\u200f"])
async def test_name_of_a_sibling_is_refused(community, post_sub_community, name):
    await post_sub_community(community, "Floor 1")

    response = await post_sub_community(community, name)

    assert (response.status_code, response.json()["code"]) == (409, "community_name_taken")


async def test_first_of_two_concurrent_requests_gets_the_name(
    factory, community, post_sub_community
):
    requests = [post_sub_community(community, "Floor 1") for _ in range(2)]

    assert await send_queued_requests(factory, community.id, *requests) == [201, 409]


async def test_name_can_repeat_below_another_parent(factory, community, post_sub_community):
    await post_sub_community(await factory.create_sub_community(community), "Floor 1")
    other_building = await factory.create_sub_community(community, name="Building B")

    assert (await post_sub_community(other_building, "Floor 1")).status_code == 201


async def test_renaming_to_the_name_of_a_sibling_is_refused(client, factory, community, organizer):
    await factory.create_sub_community(community, name="Floor 1")
    sibling = await factory.create_sub_community(community, name="Floor 2")

    response = await client.patch(
        f"/communities/{sibling.id}", json={"name": "Floor 1"}, auth=organizer
    )

    assert response.json()["code"] == "community_name_taken"


async def test_stored_duplicate_can_be_saved_under_its_name(client, factory, community, organizer):
    await factory.create_sub_community(community, name="Floor 1")
    duplicate = await factory.create_sub_community(community, name="Floor 2")
    await factory.update_row(Community, duplicate.id, name="Floor 1")

    response = await client.patch(
        f"/communities/{duplicate.id}", json={"name": "Floor 1", "isOpen": True}, auth=organizer
    )

    assert response.json()["isOpen"] is True


async def test_numbers_in_names_are_sorted_by_value(factory, community, organizer):
    for name in ["Floor 11", "Floor 2", "Floor 1"]:
        await factory.create_sub_community(community, name=name)

    items = await factory.list_items("/communities", organizer)

    assert [item["name"] for item in items] == ["Elm St Tenants", "Floor 1", "Floor 2", "Floor 11"]
