import asyncio

import pytest
from sqlalchemy import select

from convoca.core.locks import LockScope
from convoca.models.polls import Ballot
from tests.polls.support import get_error
from tests.support.locking import queue_requests


@pytest.fixture
def run_in_lock_order(factory):
    """Let each request read the poll and wait for its lock, then grant the lock in that order."""

    async def run_requests(poll, *requests):
        async with queue_requests(factory, LockScope.POLL, poll.id, requests) as tasks:
            assert not any(task.done() for task in tasks), "a request did not wait for the lock"
        return await asyncio.gather(*tasks)

    return run_requests


async def test_ballots_from_two_devices_at_once_count_as_one(poll, member, run_in_lock_order):
    responses = await run_in_lock_order(
        poll, poll.send_ballot(member, optionId="A"), poll.send_ballot(member, optionId="B")
    )

    assert [response.status_code for response in responses] == [200, 200]
    detail = await poll.get_json(account=member)
    ballot = await poll.get_json("/ballot", member)
    assert (detail["ballotCount"], detail["results"]["ballotCount"]) == (1, 1)
    assert detail["results"]["tally"]["winnerIds"] == [ballot["answer"]["optionId"]]


async def test_concurrent_voters_reading_live_results_are_all_counted(
    factory, community, create_poll
):
    voters = await factory.create_members(community, 12)
    poll = await create_poll()

    async def vote_and_read_results(voter):
        await poll.cast_ballot(voter)
        await poll.get_json("/results", voter)

    await asyncio.gather(*map(vote_and_read_results, voters))

    detail = await poll.get_json(account=voters[0])
    assert detail["ballotCount"] == 12
    assert detail["results"]["tally"]["voteCounts"] == {"A": 12, "B": 0, "C": 0}


async def test_each_concurrent_voter_sees_their_own_ballot_counted(factory, community, create_poll):
    voters = await factory.create_members(community, 12)
    poll = await create_poll(options=[{"label": f"Option {index}"} for index in range(12)])

    async def vote_and_count_own_option(voter, option):
        await poll.cast_ballot(voter, optionId=option["id"])
        results = await factory.get_json(f"{poll.path}/results", voter)
        return results["tally"]["voteCounts"][option["id"]]

    vote_counts = await asyncio.gather(
        *map(vote_and_count_own_option, voters, poll.body["options"])
    )

    assert vote_counts == [1] * 12


@pytest.mark.parametrize("anonymous", [False, True])
async def test_ballots_racing_a_close_are_each_counted_or_refused(
    factory, community, create_poll, run_in_lock_order, anonymous
):
    voters = await factory.create_members(community, 5)
    poll = await create_poll(anonymous=anonymous)
    ballots = [poll.send_ballot(voter) for voter in voters]

    responses = await run_in_lock_order(
        poll, *ballots[:3], poll.send_request("POST", "/close"), *ballots[3:]
    )

    assert list(map(get_error, responses)) == [(200, None)] * 4 + [(409, "poll_closed")] * 2
    detail = await poll.get_json()
    _, *csv_rows = await poll.get_csv_rows()
    assert (detail["ballotCount"], detail["results"]["ballotCount"], len(csv_rows)) == (3, 3, 3)


async def test_ballots_racing_a_cancellation_leave_no_linked_row(
    factory, create_poll, organizer, member, run_in_lock_order
):
    poll = await create_poll(anonymous=True)

    *_, response = await run_in_lock_order(
        poll, poll.cast_ballot(organizer), poll.end_poll("cancel"), poll.send_ballot(member)
    )

    assert get_error(response) == (409, "poll_cancelled")
    assert (await factory.execute_statement(select(Ballot.voter_id))).all() == [(None,)]


async def test_ballot_queued_after_an_edit_is_refused(create_poll, member, run_in_lock_order):
    poll = await create_poll("yes_no", anonymous=True)

    responses = await run_in_lock_order(
        poll, poll.send_edit(anonymous=False), poll.send_ballot(member)
    )

    assert list(map(get_error, responses)) == [(200, None), (409, "poll_changed")]
    assert await poll.get_json("/ballot", member) == {"answer": None}
    assert (await poll.get_json(account=member))["hasVoted"] is False


async def test_edit_queued_after_the_first_ballot_is_refused(poll, member, run_in_lock_order):
    responses = await run_in_lock_order(
        poll, poll.send_ballot(member), poll.send_edit(question="Which repair comes last?")
    )

    assert list(map(get_error, responses)) == [(200, None), (409, "poll_locked")]


@pytest.mark.parametrize(("days", "expected_kind"), [(2, "poll_opened"), (8, "poll_closed")])
async def test_two_workers_and_a_request_change_the_status_once(
    clock, factory, upcoming_poll, member, run_job, run_in_lock_order, days, expected_kind
):
    clock.advance_time(days=days)

    await run_in_lock_order(
        upcoming_poll, run_job("sync_polls"), run_job("sync_polls"), upcoming_poll.get_json()
    )

    assert await factory.list_notification_kinds(member) == [expected_kind]


async def test_ballots_racing_the_opening_are_accepted(
    clock, upcoming_poll, organizer, member, run_in_lock_order
):
    clock.advance_time(days=2)

    responses = await run_in_lock_order(
        upcoming_poll, upcoming_poll.send_ballot(organizer), upcoming_poll.send_ballot(member)
    )

    assert [response.status_code for response in responses] == [200, 200]
