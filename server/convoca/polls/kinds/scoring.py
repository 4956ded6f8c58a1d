from collections import Counter
from collections.abc import Mapping, Sequence
from typing import Annotated, Literal

from pydantic import Field

from convoca.core.schemas import RequestModel, ResponseModel
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import (
    check_selection,
    require_labels,
)
from convoca.polls.options import OptionContent
from convoca.polls.tally.base import OptionTally, list_highest_score_ids

MAX_SCORE = 5


class ScoringConfig(RequestModel):
    kind: Literal["scoring"]


class ScoringAnswer(RequestModel):
    kind: Literal["scoring"]
    scores: dict[str, Annotated[int, Field(ge=0, le=MAX_SCORE, strict=True)]]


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
        winner_ids=list_highest_score_ids(totals) if ballots else [],
    )


class ScoringKind(PollKindDefinition[ScoringConfig, ScoringAnswer, ScoringTally]):
    def check_options(self, options: list[OptionContent], config: ScoringConfig) -> None:
        require_labels(options)

    def check_answer(
        self, answer: ScoringAnswer, option_ids: list[str], config: ScoringConfig
    ) -> None:
        check_selection(answer.scores, option_ids, min_count=len(option_ids))

    def tally_answers(self, poll: TallyInput[ScoringConfig]) -> ScoringTally:
        return tally_scoring(poll.option_ids, poll.list_values("scores"))

    def list_csv_cells(self, answer: ScoringAnswer, option_ids: list[str]) -> list[Cell]:
        return [answer.scores[option_id] for option_id in option_ids]
