import asyncio
from uuid import uuid4

import pytest

MEBIBYTE = 1024**2


async def test_upload_is_listed_with_its_metadata(factory, community, file, member):
    [listed_file] = await factory.list_items(f"/communities/{community.id}/files", member)

    assert listed_file == file | {"isOwn": False, "canManage": False}
    assert (file["name"], file["sizeBytes"], file["directoryPath"]) == ("Minutes.pdf", 8, "/")
    assert file["uploader"]["displayName"] == "Amal Haddad"


async def test_upload_notifies_the_other_members(factory, post_file, organizer, member):
    await post_file()

    assert await factory.list_notification_kinds(member) == ["file_uploaded"]
    assert await factory.list_notification_kinds(organizer) == []


async def test_file_of_exactly_50_mb_is_accepted(post_file):
    response = await post_file(content=bytes(50 * MEBIBYTE))

    assert response.status_code == 201
    assert response.json()["sizeBytes"] == 52_428_800


@pytest.mark.parametrize(
    ("size_bytes", "code"),
    [(50 * MEBIBYTE + 1, "file_too_large"), (60 * MEBIBYTE, "request_too_large")],
)
async def test_file_over_50_mb_is_rejected(post_file, read_stored_files, size_bytes, code):
    response = await post_file(content=bytes(size_bytes))

    assert response.status_code == 413
    assert response.json()["code"] == code
    assert read_stored_files() == []


async def test_second_file_of_the_same_name_does_not_overwrite_the_first(
    client, post_file, list_file_names, member
):
    first_file = (await post_file(content=b"January")).json()

    await post_file(content=b"February")

    assert await list_file_names() == ["Minutes.pdf", "Minutes (2).pdf"]
    assert (await client.get(f"/files/{first_file['id']}", auth=member)).content == b"January"


async def test_concurrent_files_of_the_same_name_get_distinct_names(post_file, list_file_names):
    await asyncio.gather(*(post_file() for _ in range(3)))

    assert await list_file_names() == ["Minutes.pdf", "Minutes (2).pdf", "Minutes (3).pdf"]


async def test_name_can_repeat_in_another_directory(post_file):
    await post_file()

    response = await post_file(directoryPath="/2027")

    assert response.json()["name"] == "Minutes.pdf"


async def test_repeated_id_returns_the_first_file(post_file, read_stored_files):
    first_file = (await post_file(content=b"January")).json()

    response = await post_file(content=b"February", id=first_file["id"])

    assert response.json() == first_file
    assert read_stored_files() == [b"January"]


async def test_concurrent_uploads_with_one_id_take_effect_once(
    factory, post_file, read_stored_files, member
):
    file_id = str(uuid4())

    responses = await asyncio.gather(*(post_file(id=file_id) for _ in range(3)))

    assert [response.json()["id"] for response in responses] == [file_id] * 3
    assert read_stored_files() == [b"%PDF-1.7"]
    assert await factory.list_notification_kinds(member) == ["file_uploaded"]


async def test_id_of_another_uploader_is_rejected(post_file, read_stored_files, file):
    response = await post_file(content=b"Replacement", id=file["id"])

    assert response.status_code == 409
    assert response.json()["code"] == "id_conflict"
    assert read_stored_files() == [b"%PDF-1.7"]


@pytest.mark.parametrize(
    "request_options",
    [
        {},
        {"json": {"file": "Minutes"}},
        {"files": {"document": ("Minutes.pdf", b"%PDF")}},
        {"files": {"file": (None, b"[object Object]")}},
        {"files": [("file", ("A.pdf", b"%PDF")), ("file", ("B.pdf", b"%PDF"))]},
        {"content": b"%PDF", "headers": {"Content-Type": "multipart/form-data"}},
        {"content": b"%PDF", "headers": {"Content-Type": "multipart/form-data; boundary=b"}},
    ],
    ids=["empty", "json", "wrong field", "text field", "two files", "no boundary", "malformed"],
)
async def test_body_without_exactly_one_file_is_rejected(
    client, read_stored_files, community, organizer, request_options
):
    response = await client.post(
        "/files", params={"communityId": community.id}, auth=organizer, **request_options
    )

    assert response.status_code == 422
    assert response.json()["code"] == "invalid_input"
    assert read_stored_files() == []
