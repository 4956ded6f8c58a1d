from functools import partial
from typing import Literal

from pydantic import Field

from convoca.core.schemas import RequestModel
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import check_selection, require_labels
from convoca.polls.options import MAX_OPTION_COUNT, OptionContent
from convoca.polls.tally.instant_runoff import RankedTally, draw_seeded_lot, tally_instant_runoff


class RankedConfig(RequestModel):
    kind: Literal["ranked"]


class RankedAnswer(RequestModel):
    kind: Literal["ranked"]
    option_ids: list[str] = Field(max_length=MAX_OPTION_COUNT, description="Best first.")


class RankedKind(PollKindDefinition[RankedConfig, RankedAnswer, RankedTally]):
    draws_lots = True

    def check_options(self, options: list[OptionContent], config: RankedConfig) -> None:
        require_labels(options)

    def check_answer(
        self, answer: RankedAnswer, option_ids: list[str], config: RankedConfig
    ) -> None:
        check_selection(answer.option_ids, option_ids, min_count=1)

    def tally_answers(self, poll: TallyInput[RankedConfig]) -> RankedTally:
        draw_lot = None if poll.lot_seed is None else partial(draw_seeded_lot, poll.lot_seed)
        return tally_instant_runoff(poll.option_ids, poll.list_values("option_ids"), draw_lot)

    def list_csv_cells(self, answer: RankedAnswer, option_ids: list[str]) -> list[Cell]:
        ranks = {option_id: rank for rank, option_id in enumerate(answer.option_ids, start=1)}
        return [ranks.get(option_id, "") for option_id in option_ids]
