import pytest
from sqlalchemy import select

from convoca.models.roster import RosterEntry

RESIDENTS = "Name,Unit,E-mail\nSam Okafor,4B,okafor@example.org"


@pytest.fixture
async def delete_linked_account(factory, roster, member):
    await roster.import_file(RESIDENTS)
    [entry] = await factory.list_items(roster.path, roster.organizer)
    await roster.link_entry(entry, member)
    return lambda: factory.send_request("POST", "/me/deletion-request", member, json={})


async def test_account_deletion_keeps_the_household_and_its_vote(roster, delete_linked_account):
    await delete_linked_account()

    assert await roster.list_fields(
        "displayName", "email", "userId", "household", "isDesignatedVoter"
    ) == [(None, None, None, "4B", True)]


async def test_former_member_leaves_no_name_in_any_column(
    factory, community, member, delete_linked_account
):
    await factory.remove_member(community, member)

    await delete_linked_account()

    row = (await factory.execute_statement(select(RosterEntry.__table__))).one()
    assert "okafor" not in str(tuple(row)).lower()
    assert row.import_key is None


async def test_old_file_does_not_restore_an_erased_entry(roster, delete_linked_account):
    await delete_linked_account()

    result = await roster.import_file(RESIDENTS)

    assert result["problems"][0]["code"] == "erased_entry"
    assert await roster.list_names() == [None]


@pytest.mark.parametrize("changes", [{}, {"household": "4B"}, {"displayName": "Samuel Okafor"}])
async def test_file_without_households_adds_everyone_but_the_erased_person(
    factory, roster, member, changes
):
    await roster.import_file("Name\nSam Okafor")
    [entry] = await factory.list_items(roster.path, roster.organizer)
    await roster.update_entry(entry, **changes)
    await roster.link_entry(entry, member)
    await factory.send_request("POST", "/me/deletion-request", member, json={})

    await roster.import_file("Name\nSAM OKAFOR\nAna García")

    assert await roster.list_names() == [None, "Ana García"]
