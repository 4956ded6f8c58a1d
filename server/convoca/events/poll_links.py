"""A closed poll has at most one scheduled event. Cancelling that event allows another."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.core.locks import add_row_lock
from convoca.models.events import Event, EventStatus
from convoca.models.polls import Poll, PollStatus
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


async def lock_poll_without_event(
    session: AsyncSession, *, poll_id: UUID, community_id: UUID
) -> None:
    statement = select(Poll.status).filter_by(id=poll_id, community_id=community_id)
    status = await session.scalar(add_row_lock(statement, Poll))
    if status is None:
        raise NotFoundError
    if status is not PollStatus.CLOSED:
        raise ConflictError(ErrorCode.POLL_NOT_CLOSED, f"poll_id={poll_id} has status={status}")

    event_id = await session.scalar(
        select(Event.id).filter_by(poll_id=poll_id, status=EventStatus.SCHEDULED)
    )
    if event_id:
        raise ConflictError(ErrorCode.POLL_HAS_EVENT, f"poll_id={poll_id} has event_id={event_id}")


async def publish_link_change(session: AsyncSession, event: Event) -> None:
    if event.poll_id:
        await publish_event(
            session, RealtimeEventType.POLL_STATUS_CHANGED, event.community_id, event.poll_id
        )
