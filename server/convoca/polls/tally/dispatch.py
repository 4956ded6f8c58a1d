from collections.abc import Sequence
from functools import partial
from typing import Annotated, Any, Literal

from pydantic import Field

from convoca.polls.configs import PollConfig
from convoca.polls.tally.base import TallyBase
from convoca.polls.tally.budget import BudgetTally, tally_budget
from convoca.polls.tally.date_slots import DateTally, tally_date_slots
from convoca.polls.tally.estimate import EstimateTally, tally_estimates
from convoca.polls.tally.feedback import FeedbackTally, tally_feedback
from convoca.polls.tally.instant_runoff import RankedTally, draw_seeded_lot, tally_instant_runoff
from convoca.polls.tally.likert import LikertTally, tally_likert
from convoca.polls.tally.motion import MotionTally, tally_motion
from convoca.polls.tally.plurality import PluralityTally, tally_plurality
from convoca.polls.tally.scoring import ScoringTally, tally_scoring


class OpenTextTally(TallyBase):
    """Has no counts. The answers are listed by GET /polls/{id}/comments."""

    kind: Literal["open_text"] = "open_text"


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


def tally_answers(
    config: PollConfig, option_ids: list[str], answers: Sequence[dict[str, Any]], lot_seed: str
) -> Tally:
    """Tally stored answers: `Answer.model_dump()` results that passed validation when cast."""

    def list_values(field_name: str) -> list[Any]:
        return [answer[field_name] for answer in answers]

    match config.kind:
        case "single_choice":
            selections = [[option_id] for option_id in list_values("option_id")]
            return tally_plurality(config.kind, option_ids, selections)
        case "multiple_choice" | "approval":
            return tally_plurality(config.kind, option_ids, list_values("option_ids"))
        case "yes_no" | "yes_no_abstain":
            return tally_motion(config, list_values("choice"))
        case "ranked":
            draw_lot = partial(draw_seeded_lot, lot_seed)
            return tally_instant_runoff(option_ids, list_values("option_ids"), draw_lot)
        case "scoring":
            return tally_scoring(option_ids, list_values("scores"))
        case "likert":
            return tally_likert(list_values("value"))
        case "date":
            return tally_date_slots(option_ids, list_values("availability"))
        case "budget":
            return tally_budget(option_ids, list_values("points"))
        case "feature_feedback":
            return tally_feedback(option_ids, list_values("feedback"))
        case "open_text":
            return OpenTextTally()
        case "numeric_estimate":
            return tally_estimates(list_values("value"))
