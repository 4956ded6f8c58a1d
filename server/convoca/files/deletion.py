"""Rows are deleted in the request's transaction, and their bytes by a job after it commits."""

import logging
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.file_storage import FileStorage
from convoca.core.clock import get_current_time
from convoca.core.locks import LockScope
from convoca.models.files import File, StorageDeletion

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
RETRY_DELAY = timedelta(hours=1)


async def delete_files(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    storage_keys = await session.scalars(
        delete(File).where(*conditions).returning(File.storage_key)
    )
    now = get_current_time()
    session.add_all(StorageDeletion(storage_key=key, due_at=now) for key in storage_keys)


async def suspend_storage_deletions(session: AsyncSession) -> None:
    """Keep all stored bytes until the transaction ends, so that a backup lacks no file."""
    await session.execute(select(func.pg_advisory_xact_lock(LockScope.BACKUP.value, 0)))


async def delete_stored_bytes(session: AsyncSession, *, storage: FileStorage) -> int:
    """Claim and run one batch of due storage deletions. Return their number."""
    backup_lock = func.pg_try_advisory_xact_lock_shared(LockScope.BACKUP.value, 0)
    if not await session.scalar(select(backup_lock)):
        return 0
    result = await session.scalars(
        select(StorageDeletion)
        .where(StorageDeletion.due_at <= get_current_time())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    deletions = result.all()
    for deletion in deletions:
        try:
            await storage.delete(deletion.storage_key)
        except OSError as error:
            logger.error("Deleting storage_key=%s failed: %s", deletion.storage_key, error)
            deletion.due_at = get_current_time() + RETRY_DELAY
        else:
            await session.delete(deletion)
    return len(deletions)
