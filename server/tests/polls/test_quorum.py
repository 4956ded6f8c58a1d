import pytest

from tests.polls.support import VALID_ANSWERS
from tests.support.factory import format_time_from_now


@pytest.mark.parametrize(
    ("quorum_percent", "choices", "expected_reached", "expected_passed"),
    [
        (None, ["yes"], None, True),
        (50, ["yes"], True, True),
        (51, ["yes"], False, None),
        (66, ["yes", "abstain"], True, True),
        (67, ["yes", "abstain"], False, None),
    ],
)
async def test_quorum_compares_the_exact_turnout_including_abstentions(
    create_closed_poll, quorum_percent, choices, expected_reached, expected_passed
):
    answers = [{"choice": choice} for choice in choices]
    poll = await create_closed_poll("yes_no_abstain", answers, quorumPercent=quorum_percent)

    results = await poll.get_json("/results")

    assert results["quorumReached"] is expected_reached
    assert results["tally"]["passed"] is expected_passed


@pytest.mark.parametrize(
    ("kind", "expected_fields"),
    [
        ("single_choice", {"winnerIds": [], "voteCounts": {"A": 1, "B": 0, "C": 0}}),
        ("yes_no", {"passed": None, "yesCount": 1}),
        ("ranked", {"winnerId": None}),
        ("scoring", {"winnerIds": []}),
        ("date", {"winnerIds": []}),
        ("budget", {"winnerIds": [], "totalPoints": 100}),
        ("feature_feedback", {"winnerIds": []}),
        ("numeric_estimate", {"median": 12.5}),
    ],
)
async def test_result_below_quorum_has_counts_and_no_winner(
    create_closed_poll, kind, expected_fields
):
    poll = await create_closed_poll(kind, [VALID_ANSWERS[kind]], quorumPercent=100)

    results = await poll.get_json("/results")

    assert results["tally"].items() >= expected_fields.items()


async def test_poll_without_eligible_voters_does_not_reach_its_quorum(
    clock, factory, community, create_poll, organizer
):
    building = await factory.create_sub_community(community)
    poll = await create_poll(
        community=building, quorumPercent=50, opensAt=format_time_from_now(days=1)
    )
    await factory.remove_member(building, organizer)
    clock.advance_time(days=8)
    await factory.add_member(building, organizer)

    results = await poll.get_json("/results")

    assert (results["eligibleCount"], results["quorumReached"]) == (0, False)


@pytest.mark.parametrize(
    ("threshold", "expected"), [("two_thirds", True), ("three_quarters", False)]
)
async def test_configured_threshold_decides_the_motion(create_closed_poll, threshold, expected):
    answers = [{"choice": "yes"}, {"choice": "yes"}, {"choice": "no"}]
    poll = await create_closed_poll("yes_no", answers, config={"threshold": threshold})

    assert (await poll.get_json("/results"))["tally"]["passed"] is expected
