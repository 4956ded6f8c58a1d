"""What an organizer sets for a poll kind: its options and its config."""

import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Self

from pydantic import Field, TypeAdapter, model_validator

from convoca.core.schemas import CalendarDate, Instant, RequestModel, ResponseModel, SingleLine
from convoca.models.polls import PollKind

MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 30
MAX_BUDGET_TOTAL = 1_000_000
KINDS_WITHOUT_OPTIONS = {
    PollKind.YES_NO,
    PollKind.YES_NO_ABSTAIN,
    PollKind.LIKERT,
    PollKind.OPEN_TEXT,
    PollKind.NUMERIC_ESTIMATE,
}

Estimate = Annotated[float, Field(ge=-1e12, le=1e12, strict=True)]


class OptionContent(RequestModel):
    """A label, or in a date poll a slot: either `date`, or `startsAt` and `endsAt`."""

    label: SingleLine = Field(default="", max_length=120)
    date: CalendarDate | None = None
    starts_at: Instant | None = None
    ends_at: Instant | None = None

    @model_validator(mode="after")
    def require_consistent_slot(self) -> Self:
        if self.starts_at is None and self.ends_at is None:
            return self
        if self.date or not (self.starts_at and self.ends_at and self.starts_at < self.ends_at):
            raise ValueError("a slot needs either date, or startsAt before endsAt")
        return self

    def format_label(self) -> str:
        times: list[datetime.date | None] = [self.date, self.starts_at, self.ends_at]
        return "/".join(time.isoformat() for time in times if time) or self.label


class PollOption(ResponseModel):
    """A stored `OptionContent`. It has no validators, because every read of a poll builds it."""

    id: str
    label: str = ""
    date: datetime.date | None = None
    starts_at: datetime.datetime | None = None
    ends_at: datetime.datetime | None = None


OPTIONS_ADAPTER = TypeAdapter(list[PollOption])


class PassThreshold(StrEnum):
    MAJORITY = auto()
    TWO_THIRDS = auto()
    THREE_QUARTERS = auto()


class EmptyConfig(RequestModel):
    kind: Literal[
        "single_choice",
        "approval",
        "ranked",
        "scoring",
        "likert",
        "date",
        "feature_feedback",
        "open_text",
    ]


class MotionConfig(RequestModel):
    kind: Literal["yes_no", "yes_no_abstain"]
    threshold: PassThreshold = PassThreshold.MAJORITY


class MultipleChoiceConfig(RequestModel):
    kind: Literal["multiple_choice"]
    max: int = Field(ge=1, le=MAX_OPTION_COUNT)


class BudgetConfig(RequestModel):
    kind: Literal["budget"]
    total: int = Field(ge=1, le=MAX_BUDGET_TOTAL)


class EstimateConfig(RequestModel):
    kind: Literal["numeric_estimate"]
    unit: SingleLine = Field(default="", max_length=20)
    min: Estimate | None = None
    max: Estimate | None = None

    @model_validator(mode="after")
    def require_min_below_max(self) -> Self:
        if self.min is not None and self.max is not None and self.min >= self.max:
            raise ValueError("min must be less than max")
        return self


PollConfig = Annotated[
    EmptyConfig | MotionConfig | MultipleChoiceConfig | BudgetConfig | EstimateConfig,
    Field(discriminator="kind"),
]
CONFIG_ADAPTER: TypeAdapter[PollConfig] = TypeAdapter(PollConfig)
