from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, Text, UniqueConstraint, case, select
from sqlalchemy.dialects.postgresql import INT4MULTIRANGE, Range
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column, relationship

from convoca.models.base import (
    AttributedUserId,
    Base,
    CommunityId,
    CreationTime,
    Pinnable,
    PrimaryKey,
    UserId,
    Versioned,
    define_pin_index,
)
from convoca.models.images import Image, InlineImages, define_inline_images
from convoca.models.search import Searchable
from convoca.models.translations import Translatable, Translated
from convoca.models.users import Language, User


class SubjectType(StrEnum):
    GENERAL = auto()
    POLL = auto()
    EVENT = auto()
    ANNOUNCEMENT = auto()


class PostStatus(StrEnum):
    VISIBLE = auto()
    HIDDEN = auto()
    DELETED = auto()


class Thread(Pinnable, Searchable, Translated, Base):
    __tablename__ = "threads"
    __table_args__ = (
        Index(None, "community_id", "last_activity_at", "id"),
        Index(None, "last_activity_at"),
        Index(None, "created_at", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
        define_pin_index(),
    )

    id: Mapped[PrimaryKey]
    community_id: Mapped[CommunityId]
    # Empty if the root post was deleted while it was hidden or had no replies.
    title: Mapped[str]
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[UUID | None]
    # True while the subject, or the root post of a general thread, is hidden by moderation.
    is_title_hidden: Mapped[bool] = mapped_column(default=False)
    reply_count: Mapped[int] = mapped_column(default=0)
    last_post_number: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    last_activity_at: Mapped[CreationTime]

    def get_visible_title(self, language: Language | None) -> str:
        return "" if self.is_title_hidden else self.translate_field("title", language)

    @classmethod
    def select_visible_title(cls, language: Language | None = None) -> ColumnElement[str]:
        return case((cls.is_title_hidden, ""), else_=cls.translate_column(cls.title, language))


class ThreadSubject(Translatable, Versioned):
    """Columns that announcements, polls and events share."""

    id: Mapped[PrimaryKey]
    community_id: Mapped[CommunityId]
    author_id: Mapped[AttributedUserId]
    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), unique=True
    )

    @declared_attr
    @classmethod
    def reply_count(cls) -> Mapped[int]:
        reply_count = select(Thread.reply_count).where(Thread.id == cls.thread_id)
        return column_property(
            reply_count.correlate_except(Thread).scalar_subquery(), expire_on_flush=False
        )


class Post(Searchable, Base):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("thread_id", "number"),
        Index(None, "thread_id", "sort_path"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey] = mapped_column()
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), index=True
    )
    author_id: Mapped[AttributedUserId] = mapped_column(index=True)
    body: Mapped[str]
    is_root: Mapped[bool] = mapped_column(default=False)
    depth: Mapped[int]
    # Position in the thread in order of arrival, starting at 1.
    number: Mapped[int]
    # The zero-padded numbers of the ancestors and of this post. Sorting gives depth-first order.
    sort_path: Mapped[str] = mapped_column(Text(collation="C"))
    status: Mapped[PostStatus] = mapped_column(default=PostStatus.VISIBLE)
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]

    author: Mapped[User | None] = relationship(lazy="joined")
    images: Mapped[InlineImages] = define_inline_images(Image.post_id == id)


class ThreadReadMarker(Base):
    __tablename__ = "thread_read_markers"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Every post up to this number is read.
    last_post_number: Mapped[int]
    # The numbers of other read posts. A thread is not displayed in the order of its numbers.
    read_numbers: Mapped[list[Range[int]]] = mapped_column(INT4MULTIRANGE, server_default="{}")
