import pytest


@pytest.fixture
async def child(factory, community):
    return await factory.create_sub_community(community, description="Strike plans")


@pytest.fixture
async def grandchild(factory, child):
    return await factory.create_sub_community(child, name="Floor 3")


async def test_third_level_below_the_root_is_rejected(client, organizer, grandchild):
    response = await client.post(
        f"/communities/{grandchild.id}/sub-communities", json={"name": "Flat 12"}, auth=organizer
    )

    assert (response.status_code, response.json()["code"]) == (409, "nesting_too_deep")


async def test_only_the_upper_two_levels_offer_a_sub_community(factory, organizer, grandchild):
    items = await factory.list_items("/communities", organizer)

    assert {item["name"]: item["canAddSubCommunity"] for item in items} == {
        "Elm St Tenants": True,
        "Building A": True,
        "Floor 3": False,
    }


async def test_sub_community_takes_the_parents_language(factory):
    parent = await factory.create_community(language="es")

    body = await factory.create_content(parent, "sub-communities", {"name": "Portal 2"})

    assert body["language"] == "es"


async def test_sub_community_cannot_get_an_invite_code(client, factory, organizer, child):
    response = await client.post(f"/communities/{child.id}/invite-code", auth=organizer)

    assert response.status_code == 404
    assert (await factory.get_json(f"/communities/{child.id}", organizer))["inviteCode"] is None


async def test_creator_of_a_grandchild_also_joins_its_parent(factory, community, child):
    creator = await factory.create_member(community, role="organizer")

    await factory.create_content(child, "sub-communities", {"name": "Floor 3"}, creator)

    body = await factory.get_json(f"/communities/{child.id}", creator)
    assert (body["role"], body["memberCount"]) == ("organizer", 2)


async def test_parent_member_sees_only_the_name_of_a_closed_sub_community(factory, member, child):
    body = await factory.get_json(f"/communities/{child.id}", member)

    assert (body["name"], body["description"], body["memberCount"]) == ("Building A", "", None)
    assert (body["role"], body["canJoin"]) == (None, False)


async def test_parent_member_sees_the_details_of_an_open_sub_community(
    client, factory, organizer, member, child
):
    await client.patch(f"/communities/{child.id}", json={"isOpen": True}, auth=organizer)

    body = await factory.get_json(f"/communities/{child.id}", member)

    assert (body["description"], body["memberCount"], body["canJoin"]) == ("Strike plans", 1, True)


@pytest.mark.parametrize(
    ("role", "expected_names"),
    [
        ("member", ["Building A", "Elm St Tenants"]),
        ("moderator", ["Building A", "Elm St Tenants", "Floor 3"]),
    ],
)
async def test_grandchild_is_listed_for_root_staff_only(
    factory, community, grandchild, role, expected_names
):
    viewer = await factory.create_member(community, role=role)

    items = await factory.list_items("/communities", viewer)

    assert [item["name"] for item in items] == expected_names


async def test_root_organizer_manages_but_cannot_publish_without_joining(factory, community, child):
    root_organizer = await factory.create_member(community, role="organizer")

    body = await factory.get_json(f"/communities/{child.id}", root_organizer)

    assert (body["canManage"], body["canJoin"], body["canPublish"]) == (True, True, False)
