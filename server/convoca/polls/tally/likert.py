from collections import Counter
from collections.abc import Iterable
from typing import Literal

from pydantic import Field

from convoca.polls.answers import LIKERT_POINT_COUNT
from convoca.polls.tally.base import TallyBase


class LikertTally(TallyBase):
    kind: Literal["likert"] = "likert"
    distribution: list[int] = Field(description="From strongly disagree to strongly agree.")
    disagree_count: int
    agree_count: int


def tally_likert(values: Iterable[int]) -> LikertTally:
    counts = Counter(values)
    return LikertTally(
        distribution=[counts[value] for value in range(1, LIKERT_POINT_COUNT + 1)],
        disagree_count=counts[1] + counts[2],
        agree_count=counts[4] + counts[5],
    )
