from collections import Counter
from collections.abc import Sequence
from decimal import Decimal
from statistics import median_high, median_low
from typing import Literal

from convoca.core.schemas import ResponseModel
from convoca.polls.tally.base import TallyBase

MAX_BIN_COUNT = 6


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


def build_histogram(values: Sequence[float]) -> list[HistogramBin]:
    value_counts = Counter(values)
    if len(value_counts) == 1:
        return [HistogramBin(start=values[0], end=values[0], count=len(values))]

    bin_count = min(MAX_BIN_COUNT, len(value_counts))
    minimum = convert_to_decimal(min(values))
    span = convert_to_decimal(max(values)) - minimum
    bin_counts = [0] * bin_count
    for value, count in value_counts.items():
        index = int((convert_to_decimal(value) - minimum) * bin_count / span)
        bin_counts[min(index, bin_count - 1)] += count

    edges = [float(minimum + span * index / bin_count) for index in range(bin_count)]
    edges.append(max(values))
    return [
        HistogramBin(start=edges[index], end=edges[index + 1], count=count)
        for index, count in enumerate(bin_counts)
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
