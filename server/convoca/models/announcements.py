from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from convoca.models.base import (
    Base,
    CreationTime,
    UserId,
)
from convoca.models.discussions import ThreadSubject
from convoca.models.users import User


class AnnouncementStatus(StrEnum):
    PUBLISHED = auto()
    HIDDEN = auto()


class Announcement(ThreadSubject, Base):
    __tablename__ = "announcements"
    __table_args__ = (Index(None, "community_id", "published_at", "id"),)

    title: Mapped[str]
    body: Mapped[str]
    requires_ack: Mapped[bool]
    status: Mapped[AnnouncementStatus] = mapped_column(default=AnnouncementStatus.PUBLISHED)
    recipient_count: Mapped[int] = mapped_column(default=0)
    acknowledged_count: Mapped[int] = mapped_column(default=0)
    published_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    last_edit_id: Mapped[UUID | None]
    reminded_at: Mapped[datetime | None]

    author: Mapped[User | None] = relationship(lazy="joined")


class AnnouncementReceipt(Base):
    """One user's reading state of one announcement."""

    __tablename__ = "announcement_receipts"

    announcement_id: Mapped[UUID] = mapped_column(
        ForeignKey("announcements.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    # False for a user who joined after publication and is therefore not counted.
    is_recipient: Mapped[bool] = mapped_column(default=False)
    is_seen: Mapped[bool] = mapped_column(default=False)
    acknowledged_at: Mapped[datetime | None]
