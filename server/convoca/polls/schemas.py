from datetime import datetime
from enum import StrEnum, auto
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from convoca.authorization.idempotency import IdempotentRequest
from convoca.authorization.versions import VersionedRequest
from convoca.core.formatted_text import TextFormat
from convoca.core.pagination import Page, PageRequest
from convoca.core.schemas import Instant, MultiLine, RequestModel, ResponseModel, TimeZoneName
from convoca.models.polls import PollKind, PollStatus
from convoca.models.users import Language
from convoca.models.voters import Electorate
from convoca.polls.kinds.registry import Answer, PollConfig, Tally, get_kind_definition
from convoca.polls.options import MAX_OPTION_COUNT, OptionContent, PollOption
from convoca.polls.text_schemas import (
    Description,
    PollTextResponse,
    PollTranslation,
    PollTranslationRequest,
    Question,
)
from convoca.texts.schemas import TranslatableDetail, TranslatableRequest
from convoca.users.schemas import UserSummary


class PollTerms(RequestModel):
    """What voters are asked and promised. The first ballot locks it, and the description."""

    kind: PollKind
    question: Question
    options: list[OptionContent] = Field(default_factory=list, max_length=MAX_OPTION_COUNT)
    config: PollConfig = Field(description="May omit its kind, or be omitted if it has no fields.")
    electorate: Electorate = Electorate.MEMBERS
    quorum_percent: int | None = Field(default=None, ge=1, le=100)
    quorum_count: int | None = Field(default=None, ge=1, le=1_000_000)
    paper_ballots: bool = False
    anonymous: bool = Field(default=False, description="If omitted, it equals paperBallots.")
    live_results: bool = Field(description="If omitted, it is the opposite of anonymous.")

    @model_validator(mode="before")
    @classmethod
    def apply_dependent_defaults(cls, body: object) -> object:
        if not isinstance(body, dict):
            return body
        config = body.get("config") or {}
        if isinstance(config, dict):
            config = {"kind": body.get("kind"), **config}
        anonymous = body.get("anonymous", body.get("paperBallots", False))
        return {
            "anonymous": anonymous,
            "live_results": anonymous is False,
            **body,
            "config": config,
        }

    @model_validator(mode="after")
    def require_one_quorum(self) -> Self:
        if self.quorum_percent and self.quorum_count:
            raise ValueError("quorumPercent and quorumCount cannot both be set")
        return self

    @model_validator(mode="after")
    def require_secret_papers(self) -> Self:
        # Subtracting named or live counts from the result would reveal the papers.
        if self.paper_ballots and (self.live_results or not self.anonymous):
            raise ValueError("paperBallots requires anonymous=true and liveResults=false")
        return self

    @model_validator(mode="after")
    def require_matching_config(self) -> Self:
        if self.config.kind != self.kind.value:
            raise ValueError(f"config.kind={self.config.kind} must equal kind={self.kind}")
        return self

    @model_validator(mode="after")
    def check_options(self) -> Self:
        definition = get_kind_definition(self.kind)
        definition.check_options(self.options, self.config)
        self.options = definition.sort_options(self.options)
        return self


class PollContent(PollTerms, TranslatableRequest[PollTranslationRequest]):
    description: Description = ""
    opens_at: Instant | None = Field(default=None, description="Null opens the poll at once.")
    closes_at: Instant

    @model_validator(mode="after")
    def check_translated_options(self) -> Self:
        for translation in filter(None, (self.translations or {}).values()):
            translation.check_options(self.options)
        return self


class PollCreate(PollContent, IdempotentRequest):
    tied_poll_id: UUID | None = Field(
        default=None, description="The closed poll of which this one is the runoff."
    )
    time_zone: TimeZoneName = Field(
        default="UTC", description="Of the dates and times on blank paper ballots."
    )


class PollUpdate(PollContent, VersionedRequest):
    pass


class PollPhase(StrEnum):
    OPEN = auto()
    UPCOMING = auto()
    ENDED = auto()


class PollListQuery(PageRequest):
    phase: PollPhase | None = None


class CommentQuery(PageRequest):
    option_id: str = Field(default="", max_length=36, description="For kind=feature_feedback.")


class BallotQuery(RequestModel):
    voter_id: UUID | None = Field(
        default=None, description="A voter whose proxy the user holds. Null is the user."
    )


class BallotRequest(BallotQuery):
    answer: Answer
    poll_revision: int | None = Field(
        default=None, description="The revision that the voter saw. A newer one refuses the ballot."
    )


class OutcomeRequest(VersionedRequest):
    text: MultiLine = Field(min_length=1, max_length=2000)
    notify_again: bool = Field(
        default=False, description="Notifies members of an edit. The first outcome always does."
    )


class AddendumCreate(IdempotentRequest):
    text: MultiLine = Field(min_length=1, max_length=2000)


class OwnBallot(ResponseModel):
    answer: Answer | None = Field(
        description="Null before voting and after an anonymous poll ends."
    )


class BallotReceipt(OwnBallot):
    read_alert_count: int = Field(description="The voter's alerts that this ballot marked as read.")


class NamedVote(ResponseModel):
    voter: UserSummary | None
    is_proxy: bool = Field(default=False, description="`voter` cast it for someone else.")
    answer: Answer


class PollComment(ResponseModel):
    text: str
    author: UserSummary | None = Field(description="Always null in an anonymous poll.")


class NamedVotePage(Page[NamedVote]):
    has_hidden_texts: bool = Field(description="Moderation has replaced texts in this poll.")


class CommentPage(Page[PollComment]):
    has_hidden_texts: bool = Field(description="Moderation has removed texts from this poll.")


class ElectorateSizes(ResponseModel):
    members: int
    roster: int
    households: int


class IneligibilityReason(StrEnum):
    JOINED_LATER = auto()
    NOT_LINKED = auto()
    NON_VOTING_ENTRY = auto()
    NO_HOUSEHOLD = auto()
    NOT_DESIGNATED_VOTER = auto()
    NOT_LISTED_AT_OPENING = auto()
    HAS_PROXY = auto()
    NOT_PRESENT = auto()


class PollTellers(ResponseModel):
    entered_by: UserSummary | None
    confirmed_by: UserSummary | None
    is_self_confirmed: bool = Field(description="A sole organizer did both.")


class PollResults(ResponseModel):
    ballot_count: int = Field(description="The valid ballots, from the app and on paper.")
    paper_count: int = Field(description="The valid paper ballots.")
    spoiled_count: int = Field(description="They count toward the turnout and the quorum only.")
    eligible_count: int
    quorum_reached: bool | None = Field(description="Null if the poll has no quorum.")
    tally: Tally


class PollOutcome(ResponseModel):
    text: str
    author: UserSummary | None
    published_at: datetime


class Addendum(ResponseModel):
    id: UUID
    text: str
    author: UserSummary | None
    published_at: datetime


class PollLot(ResponseModel):
    seed_hash: str = Field(description="SHA-256 of the seed's text, in hexadecimal.")
    seed: str | None = Field(description="Null until the poll has closed.")


class Wording(ResponseModel):
    question: str
    description: str
    text_format: TextFormat


class MeetingVote(ResponseModel):
    agenda_item_id: UUID
    motion_id: UUID | None = Field(description="Set in an amendment.")
    previous_wording: Wording | None = Field(
        description="An amended motion's first wording, or what an opened amendment replaces."
    )
    proxy_count: int = Field(description="Those of eligibleCount who are represented.")
    is_show_of_hands: bool


class PollSummary(ResponseModel):
    id: UUID
    version: int
    community_id: UUID
    kind: PollKind
    question: str
    status: PollStatus
    anonymous: bool
    electorate: Electorate
    opens_at: datetime
    closes_at: datetime
    meeting_id: UUID | None = Field(
        default=None,
        description="Such a poll's times are far ahead until the chair opens and closes it.",
    )
    ballot_count: int
    eligible_count: int
    reply_count: int
    has_voted: bool
    has_pending_ballot: bool = Field(description="A proxy holder can have one after voting.")
    has_paper_ballot: bool
    can_vote: bool


class PollDetail(PollSummary, TranslatableDetail[PollTextResponse, PollTranslation]):
    author: UserSummary | None
    description: str
    late_translation_times: dict[Language, datetime] = Field(
        description="The translations that were added after the first ballot."
    )
    addenda: list[Addendum] = Field(description="Oldest first.")
    lot: PollLot | None = Field(description="Null before the opening, and in a kind without lots.")
    options: list[PollOption]
    config: PollConfig
    quorum_percent: int | None
    quorum_count: int | None
    required_ballot_count: int | None = Field(description="Either quorum as a number, once known.")
    paper_ballots: bool
    issued_paper_count: int
    is_teller: bool
    meeting_vote: MeetingVote | None = None
    tellers: PollTellers | None = Field(default=None, description="Set once papers are confirmed.")
    ineligibility_reason: IneligibilityReason | None = None
    live_results: bool
    revision: int
    thread_id: UUID
    can_manage: bool
    ended_early: bool
    ended_by_operator: bool
    ended_by: UserSummary | None = None
    outcome: PollOutcome | None = None
    event_id: UUID | None = Field(default=None, description="The scheduled event created from it.")
    runoff_id: UUID | None = Field(default=None, description="Its runoff, unless cancelled.")
    results: PollResults | None = Field(default=None, description="Null while they are hidden.")
