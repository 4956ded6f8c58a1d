from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import select_subtree_ids
from convoca.models.meetings import Meeting, MeetingStatus, Participant
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


async def publish_electorate_change(session: AsyncSession, community_id: UUID) -> None:
    """Send new counts for each meeting, in or below `community_id`, whose meter members see."""
    has_check_in = exists().where(Participant.meeting_id == Meeting.id, Participant.is_present)
    meetings = await session.execute(
        select(Meeting.id, Meeting.community_id).where(
            Meeting.community_id.in_(select_subtree_ids(community_id)),
            Meeting.ended_at.is_(None),
            (Meeting.status == MeetingStatus.IN_PROGRESS) | has_check_in,
        )
    )
    for meeting in meetings:
        await publish_event(
            session, RealtimeEventType.ATTENDANCE_CHANGED, meeting.community_id, meeting.id
        )
