from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from convoca.models.base import Base


class DeliveryKind(StrEnum):
    # ref_id is the id of a sign-in code.
    SIGN_IN_CODE = auto()
    # ref_id is the id of a user.
    EMAIL_ALERT = auto()
    # ref_id is the id of a roster entry.
    ROSTER_INVITATION = auto()
    # ref_id is the id of a notification.
    PUSH = auto()


class Delivery(Base):
    """A queued e-mail or push. Its recipient and content are read when it is sent."""

    __tablename__ = "deliveries"
    __table_args__ = (Index(None, "kind", "due_at"),)

    ref_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[DeliveryKind] = mapped_column(primary_key=True)
    # During an attempt, the end of the worker's lease.
    due_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(server_default="0")


class PendingEmailAlert(Base):
    """A notification that waits for its recipient's next alert e-mail."""

    __tablename__ = "pending_email_alerts"

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
