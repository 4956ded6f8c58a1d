import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import unquote, urlsplit

from asyncpg import PostgresError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.database import create_engine, create_session_factory
from convoca.core.settings import DatabaseSettings
from convoca.operations.errors import CommandError


@asynccontextmanager
async def open_session(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    engine = create_engine(settings)
    try:
        async with create_session_factory(engine)() as session:
            await connect_session(session)
            yield session
    except DBAPIError as error:
        raise CommandError(f"DATABASE_URL: {error.orig}") from error
    finally:
        await engine.dispose()


async def connect_session(session: AsyncSession) -> None:
    try:
        await session.connection()
    except (OSError, PostgresError) as error:
        raise CommandError(f"DATABASE_URL: cannot connect: {error!r}") from error


async def run_client_program(settings: DatabaseSettings, program: str, *arguments: str) -> None:
    """Run pg_dump or pg_restore. The password is not an argument, which other users can list."""
    database_url, environment = settings.database_url, os.environ.copy()
    if password := urlsplit(database_url).password:
        database_url = database_url.replace(f":{password}@", "@", 1)
        environment["PGPASSWORD"] = unquote(password)
    try:
        process = await asyncio.create_subprocess_exec(
            program,
            "--no-password",
            f"--dbname={database_url}",
            *arguments,
            env=environment,
            stderr=asyncio.subprocess.PIPE,
        )
    except FileNotFoundError as error:
        raise CommandError(f"{program} is not on PATH; install the PostgreSQL client") from error
    _, error_output = await process.communicate()
    if process.returncode != 0:
        raise CommandError(error_output.decode(errors="replace").strip())
