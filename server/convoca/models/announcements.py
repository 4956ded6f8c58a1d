from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, NamedTuple
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from convoca.core.formatted_text import convert_to_plain_text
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
from convoca.models.discussions import ThreadSubject
from convoca.models.images import Image, InlineImages, QuotedImages, define_inline_images
from convoca.models.translations import StoredTextFormat, TranslationsByLanguage
from convoca.models.users import Language, User

AnnouncementId = Annotated[UUID, mapped_column(ForeignKey("announcements.id", ondelete="CASCADE"))]


class AnnouncementStatus(StrEnum):
    PUBLISHED = auto()
    HIDDEN = auto()


class AnnouncementText(NamedTuple):
    title: str
    body: str


class Announcement(Pinnable, ThreadSubject, Base):
    __tablename__ = "announcements"
    __table_args__ = (Index(None, "community_id", "published_at", "id"), define_pin_index())

    title: Mapped[str]
    body: Mapped[str]
    requires_ack: Mapped[bool]
    status: Mapped[AnnouncementStatus] = mapped_column(default=AnnouncementStatus.PUBLISHED)
    recipient_count: Mapped[int] = mapped_column(default=0)
    acknowledged_count: Mapped[int] = mapped_column(default=0)
    # The part of acknowledged_count that refers to an earlier text.
    outdated_acknowledgement_count: Mapped[int] = mapped_column(default=0)
    # The AnnouncementVersion that holds the current text. NULL until someone acknowledges it.
    text_version: Mapped[int | None]
    # The acknowledgements of earlier versions are outdated. An added translation does not raise it.
    wording_version: Mapped[int] = mapped_column(default=1)
    published_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    last_edit_id: Mapped[UUID | None]
    reminded_at: Mapped[datetime | None]
    # Set in a meeting's notice.
    meeting_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("meetings.id", ondelete="SET NULL", use_alter=True)
    )

    author: Mapped[User | None] = relationship(lazy="joined")

    @declared_attr
    @classmethod
    def images(cls) -> Mapped[InlineImages]:
        return define_inline_images(Image.announcement_id == cls.id)

    def get_text(self, language: Language | None) -> AnnouncementText:
        return AnnouncementText(
            title=self.translate_field("title", language),
            body=self.translate_field("body", language),
        )

    def list_plain_texts(
        self, language: Language | None, *, include_urls: bool = False
    ) -> list[str]:
        text = self.get_text(language)
        return [
            text.title,
            convert_to_plain_text(text.body, self.text_format, include_urls=include_urls),
        ]


class AnnouncementVersion(Base):
    """A text that someone has acknowledged. It never changes."""

    __tablename__ = "announcement_versions"

    announcement_id: Mapped[AnnouncementId] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    title: Mapped[str]
    body: Mapped[str]
    text_format: Mapped[StoredTextFormat]
    translations: Mapped[TranslationsByLanguage]
    attachment_names_by_id: Mapped[dict[str, str]] = mapped_column(JSONB)
    images: Mapped[QuotedImages]
    published_at: Mapped[datetime]


class AnnouncementReceipt(Base):
    """One user's reading state of one announcement."""

    __tablename__ = "announcement_receipts"

    announcement_id: Mapped[AnnouncementId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    # False for a user who joined after publication and is therefore not counted.
    is_recipient: Mapped[bool] = mapped_column(default=False)
    is_seen: Mapped[bool] = mapped_column(default=False)
    acknowledged_at: Mapped[datetime | None]
    acknowledged_version: Mapped[int | None]


class ArchivedAcknowledgement(Base):
    """An acknowledgement that no longer counts, because an organizer asked everyone again."""

    __tablename__ = "archived_acknowledgements"

    announcement_id: Mapped[AnnouncementId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    # The version that asked again.
    reset_version: Mapped[int] = mapped_column(primary_key=True)
    acknowledged_at: Mapped[datetime]
    acknowledged_version: Mapped[int]


class DeletedAnnouncement(Base):
    """What remains of an announcement. It has the announcement's id, and none of its text."""

    __tablename__ = "deleted_announcements"
    __table_args__ = (Index(None, "community_id", "deleted_at", "id"),)

    id: Mapped[PrimaryKey]
    community_id: Mapped[CommunityId]
    published_at: Mapped[datetime]
    deleted_by_id: Mapped[AttributedUserId]
    deleted_at: Mapped[CreationTime]

    deleted_by: Mapped[User | None] = relationship(lazy="joined")
