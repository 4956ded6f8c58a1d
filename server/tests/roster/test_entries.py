import asyncio
from uuid import UUID, uuid4

import pytest

from convoca.models.roster import RosterEntry
from convoca.roster.voters import select_designated_voters, select_voting_entries


async def test_first_voting_entry_votes_for_its_household(roster):
    await roster.create_entry("Child", household="4B", isVoting=False)
    await roster.create_entry("Ana", household="4 b")
    await roster.create_entry("Jorge", household="٤B")

    assert await roster.list_voter_names() == ["Ana"]


@pytest.mark.parametrize(
    ("first_label", "second_label", "expected_voters"),
    [
        ("4B", "4-B", ["Ana"]),
        ("4-B", "4 - B", ["Ana"]),
        ("Floor -1", "Floor 1", ["Ana", "Jorge"]),
        ("4B", "#4b.", ["Ana"]),
        ("1 12", "1-12", ["Ana"]),
        ("1-12", "11-2", ["Ana", "Jorge"]),
        ("1.2", "12", ["Ana", "Jorge"]),
        ("A, -1", "A, 1", ["Ana", "Jorge"]),
    ],
)
async def test_punctuation_splits_a_household_only_if_it_changes_a_number(
    roster, first_label, second_label, expected_voters
):
    await roster.create_entry("Ana", household=first_label)
    await roster.create_entry("Jorge", household=second_label)

    assert sorted(await roster.list_voter_names()) == expected_voters


async def test_concurrent_entries_leave_one_voter(roster):
    await asyncio.gather(*(roster.create_entry(name, household="4B") for name in "ABC"))

    assert len(await roster.list_voter_names()) == 1


async def test_organizer_designates_another_voter(roster):
    await roster.create_entry("Ana", household="4B")
    jorge = await roster.create_entry("Jorge", household="4B")

    await roster.designate_voter(jorge)

    assert await roster.list_voter_names() == ["Jorge"]


@pytest.mark.parametrize("fields", [{}, {"household": "4B", "isVoting": False}])
async def test_designation_needs_a_household_and_a_vote(roster, fields):
    response = await roster.designate_voter(await roster.create_entry(**fields))

    assert response.json()["code"] == "cannot_vote_for_household"


@pytest.mark.parametrize("changes", [{"isVoting": False}, {"household": "4C"}, {"household": ""}])
async def test_vote_passes_on_when_the_voter_can_no_longer_cast_it(roster, changes):
    ana = await roster.create_entry("Ana", household="4B")
    await roster.create_entry("Jorge", household="4B")
    await roster.create_entry("Ruth", household="4C")

    await roster.update_entry(ana, **changes)

    assert await roster.list_voter_names() == ["Jorge", "Ruth"]


async def test_vote_passes_on_when_the_voter_is_removed(roster):
    ana = await roster.create_entry("Ana", household="4B")
    await roster.create_entry("Jorge", household="4B")

    await roster.send_request("DELETE", f"/roster-entries/{ana['id']}")

    assert await roster.list_voter_names() == ["Jorge"]


async def test_repeated_request_creates_one_entry(roster):
    entry_id = str(uuid4())

    await roster.create_entry(id=entry_id)
    await roster.create_entry(id=entry_id)

    assert await roster.list_names() == ["Ana García"]


async def test_edit_of_an_older_version_is_refused(roster):
    entry = await roster.create_entry()
    await roster.update_entry(entry, household="4B")

    response = await roster.update_entry(entry, household="4C", expectedVersion=1)

    assert response.json()["code"] == "version_conflict"


async def test_sub_community_of_another_root_is_refused(factory, roster):
    building = await factory.create_sub_community(await factory.create_community())

    response = await roster.update_entry(await roster.create_entry(), subCommunityId=building.id)

    assert response.status_code == 422


async def test_sub_community_has_no_roster_of_its_own(factory, community, roster):
    building = await factory.create_sub_community(community)

    response = await roster.send_request("GET", f"/communities/{building.id}/roster")

    assert response.status_code == 404


async def test_sub_community_with_entries_cannot_be_deleted(factory, community, roster):
    building = await factory.create_sub_community(community)
    await roster.create_entry(subCommunityId=building.id)

    response = await roster.send_request("DELETE", f"/communities/{building.id}")

    assert response.json()["code"] == "community_not_empty"


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Ana García", "Yusuf", "Ruth"]),
        ({"query": "GARCIA"}, ["Ana García"]),
        ({"query": "10a"}, ["Yusuf"]),
        ({"filter": "not_in_app"}, ["Yusuf", "Ruth"]),
        ({"filter": "no_household"}, ["Ruth"]),
    ],
)
async def test_list_is_filtered_and_in_unit_order(roster, member, params, expected_names):
    await roster.import_file("Name,Unit\nRuth,\nYusuf,10A")
    await roster.link_entry(await roster.create_entry(household="4B"), member)

    assert await roster.list_names(**params) == expected_names


async def test_summary_counts_a_former_member_as_not_in_the_app(factory, community, roster, member):
    await roster.link_entry(await roster.create_entry("Dana", household="1A"), community.organizer)
    await roster.link_entry(await roster.create_entry("Sam", household="1A"), member)
    await roster.create_entry("Ruth", household="4C", email="ruth@example.org")

    await factory.remove_member(community, member)

    assert await roster.get_summary() == {
        "entryCount": 3,
        "householdCount": 2,
        "notInAppCount": 2,
        "invitableCount": 1,
    }
    assert await roster.list_fields("memberName") == [("Dana Reyes",), (None,), (None,)]


async def test_member_sees_who_votes_for_their_household(factory, roster, member):
    await roster.create_entry("Ana", household="4B")
    await roster.link_entry(await roster.create_entry("Sam", household="4B"), member)

    entry = (await factory.get_json(f"{roster.path}/own-entry", member))["entry"]

    assert (entry["displayName"], entry["householdVoterName"]) == ("Sam", "Ana")


@pytest.mark.parametrize(
    ("select_entries", "expected_names"),
    [(select_voting_entries, {"Ana", "Jorge", "Mei"}), (select_designated_voters, {"Ana", "Mei"})],
)
async def test_voters_of_a_sub_community_include_those_below_it(
    factory, community, roster, select_entries, expected_names
):
    building = await factory.create_sub_community(community, name="East")
    await factory.create_sub_community(building, name="Attic")
    await roster.import_file(
        "Name,Unit,Sub-community\nAna,1,East\nJorge,1,East\nMei,2,Attic\nTom,3,"
    )

    statement = select_entries(UUID(building.id)).with_only_columns(RosterEntry.display_name)

    assert set((await factory.execute_statement(statement)).scalars()) == expected_names
