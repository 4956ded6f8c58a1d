from datetime import datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from convoca.core.pagination import PageRequest
from convoca.core.schemas import MultiLine, RequestModel, ResponseModel
from convoca.images.schemas import ImageResponse
from convoca.models.moderation import (
    ActionType,
    AppealStatus,
    ReportReason,
    ReportStatus,
    TargetType,
)
from convoca.polls.kinds.open_text import MAX_TEXT_LENGTH
from convoca.users.schemas import UserSummary


class TargetReference(RequestModel):
    community_id: UUID
    target_type: TargetType
    target_id: UUID


class ReportCreate(TargetReference):
    reason: ReportReason
    note: str = Field(default="", max_length=500)


class ActionCreate(TargetReference):
    action: Literal["dismiss", "hide", "mute", "hide_and_mute"]
    mute_days: Literal[1, 7, 30] = 1
    reason: ReportReason | None = Field(
        default=None, description="For a hide. Defaults to the most frequent reason of the reports."
    )


class CommentTargetCreate(RequestModel):
    text: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH)


class CommentTargetResponse(ResponseModel):
    target_id: UUID = Field(description="For a report or an action with targetType=comment.")


class AppealCreate(RequestModel):
    text: MultiLine = Field(min_length=20, max_length=1000)


class AppealDecision(RequestModel):
    status: Literal["upheld", "reversed"] = Field(description="upheld: the action stands.")


class OwnActionQuery(PageRequest):
    ref_id: UUID | None = Field(
        default=None,
        description="The id of a target, or of an action to list with its replacement.",
    )


class ReportedText(ResponseModel):
    title: str
    body: str
    images: list[ImageResponse]


class Target(ResponseModel):
    """A reported item as a moderator sees it."""

    type: TargetType
    id: UUID
    community_id: UUID
    author: UserSummary | None = Field(description="The author, uploader or reported user.")
    title: str = Field(description="The title, file name or poll question.")
    body: str
    images: list[ImageResponse]
    created_at: datetime
    is_hidden: bool
    reported_text: ReportedText | None = Field(
        description="The earliest reported text that differs from the current one."
    )


class ReportResponse(ResponseModel):
    id: UUID
    status: ReportStatus


class ReportedItem(ResponseModel):
    """The open reports of one target. Reporters are never named."""

    community_id: UUID
    target_type: TargetType
    target_id: UUID
    target: Target | None = Field(description="Null if it has been deleted.")
    affected_user: UserSummary | None
    reporter_count: int
    reasons: list[ReportReason] = Field(description="The most frequent first.")
    notes: list[str]
    can_mute: bool
    dismissal_restores_target: bool


class AppealResponse(ResponseModel):
    id: UUID
    text: str
    status: AppealStatus
    created_at: datetime
    decided_at: datetime | None


class AppealRestriction(StrEnum):
    """Why a moderator cannot take one or both decisions on a pending appeal."""

    OWN_CASE = auto()
    OWN_DECISION = auto()
    UPHOLDING_REQUIRES_ORGANIZER = auto()


class CommunityMute(ResponseModel):
    action_id: UUID
    community_id: UUID = Field(description="Where it was imposed. It also applies below.")
    until: datetime


class MemberMutes(ResponseModel):
    mute: CommunityMute | None = Field(description="The mute imposed in this community.")
    inherited_mute: CommunityMute | None = Field(description="The longest mute in an ancestor.")
    can_unmute: bool


class ActionResponse(ResponseModel):
    id: UUID
    community_id: UUID
    action: ActionType
    target_type: TargetType
    target_id: UUID
    target: Target | None
    affected_user: UserSummary | None
    moderator: UserSummary | None = Field(description="Null for a viewer who is not a moderator.")
    is_automatic: bool
    is_own_case: bool = Field(description="A sole organizer decided a case about themselves.")
    is_superseded: bool = Field(description="A later hide or mute has replaced it.")
    reason: ReportReason | None
    until: datetime | None
    other_mute: CommunityMute | None = Field(
        description="A mute that applies whatever becomes of this one."
    )
    created_at: datetime
    reversed_at: datetime | None
    appeal: AppealResponse | None
    appeal_restriction: AppealRestriction | None
    can_appeal: bool
    can_reverse: bool
    can_uphold_appeal: bool
    can_reverse_appeal: bool


class QueueCounts(ResponseModel):
    report_count: int
    appeal_count: int
