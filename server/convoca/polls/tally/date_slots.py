from collections import Counter
from collections.abc import Mapping, Sequence
from typing import Literal

from pydantic import Field

from convoca.core.schemas import ResponseModel
from convoca.polls.tally.base import OptionTally, find_leaders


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
        winner_ids=find_leaders(scores) if is_anyone_available else [],
    )
