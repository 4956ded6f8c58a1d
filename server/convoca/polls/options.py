import datetime
from typing import Self

from pydantic import Field, TypeAdapter, model_validator

from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.core.schemas import (
    CalendarDate,
    Instant,
    MultiLine,
    RequestModel,
    ResponseModel,
    SingleLine,
)
from convoca.core.text import build_comparison_key

MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 30


class OptionContent(RequestModel):
    """A label, or in a date poll a slot: either `date`, or `startsAt` and `endsAt`."""

    label: SingleLine = Field(default="", max_length=120)
    description: MultiLine = Field(default_factory=str, max_length=1000)
    translation_key: str = Field(
        default_factory=str,
        max_length=120,
        description="Chosen by the client, to identify the option after an edit changes its id.",
    )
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

    @property
    def is_slot(self) -> bool:
        return self.date is not None or self.starts_at is not None

    def format_label(self) -> str:
        times: list[datetime.date | None] = [self.date, self.starts_at, self.ends_at]
        return "/".join(time.isoformat() for time in times if time) or self.label


class PollOption(ResponseModel):
    """A stored `OptionContent`. It has no validators, because every read of a poll builds it."""

    id: str
    label: str = ""
    description: str = Field(default_factory=str)
    translation_key: str = Field(default_factory=str)
    date: datetime.date | None = None
    starts_at: datetime.datetime | None = None
    ends_at: datetime.datetime | None = None


OPTIONS_ADAPTER = TypeAdapter(list[PollOption])


def require_distinct_options(options: list[OptionContent]) -> None:
    labels = [build_comparison_key(option.format_label()) for option in options]
    if "" in labels or len(set(labels)) < len(labels):
        raise InvalidInputError(
            ErrorCode.INVALID_INPUT, "body.options: must be distinct and not empty"
        )
