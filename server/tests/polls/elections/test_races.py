import asyncio
from random import Random
from uuid import UUID

import pytest
from sqlalchemy import select

from convoca.core.locks import LockScope
from convoca.models.polls import Ballot
from convoca.models.voters import EligibleVoter
from tests.polls.elections.support import build_totals
from tests.polls.support import get_error
from tests.support.factory import format_time_from_now
from tests.support.locking import send_queued_requests, wait_until_blocked_or_done


async def send_in_row_lock_order(factory, *requests):
    """Let each request find its voter pending and wait for that row, then release the rows."""
    tasks = []
    async with factory.session_factory.begin() as session:
        await session.execute(select(EligibleVoter).with_for_update())
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_until_blocked_or_done(factory, tasks)
    responses = await asyncio.gather(*tasks)
    return [None if response.is_success else get_error(response)[1] for response in responses]


@pytest.mark.parametrize(
    ("names", "expected_code", "expected_counts"),
    [
        (("ballot", "paper"), "already_voted", (1, 0)),
        (("paper", "ballot"), "paper_issued", (0, 1)),
        (("paper", "paper"), "paper_issued", (0, 1)),
        (("link", "ballot"), "not_eligible", (0, 0)),
    ],
)
async def test_later_request_for_the_same_voter_is_refused(
    factory, roster, election, ana, member, names, expected_code, expected_counts
):
    requests = {
        "ballot": lambda: election.send_ballot(ana),
        "paper": lambda: election.send_paper("Ana"),
        "link": lambda: roster.send_link("Ana", member),
    }

    codes = await send_in_row_lock_order(factory, *(requests[name]() for name in names))

    detail = await election.get_json()
    assert codes == [None, expected_code]
    assert (detail["ballotCount"], detail["issuedPaperCount"]) == expected_counts


async def test_link_queued_after_a_ballot_does_not_take_it(factory, roster, election, ana, member):
    codes = await send_in_row_lock_order(
        factory, election.send_ballot(ana), roster.send_link("Ana", member)
    )

    assert codes == [None, None]
    assert await election.get_json("/ballot", member) == {"answer": None}


async def test_link_racing_the_opening_gives_the_vote(
    factory, clock, community, roster, create_election, member
):
    election = await create_election(opensAt=format_time_from_now(days=1))
    clock.advance_time(days=2)

    await send_queued_requests(
        factory,
        community.id,
        election.send_request("GET"),
        roster.send_link("Ruth", member),
        scope=LockScope.VOTER_ACCOUNTS,
    )

    assert (await election.get_json(account=member))["canVote"] is True


async def test_entry_removal_does_not_deadlock_with_due_polls(
    factory, client, clock, community, organizer, roster, create_election
):
    # The poll list opens the poll with the lower id before it closes the other.
    await create_election(id=str(UUID("1" * 32)), opensAt=format_time_from_now(days=1))
    await create_election(id=str(UUID("2" * 32)), closesAt=format_time_from_now(days=1))
    clock.advance_time(days=2)

    statuses = await send_queued_requests(
        factory,
        community.id,
        client.get(f"/communities/{community.id}/polls", auth=organizer),
        roster.send_request("DELETE", "Yusuf"),
        scope=LockScope.VOTER_ACCOUNTS,
    )

    assert statuses == [200, 204]


async def test_papers_racing_the_close_are_each_awaited_or_refused(factory, election):
    paths = [
        f"/voters/{await election.get_voter_id(name)}/paper-ballot" for name in ("Ruth", "Yusuf")
    ]
    requests = [election.send_request("POST", path) for path in (paths[0], "/close", paths[1])]

    statuses = await send_queued_requests(factory, election.id, *requests, scope=LockScope.POLL)

    detail = await election.get_json()
    assert statuses == [204, 200, 409]
    assert (detail["status"], detail["issuedPaperCount"]) == ("counting", 1)


async def test_second_of_two_concurrent_counts_is_refused(factory, election, moderator):
    await election.issue_papers("Ruth")
    await election.end_poll()

    statuses = await send_queued_requests(
        factory,
        election.id,
        election.send_count(build_totals(1, {"A": 1}), expectedVersion=1),
        election.send_count(build_totals(1, {"B": 1}), moderator, expectedVersion=1),
        scope=LockScope.POLL,
    )

    assert statuses == [200, 409]


@pytest.mark.parametrize("seed", range(4))
async def test_each_voter_counts_once(factory, roster, election, ana, jorge, member, seed):
    random = Random(seed)
    accounts = [ana, jorge, member]
    voter_names = ["Ana", "Ruth", "Yusuf"]
    actions = [
        lambda: election.send_ballot(random.choice(accounts)),
        lambda: election.send_paper(random.choice(voter_names), random.choice(["POST", "DELETE"])),
        lambda: roster.send_link(random.choice([*voter_names, "Jorge"]), None),
        lambda: roster.send_link(random.choice(voter_names), random.choice(accounts)),
        lambda: roster.send_request("PUT", random.choice(["Ana", "Jorge"]), "/designation"),
    ]

    for _ in range(15):
        responses = await asyncio.gather(*(random.choice(actions)() for _ in range(4)))
        assert all(response.status_code < 500 for response in responses)

    statuses = [voter["status"] for voter in (await election.get_json("/voters"))["items"]]
    caster_ids = (await factory.execute_statement(select(Ballot.caster_id))).scalars().all()
    detail = await election.end_poll()
    assert (
        len(caster_ids) == len(set(caster_ids)) == statuses.count("voted") == detail["ballotCount"]
    )
    assert (len(statuses), statuses.count("paper_issued")) == (3, detail["issuedPaperCount"])
