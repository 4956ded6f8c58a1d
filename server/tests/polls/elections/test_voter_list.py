import pytest
from sqlalchemy import text


async def list_names_one_by_one(election):
    page = await election.get_json("/voters", limit=1)
    voters = page["items"]
    while page["nextCursor"]:
        page = await election.get_json("/voters", limit=1, cursor=page["nextCursor"])
        voters += page["items"]
    return [voter["displayName"] for voter in voters]


@pytest.fixture
async def member_election(factory, organizer, create_election):
    await factory.send_request("PATCH", "/me", organizer, json={"displayName": "Dana"})
    return await create_election(electorate="members")


async def test_voter_whose_entry_is_deleted_is_listed_first(election, roster):
    await roster.send_request("DELETE", "Yusuf")

    assert await list_names_one_by_one(election) == ["Yusuf", "Ana", "Ruth"]


async def test_voter_whose_entry_is_deleted_is_found_by_their_household(election, roster):
    await roster.send_request("DELETE", "Yusuf")

    [voter] = (await election.get_json("/voters", query="10a"))["items"]

    assert (voter["household"], voter["isEntryRemoved"]) == ("10A", True)


@pytest.mark.parametrize("action", ["close", "cancel"])
async def test_ended_poll_keeps_no_name_of_a_deleted_entry(factory, election, roster, action):
    await roster.send_request("DELETE", "Yusuf")

    await election.end_poll(action)

    result = await factory.execute_statement(text("SELECT * FROM eligible_voters"))
    assert "yusuf" not in str(result.all()).lower()


async def test_voter_whose_entry_is_deleted_is_found_by_their_account(election, roster):
    await roster.send_request("DELETE", "Ana")

    page = await election.get_json("/voters", query="ana")

    assert [voter["displayName"] for voter in page["items"]] == ["Ana"]


async def test_removed_member_is_listed_first(factory, community, member_election, jorge):
    await factory.remove_member(community, jorge)

    assert await list_names_one_by_one(member_election) == ["Jorge", "Ana", "Dana"]


async def test_member_who_joined_again_is_listed_once(factory, community, member_election, jorge):
    await factory.send_request("DELETE", f"/communities/{community.id}/members/{jorge.id}", jorge)
    await factory.add_member(community, jorge)

    assert await list_names_one_by_one(member_election) == ["Ana", "Dana", "Jorge"]


async def test_member_who_joined_later_is_not_listed(factory, community, member_election):
    await factory.create_member(community, name="Bea")

    assert await list_names_one_by_one(member_election) == ["Ana", "Dana", "Jorge"]
