from collections.abc import Mapping
from typing import Self, TypeVar

from pydantic import Field

from convoca.core.schemas import ResponseModel

ScoreT = TypeVar("ScoreT", int, tuple[int, int])


class TallyBase(ResponseModel):
    def has_passed(self) -> bool:
        """Only a vote for or against one proposal can pass."""
        return False

    def remove_decision(self) -> Self:
        """Return the same counts without a winner, for a poll that is below its quorum."""
        return self


class OptionTally(TallyBase):
    winner_ids: list[str] = Field(description="Several ids are a tie. Empty if nothing won.")

    def remove_decision(self) -> Self:
        return self.model_copy(update={"winner_ids": []})


def list_highest_score_ids(scores: Mapping[str, ScoreT]) -> list[str]:
    highest_score = max(scores.values())
    return [option_id for option_id, score in scores.items() if score == highest_score]
