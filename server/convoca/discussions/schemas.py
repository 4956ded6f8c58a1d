from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from convoca.authorization.idempotency import IdempotentRequest
from convoca.authorization.mutes import Mute
from convoca.core.pagination import MAX_PAGE_SIZE, Page, PageRequest
from convoca.core.schemas import MultiLine, RequestModel, ResponseModel, SingleLine
from convoca.images.schemas import ImageResponse, ImageSelection
from convoca.models.communities import Role
from convoca.models.conversation import ReactionKind, SubscriptionState
from convoca.models.discussions import PostStatus, SubjectType
from convoca.users.schemas import UserSummary

MAX_UNREAD_POST_IDS = 1000
MAX_BODY_LENGTH = 5000
MAX_MENTION_COUNT = 20

ThreadTitle = Annotated[SingleLine, Field(min_length=1, max_length=120)]


class MentionedMember(RequestModel):
    user_id: UUID
    name: str = Field(min_length=1, max_length=100, description="Follows an @ in the body.")


class PostContent(ImageSelection):
    body: MultiLine = Field(default="", max_length=MAX_BODY_LENGTH)
    mentions: list[MentionedMember] = Field(
        default_factory=list, max_length=MAX_MENTION_COUNT, description="In the order of the body."
    )

    @model_validator(mode="after")
    def require_text_or_image(self) -> Self:
        if not (self.body or self.image_ids):
            raise ValueError("body must not be empty without imageIds")
        return self


class ThreadCreate(PostContent, IdempotentRequest):
    title: ThreadTitle
    body: MultiLine = Field(min_length=1, max_length=MAX_BODY_LENGTH)


class ThreadUpdate(RequestModel):
    title: ThreadTitle


class PostCreate(PostContent, IdempotentRequest):
    parent_id: UUID | None = None


class SubscriptionUpdate(RequestModel):
    state: SubscriptionState


class PostListQuery(PageRequest):
    from_post_id: UUID | None = Field(default=None, description="Skip the posts before this one.")
    leading_count: int = Field(
        default=0, ge=0, le=MAX_PAGE_SIZE, description="Start this many posts before fromPostId."
    )


class ReadMarkerUpdate(RequestModel):
    post_ids: list[UUID] = Field(default_factory=list, max_length=MAX_UNREAD_POST_IDS)
    last_post_number: int | None = Field(
        default=None, ge=0, description="Also marks every post up to this number as read."
    )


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
    unread_count: int
    latest_excerpt: str | None = Field(description="Null if the viewer has blocked its author.")
    latest_author_name: str | None


class ThreadDetail(ThreadBase):
    first_unread_post_id: UUID | None
    unread_post_ids: list[UUID] = Field(
        description=f"The first {MAX_UNREAD_POST_IDS}, in display order."
    )
    last_post_id: UUID | None = Field(description="The last in display order.")
    can_edit_title: bool
    subscription: SubscriptionState | None
    mute: Mute | None = Field(description="The viewer's mute, which disables the composer.")


class ReactionCount(ResponseModel):
    kind: ReactionKind
    count: int
    is_own: bool = Field(description="Whether the count includes the viewer.")


class ReactionResponse(ResponseModel):
    user: UserSummary
    kind: ReactionKind


class PostResponse(ResponseModel):
    id: UUID
    thread_id: UUID
    parent_id: UUID | None
    is_root: bool
    depth: int
    status: PostStatus
    body: str | None = Field(description="Null in the placeholder of a deleted or hidden post.")
    mentions: list[MentionedMember]
    images: list[ImageResponse]
    reactions: list[ReactionCount]
    author: UserSummary | None
    author_role: Role
    is_author_blocked: bool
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
