from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.roster import build_workbook, pick_fields, save_workbook

EQUIVALENT_FILES = {
    "commas": "Name,Unit\nAna García,007\nRuth Weiss,4\n",
    "semicolons and a byte order mark": "\ufeffName;Unit\r\nAna García;007\r\nRuth Weiss;4\r\n",
    "tabs and letter case": "UNIT NO.\tfull name\n007\tAna García\n4\tRuth Weiss",
    "title and empty rows": "Residents, 2031\n\nName;Apt #\n;\nAna García;007\n\nRuth Weiss;4",
    "padding and quotes": 'Name , Unit\n "Ana\u00a0 García", "007"\n Ruth Weiss , 4 ',
    "repeated header and total": "Name,Unit\nAna García,007\nName,Unit\nRuth Weiss,4\nTotal,2",
    "separators and placeholders": "Name,Unit,Mail\n---,---\nAna García,007,N/A\nRuth Weiss,4,-",
    "last name first": "Last name,First name,Unit\nGarcía,Ana,007\nWeiss,Ruth,4",
    "Spanish": "Nombre;Apellidos;Vivienda\nAna;García;007\nRuth;Weiss;4",
    "French": "Nom;Prénom;N° d'appartement\nGarcía;Ana;007\nWeiss;Ruth;4",
    "Russian": "Ф.И.О.;№ кв.\nAna García;007\nRuth Weiss;4",
    "Arabic": "الإسم,رقم الشقة\nAna García,007\nRuth Weiss,4",
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
async def test_files_as_people_save_them_give_the_same_entries(roster, name):
    preview = await roster.preview_file(EQUIVALENT_FILES[name])

    assert pick_fields(preview["entries"], "displayName", "household") == [
        ("Ana García", "007"),
        ("Ruth Weiss", "4"),
    ]
    assert preview["problems"] == []


async def test_workbook_numbers_are_read_as_they_are_shown(roster):
    workbook = build_workbook([["Residents"], [], ["Name", "Unit"], ["Ana", 7], ["Ruth", 4.0]])
    workbook.active["B4"].number_format = "000"

    preview = await roster.preview_file(save_workbook(workbook))

    assert pick_fields(preview["entries"], "rowNumber", "household") == [(4, "007"), (5, "4")]


async def test_merged_cell_applies_to_each_of_its_rows(roster):
    workbook = build_workbook([["Name", "Unit"], ["Ana", "4B"], ["Jorge"], ["Ruth"]])
    workbook.active.merge_cells("B2:B3")

    await roster.import_file(save_workbook(workbook))

    assert await roster.list_fields("household") == [("4B",), ("4B",), (None,)]


async def test_cover_sheet_is_skipped(roster):
    workbook = build_workbook([["Name"], ["Ana"]])
    workbook.create_sheet("Notes", index=0).append(["Updated every January"])

    await roster.import_file(save_workbook(workbook))

    assert await roster.list_names() == ["Ana"]


async def test_single_column_is_not_split_at_its_commas(roster):
    await roster.import_file("Name\nGarcía, Ana\nWeiss, Ruth")

    assert await roster.list_names() == ["García, Ana", "Weiss, Ruth"]


async def test_values_are_normalized(roster):
    await roster.import_file("Name,Correo,Langue,Voting\nAna, ANA@Example.org ,es-MX,NON")

    assert await roster.list_fields("email", "language", "isVoting") == [
        ("ana@example.org", "es", False)
    ]


async def test_building_without_a_sub_community_is_part_of_the_label(roster):
    await roster.import_file("Name,Building,Unit\nAna,A,4\nRuth,B,4")

    assert await roster.list_fields("household", "isDesignatedVoter") == [
        ("A, 4", True),
        ("B, 4", True),
    ]


async def test_same_unit_in_two_sub_communities_is_two_households(factory, community, roster):
    first = await factory.create_sub_community(community, name="Building A")
    second = await factory.create_sub_community(community, name="Building B")

    await roster.import_file("Name,Building,Unit\nAna,a,4\nRuth,building b,4")

    assert set(await roster.list_fields("household", "subCommunityId", "isDesignatedVoter")) == {
        ("4", first.id, True),
        ("4", second.id, True),
    }


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
async def test_file_that_is_not_utf8_is_refused(roster, encoding):
    body = await roster.preview_file("Name\nAna García".encode(encoding))

    assert body["code"] == "spreadsheet_not_utf8"


@pytest.mark.parametrize("content", [b"PK\x03\x04truncated", 'Name,Unit\n"Ana,4\nRuth,5'])
async def test_malformed_file_is_refused(roster, content):
    assert (await roster.preview_file(content))["code"] == "spreadsheet_unreadable"


async def test_workbook_past_the_unpacked_size_limit_is_refused(roster):
    content = BytesIO(save_workbook(build_workbook([["Name"], ["Ana"]])))
    with ZipFile(content, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet2.xml", bytes(31 * 1024**2))

    assert (await roster.preview_file(content.getvalue()))["code"] == "spreadsheet_too_large"


async def test_file_past_the_row_limit_is_refused(roster):
    assert (await roster.preview_file("Name\n" + "Ana\n" * 20_001))["code"] == "roster_too_large"


async def test_workbook_past_the_row_limit_is_refused(roster):
    content = save_workbook(build_workbook([["Name"], *[["Ana"]] * 20_100]))

    assert (await roster.preview_file(content))["code"] == "roster_too_large"


async def test_file_at_the_row_limit_is_accepted(roster):
    response = await roster.upload_file("import-preview", "Name,Note\n" + ",vacant\n" * 20_000)

    assert response.status_code == 200


async def test_second_surname_and_door_continue_the_previous_column(roster):
    content = "Nombre;Primer apellido;Segundo apellido;Piso;Puerta\nAna;García;Ruiz;3;B"

    preview = await roster.preview_file(content)

    assert pick_fields(preview["entries"], "displayName", "household") == [
        ("Ana García Ruiz", "3 B")
    ]
