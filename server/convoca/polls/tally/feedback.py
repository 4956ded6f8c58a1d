from collections.abc import Mapping, Sequence
from typing import Literal

from pydantic import Field

from convoca.core.schemas import ResponseModel
from convoca.polls.tally.base import OptionTally, find_leaders

# Option id to {"vote": "up" | "down", "comment": text}.
FeedbackBallot = Mapping[str, Mapping[str, str]]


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
        winner_ids=find_leaders(net_scores) if is_any_option_favored else [],
    )
