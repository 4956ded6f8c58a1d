import asyncio

import pytest
from sqlalchemy import select

from convoca.models.roster import RosterEntry
from tests.support.roster import pick_fields

RESIDENTS = "Resident,Apt,Correo,Rent\nAna García,4B,ana@example.org,$1240\nJorge,4B,,$980"


async def test_preview_describes_the_columns(roster):
    preview = await roster.preview_file(RESIDENTS)

    assert pick_fields(preview["columns"], "header", "field", "samples") == [
        ("Resident", "display_name", ["Ana García", "Jorge"]),
        ("Apt", "household", ["4B", "4B"]),
        ("Correo", "email", ["ana@example.org"]),
        ("Rent", "skip", ["$1240", "$980"]),
    ]


async def test_preview_saves_nothing(roster):
    await roster.preview_file(RESIDENTS)

    assert await roster.list_names() == []


async def test_unused_column_is_not_stored(factory, roster):
    await roster.import_file(RESIDENTS)

    rows = (await factory.execute_statement(select(RosterEntry.__table__))).all()

    assert len(rows) == 2
    assert "$1240" not in str([tuple(row) for row in rows])


async def test_import_sends_no_email(roster, adapters, send_deliveries):
    await roster.import_file(RESIDENTS)

    await send_deliveries()

    assert not adapters.email_sender.emails


async def test_problems_name_the_spreadsheet_row(roster):
    lines = [
        "Name,E-mail,Voting,Sub-community,Language",
        "",
        "Ruth,ruth@example",
        ",tom@example.org",
        "Mei,,maybe",
        "Omar,,,Annex",
        "Ana,,,,Tagalog",
        "ANA",
        "x" * 101,
    ]

    result = await roster.import_file("\n".join(lines))

    assert pick_fields(result["problems"], "rowNumber", "code") == [
        (3, "invalid_email"),
        (4, "missing_name"),
        (5, "invalid_boolean"),
        (6, "unknown_sub_community"),
        (7, "unknown_language"),
        (8, "duplicate_row"),
        (9, "too_long"),
    ]
    assert await roster.list_names() == ["Ana"]


async def test_mapping_replaces_unrecognized_headers(roster):
    await roster.import_file(
        "Wo;Wer\n4B;Ana", columns=["household", "display_name"], hasHeader=True
    )

    assert await roster.list_fields("displayName", "household") == [("Ana", "4B")]


async def test_file_without_a_header_keeps_its_first_row(roster):
    await roster.import_file("Ana,4B\nRuth,4C", columns=["display_name", "household"])

    assert await roster.list_names() == ["Ana", "Ruth"]


async def test_import_without_a_name_column_is_refused(roster):
    assert (await roster.upload_file("import", "Unit\n4B")).status_code == 422


async def test_second_import_duplicates_nobody_and_removes_nobody(roster):
    await roster.import_file(RESIDENTS)

    result = await roster.import_file("Name;Unit\nANA GARCIA;4 b\nRuth;4C")

    assert (result["createdCount"], result["existingCount"]) == (1, 1)
    assert await roster.list_names() == ["Ana García", "Jorge", "Ruth"]


async def test_concurrent_imports_duplicate_nobody(roster):
    await asyncio.gather(roster.import_file(RESIDENTS), roster.import_file(RESIDENTS))

    assert await roster.list_names() == ["Ana García", "Jorge"]


async def test_second_import_keeps_a_correction(factory, roster, organizer):
    await roster.import_file("Name,Unit\nAan,4B")
    [entry] = await factory.list_items(roster.path, organizer)
    await roster.update_entry(entry, displayName="Ana")

    await roster.import_file("Name,Unit\nAan,4B")

    assert await roster.list_names() == ["Ana"]


async def test_second_import_fills_only_empty_fields(roster):
    await roster.import_file(RESIDENTS)

    await roster.import_file("Name,E-mail\nAna García,new@example.org\nJorge,jorge@example.org")

    assert await roster.list_fields("email") == [("ana@example.org",), ("jorge@example.org",)]


async def test_couple_with_one_address_and_namesakes_are_all_imported(roster):
    result = await roster.import_file(
        "Name,Unit,E-mail\nAna,4B,g@example.org\nJorge,4B,g@example.org\nAna,5A,"
    )

    assert result["createdCount"] == 3


async def test_known_name_in_another_household_is_left_to_the_organizer(roster):
    await roster.import_file(RESIDENTS)

    result = await roster.import_file("Name,Unit\nJorge,9A")

    assert (result["createdCount"], result["problems"][0]["code"]) == (0, "other_household")


async def test_new_sub_community_does_not_split_an_imported_household(factory, community, roster):
    await roster.import_file("Name,Building,Unit\nAna,A,4")
    await factory.create_sub_community(community, name="Building A")

    await roster.import_file("Name,Building,Unit\nAna,A,4\nJorge,A,4")

    assert await roster.list_fields("displayName", "household") == [
        ("Ana", "A, 4"),
        ("Jorge", "A, 4"),
    ]


@pytest.mark.parametrize("unit", ["#REF!", "#DIV/0!", "#¿NOMBRE?", "#ЗНАЧ!", "###", "NaN", "NULL"])
async def test_spreadsheet_error_is_no_household(roster, unit):
    preview = await roster.preview_file(f"First name,Last name,Unit\nNan,Null,{unit}")

    assert pick_fields(preview["entries"], "displayName", "household") == [("Nan Null", None)]
