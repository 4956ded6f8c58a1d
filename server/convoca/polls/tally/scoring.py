from collections import Counter
from collections.abc import Mapping, Sequence
from typing import Literal

from pydantic import Field

from convoca.core.schemas import ResponseModel
from convoca.polls.answers import MAX_SCORE
from convoca.polls.tally.base import OptionTally, find_leaders


class OptionScore(ResponseModel):
    option_id: str
    total: int
    mean: float | None
    distribution: list[int] = Field(description="Number of ballots for each score from 0 to 5.")


class ScoringTally(OptionTally):
    kind: Literal["scoring"] = "scoring"
    options: list[OptionScore] = Field(description="Best first.")


def summarize_scores(option_id: str, scores: list[int]) -> OptionScore:
    counts = Counter(scores)
    return OptionScore(
        option_id=option_id,
        total=sum(scores),
        mean=sum(scores) / len(scores) if scores else None,
        distribution=[counts[score] for score in range(MAX_SCORE + 1)],
    )


def tally_scoring(option_ids: list[str], ballots: Sequence[Mapping[str, int]]) -> ScoringTally:
    options = [
        summarize_scores(option_id, [ballot[option_id] for ballot in ballots])
        for option_id in option_ids
    ]
    totals = {option.option_id: option.total for option in options}
    return ScoringTally(
        options=sorted(options, key=lambda option: option.total, reverse=True),
        winner_ids=find_leaders(totals) if ballots else [],
    )
