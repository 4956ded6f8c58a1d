import pytest

from convoca.polls.kinds.numeric_estimate import tally_estimates


@pytest.mark.parametrize(
    ("values", "expected_median"),
    [([1e12, 1, 2], 2), ([10, 1, 2, 3], 2.5), ([0.1, 0.2], 0.15), ([-4, 4], 0), ([7, 7], 7)],
)
def test_median_is_the_middle_value_or_the_exact_mean_of_the_middle_two(values, expected_median):
    assert tally_estimates(values).median == expected_median


def test_range_spans_the_lowest_and_highest_value():
    tally = tally_estimates([3, -1.5, 12])

    assert (tally.minimum, tally.maximum) == (-1.5, 12)


def test_value_on_a_bin_edge_belongs_to_the_upper_bin():
    histogram = tally_estimates([0.1, 0.2, 0.3, 0.5]).histogram

    assert [(item.start, item.end, item.count) for item in histogram] == [
        (0.1, 0.2, 1),
        (0.2, 0.3, 1),
        (0.3, 0.4, 1),
        (0.4, 0.5, 1),
    ]


def test_bin_edges_are_round_numbers():
    histogram = tally_estimates([3, 21, 22, 57]).histogram

    assert [(item.start, item.end, item.count) for item in histogram] == [
        (0, 20, 1),
        (20, 40, 2),
        (40, 60, 1),
    ]
