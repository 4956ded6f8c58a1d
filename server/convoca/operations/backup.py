"""An archive holds a database dump and the files. Ballot keys go only to a separate mirror."""

from contextlib import suppress
from itertools import combinations
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID
from zipfile import ZipFile

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import KEY_SIZE_BYTES, DiskBallotKeyStore, sync_to_disk
from convoca.core.clock import get_current_time
from convoca.core.settings import StorageSettings
from convoca.files.deletion import suspend_storage_deletions
from convoca.operations.errors import CommandError
from convoca.operations.postgresql import open_session, run_client_program
from convoca.polls.ballot_keys import select_active_poll_ids, select_poll_ids_with_unused_key

DUMP_NAME = "database.dump"
FILE_NAME_PREFIX = "files/"


def require_separate_directories(*directories: Path) -> None:
    for first, second in combinations(sorted(map(Path.resolve, directories)), 2):
        if second.is_relative_to(first):
            raise CommandError(f"{second} must be outside {first}")


def copy_keys(source: DiskBallotKeyStore, destination: DiskBallotKeyStore) -> None:
    for poll_id in source.list_poll_ids():
        key = source.find_key(poll_id)
        # A damaged key must not replace its intact copy.
        if key and len(key) == KEY_SIZE_BYTES and key != destination.find_key(poll_id):
            destination.destroy_key(poll_id)
            destination.store_key(poll_id, key)


async def list_active_poll_ids(session: AsyncSession) -> set[UUID]:
    return set(await session.scalars(select_active_poll_ids()))


async def dump_database_and_mirror_keys(
    session: AsyncSession, settings: StorageSettings, dump_path: Path, mirror: DiskBallotKeyStore
) -> None:
    key_store = DiskBallotKeyStore(settings.ballot_key_directory)
    is_consistent = False
    while not is_consistent:
        encrypted_poll_ids = await list_active_poll_ids(session) & key_store.list_poll_ids()
        await run_client_program(settings, "pg_dump", "--format=custom", f"--file={dump_path}")
        copy_keys(key_store, mirror)
        # A poll that has closed meanwhile can be open in the dump, and its key is destroyed.
        is_consistent = encrypted_poll_ids <= await list_active_poll_ids(session)

    # The poll's status decides, so a key that the server has lost stays in the mirror.
    for poll_id in await session.scalars(select_poll_ids_with_unused_key(mirror)):
        mirror.destroy_key(poll_id)


def write_archive(archive_path: Path, dump_path: Path, file_directory: Path) -> None:
    archive_path.touch(mode=0o600)
    with ZipFile(archive_path, "w") as archive:
        archive.write(dump_path, DUMP_NAME)
        for path in filter(Path.is_file, file_directory.glob("*")):
            # A refused upload deletes its own bytes, to which the dump does not refer.
            with suppress(FileNotFoundError):
                archive.write(path, FILE_NAME_PREFIX + path.name)
    sync_to_disk(archive_path)


def create_work_directory(output_directory: Path) -> TemporaryDirectory[str]:
    output_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    return TemporaryDirectory(prefix="incomplete-", dir=output_directory)


async def create_backup(
    settings: StorageSettings, *, output_directory: Path, key_mirror_directory: Path
) -> Path:
    """Return the path of the new archive. It gets that name only when it is complete."""
    require_separate_directories(
        output_directory,
        key_mirror_directory,
        settings.file_storage_directory,
        settings.ballot_key_directory,
    )
    mirror = DiskBallotKeyStore(key_mirror_directory)
    with create_work_directory(output_directory) as work_directory:
        dump_path = Path(work_directory) / DUMP_NAME
        archive_path = dump_path.with_name(f"convoca-{get_current_time():%Y%m%dT%H%M%SZ}.zip")
        async with open_session(settings) as session:
            await suspend_storage_deletions(session)
            await dump_database_and_mirror_keys(session, settings, dump_path, mirror)
            write_archive(archive_path, dump_path, settings.file_storage_directory)
        return archive_path.rename(output_directory / archive_path.name)
