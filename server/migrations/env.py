import asyncio

from alembic import context
from sqlalchemy import Connection

from convoca.core.database import create_engine
from convoca.core.settings import DatabaseSettings, exit_on_invalid_settings
from convoca.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    engine = create_engine(DatabaseSettings())
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


if provided_connection := context.config.attributes.get("connection"):
    run_migrations(provided_connection)
else:
    exit_on_invalid_settings(DatabaseSettings)
    asyncio.run(connect_and_run_migrations())
