from collections import Counter
from collections.abc import Iterable
from itertools import chain
from typing import Literal

from convoca.polls.tally.base import OptionTally, find_leaders

PluralityKind = Literal["single_choice", "multiple_choice", "approval"]


class PluralityTally(OptionTally):
    kind: PluralityKind
    vote_counts: dict[str, int]


def tally_plurality(
    kind: PluralityKind, option_ids: list[str], selections: Iterable[Iterable[str]]
) -> PluralityTally:
    counter = Counter(chain.from_iterable(selections))
    vote_counts = {option_id: counter[option_id] for option_id in option_ids}
    winner_ids = find_leaders(vote_counts) if counter else []
    return PluralityTally(kind=kind, vote_counts=vote_counts, winner_ids=winner_ids)
