from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from convoca.models.base import (
    AttributedUserId,
    Base,
    CommunityId,
    CreationTime,
    PrimaryKey,
    UserId,
    Versioned,
)
from convoca.models.search import Searchable
from convoca.models.voters import Electorate

MeetingId = Annotated[UUID, mapped_column(ForeignKey("meetings.id", ondelete="CASCADE"))]


class MeetingStatus(StrEnum):
    PLANNED = auto()
    IN_PROGRESS = auto()
    # The minutes are a draft.
    ENDED = auto()
    FINAL = auto()


class ProxyStatus(StrEnum):
    REQUESTED = auto()
    ACCEPTED = auto()
    # An organizer has recorded a signed form, which needs no acceptance.
    SIGNED = auto()


class AttendanceRole(StrEnum):
    VOTER = auto()
    REPRESENTED = auto()
    NON_VOTER = auto()


class Meeting(Searchable, Versioned, Base):
    __tablename__ = "meetings"
    __table_args__ = (Index(None, "community_id", "status", "started_at", "id"),)

    id: Mapped[PrimaryKey]
    community_id: Mapped[CommunityId]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), unique=True)
    electorate: Mapped[Electorate]
    quorum_count: Mapped[int | None]
    # NULL turns proxies off.
    max_proxies_per_holder: Mapped[int | None]
    check_in_code: Mapped[str]
    notice_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("announcements.id", ondelete="SET NULL")
    )

    status: Mapped[MeetingStatus] = mapped_column(default=MeetingStatus.PLANNED)
    current_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("agenda_items.id", ondelete="SET NULL", use_alter=True)
    )
    chair_id: Mapped[AttributedUserId]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    finalized_at: Mapped[datetime | None]
    # The most voters who were present or represented at one time.
    peak_voter_count: Mapped[int] = mapped_column(default=0)

    # Copied at the end, because the event and the electorate can change afterwards.
    title: Mapped[str] = mapped_column(default="")
    location: Mapped[str] = mapped_column(default="")
    eligible_count: Mapped[int] = mapped_column(default=0)
    present_count: Mapped[int] = mapped_column(default=0)
    proxy_count: Mapped[int] = mapped_column(default=0)
    # The source of search excerpts. Like `search_text`, it is empty until the minutes are final.
    minutes_text: Mapped[str] = mapped_column(default="", deferred=True)

    @property
    def has_ended(self) -> bool:
        return self.ended_at is not None

    def reaches_quorum(self, voter_count: int) -> bool | None:
        return None if self.quorum_count is None else voter_count >= self.quorum_count


class AgendaItem(Versioned, Base):
    __tablename__ = "agenda_items"

    id: Mapped[PrimaryKey]
    meeting_id: Mapped[MeetingId] = mapped_column(index=True)
    position: Mapped[int]
    title: Mapped[str]
    body: Mapped[str]


class AgendaNote(Versioned, Base):
    """A paragraph of the minutes. Each is its own row, so two organizers can write at once."""

    __tablename__ = "agenda_notes"

    id: Mapped[PrimaryKey]
    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("agenda_items.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str]
    created_at: Mapped[CreationTime]


class MinutesCorrection(Base):
    __tablename__ = "minutes_corrections"

    id: Mapped[PrimaryKey]
    meeting_id: Mapped[MeetingId] = mapped_column(index=True)
    author_id: Mapped[AttributedUserId]
    text: Mapped[str]
    created_at: Mapped[CreationTime]


class MinutesName(Base):
    """The name under which final minutes first published a chair, a teller or an author."""

    __tablename__ = "minutes_names"

    meeting_id: Mapped[MeetingId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    display_name: Mapped[str]


class Participant(Base):
    """A person's current presence and proxy. The row exists from the first change of either."""

    __tablename__ = "meeting_participants"
    __table_args__ = (
        UniqueConstraint("meeting_id", "voter_id"),
        Index(
            "uq_meeting_participants_household_voter",
            "meeting_id",
            "household_id",
            unique=True,
            postgresql_where=text("household_id IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    meeting_id: Mapped[MeetingId]
    # Set with electorate=members. Otherwise `roster_entry_id` is.
    user_id: Mapped[AttributedUserId]
    roster_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("roster_entries.id", ondelete="SET NULL"), index=True
    )
    voter_id: Mapped[UUID | None] = mapped_column(
        Computed("coalesce(roster_entry_id, user_id)", persisted=True)
    )
    is_present: Mapped[bool] = mapped_column(default=False)
    presence_changed_at: Mapped[datetime | None]
    # The household for which this person votes, while present or by proxy, instead of its voter.
    household_id: Mapped[UUID | None]
    holder_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("meeting_participants.id", ondelete="SET NULL"), index=True
    )
    proxy_status: Mapped[ProxyStatus | None]


class AttendanceRecord(Base):
    """How a person took part, for the minutes. It outlives their membership and roster entry."""

    __tablename__ = "attendance_records"

    participant_id: Mapped[UUID] = mapped_column(
        ForeignKey("meeting_participants.id", ondelete="CASCADE"), primary_key=True
    )
    meeting_id: Mapped[MeetingId] = mapped_column(index=True)
    role: Mapped[AttendanceRole]
    # Equal for people who shared one vote, as the members of a household do.
    vote_key: Mapped[UUID]
    # The `participant_id` of the first proxy holder, also if the person attended in part.
    holder_id: Mapped[UUID | None]
    # Deleting this account sets `display_name` and `name_tag` to NULL.
    account_id: Mapped[AttributedUserId]
    display_name: Mapped[str | None]
    name_tag: Mapped[str | None]
    household: Mapped[str | None]
