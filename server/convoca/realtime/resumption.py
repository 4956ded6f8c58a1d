"""Tells a connecting client whether it has missed an event, so that most need no refetch."""

from datetime import datetime, timedelta

from sqlalchemy import Select, delete, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.core.clock import get_current_time
from convoca.models.communities import Community, Role
from convoca.models.notifications import Notification
from convoca.models.realtime import RecentEvent

RETENTION_PERIOD = timedelta(hours=1)
# An event's time precedes its commit and its delivery.
DELIVERY_MARGIN = timedelta(seconds=30)


def select_has_events(actor: Actor, since: datetime) -> Select[bool]:
    recent_event = exists().where(RecentEvent.created_at > since)
    conditions = [
        recent_event.where(RecentEvent.user_id == actor.id),
        recent_event.where(
            match_ids(RecentEvent.community_id, actor.community_ids), ~RecentEvent.is_for_staff
        ),
        exists().where(Notification.user_id == actor.id, Notification.created_at > since),
    ]
    moderated_ids = [
        community_id
        for community_id in actor.community_ids
        if actor.has_role(community_id, Role.MODERATOR)
    ]
    if moderated_ids:
        lineage_columns = (Community.id, Community.parent_id, Community.root_id)
        is_moderated = or_(*(match_ids(column, moderated_ids) for column in lineage_columns))
        conditions.append(
            recent_event.where(RecentEvent.community_id == Community.id, is_moderated)
        )
    return select(or_(*conditions))


async def has_missed_events(
    session: AsyncSession, actor: Actor, data_age_seconds: float | None
) -> bool:
    max_age_seconds = (RETENTION_PERIOD - DELIVERY_MARGIN).total_seconds()
    if data_age_seconds is None or not 0 <= data_age_seconds < max_age_seconds:
        return True
    since = get_current_time() - timedelta(seconds=data_age_seconds) - DELIVERY_MARGIN
    return (await session.execute(select_has_events(actor, since))).scalar_one()


async def delete_old_events(session: AsyncSession) -> None:
    await session.execute(
        delete(RecentEvent).where(RecentEvent.created_at < get_current_time() - RETENTION_PERIOD)
    )
