import asyncio

from convoca.models.files import File

FIVE_GIBIBYTES = 5_368_709_120


async def fill_quota(factory, community, *, free_bytes):
    file = await factory.upload_file(community, name="Archive.zip", content=b"archive")
    await factory.update_row(File, file["id"], size_bytes=FIVE_GIBIBYTES - free_bytes)
    return file


async def test_usage_includes_sub_communities_and_attachments(factory, get_file_store, community):
    await factory.upload_file(community, content=bytes(1))
    await factory.upload_file(community, content=bytes(20), isAttachment=True)
    await factory.upload_file(await factory.create_sub_community(community), content=bytes(300))
    await factory.upload_file(await factory.create_community(), content=bytes(4000))

    file_store = await get_file_store()

    assert (file_store["usedBytes"], file_store["quotaBytes"]) == (321, FIVE_GIBIBYTES)


async def test_file_one_byte_over_the_quota_is_rejected(
    factory, post_file, read_stored_files, community
):
    await fill_quota(factory, community, free_bytes=10)

    response = await post_file(content=bytes(11))

    assert response.status_code == 409
    assert response.json()["code"] == "quota_exceeded"
    assert read_stored_files() == [b"archive"]


async def test_concurrent_uploads_across_a_community_tree_cannot_pass_the_quota(
    factory, post_file, get_file_store, read_stored_files, community
):
    building = await factory.create_sub_community(community)
    floor = await factory.create_sub_community(building, name="Floor 1")
    await fill_quota(factory, community, free_bytes=30)
    community_ids = [community.id, building.id, floor.id] * 3

    responses = await asyncio.gather(
        *(post_file(content=bytes(10), communityId=community_id) for community_id in community_ids)
    )

    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 6
    assert (await get_file_store())["usedBytes"] == FIVE_GIBIBYTES
    assert len(read_stored_files()) == 4


async def test_retry_of_the_upload_that_filled_the_quota_succeeds(factory, post_file, community):
    await fill_quota(factory, community, free_bytes=10)
    file = await factory.upload_file(community, content=bytes(10))

    response = await post_file(content=bytes(10), id=file["id"])

    assert response.json() == file


async def test_deletion_frees_the_quota_at_once(factory, post_file, community, organizer):
    file = await fill_quota(factory, community, free_bytes=0)
    await factory.send_request("DELETE", f"/files/{file['id']}", organizer)

    response = await post_file()

    assert response.status_code == 201
