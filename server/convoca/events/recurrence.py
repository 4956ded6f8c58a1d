"""Date arithmetic of a series. It uses local times, so 19:00 stays 19:00 across a clock change."""

import heapq
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import count, islice, takewhile
from zoneinfo import ZoneInfo

from dateutil import rrule
from dateutil.relativedelta import relativedelta
from dateutil.tz import resolve_imaginary

from convoca.core.clock import get_current_time
from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.events.series_schemas import MAX_OCCURRENCE_COUNT, Recurrence
from convoca.models.events import EventSeries, Frequency, MonthlyPattern


@dataclass(frozen=True)
class LocalSchedule:
    start_date: date
    start_time: time
    duration: timedelta
    all_day: bool


def get_time_zone(name: str, *, all_day: bool) -> ZoneInfo:
    return ZoneInfo("UTC" if all_day else name)


def convert_to_local_schedule(
    interval: tuple[datetime, datetime], time_zone: str, *, all_day: bool
) -> LocalSchedule:
    starts_at, ends_at = interval
    zone = get_time_zone(time_zone, all_day=all_day)
    start, end = starts_at.astimezone(zone), ends_at.astimezone(zone)
    # Within a repeated hour, the local end time can precede the local start time.
    duration = end - start if end > start else ends_at - starts_at
    return LocalSchedule(start.date(), start.time(), duration, all_day)


def build_schedule_fields(schedule: LocalSchedule, time_zone: str) -> dict[str, object]:
    """Return the schedule fields of `EventContent`. A skipped local time moves on by the gap."""
    zone = get_time_zone(time_zone, all_day=schedule.all_day)
    start = resolve_imaginary(datetime.combine(schedule.start_date, schedule.start_time, zone))
    end = start + schedule.duration
    return {
        "all_day": schedule.all_day,
        "starts_at": start.astimezone(UTC),
        "ends_at": end.astimezone(UTC),
        "start_date": start.date(),
        "end_date": end.date() - timedelta(days=1),
    }


def build_monthly_offset(pattern: MonthlyPattern, reference_date: date) -> relativedelta:
    """Return the offset that moves any date to its month's counterpart of `reference_date`."""
    if pattern is MonthlyPattern.DATE:
        return relativedelta(day=reference_date.day)
    weekday = rrule.weekday(reference_date.weekday())
    week_number = (reference_date.day + 6) // 7
    is_last_week = (reference_date + timedelta(weeks=1)).month != reference_date.month
    if week_number == 5 or (is_last_week and pattern is MonthlyPattern.LAST_WEEKDAY):
        return relativedelta(day=31, weekday=weekday(-1))
    return relativedelta(day=1, weekday=weekday(week_number))


def list_rule_dates(recurrence: Recurrence, start_date: date) -> list[date]:
    """List the dates from `start_date` to `recurrence.until`, the excluded ones too."""
    if recurrence.frequency is Frequency.WEEKLY:
        rule = rrule.rrule(
            rrule.WEEKLY,
            dtstart=start_date,
            interval=recurrence.interval,
            # Weeks count from start_date, because calendars differ on the first day of a week.
            wkst=start_date.weekday(),
            byweekday=[weekday - 1 for weekday in recurrence.weekdays] or None,
        )
        candidates = [start.date() for start in islice(rule, MAX_OCCURRENCE_COUNT + 1)]
    else:
        offset = build_monthly_offset(recurrence.monthly_pattern, start_date)
        candidates = [
            start_date + relativedelta(months=index * recurrence.interval) + offset
            for index in range(MAX_OCCURRENCE_COUNT + 1)
        ]

    dates = [candidate for candidate in candidates if candidate <= recurrence.until]
    if len(dates) > MAX_OCCURRENCE_COUNT:
        raise InvalidInputError(
            ErrorCode.TOO_MANY_OCCURRENCES,
            f"recurrence has more than {MAX_OCCURRENCE_COUNT} occurrences",
        )
    return dates


def list_occurrence_dates(recurrence: Recurrence, start_date: date) -> list[date]:
    dates = sorted(set(list_rule_dates(recurrence, start_date)) - recurrence.excluded_dates)
    if not dates:
        raise InvalidInputError(
            ErrorCode.NO_OCCURRENCES, f"recurrence has no occurrence by until={recurrence.until}"
        )
    return dates


def convert_recurrence(recurrence: Recurrence, time_zone: str, offset: timedelta) -> Recurrence:
    """Express `recurrence` in `time_zone`, where its start date is later by `offset`."""
    return recurrence.model_copy(
        update={
            "time_zone": time_zone,
            "weekdays": {(weekday - 1 + offset.days) % 7 + 1 for weekday in recurrence.weekdays},
            "until": recurrence.until + offset,
            "excluded_dates": {day + offset for day in recurrence.excluded_dates},
        }
    )


def list_reference_dates(recurrence: Recurrence, start_date: date) -> list[date]:
    first_week = recurrence.model_copy(update={"until": start_date + timedelta(days=6)})
    return list_rule_dates(first_week, start_date)


def add_intervals(series: EventSeries, day: date, interval_count: int) -> date:
    if series.frequency is Frequency.WEEKLY:
        return day + timedelta(weeks=interval_count * series.interval)
    month_offset = relativedelta(months=interval_count * series.interval)
    return day + month_offset + build_monthly_offset(series.monthly_pattern, day)


def iterate_series_dates(series: EventSeries) -> Iterator[date]:
    def repeat_date(reference_date: date) -> Iterator[date]:
        return (add_intervals(series, reference_date, index) for index in count())

    yield from heapq.merge(*map(repeat_date, series.reference_dates))


def find_extension_date(series: EventSeries, last_date: date) -> date:
    today = get_current_time().astimezone(ZoneInfo(series.time_zone)).date()
    return next(day for day in iterate_series_dates(series) if day > max(last_date, today))


def preserves_rule(series: EventSeries, start_date: date) -> bool:
    """Whether a recurrence that starts on `start_date` continues on the dates of `series`."""
    if series.frequency is Frequency.WEEKLY:
        day_count = 7 * series.interval
        return all((day - start_date).days % day_count < 7 for day in series.reference_dates)
    offset = build_monthly_offset(series.monthly_pattern, series.reference_dates[0])
    return build_monthly_offset(series.monthly_pattern, start_date) == offset


def list_preceding_dates(series: EventSeries, extension_date: date) -> list[date]:
    """List the dates before `extension_date`, from the latest start that preserves the rule."""
    dates = list(takewhile(lambda day: day <= extension_date, iterate_series_dates(series)))
    start_dates = (day for day in reversed(dates) if preserves_rule(series, day))
    start_date = next(start_dates, extension_date)
    return [day for day in dates if start_date <= day < extension_date]
