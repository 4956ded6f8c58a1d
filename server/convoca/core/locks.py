"""PostgreSQL advisory locks. Each is held until the transaction ends."""

from enum import IntEnum
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

EXCLUSIVE_LOCK = text("SELECT pg_advisory_xact_lock(:scope, :key)")
SHARED_LOCK = text("SELECT pg_advisory_xact_lock_shared(:scope, :key)")


class LockScope(IntEnum):
    MEMBERSHIPS = 1
    FILE_STORE = 2
    POLL = 3
    MODERATION_TARGET = 4
    CLIENT_ID = 5


async def acquire_lock(
    session: AsyncSession, scope: LockScope, resource_id: UUID, *, shared: bool = False
) -> None:
    # Two ids with the same 32-bit key only wait for each other unnecessarily.
    key = int.from_bytes(resource_id.bytes[:4], signed=True)
    await session.execute(SHARED_LOCK if shared else EXCLUSIVE_LOCK, {"scope": scope, "key": key})
