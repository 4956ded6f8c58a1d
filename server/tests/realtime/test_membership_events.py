import pytest


async def test_join_sends_the_member_count(factory, open_socket, community, member):
    socket = await open_socket(member)

    await factory.create_member(community)

    assert await socket.drain_last_event("members.changed") == {
        "type": "members.changed",
        "communityId": community.id,
        "refId": community.id,
        "counts": {"memberCount": 3},
    }


async def test_removal_sends_the_member_count(factory, open_socket, community, member, moderator):
    socket = await open_socket(member)

    await factory.remove_member(community, moderator)

    assert (await socket.drain_last_event("members.changed"))["counts"] == {"memberCount": 2}


async def test_account_deletion_sends_the_member_count(factory, open_socket, member, moderator):
    socket = await open_socket(member)

    await factory.send_request("POST", "/me/deletion-request", moderator, json={})

    assert (await socket.drain_last_event("members.changed"))["counts"] == {"memberCount": 2}


async def test_role_change_sends_members_changed(
    factory, open_socket, community, organizer, member, moderator
):
    socket = await open_socket(member)
    path = f"/communities/{community.id}/members/{moderator.id}"

    await factory.send_request("PATCH", path, organizer, json={"role": "member"})

    assert await socket.drain_event_types() == ["members.changed"]


async def test_name_change_sends_members_changed(factory, open_socket, organizer, member):
    socket = await open_socket(member)

    await factory.send_request("PATCH", "/me", organizer, json={"displayName": "Olga O."})

    assert await socket.drain_event_types() == ["members.changed"]


@pytest.mark.parametrize(("is_open", "is_received"), [(True, True), (False, False)])
async def test_parent_member_receives_the_member_count_only_of_an_open_sub_community(
    factory, open_socket, community, member, moderator, is_open, is_received
):
    sub_community = await factory.create_sub_community(community, isOpen=is_open)
    socket = await open_socket(member)

    await factory.add_member(sub_community, moderator)

    ref_ids = [event["refId"] for event in await socket.drain_events()]
    assert (sub_community.id in ref_ids) is is_received


@pytest.fixture
async def applicant(factory, community, organizer):
    path = f"/communities/{community.id}"
    await factory.send_request("PATCH", path, organizer, json={"requiresApproval": True})
    invite_code = (await factory.get_json(path, organizer))["inviteCode"]
    account = await factory.create_account()
    await factory.send_request("POST", f"/invites/{invite_code}/accept", account)
    return account


@pytest.mark.parametrize("decision", ["approve", "decline"])
async def test_decided_join_request_reaches_an_organizer(
    factory, open_socket, community, organizer, applicant, decision
):
    socket = await open_socket(organizer)
    path = f"/communities/{community.id}/join-requests/{applicant.id}/{decision}"

    await factory.send_request("POST", path, organizer)

    assert "join_requests.changed" in await socket.drain_event_types()


async def test_withdrawn_join_request_reaches_an_organizer(
    factory, open_socket, community, organizer, applicant
):
    socket = await open_socket(organizer)

    await factory.send_request("DELETE", f"/me/join-requests/{community.id}", applicant)

    assert await socket.drain_event_types() == ["join_requests.changed"]


async def test_withdrawn_join_request_does_not_reach_a_moderator(
    factory, open_socket, community, moderator, applicant
):
    socket = await open_socket(moderator)

    await factory.send_request("DELETE", f"/me/join-requests/{community.id}", applicant)

    assert await socket.drain_events() == []


async def test_new_join_request_reaches_the_applicant(factory, open_socket, non_member):
    community = await factory.create_community(requiresApproval=True)
    detail = await factory.get_json(f"/communities/{community.id}", community.organizer)
    socket = await open_socket(non_member)

    await factory.send_request("POST", f"/invites/{detail['inviteCode']}/accept", non_member)

    assert await socket.drain_event_types() == ["access.changed"]


async def test_withdrawn_join_request_reaches_the_applicant(
    factory, open_socket, community, applicant
):
    socket = await open_socket(applicant)

    await factory.send_request("DELETE", f"/me/join-requests/{community.id}", applicant)

    assert await socket.drain_event_types() == ["access.changed"]
