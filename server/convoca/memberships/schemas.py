from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field, computed_field

from convoca.core.pagination import PageRequest
from convoca.core.schemas import MultiLine, RequestModel, ResponseModel
from convoca.models.communities import Role
from convoca.roster.schemas import RosterMatch
from convoca.users.schemas import NameTag, PhotoId, UserSummary


class JoinStatus(StrEnum):
    NOT_MEMBER = auto()
    PENDING = auto()
    MEMBER = auto()


class Invite(ResponseModel):
    """The community behind an invite code, and the viewer's relation to it."""

    id: UUID
    name: str
    description: str
    member_count: int
    requires_approval: bool
    join_question: str = Field(description="Empty if the organizers ask the viewer nothing.")
    status: JoinStatus
    roster_matches: list[RosterMatch] = Field(description="Confirming one replaces the approval.")


class InviteAcceptance(RequestModel):
    answer: MultiLine = Field(default="", max_length=500, description="Answers joinQuestion.")
    roster_entry_id: UUID | None = Field(default=None, description="Confirms one of rosterMatches.")


class MemberQuery(PageRequest):
    query: str = Field(default="", max_length=100)
    staff_only: bool = Field(default=False, description="List only organizers and moderators.")


class RoleUpdate(RequestModel):
    role: Role


class Member(ResponseModel):
    user_id: UUID
    display_name: str
    name_tag: NameTag = None
    photo_id: PhotoId = None
    role: Role = Field(description="The highest role, including roles inherited from ancestors.")
    sub_community_ids: list[UUID]
    joined_at: datetime
    is_hidden: bool

    @computed_field(description="`role` and the roles that it includes.")
    def roles(self) -> list[Role]:
        return [role for role in Role if self.role.includes(role)]


class JoinRequestResponse(ResponseModel):
    community_id: UUID
    community_name: str
    user: UserSummary
    question: str
    answer: str
    was_removed: bool
    created_at: datetime


class BulkApproval(RequestModel):
    user_ids: list[UUID] = Field(min_length=1, max_length=1000)


class BulkApprovalResult(ResponseModel):
    approved_count: int = Field(description="Excludes requests that were already handled.")
