import errno
from unittest.mock import AsyncMock, Mock
from uuid import uuid4

import pytest

DISK_FULL = OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
def fail_registration(monkeypatch):
    monkeypatch.setattr(
        "convoca.files.uploads.create_notifications", AsyncMock(side_effect=ConnectionResetError)
    )


@pytest.mark.parametrize("failing_function", ["os.fsync", "tempfile.SpooledTemporaryFile.write"])
async def test_full_disk_gives_a_storage_error_and_stores_nothing(
    monkeypatch, post_file, read_stored_files, list_file_names, failing_function
):
    monkeypatch.setattr(failing_function, Mock(side_effect=DISK_FULL))

    response = await post_file()

    assert response.status_code == 507
    assert response.json()["code"] == "storage_unavailable"
    assert await list_file_names() == []
    assert read_stored_files() == []


async def test_full_disk_is_logged_for_the_operator(monkeypatch, caplog, post_file):
    monkeypatch.setattr("os.fsync", Mock(side_effect=DISK_FULL))

    await post_file()

    assert "No space left on device" in caplog.text


async def test_failed_upload_can_be_retried_with_the_same_id(
    monkeypatch, post_file, list_file_names
):
    monkeypatch.setattr("os.fsync", Mock(side_effect=[DISK_FULL, None]))
    file_id = str(uuid4())

    responses = [await post_file(id=file_id), await post_file(id=file_id)]

    assert [response.status_code for response in responses] == [507, 201]
    assert await list_file_names() == ["Minutes.pdf"]


async def test_read_only_volume_gives_a_storage_error(monkeypatch, adapters, post_file):
    raise_error = AsyncMock(side_effect=OSError(errno.EROFS, "Read-only file system"))
    monkeypatch.setattr(adapters.file_storage, "save", raise_error)
    monkeypatch.setattr(adapters.file_storage, "delete", raise_error)

    response = await post_file()

    assert response.status_code == 507


@pytest.mark.usefixtures("fail_registration")
async def test_database_failure_stores_nothing(post_file, read_stored_files, list_file_names):
    response = await post_file()

    assert response.status_code == 503
    assert await list_file_names() == []
    assert read_stored_files() == []


@pytest.mark.usefixtures("fail_registration")
async def test_job_deletes_the_bytes_that_a_failed_upload_could_not_delete(
    clock, monkeypatch, adapters, run_job, post_file, read_stored_files
):
    with monkeypatch.context() as patch:
        patch.setattr(adapters.file_storage, "delete", AsyncMock(side_effect=OSError))
        await post_file()
    contents_before_job = read_stored_files()
    clock.advance_time(days=1)

    await run_job("delete_stored_bytes")

    assert (contents_before_job, read_stored_files()) == ([b"%PDF-1.7"], [])
