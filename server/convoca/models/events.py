from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from convoca.core.formatted_text import convert_to_plain_text
from convoca.models.base import (
    Base,
    CommunityId,
    CreationTime,
    UserId,
)
from convoca.models.discussions import ThreadSubject
from convoca.models.users import Language


class EventStatus(StrEnum):
    SCHEDULED = auto()
    CANCELLED = auto()


class RsvpAnswer(StrEnum):
    GOING = auto()
    MAYBE = auto()
    NO = auto()


class EventText(NamedTuple):
    title: str
    location: str
    description: str


class Event(ThreadSubject, Base):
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
    capacity: Mapped[int | None]
    # The poll that this event was created from.
    poll_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("polls.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.SCHEDULED)
    going_count: Mapped[int] = mapped_column(default=0)
    maybe_count: Mapped[int] = mapped_column(default=0)
    no_count: Mapped[int] = mapped_column(default=0)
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
    __table_args__ = (Index(None, "event_id", "answer", "answered_at", "user_id"),)

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    answer: Mapped[RsvpAnswer]
    answered_at: Mapped[CreationTime]


class CalendarFeed(Base):
    __tablename__ = "calendar_feeds"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    community_id: Mapped[CommunityId] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
