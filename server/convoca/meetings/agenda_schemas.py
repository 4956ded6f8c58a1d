from typing import Annotated
from uuid import UUID

from pydantic import Field

from convoca.authorization.idempotency import IdempotentRequest
from convoca.authorization.versions import VersionedRequest
from convoca.core.schemas import Instant, MultiLine, RequestModel, ResponseModel, SingleLine
from convoca.files.attachments import MAX_ATTACHMENT_COUNT
from convoca.files.schemas import FileMetadata
from convoca.models.meetings import MeetingStatus
from convoca.models.polls import PollKind, PollStatus
from convoca.polls.meeting_terms import UNSCHEDULED_CLOSING_TIME
from convoca.polls.paper.schemas import PaperTotals
from convoca.polls.schemas import PollCreate
from convoca.polls.text_schemas import Description, Question

MAX_ITEM_COUNT = 50

NoteText = Annotated[MultiLine, Field(min_length=1, max_length=5000)]


class AgendaItemContent(RequestModel):
    title: SingleLine = Field(min_length=1, max_length=120)
    body: MultiLine = Field(default="", max_length=5000)
    attachment_ids: set[UUID] = Field(default_factory=set, max_length=MAX_ATTACHMENT_COUNT)


class AgendaItemCreate(AgendaItemContent, IdempotentRequest):
    pass


class AgendaItemUpdate(AgendaItemContent, VersionedRequest):
    removed_attachment_ids: set[UUID] = Field(default_factory=set, max_length=MAX_ATTACHMENT_COUNT)


class ItemPositionRequest(RequestModel):
    index: int = Field(ge=0, le=MAX_ITEM_COUNT - 1)


class CurrentItemRequest(RequestModel):
    item_id: UUID


class NoteCreate(IdempotentRequest):
    text: NoteText


class NoteUpdate(VersionedRequest):
    text: NoteText


class MeetingPollCreate(PollCreate):
    """The meeting sets the electorate, the quorum and the times, so those fields are ignored."""

    closes_at: Instant = UNSCHEDULED_CLOSING_TIME


class AmendmentCreate(IdempotentRequest):
    """The motion's whole new wording."""

    question: Question
    description: Description = ""


class VoteOpening(RequestModel):
    allows_no_quorum: bool = Field(default=False, description="Otherwise no quorum gets a 409.")


class ShowOfHands(VoteOpening):
    totals: PaperTotals = Field(description="paperCount is the number of voters who took part.")


class VoteSummary(ResponseModel):
    id: UUID
    kind: PollKind
    question: str
    status: PollStatus
    eligible_count: int = Field(description="0 if the vote has not opened.")
    anonymous: bool
    paper_ballots: bool
    motion_id: UUID | None = Field(description="Set in an amendment.")
    is_amendable: bool
    is_amended: bool
    quorum_reached: bool | None
    passed: bool | None = Field(description="Null unless it is a decided motion or amendment.")
    pending_voter_ids: list[UUID | None] = Field(
        description="The ballots that the viewer has yet to cast. Null is the viewer's own."
    )


class AgendaItemSummary(ResponseModel):
    id: UUID
    title: str
    attachment_count: int
    votes: list[VoteSummary] = Field(description="Each motion follows its amendments.")


class Agenda(ResponseModel):
    status: MeetingStatus
    current_item_id: UUID | None
    items: list[AgendaItemSummary]


class NoteResponse(ResponseModel):
    id: UUID
    version: int
    item_id: UUID
    text: str


class AgendaItemDetail(ResponseModel):
    id: UUID
    version: int
    meeting_id: UUID
    community_id: UUID
    title: str
    body: str
    attachments: list[FileMetadata]
    notes: list[NoteResponse] = Field(description="Empty for a member until the minutes are final.")
