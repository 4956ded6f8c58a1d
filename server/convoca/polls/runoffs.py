"""A closed poll has at most one runoff. Cancelling that runoff allows another."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.models.polls import Poll, PollStatus
from convoca.polls.lifecycle import lock_poll, require_status


async def find_runoff_id(session: AsyncSession, poll_id: UUID) -> UUID | None:
    return await session.scalar(
        select(Poll.id).where(Poll.tied_poll_id == poll_id, Poll.status != PollStatus.CANCELLED)
    )


async def lock_poll_without_runoff(
    session: AsyncSession, *, poll_id: UUID, community_id: UUID
) -> None:
    poll = await lock_poll(session, poll_id)
    if poll is None or poll.community_id != community_id:
        raise NotFoundError
    require_status(poll, PollStatus.CLOSED)
    if runoff_id := await find_runoff_id(session, poll_id):
        raise ConflictError(
            ErrorCode.POLL_HAS_RUNOFF, f"poll_id={poll_id} has runoff_id={runoff_id}"
        )
