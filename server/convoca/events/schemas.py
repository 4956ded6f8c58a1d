from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from convoca.authorization.idempotency import IdempotentRequest
from convoca.authorization.versions import VersionedRequest
from convoca.core.pagination import PageRequest
from convoca.core.schemas import (
    CalendarDate,
    Instant,
    RequestModel,
    ResponseModel,
    SingleLine,
    TimeZoneName,
)
from convoca.events.series_schemas import MAX_OCCURRENCE_COUNT, Recurrence, SeriesSummary
from convoca.files.attachments import MAX_ATTACHMENT_COUNT
from convoca.files.schemas import FileMetadata
from convoca.images.covers import Cover, CoverRequest
from convoca.models.events import LAST_TIME_ZONE, EventStatus, RsvpAnswer
from convoca.models.meetings import MeetingStatus
from convoca.texts.schemas import (
    TranslatableDetail,
    TranslatableRequest,
    TranslationRequest,
    TranslationResponse,
)
from convoca.users.schemas import UserSummary

# A calendar date ends last in UTC-12.
LAST_UTC_OFFSET_MINUTES = -720
MAX_GUEST_COUNT = 20

RequestedAnswer = Literal[RsvpAnswer.GOING, RsvpAnswer.MAYBE, RsvpAnswer.NO]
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


class TaskRequest(RequestModel):
    id: UUID = Field(default_factory=uuid4, description="An edit keeps the sign-ups of this id.")
    title: SingleLine = Field(min_length=1, max_length=80)
    slot_count: int = Field(default=1, ge=1, le=50)


class EventContent(EventTextRequest, TranslatableRequest[EventTranslationRequest]):
    """A timed event needs startsAt and endsAt. An all-day event needs startDate and endDate."""

    capacity: int | None = Field(default=None, ge=1, le=100_000)
    max_guests_per_member: int | None = Field(
        default=None, ge=0, le=MAX_GUEST_COUNT, description="If omitted, an edit keeps the limit."
    )
    tasks: list[TaskRequest] | None = Field(
        default=None, max_length=20, description="If omitted, an edit keeps the tasks."
    )
    attachment_ids: set[UUID] = Field(default_factory=set, max_length=MAX_ATTACHMENT_COUNT)
    cover: CoverRequest | None = Field(
        default=None, description="If omitted, an edit keeps the cover."
    )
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

    @model_validator(mode="after")
    def require_distinct_task_ids(self) -> Self:
        if self.tasks and len({task.id for task in self.tasks}) < len(self.tasks):
            raise ValueError("tasks must have distinct ids")
        return self


class EventCreate(EventContent, IdempotentRequest):
    time_zone: TimeZoneName = Field(
        default=LAST_TIME_ZONE,
        description="An all-day event starts at its midnight. A series uses recurrence.timeZone.",
    )
    recurrence: Recurrence | None = Field(
        default=None, description="Creates a series, whose first occurrence gets the id."
    )
    series_id: UUID | None = Field(
        default=None,
        description=f"The series to extend, to at most {MAX_OCCURRENCE_COUNT} occurrences. Its "
        "scheduled dates are omitted. Another frequency, interval or monthlyPattern forms a new "
        "series.",
    )
    poll_id: UUID | None = Field(
        default=None, description="A closed poll of the same community that has no scheduled event."
    )


class EventUpdate(EventContent, VersionedRequest):
    base_content: EventContent | None = Field(
        default=None,
        description="This content before the organizer's own changes. They reach the following "
        "occurrences even if another edit has already made them in this one.",
    )
    removed_attachment_ids: set[UUID] = Field(default_factory=set, max_length=MAX_ATTACHMENT_COUNT)


class EventListQuery(PageRequest):
    ends_after: Instant | None = Field(default=None, description="Defaults to the current time.")
    starts_before: Instant | None = None
    utc_offset_minutes: UtcOffsetMinutes = 0


class AttendeeQuery(PageRequest):
    answer: RsvpAnswer = RsvpAnswer.GOING


class PartyRequest(RequestModel):
    guest_count: int | None = Field(
        default=None,
        ge=0,
        le=MAX_GUEST_COUNT,
        description="If omitted, a member who is going or waitlisted keeps their guests.",
    )
    utc_offset_minutes: UtcOffsetMinutes = LAST_UTC_OFFSET_MINUTES


class RsvpRequest(PartyRequest):
    answer: RequestedAnswer


class Attendee(UserSummary):
    guest_count: int = 0


class TaskResponse(ResponseModel):
    id: UUID
    title: str
    slot_count: int
    volunteers: list[UserSummary]
    is_signed_up: bool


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
    guest_count: int = Field(description="Counts toward the capacity, together with goingCount.")
    waitlist_count: int
    my_answer: RsvpAnswer | None
    my_guest_count: int
    waitlist_position: int | None = Field(description="The viewer's, starting at 1.")


class EventTextResponse(ResponseModel):
    title: str
    location: str
    description: str


class EventTranslation(EventTextResponse, TranslationResponse):
    pass


class EventMeeting(ResponseModel):
    id: UUID
    status: MeetingStatus


class EventDetail(EventSummary, TranslatableDetail[EventTextResponse, EventTranslation]):
    description: str
    cover: Cover | None = None
    poll_id: UUID | None = None
    thread_id: UUID
    reply_count: int
    has_ended: bool
    can_manage: bool
    can_delete: bool
    can_remind: bool
    can_export_attendees: bool
    unanswered_count: int | None = Field(description="For organizers, until the event ends.")
    max_guests_per_member: int
    first_attendees: list[UserSummary]
    series: SeriesSummary | None
    meeting: EventMeeting | None = None
    tasks: list[TaskResponse]
    attachments: list[FileMetadata]


class CalendarFeedResponse(ResponseModel):
    url: str | None
