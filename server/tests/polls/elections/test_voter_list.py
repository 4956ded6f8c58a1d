import pytest
from sqlalchemy import text

from tests.polls.elections.support import build_totals


async def list_names_one_by_one(election):
    page = await election.get_json("/voters", limit=1)
    voters = page["items"]
    while page["nextCursor"]:
        page = await election.get_json("/voters", limit=1, cursor=page["nextCursor"])
        voters += page["items"]
    return [voter["displayName"] for voter in voters]


async def dump_voter_rows(factory):
    result = await factory.execute_statement(text("SELECT * FROM eligible_voters"))
    return str(result.all()).lower()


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

    assert "yusuf" not in await dump_voter_rows(factory)


async def test_confirmed_paper_count_keeps_no_name_of_a_deleted_entry(
    factory, election, roster, moderator
):
    await election.issue_papers("Yusuf")
    await roster.send_request("DELETE", "Yusuf")
    await election.end_poll()
    await election.send_count(build_totals(1, {"A": 1}))

    await election.send_confirmation(moderator)

    assert "yusuf" not in await dump_voter_rows(factory)


@pytest.fixture
async def account_linked_after_paper(election, roster, member):
    await election.issue_papers("Yusuf")
    await roster.link_entry("Yusuf", member)
    return member


async def test_deleted_account_leaves_no_name_on_an_earlier_paper_ballot(
    factory, roster, account_linked_after_paper
):
    await roster.send_request("DELETE", "Yusuf")

    await factory.send_request("POST", "/me/deletion-request", account_linked_after_paper)

    assert "yusuf" not in await dump_voter_rows(factory)


async def test_deleted_linked_entry_leaves_its_household_on_an_earlier_paper_ballot(
    election, roster, account_linked_after_paper
):
    await roster.send_request("DELETE", "Yusuf")

    page = await election.get_json("/voters", query="10a")

    assert [voter["household"] for voter in page["items"]] == ["10A"]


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
