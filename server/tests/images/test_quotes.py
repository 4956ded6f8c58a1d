import pytest


@pytest.fixture
async def image(factory, community):
    return await factory.upload_image(community)


@pytest.fixture
async def post_id(factory, community, organizer, member, image):
    """A post whose author removed its image after a report."""
    post_id = (await factory.create_thread(community, body="Look", imageIds=[image["id"]]))["id"]
    await factory.create_report(community, member, "post", post_id)
    edit = {"body": "Look", "imageIds": []}
    await factory.send_request("PATCH", f"/posts/{post_id}", organizer, json=edit)
    return post_id


@pytest.fixture
async def announcement_path(factory, community, organizer, member, image):
    """An announcement whose image was removed after `member` had confirmed it."""
    content = {"title": "Mold", "body": "Look", "requiresAck": True}
    announcement = await factory.create_announcement(community, **content, imageIds=[image["id"]])
    path = f"/announcements/{announcement['id']}"
    await factory.send_request("PUT", f"{path}/acknowledgement", member)
    await factory.send_request("PUT", path, organizer, json={**content, "imageIds": []})
    return path


async def test_queue_shows_a_reported_image_after_its_removal(
    factory, community, moderator, image, post_id
):
    [item] = await factory.list_items(f"/communities/{community.id}/reports", moderator)

    assert (item["target"]["reportedText"]["images"], item["target"]["images"]) == ([image], [])


async def test_removed_reported_image_is_served_to_moderators_but_not_members(
    moderator, member, image, post_id, run_job, get_image_status
):
    await run_job("delete_ownerless_images")

    assert [await get_image_status(image, viewer) for viewer in (moderator, member)] == [200, 404]


async def test_dismissal_deletes_a_removed_image(
    factory, community, moderator, post_id, count_stored_files
):
    await factory.moderate_target(community, "dismiss", "post", post_id, moderator)

    assert await count_stored_files() == 0


async def test_deleting_the_post_deletes_its_removed_image(
    factory, organizer, post_id, count_stored_files
):
    await factory.send_request("DELETE", f"/posts/{post_id}", organizer)

    assert await count_stored_files() == 0


async def test_confirmed_version_keeps_a_removed_image(
    factory, member, image, announcement_path, run_job, get_image_status
):
    await run_job("delete_ownerless_images")

    [version] = await factory.list_items(f"{announcement_path}/versions", member)
    assert (version["images"], await get_image_status(image, member)) == ([image], 200)
