import asyncio

import pytest

from convoca.models.communities import Community


@pytest.fixture
def list_match_names(factory):
    async def list_names(account):
        matches = await factory.list_items("/me/roster-matches", account)
        return [match["displayName"] for match in matches]

    return list_names


@pytest.fixture
def answer_match(client):
    async def send_answer(entry, account, answer):
        return await client.post(f"/me/roster-matches/{entry['id']}/{answer}", auth=account)

    return send_answer


@pytest.fixture
def accept_invite(factory, community):
    async def accept_with_approval_required(account, **body):
        await factory.update_row(Community, community.id, requires_approval=True)
        path = f"/invites/{community.invite_code}/accept"
        return (await factory.send_request("POST", path, account, json=body))["status"]

    return accept_with_approval_required


async def test_import_treats_a_known_address_like_an_unknown_one(roster, member):
    await roster.import_file(f"Name,E-mail\nSam,{member.email}\nRuth,ruth@example.org")

    assert await roster.list_fields("userId", "memberName", "canInvite") == [(None, None, True)] * 2


async def test_only_a_member_with_the_address_is_asked(
    roster, member, non_member, list_match_names
):
    await roster.create_entry("Sam", email=member.email.upper())
    await roster.create_entry("Ruth", email=non_member.email)

    assert await list_match_names(member) == ["Sam"]
    assert await list_match_names(non_member) == []


async def test_repeated_yes_links_the_entry(roster, member, answer_match):
    entry = await roster.create_entry(email=member.email)

    responses = [await answer_match(entry, member, "confirm") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await roster.list_fields("userId") == [(member.id,)]


async def test_no_offers_the_next_entry_with_the_address(
    roster, member, answer_match, list_match_names
):
    entry = await roster.create_entry("Ana", email=member.email)
    await roster.create_entry("Sam", email=member.email)

    await answer_match(entry, member, "reject")

    assert await list_match_names(member) == ["Sam"]


async def test_member_cannot_confirm_two_entries_at_once(roster, member, answer_match):
    entries = [await roster.create_entry(name, email=member.email) for name in ("Ana", "Sam")]

    responses = await asyncio.gather(*(answer_match(entry, member, "confirm") for entry in entries))

    assert sorted(response.status_code for response in responses) == [204, 404]


async def test_newcomer_who_says_yes_needs_no_approval(roster, non_member, accept_invite):
    entry = await roster.create_entry(email=non_member.email)

    assert await accept_invite(non_member, rosterEntryId=entry["id"]) == "member"
    assert await roster.list_fields("userId") == [(non_member.id,)]


async def test_newcomer_with_another_address_needs_approval(roster, non_member, accept_invite):
    entry = await roster.create_entry(email="ana@example.org")

    assert await accept_invite(non_member, rosterEntryId=entry["id"]) == "pending"


async def test_waiting_applicant_who_says_yes_is_admitted(
    roster, non_member, accept_invite, answer_match
):
    await accept_invite(non_member)

    await answer_match(await roster.create_entry(email=non_member.email), non_member, "confirm")

    assert await accept_invite(non_member) == "member"


async def test_yes_without_an_invite_code_admits_nobody(roster, non_member, answer_match):
    entry = await roster.create_entry(email=non_member.email)

    assert (await answer_match(entry, non_member, "confirm")).status_code == 404


async def test_removed_member_still_needs_approval(
    factory, community, roster, member, accept_invite, answer_match
):
    entry = await roster.create_entry(email=member.email)
    await factory.remove_member(community, member)

    assert await accept_invite(member, rosterEntryId=entry["id"]) == "pending"
    assert (await answer_match(entry, member, "confirm")).status_code == 404


async def test_account_has_one_entry(roster, member):
    await roster.link_entry(await roster.create_entry("Ana"), member)

    response = await roster.link_entry(await roster.create_entry("Sam"), member)

    assert response.json()["code"] == "already_linked"


async def test_non_member_cannot_be_linked(roster, non_member):
    assert (await roster.link_entry(await roster.create_entry(), non_member)).status_code == 404


async def test_unlinked_member_is_not_asked_again(roster, member, list_match_names):
    entry = await roster.create_entry(email=member.email)
    await roster.link_entry(entry, member)

    await roster.link_entry(entry, None)

    assert await list_match_names(member) == []


async def test_link_adds_the_member_to_the_entry_sub_community(factory, community, roster, member):
    building = await factory.create_sub_community(community)

    await roster.link_entry(await roster.create_entry(subCommunityId=building.id), member)

    assert (await factory.get_json(f"/communities/{building.id}", member))["role"] == "member"


async def test_link_does_not_undo_a_removal_from_the_sub_community(factory, community, roster):
    building = await factory.create_sub_community(community)
    member = await factory.create_member(building)
    await factory.remove_member(building, member)

    await roster.link_entry(await roster.create_entry(subCommunityId=building.id), member)

    assert (await factory.get_json(f"/communities/{building.id}", member))["role"] is None
