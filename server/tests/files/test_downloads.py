import pytest


async def test_web_page_is_sent_as_an_uncached_attachment(client, post_file, member):
    file = (await post_file("Notice.html", b"<p>Notice</p>")).json()

    response = await client.get(f"/files/{file['id']}", auth=member)

    assert response.headers["content-disposition"] == 'attachment; filename="Notice.html"'
    assert response.headers["content-length"] == "13"
    assert response.headers["x-content-type-options"] == "nosniff"
    assert response.headers["cache-control"] == "no-store"


@pytest.mark.parametrize(
    ("name", "declared_type", "expected_type"),
    [
        ("Rents.csv", "text/csv", "text/csv"),
        ("Photo", "IMAGE/HEIC", "image/heic"),
        ("Minutes.pdf", "application/octet-stream", "application/pdf"),
        ("Minutes.pdf", "not a media type", "application/pdf"),
        ("README", "*/*", "application/octet-stream"),
    ],
)
async def test_content_type_is_the_declared_type_or_that_of_the_extension(
    client, post_file, organizer, name, declared_type, expected_type
):
    file = (await post_file(name, mime=declared_type)).json()

    response = await client.get(f"/files/{file['id']}", auth=organizer)

    assert response.headers["content-type"] == expected_type


async def test_download_can_be_resumed(client, file, member):
    response = await client.get(f"/files/{file['id']}", headers={"Range": "bytes=5-"}, auth=member)

    assert response.status_code == 206
    assert response.content == b"1.7"


async def test_removed_member_cannot_download_their_own_file(
    client, factory, community, file, uploader
):
    await factory.remove_member(community, uploader)

    response = await client.get(f"/files/{file['id']}", auth=uploader)

    assert response.status_code == 404


async def test_file_leaves_the_dashboard_of_only_the_member_who_saw_it(
    factory, community, member, moderator
):
    file = await factory.upload_file(community)

    await factory.send_request("PUT", "/files/seen", member, json={"fileIds": [file["id"]]})

    assert (await factory.get_json("/dashboard", member))["files"] == []
    assert len((await factory.get_json("/dashboard", moderator))["files"]) == 1
