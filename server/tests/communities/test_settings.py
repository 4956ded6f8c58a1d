import pytest

PERMISSIONS = ["canPublish", "canUpload", "canModerate", "canManage", "canAddSubCommunity"]


@pytest.fixture
def path(community):
    return f"/communities/{community.id}"


@pytest.mark.parametrize(
    "change",
    [
        {"name": "Elm Street Union"},
        {"description": "Since 2019"},
        {"language": "ar"},
        {"requiresApproval": True},
        {"membersCanUpload": True},
        {"calendarFeedEnabled": True},
    ],
)
async def test_update_changes_only_the_given_field(client, factory, path, organizer, change):
    original = await factory.get_json(path, organizer)

    await client.patch(path, json=change, auth=organizer)

    assert await factory.get_json(path, organizer) == original | change | {"version": 2}


async def test_description_can_be_cleared(client, path, organizer):
    await client.patch(path, json={"description": "Since 2019"}, auth=organizer)

    response = await client.patch(path, json={"description": ""}, auth=organizer)

    assert response.json()["description"] == ""


async def test_update_rejects_a_blank_name(client, path, organizer):
    response = await client.patch(path, json={"name": "    "}, auth=organizer)

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("role", "expected_permissions"),
    [("member", []), ("moderator", ["canModerate"]), ("organizer", PERMISSIONS)],
)
async def test_response_states_the_viewers_permissions(
    factory, community, path, role, expected_permissions
):
    viewer = await factory.create_member(community, role=role)

    body = await factory.get_json(path, viewer)

    assert [name for name in PERMISSIONS if body[name]] == expected_permissions


async def test_member_may_upload_when_the_setting_is_on(client, factory, path, organizer, member):
    await client.patch(path, json={"membersCanUpload": True}, auth=organizer)

    assert (await factory.get_json(path, member))["canUpload"] is True


@pytest.mark.parametrize("role", ["member", "moderator"])
async def test_only_organizers_see_the_invite_code(factory, community, path, role):
    viewer = await factory.create_member(community, role=role)

    detail = await factory.get_json(path, viewer)
    (list_item,) = await factory.list_items("/communities", viewer)

    assert (detail["inviteCode"], list_item["inviteCode"]) == (None, None)


async def test_list_holds_the_viewers_communities_by_name(factory, organizer):
    await factory.create_community(organizer, name="Zinc Works")
    await factory.create_community(organizer, name="école Pasteur")
    await factory.create_community(name="Another Union")

    items = await factory.list_items("/communities", organizer)

    assert [item["name"] for item in items] == ["école Pasteur", "Elm St Tenants", "Zinc Works"]
