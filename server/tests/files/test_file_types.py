import io
import tracemalloc
import zipfile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from convoca.files.executables import has_executable_content


def build_zip(*entry_names, entry_content=b"content"):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        for name in entry_names:
            archive.writestr(zipfile.ZipInfo(name), entry_content)
    return buffer.getvalue()


EXECUTABLES = {
    "elf": b"\x7fELF\x02\x01\x01" + bytes(57),
    "pe": b"MZ" + bytes(58) + (512).to_bytes(4, "little") + bytes(448) + b"PE\0\0",
    "mach-o": b"\xcf\xfa\xed\xfe" + bytes(28),
    "universal mach-o": b"\xca\xfe\xba\xbe\0\0\0\x02",
    "apk": build_zip("AndroidManifest.xml", "classes.dex"),
    "large apk": build_zip("AndroidManifest.xml", "classes.dex", entry_content=bytes(3_000_000)),
    "jar": build_zip("META-INF/MANIFEST.MF", "Main.class"),
    "shell script": b"#!/bin/sh\necho hello\n",
    "script with a byte order mark": b"\xef\xbb\xbf#! /usr/bin/env python3\n",
    "batch file": b"@ECHO OFF\r\necho hello\r\n",
}
DOCUMENTS = {
    "Statutes.pdf": b"%PDF-1.7\r\n" + bytes(range(256)) * 8000,
    "Letter.docx": build_zip("[Content_Types].xml", "word/document.xml"),
    "Budget.xlsx": build_zip("[Content_Types].xml", "xl/workbook.xml"),
    "Minutes.odt": build_zip("mimetype", "META-INF/manifest.xml", "content.xml"),
    "Photos.zip": build_zip("Kitchen.jpg", "Кухня.jpg"),
    "Evidence.zip": build_zip("Landlord.apk", entry_content=EXECUTABLES["apk"]),
    "Truncated.zip": build_zip("Kitchen.jpg")[:-10],
    "Leak.HEIC": b"\0\0\0\x18ftypheic\0\0\0\0mif1heic",
    "UTF-8.csv": "الاسم,الشقة\r\nأمل,٤\r\n".encode("utf-8-sig"),
    "UTF-16.csv": "Имя\tКвартира\r\n".encode("utf-16"),
    "Windows-1251.csv": "Имя;Квартира\r".encode("cp1251"),
    "Initials MZ.csv": b"MZ,Flat 4\n" * 20,
    "Initials PK.csv": b"PK,Flat 5\n" * 20,
    "Boundary lines.txt": b"\r\n--\r\n--b--\r\n\r\n",
    "landlord.com.pdf": b"%PDF-1.7",
    "README": b"# House rules\n",
    "Empty.txt": b"",
}


@pytest.mark.parametrize("name", DOCUMENTS)
async def test_document_is_downloaded_byte_for_byte(client, factory, community, organizer, name):
    file = await factory.upload_file(community, name=name, content=DOCUMENTS[name])

    response = await client.get(f"/files/{file['id']}", auth=organizer)

    assert response.content == DOCUMENTS[name]


@pytest.mark.parametrize("kind", EXECUTABLES)
async def test_renamed_executable_is_rejected(post_file, read_stored_files, kind):
    response = await post_file("Minutes.pdf", EXECUTABLES[kind])

    assert response.status_code == 422
    assert response.json()["code"] == "executable_file"
    assert read_stored_files() == []


@pytest.mark.parametrize(
    "name",
    [
        "setup.exe",
        "SETUP.MSI",
        "Minutes.pdf.apk",
        "run.sh",
        "run.bat. .",
        "run%2Ebat",
        pytest.param("a" * 235 + ".bat " + "b" * 20, id="extension left by truncation"),
    ],
)
async def test_executable_extension_is_rejected(post_file, read_stored_files, name):
    response = await post_file(name, b"text")

    assert response.status_code == 422
    assert response.json()["code"] == "executable_file"
    assert read_stored_files() == []


@pytest.mark.parametrize("entry_count", [50_000, 70_000], ids=["zip", "zip64"])
@pytest.mark.parametrize(("last_name", "is_executable"), [("classes.dex", True), ("a.jpg", False)])
def test_every_entry_of_a_large_archive_is_checked(entry_count, last_name, is_executable):
    names = [f"Photos/{index:050}.jpg" for index in range(entry_count)]

    assert has_executable_content(io.BytesIO(build_zip(*names, last_name))) is is_executable


def test_apk_with_comments_and_extra_fields_is_an_executable():
    content = io.BytesIO()
    with zipfile.ZipFile(content, "w") as archive:
        archive.comment = b"c" * 65_535
        entry = zipfile.ZipInfo("icon.png")
        entry.comment, entry.extra = b"An icon", b"\xfe\xca\0\0"
        archive.writestr(entry, b"content")
        archive.writestr("classes.dex", b"content")

    assert has_executable_content(content)


@given(index=st.integers(2, 120), replacement=st.binary(min_size=1, max_size=8))
def test_corrupt_archive_is_not_an_executable(index, replacement):
    content = bytearray(build_zip("Кухня.jpg"))
    content[index : index + len(replacement)] = replacement

    assert not has_executable_content(io.BytesIO(content))


def test_memory_use_is_bounded_for_an_archive_with_very_many_entries():
    archive = build_zip("a")
    directory_index, end_index = archive.index(b"PK\x01\x02"), archive.index(b"PK\x05\x06")
    directory = archive[directory_index:end_index] * 200_000
    end_record = bytearray(archive[end_index:])
    end_record[12:16] = len(directory).to_bytes(4, "little")
    content = io.BytesIO(archive[:directory_index] + directory + end_record)

    tracemalloc.start()
    has_executable_content(content)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 1_000_000
