from collections.abc import Mapping, Sequence
from typing import Literal

from pydantic import Field
from sqlalchemy import ColumnElement

from convoca.core.schemas import RequestModel, ResponseModel
from convoca.models.polls import Ballot
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import check_selection, require_labels
from convoca.polls.options import OptionContent
from convoca.polls.tally.base import OptionTally, list_highest_score_ids

MAX_COMMENT_LENGTH = 500

# Option id to {"vote": "up" | "down", "comment": text}.
FeedbackBallot = Mapping[str, Mapping[str, str]]


class FeedbackConfig(RequestModel):
    kind: Literal["feature_feedback"]


class Feedback(RequestModel):
    vote: Literal["up", "down"]
    comment: str = Field(default="", max_length=MAX_COMMENT_LENGTH)


class FeedbackAnswer(RequestModel):
    kind: Literal["feature_feedback"]
    feedback: dict[str, Feedback]


class OptionFeedback(ResponseModel):
    option_id: str
    up_count: int
    down_count: int
    net_score: int
    comment_count: int


class FeedbackTally(OptionTally):
    kind: Literal["feature_feedback"] = "feature_feedback"
    options: list[OptionFeedback] = Field(description="Best first.")


def summarize_feedback(option_id: str, ballots: Sequence[FeedbackBallot]) -> OptionFeedback:
    entries = [ballot[option_id] for ballot in ballots if option_id in ballot]
    up_count = sum(entry["vote"] == "up" for entry in entries)
    down_count = len(entries) - up_count
    return OptionFeedback(
        option_id=option_id,
        up_count=up_count,
        down_count=down_count,
        net_score=up_count - down_count,
        comment_count=sum(entry["comment"] != "" for entry in entries),
    )


def tally_feedback(option_ids: list[str], ballots: Sequence[FeedbackBallot]) -> FeedbackTally:
    options = [summarize_feedback(option_id, ballots) for option_id in option_ids]
    net_scores = {option.option_id: option.net_score for option in options}
    is_any_option_favored = max(net_scores.values()) > 0
    return FeedbackTally(
        options=sorted(options, key=lambda option: option.net_score, reverse=True),
        winner_ids=list_highest_score_ids(net_scores) if is_any_option_favored else [],
    )


class FeedbackKind(PollKindDefinition[FeedbackConfig, FeedbackAnswer, FeedbackTally]):
    has_option_comments = True
    max_comment_length = MAX_COMMENT_LENGTH

    def check_options(self, options: list[OptionContent], config: FeedbackConfig) -> None:
        require_labels(options)

    def check_answer(
        self, answer: FeedbackAnswer, option_ids: list[str], config: FeedbackConfig
    ) -> None:
        check_selection(answer.feedback, option_ids, min_count=1)

    def tally_answers(self, poll: TallyInput[FeedbackConfig]) -> FeedbackTally:
        return tally_feedback(poll.option_ids, poll.list_values("feedback"))

    def list_csv_cells(self, answer: FeedbackAnswer, option_ids: list[str]) -> list[Cell]:
        votes = {option_id: feedback.vote for option_id, feedback in answer.feedback.items()}
        return [votes.get(option_id, "") for option_id in option_ids]

    def get_comments(self, answer: FeedbackAnswer) -> dict[str, str]:
        return {option_id: feedback.comment for option_id, feedback in answer.feedback.items()}

    def set_comment(self, answer: FeedbackAnswer, option_id: str, text: str) -> None:
        answer.feedback[option_id].comment = text

    def build_comment_column(self, option_id: str) -> ColumnElement[str]:
        column: ColumnElement[str] = Ballot.answer["feedback"][option_id]["comment"].astext
        return column
