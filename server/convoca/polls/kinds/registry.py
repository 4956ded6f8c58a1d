"""Lists every poll kind. Other modules reach a kind only through this one."""

from collections.abc import Sequence
from typing import Annotated, Any

from pydantic import Field, TypeAdapter

from convoca.models.polls import Poll, PollKind
from convoca.polls.kinds.approval import ApprovalAnswer, ApprovalConfig, ApprovalKind
from convoca.polls.kinds.budget import BudgetAnswer, BudgetConfig, BudgetKind, BudgetTally
from convoca.polls.kinds.date import DateAnswer, DateConfig, DateKind, DateTally
from convoca.polls.kinds.definition import PollKindDefinition, TallyInput
from convoca.polls.kinds.feature_feedback import (
    FeedbackAnswer,
    FeedbackConfig,
    FeedbackKind,
    FeedbackTally,
)
from convoca.polls.kinds.likert import LikertAnswer, LikertConfig, LikertKind, LikertTally
from convoca.polls.kinds.motion import MotionAnswer, MotionConfig, MotionKind, MotionTally
from convoca.polls.kinds.multiple_choice import (
    MultipleChoiceAnswer,
    MultipleChoiceConfig,
    MultipleChoiceKind,
)
from convoca.polls.kinds.numeric_estimate import (
    EstimateAnswer,
    EstimateConfig,
    EstimateKind,
    EstimateTally,
)
from convoca.polls.kinds.open_text import (
    OpenTextAnswer,
    OpenTextConfig,
    OpenTextKind,
    OpenTextTally,
)
from convoca.polls.kinds.ranked import RankedAnswer, RankedConfig, RankedKind
from convoca.polls.kinds.rules import require_valid
from convoca.polls.kinds.scoring import ScoringAnswer, ScoringConfig, ScoringKind, ScoringTally
from convoca.polls.kinds.single_choice import (
    SingleChoiceAnswer,
    SingleChoiceConfig,
    SingleChoiceKind,
)
from convoca.polls.tally.instant_runoff import RankedTally
from convoca.polls.tally.plurality import PluralityTally

PollConfig = Annotated[
    SingleChoiceConfig
    | MotionConfig
    | MultipleChoiceConfig
    | ApprovalConfig
    | RankedConfig
    | ScoringConfig
    | LikertConfig
    | DateConfig
    | BudgetConfig
    | FeedbackConfig
    | OpenTextConfig
    | EstimateConfig,
    Field(discriminator="kind"),
]
Answer = Annotated[
    SingleChoiceAnswer
    | MotionAnswer
    | MultipleChoiceAnswer
    | ApprovalAnswer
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
Tally = Annotated[
    PluralityTally
    | MotionTally
    | RankedTally
    | ScoringTally
    | LikertTally
    | DateTally
    | BudgetTally
    | FeedbackTally
    | OpenTextTally
    | EstimateTally,
    Field(discriminator="kind"),
]
CONFIG_ADAPTER: TypeAdapter[PollConfig] = TypeAdapter(PollConfig)
ANSWER_ADAPTER: TypeAdapter[Answer] = TypeAdapter(Answer)


def get_kind_definition(kind: PollKind) -> PollKindDefinition[Any, Any, Tally]:
    # mypy reports a kind that a match lacks, but not one that a dict lacks.
    match kind:
        case PollKind.SINGLE_CHOICE:
            return SingleChoiceKind()
        case PollKind.YES_NO | PollKind.YES_NO_ABSTAIN:
            return MotionKind()
        case PollKind.MULTIPLE_CHOICE:
            return MultipleChoiceKind()
        case PollKind.APPROVAL:
            return ApprovalKind()
        case PollKind.RANKED:
            return RankedKind()
        case PollKind.SCORING:
            return ScoringKind()
        case PollKind.LIKERT:
            return LikertKind()
        case PollKind.DATE:
            return DateKind()
        case PollKind.BUDGET:
            return BudgetKind()
        case PollKind.FEATURE_FEEDBACK:
            return FeedbackKind()
        case PollKind.OPEN_TEXT:
            return OpenTextKind()
        case PollKind.NUMERIC_ESTIMATE:
            return EstimateKind()


def check_answer(poll: Poll, answer: Answer) -> None:
    require_valid(answer.kind == poll.kind.value, f"answer.kind must be {poll.kind}")
    config = CONFIG_ADAPTER.validate_python(poll.config)
    get_kind_definition(poll.kind).check_answer(answer, poll.option_ids, config)


def tally_answers(
    config: PollConfig,
    option_ids: list[str],
    answers: Sequence[dict[str, Any]],
    lot_seed: str | None,
    eligible_count: int = 0,
) -> Tally:
    definition = get_kind_definition(PollKind(config.kind))
    return definition.tally_answers(
        TallyInput(config, option_ids, answers, lot_seed, eligible_count)
    )
