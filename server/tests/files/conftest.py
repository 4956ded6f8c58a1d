import pytest


@pytest.fixture
def post_file(client, community, organizer):
    async def send_upload(name="Minutes.pdf", content=b"%PDF-1.7", *, mime=None, **params):
        return await client.post(
            "/files",
            params={"communityId": community.id, **params},
            files={"file": (name, content, mime)},
            auth=organizer,
        )

    return send_upload


@pytest.fixture
def read_stored_files(adapters):
    def read_contents():
        return sorted(path.read_bytes() for path in adapters.file_storage.directory.iterdir())

    return read_contents


@pytest.fixture
def list_file_names(factory, community, organizer):
    async def list_names(directory_path="/", *, viewer=organizer):
        files = await factory.list_items(
            f"/communities/{community.id}/files", viewer, directoryPath=directory_path
        )
        return [file["name"] for file in files]

    return list_names


@pytest.fixture
def get_file_store(factory, community, organizer):
    async def get_store():
        return await factory.get_json(f"/communities/{community.id}/file-store", organizer)

    return get_store


@pytest.fixture
async def uploader(factory, community, organizer):
    """A member without a role, in a community that lets members upload."""
    await factory.send_request(
        "PATCH", f"/communities/{community.id}", organizer, json={"membersCanUpload": True}
    )
    return await factory.create_member(community, name="Amal Haddad")


@pytest.fixture
async def file(factory, community, uploader):
    return await factory.upload_file(community, uploader)
