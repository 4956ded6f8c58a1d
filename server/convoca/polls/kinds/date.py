from collections import Counter
from collections.abc import Mapping, Sequence
from typing import Literal

from pydantic import Field

from convoca.core.schemas import RequestModel, ResponseModel
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import (
    check_selection,
    require_option_count,
)
from convoca.polls.options import OptionContent
from convoca.polls.tally.base import OptionTally, list_highest_score_ids


class DateConfig(RequestModel):
    kind: Literal["date"]


class DateAnswer(RequestModel):
    kind: Literal["date"]
    availability: dict[str, Literal["yes", "maybe", "no"]]


class SlotAvailability(ResponseModel):
    option_id: str
    yes_count: int
    maybe_count: int
    no_count: int


class DateTally(OptionTally):
    kind: Literal["date"] = "date"
    slots: list[SlotAvailability] = Field(description="Best first: by yes, then by maybe.")


def summarize_slot(option_id: str, ballots: Sequence[Mapping[str, str]]) -> SlotAvailability:
    counts = Counter(ballot[option_id] for ballot in ballots)
    return SlotAvailability(
        option_id=option_id,
        yes_count=counts["yes"],
        maybe_count=counts["maybe"],
        no_count=counts["no"],
    )


def tally_date_slots(option_ids: list[str], ballots: Sequence[Mapping[str, str]]) -> DateTally:
    slots = [summarize_slot(option_id, ballots) for option_id in option_ids]
    scores = {slot.option_id: (slot.yes_count, slot.maybe_count) for slot in slots}
    is_anyone_available = max(scores.values()) > (0, 0)
    return DateTally(
        slots=sorted(slots, key=lambda slot: scores[slot.option_id], reverse=True),
        winner_ids=list_highest_score_ids(scores) if is_anyone_available else [],
    )


class DateKind(PollKindDefinition[DateConfig, DateAnswer, DateTally]):
    def check_options(self, options: list[OptionContent], config: DateConfig) -> None:
        require_option_count(options)
        if not all(option.is_slot for option in options):
            raise ValueError("options must be slots")

    def check_answer(self, answer: DateAnswer, option_ids: list[str], config: DateConfig) -> None:
        check_selection(answer.availability, option_ids, min_count=len(option_ids))

    def tally_answers(self, poll: TallyInput[DateConfig]) -> DateTally:
        return tally_date_slots(poll.option_ids, poll.list_values("availability"))

    def list_csv_cells(self, answer: DateAnswer, option_ids: list[str]) -> list[Cell]:
        return [answer.availability[option_id] for option_id in option_ids]

    def sort_options(self, options: list[OptionContent]) -> list[OptionContent]:
        # A slot's label is ISO 8601 in UTC, so its text order is chronological.
        return sorted(options, key=OptionContent.format_label)
