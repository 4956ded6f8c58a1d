from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from convoca.models.base import AttributedUserId, Base, CreationTime, PrimaryKey


class ImageUsage(StrEnum):
    """The kind of an image's owner, which decides who can read the image."""

    UNUSED = auto()
    # Of a post or an announcement.
    INLINE = auto()
    COVER = auto()
    PROFILE = auto()


# Deleting an owner clears its id here, so that a job can still find the stored bytes.
IS_ORPHANED_IMAGE = text("usage = 'inline' AND post_id IS NULL AND announcement_id IS NULL")


class Image(Base):
    __tablename__ = "images"
    __table_args__ = (
        Index(None, "usage", "created_at"),
        Index("ix_images_orphaned", "id", postgresql_where=IS_ORPHANED_IMAGE),
    )

    id: Mapped[PrimaryKey]
    # NULL for a profile photo.
    community_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("communities.id", ondelete="CASCADE"), index=True
    )
    uploader_id: Mapped[AttributedUserId] = mapped_column(index=True)
    usage: Mapped[ImageUsage] = mapped_column(default=ImageUsage.UNUSED)
    post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="SET NULL"), index=True
    )
    announcement_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("announcements.id", ondelete="SET NULL"), index=True
    )
    sort_index: Mapped[int] = mapped_column(default=0)
    description: Mapped[str] = mapped_column(default="")
    width: Mapped[int]
    height: Mapped[int]
    # Of the full image and the thumbnail together.
    size_bytes: Mapped[int]
    storage_key: Mapped[str]
    thumbnail_storage_key: Mapped[str]
    created_at: Mapped[CreationTime]
