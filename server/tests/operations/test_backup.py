import asyncio
from types import SimpleNamespace
from uuid import uuid4

import httpx
import pytest

from convoca.application import create_app
from convoca.operations.postgresql import run_client_program
from dev.database import build_database_url, create_database, drop_database
from dev.fakes import create_fake_adapters
from dev.settings import build_dev_settings
from tests.support.factory import Factory


@pytest.fixture
def key_mirror(tmp_path):
    return tmp_path / "key-mirror"


@pytest.fixture
def create_backup(run_cli, tmp_path, key_mirror):
    async def run_backup_command():
        await run_cli("backup", tmp_path / "backups", "--key-mirror", key_mirror)
        return max((tmp_path / "backups").iterdir())

    return run_backup_command


@pytest.fixture
async def new_server(tmp_path):
    """An installation with an empty database and empty directories."""
    settings = build_dev_settings(build_database_url(f"convoca_test_{uuid4().hex[:8]}"))
    await create_database(settings.database_url)
    adapters = create_fake_adapters(tmp_path / "new-server")
    app = create_app(settings, adapters)
    transport = httpx.ASGITransport(app=app)
    async with httpx.AsyncClient(transport=transport, base_url="https://convoca.example") as client:
        factory = Factory(client, app.state.session_factory, settings)
        yield SimpleNamespace(settings=settings, adapters=adapters, factory=factory)
    await app.state.engine.dispose()
    await drop_database(settings.database_url)


@pytest.fixture
def restore_backup(run_cli, configure_cli, new_server, key_mirror):
    async def run_restore_command(archive_path):
        configure_cli(new_server.settings, new_server.adapters)
        await run_cli("restore", archive_path, "--key-mirror", key_mirror)
        return new_server.factory

    return run_restore_command


@pytest.fixture
async def actions_after_dump(monkeypatch):
    """Coroutine functions that run once, between the first database dump and the other steps."""
    actions, test_loop = [], asyncio.get_running_loop()

    async def dump_and_run_actions(*arguments):
        await run_client_program(*arguments)
        while actions:
            await asyncio.wrap_future(asyncio.run_coroutine_threadsafe(actions.pop(0)(), test_loop))

    monkeypatch.setattr("convoca.operations.backup.run_client_program", dump_and_run_actions)
    return actions


async def test_backup_made_during_a_secret_vote_restores_with_its_ballots(
    anonymous_poll, organizer, create_backup, restore_backup
):
    factory = await restore_backup(await create_backup())

    await factory.cast_ballot(anonymous_poll, organizer, choice="no")
    await factory.send_request("POST", f"/polls/{anonymous_poll['id']}/close", organizer)

    tally = (await factory.get_json(f"/polls/{anonymous_poll['id']}/results", organizer))["tally"]
    assert (tally["yesCount"], tally["noCount"]) == (1, 1)


async def test_poll_closed_during_the_backup_restores_with_its_result(
    factory, anonymous_poll, organizer, actions_after_dump, create_backup, restore_backup
):
    path = f"/polls/{anonymous_poll['id']}"
    actions_after_dump.append(lambda: factory.send_request("POST", f"{path}/close", organizer))

    new_factory = await restore_backup(await create_backup())

    assert (await new_factory.get_json(f"{path}/results", organizer))["ballotCount"] == 1


async def test_file_deleted_during_the_backup_restores_with_its_content(
    factory, community, organizer, run_job, actions_after_dump, create_backup, restore_backup
):
    path = f"/files/{(await factory.upload_file(community))['id']}"
    actions_after_dump.append(lambda: factory.send_request("DELETE", path, organizer))
    actions_after_dump.append(lambda: run_job("delete_stored_bytes"))

    new_factory = await restore_backup(await create_backup())

    assert (await new_factory.client.get(path, auth=organizer)).content == b"%PDF-1.7"


async def test_archive_is_private_and_holds_no_ballot_key(anonymous_poll, adapters, create_backup):
    archive_path = await create_backup()

    assert archive_path.stat().st_mode & 0o777 == 0o600
    assert adapters.ballot_key_store.find_key(anonymous_poll["id"]) not in archive_path.read_bytes()


async def test_backup_after_the_close_removes_the_mirrored_key(
    factory, anonymous_poll, organizer, create_backup, key_mirror
):
    await create_backup()
    await factory.send_request("POST", f"/polls/{anonymous_poll['id']}/close", organizer)

    await create_backup()

    assert list(key_mirror.iterdir()) == []


async def test_key_that_the_server_has_lost_stays_in_the_mirror(
    anonymous_poll, adapters, create_backup, key_mirror
):
    await create_backup()
    adapters.ballot_key_store.destroy_key(anonymous_poll["id"])

    await create_backup()

    assert [path.stem for path in key_mirror.iterdir()] == [anonymous_poll["id"]]


async def test_key_mirror_inside_the_output_directory_is_refused(run_cli):
    with pytest.raises(SystemExit, match=r"backups/keys must be outside .*backups$"):
        await run_cli("backup", "backups", "--key-mirror", "backups/keys")


async def test_restore_refuses_a_database_that_is_in_use(run_cli, create_backup, key_mirror):
    archive_path = await create_backup()

    with pytest.raises(SystemExit, match="must name an empty database"):
        await run_cli("restore", archive_path, "--key-mirror", key_mirror)


async def test_restore_refuses_a_truncated_archive(create_backup, restore_backup):
    archive_path = await create_backup()
    archive_path.write_bytes(archive_path.read_bytes()[:-100])

    with pytest.raises(SystemExit, match="is not an intact backup"):
        await restore_backup(archive_path)
