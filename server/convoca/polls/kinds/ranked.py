from functools import partial
from typing import Literal

from pydantic import Field

from convoca.core.schemas import RequestModel
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import check_selection, require_labels
from convoca.polls.kinds.seats import SeatConfig, require_option_per_seat
from convoca.polls.options import MAX_OPTION_COUNT, OptionContent
from convoca.polls.tally.instant_runoff import RankedTally, tally_instant_runoff
from convoca.polls.tally.stv import tally_stv
from convoca.polls.tally.ties import draw_seeded_lot


class RankedConfig(SeatConfig):
    kind: Literal["ranked"]


class RankedAnswer(RequestModel):
    kind: Literal["ranked"]
    option_ids: list[str] = Field(max_length=MAX_OPTION_COUNT, description="Best first.")


class RankedKind(PollKindDefinition[RankedConfig, RankedAnswer, RankedTally]):
    draws_lots = True

    def check_options(self, options: list[OptionContent], config: RankedConfig) -> None:
        require_labels(options)
        require_option_per_seat(options, config)

    def check_answer(
        self, answer: RankedAnswer, option_ids: list[str], config: RankedConfig
    ) -> None:
        check_selection(answer.option_ids, option_ids, min_count=1)

    def tally_answers(self, poll: TallyInput[RankedConfig]) -> RankedTally:
        draw_lot = None if poll.lot_seed is None else partial(draw_seeded_lot, poll.lot_seed)
        rankings = poll.list_values("option_ids")
        if poll.config.seat_count == 1:
            return tally_instant_runoff(poll.option_ids, rankings, draw_lot)
        stv = tally_stv(poll.option_ids, rankings, poll.config.seat_count, draw_lot)
        return RankedTally(winner_id=None, rounds=[], stv=stv)

    def list_csv_cells(self, answer: RankedAnswer, option_ids: list[str]) -> list[Cell]:
        ranks = {option_id: rank for rank, option_id in enumerate(answer.option_ids, start=1)}
        return [ranks.get(option_id, "") for option_id in option_ids]

    def get_blt_seat_count(self, config: RankedConfig) -> int:
        return config.seat_count
