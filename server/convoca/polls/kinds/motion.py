"""The kinds yes_no and yes_no_abstain, which differ only in whether a voter can abstain."""

from collections import Counter
from collections.abc import Iterable
from enum import StrEnum, auto
from fractions import Fraction
from typing import Literal, Self

from pydantic import Field

from convoca.core.schemas import RequestModel
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import (
    get_only_mark,
    require_no_options,
    require_valid,
)
from convoca.polls.options import OptionContent
from convoca.polls.tally.base import TallyBase


class PassThreshold(StrEnum):
    MAJORITY = auto()
    TWO_THIRDS = auto()
    THREE_QUARTERS = auto()


class ThresholdBase(StrEnum):
    VOTES_CAST = auto()
    ELIGIBLE_VOTERS = auto()


class MotionConfig(RequestModel):
    kind: Literal["yes_no", "yes_no_abstain"]
    threshold: PassThreshold = PassThreshold.MAJORITY
    threshold_base: ThresholdBase = ThresholdBase.VOTES_CAST


class MotionAnswer(RequestModel):
    kind: Literal["yes_no", "yes_no_abstain"]
    choice: Literal["yes", "no", "abstain"]


class MotionTally(TallyBase):
    kind: Literal["yes_no", "yes_no_abstain"]
    threshold: PassThreshold
    threshold_base: ThresholdBase = ThresholdBase.VOTES_CAST
    yes_count: int
    no_count: int
    abstain_count: int
    yes_share: float | None = Field(
        description="Of yes + no, or of the eligible voters, by thresholdBase. Null if that is 0."
    )
    passed: bool | None = Field(description="Null without ballots or below quorum.")

    def has_passed(self) -> bool:
        return self.passed is True

    def remove_decision(self) -> Self:
        return self.model_copy(update={"passed": None})


def reaches_threshold(yes_share: Fraction, threshold: PassThreshold) -> bool:
    match threshold:
        case PassThreshold.MAJORITY:
            return yes_share > Fraction(1, 2)
        case PassThreshold.TWO_THIRDS:
            return yes_share >= Fraction(2, 3)
        case PassThreshold.THREE_QUARTERS:
            return yes_share >= Fraction(3, 4)


def tally_motion(
    config: MotionConfig, choices: Iterable[str], eligible_count: int = 0
) -> MotionTally:
    counts = Counter(choices)
    is_of_votes_cast = config.threshold_base is ThresholdBase.VOTES_CAST
    deciding_count = counts["yes"] + counts["no"] if is_of_votes_cast else eligible_count
    yes_share = Fraction(counts["yes"], deciding_count) if deciding_count else None
    passed = yes_share is not None and reaches_threshold(yes_share, config.threshold)
    return MotionTally(
        kind=config.kind,
        threshold=config.threshold,
        threshold_base=config.threshold_base,
        yes_count=counts["yes"],
        no_count=counts["no"],
        abstain_count=counts["abstain"],
        yes_share=None if yes_share is None else float(yes_share),
        passed=passed if counts else None,
    )


class MotionKind(PollKindDefinition[MotionConfig, MotionAnswer, MotionTally]):
    accepts_amendments = True

    def check_options(self, options: list[OptionContent], config: MotionConfig) -> None:
        require_no_options(options)

    def check_answer(
        self, answer: MotionAnswer, option_ids: list[str], config: MotionConfig
    ) -> None:
        if config.kind == "yes_no":
            require_valid(answer.choice != "abstain", "kind=yes_no does not allow abstaining")

    def tally_answers(self, poll: TallyInput[MotionConfig]) -> MotionTally:
        return tally_motion(poll.config, poll.list_values("choice"), poll.eligible_count)

    def parse_marks(self, marks: list[str]) -> dict[str, object]:
        return {"choice": get_only_mark(marks)}

    def list_csv_cells(self, answer: MotionAnswer, option_ids: list[str]) -> list[Cell]:
        return [answer.choice]
