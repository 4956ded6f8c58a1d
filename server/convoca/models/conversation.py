from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from convoca.models.base import AttributedUserId, Base, CreationTime, PrimaryKey, UserId

PostId = Annotated[UUID, mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))]


class ReactionKind(StrEnum):
    LIKE = auto()
    LOVE = auto()
    THANKS = auto()
    CELEBRATION = auto()
    LAUGHTER = auto()
    CONCERN = auto()


class SubscriptionState(StrEnum):
    FOLLOWING = auto()
    MUTED = auto()


class Reaction(Base):
    __tablename__ = "reactions"

    post_id: Mapped[PostId] = mapped_column(primary_key=True)
    kind: Mapped[ReactionKind] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class Mention(Base):
    """A post's body holds `<@id>` for it. It outlasts an edit, because a report may quote it."""

    __tablename__ = "mentions"
    __table_args__ = (UniqueConstraint("post_id", "user_id"),)

    id: Mapped[PrimaryKey]
    post_id: Mapped[PostId]
    user_id: Mapped[AttributedUserId] = mapped_column(index=True)
    # The user's name as the post's search_text has it.
    indexed_name: Mapped[str | None]


class ThreadSubscription(Base):
    """An explicit choice. Without one, a thread's participants follow it."""

    __tablename__ = "thread_subscriptions"

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    state: Mapped[SubscriptionState]


class UserBlock(Base):
    __tablename__ = "user_blocks"

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]
