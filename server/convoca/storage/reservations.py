"""An upload schedules the deletion of its bytes first, and cancels it when it adds their row."""

from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.file_storage import FileStorage
from convoca.core.clock import get_current_time
from convoca.models.files import StorageDeletion

ABANDONED_UPLOAD_LIFETIME = timedelta(days=1)


def reserve_storage_key(session: AsyncSession) -> str:
    due_at = get_current_time() + ABANDONED_UPLOAD_LIFETIME
    deletion = StorageDeletion(storage_key=uuid4().hex, due_at=due_at)
    session.add(deletion)
    return deletion.storage_key


async def keep_stored_bytes(session: AsyncSession, *storage_keys: str) -> None:
    await session.execute(
        delete(StorageDeletion).where(StorageDeletion.storage_key.in_(storage_keys))
    )


async def discard_stored_bytes(storage: FileStorage, *storage_keys: str) -> None:
    # After a failure here, the job still runs the deletion that `reserve_storage_key` scheduled.
    with suppress(OSError):
        for storage_key in storage_keys:
            await storage.delete(storage_key)
