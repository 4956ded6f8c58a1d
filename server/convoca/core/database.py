from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from convoca.core.settings import DatabaseSettings
from convoca.core.transaction_queue import TransactionQueue

SessionFactory = async_sessionmaker[AsyncSession]


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    # asyncpg parses the URL itself, so libpq parameters such as sslmode work unchanged.
    return create_async_engine(
        "postgresql+asyncpg://",
        # JIT compilation takes longer than any of these queries runs.
        connect_args={"dsn": settings.database_url, "server_settings": {"jit": "off"}},
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


async def begin_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    queue: TransactionQueue = request.app.state.transaction_queue
    async with (
        queue.acquire_slot(is_read=request.method == "GET"),
        request.app.state.session_factory() as session,
    ):
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so a failed commit cannot return 200.
DatabaseSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
