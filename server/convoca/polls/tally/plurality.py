from collections import Counter
from collections.abc import Iterable
from itertools import chain
from typing import Literal

from pydantic import Field, computed_field

from convoca.polls.tally.base import OptionTally
from convoca.polls.tally.ties import filter_by_total

PluralityKind = Literal["single_choice", "multiple_choice", "approval"]


class PluralityTally(OptionTally):
    kind: PluralityKind
    winner_ids: list[str] = Field(
        description="Every option with votes that is at or above the last seat's total."
    )
    vote_counts: dict[str, int]
    seat_count: int = 1

    # Derived on each read, because a snapshot from before seats existed does not store it.
    @computed_field(description="Those of winnerIds that tie for a seat that not all can have.")
    def tied_ids(self) -> list[str]:
        if len(self.winner_ids) <= self.seat_count:
            return []
        return filter_by_total(self.winner_ids, self.vote_counts, min)


def tally_plurality(
    kind: PluralityKind,
    option_ids: list[str],
    selections: Iterable[Iterable[str]],
    seat_count: int = 1,
) -> PluralityTally:
    counter = Counter(chain.from_iterable(selections))
    last_seat_total = min((total for _, total in counter.most_common(seat_count)), default=1)
    return PluralityTally(
        kind=kind,
        vote_counts={option_id: counter[option_id] for option_id in option_ids},
        winner_ids=[option_id for option_id in option_ids if counter[option_id] >= last_seat_total],
        seat_count=seat_count,
    )
