from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from convoca.authorization.idempotency import IdempotentRequest
from convoca.authorization.versions import VersionedRequest
from convoca.core.formatted_text import TextFormat
from convoca.core.pagination import PageRequest
from convoca.core.schemas import MultiLine, RequestModel, ResponseModel, SingleLine
from convoca.files.attachments import MAX_ATTACHMENT_COUNT
from convoca.files.schemas import FileMetadata
from convoca.images.schemas import ImageResponse, ImageSelection
from convoca.models.announcements import AnnouncementStatus
from convoca.models.communities import Role
from convoca.models.users import Language
from convoca.texts.schemas import (
    TranslatableDetail,
    TranslatableRequest,
    TranslationRequest,
    TranslationResponse,
)
from convoca.users.schemas import UserSummary

MAX_BODY_LENGTH = 10_000


class AnnouncementTextRequest(RequestModel):
    title: SingleLine = Field(min_length=1, max_length=120)
    body: MultiLine = Field(min_length=1, max_length=MAX_BODY_LENGTH)


class AnnouncementTranslationRequest(AnnouncementTextRequest, TranslationRequest):
    pass


class AnnouncementContent(
    AnnouncementTextRequest, ImageSelection, TranslatableRequest[AnnouncementTranslationRequest]
):
    requires_ack: bool = False
    attachment_ids: set[UUID] = Field(default_factory=set, max_length=MAX_ATTACHMENT_COUNT)


class AnnouncementCreate(AnnouncementContent, IdempotentRequest):
    pass


class AnnouncementUpdate(AnnouncementContent, VersionedRequest):
    """An attachment that neither list names is kept: another organizer may have just added it."""

    edit_id: UUID = Field(
        default_factory=uuid4, description="A retry with this id and content has no effect."
    )
    removed_attachment_ids: set[UUID] = Field(default_factory=set, max_length=MAX_ATTACHMENT_COUNT)
    reset_acknowledgements: bool = False


class RecipientQuery(PageRequest):
    acknowledged: bool = False


class Recipient(UserSummary):
    sub_community_ids: list[UUID]


class AcknowledgementProgress(ResponseModel):
    acknowledged_count: int
    recipient_count: int


class AnnouncementSummary(ResponseModel):
    id: UUID
    version: int
    community_id: UUID
    title: str
    excerpt: str
    images: list[ImageResponse]
    author: UserSummary | None
    status: AnnouncementStatus
    requires_ack: bool
    published_at: datetime
    edited_at: datetime | None
    is_seen: bool
    acknowledged_at: datetime | None
    progress: AcknowledgementProgress | None = Field(description="Only for organizers.")


class AnnouncementTextResponse(ResponseModel):
    title: str
    body: str


class AnnouncementTranslation(AnnouncementTextResponse, TranslationResponse):
    pass


class AnnouncementDetail(
    AnnouncementSummary, TranslatableDetail[AnnouncementTextResponse, AnnouncementTranslation]
):
    author_role: Role
    body: str
    attachments: list[FileMetadata]
    thread_id: UUID
    meeting_id: UUID | None = Field(default=None, description="Set in a meeting's notice.")
    reply_count: int
    is_own: bool
    can_manage: bool
    can_remind: bool
    has_acknowledged_versions: bool = Field(description="Whether anyone has ever acknowledged it.")
    has_earlier_versions: bool = Field(description="Whether an acknowledged text was edited.")
    is_acknowledgement_outdated: bool = Field(
        description="Whether the viewer acknowledged an earlier text."
    )
    outdated_acknowledgement_count: int | None = Field(description="Only for organizers.")


class AnnouncementVersionResponse(ResponseModel):
    version: int
    title: str
    body: str
    text_format: TextFormat
    translations: dict[Language, AnnouncementTextResponse]
    attachment_names: list[str]
    images: list[ImageResponse]
    published_at: datetime
    is_current: bool
    is_acknowledged_by_viewer: bool


class AnnouncementDeletion(ResponseModel):
    id: UUID
    published_at: datetime
    deleted_by: UserSummary | None
    deleted_at: datetime


class Acknowledgement(ResponseModel):
    announcement_id: UUID
    user_id: UUID
    at: datetime
    version: int
