"""PostgreSQL advisory locks and row locks. Each is held until the transaction ends."""

from enum import IntEnum
from typing import Any, TypeVar, TypeVarTuple
from uuid import UUID

from sqlalchemy import Select, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.errors import NotFoundError

EXCLUSIVE_LOCK = text("SELECT pg_advisory_xact_lock(:scope, :key)")
SHARED_LOCK = text("SELECT pg_advisory_xact_lock_shared(:scope, :key)")

RowT = TypeVar("RowT")
ColumnTs = TypeVarTuple("ColumnTs")


class LockScope(IntEnum):
    MEMBERSHIPS = 1
    FILE_STORE = 2
    POLL = 3
    MODERATION = 4
    CLIENT_ID = 5
    VOTER_ACCOUNTS = 6
    BACKUP = 7
    PINS = 8
    MEETING = 9


async def acquire_lock(
    session: AsyncSession, scope: LockScope, resource_id: UUID, *, shared: bool = False
) -> None:
    # Two ids with the same 32-bit key only wait for each other unnecessarily.
    key = int.from_bytes(resource_id.bytes[:4], signed=True)
    await session.execute(SHARED_LOCK if shared else EXCLUSIVE_LOCK, {"scope": scope, "key": key})


def add_row_lock(
    statement: Select[*ColumnTs], *models: type[Any], skip_locked: bool = False
) -> Select[*ColumnTs]:
    """Lock the selected rows of `models` against other writers, and reload their attributes.

    `key_share=True` is SQLAlchemy's name for FOR NO KEY UPDATE. Unlike FOR UPDATE, it lets other
    transactions insert rows whose foreign key refers to a locked row.
    """
    return statement.with_for_update(
        of=models, key_share=True, skip_locked=skip_locked
    ).execution_options(populate_existing=True)


async def lock_row(session: AsyncSession, model: type[RowT], row_id: UUID) -> RowT | None:
    """Lock and reload a row. Return None if it does not exist, or was deleted during the wait."""
    return await session.scalar(add_row_lock(select(model).filter_by(id=row_id), model))


def add_deletion_lock(statement: Select[*ColumnTs], model: type[Any]) -> Select[*ColumnTs]:
    """Add FOR KEY SHARE, which blocks a deletion of the selected rows but not an update."""
    return statement.with_for_update(of=model, read=True, key_share=True)


async def prevent_deletion(session: AsyncSession, model: type[RowT], row_id: UUID) -> RowT:
    """Keep a row that a write depends on. Raise NotFoundError if it has just been deleted."""
    row = await session.scalar(add_deletion_lock(select(model).filter_by(id=row_id), model))
    if row is None:
        raise NotFoundError
    return row
