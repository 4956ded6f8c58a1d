import pytest

from tests.support.locking import send_queued_requests


async def test_sessions_on_all_devices_are_revoked(client, sign_in, member, request_deletion):
    other_device = await sign_in(member.email)

    await request_deletion(member)

    other_headers = {"Authorization": f"Bearer {other_device['token']}"}
    assert (await client.get("/me", auth=member)).status_code == 401
    assert (await client.get("/me", headers=other_headers)).status_code == 401


async def test_memberships_end_at_once(factory, community, organizer, member, request_deletion):
    await factory.add_member(await factory.create_sub_community(community), member)

    await request_deletion(member)

    items = await factory.list_items("/communities", organizer)
    assert [item["memberCount"] for item in items] == [1, 1]


async def test_future_rsvp_is_released(factory, community, organizer, member, request_deletion):
    event = await factory.create_event(community)
    await factory.set_rsvp(event, member)

    await request_deletion(member)

    assert (await factory.get_json(f"/events/{event['id']}", organizer))["goingCount"] == 0


async def test_join_request_is_withdrawn(factory, member, request_deletion):
    other = await factory.create_community(requiresApproval=True)
    await factory.add_member(other, member)

    await request_deletion(member)

    assert await factory.list_items(f"/communities/{other.id}/join-requests", other.organizer) == []


async def test_address_registers_again_as_a_new_user(client, sign_in, member, request_deletion):
    await request_deletion(member)

    user = (await sign_in(member.email))["user"]

    assert user["id"] != member.id
    assert user["displayName"] is None


@pytest.mark.parametrize("path_template", ["/invites/{}/accept", "/communities"])
async def test_no_membership_starts_during_a_deletion_request(
    client, factory, community, member, request_deletion, path_template
):
    other = await factory.create_community()
    path = path_template.format(other.invite_code)

    status_codes = await send_queued_requests(
        factory,
        community.id,
        request_deletion(member),
        client.post(path, json={"name": "Oak Co-op"}, auth=member),
    )

    assert status_codes == [204, 401]


async def test_rename_during_a_deletion_request_does_not_restore_the_name(
    client, factory, community, organizer, member, request_deletion
):
    await factory.create_thread(community, member)

    status_codes = await send_queued_requests(
        factory,
        community.id,
        request_deletion(member),
        client.patch("/me", json={"displayName": "María O."}, auth=member),
    )

    (thread,) = await factory.list_items(f"/communities/{community.id}/threads", organizer)
    assert (status_codes, thread["latestAuthorName"]) == ([204, 401], None)


async def test_concurrent_retry_succeeds(factory, community, organizer, request_deletion):
    requests = [request_deletion(organizer), request_deletion(organizer)]

    assert await send_queued_requests(factory, community.id, *requests) == [204, 204]


async def test_request_succeeds_when_the_community_is_deleted_first(
    client, factory, community, organizer, request_deletion
):
    status_codes = await send_queued_requests(
        factory,
        community.id,
        client.delete(f"/communities/{community.id}/members/{organizer.id}", auth=organizer),
        request_deletion(organizer),
    )

    assert status_codes == [204, 204]
