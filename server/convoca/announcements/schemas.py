from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from convoca.authorization.idempotency import IdempotentRequest
from convoca.core.pagination import PageRequest
from convoca.core.schemas import MultiLine, RequestModel, ResponseModel, SingleLine
from convoca.files.attachments import MAX_ATTACHMENT_COUNT
from convoca.files.schemas import FileMetadata
from convoca.models.announcements import AnnouncementStatus
from convoca.models.communities import Role
from convoca.users.schemas import UserSummary


class AnnouncementContent(RequestModel):
    title: SingleLine = Field(min_length=1, max_length=120)
    body: MultiLine = Field(min_length=1, max_length=10000)
    requires_ack: bool = False
    attachment_ids: set[UUID] = Field(default_factory=set, max_length=MAX_ATTACHMENT_COUNT)


class AnnouncementCreate(AnnouncementContent, IdempotentRequest):
    pass


class AnnouncementUpdate(AnnouncementContent):
    """An attachment that neither list names is kept: another organizer may have just added it."""

    edit_id: UUID = Field(default_factory=uuid4, description="A retry with this id has no effect.")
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
    community_id: UUID
    title: str
    excerpt: str
    author: UserSummary | None
    status: AnnouncementStatus
    requires_ack: bool
    published_at: datetime
    edited_at: datetime | None
    is_seen: bool
    acknowledged_at: datetime | None
    progress: AcknowledgementProgress | None = Field(description="Only for organizers.")


class AnnouncementDetail(AnnouncementSummary):
    author_role: Role
    body: str
    attachments: list[FileMetadata]
    thread_id: UUID
    reply_count: int
    is_own: bool
    can_manage: bool
    can_remind: bool


class Acknowledgement(ResponseModel):
    announcement_id: UUID
    user_id: UUID
    at: datetime
