from datetime import datetime
from uuid import UUID

from pydantic import Field

from convoca.authorization.idempotency import IdempotentRequest
from convoca.core.pagination import PageRequest
from convoca.core.schemas import RequestModel, ResponseModel, SingleLine
from convoca.files.schemas import FileMetadata
from convoca.models.announcements import AnnouncementStatus
from convoca.users.schemas import UserSummary


class AnnouncementContent(RequestModel):
    title: SingleLine = Field(min_length=1, max_length=120)
    body: str = Field(min_length=1, max_length=10000)
    requires_ack: bool = False
    attachment_ids: set[UUID] = Field(default_factory=set, max_length=10)


class AnnouncementCreate(AnnouncementContent, IdempotentRequest):
    pass


class AnnouncementUpdate(AnnouncementContent):
    reset_acknowledgements: bool = False


class RecipientQuery(PageRequest):
    acknowledged: bool = False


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
