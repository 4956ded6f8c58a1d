"""An anonymous poll has a key from its first ballot until its close or cancellation commits."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import KEY_SIZE_BYTES, BallotKeyStore
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.locks import LockScope, acquire_lock
from convoca.models.polls import Poll, PollStatus

logger = logging.getLogger(__name__)


class BallotKeyMissingError(ConflictError):
    def __init__(self, poll_id: UUID) -> None:
        super().__init__(
            ErrorCode.BALLOT_KEY_MISSING,
            f"BALLOT_KEY_DIRECTORY has no valid key for poll_id={poll_id}; "
            f"restore it, or run `python -m convoca.cli cancel-poll {poll_id}`",
        )


async def get_key(key_store: BallotKeyStore, poll_id: UUID) -> bytes:
    # In a thread, this read of 32 bytes would wait for the GIL after each system call.
    key = key_store.find_key(poll_id)
    if key is None or len(key) != KEY_SIZE_BYTES:
        logger.error("BALLOT_KEY_DIRECTORY has no valid key for poll_id=%s", poll_id)
        raise BallotKeyMissingError(poll_id)
    return key


async def create_or_get_key(key_store: BallotKeyStore, poll: Poll) -> bytes:
    # After the first ballot, a new key would conceal that the earlier ballots are unreadable.
    if poll.ballot_count > 0:
        return await get_key(key_store, poll.id)
    return await asyncio.to_thread(key_store.create_key, poll.id)


def select_active_poll_ids() -> Select[UUID]:
    return select(Poll.id).where(Poll.status.in_([PollStatus.DRAFT, PollStatus.OPEN]))


def select_poll_ids_with_unused_key(key_store: BallotKeyStore) -> Select[UUID]:
    poll_id = func.unnest(
        literal(list(key_store.list_poll_ids()), ARRAY(Uuid)), type_=Uuid
    ).column_valued()
    return select(poll_id).where(poll_id.not_in(select_active_poll_ids()))


async def destroy_key_if_unused(
    session: AsyncSession, poll_id: UUID, *, key_store: BallotKeyStore
) -> None:
    """Destroy the key of an ended or deleted poll. `session` must have no uncommitted change."""
    await acquire_lock(session, LockScope.POLL, poll_id)
    if await session.scalar(select_active_poll_ids().where(Poll.id == poll_id)) is None:
        await asyncio.to_thread(key_store.destroy_key, poll_id)
