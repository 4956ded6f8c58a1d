import asyncio

import pytest

BODY = {"id": "5c1d7a90-2b3e-4f61-8a7c-9d0e1f2a3b4c", "title": "Lift repair", "body": "On Monday."}


async def test_member_reads_the_published_announcement(factory, path, member):
    body = await factory.get_json(path, member)

    assert (body["title"], body["body"]) == ("Water off Tuesday", "Fill some bottles.")
    assert body["author"]["displayName"] == "Dana Reyes"
    assert (body["editedAt"], body["isOwn"], body["canManage"]) == (None, False, False)


async def test_publishing_notifies_everyone_but_the_author(
    factory, announcement, organizer, member
):
    assert await factory.list_notification_kinds(member) == ["announcement_published"]
    assert await factory.list_notification_kinds(organizer) == []


async def test_sub_community_announcement_reaches_only_its_members(
    factory, community, list_path, member
):
    child = await factory.create_sub_community(community)

    announcement = await factory.create_announcement(child)

    assert announcement["progress"]["recipientCount"] == 1
    assert await factory.list_items(list_path, member) == []
    assert await factory.list_notification_kinds(member) == []


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"title": "ж" * 120, "body": "ж" * 10000}, 201),
        ({"title": "x" * 121}, 422),
        ({"body": "x" * 10001}, 422),
        ({"title": " "}, 422),
        ({"body": " \n "}, 422),
    ],
)
async def test_length_limits(client, list_path, organizer, fields, expected_status):
    response = await client.post(list_path, json=BODY | fields, auth=organizer)

    assert response.status_code == expected_status


async def test_concurrent_retries_publish_once(client, factory, list_path, organizer, member):
    responses = await asyncio.gather(
        *(client.post(list_path, json=BODY, auth=organizer) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert await factory.list_notification_kinds(member) == ["announcement_published"]


async def test_id_from_another_community_is_rejected(client, factory, list_path, organizer):
    await factory.create_announcement(await factory.create_community(organizer), **BODY)

    response = await client.post(list_path, json=BODY, auth=organizer)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


async def test_attachment_from_another_community_is_rejected(client, factory, list_path, organizer):
    file = await factory.upload_file(await factory.create_community(organizer), isAttachment=True)

    response = await client.post(
        list_path, json=BODY | {"attachmentIds": [file["id"]]}, auth=organizer
    )

    assert (response.status_code, response.json()["code"]) == (422, "attachment_unavailable")
    assert await factory.list_items(list_path, organizer) == []


async def test_list_is_paged_newest_first(factory, community, list_path, member):
    for title in ("First", "Second", "Third"):
        await factory.create_announcement(community, title=title)

    first_page = await factory.get_json(list_path, member, limit=2)
    second_page = await factory.get_json(list_path, member, cursor=first_page["nextCursor"])

    assert [item["title"] for item in first_page["items"]] == ["Third", "Second"]
    assert [item["title"] for item in second_page["items"]] == ["First"]


async def test_fetching_does_not_mark_as_seen(factory, path, member):
    await factory.get_json(path, member)

    assert (await factory.get_json(path, member))["isSeen"] is False


async def test_marking_as_seen_does_not_acknowledge(client, factory, path, member):
    await client.put(f"{path}/seen", auth=member)

    body = await factory.get_json(path, member)
    assert (body["isSeen"], body["acknowledgedAt"]) == (True, None)


@pytest.mark.parametrize("action", ["seen", "acknowledgement"])
async def test_reading_marks_the_notification_as_read(client, factory, path, member, action):
    await client.put(f"{path}/{action}", auth=member)

    assert await factory.get_json("/notifications/unread-count", member) == {"count": 0}
