async def test_upload_into_the_reserve_is_refused_and_leaves_no_bytes(
    client, adapters, community, organizer
):
    adapters.file_storage.min_free_bytes = 2**60

    response = await client.post(
        "/files",
        params={"communityId": community.id},
        files={"file": ("Minutes.pdf", b"%PDF-1.7")},
        auth=organizer,
    )

    assert (response.status_code, response.json()["code"]) == (507, "server_storage_full")
    assert list(adapters.file_storage.directory.iterdir()) == []
