from collections.abc import Iterable, Sequence
from typing import Literal, Self

from pydantic import Field

from convoca.core.schemas import ResponseModel
from convoca.polls.tally.base import TallyBase
from convoca.polls.tally.stv import StvTally
from convoca.polls.tally.ties import DrawLot, TieBreak, list_candidates

# For each continuing option, the rankings that currently count for it.
BallotsByOption = dict[str, list[Sequence[str]]]


class Round(ResponseModel):
    vote_counts: dict[str, int] = Field(description="Continuing options only.")
    exhausted_count: int = Field(description="Ballots without a continuing option, cumulative.")
    eliminated_id: str | None = None
    tie_break: TieBreak | None = None


class RankedTally(TallyBase):
    kind: Literal["ranked"] = "ranked"
    winner_id: str | None
    rounds: list[Round]
    tied_ids: list[str] = Field(
        default_factory=list,
        description="While the poll is open, the count stops where these options need a lot.",
    )
    stv: StvTally | None = Field(
        default=None, description="The count for several seats. The other fields are then empty."
    )

    def remove_decision(self) -> Self:
        stv = self.stv.remove_decision() if self.stv else None
        return self.model_copy(update={"winner_id": None, "stv": stv})


def transfer_ballots(ballots: Iterable[Sequence[str]], ballots_by_option: BallotsByOption) -> None:
    # A set answers the frequent lookups of eliminated options faster than the dict does.
    continuing_ids = set(ballots_by_option)
    for preferences in ballots:
        for option_id in preferences:
            if option_id in continuing_ids:
                ballots_by_option[option_id].append(preferences)
                break


def can_lowest_options_continue(vote_counts: dict[str, int]) -> bool:
    """Return False if they together trail the next option, so that all lose in any order."""
    lowest_count = min(vote_counts.values())
    lowest_total = sum(count for count in vote_counts.values() if count == lowest_count)
    higher_counts = [count for count in vote_counts.values() if count > lowest_count]
    return lowest_total >= min(higher_counts, default=0)


def tally_instant_runoff(
    option_ids: Sequence[str], rankings: Sequence[Sequence[str]], draw_lot: DrawLot | None
) -> RankedTally:
    """Without `draw_lot`, stop at the first tie in which a lot decides which option continues."""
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

        totals_by_round = [tally_round.vote_counts for tally_round in rounds]
        candidate_ids, tie_break = list_candidates(list(vote_counts), totals_by_round, min)
        if len(candidate_ids) == 1:
            eliminated_id = candidate_ids[0]
        elif draw_lot is not None:
            eliminated_id = draw_lot(candidate_ids)
        elif can_lowest_options_continue(vote_counts):
            return RankedTally(winner_id=None, rounds=rounds, tied_ids=candidate_ids)
        else:
            eliminated_id, tie_break = candidate_ids[0], None
        current_round.tie_break = tie_break
        current_round.eliminated_id = eliminated_id
        transfer_ballots(ballots_by_option.pop(eliminated_id), ballots_by_option)
