from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.database import SessionFactory, commit_transaction
from convoca.core.logs import log_error_without_message


@dataclass(frozen=True)
class BatchJob:
    """Handles many rows in each transaction."""

    interval_seconds: int
    # Returns a true value if more work may be waiting.
    process_batch: Callable[[AsyncSession], Awaitable[object]]

    async def process_due_work(self, session_factory: SessionFactory) -> None:
        has_more_work = True
        while has_more_work:
            async with session_factory() as session:
                has_more_work = bool(await self.process_batch(session))
                await commit_transaction(session)


@dataclass(frozen=True)
class ItemJob:
    """Handles each item in its own transaction. A failing item waits for the next run."""

    interval_seconds: int
    select_due_ids: Callable[[], Select[UUID]]
    # Must lock the item and check it again, because other workers select the same ids.
    process_item: Callable[[AsyncSession, UUID], Awaitable[None]]

    async def process_due_work(self, session_factory: SessionFactory) -> None:
        async with session_factory() as session:
            item_ids = list(await session.scalars(self.select_due_ids()))
        for item_id in item_ids:
            try:
                async with session_factory() as session:
                    await self.process_item(session, item_id)
                    await commit_transaction(session)
            except Exception as error:
                log_error_without_message(f"Job item item_id={item_id}", error)


Job = BatchJob | ItemJob
