import pytest

from tests.support.factory import format_time_from_now


@pytest.fixture
def set_cover(factory):
    async def send_request(community, **cover):
        path = f"/communities/{community.id}/cover"
        await factory.send_request("PUT", path, community.organizer, json=cover)

    return send_request


async def test_repeated_cover_request_keeps_the_photo(
    factory, community, member, set_cover, get_image_status
):
    image = await factory.upload_image(community)

    await set_cover(community, imageId=image["id"])
    await set_cover(community, imageId=image["id"])

    assert await get_image_status(image, member) == 200


async def test_scene_replaces_and_deletes_the_photo(
    factory, community, member, set_cover, count_stored_files
):
    await set_cover(community, imageId=(await factory.upload_image(community))["id"])

    await set_cover(community, scene="garden")

    response = await factory.get_json(f"/communities/{community.id}", member)
    assert response["cover"] == {"scene": "garden", "imageId": None}
    assert await count_stored_files() == 0


async def test_cover_of_a_closed_sub_community_is_private(
    factory, community, member, set_cover, get_image_status
):
    building = await factory.create_sub_community(community)
    image = await factory.upload_image(building)

    await set_cover(building, imageId=image["id"])

    assert (await factory.get_json(f"/communities/{building.id}", member))["cover"] is None
    assert await get_image_status(image, member) == 404


async def test_event_cover_is_only_for_members(factory, community, member, get_image_status):
    building = await factory.create_sub_community(community, isOpen=True)
    image = await factory.upload_image(building)

    await factory.create_event(building, cover={"imageId": image["id"]})

    assert await get_image_status(image, community.organizer) == 200
    assert await get_image_status(image, member) == 404


async def test_shared_event_cover_is_deleted_with_its_last_event(
    factory, community, organizer, count_stored_files
):
    cover = {"imageId": (await factory.upload_image(community))["id"]}
    events = [await factory.create_event(community, cover=cover) for _ in range(2)]

    file_counts = []
    for event in events:
        await factory.send_request("DELETE", f"/events/{event['id']}", organizer)
        file_counts.append(await count_stored_files())

    assert file_counts == [2, 0]


@pytest.mark.parametrize(
    ("changes", "expected_cover"),
    [
        ({}, {"scene": "garden", "imageId": None}),
        ({"cover": {"scene": "hall"}}, {"scene": "hall", "imageId": None}),
        ({"cover": {}}, None),
    ],
)
async def test_series_carries_its_cover(factory, community, organizer, changes, expected_cover):
    until = format_time_from_now(days=12)[:10]
    recurrence = {"frequency": "weekly", "until": until, "timeZone": "UTC"}
    event = await factory.create_event(community, cover={"scene": "garden"}, recurrence=recurrence)
    content = {name: event[name] for name in ("title", "startsAt", "endsAt")}

    path = f"/events/{event['id']}?scope=following"
    await factory.send_request("PUT", path, organizer, json=content | changes)

    _, second = await factory.list_items(f"/communities/{community.id}/events", organizer)
    assert (await factory.get_json(f"/events/{second['id']}", organizer))["cover"] == expected_cover
