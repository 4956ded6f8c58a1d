from collections.abc import Callable, Iterable, Sequence
from hashlib import sha256
from typing import Literal, Self

from pydantic import Field

from convoca.core.schemas import ResponseModel
from convoca.polls.tally.base import TallyBase

DrawLot = Callable[[list[str]], str]
# For each continuing option, the rankings that currently count for it.
BallotsByOption = dict[str, list[Sequence[str]]]


class TieBreak(ResponseModel):
    tied_ids: list[str]
    round_number: int | None = Field(description="The deciding earlier round. Null for a lot.")


class Round(ResponseModel):
    vote_counts: dict[str, int] = Field(description="Continuing options only.")
    exhausted_count: int = Field(description="Ballots without a continuing option, cumulative.")
    eliminated_id: str | None = None
    tie_break: TieBreak | None = None


class RankedTally(TallyBase):
    kind: Literal["ranked"] = "ranked"
    winner_id: str | None
    rounds: list[Round]

    def remove_decision(self) -> Self:
        return self.model_copy(update={"winner_id": None})


def draw_seeded_lot(seed: str, tied_ids: list[str]) -> str:
    """Pick one of `tied_ids` uniformly. The same seed and ids always give the same pick."""
    candidate_ids = sorted(tied_ids)
    digest = sha256(":".join([seed, *candidate_ids]).encode()).digest()
    return candidate_ids[int.from_bytes(digest) % len(candidate_ids)]


def transfer_ballots(ballots: Iterable[Sequence[str]], ballots_by_option: BallotsByOption) -> None:
    # A set answers the frequent lookups of eliminated options faster than the dict does.
    continuing_ids = set(ballots_by_option)
    for preferences in ballots:
        for option_id in preferences:
            if option_id in continuing_ids:
                ballots_by_option[option_id].append(preferences)
                break


def list_lowest_count_ids(option_ids: Sequence[str], vote_counts: dict[str, int]) -> list[str]:
    lowest_count = min(vote_counts[option_id] for option_id in option_ids)
    return [option_id for option_id in option_ids if vote_counts[option_id] == lowest_count]


def choose_elimination(rounds: list[Round], draw_lot: DrawLot) -> tuple[str, TieBreak | None]:
    """Choose the weakest option of the last round. Earlier rounds, latest first, break a tie."""
    vote_counts = rounds[-1].vote_counts
    tied_ids = list_lowest_count_ids(list(vote_counts), vote_counts)
    if len(tied_ids) == 1:
        return tied_ids[0], None

    candidate_ids = tied_ids
    for round_number in range(len(rounds) - 1, 0, -1):
        candidate_ids = list_lowest_count_ids(candidate_ids, rounds[round_number - 1].vote_counts)
        if len(candidate_ids) == 1:
            return candidate_ids[0], TieBreak(tied_ids=tied_ids, round_number=round_number)
    return draw_lot(candidate_ids), TieBreak(tied_ids=candidate_ids, round_number=None)


def tally_instant_runoff(
    option_ids: Sequence[str], rankings: Sequence[Sequence[str]], draw_lot: DrawLot
) -> RankedTally:
    ballots_by_option: BallotsByOption = {option_id: [] for option_id in option_ids}
    transfer_ballots(rankings, ballots_by_option)

    rounds: list[Round] = []
    while True:
        vote_counts = {option_id: len(ballots) for option_id, ballots in ballots_by_option.items()}
        continuing_count = sum(vote_counts.values())
        current_round = Round(
            vote_counts=vote_counts, exhausted_count=len(rankings) - continuing_count
        )
        rounds.append(current_round)

        if continuing_count == 0:
            return RankedTally(winner_id=None, rounds=rounds)
        for option_id, vote_count in vote_counts.items():
            if 2 * vote_count > continuing_count:
                return RankedTally(winner_id=option_id, rounds=rounds)

        eliminated_id, current_round.tie_break = choose_elimination(rounds, draw_lot)
        current_round.eliminated_id = eliminated_id
        transfer_ballots(ballots_by_option.pop(eliminated_id), ballots_by_option)
