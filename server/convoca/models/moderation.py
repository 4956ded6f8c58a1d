from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from convoca.core.clock import get_current_time
from convoca.models.base import (
    AttributedUserId,
    Base,
    CommunityId,
    CreationTime,
    PrimaryKey,
    UserId,
)
from convoca.models.images import QuotedImages
from convoca.models.users import User


class TargetType(StrEnum):
    POST = auto()
    ANNOUNCEMENT = auto()
    FILE = auto()
    USER = auto()
    COMMENT = auto()


class ActionType(StrEnum):
    HIDE = auto()
    MUTE = auto()
    RESTORE = auto()
    UNMUTE = auto()
    DISMISS = auto()


class ReportReason(StrEnum):
    SPAM = auto()
    ABUSE = auto()
    OFF_TOPIC = auto()
    PRIVATE_INFO = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    DISMISSED = auto()
    ACTIONED = auto()


class AppealStatus(StrEnum):
    PENDING = auto()
    UPHELD = auto()
    REVERSED = auto()


class CommentTarget(Base):
    """An open-text answer or feedback comment, identified by its text and never by a ballot."""

    __tablename__ = "comment_targets"

    # A keyed hash of the text.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    poll_id: Mapped[UUID] = mapped_column(ForeignKey("polls.id", ondelete="CASCADE"), index=True)
    # NULL while the poll's ballots are encrypted.
    text: Mapped[str | None]
    is_hidden: Mapped[bool] = mapped_column(default=False)


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("target_id", "target_type", "community_id", "reporter_id"),
        Index(None, "community_id", "status"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    community_id: Mapped[CommunityId]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    # The author of the target, or the reported user.
    affected_user_id: Mapped[AttributedUserId]
    reporter_id: Mapped[AttributedUserId]
    reason: Mapped[ReportReason]
    note: Mapped[str] = mapped_column(default="")
    # The target's text at the time of the report. NULL where no copy is kept.
    reported_title: Mapped[str | None]
    reported_body: Mapped[str | None]
    reported_images: Mapped[QuotedImages]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[CreationTime]


class Appeal(Base):
    __tablename__ = "appeals"

    id: Mapped[PrimaryKey]
    action_id: Mapped[UUID] = mapped_column(
        ForeignKey("moderation_actions.id", ondelete="CASCADE"), unique=True
    )
    user_id: Mapped[UserId]
    text: Mapped[str]
    status: Mapped[AppealStatus] = mapped_column(default=AppealStatus.PENDING)
    created_at: Mapped[CreationTime]
    decided_by: Mapped[AttributedUserId]
    decided_at: Mapped[datetime | None]


class ModerationAction(Base):
    __tablename__ = "moderation_actions"
    __table_args__ = (
        Index(None, "community_id", "created_at", "id"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    community_id: Mapped[CommunityId]
    moderator_id: Mapped[AttributedUserId]
    action: Mapped[ActionType]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    affected_user_id: Mapped[AttributedUserId] = mapped_column(index=True)
    is_automatic: Mapped[bool] = mapped_column(default=False)
    is_own_case: Mapped[bool] = mapped_column(default=False)
    # Hides only. It is shown to the affected user.
    reason: Mapped[ReportReason | None]
    # A moderator's hide has replaced this automatic one, or a later mute has replaced this mute.
    is_superseded: Mapped[bool] = mapped_column(default=False)
    until: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    reversed_at: Mapped[datetime | None]

    moderator: Mapped[User | None] = relationship(
        foreign_keys="ModerationAction.moderator_id", lazy="joined"
    )
    affected_user: Mapped[User | None] = relationship(
        foreign_keys="ModerationAction.affected_user_id", lazy="joined"
    )
    appeal: Mapped[Appeal | None] = relationship(lazy="joined")

    @property
    def is_reversible(self) -> bool:
        has_expired = self.until is not None and self.until <= get_current_time()
        if has_expired or self.is_superseded:
            return False
        return self.action in (ActionType.HIDE, ActionType.MUTE) and self.reversed_at is None

    @property
    def is_upheld(self) -> bool:
        return self.appeal is not None and self.appeal.status is AppealStatus.UPHELD

    @property
    def awaits_review(self) -> bool:
        return self.is_automatic and not self.is_upheld

    @property
    def pending_appeal(self) -> Appeal | None:
        return self.appeal if self.appeal and self.appeal.status is AppealStatus.PENDING else None

    @property
    def is_open_to_decision(self) -> bool:
        return self.is_reversible or self.pending_appeal is not None
