from typing import Literal

from pydantic import Field

from convoca.core.schemas import RequestModel
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import check_selection, require_labels
from convoca.polls.kinds.seats import SeatConfig, require_option_per_seat
from convoca.polls.options import MAX_OPTION_COUNT, OptionContent
from convoca.polls.tally.plurality import PluralityTally, tally_plurality


class ApprovalConfig(SeatConfig):
    kind: Literal["approval"]


class ApprovalAnswer(RequestModel):
    kind: Literal["approval"]
    option_ids: list[str] = Field(max_length=MAX_OPTION_COUNT)


class ApprovalKind(PollKindDefinition[ApprovalConfig, ApprovalAnswer, PluralityTally]):
    def check_options(self, options: list[OptionContent], config: ApprovalConfig) -> None:
        require_labels(options)
        require_option_per_seat(options, config)

    def check_answer(
        self, answer: ApprovalAnswer, option_ids: list[str], config: ApprovalConfig
    ) -> None:
        check_selection(answer.option_ids, option_ids, min_count=0)

    def tally_answers(self, poll: TallyInput[ApprovalConfig]) -> PluralityTally:
        selections = poll.list_values("option_ids")
        return tally_plurality(
            poll.config.kind, poll.option_ids, selections, poll.config.seat_count
        )

    def parse_marks(self, marks: list[str]) -> dict[str, object]:
        return {"option_ids": marks}

    def list_csv_cells(self, answer: ApprovalAnswer, option_ids: list[str]) -> list[Cell]:
        return [int(option_id in answer.option_ids) for option_id in option_ids]
