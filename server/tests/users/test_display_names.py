import re

import pytest


@pytest.fixture
async def same_name_member(factory, community, member):
    return await factory.create_member(community, name="maria ortiz")


@pytest.mark.parametrize(
    "name",
    [
        "Deleted member",
        "[deleted  MEMBER]",
        "Deleted\u3164member",
        "Miembro eliminado",
        "Membre supprime",
        "Удаленный участник",
        "عضو محذوف",
        "María Ortiz #BDGH",
    ],
)
async def test_reserved_name_is_refused(client, non_member, name):
    response = await client.patch("/me", json={"displayName": name}, auth=non_member)

    assert (response.status_code, response.json()["code"]) == (422, "reserved_name")


async def test_name_can_hold_a_unit_number(client, non_member):
    response = await client.patch("/me", json={"displayName": "Sam #1204"}, auth=non_member)

    assert response.status_code == 200


async def test_only_members_with_the_same_name_get_distinct_tags(
    factory, community, member, same_name_member
):
    items = await factory.list_items(f"/communities/{community.id}/members", member)

    ids_by_tag = {item["nameTag"]: item["userId"] for item in items if "nameTag" in item}
    assert set(ids_by_tag.values()) == {member.id, same_name_member.id}


async def test_tag_is_the_same_in_every_list(
    factory, community, organizer, member, same_name_member
):
    event = await factory.create_event(community)
    await factory.set_rsvp(event, member)
    poll = await factory.create_poll(community)
    await factory.cast_ballot(poll, member, optionId=poll["options"][0]["id"])
    await factory.send_request("POST", f"/polls/{poll['id']}/close", organizer)
    path = f"/announcements/{(await factory.create_announcement(community))['id']}"
    await factory.send_request("PUT", f"{path}/acknowledgement", member)

    (attendee,) = await factory.list_items(f"/events/{event['id']}/attendees", organizer)
    (vote,) = await factory.list_items(f"/polls/{poll['id']}/votes", organizer)
    (recipient,) = await factory.list_items(f"{path}/recipients", organizer, acknowledged=True)

    assert attendee["nameTag"] == vote["voter"]["nameTag"] == recipient["nameTag"]


async def test_applicant_with_the_name_of_a_member_gets_a_tag(factory, organizer):
    community = await factory.create_community(organizer, requiresApproval=True)
    await factory.create_member(community, name="Dana Reyes")

    (item,) = await factory.list_items(f"/communities/{community.id}/join-requests", organizer)

    assert re.fullmatch("[A-Z]{4}", item["user"]["nameTag"])


async def test_report_tells_its_member_from_one_with_the_same_name(
    factory, community, organizer, member, same_name_member
):
    await factory.create_report(community, same_name_member, "user", member.id)

    (item,) = await factory.list_items(f"/communities/{community.id}/reports", organizer)

    assert re.fullmatch("[A-Z]{4}", item["affectedUser"]["nameTag"])


async def test_decision_tells_its_member_from_one_with_the_same_name(
    factory, community, organizer, member, same_name_member
):
    await factory.moderate_target(community, "mute", "user", member.id, organizer)

    (item,) = await factory.list_items(f"/communities/{community.id}/moderation-actions", organizer)

    assert re.fullmatch("[A-Z]{4}", item["affectedUser"]["nameTag"])


async def test_only_the_posts_of_namesakes_have_tags(factory, community, member, same_name_member):
    thread = await factory.create_thread(community)
    await factory.create_post(thread["id"], same_name_member)
    await factory.create_post(thread["id"], community.organizer)

    posts = await factory.list_items(f"/threads/{thread['id']}/posts", member)

    assert ["nameTag" in post["author"] for post in posts] == [False, True, False]


async def test_only_a_blocked_namesake_has_a_tag(factory, organizer, moderator, same_name_member):
    for blocked in (same_name_member, moderator):
        await factory.send_request("PUT", f"/me/blocks/{blocked.id}", organizer)

    users = await factory.list_items("/me/blocks", organizer)

    assert [user["displayName"] for user in users if "nameTag" in user] == ["maria ortiz"]


async def test_uploader_with_a_namesake_has_a_tag(factory, community, member):
    await factory.create_member(community, name="Dana Reyes")
    await factory.upload_file(community)

    (row,) = await factory.list_items(f"/communities/{community.id}/files", member)
    file = await factory.get_json(f"/files/{row['id']}/metadata", member)

    assert ["nameTag" in item["uploader"] for item in (row, file)] == [True, True]
