from datetime import datetime, time
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from convoca.models.base import Base, CommunityId, CreationTime, UserId


class NotificationCategory(StrEnum):
    ANNOUNCEMENTS = auto()
    POLLS = auto()
    EVENTS = auto()
    DISCUSSIONS = auto()
    FILES = auto()
    MODERATION = auto()


class NotificationChannel(StrEnum):
    PUSH = auto()
    INAPP = auto()
    OFF = auto()


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class NotificationKind(StrEnum):
    ANNOUNCEMENT_PUBLISHED = auto()
    ANNOUNCEMENT_CHANGED = auto()
    ANNOUNCEMENT_REMINDER = auto()
    POLL_OPENED = auto()
    POLL_REMINDER = auto()
    POLL_ADDENDUM_PUBLISHED = auto()
    POLL_COUNT_REQUESTED = auto()
    POLL_CLOSED = auto()
    POLL_CANCELLED = auto()
    POLL_OUTCOME_PUBLISHED = auto()
    EVENT_CREATED = auto()
    EVENT_CHANGED = auto()
    EVENT_CANCELLED = auto()
    EVENT_REMINDER = auto()
    SERIES_CHANGED = auto()
    SERIES_CANCELLED = auto()
    WAITLIST_PROMOTED = auto()
    RSVP_REQUESTED = auto()
    PROXY_REQUESTED = auto()
    PROXY_CONFIRMED = auto()
    PROXY_ENDED = auto()
    MINUTES_PUBLISHED = auto()
    THREAD_CREATED = auto()
    REPLY_POSTED = auto()
    MEMBER_MENTIONED = auto()
    FILE_UPLOADED = auto()
    JOIN_REQUESTED = auto()
    JOIN_APPROVED = auto()
    JOIN_DECLINED = auto()
    ADDED_TO_SUB_COMMUNITY = auto()
    PROMOTED_TO_MODERATOR = auto()
    PROMOTED_TO_ORGANIZER = auto()
    APPOINTED_SUCCESSOR = auto()
    REPORT_FILED = auto()
    CONTENT_AUTO_HIDDEN = auto()
    APPEAL_FILED = auto()
    CONTENT_HIDDEN = auto()
    CONTENT_RESTORED = auto()
    MEMBER_MUTED = auto()
    MEMBER_UNMUTED = auto()
    APPEAL_UPHELD = auto()
    APPEAL_REVERSED = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "ref_id"),
        Index(
            None,
            "ref_id",
            "user_id",
            postgresql_where=text("post_id IS NOT NULL AND read_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UserId]
    community_id: Mapped[CommunityId]
    kind: Mapped[NotificationKind]
    ref_id: Mapped[UUID]
    post_id: Mapped[UUID | None]
    # Set only for a recipient who is not a member, and so must not learn of a later rename.
    community_name: Mapped[str | None]
    # Above 1 for a batch, whose ref_id and created_at are those of its latest item.
    item_count: Mapped[int] = mapped_column(server_default="1")
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]


class NotificationPreference(Base):
    __tablename__ = "notification_preferences"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # Always a root community.
    community_id: Mapped[CommunityId] = mapped_column(primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
    channel: Mapped[NotificationChannel]


class QuietHours(Base):
    __tablename__ = "quiet_hours"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    quiet_start: Mapped[time]
    quiet_end: Mapped[time]
    time_zone: Mapped[str]


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    # Revoking the session deletes its token.
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(index=True)
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[CreationTime]
