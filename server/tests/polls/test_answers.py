import pytest

from tests.polls.support import VALID_ANSWERS

INVALID_ANSWERS = [
    ("single_choice", {"optionId": "unknown"}),
    ("single_choice", {"kind": "ranked", "optionIds": ["A"]}),
    ("single_choice", {"kind": "borda"}),
    ("yes_no", {"choice": "abstain"}),
    ("yes_no", {"kind": "yes_no_abstain", "choice": "abstain"}),
    ("yes_no_abstain", {"choice": "maybe"}),
    ("multiple_choice", {"optionIds": []}),
    ("multiple_choice", {"optionIds": ["A", "A"]}),
    ("multiple_choice", {"optionIds": ["A", "B", "C"]}),
    ("multiple_choice", {"kind": "approval"}),
    ("approval", {"optionIds": ["A", "A"]}),
    ("approval", {"optionIds": ["A", "\x00"]}),
    ("ranked", {"optionIds": []}),
    ("ranked", {"optionIds": ["A", "B", "A"]}),
    ("ranked", {"optionIds": ["A", "unknown"]}),
    ("scoring", {"scores": {"A": 1, "B": 2}}),
    ("scoring", {"scores": {"A": 1, "B": 2, "unknown": 3}}),
    ("scoring", {"scores": {"A": 1, "B": 2, "\ud800": 9}}),
    ("scoring", {"scores": {"A": 1, "B": 2, "C": 6}}),
    ("scoring", {"scores": {"A": 1, "B": 2, "C": -1}}),
    ("scoring", {"scores": {"A": 1, "B": 2, "C": 2.5}}),
    ("scoring", {"scores": {"A": 1, "B": 2, "C": None}}),
    ("likert", {"value": 0}),
    ("likert", {"value": 6}),
    ("likert", {"value": True}),
    ("date", {"availability": {"A": "yes", "B": "no"}}),
    ("date", {"availability": {"A": "yes", "B": "no", "C": "later"}}),
    ("budget", {"points": {"A": 60, "B": 30}}),
    ("budget", {"points": {"A": 60, "B": 41}}),
    ("budget", {"points": {"A": 110, "B": -10}}),
    ("budget", {"points": {"A": 99.5, "B": 0.5}}),
    ("budget", {"points": {"A": 60, "unknown": 40}}),
    ("feature_feedback", {"feedback": {}}),
    ("feature_feedback", {"feedback": {"unknown": {"vote": "up"}}}),
    ("feature_feedback", {"feedback": {"A": {"comment": "No vote"}}}),
    ("feature_feedback", {"feedback": {"A": {"vote": "up", "comment": "x" * 501}}}),
    ("feature_feedback", {"feedback": {"A": {"vote": "up", "comment": "\x00"}}}),
    ("open_text", {"text": " \n "}),
    ("open_text", {"text": "x" * 2001}),
    ("open_text", {"text": "\ud800"}),
    ("numeric_estimate", {"value": -10.01}),
    ("numeric_estimate", {"value": 100.01}),
    ("numeric_estimate", {"value": float("nan")}),
    ("numeric_estimate", {"value": True}),
]
BOUNDARY_ANSWERS = [
    ("approval", {"optionIds": []}),
    ("ranked", {"optionIds": ["C"]}),
    ("likert", {"value": 1}),
    ("likert", {"value": 5}),
    ("budget", {"points": {"A": 0, "C": 100}}),
    ("open_text", {"text": "ع" * 2000}),
    ("numeric_estimate", {"value": -10}),
    ("numeric_estimate", {"value": 0}),
    ("numeric_estimate", {"value": 100}),
]


@pytest.mark.parametrize(("kind", "fields"), INVALID_ANSWERS)
async def test_invalid_answer_is_rejected_and_keeps_the_earlier_ballot(
    create_poll, organizer, kind, fields
):
    poll = await create_poll(kind)
    await poll.cast_ballot(organizer)

    response = await poll.send_ballot(organizer, **fields)

    assert response.status_code == 422
    assert await poll.get_json("/ballot") == {"answer": {"kind": kind, **VALID_ANSWERS[kind]}}


@pytest.mark.parametrize(("kind", "fields"), BOUNDARY_ANSWERS)
async def test_answer_at_a_boundary_is_stored(create_poll, organizer, kind, fields):
    poll = await create_poll(kind)

    await poll.cast_ballot(organizer, **fields)

    assert await poll.get_json("/ballot") == {"answer": {"kind": kind, **fields}}


@pytest.mark.parametrize("value", [float("inf"), float("-inf"), 1e300, 10**400], ids=range(4))
async def test_estimate_is_bounded_in_a_poll_without_a_range(create_poll, organizer, value):
    poll = await create_poll("numeric_estimate", config={})

    response = await poll.send_ballot(organizer, value=value)

    assert response.status_code == 422
