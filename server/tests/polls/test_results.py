import pytest
from sqlalchemy import delete

from convoca.models.polls import Ballot
from tests.polls.support import KINDS, VALID_ANSWERS

ZERO_COUNTS = {"A": 0, "B": 0, "C": 0}
EMPTY_TALLIES = {
    "single_choice": {"winnerIds": [], "voteCounts": ZERO_COUNTS},
    "yes_no": {"passed": None, "yesShare": None},
    "yes_no_abstain": {"passed": None, "yesShare": None},
    "multiple_choice": {"winnerIds": [], "voteCounts": ZERO_COUNTS},
    "approval": {"winnerIds": [], "voteCounts": ZERO_COUNTS},
    "ranked": {"winnerId": None},
    "scoring": {"winnerIds": []},
    "likert": {"distribution": [0, 0, 0, 0, 0]},
    "date": {"winnerIds": []},
    "budget": {"winnerIds": [], "points": ZERO_COUNTS, "totalPoints": 0},
    "feature_feedback": {"winnerIds": []},
    "open_text": {},
    "numeric_estimate": {"median": None, "minimum": None, "maximum": None, "histogram": []},
}
SINGLE_BALLOT_TALLIES = {
    "single_choice": {"winnerIds": ["A"], "voteCounts": {"A": 1, "B": 0, "C": 0}},
    "yes_no": {"passed": True, "yesShare": 1, "yesCount": 1},
    "yes_no_abstain": {"passed": False, "yesShare": None, "abstainCount": 1},
    "multiple_choice": {"winnerIds": ["A", "C"], "voteCounts": {"A": 1, "B": 0, "C": 1}},
    "approval": {"winnerIds": ["A", "B", "C"], "voteCounts": {"A": 1, "B": 1, "C": 1}},
    "ranked": {"winnerId": "B"},
    "scoring": {"winnerIds": ["B"]},
    "likert": {"distribution": [0, 0, 0, 1, 0]},
    "date": {"winnerIds": ["B"]},
    "budget": {"winnerIds": ["A"], "points": {"A": 60, "B": 40, "C": 0}, "totalPoints": 100},
    "feature_feedback": {"winnerIds": ["B"]},
    "open_text": {},
    "numeric_estimate": {"median": 12.5, "histogram": [{"start": 12.5, "end": 12.5, "count": 1}]},
}


@pytest.mark.parametrize("kind", KINDS)
async def test_poll_without_ballots_has_no_winner(create_closed_poll, kind):
    poll = await create_closed_poll(kind, [])

    results = await poll.get_json("/results")

    assert (results["ballotCount"], results["tally"]["kind"]) == (0, kind)
    assert results["tally"].items() >= EMPTY_TALLIES[kind].items()


@pytest.mark.parametrize("kind", KINDS)
async def test_single_ballot_is_tallied(create_closed_poll, kind):
    poll = await create_closed_poll(kind, [VALID_ANSWERS[kind]])

    results = await poll.get_json("/results")

    assert (results["ballotCount"], results["eligibleCount"]) == (1, 2)
    assert results["tally"].items() >= SINGLE_BALLOT_TALLIES[kind].items()


async def test_ranked_poll_is_won_in_the_second_round_after_a_lot(create_closed_poll):
    answers = [{"optionIds": list(ranking)} for ranking in ["ABC", "BAC", "CBA", "BCA"]]
    poll = await create_closed_poll("ranked", answers)

    tally = (await poll.get_json("/results"))["tally"]

    first_round, second_round = tally["rounds"]
    assert first_round["voteCounts"] == {"A": 1, "B": 2, "C": 1}
    assert first_round["tieBreak"] == {"tiedIds": ["A", "C"], "roundNumber": None}
    assert second_round["voteCounts"] in ({"A": 1, "B": 3}, {"B": 3, "C": 1})
    assert tally["winnerId"] == "B"


async def test_close_replaces_a_stale_live_result(poll, organizer):
    await poll.cast_ballot(organizer, optionId="A")
    await poll.get_json("/results")
    await poll.cast_ballot(organizer, optionId="C")

    await poll.end_poll()

    assert (await poll.get_json("/results"))["tally"]["winnerIds"] == ["C"]


async def test_poll_with_the_id_of_a_deleted_poll_has_its_own_live_result(
    factory, create_poll, organizer
):
    deleted_community = await factory.create_community(organizer)
    deleted_poll = await create_poll(community=deleted_community)
    await deleted_poll.cast_ballot(organizer, optionId="A")
    await deleted_poll.get_json("/results")
    await factory.remove_member(deleted_community, organizer)

    poll = await create_poll(id=deleted_poll.id)
    await poll.cast_ballot(organizer, optionId="C")

    assert (await poll.get_json("/results"))["tally"]["winnerIds"] == ["C"]


async def test_counts_are_stored_at_the_close(clock, factory, poll, member, run_job):
    await poll.cast_ballot(member, optionId="B")
    clock.advance_time(days=7)
    await run_job("sync_polls")

    await factory.execute_statement(delete(Ballot))

    assert (await poll.get_json("/results"))["tally"]["voteCounts"] == {"A": 0, "B": 1, "C": 0}
