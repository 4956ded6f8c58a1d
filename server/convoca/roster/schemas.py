from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from convoca.auth.schemas import EmailAddress
from convoca.authorization.idempotency import IdempotentRequest
from convoca.authorization.versions import VersionedRequest
from convoca.core.pagination import PageRequest
from convoca.core.schemas import RequestModel, ResponseModel, SingleLine
from convoca.models.users import Language

MAX_ENTRY_COUNT = 20_000
INVITATION_BATCH_SIZE = 500


class RosterEntryFields(RequestModel):
    display_name: SingleLine = Field(min_length=1, max_length=100)
    household: SingleLine | None = Field(default=None, max_length=100)
    email: EmailAddress | None = None
    language: Language | None = None
    sub_community_id: UUID | None = None
    is_voting: bool = True


class RosterEntryCreate(RosterEntryFields, IdempotentRequest):
    pass


class RosterEntryUpdate(RosterEntryFields, VersionedRequest):
    pass


class RosterLink(RequestModel):
    user_id: UUID | None = Field(description="Null removes the link.")


class RosterFilter(StrEnum):
    ALL = auto()
    NOT_IN_APP = auto()
    NO_HOUSEHOLD = auto()


class RosterQuery(PageRequest):
    query: str = Field(default="", max_length=100)
    filter: RosterFilter = RosterFilter.ALL


class RosterEntryResponse(ResponseModel):
    id: UUID
    version: int
    community_id: UUID
    display_name: str | None = Field(description="Null after the linked account's deletion.")
    household: str | None
    household_id: UUID | None
    email: str | None
    language: Language | None
    sub_community_id: UUID | None
    is_voting: bool
    is_designated_voter: bool
    user_id: UUID | None
    member_name: str | None = Field(description="Null unless userId is a current member.")
    invited_at: datetime | None
    can_invite: bool


class RosterSummary(ResponseModel):
    entry_count: int
    household_count: int
    not_in_app_count: int
    invitable_count: int = Field(description="Entries that an e-mail invitation would go to.")


class OwnRosterEntry(ResponseModel):
    id: UUID
    display_name: str | None
    household: str | None
    email: str | None
    language: Language | None
    sub_community_id: UUID | None
    is_voting: bool
    is_designated_voter: bool
    has_household_voter: bool
    household_voter_name: str | None


class OwnRosterStatus(ResponseModel):
    entry: OwnRosterEntry | None


class RosterMatch(ResponseModel):
    """An unlinked entry that has the viewer's verified address."""

    entry_id: UUID
    community_id: UUID
    display_name: str
    household: str | None


class RosterInvitationRequest(RequestModel):
    entry_ids: list[UUID] | None = Field(
        default=None,
        max_length=INVITATION_BATCH_SIZE,
        description=f"By default, the next {INVITATION_BATCH_SIZE} entries that can be invited.",
    )


class RosterInvitationResult(ResponseModel):
    invited_count: int
