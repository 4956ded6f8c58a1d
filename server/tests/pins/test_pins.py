import asyncio

import pytest


@pytest.fixture
def pin_item(client, community, organizer):
    async def send_request(pin_type, item, method="PUT"):
        path = f"/communities/{community.id}/pins/{pin_type}/{item['id']}"
        return await client.request(method, path, auth=organizer)

    return send_request


@pytest.fixture
def list_titles(factory, community, member):
    async def list_for_member():
        pins = await factory.get_json(f"/communities/{community.id}/pins", member)
        return [pin["title"] for pin in pins]

    return list_for_member


@pytest.fixture
async def pinned_items(factory, community, pin_item):
    items = {
        "file": await factory.upload_file(community),
        "announcement": await factory.create_announcement(community),
        "thread": await factory.create_thread(community),
    }
    for pin_type, item in items.items():
        await pin_item(pin_type, item)
    posts_path = f"/threads/{items['thread']['id']}/posts"
    return {**items, "post": (await factory.list_items(posts_path, community.organizer))[0]}


async def test_pins_keep_their_order_when_one_is_repeated(pinned_items, pin_item, list_titles):
    await pin_item("file", pinned_items["file"])

    assert await list_titles() == ["Minutes.pdf", "Water off Tuesday", "Rent reduction"]


async def test_unpinned_item_is_not_listed(pinned_items, pin_item, list_titles):
    await pin_item("announcement", pinned_items["announcement"], "DELETE")

    assert await list_titles() == ["Minutes.pdf", "Rent reduction"]


async def test_hidden_items_are_not_listed(
    factory, community, moderator, pinned_items, list_titles
):
    for target_type in ("file", "announcement", "post"):
        target_id = pinned_items[target_type]["id"]
        await factory.moderate_target(community, "hide", target_type, target_id, moderator)

    assert await list_titles() == []


async def test_deleted_items_are_not_listed(factory, organizer, pinned_items, list_titles):
    for name in ("file", "announcement", "post"):
        await factory.send_request("DELETE", f"/{name}s/{pinned_items[name]['id']}", organizer)

    assert await list_titles() == []


async def test_item_of_a_sub_community_cannot_be_pinned_in_its_parent(factory, community, pin_item):
    announcement = await factory.create_announcement(await factory.create_sub_community(community))

    assert (await pin_item("announcement", announcement)).status_code == 404


async def test_concurrent_pins_stop_at_the_limit(factory, community, pin_item):
    announcements = [await factory.create_announcement(community) for _ in range(11)]

    responses = await asyncio.gather(*(pin_item("announcement", item) for item in announcements))

    assert [item.json()["code"] for item in responses if item.is_error] == ["pin_limit_reached"]
