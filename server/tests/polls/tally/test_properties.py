from collections import Counter

import pytest
from hypothesis import given
from hypothesis import strategies as st

from convoca.polls.kinds.numeric_estimate import tally_estimates
from convoca.polls.kinds.registry import CONFIG_ADAPTER, tally_answers
from convoca.polls.tally.instant_runoff import tally_instant_runoff
from tests.polls.support import FIELDS_BY_KIND, KINDS

OPTION_IDS = ["A", "B", "C", "D", "E"]
OPTION_ID = st.sampled_from(OPTION_IDS)
RANKING = st.lists(OPTION_ID, min_size=1, unique=True)
ESTIMATE = st.floats(-1e12, 1e12)
FEEDBACK = st.sampled_from([{"vote": "up", "comment": ""}, {"vote": "down", "comment": "No"}])


def build_dictionaries(**strategies):
    return st.fixed_dictionaries(strategies)


def build_values_by_option(strategy):
    return st.fixed_dictionaries(dict.fromkeys(OPTION_IDS, strategy))


def distribute_points(option_ids):
    return {option_id: 25 * count for option_id, count in Counter(option_ids).items()}


ANSWER_STRATEGIES = {
    "single_choice": build_dictionaries(option_id=OPTION_ID),
    "yes_no": build_dictionaries(choice=st.sampled_from(["yes", "no"])),
    "yes_no_abstain": build_dictionaries(choice=st.sampled_from(["yes", "no", "abstain"])),
    "multiple_choice": build_dictionaries(option_ids=RANKING.map(lambda ids: ids[:2])),
    "approval": build_dictionaries(option_ids=st.lists(OPTION_ID, unique=True)),
    "ranked": build_dictionaries(option_ids=RANKING),
    "scoring": build_dictionaries(scores=build_values_by_option(st.integers(0, 5))),
    "likert": build_dictionaries(value=st.integers(1, 5)),
    "date": build_dictionaries(
        availability=build_values_by_option(st.sampled_from(["yes", "maybe", "no"]))
    ),
    "budget": build_dictionaries(
        points=st.lists(OPTION_ID, min_size=4, max_size=4).map(distribute_points)
    ),
    "feature_feedback": build_dictionaries(
        feedback=st.dictionaries(OPTION_ID, FEEDBACK, min_size=1)
    ),
    "open_text": build_dictionaries(text=st.sampled_from(["Roof", "Boiler"])),
    "numeric_estimate": build_dictionaries(value=ESTIMATE),
}


def tally_kind(kind, answers):
    config = {"kind": kind, **FIELDS_BY_KIND.get(kind, {}).get("config", {})}
    return tally_answers(CONFIG_ADAPTER.validate_python(config), OPTION_IDS, answers, "seed")


@pytest.mark.parametrize("kind", KINDS)
@given(data=st.data())
def test_ballot_order_never_changes_a_tally(kind, data):
    answers = data.draw(st.lists(ANSWER_STRATEGIES[kind], max_size=12))
    shuffled_answers = data.draw(st.permutations(answers))

    assert tally_kind(kind, shuffled_answers) == tally_kind(kind, answers)


@given(st.lists(RANKING))
def test_every_ranked_round_accounts_for_every_ballot(rankings):
    tally = tally_instant_runoff(OPTION_IDS, rankings, min)

    totals = {sum(item.vote_counts.values()) + item.exhausted_count for item in tally.rounds}
    assert totals == {len(rankings)}


@given(st.lists(RANKING))
def test_every_ranked_round_counts_the_highest_continuing_preferences(rankings):
    tally = tally_instant_runoff(OPTION_IDS, rankings, min)

    for item in tally.rounds:
        preferences = Counter(
            next((option_id for option_id in ranking if option_id in item.vote_counts), None)
            for ranking in rankings
        )
        assert preferences == Counter({**item.vote_counts, None: item.exhausted_count})


@given(st.lists(RANKING, min_size=1))
def test_runoff_eliminates_a_weakest_option_until_one_has_a_majority(rankings):
    tally = tally_instant_runoff(OPTION_IDS, rankings, min)

    *earlier_rounds, final_round = tally.rounds
    assert 2 * final_round.vote_counts[tally.winner_id] > sum(final_round.vote_counts.values())
    for item in earlier_rounds:
        assert 2 * max(item.vote_counts.values()) <= sum(item.vote_counts.values())
        assert item.vote_counts[item.eliminated_id] == min(item.vote_counts.values())


@given(st.lists(ESTIMATE, min_size=1))
def test_histogram_covers_every_estimate_with_at_most_six_bins(values):
    histogram = tally_estimates(values).histogram

    assert sum(item.count for item in histogram) == len(values)
    assert histogram[0].start <= min(values) <= max(values) <= histogram[-1].end
    assert len(histogram) <= 6
