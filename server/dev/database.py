"""Creates, migrates and drops the databases of development, tests and benchmarks."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.core.database import create_engine
from convoca.core.settings import DatabaseSettings
from dev.settings import SERVER_DIRECTORY, DevDatabaseSettings


class DatabaseUnreachableError(Exception):
    pass


def build_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL, or the URL of `database_name` on the same server."""
    url = make_url(DevDatabaseSettings().database_url)
    return url.set(database=database_name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


@asynccontextmanager
async def connect_to_server() -> AsyncIterator[asyncpg.Connection]:
    try:
        connection = await asyncpg.connect(build_database_url("postgres"), timeout=5)
    except (OSError, asyncpg.PostgresError) as error:
        raise DatabaseUnreachableError(
            f"Cannot connect to PostgreSQL ({error}). "
            "Set DATABASE_URL, for example to postgresql://user:password@localhost/convoca_dev"
        ) from None
    try:
        yield connection
    finally:
        await connection.close()


def upgrade_schema(
    connection: Connection, revision: str, key_store: BallotKeyStore | None = None
) -> None:
    attributes = {"connection": connection, "ballot_key_store": key_store}
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes=attributes)
    command.upgrade(config, revision)


async def create_database(database_url: str) -> None:
    name = get_database_name(database_url)
    async with connect_to_server() as server:
        if not await server.fetchval("SELECT true FROM pg_database WHERE datname = $1", name):
            await server.execute(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0")


async def create_migrated_database(
    database_url: str, revision: str = "head", *, key_store: BallotKeyStore | None = None
) -> None:
    await create_database(database_url)
    engine = create_engine(DatabaseSettings(database_url=database_url))
    async with engine.begin() as connection:
        await connection.run_sync(upgrade_schema, revision, key_store)
    await engine.dispose()


async def drop_database(database_url: str) -> None:
    async with connect_to_server() as server:
        await server.execute(f'DROP DATABASE IF EXISTS "{get_database_name(database_url)}" (FORCE)')
