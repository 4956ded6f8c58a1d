import pytest

from tests.support.factory import format_time_from_now


@pytest.fixture
def archive_community(client, organizer):
    return lambda community: client.put(f"/communities/{community.id}/archive", auth=organizer)


@pytest.fixture
def restore_community(client, organizer):
    return lambda community: client.delete(f"/communities/{community.id}/archive", auth=organizer)


@pytest.fixture
def list_archived_names(factory, organizer):
    async def list_names():
        items = await factory.list_items("/communities", organizer)
        return [item["name"] for item in items if item["isArchived"]]

    return list_names


async def test_archiving_includes_the_communities_below(
    child, grandchild, archive_community, list_archived_names
):
    await archive_community(child)

    assert await list_archived_names() == ["Building A", "Floor 3"]


async def test_restored_subtree_accepts_content_again(
    factory, child, grandchild, archive_community, restore_community
):
    await archive_community(child)

    await restore_community(child)

    assert (await factory.create_thread(grandchild))["title"] == "Rent reduction"


async def test_restoring_leaves_an_earlier_archive_below(
    child, grandchild, archive_community, restore_community, list_archived_names
):
    await archive_community(grandchild)
    await archive_community(child)

    await restore_community(child)

    assert await list_archived_names() == ["Floor 3"]


async def test_community_below_an_archive_cannot_be_restored_alone(
    child, grandchild, archive_community, restore_community
):
    await archive_community(child)

    assert (await restore_community(grandchild)).json()["code"] == "community_archived"


async def test_root_cannot_be_archived(community, archive_community):
    assert (await archive_community(community)).status_code == 403


@pytest.mark.parametrize("is_scheduled", [False, True])
async def test_unfinished_poll_below_prevents_archiving(
    factory, child, grandchild, archive_community, is_scheduled
):
    schedule = {"opensAt": format_time_from_now(days=1)} if is_scheduled else {}
    await factory.create_poll(grandchild, **schedule)

    assert (await archive_community(child)).json()["code"] == "unfinished_polls"


async def test_archive_leaves_the_dashboard(factory, child, archive_community):
    resident = await factory.create_member(child)
    await factory.create_announcement(child)

    await archive_community(child)

    assert (await factory.get_json("/dashboard", resident))["announcements"] == []


async def test_archive_offers_no_creation(factory, child, organizer, archive_community):
    await archive_community(child)

    body = await factory.get_json(f"/communities/{child.id}", organizer)

    assert [body["canPublish"], body["canUpload"], body["canAddSubCommunity"]] == [False] * 3


async def test_archived_content_offers_no_editing(
    factory, clock, child, organizer, archive_community
):
    paths = [
        f"/announcements/{(await factory.create_announcement(child))['id']}",
        f"/polls/{(await factory.create_poll(child))['id']}",
        f"/events/{(await factory.create_event(child))['id']}",
        f"/files/{(await factory.upload_file(child))['id']}/metadata",
    ]
    clock.advance_time(days=8)

    await archive_community(child)

    assert [(await factory.get_json(path, organizer))["canManage"] for path in paths] == [False] * 4
