import pytest
from sqlalchemy import func, select

from convoca.models.polls import Ballot
from tests.polls.support import KINDS, VALID_ANSWERS

LONGEST_FEEDBACK = {"vote": "down", "comment": "😀" * 500}
SHORTEST_AND_LONGEST_ANSWERS = {
    "yes_no_abstain": [{"choice": "no"}, {"choice": "abstain"}],
    "approval": [{"optionIds": []}, {"optionIds": ["A", "B", "C"]}],
    "numeric_estimate": [{"value": 1}, {"value": -1.2345678901234567}],
    "open_text": [{"text": "No"}, {"text": "😀" * 2000}],
    "feature_feedback": [
        {"feedback": {"A": {"vote": "up"}}},
        {"feedback": dict.fromkeys("ABC", LONGEST_FEEDBACK)},
    ],
}


async def test_database_holds_no_readable_answer_while_the_poll_is_open(
    factory, create_poll, organizer
):
    poll = await create_poll("open_text", anonymous=True)

    await poll.cast_ballot(organizer, text="Withhold the rent")

    row = (await factory.execute_statement(select(Ballot.__table__))).one()
    assert (row.answer, row.cast_at, row.updated_at) == (None, None, None)
    assert b"Withhold" not in row.encrypted_answer


async def test_equal_answers_have_different_ciphertexts(factory, create_poll, organizer, member):
    poll = await create_poll("yes_no", anonymous=True)

    await poll.cast_ballot(organizer, choice="yes")
    await poll.cast_ballot(member, choice="yes")

    result = await factory.execute_statement(select(Ballot.encrypted_answer).distinct())
    assert len(result.all()) == 2


@pytest.mark.parametrize("kind", SHORTEST_AND_LONGEST_ANSWERS)
async def test_ciphertext_length_does_not_depend_on_the_answer(
    factory, create_poll, organizer, member, kind
):
    poll = await create_poll(kind, anonymous=True)
    shortest_answer, longest_answer = SHORTEST_AND_LONGEST_ANSWERS[kind]

    await poll.cast_ballot(organizer, **shortest_answer)
    await poll.cast_ballot(member, **longest_answer)

    result = await factory.execute_statement(select(func.length(Ballot.encrypted_answer)))
    first_length, second_length = result.scalars()
    assert first_length == second_length


@pytest.mark.parametrize("kind", KINDS)
async def test_voter_reads_back_their_encrypted_answer(create_poll, organizer, kind):
    poll = await create_poll(kind, anonymous=True)

    await poll.cast_ballot(organizer)

    assert await poll.get_json("/ballot") == {"answer": {"kind": kind, **VALID_ANSWERS[kind]}}


async def test_pages_of_encrypted_comments_keep_duplicates(factory, community, create_poll):
    voters = await factory.create_members(community, 3)
    poll = await create_poll("open_text", anonymous=True, liveResults=True)
    for voter, text in zip(voters, ["Roof", "Boiler", "Roof"], strict=True):
        await poll.cast_ballot(voter, text=text)

    first_page = await poll.get_json("/comments", voters[0], limit=2)
    second_page = await poll.get_json("/comments", voters[0], cursor=first_page["nextCursor"])

    texts = [item["text"] for item in first_page["items"] + second_page["items"]]
    assert texts == ["Boiler", "Roof", "Roof"]


async def test_encrypted_feedback_comments_are_listed_by_option(create_poll, organizer):
    poll = await create_poll("feature_feedback", anonymous=True, liveResults=True)
    feedback = {"A": {"vote": "down", "comment": "Costly"}, "B": {"vote": "up", "comment": "Yes"}}

    await poll.cast_ballot(organizer, feedback=feedback)

    page = await poll.get_json("/comments", optionId="A")
    assert [item["text"] for item in page["items"]] == ["Costly"]
