from uuid import uuid4

import pytest

EDIT = {"title": "Water off Friday", "body": "From 9 to 12.", "requiresAck": True}


async def test_edit_replaces_the_text_and_is_marked(client, factory, path, organizer, member):
    await client.put(path, json=EDIT, auth=organizer)

    body = await factory.get_json(path, member)
    assert (body["title"], body["body"]) == ("Water off Friday", "From 9 to 12.")
    assert body["editedAt"] is not None


async def test_edit_without_a_change_is_not_marked(factory, announcement, path, organizer):
    body = {"title": announcement["title"], "body": announcement["body"]}

    detail = await factory.send_request("PUT", path, organizer, json=body)

    assert detail["editedAt"] is None


async def test_edit_keeps_an_attachment_that_it_does_not_name(factory, community, path, organizer):
    file = await factory.upload_file(community, organizer, isAttachment=True)
    await factory.send_request("PUT", path, organizer, json=EDIT | {"attachmentIds": [file["id"]]})

    detail = await factory.send_request("PUT", path, organizer, json=EDIT)

    assert len(detail["attachments"]) == 1


async def test_edit_cannot_add_an_eleventh_attachment(client, factory, community, path, organizer):
    files = [await factory.upload_file(community, organizer, isAttachment=True) for _ in range(11)]
    *first_ids, last_id = [file["id"] for file in files]
    await factory.send_request("PUT", path, organizer, json=EDIT | {"attachmentIds": first_ids})

    response = await client.put(path, json=EDIT | {"attachmentIds": [last_id]}, auth=organizer)

    assert response.status_code == 422


async def test_retried_edit_keeps_later_acknowledgements(factory, path, organizer, member):
    body = EDIT | {"editId": str(uuid4()), "resetAcknowledgements": True}
    await factory.send_request("PUT", path, organizer, json=body)
    await factory.send_request("PUT", f"{path}/acknowledgement", member)

    detail = await factory.send_request("PUT", path, organizer, json=body)

    assert detail["progress"]["acknowledgedCount"] == 1


async def test_edit_renames_the_discussion(client, factory, announcement, path, organizer):
    await client.put(path, json=EDIT, auth=organizer)

    thread = await factory.get_json(f"/threads/{announcement['threadId']}", organizer)
    assert thread["title"] == "Water off Friday"


async def test_plain_edit_keeps_acknowledgements_and_notifies_nobody(
    client, factory, path, organizer, member
):
    await client.put(f"{path}/acknowledgement", auth=member)

    response = await client.put(path, json=EDIT, auth=organizer)

    assert response.json()["progress"]["acknowledgedCount"] == 1
    assert await factory.list_notification_kinds(member) == ["announcement_published"]


async def test_reset_asks_everyone_again(client, factory, path, organizer, member):
    await client.put(f"{path}/acknowledgement", auth=member)

    response = await client.put(path, json=EDIT | {"resetAcknowledgements": True}, auth=organizer)

    assert response.json()["progress"] == {"acknowledgedCount": 0, "recipientCount": 2}
    assert (await factory.get_json(path, member))["acknowledgedAt"] is None
    assert (await factory.list_notification_kinds(member))[0] == "announcement_changed"


async def test_acknowledgement_after_a_reset_counts_once(client, factory, path, organizer, member):
    await client.put(f"{path}/acknowledgement", auth=member)
    await client.put(path, json=EDIT | {"resetAcknowledgements": True}, auth=organizer)

    await client.put(f"{path}/acknowledgement", auth=member)

    assert (await factory.get_json(path, organizer))["progress"]["acknowledgedCount"] == 1


async def test_requiring_acknowledgement_later_notifies_the_members(
    client, factory, community, organizer, member
):
    announcement = await factory.create_announcement(community, requiresAck=False)

    await client.put(f"/announcements/{announcement['id']}", json=EDIT, auth=organizer)

    assert (await factory.list_notification_kinds(member))[0] == "announcement_changed"


async def test_edit_replaces_the_attachments(client, factory, community, path, organizer):
    old_file = await factory.upload_file(community, name="Old.pdf", isAttachment=True)
    new_file = await factory.upload_file(community, name="New.pdf", isAttachment=True)
    await client.put(path, json=EDIT | {"attachmentIds": [old_file["id"]]}, auth=organizer)

    response = await client.put(
        path,
        json=EDIT | {"attachmentIds": [new_file["id"]], "removedAttachmentIds": [old_file["id"]]},
        auth=organizer,
    )

    assert [file["name"] for file in response.json()["attachments"]] == ["New.pdf"]


async def test_rejected_edit_changes_nothing(client, factory, community, path, organizer, member):
    await client.put(f"{path}/acknowledgement", auth=member)
    original = await factory.get_json(path, organizer)
    body = EDIT | {"resetAcknowledgements": True, "attachmentIds": [community.id]}

    response = await client.put(path, json=body, auth=organizer)

    assert response.status_code == 422
    assert await factory.get_json(path, organizer) == original


async def test_deleted_announcement_leaves_the_list_and_the_inbox(
    client, factory, path, list_path, organizer, member
):
    await client.delete(path, auth=organizer)

    assert await factory.list_items(list_path, member) == []
    assert await factory.list_notification_kinds(member) == []


@pytest.mark.parametrize(
    "path_template", ["/announcements/{id}", "/threads/{threadId}", "/files/{attachments[0][id]}"]
)
async def test_deletion_includes_the_discussion_and_the_attachments(
    client, factory, community, organizer, path_template
):
    file = await factory.upload_file(community, isAttachment=True)
    announcement = await factory.create_announcement(community, attachmentIds=[file["id"]])
    await factory.create_post(announcement["threadId"], organizer)

    await client.delete(f"/announcements/{announcement['id']}", auth=organizer)

    response = await client.get(path_template.format(**announcement), auth=organizer)
    assert response.status_code == 404
