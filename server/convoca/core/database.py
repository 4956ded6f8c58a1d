from collections.abc import AsyncIterator, Awaitable, Callable
from typing import Annotated, TypeVar, TypeVarTuple
from uuid import UUID

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from starlette.requests import ClientDisconnect

from convoca.core.errors import NotFoundError
from convoca.core.logs import log_error_without_message
from convoca.core.settings import DatabaseSettings
from convoca.core.transaction_queue import TransactionQueue

RowT = TypeVar("RowT")
ColumnTs = TypeVarTuple("ColumnTs")
SessionFactory = async_sessionmaker[AsyncSession]
AFTER_COMMIT_INFO_KEY = "after_commit_callbacks"
# Requests leave these free for socket events, deliveries, jobs and the health check.
RESERVED_CONNECTION_COUNT = 3


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    # asyncpg parses the URL itself, so libpq parameters such as sslmode work unchanged.
    return create_async_engine(
        "postgresql+asyncpg://",
        # JIT compilation takes longer than any of these queries runs.
        connect_args={"dsn": settings.database_url, "server_settings": {"jit": "off"}},
        pool_size=settings.database_pool_size + RESERVED_CONNECTION_COUNT,
        max_overflow=0,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


async def get_deletable_row(session: AsyncSession, model: type[RowT], row_id: UUID) -> RowT:
    """Load a row that another request can delete after this one has learned its id."""
    row = await session.get(model, row_id)
    if row is None:
        raise NotFoundError
    return row


async def count_rows(session: AsyncSession, statement: Select[*ColumnTs]) -> int:
    result = await session.execute(select(func.count()).select_from(statement.subquery()))
    return result.scalar_one()


def call_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[None]]) -> None:
    """Schedule an effect outside the database. A job must repeat it after a failure or crash."""
    session.info.setdefault(AFTER_COMMIT_INFO_KEY, []).append(callback)


async def commit_transaction(session: AsyncSession) -> None:
    await session.commit()
    for callback in session.info.pop(AFTER_COMMIT_INFO_KEY, []):
        try:
            await callback()
        except Exception as error:
            log_error_without_message("After-commit callback", error)


async def begin_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    queue: TransactionQueue = request.app.state.transaction_queue
    is_read = request.method == "GET"
    async with (
        queue.acquire_slot(is_read=is_read),
        request.app.state.session_factory() as session,
    ):
        if is_read and await request.is_disconnected():
            raise ClientDisconnect
        yield session
        await commit_transaction(session)


# scope="function" commits before the response is sent, so a failed commit cannot return 200.
DatabaseSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
