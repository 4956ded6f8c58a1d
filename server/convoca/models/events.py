from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from typing import NamedTuple, TypedDict
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    Date,
    ForeignKey,
    Index,
    Select,
    Text,
    Uuid,
    column,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from convoca.core.formatted_text import convert_to_plain_text
from convoca.models.base import (
    Base,
    CommunityId,
    CreationTime,
    PrimaryKey,
    UserId,
)
from convoca.models.covers import Covered
from convoca.models.discussions import ThreadSubject
from convoca.models.users import Language

# UTC-12, where a calendar date begins last.
LAST_TIME_ZONE = "Etc/GMT+12"


class EventStatus(StrEnum):
    SCHEDULED = auto()
    CANCELLED = auto()


class RsvpAnswer(StrEnum):
    GOING = auto()
    MAYBE = auto()
    NO = auto()
    WAITLISTED = auto()


class Frequency(StrEnum):
    WEEKLY = auto()
    MONTHLY = auto()


class MonthlyPattern(StrEnum):
    DATE = auto()
    WEEKDAY = auto()
    LAST_WEEKDAY = auto()


class StoredTask(TypedDict):
    # The same in every occurrence of a series.
    id: str
    title: str
    slot_count: int


class EventText(NamedTuple):
    title: str
    location: str
    description: str


class EventSeries(Base):
    """Groups ordinary events. Their dates are expanded when the series is created or extended."""

    __tablename__ = "event_series"

    id: Mapped[PrimaryKey]
    community_id: Mapped[CommunityId] = mapped_column(index=True)
    frequency: Mapped[Frequency]
    interval: Mapped[int]
    monthly_pattern: Mapped[MonthlyPattern]
    time_zone: Mapped[str]
    # The rule repeats each of these. A weekly series has one per weekday, a monthly series one.
    reference_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))


class Event(Covered, ThreadSubject, Base):
    __tablename__ = "events"
    __table_args__ = (
        Index(None, "community_id", "starts_at", "id"),
        Index(None, "community_id", "ends_at"),
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
    )

    title: Mapped[str]
    location: Mapped[str] = mapped_column(default="")
    description: Mapped[str] = mapped_column(default="")
    # An all-day event stores calendar dates as midnight UTC; ends_at is the day after its last.
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    all_day: Mapped[bool] = mapped_column(default=False)
    # The creator's. An all-day event starts at midnight in this zone.
    time_zone: Mapped[str] = mapped_column(default=LAST_TIME_ZONE, server_default=LAST_TIME_ZONE)
    # Limits going_count and guest_count together.
    capacity: Mapped[int | None]
    max_guests_per_member: Mapped[int] = mapped_column(default=0, server_default="0")
    tasks: Mapped[list[StoredTask]] = mapped_column(JSONB, default=list, server_default="[]")
    series_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("event_series.id", ondelete="CASCADE"), index=True
    )
    # An occurrence's date in its series, which moving this event alone does not change.
    planned_date: Mapped[date | None]
    # The id of the request that added this occurrence, if that request extended a series.
    extension_id: Mapped[UUID | None]
    # The poll that this event was created from.
    poll_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("polls.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.SCHEDULED)
    going_count: Mapped[int] = mapped_column(default=0)
    maybe_count: Mapped[int] = mapped_column(default=0)
    no_count: Mapped[int] = mapped_column(default=0)
    # The guests of the members who are going.
    guest_count: Mapped[int] = mapped_column(default=0, server_default="0")
    waitlist_count: Mapped[int] = mapped_column(default=0, server_default="0")
    last_rsvp_number: Mapped[int] = mapped_column(default=0, server_default="0")
    rsvps_requested_at: Mapped[datetime | None]
    # The iCalendar SEQUENCE.
    sequence: Mapped[int] = mapped_column(default=0)
    # NULL when no reminder is pending.
    remind_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]

    def get_text(self, language: Language | None) -> EventText:
        return EventText(
            title=self.translate_field("title", language),
            location=self.translate_field("location", language),
            description=self.translate_field("description", language),
        )

    def list_plain_texts(
        self, language: Language | None, *, include_urls: bool = False
    ) -> list[str]:
        title, location, description = self.get_text(language)
        return [
            title,
            location,
            convert_to_plain_text(description, self.text_format, include_urls=include_urls),
        ]

    @property
    def start_date(self) -> date | None:
        return self.starts_at.date() if self.all_day else None

    @property
    def end_date(self) -> date | None:
        """The last day of an all-day event."""
        return self.ends_at.date() - timedelta(days=1) if self.all_day else None


class Rsvp(Base):
    __tablename__ = "rsvps"
    __table_args__ = (Index(None, "event_id", "answer", "number", "user_id"),)

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    answer: Mapped[RsvpAnswer]
    # 0 unless the member is going or waitlisted.
    guest_count: Mapped[int] = mapped_column(server_default="0")
    # Orders an event's answers, and so its waitlist, regardless of the workers' clocks.
    number: Mapped[int] = mapped_column(server_default="0")
    answered_at: Mapped[CreationTime]


class TaskSignup(Base):
    __tablename__ = "task_signups"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    task_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]


def select_signup_titles() -> Select[str]:
    """Select the title of the task of each `TaskSignup`."""
    task = (
        func.jsonb_to_recordset(Event.tasks)
        .table_valued(column("id", Uuid), column("title", Text))
        .render_derived(with_types=True)
    )
    return (
        select(task.c.title)
        .select_from(TaskSignup)
        .join(Event)
        .join(task, task.c.id == TaskSignup.task_id)
    )


class CalendarFeed(Base):
    __tablename__ = "calendar_feeds"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    community_id: Mapped[CommunityId] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
