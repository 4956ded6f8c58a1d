"""revision_0003.sql.xz is a pg_dump of the development seed, made by the code of that revision."""

import lzma
from pathlib import Path
from uuid import uuid4

import asyncpg
import pytest

from convoca.core.database import create_engine, create_session_factory
from dev.database import (
    build_database_url,
    create_database,
    create_migrated_database,
    drop_database,
)
from dev.settings import build_dev_settings
from tests.support.factory import Factory

DUMP_PATH = Path(__file__).with_name("revision_0003.sql.xz")
DUMP_TIME = "2027-01-09T06:10:00Z"


class ReleasedDatabase:
    """Arrange rows through `connection`, call `upgrade_schema`, then read through `factory`."""

    def __init__(self, connection, factory, key_store):
        self.connection = connection
        self.factory = factory
        self.key_store = key_store

    async def upgrade_schema(self):
        await create_migrated_database(self.factory.settings.database_url, key_store=self.key_store)

    async def sign_in(self, email):
        user_id = await self.connection.fetchval("SELECT id FROM users WHERE email = $1", email)
        return await self.factory.create_session(user_id, email)


@pytest.fixture
async def released_database(app, client, session_factory, adapters, clock):
    """The seed as stored at revision 0003. dana@example.org organizes Elm St Tenants."""
    clock.set_time(DUMP_TIME)
    database_url = build_database_url(f"convoca_test_{uuid4().hex[:8]}")
    await create_database(database_url)
    connection = await asyncpg.connect(database_url)
    await connection.execute(lzma.decompress(DUMP_PATH.read_bytes()).decode())
    # The dump empties search_path.
    await connection.execute("RESET ALL")

    settings = build_dev_settings(database_url, public_url="https://convoca.example")
    # Only the database is replaced, because a new application takes a second to build its routes.
    engine = create_engine(settings)
    app.state.session_factory = create_session_factory(engine)
    factory = Factory(client, app.state.session_factory, settings)
    yield ReleasedDatabase(connection, factory, adapters.ballot_key_store)
    app.state.session_factory = session_factory
    await connection.close()
    await engine.dispose()
    await drop_database(database_url)
