import pytest

from tests.support.locking import send_queued_requests


@pytest.fixture
async def community(factory):
    return await factory.create_community(requiresApproval=True, joinQuestion="Which unit?")


@pytest.fixture
def queue_path(community):
    return f"/communities/{community.id}/join-requests"


@pytest.fixture
async def request_path(community, non_member, queue_path, accept_invite):
    await accept_invite(community, non_member)
    return f"{queue_path}/{non_member.id}"


async def test_applicant_waits_without_access(community, non_member, accept_invite, get_roles):
    response = await accept_invite(community, non_member)

    assert (response.json()["status"], response.json()["memberCount"]) == ("pending", 1)
    assert await get_roles(non_member) == {}


async def test_applicant_sees_only_their_own_request(
    factory, community, non_member, request_path, accept_invite
):
    await accept_invite(community, await factory.create_account())

    (item,) = await factory.list_items("/me/join-requests", non_member)

    assert (item["communityName"], item["user"]["id"]) == ("Elm St Tenants", non_member.id)


async def test_queue_lists_the_oldest_request_first(
    factory, community, organizer, queue_path, request_path, accept_invite
):
    await accept_invite(community, await factory.create_account("Ali Benali"))

    items = await factory.list_items(queue_path, organizer)

    assert [item["user"]["displayName"] for item in items] == ["Nadia Haddad", "Ali Benali"]


async def test_repeated_request_notifies_the_organizer_once(
    factory, community, organizer, non_member, request_path, accept_invite
):
    await accept_invite(community, non_member)

    assert await factory.list_notification_kinds(organizer) == ["join_requested"]


async def test_two_applicants_leave_one_unread_notification(
    factory, community, organizer, request_path, accept_invite
):
    await accept_invite(community, await factory.create_account("Ali Benali"))

    assert await factory.list_notification_kinds(organizer) == ["join_requested"]


async def test_approval_adds_and_notifies_the_applicant(
    client, factory, organizer, non_member, request_path, get_roles
):
    await client.post(f"{request_path}/approve", auth=organizer)

    assert await get_roles(non_member) == {"Elm St Tenants": "member"}
    assert await factory.list_notification_kinds(non_member) == ["join_approved"]


async def test_declined_applicant_has_neither_request_nor_access(
    client, factory, organizer, non_member, request_path, get_roles
):
    await client.post(f"{request_path}/decline", auth=organizer)

    assert await factory.list_items("/me/join-requests", non_member) == []
    assert await get_roles(non_member) == {}


async def test_withdrawn_request_cannot_be_approved(
    client, community, organizer, non_member, request_path
):
    await client.delete(f"/me/join-requests/{community.id}", auth=non_member)

    response = await client.post(f"{request_path}/approve", auth=organizer)

    assert (response.status_code, response.json()["code"]) == (409, "already_handled")


async def test_approved_request_cannot_be_withdrawn(
    client, community, organizer, non_member, request_path
):
    await client.post(f"{request_path}/approve", auth=organizer)

    response = await client.delete(f"/me/join-requests/{community.id}", auth=non_member)

    assert (response.status_code, response.json()["code"]) == (409, "already_handled")


async def test_first_of_two_concurrent_decisions_applies(
    client, factory, community, organizer, non_member, request_path, get_roles
):
    status_codes = await send_queued_requests(
        factory,
        community.id,
        client.post(f"{request_path}/decline", auth=organizer),
        client.post(f"{request_path}/approve", auth=organizer),
    )

    assert status_codes == [204, 409]
    assert await get_roles(non_member) == {}


async def test_request_to_another_community_cannot_be_approved(
    client, factory, non_member, request_path, get_roles
):
    other = await factory.create_community(name="Oak Co-op")

    response = await client.post(
        f"/communities/{other.id}/join-requests/{non_member.id}/approve", auth=other.organizer
    )

    assert response.status_code == 409
    assert await get_roles(non_member) == {}


async def test_invite_shows_the_question(factory, community, non_member):
    invite = await factory.get_json(f"/invites/{community.invite_code}", non_member)

    assert invite["joinQuestion"] == "Which unit?"


async def test_queue_shows_an_answer_with_the_question_that_was_asked(
    factory, community, organizer, non_member, queue_path
):
    path = f"/invites/{community.invite_code}/accept"
    await factory.send_request("POST", path, non_member, json={"answer": " 4B "})
    await factory.send_request(
        "PATCH", f"/communities/{community.id}", organizer, json={"joinQuestion": "Which floor?"}
    )

    (item,) = await factory.list_items(queue_path, organizer)

    assert (item["question"], item["answer"]) == ("Which unit?", "4B")


async def test_bulk_approval_admits_only_the_named_applicants(
    factory, community, organizer, queue_path
):
    first, second, third = await factory.create_members(community, 3)

    body = {"userIds": [first.id, third.id]}
    await factory.send_request("POST", f"{queue_path}/approve", organizer, json=body)

    items = await factory.list_items(queue_path, organizer)
    assert [item["user"]["id"] for item in items] == [second.id]
    assert (await factory.get_json(f"/communities/{community.id}", third))["memberCount"] == 3


async def test_bulk_approval_skips_a_request_that_was_declined(
    factory, community, organizer, non_member, queue_path, request_path
):
    applicant = await factory.create_member(community)
    await factory.send_request("POST", f"{request_path}/decline", organizer)

    body = {"userIds": [non_member.id, applicant.id]}
    result = await factory.send_request("POST", f"{queue_path}/approve", organizer, json=body)

    assert result == {"approvedCount": 1}


@pytest.fixture
def disable_approval(client, community, organizer):
    body = {"requiresApproval": False}
    return lambda: client.patch(f"/communities/{community.id}", json=body, auth=organizer)


async def test_disabling_approval_admits_those_who_wait(
    factory, non_member, request_path, disable_approval, get_roles
):
    await disable_approval()

    assert await get_roles(non_member) == {"Elm St Tenants": "member"}
    assert await factory.list_notification_kinds(non_member) == ["join_approved"]


async def test_disabling_approval_leaves_a_removed_member_in_the_queue(
    factory, community, organizer, non_member, queue_path, request_path, disable_approval
):
    await factory.send_request("POST", f"{request_path}/approve", organizer)
    await factory.remove_member(community, non_member)
    await factory.add_member(community, non_member)

    await disable_approval()

    items = await factory.list_items(queue_path, organizer)
    assert [item["user"]["id"] for item in items] == [non_member.id]


async def test_request_sent_while_approval_is_being_disabled_joins_directly(
    factory, community, non_member, accept_invite, disable_approval, get_roles
):
    await send_queued_requests(
        factory, community.id, disable_approval(), accept_invite(community, non_member)
    )

    assert await get_roles(non_member) == {"Elm St Tenants": "member"}
