import pytest

from convoca.models.users import Language
from tests.support.roster import RosterClient

FIELD_NAMES = ["displayName", "household", "email", "language", "isVoting", "isDesignatedVoter"]


async def test_export_escapes_formulas(roster):
    await roster.create_entry("=1+1", household="@4;-2")

    lines = (await roster.export_file()).decode("utf-8-sig").splitlines()

    assert lines[1] == '''"'=1+1","'@4;'-2","","","","Yes","Yes"'''


async def test_export_has_its_header_in_the_language_of_the_request(client, community, organizer):
    path = f"/communities/{community.id}/roster/export"

    response = await client.get(path, headers={"Accept-Language": "es"}, auth=organizer)

    assert response.content.decode("utf-8-sig").startswith('"Nombre completo",')


@pytest.mark.parametrize("locale", Language)
async def test_export_imports_back_unchanged(factory, community, roster, locale):
    await factory.send_request("PATCH", "/me", community.organizer, json={"locale": locale})
    building = await factory.create_sub_community(community)
    await roster.create_entry('=Ana; "A"', household="007", email="+a@example.org", language="es")
    await roster.designate_voter(await roster.create_entry("'=Jorge, Jr.", household="007"))
    await roster.create_entry("ليلى", household="-1", isVoting=False, subCommunityId=building.id)
    other_community = await factory.create_community()
    other_building = await factory.create_sub_community(other_community)
    other_roster = RosterClient(factory, other_community)

    await other_roster.import_file(await roster.export_file())

    assert await other_roster.list_fields(*FIELD_NAMES) == await roster.list_fields(*FIELD_NAMES)
    assert await other_roster.list_fields("subCommunityId", query="ليلى") == [(other_building.id,)]


async def test_records_export_has_the_roster(factory, community, roster):
    await roster.create_entry(household="4B")

    export = await factory.get_json(f"/communities/{community.id}/export", community.organizer)

    assert [entry["household"] for entry in export["rosterEntries"]] == ["4B"]


async def test_personal_export_has_only_the_own_entry(factory, roster, member):
    await roster.create_entry("Ana", household="4B")
    await roster.link_entry(await roster.create_entry("Sam", household="4B"), member)

    export = await factory.get_json("/me/export", member)

    assert [entry["displayName"] for entry in export["rosterEntries"]] == ["Sam"]
