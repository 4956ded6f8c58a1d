"""Decides which series gets the occurrences of a new recurrence."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.errors import ConflictError, ErrorCode
from convoca.events.access import lock_occurrences
from convoca.events.recurrence import LocalSchedule
from convoca.events.series_schemas import MAX_OCCURRENCE_COUNT, Recurrence
from convoca.models.events import Event, EventSeries, EventStatus

RULE_FIELD_NAMES = {"frequency", "interval", "monthly_pattern", "time_zone"}


async def find_or_create_series(
    session: AsyncSession,
    community_id: UUID,
    recurrence: Recurrence,
    *,
    series_id: UUID | None,
    added_count: int,
) -> EventSeries:
    """Return the series `series_id` if it has the same rule and room for `added_count` dates."""
    fields = {"community_id": community_id, **recurrence.model_dump(include=RULE_FIELD_NAMES)}
    series = await session.scalar(select(EventSeries).filter_by(id=series_id, **fields))
    if series is not None:
        # The count is 0 if the series was deleted during the wait for the lock.
        occurrence_count = len(await lock_occurrences(session, series.id))
        if 0 < occurrence_count <= MAX_OCCURRENCE_COUNT - added_count:
            return series

    series = EventSeries(**fields)
    session.add(series)
    await session.flush()
    return series


async def omit_scheduled_dates(
    session: AsyncSession, series: EventSeries, schedules: list[LocalSchedule]
) -> list[LocalSchedule]:
    """Two organizers can extend `series` by the same dates."""
    statement = select(Event.planned_date).filter_by(
        series_id=series.id, status=EventStatus.SCHEDULED
    )
    scheduled_dates = set(await session.scalars(statement))
    new_schedules = [item for item in schedules if item.start_date not in scheduled_dates]
    if not new_schedules:
        raise ConflictError(
            ErrorCode.ALREADY_HANDLED, f"series_id={series.id} already has every requested date"
        )
    return new_schedules
