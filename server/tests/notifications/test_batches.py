import pytest


@pytest.fixture
def upload_files(factory, community, member):
    async def upload_several_files(count):
        return [await factory.upload_file(community) for _ in range(count)]

    return upload_several_files


async def list_item_counts(factory, account):
    return [item["itemCount"] for item in await factory.list_items("/notifications", account)]


async def test_consecutive_uploads_create_one_notification(factory, member, upload_files):
    await upload_files(4)

    assert await list_item_counts(factory, member) == [4]


async def test_batch_is_pushed_once(factory, community, member, upload_files, dispatch_pushes):
    path = f"/communities/{community.id}/notification-preferences/files"
    await factory.send_request("PUT", path, member, json={"channel": "push"})
    await upload_files(1)
    await dispatch_pushes()

    await upload_files(2)

    assert await dispatch_pushes() == ["phone"]


async def test_upload_after_reading_starts_a_new_batch(client, factory, member, upload_files):
    await upload_files(2)
    await client.put("/notifications/read", auth=member)

    await upload_files(1)

    assert await list_item_counts(factory, member) == [1, 2]


async def test_upload_after_an_hour_starts_a_new_batch(factory, clock, member, upload_files):
    await upload_files(2)
    clock.advance_time(minutes=61)

    await upload_files(1)

    assert await list_item_counts(factory, member) == [1, 2]


async def test_each_community_has_its_own_batch(factory, member, upload_files):
    other_community = await factory.create_community(name="Oak Co-op")
    await factory.add_member(other_community, member)
    await upload_files(2)

    await factory.upload_file(other_community)

    assert await list_item_counts(factory, member) == [1, 2]


async def test_batch_remains_when_its_latest_file_is_deleted(
    client, factory, organizer, member, upload_files
):
    *_, latest_file = await upload_files(3)

    await client.delete(f"/files/{latest_file['id']}", auth=organizer)

    assert await factory.list_notification_kinds(member) == ["file_uploaded"]


async def test_opening_one_file_marks_its_batch_read(client, factory, member, upload_files):
    first_file, _ = await upload_files(2)

    await client.put("/files/seen", json={"fileIds": [first_file["id"]]}, auth=member)

    assert await factory.get_json("/notifications/unread-count", member) == {"count": 0}
