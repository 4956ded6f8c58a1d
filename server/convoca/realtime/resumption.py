"""Finds the events that a connecting client may have missed, so that it need not refetch all."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, func, literal, null, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import (
    COMMUNITY_IDS_PARAMETER,
    ID_ARRAY,
    VIEWER_ID_PARAMETER,
    match_ids,
)
from convoca.core.clock import get_current_time
from convoca.models.communities import Community, Role
from convoca.models.notifications import Notification
from convoca.models.realtime import RecentEvent
from convoca.realtime.schemas import Envelope, RealtimeEvent, RealtimeEventType

RETENTION_PERIOD = timedelta(hours=1)
MAX_DATA_AGE = timedelta(minutes=55)
# An event's time precedes its commit and its delivery. Receiving one twice is harmless.
DELIVERY_MARGIN = timedelta(seconds=30)
# Above this, a refetch of everything costs less than loading the data of each event.
MAX_REPLAYED_EVENT_COUNT = 20

MODERATED_IDS_PARAMETER = bindparam("moderated_ids", type_=ID_ARRAY)
RECENT_EVENTS = select(
    RecentEvent.created_at,
    RecentEvent.type,
    RecentEvent.community_id,
    RecentEvent.ref_id,
    RecentEvent.user_id,
    RecentEvent.excluded_user_id,
).where(RecentEvent.created_at > bindparam("since"))
RECENT_BROADCASTS = RECENT_EVENTS.where(RecentEvent.user_id.is_(None))
IS_MODERATED = or_(
    *(
        match_ids(column, MODERATED_IDS_PARAMETER)
        for column in (Community.id, Community.parent_id, Community.root_id)
    )
)
# Its event carries the unread count, which includes the earlier notifications.
LATEST_NOTIFICATION = (
    select(
        Notification.created_at,
        literal(RealtimeEventType.NOTIFICATION_CREATED.value),
        Notification.community_id,
        Notification.ref_id,
        Notification.user_id,
        null(),
    )
    .where(Notification.user_id == VIEWER_ID_PARAMETER)
    .where(Notification.created_at > bindparam("since"))
    .order_by(Notification.created_at.desc())
    .limit(1)
)
CREATED_AT, *ENVELOPE_COLUMNS = (
    union_all(
        RECENT_EVENTS.where(RecentEvent.user_id == VIEWER_ID_PARAMETER),
        RECENT_BROADCASTS.where(
            match_ids(RecentEvent.community_id, COMMUNITY_IDS_PARAMETER), ~RecentEvent.is_for_staff
        ),
        RECENT_BROADCASTS.where(RecentEvent.community_id == Community.id, IS_MODERATED),
        LATEST_NOTIFICATION,
    )
    .subquery()
    .columns
)
# Prebuilt, because every client runs it after a restart, and building it costs more than that.
MISSED_EVENTS = (
    select(*ENVELOPE_COLUMNS)
    .group_by(*ENVELOPE_COLUMNS)
    .order_by(func.max(CREATED_AT))
    .limit(MAX_REPLAYED_EVENT_COUNT + 1)
)


def find_sync_time(data_age_seconds: float | None) -> datetime | None:
    """Return when the client was last current, unless the events since then may be deleted."""
    if data_age_seconds is None or not 0 <= data_age_seconds < MAX_DATA_AGE.total_seconds():
        return None
    return get_current_time() - timedelta(seconds=data_age_seconds)


async def find_missed_envelopes(
    session: AsyncSession, actor: Actor, sync_time: datetime | None
) -> list[Envelope] | None:
    """Return None if the client must refetch everything. The hub checks the permissions."""
    if sync_time is None:
        return None

    parameters = {
        "since": sync_time - DELIVERY_MARGIN,
        "viewer_id": actor.id,
        "community_ids": actor.community_ids,
        "moderated_ids": [
            community_id
            for community_id in actor.community_ids
            if actor.has_role(community_id, Role.MODERATOR)
        ],
    }
    rows = (await session.execute(MISSED_EVENTS, parameters)).all()
    if len(rows) > MAX_REPLAYED_EVENT_COUNT:
        return None
    return [
        Envelope(
            event=RealtimeEvent(type=row.type, community_id=row.community_id, ref_id=row.ref_id),
            user_id=row.user_id,
            excluded_user_id=row.excluded_user_id,
        )
        for row in rows
    ]


async def delete_old_events(session: AsyncSession) -> None:
    await session.execute(
        delete(RecentEvent).where(RecentEvent.created_at < get_current_time() - RETENTION_PERIOD)
    )
