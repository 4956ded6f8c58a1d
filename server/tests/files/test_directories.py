import pytest


@pytest.fixture
def create_directory(client, community, organizer):
    async def send_creation(path, account=organizer):
        return await client.post(
            f"/communities/{community.id}/directories", json={"path": path}, auth=account
        )

    return send_creation


@pytest.fixture
def get_directories(get_file_store):
    async def get_directories_by_path():
        return {entry["path"]: entry for entry in (await get_file_store())["directories"]}

    return get_directories_by_path


@pytest.fixture
def move_directory(client, get_directories, organizer):
    async def send_move(old_path, new_path, account=organizer):
        directory = (await get_directories())[old_path]
        return await client.patch(
            f"/directories/{directory['id']}", json={"path": new_path}, auth=account
        )

    return send_move


@pytest.fixture
def delete_directory(client, get_directories, organizer):
    async def send_deletion(path):
        directory = (await get_directories())[path]
        return await client.delete(f"/directories/{directory['id']}", auth=organizer)

    return send_deletion


async def test_upload_creates_ancestors_that_count_the_files_below_them(post_file, get_file_store):
    await post_file(directoryPath="/Board/2027")
    await post_file(directoryPath="/Board")

    directories = (await get_file_store())["directories"]

    assert [(entry["parentPath"], entry["name"], entry["fileCount"]) for entry in directories] == [
        ("/", "Board", 2),
        ("/Board", "2027", 1),
    ]


async def test_order_ignores_letter_case_and_accents(create_directory, get_directories):
    for path in ("/Forms", "/Été", "/archive"):
        await create_directory(path)

    assert list(await get_directories()) == ["/archive", "/Été", "/Forms"]


@pytest.mark.parametrize(
    "path", ["/Été", "/éTÉ", "Été/", "// Été /", "/E\u0301té", "/\u2068Été\u2069"]
)
async def test_other_spelling_of_an_existing_path_is_rejected(create_directory, path):
    await create_directory("/Été")

    response = await create_directory(path)

    assert response.status_code == 409
    assert response.json()["code"] == "name_taken"


@pytest.mark.parametrize(
    "path", ["/", " ", "/..", "/a/./b", "/a\\b", "/a\0b", "/" + "a" * 61, "/1/2/3/4/5/6/7"]
)
async def test_invalid_path_is_rejected(create_directory, path):
    response = await create_directory(path)

    assert response.status_code == 422


async def test_move_includes_subdirectories_and_files(
    post_file, move_directory, get_directories, list_file_names
):
    await post_file(directoryPath="/Дом 🏠/2027")

    await move_directory("/Дом 🏠", "/Archive/House")

    assert list(await get_directories()) == ["/Archive", "/Archive/House", "/Archive/House/2027"]
    assert await list_file_names("/Archive/House/2027") == ["Minutes.pdf"]


@pytest.mark.parametrize("path", ["/Rent", "/Rent_", "/R%"])
async def test_move_does_not_affect_a_directory_with_a_similar_name(
    post_file, create_directory, move_directory, get_directories, list_file_names, path
):
    await post_file(directoryPath="/Rents/2027")
    await create_directory(path)

    await move_directory(path, "/Archive")

    assert list(await get_directories()) == ["/Archive", "/Rents", "/Rents/2027"]
    assert await list_file_names("/Rents/2027") == ["Minutes.pdf"]


async def test_move_does_not_affect_another_community(
    factory, create_directory, move_directory, community, organizer
):
    building = await factory.create_sub_community(community)
    file = await factory.upload_file(building, directoryPath="/Board")
    await create_directory("/Board")

    await move_directory("/Board", "/Archive")

    metadata = await factory.get_json(f"/files/{file['id']}/metadata", organizer)
    assert metadata["directoryPath"] == "/Board"


@pytest.mark.parametrize(
    ("new_path", "expected_code"),
    [
        ("/Forms", "name_taken"),
        ("/Board/2027/Old", "invalid_input"),
        ("/BOARD/Old", "invalid_input"),
        ("/1/2/3/4/5/6", "nesting_too_deep"),
    ],
)
async def test_rejected_move_changes_nothing(
    create_directory, move_directory, get_directories, new_path, expected_code
):
    await create_directory("/Board/2027")
    await create_directory("/Forms")

    response = await move_directory("/Board", new_path)

    assert response.json()["code"] == expected_code
    assert list(await get_directories()) == ["/Board", "/Board/2027", "/Forms"]


@pytest.mark.parametrize(("path", "expected_status"), [("/Photos", 204), ("/Board", 403)])
async def test_member_renames_only_their_own_directory(
    create_directory, move_directory, uploader, path, expected_status
):
    await create_directory("/Board")
    await create_directory("/Photos", uploader)

    response = await move_directory(path, "/Archive", uploader)

    assert response.status_code == expected_status


async def test_member_moves_their_directory_with_their_own_files(
    factory, community, move_directory, uploader
):
    await factory.upload_file(community, uploader, directoryPath="/Photos/2027")

    response = await move_directory("/Photos", "/Archive", uploader)

    assert response.status_code == 204


async def test_member_cannot_move_the_files_of_others_through_their_directory(
    create_directory, post_file, move_directory, uploader
):
    await create_directory("/Photos", uploader)
    await post_file(directoryPath="/Photos/2027")

    response = await move_directory("/Photos", "/Archive", uploader)

    assert response.status_code == 403


async def test_directory_with_the_files_of_others_is_not_listed_as_manageable(
    factory, community, post_file, uploader
):
    await factory.upload_file(community, uploader, directoryPath="/Photos/2026")
    await factory.upload_file(community, uploader, directoryPath="/Photos/2027")
    await post_file(directoryPath="/Photos/2027")

    store = await factory.get_json(f"/communities/{community.id}/file-store", uploader)

    manageable_paths = [entry["path"] for entry in store["directories"] if entry["canManage"]]
    assert manageable_paths == ["/Photos/2026"]


async def test_deletion_includes_empty_subdirectories(
    create_directory, delete_directory, get_directories
):
    await create_directory("/Board/2027")
    await create_directory("/Boardroom")

    await delete_directory("/Board")

    assert list(await get_directories()) == ["/Boardroom"]


async def test_directory_with_a_file_below_it_cannot_be_deleted(post_file, delete_directory):
    await post_file(directoryPath="/Board/2027")

    response = await delete_directory("/Board")

    assert response.status_code == 409
    assert response.json()["code"] == "directory_not_empty"


async def test_rename_can_change_only_the_letter_case(
    create_directory, move_directory, get_directories
):
    await create_directory("/minutes")

    await move_directory("/minutes", "/Minutes")

    assert list(await get_directories()) == ["/Minutes"]


async def test_nested_path_reuses_a_parent_in_another_letter_case(
    create_directory, get_directories
):
    await create_directory("/Board")

    await create_directory("/BOARD/2027")

    assert list(await get_directories()) == ["/Board", "/Board/2027"]


async def test_upload_reuses_a_directory_in_another_letter_case(create_directory, post_file):
    await create_directory("/Board/Minutes")

    response = await post_file(directoryPath="/board/MINUTES/March")

    assert response.json()["directoryPath"] == "/Board/Minutes/March"


async def test_moved_file_reuses_a_directory_in_another_letter_case(
    client, create_directory, file, organizer
):
    await create_directory("/Board")

    response = await client.patch(
        f"/files/{file['id']}", json={"directoryPath": "/board"}, auth=organizer
    )

    assert response.json()["directoryPath"] == "/Board"


async def test_moved_directory_reuses_a_parent_in_another_letter_case(
    create_directory, move_directory, get_directories
):
    await create_directory("/Board")
    await create_directory("/Forms")

    await move_directory("/Forms", "/board/Forms")

    assert list(await get_directories()) == ["/Board", "/Board/Forms"]


async def test_upload_with_a_directory_id_ignores_its_outdated_path(
    create_directory, move_directory, get_directories, post_file
):
    await create_directory("/Board")
    directory = (await get_directories())["/Board"]
    await move_directory("/Board", "/Archive")

    response = await post_file(directoryPath="/Board", directoryId=directory["id"])

    assert response.json()["directoryPath"] == "/Archive"
