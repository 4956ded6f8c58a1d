import asyncio
from datetime import UTC, datetime

import pytest

from convoca.models.files import StorageDeletion


@pytest.fixture
async def undeletable_path(adapters, session_factory):
    """The path of a due deletion that fails, because the path is a directory."""
    path = adapters.file_storage.get_path("0")
    path.mkdir()
    async with session_factory.begin() as session:
        session.add(StorageDeletion(storage_key="0", due_at=datetime(2020, 1, 1, tzinfo=UTC)))
    return path


async def test_deleted_file_is_unavailable_at_once(client, list_file_names, file, uploader):
    await client.delete(f"/files/{file['id']}", auth=uploader)

    assert (await client.get(f"/files/{file['id']}", auth=uploader)).status_code == 404
    assert await list_file_names() == []


async def test_job_deletes_the_bytes_of_only_the_deleted_file(
    clock, client, run_job, post_file, read_stored_files, file, organizer
):
    await post_file(content=b"Statutes")
    await client.delete(f"/files/{file['id']}", auth=organizer)
    clock.advance_time(days=2)

    await run_job("delete_stored_bytes")

    assert read_stored_files() == [b"Statutes"]


async def test_concurrent_jobs_delete_every_batch(
    monkeypatch, client, factory, run_job, read_stored_files, community, organizer
):
    monkeypatch.setattr("convoca.files.deletion.BATCH_SIZE", 2)
    for _ in range(5):
        file = await factory.upload_file(community)
        await client.delete(f"/files/{file['id']}", auth=organizer)

    await asyncio.gather(run_job("delete_stored_bytes"), run_job("delete_stored_bytes"))

    assert read_stored_files() == []


async def test_failed_deletion_does_not_block_the_others(
    client, run_job, undeletable_path, file, uploader
):
    await client.delete(f"/files/{file['id']}", auth=uploader)

    await run_job("delete_stored_bytes")

    assert list(undeletable_path.parent.iterdir()) == [undeletable_path]


async def test_failed_deletion_is_retried_later(
    clock, run_job, read_stored_files, undeletable_path
):
    await run_job("delete_stored_bytes")
    undeletable_path.rmdir()
    undeletable_path.write_bytes(b"Minutes")
    clock.advance_time(days=2)

    await run_job("delete_stored_bytes")

    assert read_stored_files() == []


async def test_bytes_are_deleted_with_the_community_when_its_last_member_leaves(
    client, factory, run_job, read_stored_files, community, organizer
):
    await factory.upload_file(await factory.create_sub_community(community))
    attachment = await factory.upload_file(community, isAttachment=True)
    await factory.create_announcement(community, attachmentIds=[attachment["id"]])
    await client.delete(f"/communities/{community.id}/members/{organizer.id}", auth=organizer)

    await run_job("delete_stored_bytes")

    assert read_stored_files() == []
