from collections import Counter
from collections.abc import Sequence
from decimal import Decimal
from math import ceil, floor
from statistics import median_high, median_low
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from convoca.core.schemas import RequestModel, ResponseModel, SingleLine
from convoca.polls.kinds.definition import Cell, PollKindDefinition, TallyInput
from convoca.polls.kinds.rules import (
    require_no_options,
    require_valid,
)
from convoca.polls.options import OptionContent
from convoca.polls.tally.base import TallyBase

MAX_BIN_COUNT = 6

Estimate = Annotated[float, Field(ge=-1e12, le=1e12, strict=True)]


class EstimateConfig(RequestModel):
    kind: Literal["numeric_estimate"]
    unit: SingleLine = Field(default="", max_length=20)
    min: Estimate | None = None
    max: Estimate | None = None

    @model_validator(mode="after")
    def require_min_below_max(self) -> Self:
        if self.min is not None and self.max is not None and self.min >= self.max:
            raise ValueError("min must be less than max")
        return self


class EstimateAnswer(RequestModel):
    kind: Literal["numeric_estimate"]
    value: Estimate


class HistogramBin(ResponseModel):
    """Counts the values from `start` up to `end`. Only the last bin includes `end`."""

    start: float
    end: float
    count: int


class EstimateTally(TallyBase):
    kind: Literal["numeric_estimate"] = "numeric_estimate"
    median: float | None = None
    minimum: float | None = None
    maximum: float | None = None
    histogram: list[HistogramBin]


def convert_to_decimal(value: float) -> Decimal:
    """Return the number as it was typed, so that 0.1 and 0.2 average to exactly 0.15."""
    return Decimal(str(value))


def choose_bin_width(span: Decimal) -> Decimal:
    """Return the smallest of 1, 2 and 5 times a power of ten that is at least a fifth of `span`."""
    # Aligning the edges to multiples of the width can add one bin.
    min_width = span / (MAX_BIN_COUNT - 1)
    widths = (Decimal(factor).scaleb(min_width.adjusted()) for factor in (1, 2, 5, 10))
    return next(width for width in widths if width >= min_width)


def build_histogram(values: Sequence[float]) -> list[HistogramBin]:
    minimum, maximum = convert_to_decimal(min(values)), convert_to_decimal(max(values))
    if minimum == maximum:
        return [HistogramBin(start=values[0], end=values[0], count=len(values))]

    width = choose_bin_width(maximum - minimum)
    indexes = range(floor(minimum / width), ceil(maximum / width))
    counts = Counter(min(floor(convert_to_decimal(value) / width), indexes[-1]) for value in values)
    return [
        HistogramBin(
            start=float(index * width), end=float((index + 1) * width), count=counts[index]
        )
        for index in indexes
    ]


def tally_estimates(values: Sequence[float]) -> EstimateTally:
    if not values:
        return EstimateTally(histogram=[])
    median = (convert_to_decimal(median_low(values)) + convert_to_decimal(median_high(values))) / 2
    return EstimateTally(
        median=float(median),
        minimum=min(values),
        maximum=max(values),
        histogram=build_histogram(values),
    )


class EstimateKind(PollKindDefinition[EstimateConfig, EstimateAnswer, EstimateTally]):
    def check_options(self, options: list[OptionContent], config: EstimateConfig) -> None:
        require_no_options(options)

    def check_answer(
        self, answer: EstimateAnswer, option_ids: list[str], config: EstimateConfig
    ) -> None:
        if config.min is not None:
            require_valid(answer.value >= config.min, f"value must be at least {config.min}")
        if config.max is not None:
            require_valid(answer.value <= config.max, f"value must be at most {config.max}")

    def tally_answers(self, poll: TallyInput[EstimateConfig]) -> EstimateTally:
        return tally_estimates(poll.list_values("value"))

    def list_csv_cells(self, answer: EstimateAnswer, option_ids: list[str]) -> list[Cell]:
        return [answer.value]
