from uuid import uuid4

import pytest

CONTENT = {"title": "Water off Tuesday", "body": "See the notice."}


@pytest.fixture
async def attachment(factory, community, member):
    return await factory.upload_file(
        community, name="Notice.pdf", content=b"Notice", isAttachment=True
    )


@pytest.fixture
async def announcement(factory, community, attachment):
    return await factory.create_announcement(community, attachmentIds=[attachment["id"]])


async def list_attachment_names(factory, announcement, viewer):
    detail = await factory.get_json(f"/announcements/{announcement['id']}", viewer)
    return [file["name"] for file in detail["attachments"]]


async def get_download_status(client, file, viewer):
    return (await client.get(f"/files/{file['id']}", auth=viewer)).status_code


async def test_member_downloads_the_attachment_of_a_published_announcement(
    client, factory, announcement, attachment, member
):
    assert await list_attachment_names(factory, announcement, member) == ["Notice.pdf"]
    assert (await client.get(f"/files/{attachment['id']}", auth=member)).content == b"Notice"


async def test_only_the_uploader_sees_an_attachment_before_publication(
    client, attachment, organizer, moderator
):
    assert await get_download_status(client, attachment, organizer) == 200
    assert await get_download_status(client, attachment, moderator) == 404


@pytest.mark.usefixtures("announcement")
async def test_attachment_is_not_presented_as_a_new_file(factory, list_file_names, member):
    assert await list_file_names() == []
    assert (await factory.get_json("/dashboard", member))["files"] == []
    assert await factory.list_notification_kinds(member) == ["announcement_published"]


async def test_attachment_is_hidden_with_its_announcement(
    client, factory, community, announcement, attachment, member, moderator
):
    await factory.moderate_target(community, "hide", "announcement", announcement["id"], moderator)

    assert await get_download_status(client, attachment, member) == 404
    assert await get_download_status(client, attachment, moderator) == 200


async def test_hidden_attachment_is_listed_for_moderators_only(
    factory, community, announcement, attachment, member, moderator
):
    await factory.moderate_target(community, "hide", "file", attachment["id"], moderator)

    assert await list_attachment_names(factory, announcement, member) == []
    assert await list_attachment_names(factory, announcement, moderator) == ["Notice.pdf"]


async def test_attachment_has_the_scope_of_its_announcement(client, factory, community, member):
    building = await factory.create_sub_community(community)
    attachment = await factory.upload_file(building, isAttachment=True)

    await factory.create_announcement(building, attachmentIds=[attachment["id"]])

    assert await get_download_status(client, attachment, member) == 404


@pytest.mark.parametrize(
    "kind", ["unknown", "already attached", "in the tree", "other community", "other uploader"]
)
@pytest.mark.usefixtures("announcement")
async def test_unavailable_file_cannot_be_attached(
    client, factory, community, attachment, organizer, kind
):
    other_community = await factory.create_community(organizer)
    other_organizer = await factory.create_member(community, role="organizer")
    files = {
        "unknown": {"id": str(uuid4())},
        "already attached": attachment,
        "in the tree": await factory.upload_file(community),
        "other community": await factory.upload_file(other_community, isAttachment=True),
        "other uploader": await factory.upload_file(community, other_organizer, isAttachment=True),
    }

    response = await client.post(
        f"/communities/{community.id}/announcements",
        json=CONTENT | {"attachmentIds": [files[kind]["id"]]},
        auth=organizer,
    )

    assert response.status_code == 422
    assert response.json()["code"] == "attachment_unavailable"


async def test_edit_by_another_organizer_keeps_the_attachment(
    factory, community, announcement, attachment, member
):
    editor = await factory.create_member(community, role="organizer")
    body = CONTENT | {"attachmentIds": [attachment["id"]]}

    await factory.send_request("PUT", f"/announcements/{announcement['id']}", editor, json=body)

    assert await list_attachment_names(factory, announcement, member) == ["Notice.pdf"]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_attachment_is_deleted_when_its_announcement_no_longer_holds_it(
    factory, run_job, read_stored_files, announcement, attachment, organizer, method
):
    body = CONTENT | {"removedAttachmentIds": [attachment["id"]]}
    await factory.send_request(method, f"/announcements/{announcement['id']}", organizer, json=body)

    await run_job("delete_stored_bytes")

    assert read_stored_files() == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
@pytest.mark.usefixtures("announcement")
async def test_published_attachment_changes_only_through_its_announcement(
    client, attachment, organizer, method
):
    response = await client.request(
        method, f"/files/{attachment['id']}", json={"directoryPath": "/"}, auth=organizer
    )

    assert response.status_code == 409
    assert response.json()["code"] == "content_unavailable"


async def test_unpublished_attachment_can_be_deleted(client, attachment, organizer):
    response = await client.delete(f"/files/{attachment['id']}", auth=organizer)

    assert response.status_code == 204


@pytest.mark.usefixtures("announcement")
async def test_job_deletes_only_attachments_unused_for_30_days(
    clock, factory, run_job, read_stored_files, community, attachment
):
    await factory.upload_file(community, content=b"Statutes")
    await factory.upload_file(community, content=b"Unused", isAttachment=True)
    clock.advance_time(days=31)
    await factory.upload_file(community, content=b"Recent", isAttachment=True)

    await run_job("delete_unused_attachments")
    await run_job("delete_stored_bytes")

    assert read_stored_files() == [b"Notice", b"Recent", b"Statutes"]


@pytest.mark.parametrize("creation_method", ["create_announcement", "create_event"])
async def test_attachment_takes_the_audience_of_its_item(
    client, factory, community, member, attachment, creation_method
):
    building = await factory.create_sub_community(community)
    resident = await factory.create_member(community)
    await factory.add_member(building, resident)

    await getattr(factory, creation_method)(building, attachmentIds=[attachment["id"]])

    assert await get_download_status(client, attachment, resident) == 200
    assert await get_download_status(client, attachment, member) == 404
