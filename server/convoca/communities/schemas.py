from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from convoca.authorization.idempotency import IdempotentRequest
from convoca.authorization.versions import VersionedRequest
from convoca.core.schemas import ResponseModel, SingleLine
from convoca.images.covers import Cover
from convoca.models.communities import Role
from convoca.models.users import Language

CommunityName = Annotated[SingleLine, Field(min_length=3, max_length=60)]
CommunityDescription = Annotated[str, Field(max_length=1000)]
JoinQuestion = Annotated[SingleLine, Field(max_length=200)]


class CommunityCreate(IdempotentRequest):
    name: CommunityName
    description: CommunityDescription = ""
    language: Language = Language.EN
    requires_approval: bool = False
    join_question: JoinQuestion = ""


class SubCommunityCreate(IdempotentRequest):
    name: CommunityName
    description: CommunityDescription = ""
    is_open: bool = False


class CommunityUpdate(VersionedRequest):
    name: CommunityName | None = None
    description: CommunityDescription | None = None
    language: Language | None = None
    requires_approval: bool | None = None
    join_question: JoinQuestion | None = None
    is_open: bool | None = None
    members_can_upload: bool | None = None
    calendar_feed_enabled: bool | None = None
    email_includes_text: bool | None = None


class CommunityResponse(ResponseModel):
    id: UUID
    version: int
    parent_id: UUID | None
    root_id: UUID
    name: str
    description: str
    cover: Cover | None = Field(default=None, description="Null until an organizer chooses one.")
    has_checklist: bool = Field(default=False, description="Only for the community's creator.")
    language: Language
    member_count: int | None = Field(description="Null if the viewer may see only the name.")
    requires_approval: bool
    join_question: str
    is_open: bool
    is_archived: bool
    members_can_upload: bool
    calendar_feed_enabled: bool
    email_includes_text: bool
    invite_code: str | None = Field(description="Only for organizers of a root community.")
    invite_expires_at: datetime | None
    role: Role | None = Field(description="The viewer's role. Null if they are not a member.")
    can_join: bool
    can_publish: bool
    can_upload: bool
    can_moderate: bool
    can_manage: bool
    can_add_sub_community: bool


class Checklist(ResponseModel):
    """The first steps in a new community."""

    has_cover: bool
    has_members: bool
    has_announcement: bool
    has_poll: bool
