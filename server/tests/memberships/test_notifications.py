import pytest


@pytest.fixture
async def declined_applicant(factory, community, organizer):
    path = f"/communities/{community.id}"
    await factory.send_request("PATCH", path, organizer, json={"requiresApproval": True})
    applicant = await factory.create_member(community)
    await factory.send_request("POST", f"{path}/join-requests/{applicant.id}/decline", organizer)
    return applicant


async def test_declined_applicant_is_notified(factory, declined_applicant):
    assert await factory.list_notification_kinds(declined_applicant) == ["join_declined"]


async def test_declined_applicant_does_not_learn_of_a_later_rename(
    factory, community, organizer, declined_applicant
):
    path = f"/communities/{community.id}"
    await factory.send_request("PATCH", path, organizer, json={"name": "Rent strike"})

    (item,) = await factory.list_items("/notifications", declined_applicant)

    assert item["communityName"] == "Elm St Tenants"


@pytest.mark.parametrize(
    ("roles", "expected_kinds"),
    [
        (["moderator", "moderator"], ["promoted_to_moderator"]),
        (["organizer", "moderator"], ["promoted_to_organizer"]),
    ],
)
async def test_only_a_higher_role_notifies(
    factory, community, member, change_role, roles, expected_kinds
):
    for role in roles:
        await change_role(community, member, role)

    assert await factory.list_notification_kinds(member) == expected_kinds


async def test_member_added_to_a_sub_community_is_notified_once(factory, child, organizer, member):
    for _ in range(2):
        await factory.send_request("PUT", f"/communities/{child.id}/members/{member.id}", organizer)

    assert await factory.list_notification_kinds(member) == ["added_to_sub_community"]


async def test_successor_is_notified(factory, organizer, member):
    await factory.send_request("POST", "/me/deletion-request", organizer)

    assert await factory.list_notification_kinds(member) == ["appointed_successor"]
