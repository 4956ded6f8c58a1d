from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from convoca.models.base import Base


class RecentEvent(Base):
    """Records whom a socket event concerned and when, but not its subject."""

    __tablename__ = "recent_events"
    __table_args__ = (
        Index(None, "community_id", "is_for_staff", "created_at"),
        Index(None, "user_id", "created_at"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Exactly one of the two ids is set. The event can be the community's deletion.
    community_id: Mapped[UUID | None]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    is_for_staff: Mapped[bool]
    created_at: Mapped[datetime]
