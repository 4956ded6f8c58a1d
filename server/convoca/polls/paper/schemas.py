from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from convoca.authorization.versions import VersionedRequest
from convoca.core.pagination import PageRequest
from convoca.core.schemas import RequestModel, ResponseModel
from convoca.models.voters import VoterStatus
from convoca.polls.kinds.registry import Answer
from convoca.polls.options import MAX_OPTION_COUNT
from convoca.users.schemas import NameTag, UserSummary

MAX_PAPER_COUNT = 20_000

PaperNumber = Annotated[int, Field(ge=0, le=MAX_PAPER_COUNT)]


class VoterQuery(PageRequest):
    query: str = Field(default="", max_length=100, description="Matches names and households.")


class VoterName(ResponseModel):
    display_name: str | None = Field(description="Null if the account or entry is gone.")
    name_tag: NameTag = None
    household: str | None


class Voter(VoterName):
    id: UUID
    sub_community_name: str | None
    is_entry_removed: bool = Field(description="Such a voter keeps their vote in this poll.")
    holder: VoterName | None = Field(description="Who votes for them by proxy.")
    status: VoterStatus


class PaperTotals(RequestModel):
    paper_count: PaperNumber = Field(description="The valid papers that these marks are on.")
    mark_counts: dict[str, PaperNumber] = Field(
        max_length=MAX_OPTION_COUNT,
        description="By option id, by a motion's choice, or by a point of the agreement scale.",
    )


class Papers(RequestModel):
    """The valid papers, as `totals` or one by one as `answers`, and the spoiled ones."""

    totals: PaperTotals | None = None
    answers: list[Answer] = Field(default_factory=list, max_length=MAX_PAPER_COUNT)
    spoiled_count: PaperNumber = 0

    @model_validator(mode="after")
    def require_one_form(self) -> Self:
        if self.totals and self.answers:
            raise ValueError("totals and answers cannot both be given")
        return self

    @property
    def entered_count(self) -> int:
        return (self.totals.paper_count if self.totals else len(self.answers)) + self.spoiled_count


class PaperCountUpdate(VersionedRequest):
    papers: Papers
    is_complete: bool = Field(default=True, description="False saves an unfinished count.")


class PaperCountConfirmation(RequestModel):
    expected_version: int = Field(description="The version that the teller has checked.")


class PaperCountDetail(ResponseModel):
    version: int
    papers: Papers
    is_complete: bool
    entered_by: UserSummary | None
    can_confirm: bool
