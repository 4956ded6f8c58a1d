from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, ForeignKey, Index, func, literal_column, select, text
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by
from sqlalchemy.orm import Mapped, column_property, mapped_column

from convoca.models.base import AttributedUserId, Base, CreationTime, PrimaryKey, inline_enum


class ImageUsage(StrEnum):
    """The kind of an image's owner, which decides who can read the image."""

    UNUSED = auto()
    # Of a post or an announcement.
    INLINE = auto()
    # Removed from its post or announcement, and kept while a report or a version quotes it.
    REMOVED = auto()
    COVER = auto()
    # Shared by the occurrences of a series, and by an event and its duplicates.
    EVENT_COVER = auto()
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


# A JSON array in display order, or None without images.
InlineImages = list[dict[str, object]] | None
QuotedImages = Annotated[InlineImages, mapped_column(JSONB(none_as_null=True))]


def define_inline_images(is_owned: ColumnElement[bool]) -> Mapped[InlineImages]:
    """Define an attribute that loads an owner's images in the statement that loads the owner."""
    fields = literal_column(
        "json_build_object('id', images.id, 'width', images.width, 'height', images.height,"
        " 'description', images.description)",
        JSON,
    )
    images = select(func.json_agg(aggregate_order_by(fields, Image.sort_index), type_=JSON))
    images = images.where(is_owned, Image.usage == inline_enum(ImageUsage.INLINE))
    return column_property(images.correlate_except(Image).scalar_subquery(), expire_on_flush=False)
