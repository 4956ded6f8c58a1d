"""The tie-break rule of both ranked counts: earlier rounds, latest first, and then a lot."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from hashlib import sha256

from pydantic import Field

from convoca.core.schemas import ResponseModel

DrawLot = Callable[[list[str]], str]
# `min` or `max`.
SelectTotal = Callable[[Iterable[int]], int]


class TieBreak(ResponseModel):
    tied_ids: list[str]
    round_number: int | None = Field(description="The deciding earlier round. Null for a lot.")


def draw_seeded_lot(seed: str, tied_ids: list[str]) -> str:
    """Pick one of `tied_ids` uniformly. The same seed and ids always give the same pick."""
    candidate_ids = sorted(tied_ids)
    digest = sha256(":".join([seed, *candidate_ids]).encode()).digest()
    return candidate_ids[int.from_bytes(digest) % len(candidate_ids)]


def filter_by_total(
    option_ids: Sequence[str], totals: Mapping[str, int], select_total: SelectTotal
) -> list[str]:
    selected_total = select_total(totals[option_id] for option_id in option_ids)
    return [option_id for option_id in option_ids if totals[option_id] == selected_total]


def list_candidates(
    option_ids: Sequence[str],
    totals_by_round: Sequence[Mapping[str, int]],
    select_total: SelectTotal,
) -> tuple[list[str], TieBreak | None]:
    """List the last round's lowest or highest options. Several remain only if they need a lot."""
    tied_ids = filter_by_total(option_ids, totals_by_round[-1], select_total)
    if len(tied_ids) == 1:
        return tied_ids, None

    candidate_ids = tied_ids
    for round_number in range(len(totals_by_round) - 1, 0, -1):
        totals = totals_by_round[round_number - 1]
        candidate_ids = filter_by_total(candidate_ids, totals, select_total)
        if len(candidate_ids) == 1:
            return candidate_ids, TieBreak(tied_ids=tied_ids, round_number=round_number)
    return candidate_ids, TieBreak(tied_ids=candidate_ids, round_number=None)
