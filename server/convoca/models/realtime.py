from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from convoca.models.base import Base


class RecentEvent(Base):
    """A published socket event, which is replayed to the clients that have missed it."""

    __tablename__ = "recent_events"
    __table_args__ = (
        Index(None, "community_id", "is_for_staff", "created_at"),
        Index(None, "user_id", "created_at"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    type: Mapped[str]
    # Neither has a foreign key, because the event can be a deletion.
    community_id: Mapped[UUID | None]
    ref_id: Mapped[UUID]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    excluded_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    is_for_staff: Mapped[bool]
    created_at: Mapped[datetime]
