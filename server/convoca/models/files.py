from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from convoca.models.base import (
    AttributedUserId,
    Base,
    CommunityId,
    CreationTime,
    Pinnable,
    PrimaryKey,
    UserId,
    define_pin_index,
)
from convoca.models.search import Searchable
from convoca.models.users import User


class File(Pinnable, Searchable, Base):
    __tablename__ = "files"
    __table_args__ = (
        UniqueConstraint("community_id", "directory_path", "name"),
        Index(None, "community_id", "directory_path", "sort_key", "id"),
        Index(None, "community_id", "created_at"),
        Index(None, "created_at"),
        Index(None, "search_vector", postgresql_using="gin"),
        define_pin_index(),
    )

    id: Mapped[PrimaryKey]
    community_id: Mapped[CommunityId]
    uploader_id: Mapped[AttributedUserId]
    # NULL for an attachment, which is not part of the directory tree.
    directory_path: Mapped[str | None]
    announcement_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("announcements.id", ondelete="CASCADE"), index=True
    )
    agenda_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("agenda_items.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    sort_key: Mapped[str] = mapped_column(Text(collation="C"), deferred=True)
    mime: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    storage_key: Mapped[str] = mapped_column(unique=True)
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    uploader: Mapped[User | None] = relationship(lazy="joined")


class EventAttachment(Base):
    __tablename__ = "event_attachments"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    file_id: Mapped[UUID] = mapped_column(
        ForeignKey("files.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Directory(Searchable, Base):
    """A directory of the file store. The root directory, "/", has no row."""

    __tablename__ = "directories"
    __table_args__ = (UniqueConstraint("community_id", "path"),)

    id: Mapped[PrimaryKey]
    community_id: Mapped[CommunityId]
    path: Mapped[str]
    created_by: Mapped[AttributedUserId]
    created_at: Mapped[CreationTime]


class FileView(Base):
    __tablename__ = "file_views"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    file_id: Mapped[UUID] = mapped_column(
        ForeignKey("files.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class StorageDeletion(Base):
    """Stored bytes that no file row refers to, and that a job deletes at `due_at`."""

    __tablename__ = "storage_deletions"

    storage_key: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
