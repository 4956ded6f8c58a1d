from typing import Literal

from pydantic import Field
from sqlalchemy import ColumnElement

from convoca.core.schemas import RequestModel
from convoca.core.text import is_blank_text
from convoca.models.polls import Ballot
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import require_no_options, require_valid
from convoca.polls.options import OptionContent
from convoca.polls.tally.base import TallyBase

MAX_TEXT_LENGTH = 2000


class OpenTextConfig(RequestModel):
    kind: Literal["open_text"]


class OpenTextAnswer(RequestModel):
    kind: Literal["open_text"]
    text: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH)


class OpenTextTally(TallyBase):
    """Has no counts. The answers are listed by GET /polls/{id}/comments."""

    kind: Literal["open_text"] = "open_text"


class OpenTextKind(PollKindDefinition[OpenTextConfig, OpenTextAnswer, OpenTextTally]):
    max_comment_length = MAX_TEXT_LENGTH

    def check_options(self, options: list[OptionContent], config: OpenTextConfig) -> None:
        require_no_options(options)

    def check_answer(
        self, answer: OpenTextAnswer, option_ids: list[str], config: OpenTextConfig
    ) -> None:
        # Not a rule of the model, which also parses stored answers that predate it.
        require_valid(not is_blank_text(answer.text), "text must contain a visible character")

    def tally_answers(self, poll: TallyInput[OpenTextConfig]) -> OpenTextTally:
        return OpenTextTally()

    def list_csv_cells(self, answer: OpenTextAnswer, option_ids: list[str]) -> list[Cell]:
        return [answer.text]

    def get_comments(self, answer: OpenTextAnswer) -> dict[str, str]:
        return {"": answer.text}

    def set_comment(self, answer: OpenTextAnswer, option_id: str, text: str) -> None:
        answer.text = text

    def build_comment_column(self, option_id: str) -> ColumnElement[str]:
        column: ColumnElement[str] = Ballot.answer["text"].astext
        return column
