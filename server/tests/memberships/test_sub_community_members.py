import pytest

from tests.support.locking import send_queued_requests


@pytest.fixture
async def open_child(factory, community):
    return await factory.create_sub_community(community, name="Garden", isOpen=True)


@pytest.fixture
def join_community(client):
    def send_request(community, account):
        return client.post(f"/communities/{community.id}/join", auth=account)

    return send_request


async def test_adding_a_member_twice_counts_once(factory, child, member):
    await factory.add_member(child, member)

    await factory.add_member(child, member)

    assert (await factory.get_json(f"/communities/{child.id}", member))["memberCount"] == 2


async def test_user_outside_the_parent_cannot_be_added(client, grandchild, organizer, member):
    response = await client.put(f"/communities/{grandchild.id}/members/{member.id}", auth=organizer)

    assert (response.status_code, response.json()["code"]) == (409, "not_parent_member")


async def test_nobody_is_added_to_a_root_without_an_invite(
    client, community, organizer, non_member
):
    response = await client.put(
        f"/communities/{community.id}/members/{non_member.id}", auth=organizer
    )

    assert (response.status_code, response.json()["code"]) == (409, "not_parent_member")


async def test_parent_member_joins_an_open_sub_community(
    open_child, member, join_community, get_roles
):
    await join_community(open_child, member)

    assert await get_roles(member) == {"Elm St Tenants": "member", "Garden": "member"}


async def test_joining_again_succeeds(open_child, member, join_community):
    await join_community(open_child, member)

    assert (await join_community(open_child, member)).status_code == 204


@pytest.mark.parametrize("role", ["member", "moderator"])
async def test_closed_sub_community_cannot_be_joined(
    factory, community, child, join_community, role
):
    account = await factory.create_member(community, role=role)

    assert (await join_community(child, account)).status_code == 403


@pytest.mark.parametrize(("role", "expected_status"), [("member", 404), ("moderator", 403)])
async def test_open_grandchild_admits_only_members_of_its_parent(
    factory, community, child, join_community, role, expected_status
):
    open_grandchild = await factory.create_sub_community(child, isOpen=True)
    account = await factory.create_member(community, role=role)

    assert (await join_community(open_grandchild, account)).status_code == expected_status


async def test_root_organizer_joins_a_closed_grandchild_and_its_parent(
    factory, community, grandchild, join_community, get_roles
):
    root_organizer = await factory.create_member(community, role="organizer")

    await join_community(grandchild, root_organizer)

    assert list(await get_roles(root_organizer)) == ["Building A", "Elm St Tenants", "Floor 3"]


async def test_removed_member_cannot_rejoin_an_open_sub_community(
    factory, open_child, member, join_community
):
    await join_community(open_child, member)
    await factory.remove_member(open_child, member)

    response = await join_community(open_child, member)

    assert (response.status_code, response.json()["code"]) == (409, "approval_required")


@pytest.mark.parametrize(("role", "expected_can_join"), [("member", False), ("organizer", True)])
async def test_only_an_ancestors_organizer_is_offered_to_rejoin_after_removal(
    factory, community, open_child, join_community, role, expected_can_join
):
    account = await factory.create_member(community, role=role)
    await join_community(open_child, account)

    await factory.remove_member(open_child, account)

    detail = await factory.get_json(f"/communities/{open_child.id}", account)
    _, list_item = await factory.list_items("/communities", account)
    assert (detail["canJoin"], list_item["canJoin"]) == (expected_can_join, expected_can_join)


async def test_removal_no_longer_applies_after_an_organizer_added_the_member_again(
    factory, open_child, member, join_community, leave_community
):
    await join_community(open_child, member)
    await factory.remove_member(open_child, member)
    await factory.add_member(open_child, member)

    await leave_community(open_child, member)

    assert (await factory.get_json(f"/communities/{open_child.id}", member))["canJoin"] is True


async def test_organizer_adds_a_removed_member_again(factory, child, member, get_roles):
    await factory.add_member(child, member)
    await factory.remove_member(child, member)

    await factory.add_member(child, member)

    assert "Building A" in await get_roles(member)


async def test_join_queued_behind_leaving_the_parent_is_rejected(
    factory, community, open_child, member, join_community, leave_community
):
    requests = [leave_community(community, member), join_community(open_child, member)]

    assert await send_queued_requests(factory, community.id, *requests) == [204, 404]
