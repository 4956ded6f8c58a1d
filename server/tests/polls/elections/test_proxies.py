from uuid import UUID

import pytest
from sqlalchemy import literal, select

from convoca.models.users import User
from convoca.polls.lifecycle import lock_poll, open_poll
from tests.polls.support import get_error
from tests.support.factory import format_time_from_now


@pytest.fixture
async def election(create_election, session_factory, ana, jorge):
    """Opened with two given voters. Ana holds Jorge's proxy."""
    poll = await create_election(electorate="members", opensAt=format_time_from_now(days=1))
    voters = select(
        User.id.label("user_id"),
        literal(UUID(ana.id)).label("caster_id"),
        (User.id == jorge.id).label("has_proxy"),
    ).where(User.id.in_([ana.id, jorge.id]))
    async with session_factory.begin() as session:
        await open_poll(session, await lock_poll(session, UUID(poll.id)), voters)
    return poll


async def send_proxy_ballot(election, account):
    answer = {"kind": "single_choice", "optionId": election.ids_by_label["B"]}
    body = {"answer": answer, "voterId": await election.get_voter_id("Jorge")}
    return await election.send_request("PUT", "/ballot", account, json=body)


async def test_holder_casts_each_ballot_separately(election, ana):
    await election.cast_ballot(ana, optionId="A")
    await send_proxy_ballot(election, ana)

    await election.end_poll()

    results = await election.get_json("/results")
    assert (results["eligibleCount"], results["tally"]["voteCounts"]) == (
        2,
        {"A": 1, "B": 1, "C": 0},
    )


async def test_only_the_holder_reads_a_proxy_ballot(election, ana, jorge):
    voter_id = await election.get_voter_id("Jorge")

    await send_proxy_ballot(election, ana)

    assert (await election.get_json("/ballot", ana, voterId=voter_id))["answer"]["optionId"] == "B"
    assert await election.get_json("/ballot", jorge, voterId=voter_id) == {"answer": None}
    assert await election.get_json("/ballot", jorge) == {"answer": None}


async def test_giver_cannot_vote(election, jorge):
    assert get_error(await send_proxy_ballot(election, jorge)) == (409, "not_eligible")
    assert (await election.get_json(account=jorge))["ineligibilityReason"] == "has_proxy"
