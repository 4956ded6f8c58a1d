import pytest


@pytest.fixture
async def image(factory, community, member):
    return await factory.upload_image(community, member)


@pytest.fixture
async def announcement(factory, community):
    return await factory.create_announcement(community)


@pytest.fixture
async def post(factory, announcement, member, image):
    return await factory.create_post(announcement["threadId"], member, "", imageIds=[image["id"]])


async def test_post_lists_its_images_in_order_with_their_descriptions(
    factory, community, announcement, member, image
):
    other = await factory.upload_image(community, member)
    await factory.create_post(
        announcement["threadId"],
        member,
        imageIds=[other["id"], image["id"]],
        imageDescriptions=[{"imageId": image["id"], "text": " Black  mold "}],
    )

    [post] = await factory.list_items(f"/threads/{announcement['threadId']}/posts", member)

    assert post["images"] == [other, image | {"description": "Black mold"}]


async def test_unused_image_is_served_only_to_its_uploader(
    get_image_status, image, member, organizer
):
    assert [await get_image_status(image, viewer) for viewer in (member, organizer)] == [200, 404]


async def test_post_cannot_use_another_members_upload(client, announcement, organizer, image):
    path = f"/threads/{announcement['threadId']}/posts"

    response = await client.post(path, json={"imageIds": [image["id"]]}, auth=organizer)

    assert response.json()["code"] == "image_unavailable"


async def test_image_cannot_have_a_second_owner(client, member, image, post):
    path = f"/threads/{post['threadId']}/posts"

    response = await client.post(path, json={"imageIds": [image["id"]]}, auth=member)

    assert response.json()["code"] == "image_unavailable"


async def test_image_takes_the_audience_of_its_post(factory, community, member, get_image_status):
    image = await factory.upload_image(community)
    building = await factory.create_sub_community(community)

    await factory.create_thread(building, imageIds=[image["id"]])

    assert await get_image_status(image, member) == 404


async def test_hidden_posts_image_remains_only_for_its_author_and_moderators(
    factory, community, member, moderator, image, post, get_image_status
):
    viewers = [member, moderator, await factory.create_member(community)]

    await factory.moderate_target(community, "hide", "post", post["id"])

    assert [await get_image_status(image, viewer) for viewer in viewers] == [200, 200, 404]


async def test_ancestors_moderator_reads_the_image_of_a_reported_post(
    factory, community, moderator, get_image_status
):
    building = await factory.create_sub_community(community)
    image = await factory.upload_image(building)
    thread = await factory.create_thread(building, imageIds=[image["id"]])
    reporter = await factory.create_member(building)

    await factory.create_report(building, reporter, "post", thread["id"])

    [item] = await factory.list_items(f"/communities/{community.id}/reports", moderator)
    assert (item["target"]["images"], await get_image_status(image, moderator)) == ([image], 200)


async def test_edit_without_image_ids_keeps_the_images(factory, member, image, post):
    edited = await factory.send_request("PATCH", f"/posts/{post['id']}", member, json={"body": "A"})

    assert edited["images"] == [image]


async def test_edit_deletes_a_removed_image(factory, member, post, count_stored_files):
    body = {"body": "Wrong photo", "imageIds": []}

    await factory.send_request("PATCH", f"/posts/{post['id']}", member, json=body)

    assert await count_stored_files() == 0


async def test_deleting_the_post_deletes_its_image(factory, member, post, count_stored_files):
    await factory.send_request("DELETE", f"/posts/{post['id']}", member)

    assert await count_stored_files() == 0


async def test_deleting_the_threads_subject_deletes_the_image(
    factory, organizer, announcement, post, count_stored_files
):
    await factory.send_request("DELETE", f"/announcements/{announcement['id']}", organizer)

    assert await count_stored_files() == 0


async def test_erasing_the_author_deletes_the_image(
    factory, member, post, run_job, count_stored_files
):
    await factory.send_request("POST", "/me/deletion-request", member)

    await run_job("erase_users")

    assert await count_stored_files() == 0


async def test_deleting_the_community_deletes_its_images(
    factory, community, organizer, count_stored_files
):
    await factory.upload_image(community)

    await factory.remove_member(community, organizer)

    assert await count_stored_files() == 0


async def test_only_unused_images_expire(
    clock, factory, community, member, image, post, run_job, get_image_status
):
    unused_image = await factory.upload_image(community, member)
    clock.advance_time(days=31)

    await run_job("delete_ownerless_images")

    assert [await get_image_status(item, member) for item in (image, unused_image)] == [200, 404]


async def test_announcement_list_has_the_images(factory, community, member):
    image = await factory.upload_image(community)
    await factory.create_announcement(community, imageIds=[image["id"]])

    [item] = await factory.list_items(f"/communities/{community.id}/announcements", member)

    assert item["images"] == [image]


async def test_adding_an_image_marks_an_announcement_as_edited(
    factory, community, organizer, announcement
):
    image = await factory.upload_image(community)
    body = {"title": announcement["title"], "body": announcement["body"], "imageIds": [image["id"]]}

    edited = await factory.send_request(
        "PUT", f"/announcements/{announcement['id']}", organizer, json=body
    )

    assert (edited["images"], edited["editedAt"] is not None) == ([image], True)


async def test_hidden_announcement_hides_its_image(factory, community, member, get_image_status):
    image = await factory.upload_image(community)
    announcement = await factory.create_announcement(community, imageIds=[image["id"]])

    await factory.moderate_target(community, "hide", "announcement", announcement["id"])

    assert await get_image_status(image, member) == 404
