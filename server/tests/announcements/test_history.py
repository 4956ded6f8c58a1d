from uuid import uuid4

import pytest

ORIGINAL = {"title": "Water off Tuesday", "body": "Fill some bottles.", "requiresAck": True}
EDIT = {"title": "Water off Friday", "body": "From 9 to 12.", "requiresAck": True}


@pytest.fixture
def acknowledge_as(factory, path):
    return lambda account: factory.send_request("PUT", f"{path}/acknowledgement", account)


@pytest.fixture
def send_edit(factory, path, organizer):
    return lambda body: factory.send_request("PUT", path, organizer, json=body)


@pytest.fixture
def export_community(factory, community, organizer):
    return lambda: factory.get_json(f"/communities/{community.id}/export", organizer)


async def test_members_read_only_the_versions_that_someone_acknowledged(
    factory, path, acknowledge_as, send_edit, organizer, member
):
    await acknowledge_as(member)
    await send_edit(EDIT | {"title": "Water off Firday"})
    await send_edit(EDIT)
    await acknowledge_as(organizer)

    versions = await factory.list_items(f"{path}/versions", member)

    assert [
        (item["version"], item["title"], item["isCurrent"], item["isAcknowledgedByViewer"])
        for item in versions
    ] == [(3, "Water off Friday", True, False), (1, "Water off Tuesday", False, True)]


async def test_member_learns_that_they_acknowledged_an_earlier_text(
    factory, path, acknowledge_as, send_edit, member
):
    await acknowledge_as(member)

    await send_edit(EDIT)

    detail = await factory.get_json(path, member)
    assert (detail["isAcknowledgementOutdated"], detail["hasEarlierVersions"]) == (True, True)


async def test_organizer_sees_how_many_acknowledged_an_earlier_text(
    factory, path, acknowledge_as, send_edit, organizer, member
):
    await acknowledge_as(member)
    await send_edit(EDIT)
    await acknowledge_as(organizer)

    detail = await factory.get_json(path, organizer)

    assert detail["progress"]["acknowledgedCount"] == 2
    assert detail["outdatedAcknowledgementCount"] == 1


async def test_version_names_an_attachment_that_an_edit_removed(
    factory, community, path, acknowledge_as, send_edit, member
):
    file = await factory.upload_file(community, name="Quote.pdf", isAttachment=True)
    await send_edit(ORIGINAL | {"attachmentIds": [file["id"]]})
    await acknowledge_as(member)

    await send_edit(ORIGINAL | {"removedAttachmentIds": [file["id"]]})

    [version] = await factory.list_items(f"{path}/versions", member)
    assert (version["attachmentNames"], version["isCurrent"]) == (["Quote.pdf"], False)


async def test_version_lists_attachments_in_natural_order(
    factory, community, path, acknowledge_as, send_edit, member
):
    files = [
        await factory.upload_file(community, name=name, isAttachment=True)
        for name in ("Quote 11.pdf", "Quote 2.pdf")
    ]
    await send_edit(ORIGINAL | {"attachmentIds": [file["id"] for file in files]})
    await acknowledge_as(member)

    [version] = await factory.list_items(f"{path}/versions", member)

    assert version["attachmentNames"] == ["Quote 2.pdf", "Quote 11.pdf"]


async def test_version_omits_a_hidden_attachment(
    factory, community, path, acknowledge_as, send_edit, member, moderator
):
    file = await factory.upload_file(community, isAttachment=True)
    await send_edit(ORIGINAL | {"attachmentIds": [file["id"]]})
    await acknowledge_as(member)

    await factory.moderate_target(community, "hide", "file", file["id"], moderator)

    [version] = await factory.list_items(f"{path}/versions", member)
    assert version["attachmentNames"] == []


async def test_versions_of_a_hidden_announcement_are_hidden(
    client, factory, community, announcement, path, member, moderator
):
    await factory.moderate_target(community, "hide", "announcement", announcement["id"], moderator)

    response = await client.get(f"{path}/versions", auth=member)

    assert response.status_code == 404


async def test_acknowledgement_of_an_older_version_is_refused(client, path, send_edit, member):
    await send_edit(EDIT)

    response = await client.put(f"{path}/acknowledgement", json={"expectedVersion": 1}, auth=member)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_toggling_requires_ack_keeps_the_count(acknowledge_as, send_edit, member):
    await acknowledge_as(member)
    await send_edit(ORIGINAL | {"requiresAck": False})

    detail = await send_edit(ORIGINAL)

    assert detail["progress"] == {"acknowledgedCount": 1, "recipientCount": 2}


async def test_toggling_requires_ack_does_not_notify_those_who_acknowledged(
    factory, acknowledge_as, send_edit, member
):
    await acknowledge_as(member)
    await send_edit(ORIGINAL | {"requiresAck": False})

    await send_edit(ORIGINAL)

    assert await factory.list_notification_kinds(member) == ["announcement_published"]


async def test_retry_of_an_edit_applies_a_corrected_text(send_edit):
    edit_id = str(uuid4())
    await send_edit(EDIT | {"editId": edit_id, "title": "Water off Firday"})

    detail = await send_edit(EDIT | {"editId": edit_id})

    assert detail["title"] == "Water off Friday"


async def test_community_export_keeps_acknowledgements_through_a_reset(
    acknowledge_as, send_edit, export_community, member
):
    await acknowledge_as(member)
    await send_edit(EDIT | {"resetAcknowledgements": True})
    await acknowledge_as(member)

    export = await export_community()

    assert [(item["version"], item["body"]) for item in export["announcementVersions"]] == [
        (1, "Fill some bottles."),
        (2, "From 9 to 12."),
    ]
    assert [(item["version"], item["displayName"]) for item in export["acknowledgements"]] == [
        (1, "María Ortiz"),
        (2, "María Ortiz"),
    ]


async def test_personal_export_names_the_acknowledged_version(
    factory, acknowledge_as, send_edit, member
):
    await acknowledge_as(member)
    await send_edit(EDIT)

    export = await factory.get_json("/me/export", member)

    assert [item["version"] for item in export["acknowledgements"]] == [1]


async def test_deletion_leaves_who_and_when(client, factory, clock):
    clock.set_time("2027-03-01T12:00:00Z")
    community = await factory.create_community()
    announcement = await factory.create_announcement(community)
    organizer = await factory.create_member(community, name="Luc Martin", role="organizer")

    await client.delete(f"/announcements/{announcement['id']}", auth=organizer)

    list_path = f"/communities/{community.id}/deleted-announcements"
    [deletion] = await factory.list_items(list_path, organizer)
    assert deletion["deletedBy"]["displayName"] == "Luc Martin"
    assert deletion["deletedAt"].startswith("2027-03-01T12:00")


async def test_deletion_erases_every_text(
    client, path, acknowledge_as, send_edit, export_community, organizer, member
):
    await acknowledge_as(member)
    await send_edit(EDIT)

    await client.delete(path, auth=organizer)

    export = await export_community()
    assert "Water off" not in str(export)
    assert [item["deletedByName"] for item in export["deletedAnnouncements"]] == ["Dana Reyes"]


async def test_delayed_creation_does_not_undo_a_deletion(
    client, announcement, path, list_path, organizer
):
    await client.delete(path, auth=organizer)

    body = ORIGINAL | {"id": announcement["id"]}
    response = await client.post(list_path, json=body, auth=organizer)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")
