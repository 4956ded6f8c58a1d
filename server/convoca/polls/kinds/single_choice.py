from typing import Literal

from convoca.core.schemas import RequestModel
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import check_selection, get_only_mark, require_labels
from convoca.polls.options import OptionContent
from convoca.polls.tally.plurality import PluralityTally, tally_plurality


class SingleChoiceConfig(RequestModel):
    kind: Literal["single_choice"]


class SingleChoiceAnswer(RequestModel):
    kind: Literal["single_choice"]
    option_id: str


class SingleChoiceKind(PollKindDefinition[SingleChoiceConfig, SingleChoiceAnswer, PluralityTally]):
    def check_options(self, options: list[OptionContent], config: SingleChoiceConfig) -> None:
        require_labels(options)

    def check_answer(
        self, answer: SingleChoiceAnswer, option_ids: list[str], config: SingleChoiceConfig
    ) -> None:
        check_selection([answer.option_id], option_ids, min_count=1)

    def tally_answers(self, poll: TallyInput[SingleChoiceConfig]) -> PluralityTally:
        selections = [[option_id] for option_id in poll.list_values("option_id")]
        return tally_plurality(poll.config.kind, poll.option_ids, selections)

    def parse_marks(self, marks: list[str]) -> dict[str, object]:
        return {"option_id": get_only_mark(marks)}

    def list_csv_cells(self, answer: SingleChoiceAnswer, option_ids: list[str]) -> list[Cell]:
        return [int(option_id == answer.option_id) for option_id in option_ids]
