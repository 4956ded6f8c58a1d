import pytest


@pytest.fixture
def get_image_status(client):
    async def get_status(image, viewer):
        return (await client.get(f"/images/{image['id']}", auth=viewer)).status_code

    return get_status


@pytest.fixture
def count_stored_files(adapters, run_job):
    async def count_after_clean_up():
        await run_job("delete_ownerless_images")
        await run_job("delete_stored_bytes")
        return len(list(adapters.file_storage.directory.iterdir()))

    return count_after_clean_up
