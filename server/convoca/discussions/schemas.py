from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from convoca.authorization.idempotency import IdempotentRequest
from convoca.authorization.mutes import Mute
from convoca.core.pagination import Page, PageRequest
from convoca.core.schemas import MultiLine, RequestModel, ResponseModel, SingleLine
from convoca.models.communities import Role
from convoca.models.discussions import PostStatus, SubjectType
from convoca.users.schemas import UserSummary

PostBody = Annotated[MultiLine, Field(min_length=1, max_length=5000)]


class ThreadCreate(IdempotentRequest):
    title: SingleLine = Field(min_length=1, max_length=120)
    body: PostBody


class PostCreate(IdempotentRequest):
    body: PostBody
    parent_id: UUID | None = None


class PostUpdate(RequestModel):
    body: PostBody


class PostListQuery(PageRequest):
    from_post_id: UUID | None = Field(default=None, description="Skip the posts before this one.")


class ReadMarkerUpdate(RequestModel):
    last_post_number: int = Field(ge=0)


class ThreadBase(ResponseModel):
    id: UUID
    community_id: UUID
    title: str = Field(description="Empty if hidden or deleted.")
    subject_type: SubjectType
    subject_id: UUID | None
    reply_count: int
    last_post_number: int
    last_activity_at: datetime


class ThreadSummary(ThreadBase):
    unread_count: int = Field(description="At most 100.")
    latest_excerpt: str | None
    latest_author_name: str | None


class ThreadDetail(ThreadBase):
    first_unread_post_id: UUID | None
    mute: Mute | None = Field(description="The viewer's mute, which disables the composer.")


class PostResponse(ResponseModel):
    id: UUID
    thread_id: UUID
    parent_id: UUID | None
    is_root: bool
    depth: int
    status: PostStatus
    body: str | None = Field(description="Null in the placeholder of a deleted or hidden post.")
    author: UserSummary | None
    author_role: Role
    is_own: bool
    created_at: datetime
    edited_at: datetime | None


class EarlierPage(ResponseModel):
    """The query parameters of the page that ends directly before another page."""

    from_post_id: UUID
    limit: int


class PostPage(Page[PostResponse]):
    earlier_page: EarlierPage | None = Field(
        description="Null at the start of the thread, with a cursor, and without fromPostId."
    )
