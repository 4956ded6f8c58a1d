import pytest
from sqlalchemy import select

from convoca.core.locks import LockScope
from convoca.models.communities import Community
from tests.support.factory import format_time_from_now
from tests.support.locking import send_queued_requests


@pytest.fixture(params=["leaving", "removal"])
def end_membership(request, factory, leave_community):
    return leave_community if request.param == "leaving" else factory.remove_member


def count_stored_files(directory):
    return sum(path.is_file() for path in directory.rglob("*"))


async def test_memberships_below_end_and_those_above_remain(
    factory, child, grandchild, member, end_membership, get_roles
):
    await factory.add_member(grandchild, member)

    await end_membership(child, member)

    assert await get_roles(member) == {"Elm St Tenants": "member"}


async def test_member_count_drops_on_every_level(
    factory, community, grandchild, organizer, member, end_membership
):
    await factory.add_member(grandchild, member)

    await end_membership(community, member)

    items = await factory.list_items("/communities", organizer)
    assert [item["memberCount"] for item in items] == [1, 1, 1]


async def test_future_rsvp_in_a_sub_community_is_released(
    factory, community, child, organizer, member, end_membership
):
    await factory.add_member(child, member)
    event = await factory.create_event(child, capacity=1)
    await factory.set_rsvp(event, member)

    await end_membership(community, member)

    assert (await factory.get_json(f"/events/{event['id']}", organizer))["goingCount"] == 0


async def test_past_rsvp_remains(clock, factory, community, organizer, member):
    event = await factory.create_event(community, startsAt=format_time_from_now(hours=-2))
    await factory.set_rsvp(event, member)
    clock.advance_time(days=4)

    await factory.remove_member(community, member)

    assert (await factory.get_json(f"/events/{event['id']}", organizer))["goingCount"] == 1


async def test_removed_members_ballot_stands(client, factory, community, organizer, member):
    poll = await factory.create_poll(community)
    await factory.cast_ballot(poll, member, optionId=poll["options"][0]["id"])

    await factory.remove_member(community, member)

    await client.post(f"/polls/{poll['id']}/close", auth=organizer)
    results = await factory.get_json(f"/polls/{poll['id']}/results", organizer)
    assert (results["ballotCount"], results["eligibleCount"]) == (1, 2)


async def test_former_member_has_no_notifications(factory, community, member, end_membership):
    await factory.create_announcement(community)

    await end_membership(community, member)
    await factory.create_announcement(community)

    assert await factory.list_notification_kinds(member) == []


async def test_calendar_feed_stays_revoked_after_rejoining(
    client, factory, community, organizer, member, leave_community, accept_invite
):
    path = f"/communities/{community.id}"
    await client.patch(path, json={"calendarFeedEnabled": True}, auth=organizer)
    feed = await factory.send_request("POST", f"{path}/calendar-feed", member)

    await leave_community(community, member)
    await accept_invite(community, member)

    assert (await client.get(feed["url"])).status_code == 404


async def test_rejoining_restores_neither_role_nor_sub_communities(
    factory, community, child, moderator, leave_community, accept_invite, get_roles
):
    await factory.add_member(child, moderator)
    await leave_community(community, moderator)

    await accept_invite(community, moderator)

    assert await get_roles(moderator) == {"Elm St Tenants": "member"}


async def test_rejoining_does_not_clear_a_mute(
    client, factory, community, member, leave_community, accept_invite
):
    thread = await factory.create_thread(community)
    await factory.moderate_target(community, "mute", "user", member.id)
    await leave_community(community, member)
    await accept_invite(community, member)

    response = await client.post(f"/threads/{thread['id']}/posts", json={"body": "Hi"}, auth=member)

    assert response.json()["code"] == "muted"


async def test_removed_member_needs_approval_to_return(
    factory, community, organizer, member, accept_invite
):
    await factory.remove_member(community, member)

    response = await accept_invite(community, member)

    (item,) = await factory.list_items(f"/communities/{community.id}/join-requests", organizer)
    assert (response.json()["status"], item["wasRemoved"]) == ("pending", True)


async def test_removed_member_still_needs_approval_after_withdrawing_a_request(
    client, factory, community, member, accept_invite
):
    await factory.remove_member(community, member)
    await accept_invite(community, member)
    await client.delete(f"/me/join-requests/{community.id}", auth=member)

    response = await accept_invite(community, member)

    assert response.json()["status"] == "pending"


async def test_root_is_deleted_with_its_files_when_the_last_member_leaves(
    factory, community, grandchild, organizer, leave_community, run_job, tmp_path
):
    await factory.create_announcement(community)
    await factory.create_poll(grandchild)
    await factory.upload_file(community)
    await factory.upload_file(grandchild)
    initial_file_count = count_stored_files(tmp_path)

    await leave_community(community, organizer)
    await run_job("delete_stored_bytes")

    assert (await factory.execute_statement(select(Community.id))).all() == []
    assert (initial_file_count, count_stored_files(tmp_path)) == (2, 0)


async def test_upload_racing_the_deletion_of_the_root_leaves_no_stored_bytes(
    client, factory, community, organizer, run_job, tmp_path
):
    upload = client.post(
        "/files",
        params={"communityId": community.id},
        files={"file": ("Minutes.pdf", b"%PDF-1.7")},
        auth=organizer,
    )
    leaving = client.delete(f"/communities/{community.id}/members/{organizer.id}", auth=organizer)

    status_codes = await send_queued_requests(
        factory, community.id, upload, leaving, scope=LockScope.FILE_STORE
    )
    await run_job("delete_stored_bytes")

    assert status_codes == [201, 204]
    assert count_stored_files(tmp_path) == 0


async def test_sub_community_remains_when_its_last_member_leaves(
    factory, child, organizer, leave_community
):
    await leave_community(child, organizer)

    assert (await factory.get_json(f"/communities/{child.id}", organizer))["memberCount"] == 0
