from collections import Counter
from collections.abc import Iterable
from typing import Literal

from pydantic import Field

from convoca.core.schemas import RequestModel
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import (
    get_only_mark,
    require_no_options,
)
from convoca.polls.options import OptionContent
from convoca.polls.tally.base import TallyBase

LIKERT_POINT_COUNT = 5


class LikertConfig(RequestModel):
    kind: Literal["likert"]


class LikertAnswer(RequestModel):
    kind: Literal["likert"]
    value: int = Field(ge=1, le=LIKERT_POINT_COUNT, strict=True, description="5 is strongly agree.")


class LikertTally(TallyBase):
    kind: Literal["likert"] = "likert"
    distribution: list[int] = Field(description="From strongly disagree to strongly agree.")
    disagree_count: int
    agree_count: int


def tally_likert(values: Iterable[int]) -> LikertTally:
    counts = Counter(values)
    return LikertTally(
        distribution=[counts[value] for value in range(1, LIKERT_POINT_COUNT + 1)],
        disagree_count=counts[1] + counts[2],
        agree_count=counts[4] + counts[5],
    )


class LikertKind(PollKindDefinition[LikertConfig, LikertAnswer, LikertTally]):
    def check_options(self, options: list[OptionContent], config: LikertConfig) -> None:
        require_no_options(options)

    def check_answer(
        self, answer: LikertAnswer, option_ids: list[str], config: LikertConfig
    ) -> None:
        """Accept any answer: its model declares all of its rules."""

    def tally_answers(self, poll: TallyInput[LikertConfig]) -> LikertTally:
        return tally_likert(poll.list_values("value"))

    def parse_marks(self, marks: list[str]) -> dict[str, object]:
        values = {str(value): value for value in range(1, LIKERT_POINT_COUNT + 1)}
        return {"value": values.get(get_only_mark(marks))}

    def list_csv_cells(self, answer: LikertAnswer, option_ids: list[str]) -> list[Cell]:
        return [answer.value]
