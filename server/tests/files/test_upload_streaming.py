"""What happens before and while the body of an upload arrives."""

import pytest
from starlette.requests import ClientDisconnect

PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="Scan.pdf"\r\n\r\n'
CLOSING_BOUNDARY = b"\r\n--b--\r\n"
MEBIBYTE = 1024**2


async def stream_chunks(*chunks):
    for chunk in chunks:
        yield chunk


@pytest.fixture
def post_stream(client, community):
    async def send_stream(body, account, **params):
        return await client.post(
            "/files",
            params={"communityId": community.id, **params},
            headers={"Content-Type": "multipart/form-data; boundary=b"},
            content=body,
            auth=account,
        )

    return send_stream


@pytest.mark.parametrize(
    ("sender", "expected_status"), [("anonymous", 401), ("non-member", 404), ("member", 403)]
)
async def test_unauthorized_upload_is_rejected_before_its_body_is_read(
    factory, post_stream, member, sender, expected_status
):
    accounts = {"anonymous": None, "non-member": await factory.create_account(), "member": member}
    body = stream_chunks(PART_HEADER)

    response = await post_stream(body, accounts[sender])

    assert response.status_code == expected_status
    assert [chunk async for chunk in body] == [PART_HEADER]


async def test_upload_of_a_muted_member_is_rejected_before_its_body_is_read(
    factory, post_stream, community, uploader
):
    await factory.moderate_target(community, "mute", "user", uploader.id, muteDays=1)
    body = stream_chunks(PART_HEADER)

    response = await post_stream(body, uploader)

    assert response.json()["code"] == "muted"
    assert [chunk async for chunk in body] == [PART_HEADER]


async def test_no_database_connection_is_held_while_the_body_arrives(app, post_stream, organizer):
    connection_counts = []

    async def stream_body():
        yield PART_HEADER + b"%PDF"
        connection_counts.append(app.state.engine.pool.checkedout())
        yield CLOSING_BOUNDARY

    response = await post_stream(stream_body(), organizer)

    assert response.status_code == 201
    assert connection_counts == [0]


async def test_upload_is_rejected_when_the_member_is_removed_while_the_body_arrives(
    factory, post_stream, read_stored_files, community, uploader
):
    async def stream_body():
        yield PART_HEADER + b"%PDF"
        await factory.remove_member(community, uploader)
        yield CLOSING_BOUNDARY

    response = await post_stream(stream_body(), uploader)

    assert response.status_code == 404
    assert read_stored_files() == []


async def test_upload_follows_a_directory_that_is_renamed_while_the_body_arrives(
    client, post_file, post_stream, get_file_store, organizer
):
    await post_file(directoryPath="/Board")
    (directory,) = (await get_file_store())["directories"]

    async def stream_body():
        yield PART_HEADER + b"%PDF"
        await client.patch(f"/directories/{directory['id']}", json={"path": "/Old"}, auth=organizer)
        yield CLOSING_BOUNDARY

    await post_stream(stream_body(), organizer, directoryPath="/Board")

    directories = (await get_file_store())["directories"]
    assert [(entry["path"], entry["fileCount"]) for entry in directories] == [("/Old", 2)]


async def test_body_without_a_declared_length_is_read_only_up_to_the_limit(
    post_stream, read_stored_files, organizer
):
    body = stream_chunks(PART_HEADER, *[bytes(MEBIBYTE)] * 60)

    response = await post_stream(body, organizer)

    assert response.status_code == 413
    assert response.json()["code"] == "request_too_large"
    assert len([chunk async for chunk in body]) == 9
    assert read_stored_files() == []


# Starlette leaves the temporary file of an unfinished part to its finalizer, which warns.
@pytest.mark.filterwarnings("ignore::ResourceWarning")
@pytest.mark.parametrize("size_bytes", [10, 2 * MEBIBYTE])
async def test_body_without_its_closing_boundary_stores_nothing(
    post_stream, read_stored_files, list_file_names, organizer, size_bytes
):
    response = await post_stream(stream_chunks(PART_HEADER, bytes(size_bytes)), organizer)

    assert response.status_code == 422
    assert await list_file_names() == []
    assert read_stored_files() == []


async def test_dropped_connection_stores_nothing(
    post_stream, read_stored_files, list_file_names, organizer
):
    async def stream_body():
        yield PART_HEADER + bytes(2 * MEBIBYTE)
        raise ClientDisconnect

    response = await post_stream(stream_body(), organizer)

    assert response.status_code == 400
    assert await list_file_names() == []
    assert read_stored_files() == []
