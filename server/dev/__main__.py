"""Development server: migrates and seeds its database, and records e-mails and pushes."""

import argparse
import asyncio
import shutil
import sys
from contextlib import suppress

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from convoca.adapters.ballot_key_store import DiskBallotKeyStore
from convoca.adapters.container import Adapters
from convoca.adapters.file_storage import DiskFileStorage
from convoca.application import create_app
from convoca.core.database import commit_transaction
from convoca.core.settings import ListenSettings
from dev.database import (
    DatabaseUnreachableError,
    build_database_url,
    create_migrated_database,
    drop_database,
    get_database_name,
)
from dev.fakes import FakeEmailSender, FakePushSender
from dev.router import create_dev_router
from dev.seed.scenario import seed_empty_database
from dev.settings import SERVER_DIRECTORY, build_dev_settings

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


async def serve_dev_api(
    database_url: str,
    *,
    reset: bool,
    seed: bool,
    lan: bool,
    quiet: bool,
    preview_directory: str | None,
) -> None:
    file_directory = SERVER_DIRECTORY / ".data" / get_database_name(database_url)
    key_directory = SERVER_DIRECTORY / ".data" / "ballot-keys" / get_database_name(database_url)
    if reset:
        await drop_database(database_url)
        shutil.rmtree(file_directory, ignore_errors=True)
        shutil.rmtree(key_directory, ignore_errors=True)
    key_store = DiskBallotKeyStore(key_directory)
    await create_migrated_database(database_url, key_store=key_store)

    listen_settings = ListenSettings()
    host, port = "0.0.0.0" if lan else listen_settings.host, listen_settings.port
    email_sender, push_sender = FakeEmailSender(), FakePushSender()
    adapters = Adapters(email_sender, push_sender, DiskFileStorage(file_directory), key_store)
    app = create_app(build_dev_settings(database_url, f"http://127.0.0.1:{port}"), adapters)
    app.include_router(create_dev_router(email_sender, push_sender))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    if preview_directory is not None:
        app.mount("/", StaticFiles(directory=preview_directory, html=True))

    if seed:
        async with app.state.session_factory() as session:
            await seed_empty_database(session, adapters)
            await commit_transaction(session)
    log_level = "warning" if quiet else "info"
    config = uvicorn.Config(app, host=host, port=port, log_level=log_level, access_log=False)
    await uvicorn.Server(config).serve()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--database", help="use this database on the server in DATABASE_URL")
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--no-seed", action="store_true", help="add no sample data")
    parser.add_argument("--lan", action="store_true", help="listen on all network interfaces")
    parser.add_argument("--quiet", action="store_true", help="log only warnings and errors")
    parser.add_argument("--preview", help="serve the exported browser preview in this directory")
    arguments = parser.parse_args()
    database_url = build_database_url(arguments.database)
    try:
        with suppress(KeyboardInterrupt):
            asyncio.run(
                serve_dev_api(
                    database_url,
                    reset=arguments.reset,
                    seed=not arguments.no_seed,
                    lan=arguments.lan,
                    quiet=arguments.quiet,
                    preview_directory=arguments.preview,
                )
            )
    except DatabaseUnreachableError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
