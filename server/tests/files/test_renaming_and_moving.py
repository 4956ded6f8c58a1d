import asyncio

import pytest


async def patch_file(client, file, account, **changes):
    return await client.patch(f"/files/{file['id']}", json=changes, auth=account)


async def test_renamed_file_is_downloaded_under_its_new_name(client, file, uploader):
    await patch_file(client, file, uploader, name=" 03/2027.pdf ")

    response = await client.get(f"/files/{file['id']}", auth=uploader)

    assert response.headers["content-disposition"] == 'attachment; filename="03_2027.pdf"'
    assert response.content == b"%PDF-1.7"


async def test_organizer_moves_the_file_of_a_member(client, list_file_names, file, organizer):
    await patch_file(client, file, organizer, directoryPath="/Board")

    assert await list_file_names("/") == []
    assert await list_file_names("/Board") == ["Minutes.pdf"]


async def test_file_can_move_to_the_root(client, factory, list_file_names, community, organizer):
    file = await factory.upload_file(community, directoryPath="/Board")

    await patch_file(client, file, organizer, directoryPath="/")

    assert await list_file_names("/") == ["Minutes.pdf"]


async def test_unchanged_name_is_accepted(client, file, uploader):
    response = await patch_file(client, file, uploader, name="Minutes.pdf")

    assert response.json() == file


async def test_move_does_not_overwrite_a_file_of_the_same_name(client, post_file, file, uploader):
    await post_file(directoryPath="/Board")

    response = await patch_file(client, file, uploader, directoryPath="/Board")

    assert response.status_code == 409
    assert response.json()["code"] == "name_taken"


async def test_one_of_two_concurrent_renames_gets_the_name(client, factory, community, organizer):
    files = [await factory.upload_file(community) for _ in range(2)]

    responses = await asyncio.gather(
        *(patch_file(client, file, organizer, name="Agenda.pdf") for file in files)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"name": "Minutes.EXE. "}, "executable_file"),
        ({"name": "  "}, "invalid_input"),
        ({"directoryPath": "/../Board"}, "invalid_input"),
    ],
)
async def test_invalid_change_is_rejected(
    client, list_file_names, file, uploader, changes, expected_code
):
    response = await patch_file(client, file, uploader, **changes)

    assert response.status_code == 422
    assert response.json()["code"] == expected_code
    assert await list_file_names() == ["Minutes.pdf"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_permission_to_upload_does_not_extend_to_the_files_of_others(
    client, file, member, method
):
    response = await client.request(method, f"/files/{file['id']}", json={}, auth=member)

    assert response.status_code == 403
