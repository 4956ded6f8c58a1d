from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.clock import get_current_time
from convoca.realtime.schemas import Envelope, RealtimeEvent, RealtimeEventType

NOTIFY_CHANNEL = "convoca_events"
NOTIFY = select(
    func.pg_notify(NOTIFY_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)
RECORD_AND_NOTIFY = text("""
    INSERT INTO recent_events
        (type, community_id, ref_id, user_id, excluded_user_id, is_for_staff, created_at)
    VALUES (:type, :community_id, :ref_id, :user_id, :excluded_user_id, :is_for_staff, :created_at)
    RETURNING pg_notify(:channel, :payload)
""")
# A row would store the time of an anonymous ballot, and a notification is its own record.
UNRECORDED_TYPES = {
    RealtimeEventType.BALLOT_CHANGED,
    RealtimeEventType.POLL_UPDATED,
    RealtimeEventType.NOTIFICATION_CREATED,
}
STAFF_TYPES = {
    RealtimeEventType.ACKNOWLEDGEMENT_CREATED,
    RealtimeEventType.JOIN_REQUESTS_CHANGED,
    RealtimeEventType.MODERATION_CHANGED,
}


async def publish_event(
    session: AsyncSession,
    event_type: RealtimeEventType,
    community_id: UUID | None,
    ref_id: UUID,
    *,
    user_id: UUID | None = None,
    notified_at: datetime | None = None,
    excluded_user_id: UUID | None = None,
) -> None:
    """Queue an event for all workers. PostgreSQL delivers it only if the transaction commits."""
    event = RealtimeEvent(type=event_type, community_id=community_id, ref_id=ref_id)
    envelope = Envelope(
        event=event, user_id=user_id, notified_at=notified_at, excluded_user_id=excluded_user_id
    )
    if event_type in UNRECORDED_TYPES:
        await session.execute(NOTIFY, {"payloads": [envelope.model_dump_json()]})
        return
    parameters = {
        "channel": NOTIFY_CHANNEL,
        "payload": envelope.model_dump_json(),
        "type": event_type,
        "community_id": community_id,
        "ref_id": ref_id,
        "user_id": user_id,
        "excluded_user_id": excluded_user_id,
        "is_for_staff": event_type in STAFF_TYPES,
        "created_at": get_current_time(),
    }
    await session.execute(RECORD_AND_NOTIFY, parameters)


async def publish_access_change(session: AsyncSession, community_id: UUID, user_id: UUID) -> None:
    """Tell one user that their membership, role or mute in `community_id` has changed."""
    await publish_event(
        session, RealtimeEventType.ACCESS_CHANGED, community_id, community_id, user_id=user_id
    )


async def publish_members_change(session: AsyncSession, community_ids: Iterable[UUID]) -> None:
    for community_id in community_ids:
        await publish_event(session, RealtimeEventType.MEMBERS_CHANGED, community_id, community_id)


async def publish_join_requests_change(session: AsyncSession, community_id: UUID) -> None:
    await publish_event(
        session, RealtimeEventType.JOIN_REQUESTS_CHANGED, community_id, community_id
    )
