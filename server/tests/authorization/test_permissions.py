from uuid import uuid4

import pytest


@pytest.fixture
async def building(factory, community):
    return await factory.create_sub_community(community)


async def test_role_applies_two_levels_below(client, factory, building, moderator):
    floor = await factory.create_sub_community(building, name="Floor 2")

    response = await client.get(f"/communities/{floor.id}/reports", auth=moderator)

    assert response.status_code == 200


async def test_role_does_not_apply_to_the_parent(client, factory, community, building):
    building_organizer = await factory.create_member(building, role="organizer")

    response = await client.get(f"/communities/{community.id}/reports", auth=building_organizer)

    assert response.status_code == 403


async def test_role_does_not_apply_to_a_sibling(client, factory, community, building):
    sibling = await factory.create_sub_community(community, name="Building B")
    building_organizer = await factory.create_member(building, role="organizer")

    response = await client.get(f"/communities/{sibling.id}/reports", auth=building_organizer)

    assert response.status_code == 404


async def test_root_member_cannot_see_a_name_two_levels_below(client, factory, building, member):
    floor = await factory.create_sub_community(building, name="Floor 2")

    response = await client.get(f"/communities/{floor.id}", auth=member)

    assert response.status_code == 404


async def test_inaccessible_and_nonexistent_ids_get_the_same_response(
    client, factory, building, member
):
    poll = await factory.create_poll(building)

    inaccessible_response = await client.get(f"/polls/{poll['id']}", auth=member)
    nonexistent_response = await client.get(f"/polls/{uuid4()}", auth=member)

    assert inaccessible_response.status_code == nonexistent_response.status_code == 404
    assert inaccessible_response.json() == nonexistent_response.json()
