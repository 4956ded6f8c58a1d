from typing import Literal

from pydantic import Field

from convoca.core.schemas import RequestModel
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import check_selection, require_labels, require_valid
from convoca.polls.kinds.seats import SeatConfig, require_option_per_seat
from convoca.polls.options import MAX_OPTION_COUNT, OptionContent
from convoca.polls.tally.plurality import PluralityTally, tally_plurality


class MultipleChoiceConfig(SeatConfig):
    kind: Literal["multiple_choice"]
    max: int = Field(ge=1, le=MAX_OPTION_COUNT)


class MultipleChoiceAnswer(RequestModel):
    kind: Literal["multiple_choice"]
    option_ids: list[str] = Field(max_length=MAX_OPTION_COUNT)


class MultipleChoiceKind(
    PollKindDefinition[MultipleChoiceConfig, MultipleChoiceAnswer, PluralityTally]
):
    def check_options(self, options: list[OptionContent], config: MultipleChoiceConfig) -> None:
        require_labels(options)
        require_option_per_seat(options, config)
        if config.max > len(options):
            raise ValueError("config.max must not exceed the number of options")

    def check_answer(
        self, answer: MultipleChoiceAnswer, option_ids: list[str], config: MultipleChoiceConfig
    ) -> None:
        check_selection(answer.option_ids, option_ids, min_count=1)
        require_valid(
            len(answer.option_ids) <= config.max, f"optionIds must have at most {config.max} items"
        )

    def tally_answers(self, poll: TallyInput[MultipleChoiceConfig]) -> PluralityTally:
        selections = poll.list_values("option_ids")
        return tally_plurality(
            poll.config.kind, poll.option_ids, selections, poll.config.seat_count
        )

    def parse_marks(self, marks: list[str]) -> dict[str, object]:
        return {"option_ids": marks}

    def list_csv_cells(self, answer: MultipleChoiceAnswer, option_ids: list[str]) -> list[Cell]:
        return [int(option_id in answer.option_ids) for option_id in option_ids]
