from decimal import Decimal
from functools import partial
from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from convoca.polls.tally.stv import tally_stv
from convoca.polls.tally.ties import TieBreak, draw_seeded_lot

OPTION_IDS = list("ABCDEF")
RANKING = st.lists(st.sampled_from(OPTION_IDS), min_size=1, unique=True)
RANKINGS = st.lists(RANKING, min_size=1, max_size=40)
SEAT_COUNT = st.integers(2, len(OPTION_IDS))
DRAW_LOT = partial(draw_seeded_lot, "seed")


def list_transfers(tally):
    return [(stage.transfer.reason, stage.transfer.option_id) for stage in tally.stages[1:]]


def test_surplus_moves_at_a_value_truncated_to_five_decimals():
    # The quota is 3, so each ballot moves at 4 / 7, which would round to 0.57143.
    tally = tally_stv("ABC", ["AB"] * 4 + ["AC"] * 2 + ["A"], 2, min)

    stage = tally.stages[1]
    assert stage.vote_totals == {"A": 3, "B": Decimal("2.28568"), "C": Decimal("1.14284")}
    assert stage.non_transferable_total == Decimal("0.57148")


def test_minority_with_a_quota_wins_a_seat():
    tally = tally_stv("ABCD", ["AB"] * 13 + ["CD"] * 4 + ["DC"] * 3, 2, min)

    assert (tally.quota, tally.winner_ids) == (7, ["A", "C"])
    assert list_transfers(tally) == [("surplus", "A"), ("exclusion", "D")]


def test_largest_surplus_moves_first_and_skips_elected_options():
    tally = tally_stv("ABCD", ["ABC"] * 5 + ["BAD"] * 8, 3, min)

    assert tally.stages[1].vote_totals == {"A": 5, "B": 4, "C": 0, "D": 4}


def test_last_continuing_option_is_elected_below_the_quota():
    tally = tally_stv("ABC", ["A"] * 3 + ["B"] * 2 + ["C"], 2, min)

    assert (tally.winner_ids, tally.stages[-1].vote_totals["B"]) == (["A", "B"], 2)


def test_earlier_stage_breaks_a_tie_before_a_lot():
    tally = tally_stv("ABCD", ["A"] * 4 + ["B"] * 3 + ["C"] * 2 + ["DC"], 2, draw_lot=None)

    assert tally.winner_ids == ["A", "B"]
    assert tally.stages[2].transfer.tie_break == TieBreak(tied_ids=["B", "C"], round_number=1)


def test_lot_picks_the_option_to_exclude():
    tally = tally_stv("ABC", ["A", "A", "B", "C"], 2, min)

    assert tally.winner_ids == ["A", "C"]
    assert tally.stages[1].transfer.tie_break == TieBreak(tied_ids=["B", "C"], round_number=None)


def test_live_count_continues_past_options_without_votes():
    tally = tally_stv("ABCDE", ["A"] * 3 + ["B"] * 2 + ["C"], 2, draw_lot=None)

    assert (tally.winner_ids, tally.tied_ids) == (["A", "B"], [])


def test_no_ballots_elect_nobody():
    assert tally_stv("AB", [], 2, min).winner_ids == []


@given(RANKINGS, SEAT_COUNT)
def test_transfer_never_creates_votes_or_takes_them_from_another_option(rankings, seat_count):
    tally = tally_stv(OPTION_IDS, rankings, seat_count, DRAW_LOT)

    assert sum(tally.stages[0].vote_totals.values()) == len(rankings)
    for previous, stage in pairwise(tally.stages):
        changes = {key: stage.vote_totals[key] - previous.vote_totals[key] for key in OPTION_IDS}
        assert changes.pop(stage.transfer.option_id) == -stage.transfer.votes
        assert min(changes.values()) >= 0
        assert sum(changes.values()) <= stage.transfer.votes


@given(st.lists(st.permutations(OPTION_IDS), min_size=1, max_size=40), SEAT_COUNT)
def test_complete_rankings_lose_only_truncated_fractions(rankings, seat_count):
    tally = tally_stv(OPTION_IDS, rankings, seat_count, DRAW_LOT)

    totals = [sum(stage.vote_totals.values()) for stage in tally.stages]
    for previous_total, total in pairwise(totals):
        assert 0 <= previous_total - total < len(rankings) * Decimal("0.00001")


@given(RANKINGS, SEAT_COUNT, st.data())
def test_ballot_order_never_changes_the_count(rankings, seat_count, data):
    shuffled_rankings = data.draw(st.permutations(rankings))

    expected_tally = tally_stv(OPTION_IDS, rankings, seat_count, DRAW_LOT)
    assert tally_stv(OPTION_IDS, shuffled_rankings, seat_count, DRAW_LOT) == expected_tally


@given(RANKINGS, SEAT_COUNT)
def test_every_seat_goes_to_a_different_option(rankings, seat_count):
    winner_ids = tally_stv(OPTION_IDS, rankings, seat_count, DRAW_LOT).winner_ids

    assert len(set(winner_ids)) == len(winner_ids) == seat_count


@given(RANKINGS, SEAT_COUNT, st.sampled_from([min, max, DRAW_LOT]))
def test_live_winners_also_win_under_any_lot(rankings, seat_count, draw_lot):
    live_tally = tally_stv(OPTION_IDS, rankings, seat_count, draw_lot=None)

    final_tally = tally_stv(OPTION_IDS, rankings, seat_count, draw_lot)
    assert set(live_tally.winner_ids) <= set(final_tally.winner_ids)
