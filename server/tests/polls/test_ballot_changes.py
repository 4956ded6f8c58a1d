import pytest
from sqlalchemy import select

from convoca.models.auth import RateLimitCounter
from tests.polls.support import get_error


@pytest.fixture
async def limited_voter(poll, member):
    """Has voted for A, and has then changed the ballot 30 times."""
    for _ in range(31):
        await poll.cast_ballot(member, optionId="A")
    return member


async def list_counter_keys(factory):
    return sorted((await factory.execute_statement(select(RateLimitCounter.key_hash))).scalars())


async def test_change_after_the_last_allowed_one_is_rejected(poll, limited_voter):
    response = await poll.send_ballot(limited_voter, optionId="B")

    assert get_error(response) == (429, "rate_limited")
    assert (await poll.get_json("/ballot", limited_voter))["answer"]["optionId"] == "A"


async def test_change_is_accepted_again_after_the_window(clock, poll, limited_voter):
    clock.advance_time(minutes=1)

    response = await poll.send_ballot(limited_voter, optionId="B")

    assert response.status_code == 200


async def test_limit_in_one_poll_does_not_affect_another(create_poll, limited_voter):
    other_poll = await create_poll()
    await other_poll.cast_ballot(limited_voter)

    response = await other_poll.send_ballot(limited_voter, optionId="B")

    assert response.status_code == 200


@pytest.mark.parametrize("action", ["close", "cancel"])
async def test_ended_anonymous_poll_leaves_no_counter(factory, create_poll, member, action):
    poll = await create_poll(anonymous=True)
    expected_keys = await list_counter_keys(factory)
    await poll.cast_ballot(member, optionId="A")
    await poll.cast_ballot(member, optionId="B")

    await poll.end_poll(action)

    assert await list_counter_keys(factory) == expected_keys
