from collections import Counter

import pytest

from convoca.polls.tally.instant_runoff import tally_instant_runoff
from convoca.polls.tally.ties import TieBreak, draw_seeded_lot


def reject_lot(tied_ids):
    pytest.fail(f"unexpected lot between tied_ids={tied_ids}")


def tally_rankings(option_ids, draw_lot=reject_lot, **ballot_counts):
    """Tally `ballot_counts`, in which `BA=3` means three ballots that rank B, then A."""
    return tally_instant_runoff(option_ids, list(Counter(ballot_counts).elements()), draw_lot)


def test_majority_of_first_preferences_wins_in_one_round():
    tally = tally_rankings("ABC", A=3, B=1, C=1)

    assert (tally.winner_id, len(tally.rounds)) == ("A", 1)


def test_majority_excludes_exhausted_ballots():
    tally = tally_rankings("ABC", A=4, B=3, C=2)

    assert tally.winner_id == "A"
    assert (tally.rounds[-1].vote_counts, tally.rounds[-1].exhausted_count) == ({"A": 4, "B": 3}, 2)


def test_earlier_round_breaks_a_tie_without_a_lot():
    tally = tally_rankings("ABCD", ABCD=5, BCAD=3, CBAD=2, DCBA=1)

    assert tally.rounds[1].eliminated_id == "C"
    assert tally.rounds[1].tie_break == TieBreak(tied_ids=["B", "C"], round_number=1)
    assert (tally.winner_id, tally.rounds[-1].vote_counts) == ("B", {"A": 5, "B": 6})


def test_most_recent_differing_round_takes_precedence_over_the_first():
    # B and C have 5 and 6 votes in round 1, 7 and 6 in round 2, and 7 each in round 3.
    tally = tally_rankings("ABCDE", A=10, B=5, C=6, D=2, DC=1, EB=2)

    assert tally.rounds[2].eliminated_id == "C"
    assert tally.rounds[2].tie_break == TieBreak(tied_ids=["B", "C"], round_number=2)


def test_lot_names_only_the_options_that_earlier_rounds_left_tied():
    # B, C and D have 4 votes each in round 2, but D had more than B and C in round 1.
    tally = tally_rankings("ABCDE", max, A=9, B=3, C=3, D=4, EB=1, EC=1)

    assert tally.rounds[1].eliminated_id == "C"
    assert tally.rounds[1].tie_break == TieBreak(tied_ids=["B", "C"], round_number=None)


@pytest.mark.parametrize(("draw_lot", "expected_winner_id"), [(min, "B"), (max, "A")])
def test_tie_between_the_last_two_is_recorded_with_its_lot(draw_lot, expected_winner_id):
    tally = tally_rankings("AB", draw_lot, AB=5, BA=5)

    assert tally.winner_id == expected_winner_id
    assert tally.rounds[-2].vote_counts == {"A": 5, "B": 5}
    assert tally.rounds[-2].tie_break == TieBreak(tied_ids=["A", "B"], round_number=None)


def test_transfer_skips_eliminated_options():
    tally = tally_rankings("ABCD", A=4, B=3, CDB=2)

    assert tally.rounds[-1].vote_counts == {"A": 4, "B": 5}


def test_options_without_votes_are_eliminated_one_per_round():
    tally = tally_rankings("ABCDE", min, A=3, B=2, C=1)

    assert [tally_round.eliminated_id for tally_round in tally.rounds] == ["D", "E", "C", None]


def test_seeded_lot_ignores_the_order_of_the_tied_ids():
    assert len({draw_seeded_lot("seed", list(ids)) for ids in ("ABC", "BCA", "CAB")}) == 1


def test_seeded_lot_is_uniform_across_seeds():
    counts = Counter(draw_seeded_lot(str(seed), ["A", "B", "C"]) for seed in range(3000))

    assert counts == pytest.approx({"A": 1000, "B": 1000, "C": 1000}, abs=100)


def test_count_without_a_lot_stops_at_a_tie_for_the_lowest_count():
    tally = tally_rankings("ABC", draw_lot=None, A=3, BC=2, CB=2)

    assert (tally.winner_id, tally.tied_ids, len(tally.rounds)) == (None, ["B", "C"], 1)


def test_count_without_a_lot_eliminates_tied_options_that_lose_in_any_order():
    tally = tally_rankings("ABCDEF", draw_lot=None, A=4, B=3, CB=1, DB=1)

    assert (tally.winner_id, tally.tied_ids) == ("B", [])
    assert not any(tally_round.tie_break for tally_round in tally.rounds)
