from datetime import date
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from convoca.core.schemas import CalendarDate, RequestModel, ResponseModel, TimeZoneName
from convoca.models.events import Frequency, MonthlyPattern

MAX_OCCURRENCE_COUNT = 120


class SeriesScope(StrEnum):
    """Whether a request applies to one event, or also to the later occurrences of its series.

    `batch` limits the later occurrences to those that were created together with the event.
    """

    THIS = auto()
    FOLLOWING = auto()
    BATCH = auto()


class Recurrence(RequestModel):
    frequency: Frequency
    interval: int = Field(default=1, ge=1, le=52, description="In weeks or months.")
    weekdays: set[Annotated[int, Field(ge=1, le=7)]] = Field(
        default_factory=set, description="Monday is 1. Defaults to the weekday of the start."
    )
    monthly_pattern: MonthlyPattern = Field(
        default=MonthlyPattern.DATE,
        description="What each month shares with the start. A month without that date uses its "
        "last day, and a fifth weekday counts as the last.",
    )
    until: CalendarDate = Field(description="Inclusive, in timeZone.")
    time_zone: TimeZoneName
    excluded_dates: set[CalendarDate] = Field(default_factory=set, max_length=MAX_OCCURRENCE_COUNT)


class RecurrencePreviewRequest(RequestModel):
    start_date: CalendarDate
    recurrence: Recurrence


class RecurrencePreview(ResponseModel):
    dates: list[date] = Field(description="Includes those in excludedDates.")


class SeriesSummary(ResponseModel):
    id: UUID
    frequency: Frequency
    interval: int
    weekdays: list[int] = Field(description="Monday is 1.")
    monthly_pattern: MonthlyPattern
    last_date: date | None = Field(description="Of the last occurrence that is not cancelled.")
    extension_date: date = Field(description="The first future date that would continue it.")
    preceding_dates: list[date] = Field(
        description="Set if a start on extensionDate would change the rule, as 30 April changes "
        "day 31. An extension then starts on the first of these dates, and excludes them."
    )
