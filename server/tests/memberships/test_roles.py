import pytest

from tests.support.locking import send_queued_requests


@pytest.fixture
async def second_organizer(factory, community):
    return await factory.create_member(community, role="organizer")


@pytest.mark.parametrize("role", ["member", "moderator", "organizer"])
async def test_organizer_assigns_a_role(community, moderator, change_role, get_roles, role):
    await change_role(community, moderator, role)

    assert await get_roles(moderator) == {"Elm St Tenants": role}


@pytest.mark.parametrize("role", ["member", "moderator"])
async def test_last_organizer_cannot_step_down(community, organizer, moderator, change_role, role):
    response = await change_role(community, organizer, role)

    assert (response.status_code, response.json()["code"]) == (409, "last_organizer")


async def test_last_organizer_cannot_leave(community, organizer, member, leave_community):
    response = await leave_community(community, organizer)

    assert (response.status_code, response.json()["code"]) == (409, "last_organizer")


async def test_sub_community_organizer_is_no_successor_for_the_root(
    factory, community, child, organizer, leave_community
):
    await factory.create_member(child, role="organizer")

    response = await leave_community(community, organizer)

    assert response.json()["code"] == "last_organizer"


async def test_only_one_of_two_organizers_steps_down_concurrently(
    factory, community, organizer, second_organizer, change_role, get_roles
):
    status_codes = await send_queued_requests(
        factory,
        community.id,
        change_role(community, organizer, "member"),
        change_role(community, second_organizer, "member", actor=second_organizer),
    )

    assert status_codes == [204, 409]
    assert await get_roles(second_organizer) == {"Elm St Tenants": "organizer"}


async def test_only_one_of_two_organizers_leaves_concurrently(
    factory, community, organizer, second_organizer, member, leave_community
):
    requests = [leave_community(community, account) for account in (organizer, second_organizer)]

    assert await send_queued_requests(factory, community.id, *requests) == [204, 409]


@pytest.mark.parametrize(
    ("method", "path_template", "body"),
    [
        ("PATCH", "/communities/{root}/members/{actor}", {"role": "organizer"}),
        ("DELETE", "/communities/{root}/members/{member}", None),
        ("PUT", "/communities/{child}/members/{member}", None),
        ("POST", "/communities/{child}/join", None),
        ("POST", "/communities/{child}/sub-communities", {"name": "Floor 3"}),
        ("POST", "/communities/{root}/join-requests/{member}/approve", None),
    ],
)
async def test_request_queued_behind_the_actors_demotion_is_rejected(
    client, factory, child, second_organizer, member, change_role, method, path_template, body
):
    root = child.parent
    path = path_template.format(
        root=root.id, child=child.id, actor=second_organizer.id, member=member.id
    )

    status_codes = await send_queued_requests(
        factory,
        root.id,
        change_role(root, second_organizer, "member"),
        client.request(method, path, json=body, auth=second_organizer),
    )

    assert status_codes == [204, 403]


async def test_role_applies_downward_but_not_upward(factory, child, grandchild, get_roles):
    account = await factory.create_member(child, role="moderator")

    await factory.add_member(grandchild, account)

    assert await get_roles(account) == {
        "Elm St Tenants": "member",
        "Building A": "moderator",
        "Floor 3": "moderator",
    }


async def test_stepping_down_applies_to_the_sub_communities_one_created(
    community, grandchild, organizer, second_organizer, change_role, get_roles
):
    await change_role(community, organizer, "member")

    assert list((await get_roles(organizer)).values()) == ["member", "member", "member"]


async def test_inherited_role_cannot_be_lowered(factory, child, moderator, change_role):
    await factory.add_member(child, moderator)

    response = await change_role(child, moderator, "member")

    assert (response.status_code, response.json()["code"]) == (409, "role_inherited")


async def test_role_assigned_in_a_sub_community_outlasts_the_inherited_one(
    factory, community, child, moderator, change_role, get_roles
):
    await factory.add_member(child, moderator)
    await change_role(child, moderator, "moderator")

    await change_role(community, moderator, "member")

    assert await get_roles(moderator) == {"Elm St Tenants": "member", "Building A": "moderator"}


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"role": "organizer"}), ("DELETE", None)])
async def test_member_of_another_community_is_not_found(
    client, factory, member, get_roles, method, body
):
    other = await factory.create_community(name="Oak Co-op")

    response = await client.request(
        method, f"/communities/{other.id}/members/{member.id}", json=body, auth=other.organizer
    )

    assert response.status_code == 404
    assert await get_roles(member) == {"Elm St Tenants": "member"}
