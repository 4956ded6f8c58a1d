"""Decides which dates a new recurrence adds, and which series gets them."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.errors import ConflictError, ErrorCode
from convoca.events.access import lock_occurrences
from convoca.events.recurrence import LocalSchedule, get_time_zone
from convoca.events.series_schemas import MAX_OCCURRENCE_COUNT, Recurrence
from convoca.models.events import Event, EventSeries, EventStatus

RULE_FIELD_NAMES = {"frequency", "interval", "monthly_pattern", "time_zone"}


async def lock_series(
    session: AsyncSession, community_id: UUID, series_id: UUID | None
) -> EventSeries | None:
    statement = select(EventSeries).filter_by(id=series_id, community_id=community_id)
    series = await session.scalar(statement)
    if series is None:
        return None
    # There are no occurrences if the series was deleted during the wait for the lock.
    return series if await lock_occurrences(session, series.id) else None


async def list_occurrences(
    session: AsyncSession, community_id: UUID, series_ids: list[UUID | None]
) -> Sequence[Event]:
    statement = select(Event).filter_by(community_id=community_id)
    return (await session.scalars(statement.where(Event.series_id.in_(series_ids)))).all()


def list_used_dates(occurrences: Sequence[Event]) -> set[date | None]:
    """An occurrence that was moved alone uses both its planned date and its start date."""
    return {event.planned_date for event in occurrences} | {
        event.starts_at.astimezone(get_time_zone(event.time_zone, all_day=event.all_day)).date()
        for event in occurrences
    }


def omit_scheduled_dates(
    schedules: list[LocalSchedule], occurrences: Sequence[Event]
) -> list[LocalSchedule]:
    """Two organizers can extend a series by the same dates."""
    scheduled_events = [event for event in occurrences if event.status is EventStatus.SCHEDULED]
    scheduled_dates = list_used_dates(scheduled_events)
    new_schedules = [item for item in schedules if item.start_date not in scheduled_dates]
    if not new_schedules:
        raise ConflictError(ErrorCode.ALREADY_HANDLED, "seriesId already has every requested date")
    return new_schedules


def reuse_or_build_series(
    series: EventSeries | None, community_id: UUID, recurrence: Recurrence, *, total_count: int
) -> EventSeries:
    """Return `series` if it has the same rule. It would then have `total_count` occurrences."""
    rule = recurrence.model_dump(include=RULE_FIELD_NAMES)
    if series is None or any(getattr(series, name) != value for name, value in rule.items()):
        return EventSeries(community_id=community_id, **rule)
    if total_count > MAX_OCCURRENCE_COUNT:
        raise ConflictError(
            ErrorCode.SERIES_LIMIT_EXCEEDED,
            f"series_id={series.id} would have more than {MAX_OCCURRENCE_COUNT} occurrences",
        )
    return series
