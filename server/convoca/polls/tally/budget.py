from collections.abc import Mapping, Sequence
from typing import Literal

from convoca.polls.tally.base import OptionTally, find_leaders


class BudgetTally(OptionTally):
    kind: Literal["budget"] = "budget"
    points: dict[str, int]
    total_points: int


def tally_budget(option_ids: list[str], ballots: Sequence[Mapping[str, int]]) -> BudgetTally:
    points = {
        option_id: sum(ballot.get(option_id, 0) for ballot in ballots) for option_id in option_ids
    }
    return BudgetTally(
        points=points,
        total_points=sum(points.values()),
        winner_ids=find_leaders(points) if ballots else [],
    )
