from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field, computed_field

from convoca.core.pagination import PageRequest
from convoca.core.schemas import RequestModel, ResponseModel
from convoca.models.communities import Role
from convoca.users.schemas import UserSummary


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
    status: JoinStatus


class MemberQuery(PageRequest):
    query: str = Field(default="", max_length=100)
    staff_only: bool = Field(default=False, description="List only organizers and moderators.")


class RoleUpdate(RequestModel):
    role: Role


class Member(ResponseModel):
    user_id: UUID
    display_name: str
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
    was_removed: bool
    created_at: datetime
