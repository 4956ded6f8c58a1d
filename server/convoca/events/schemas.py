from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from convoca.authorization.idempotency import IdempotentRequest
from convoca.authorization.versions import VersionedRequest
from convoca.core.pagination import PageRequest
from convoca.core.schemas import CalendarDate, Instant, RequestModel, ResponseModel, SingleLine
from convoca.models.events import EventStatus, RsvpAnswer
from convoca.texts.schemas import (
    TranslatableDetail,
    TranslatableRequest,
    TranslationRequest,
    TranslationResponse,
)
from convoca.users.schemas import UserSummary

# A calendar date ends last in UTC-12.
LAST_UTC_OFFSET_MINUTES = -720

UtcOffsetMinutes = Annotated[
    int, Field(ge=-840, le=840, description="The viewer's offset. It positions all-day events.")
]


def get_utc_midnight(day: date) -> datetime:
    return datetime.combine(day, time.min, UTC)


class EventTextRequest(RequestModel):
    title: SingleLine = Field(min_length=1, max_length=120)
    location: SingleLine = Field(default="", max_length=200)
    description: str = Field(default="", max_length=5000)


class EventTranslationRequest(EventTextRequest, TranslationRequest):
    """Readers get the original of an empty location or description."""


class EventContent(EventTextRequest, TranslatableRequest[EventTranslationRequest]):
    """A timed event needs startsAt and endsAt. An all-day event needs startDate and endDate."""

    capacity: int | None = Field(default=None, ge=1, le=100_000)
    all_day: bool = False
    starts_at: Instant | None = None
    ends_at: Instant | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = Field(default=None, description="The last day, inclusive.")

    def get_interval(self) -> tuple[datetime, datetime]:
        if self.all_day and self.start_date and self.end_date:
            day_after_end = self.end_date + timedelta(days=1)
            return get_utc_midnight(self.start_date), get_utc_midnight(day_after_end)
        if not self.all_day and self.starts_at and self.ends_at:
            return self.starts_at, self.ends_at
        raise ValueError("allDay=true needs startDate and endDate; otherwise startsAt and endsAt")

    @model_validator(mode="after")
    def require_end_after_start(self) -> Self:
        starts_at, ends_at = self.get_interval()
        if ends_at <= starts_at:
            raise ValueError("endsAt must be after startsAt, and endDate not before startDate")
        return self


class EventCreate(EventContent, IdempotentRequest):
    poll_id: UUID | None = Field(
        default=None, description="A closed poll of the same community that has no scheduled event."
    )


class EventUpdate(EventContent, VersionedRequest):
    pass


class EventListQuery(PageRequest):
    ends_after: Instant | None = Field(default=None, description="Defaults to the current time.")
    starts_before: Instant | None = None
    utc_offset_minutes: UtcOffsetMinutes = 0


class AttendeeQuery(PageRequest):
    answer: RsvpAnswer = RsvpAnswer.GOING


class RsvpRequest(RequestModel):
    answer: RsvpAnswer
    utc_offset_minutes: UtcOffsetMinutes = LAST_UTC_OFFSET_MINUTES


class EventSummary(ResponseModel):
    id: UUID
    version: int
    community_id: UUID
    title: str
    location: str
    status: EventStatus
    all_day: bool
    starts_at: datetime
    ends_at: datetime
    start_date: date | None = Field(description="Set for an all-day event, instead of startsAt.")
    end_date: date | None
    capacity: int | None
    going_count: int
    maybe_count: int
    no_count: int
    my_answer: RsvpAnswer | None


class EventTextResponse(ResponseModel):
    title: str
    location: str
    description: str


class EventTranslation(EventTextResponse, TranslationResponse):
    pass


class EventDetail(EventSummary, TranslatableDetail[EventTextResponse, EventTranslation]):
    description: str
    poll_id: UUID | None = None
    thread_id: UUID
    reply_count: int
    has_ended: bool
    can_manage: bool
    first_attendees: list[UserSummary]


class CalendarFeedResponse(ResponseModel):
    url: str | None
