from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_membership
from convoca.authorization.permissions import get_content, require_membership, require_role
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.core.locks import add_row_lock
from convoca.events.queries import has_ended, require_scheduled
from convoca.events.schemas import LAST_UTC_OFFSET_MINUTES
from convoca.events.series_schemas import SeriesScope
from convoca.models.communities import Membership, Role
from convoca.models.events import Event


def has_started(event: Event) -> bool:
    if event.all_day:
        return event.starts_at.replace(tzinfo=ZoneInfo(event.time_zone)) <= get_current_time()
    return event.starts_at <= get_current_time()


def require_not_started(event: Event) -> None:
    if has_started(event):
        raise ConflictError(ErrorCode.EVENT_STARTED, f"event_id={event.id} has started")


def require_not_ended(event: Event, utc_offset_minutes: int = LAST_UTC_OFFSET_MINUTES) -> None:
    if has_ended(event, utc_offset_minutes):
        raise ConflictError(ErrorCode.EVENT_ENDED, f"event_id={event.id} has ended")


async def lock_answerable_event(
    session: AsyncSession,
    actor: Actor,
    event_id: UUID,
    utc_offset_minutes: int = LAST_UTC_OFFSET_MINUTES,
) -> Event:
    # Without the membership lock, a concurrent removal would miss this answer and never free it.
    # The rows are locked in the same order as in a removal: the membership, then the event.
    statement = (
        select(Event)
        .join(Membership, match_membership(actor.id, Event.community_id))
        .where(Event.id == event_id)
    )
    event = await session.scalar(add_row_lock(statement, Membership, Event))
    if event is None:
        raise NotFoundError
    require_membership(actor, event.community_id)
    require_scheduled(event)
    require_not_ended(event, utc_offset_minutes)
    return event


async def get_managed_event(
    session: AsyncSession, actor: Actor, event_id: UUID, *, for_update: bool = False
) -> Event:
    event = await get_content(session, actor, Event, event_id, for_update=for_update)
    require_role(actor, event.community_id, Role.ORGANIZER)
    return event


async def lock_occurrences(session: AsyncSession, series_id: UUID) -> Sequence[Event]:
    # Ordered by id as in a removal, so that the two cannot deadlock.
    statement = select(Event).filter_by(series_id=series_id).order_by(Event.id)
    return (await session.scalars(add_row_lock(statement, Event))).all()


async def lock_managed_events(
    session: AsyncSession, actor: Actor, event_id: UUID, scope: SeriesScope
) -> list[Event]:
    """Lock the events in `scope`, and return them by start, with `event_id` first."""
    event = await get_managed_event(session, actor, event_id)
    if event.series_id is None or scope is SeriesScope.THIS:
        await get_managed_event(session, actor, event_id, for_update=True)
        if event.series_id:
            require_not_ended(event)
        return [event]

    occurrences = await lock_occurrences(session, event.series_id)
    if event not in occurrences:
        raise NotFoundError
    require_not_started(event)
    if scope is SeriesScope.BATCH:
        occurrences = [other for other in occurrences if other.extension_id == event.extension_id]
    following_events = [other for other in occurrences if other.starts_at > event.starts_at]
    return [event, *sorted(following_events, key=lambda other: other.starts_at)]
