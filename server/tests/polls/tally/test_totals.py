import pytest

from convoca.polls.kinds.budget import tally_budget
from convoca.polls.kinds.date import tally_date_slots
from convoca.polls.kinds.feature_feedback import tally_feedback
from convoca.polls.kinds.likert import tally_likert
from convoca.polls.kinds.scoring import tally_scoring
from convoca.polls.tally.plurality import tally_plurality

OPTION_IDS = ["A", "B", "C"]
UP = {"vote": "up", "comment": ""}
DOWN = {"vote": "down", "comment": "Too dear"}


@pytest.mark.parametrize(
    ("selections", "expected_winner_ids"),
    [(["AB", "B", "C"], ["B"]), (["AC", "C", "AB"], ["A", "C"]), (["", ""], [])],
)
def test_most_selected_options_win_or_tie(selections, expected_winner_ids):
    assert tally_plurality("approval", OPTION_IDS, selections).winner_ids == expected_winner_ids


def test_scoring_ranks_options_by_mean_including_zeros():
    tally = tally_scoring(OPTION_IDS, [{"A": 0, "B": 3, "C": 1}, {"A": 5, "B": 3, "C": 5}])

    assert [(option.option_id, option.mean, option.distribution) for option in tally.options] == [
        ("B", 3, [0, 0, 0, 2, 0, 0]),
        ("C", 3, [0, 1, 0, 0, 0, 1]),
        ("A", 2.5, [1, 0, 0, 0, 0, 1]),
    ]
    assert tally.winner_ids == ["B", "C"]


def test_scoring_without_ballots_has_no_means():
    assert [option.mean for option in tally_scoring(OPTION_IDS, []).options] == [None] * 3


def test_neutral_likert_answers_neither_agree_nor_disagree():
    tally = tally_likert([1, 2, 3, 3, 4, 5, 5])

    assert tally.distribution == [1, 1, 2, 1, 2]
    assert (tally.disagree_count, tally.agree_count) == (2, 3)


def test_date_slots_rank_by_yes_and_then_by_maybe():
    ballots = [
        {"A": "maybe", "B": "yes", "C": "yes"},
        {"A": "maybe", "B": "no", "C": "maybe"},
        {"A": "maybe", "B": "no", "C": "no"},
    ]

    tally = tally_date_slots(OPTION_IDS, ballots)

    assert [
        (slot.option_id, slot.yes_count, slot.maybe_count, slot.no_count) for slot in tally.slots
    ] == [("C", 1, 1, 1), ("B", 1, 0, 2), ("A", 0, 3, 0)]
    assert tally.winner_ids == ["C"]


@pytest.mark.parametrize(("answer", "expected_winner_ids"), [("maybe", ["A", "B"]), ("no", [])])
def test_date_slot_wins_only_if_someone_may_attend(answer, expected_winner_ids):
    tally = tally_date_slots(OPTION_IDS, [{"A": answer, "B": answer, "C": "no"}])

    assert tally.winner_ids == expected_winner_ids


def test_budget_sums_the_points_of_each_option():
    tally = tally_budget(OPTION_IDS, [{"A": 60, "B": 40}, {"A": 10, "B": 30, "C": 60}])

    assert (tally.points, tally.total_points) == ({"A": 70, "B": 70, "C": 60}, 200)
    assert tally.winner_ids == ["A", "B"]


def test_feedback_ranks_options_by_net_score():
    tally = tally_feedback(OPTION_IDS, [{"A": DOWN, "B": UP}, {"B": UP}, {"A": DOWN, "B": DOWN}])

    assert [
        (item.option_id, item.up_count, item.down_count, item.net_score, item.comment_count)
        for item in tally.options
    ] == [("B", 2, 1, 1, 1), ("C", 0, 0, 0, 0), ("A", 0, 2, -2, 2)]
    assert tally.winner_ids == ["B"]


def test_feedback_without_a_positive_net_score_has_no_winner():
    assert tally_feedback(OPTION_IDS, [{"A": DOWN}]).winner_ids == []
