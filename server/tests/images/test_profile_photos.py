import pytest


@pytest.fixture
async def photo(factory, member):
    image = await factory.upload_image(None, member)
    await factory.send_request("PUT", "/me/photo", member, json={"imageId": image["id"]})
    return image


async def test_directory_lists_the_photo(factory, community, organizer, photo):
    members = await factory.list_items(f"/communities/{community.id}/members", organizer)

    assert [member.get("photoId") for member in members] == [None, photo["id"]]


async def test_only_fellow_members_read_the_photo(organizer, non_member, photo, get_image_status):
    assert await get_image_status(photo, organizer) == 200
    assert await get_image_status(photo, non_member) == 404


@pytest.mark.usefixtures("photo")
async def test_removed_photo_is_deleted(factory, member, count_stored_files):
    await factory.send_request("PUT", "/me/photo", member, json={"imageId": None})

    assert await count_stored_files() == 0


@pytest.mark.usefixtures("photo")
async def test_deletion_request_erases_the_photo(factory, member, count_stored_files):
    await factory.send_request("POST", "/me/deletion-request", member, json={})

    assert await count_stored_files() == 0


async def test_hiding_a_member_hides_their_photo_from_other_members(
    factory, community, member, moderator, photo, get_image_status
):
    viewers = [member, moderator, await factory.create_member(community)]

    await factory.moderate_target(community, "hide", "user", member.id)

    assert [await get_image_status(photo, viewer) for viewer in viewers] == [200, 200, 404]


async def test_hide_leaves_the_photo_visible_outside_its_community(
    factory, community, member, photo, get_image_status
):
    building = await factory.create_sub_community(community)
    await factory.add_member(building, member)

    await factory.moderate_target(building, "hide", "user", member.id)

    assert await get_image_status(photo, await factory.create_member(community)) == 200
