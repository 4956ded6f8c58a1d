import pytest

from convoca.polls.tally.plurality import PluralityTally, tally_plurality


@pytest.mark.parametrize(
    ("selections", "expected_winner_ids", "expected_tied_ids"),
    [
        (["ABCD", "ABC", "A"], "ABC", ""),
        (["ABCD", "AB"], "ABCD", "CD"),
        (["ABCD", "A"], "ABCD", "BCD"),
        (["A", "B"], "AB", ""),
        (["", ""], "", ""),
    ],
)
def test_highest_totals_fill_three_seats(selections, expected_winner_ids, expected_tied_ids):
    tally = tally_plurality("approval", list("ABCDE"), selections, seat_count=3)

    assert "".join(tally.winner_ids) == expected_winner_ids
    assert "".join(tally.tied_ids) == expected_tied_ids


def test_tie_stored_without_a_seat_count_is_still_a_tie():
    stored = {"kind": "approval", "winner_ids": ["A", "B"], "vote_counts": {"A": 2, "B": 2, "C": 1}}

    assert PluralityTally.model_validate(stored).tied_ids == ["A", "B"]
