from collections.abc import Mapping, Sequence
from typing import Annotated, Literal

from pydantic import Field

from convoca.core.schemas import RequestModel
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import check_selection, require_labels, require_valid
from convoca.polls.options import OptionContent
from convoca.polls.tally.base import OptionTally, list_highest_score_ids

MAX_BUDGET_TOTAL = 1_000_000


class BudgetConfig(RequestModel):
    kind: Literal["budget"]
    total: int = Field(ge=1, le=MAX_BUDGET_TOTAL)


class BudgetAnswer(RequestModel):
    kind: Literal["budget"]
    points: dict[str, Annotated[int, Field(ge=0, le=MAX_BUDGET_TOTAL, strict=True)]]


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
        winner_ids=list_highest_score_ids(points) if ballots else [],
    )


class BudgetKind(PollKindDefinition[BudgetConfig, BudgetAnswer, BudgetTally]):
    def check_options(self, options: list[OptionContent], config: BudgetConfig) -> None:
        require_labels(options)

    def check_answer(
        self, answer: BudgetAnswer, option_ids: list[str], config: BudgetConfig
    ) -> None:
        check_selection(answer.points, option_ids, min_count=1)
        require_valid(
            sum(answer.points.values()) == config.total, f"points must total {config.total}"
        )

    def tally_answers(self, poll: TallyInput[BudgetConfig]) -> BudgetTally:
        return tally_budget(poll.option_ids, poll.list_values("points"))

    def list_csv_cells(self, answer: BudgetAnswer, option_ids: list[str]) -> list[Cell]:
        return [answer.points.get(option_id, 0) for option_id in option_ids]
