from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from sqlalchemy import ColumnElement, literal

from convoca.core.errors import ErrorCode, InvalidInputError, NotFoundError
from convoca.polls.options import OptionContent

ConfigT = TypeVar("ConfigT")
AnswerT = TypeVar("AnswerT")
TallyT_co = TypeVar("TallyT_co", covariant=True)

Cell = str | int | float


@dataclass(frozen=True)
class TallyInput(Generic[ConfigT]):
    """Everything about a poll that its count depends on."""

    config: ConfigT
    option_ids: list[str]
    # `model_dump()` results that passed validation when cast. Parsing them again would be slow.
    answers: Sequence[dict[str, Any]]
    # None while the poll is open.
    lot_seed: str | None
    eligible_count: int

    def list_values(self, field_name: str) -> list[Any]:
        return [answer[field_name] for answer in self.answers]


class PollKindDefinition(ABC, Generic[ConfigT, AnswerT, TallyT_co]):
    """All that the rest of the server knows about a poll kind."""

    accepts_amendments = False
    draws_lots = False
    has_option_comments = False
    # Of each free text in an answer. Encrypted ballots are padded to hold it.
    max_comment_length = 0

    @abstractmethod
    def check_options(self, options: list[OptionContent], config: ConfigT) -> None:
        """Raise ValueError if a poll of this kind cannot have these options."""

    @abstractmethod
    def check_answer(self, answer: AnswerT, option_ids: list[str], config: ConfigT) -> None:
        """Raise InvalidInputError if the answer does not fit the poll's options and config."""

    @abstractmethod
    def tally_answers(self, poll: TallyInput[ConfigT]) -> TallyT_co:
        """Count the answers. Their order must not affect the result."""

    @abstractmethod
    def list_csv_cells(self, answer: AnswerT, option_ids: list[str]) -> list[Cell]:
        """Return one cell per option, or a single cell if the kind has no options."""

    def sort_options(self, options: list[OptionContent]) -> list[OptionContent]:
        """Return the options in the order in which voters see them."""
        return options

    def parse_marks(self, marks: list[str]) -> dict[str, object]:
        """Return the answer fields of a paper with `marks`, if papers can be entered as totals."""
        raise InvalidInputError(ErrorCode.INVALID_ANSWER, "this kind takes answers, not totals")

    def get_blt_seat_count(self, config: ConfigT) -> int:
        """Return the seat count of a BLT file. Only a kind whose answers are rankings has one."""
        raise NotFoundError

    def get_comments(self, answer: AnswerT) -> dict[str, str]:
        """Return the answer's free texts by option id. The key is "" in a kind without options."""
        return {}

    def set_comment(self, answer: AnswerT, option_id: str, text: str) -> None:
        """Replace one of the texts that `get_comments` returns."""
        raise KeyError(option_id)

    def build_comment_column(self, option_id: str) -> ColumnElement[str]:
        """Return the SQL for a ballot's free text about the option."""
        return literal("")
