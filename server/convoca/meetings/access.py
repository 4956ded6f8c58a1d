"""Check-ins take the meeting's lock shared. Every other change takes it exclusively."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import get_content, require_role
from convoca.core.database import count_rows
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.core.locks import LockScope, acquire_lock, add_deletion_lock
from convoca.models.communities import Role
from convoca.models.meetings import Meeting, MeetingStatus
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType

ACTIVE_STATUSES = (MeetingStatus.PLANNED, MeetingStatus.IN_PROGRESS)
STATUS_ERROR_CODES = {
    MeetingStatus.PLANNED: ErrorCode.MEETING_NOT_STARTED,
    MeetingStatus.IN_PROGRESS: ErrorCode.MEETING_IN_PROGRESS,
    MeetingStatus.ENDED: ErrorCode.MEETING_ENDED,
    MeetingStatus.FINAL: ErrorCode.MINUTES_FINAL,
}


def require_meeting_status(meeting: Meeting, *allowed_statuses: MeetingStatus) -> None:
    if meeting.status not in allowed_statuses:
        raise ConflictError(
            STATUS_ERROR_CODES[meeting.status],
            f"meeting_id={meeting.id} has status={meeting.status}",
        )


async def get_meeting_with_role(
    session: AsyncSession, actor: Actor, meeting_id: UUID, role: Role
) -> Meeting:
    meeting = await get_content(session, actor, Meeting, meeting_id)
    require_role(actor, meeting.community_id, role)
    return meeting


async def lock_meeting(
    session: AsyncSession,
    actor: Actor,
    meeting_id: UUID,
    *allowed_statuses: MeetingStatus,
    role: Role = Role.ORGANIZER,
    shared: bool = False,
) -> Meeting:
    await get_meeting_with_role(session, actor, meeting_id, role)
    await acquire_lock(session, LockScope.MEETING, meeting_id, shared=shared)
    statement = add_deletion_lock(select(Meeting).filter_by(id=meeting_id), Meeting)
    meeting = await session.scalar(statement.execution_options(populate_existing=True))
    if meeting is None:
        raise NotFoundError
    require_meeting_status(meeting, *allowed_statuses)
    return meeting


async def require_row_count_below(
    session: AsyncSession, condition: ColumnElement[bool], max_count: int
) -> None:
    if await count_rows(session, select(1).where(condition)) >= max_count:
        raise ConflictError(ErrorCode.MEETING_LIMIT_REACHED, f"the limit is max_count={max_count}")


async def publish_meeting_event(
    session: AsyncSession, meeting: Meeting, event_type: RealtimeEventType
) -> None:
    await publish_event(session, event_type, meeting.community_id, meeting.id)


async def publish_attendance_change(
    session: AsyncSession, meeting: Meeting, account_ids: Iterable[UUID | None]
) -> None:
    """Send everyone the counts. Only `account_ids` refetch, to see their own participation."""
    await publish_meeting_event(session, meeting, RealtimeEventType.ATTENDANCE_CHANGED)
    for account_id in set(filter(None, account_ids)):
        await publish_event(
            session,
            RealtimeEventType.PARTICIPATION_CHANGED,
            meeting.community_id,
            meeting.id,
            user_id=account_id,
        )
