async def test_directories_are_in_natural_order(post_file, get_file_store):
    for path in ("/Floor 11", "/floor 2", "/Floor 1"):
        await post_file(directoryPath=path)

    directories = (await get_file_store())["directories"]

    assert [entry["name"] for entry in directories] == ["Floor 1", "floor 2", "Floor 11"]


async def test_files_are_in_natural_order_across_pages(factory, post_file, community, member):
    for name in ("floor 2.pdf", "Floor 11.pdf", "Floor 1.pdf"):
        await post_file(name)
    path = f"/communities/{community.id}/files"

    first_page = await factory.get_json(path, member, limit=2)
    second_page = await factory.get_json(path, member, limit=2, cursor=first_page["nextCursor"])

    files = first_page["items"] + second_page["items"]
    assert [file["name"] for file in files] == ["Floor 1.pdf", "floor 2.pdf", "Floor 11.pdf"]
