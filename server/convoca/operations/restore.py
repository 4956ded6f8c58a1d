import shutil
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import BadZipFile, ZipFile

from sqlalchemy import inspect

from convoca.adapters.ballot_key_store import DiskBallotKeyStore
from convoca.adapters.file_storage import DiskFileStorage
from convoca.core.settings import DatabaseSettings, StorageSettings
from convoca.operations.backup import DUMP_NAME, FILE_NAME_PREFIX, copy_keys
from convoca.operations.errors import CommandError
from convoca.operations.postgresql import open_session, run_client_program


async def require_empty_database(settings: DatabaseSettings) -> None:
    async with open_session(settings) as session:
        table_names = await session.run_sync(
            lambda sync_session: inspect(sync_session.connection()).get_table_names()
        )
    if table_names:
        raise CommandError("DATABASE_URL must name an empty database; nothing was changed")


def open_key_mirror(directory: Path) -> DiskBallotKeyStore:
    if not directory.is_dir():
        raise CommandError(f"--key-mirror {directory} is not a directory; nothing was changed")
    return DiskBallotKeyStore(directory)


def extract_files(archive: ZipFile, storage: DiskFileStorage) -> None:
    names_by_path = {
        storage.get_path(Path(name).name): name
        for name in archive.namelist()
        if name.startswith(FILE_NAME_PREFIX)
    }
    # No row would refer to another file, so nothing would ever delete it.
    if set(filter(Path.is_file, storage.directory.iterdir())) - names_by_path.keys():
        raise CommandError("FILE_STORAGE_DIRECTORY holds other files; move it aside first")
    for path, name in names_by_path.items():
        with archive.open(name) as input_file, path.open("wb") as output_file:
            shutil.copyfileobj(input_file, output_file)


async def restore_backup(
    settings: StorageSettings, *, archive_path: Path, key_mirror_directory: Path
) -> None:
    """The database comes last and in one transaction, so a failed restore can be repeated."""
    mirror = open_key_mirror(key_mirror_directory)
    await require_empty_database(settings)
    with TemporaryDirectory() as work_directory:
        try:
            with ZipFile(archive_path) as archive:
                dump_path = archive.extract(DUMP_NAME, work_directory)
                extract_files(archive, DiskFileStorage(settings.file_storage_directory))
        except (BadZipFile, KeyError) as error:
            raise CommandError(f"{archive_path} is not an intact backup: {error}") from error
        copy_keys(mirror, DiskBallotKeyStore(settings.ballot_key_directory))
        await run_client_program(
            settings, "pg_restore", "--single-transaction", "--no-owner", "--no-acl", dump_path
        )
