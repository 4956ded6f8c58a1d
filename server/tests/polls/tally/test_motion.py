import pytest

from convoca.polls.kinds.motion import MotionConfig, tally_motion


@pytest.mark.parametrize(
    ("threshold", "yes_count", "no_count", "expected"),
    [
        ("majority", 16, 15, True),
        ("majority", 15, 15, False),
        ("majority", 0, 1, False),
        ("two_thirds", 20, 10, True),
        ("two_thirds", 1333, 667, False),
        ("three_quarters", 3, 1, True),
        ("three_quarters", 749, 251, False),
    ],
)
def test_threshold_compares_exact_fractions(threshold, yes_count, no_count, expected):
    config = MotionConfig(kind="yes_no", threshold=threshold)

    tally = tally_motion(config, ["yes"] * yes_count + ["no"] * no_count)

    assert tally.passed is expected


def test_yes_share_excludes_abstentions():
    choices = ["yes"] * 3 + ["no"] * 2 + ["abstain"] * 5

    tally = tally_motion(MotionConfig(kind="yes_no_abstain"), choices)

    assert (tally.yes_count, tally.no_count, tally.abstain_count) == (3, 2, 5)
    assert (tally.yes_share, tally.passed) == (0.6, True)
