"""PostgreSQL advisory locks and row locks. Each is held until the transaction ends."""

from enum import IntEnum
from typing import Any, TypeVar, TypeVarTuple
from uuid import UUID

from sqlalchemy import Integer, Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.errors import NotFoundError

LOCK_ARGUMENTS = (bindparam("scope", type_=Integer), bindparam("key", type_=Integer))
EXCLUSIVE_LOCK = select(func.pg_advisory_xact_lock(*LOCK_ARGUMENTS))
SHARED_LOCK = select(func.pg_advisory_xact_lock_shared(*LOCK_ARGUMENTS))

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


def build_lock_parameters(scope: LockScope, resource_id: UUID) -> dict[str, int]:
    # Two ids with the same 32-bit key only wait for each other unnecessarily.
    return {"scope": scope, "key": int.from_bytes(resource_id.bytes[:4], signed=True)}


async def acquire_lock(
    session: AsyncSession, scope: LockScope, resource_id: UUID, *, shared: bool = False
) -> None:
    statement = SHARED_LOCK if shared else EXCLUSIVE_LOCK
    await session.execute(statement, build_lock_parameters(scope, resource_id))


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
