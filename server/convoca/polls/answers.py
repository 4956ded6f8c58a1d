"""The answer of each poll kind, with the rules that it must satisfy."""

from collections.abc import Collection
from typing import Annotated, Literal

from pydantic import Field, TypeAdapter

from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.core.schemas import RequestModel
from convoca.polls.configs import (
    MAX_BUDGET_TOTAL,
    MAX_OPTION_COUNT,
    BudgetConfig,
    Estimate,
    EstimateConfig,
    MultipleChoiceConfig,
    PollConfig,
)

MAX_SCORE = 5
LIKERT_POINT_COUNT = 5


def require_valid(condition: bool, detail: str) -> None:
    if not condition:
        raise InvalidInputError(ErrorCode.INVALID_ANSWER, detail)


def check_selection(
    selected_ids: Collection[str], option_ids: list[str], *, min_count: int
) -> None:
    require_valid(set(selected_ids) <= set(option_ids), "answer names an unknown option")
    require_valid(len(set(selected_ids)) == len(selected_ids), "answer repeats an option")
    require_valid(len(selected_ids) >= min_count, f"answer must name at least {min_count} options")


class AnswerBase(RequestModel):
    def check_rules(self, option_ids: list[str], config: PollConfig) -> None:
        """Raise InvalidInputError if the answer does not fit this poll's options and config."""


class SingleChoiceAnswer(AnswerBase):
    kind: Literal["single_choice"]
    option_id: str

    def check_rules(self, option_ids: list[str], config: PollConfig) -> None:
        check_selection([self.option_id], option_ids, min_count=1)


class SelectionAnswer(AnswerBase):
    kind: Literal["multiple_choice", "approval"]
    option_ids: list[str] = Field(max_length=MAX_OPTION_COUNT)

    def check_rules(self, option_ids: list[str], config: PollConfig) -> None:
        check_selection(self.option_ids, option_ids, min_count=0)
        if isinstance(config, MultipleChoiceConfig):
            require_valid(
                1 <= len(self.option_ids) <= config.max,
                f"optionIds must have 1 to {config.max} items",
            )


class MotionAnswer(AnswerBase):
    kind: Literal["yes_no", "yes_no_abstain"]
    choice: Literal["yes", "no", "abstain"]

    def check_rules(self, option_ids: list[str], config: PollConfig) -> None:
        if self.kind == "yes_no":
            require_valid(self.choice != "abstain", "kind=yes_no does not allow abstaining")


class RankedAnswer(AnswerBase):
    kind: Literal["ranked"]
    option_ids: list[str] = Field(max_length=MAX_OPTION_COUNT, description="Best first.")

    def check_rules(self, option_ids: list[str], config: PollConfig) -> None:
        check_selection(self.option_ids, option_ids, min_count=1)


class ScoringAnswer(AnswerBase):
    kind: Literal["scoring"]
    scores: dict[str, Annotated[int, Field(ge=0, le=MAX_SCORE, strict=True)]]

    def check_rules(self, option_ids: list[str], config: PollConfig) -> None:
        check_selection(self.scores, option_ids, min_count=len(option_ids))


class LikertAnswer(AnswerBase):
    kind: Literal["likert"]
    value: int = Field(ge=1, le=LIKERT_POINT_COUNT, strict=True, description="5 is strongly agree.")


class DateAnswer(AnswerBase):
    kind: Literal["date"]
    availability: dict[str, Literal["yes", "maybe", "no"]]

    def check_rules(self, option_ids: list[str], config: PollConfig) -> None:
        check_selection(self.availability, option_ids, min_count=len(option_ids))


class BudgetAnswer(AnswerBase):
    kind: Literal["budget"]
    points: dict[str, Annotated[int, Field(ge=0, le=MAX_BUDGET_TOTAL, strict=True)]]

    def check_rules(self, option_ids: list[str], config: PollConfig) -> None:
        assert isinstance(config, BudgetConfig)
        check_selection(self.points, option_ids, min_count=1)
        require_valid(
            sum(self.points.values()) == config.total, f"points must total {config.total}"
        )


class Feedback(RequestModel):
    vote: Literal["up", "down"]
    comment: str = Field(default="", max_length=500)


class FeedbackAnswer(AnswerBase):
    kind: Literal["feature_feedback"]
    feedback: dict[str, Feedback]

    def check_rules(self, option_ids: list[str], config: PollConfig) -> None:
        check_selection(self.feedback, option_ids, min_count=1)


class OpenTextAnswer(AnswerBase):
    kind: Literal["open_text"]
    text: str = Field(min_length=1, max_length=2000)


class EstimateAnswer(AnswerBase):
    kind: Literal["numeric_estimate"]
    value: Estimate

    def check_rules(self, option_ids: list[str], config: PollConfig) -> None:
        assert isinstance(config, EstimateConfig)
        if config.min is not None:
            require_valid(self.value >= config.min, f"value must be at least {config.min}")
        if config.max is not None:
            require_valid(self.value <= config.max, f"value must be at most {config.max}")


Answer = Annotated[
    SingleChoiceAnswer
    | SelectionAnswer
    | MotionAnswer
    | RankedAnswer
    | ScoringAnswer
    | LikertAnswer
    | DateAnswer
    | BudgetAnswer
    | FeedbackAnswer
    | OpenTextAnswer
    | EstimateAnswer,
    Field(discriminator="kind"),
]
ANSWER_ADAPTER: TypeAdapter[Answer] = TypeAdapter(Answer)
