import asyncio

import pytest


async def test_author_is_a_recipient_and_starts_unacknowledged(
    client, factory, path, organizer, member
):
    await client.put(f"{path}/acknowledgement", auth=member)

    announcement = await factory.get_json(path, organizer)
    assert announcement["progress"] == {"acknowledgedCount": 1, "recipientCount": 2}


async def test_concurrent_acknowledgements_of_one_member_count_once(
    client, factory, path, organizer, member
):
    await asyncio.gather(*(client.put(f"{path}/acknowledgement", auth=member) for _ in range(5)))

    announcement = await factory.get_json(path, organizer)
    assert announcement["progress"]["acknowledgedCount"] == 1


async def test_later_member_counts_in_neither_numerator_nor_denominator(
    client, factory, path, community, organizer
):
    later_member = await factory.create_member(community)

    response = await client.put(f"{path}/acknowledgement", auth=later_member)

    assert response.status_code == 200
    announcement = await factory.get_json(path, organizer)
    assert announcement["progress"] == {"acknowledgedCount": 0, "recipientCount": 2}


async def test_member_does_not_see_the_progress(factory, path, member):
    announcement = await factory.get_json(path, member)

    assert announcement["progress"] is None


@pytest.mark.parametrize(
    ("acknowledged", "expected_names"), [(True, ["María Ortiz"]), (False, ["Dana Reyes"])]
)
async def test_recipients_are_listed_by_acknowledgement(
    client, factory, path, organizer, member, acknowledged, expected_names
):
    await client.put(f"{path}/acknowledgement", auth=member)

    recipients = await factory.list_items(
        f"{path}/recipients", organizer, acknowledged=acknowledged
    )

    assert [recipient["displayName"] for recipient in recipients] == expected_names


async def test_acknowledgement_is_rejected_when_none_was_requested(
    client, factory, community, member
):
    announcement = await factory.create_announcement(community, requiresAck=False)

    response = await client.put(f"/announcements/{announcement['id']}/acknowledgement", auth=member)

    assert response.status_code == 409
    assert response.json()["code"] == "acknowledgement_not_required"


async def test_repeated_acknowledgement_keeps_the_first_time(client, factory, path, member):
    first_response = await client.put(f"{path}/acknowledgement", auth=member)

    await client.put(f"{path}/acknowledgement", auth=member)

    assert (await factory.get_json(path, member))["acknowledgedAt"] == first_response.json()["at"]


async def test_former_member_stays_in_the_counts(
    client, factory, community, path, organizer, member
):
    await client.put(f"{path}/acknowledgement", auth=member)

    await factory.remove_member(community, member)

    announcement = await factory.get_json(path, organizer)
    assert announcement["progress"] == {"acknowledgedCount": 1, "recipientCount": 2}


async def test_recipient_list_omits_former_and_later_members(
    factory, community, path, organizer, member
):
    await factory.remove_member(community, member)
    await factory.create_member(community)

    recipients = await factory.list_items(f"{path}/recipients", organizer)

    assert [recipient["displayName"] for recipient in recipients] == ["Dana Reyes"]


async def test_recipient_is_listed_with_their_sub_communities(
    factory, community, path, organizer, member
):
    building = await factory.create_sub_community(community)
    await factory.add_member(building, member)

    _, recipient = await factory.list_items(f"{path}/recipients", organizer)

    assert recipient["subCommunityIds"] == [building.id]


async def test_announcement_names_the_role_of_its_author(factory, path, member):
    announcement = await factory.get_json(path, member)

    assert announcement["authorRole"] == "organizer"
