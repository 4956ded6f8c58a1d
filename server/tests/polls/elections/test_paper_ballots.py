import pytest

from tests.polls.support import get_error


async def test_tellers_see_who_voted_but_not_how(election, ana):
    await election.cast_ballot(ana)
    await election.issue_papers("Yusuf")

    voters = (await election.get_json("/voters"))["items"]

    assert [(voter["household"], voter["status"]) for voter in voters] == [
        ("4B", "voted"),
        ("4C", "pending"),
        ("10A", "paper_issued"),
    ]
    assert await election.get_json("/ballot", voterId=voters[0]["id"]) == {"answer": None}


async def test_voters_are_not_listed_without_paper_ballots(create_poll):
    poll = await create_poll(anonymous=True)

    assert get_error(await poll.send_request("GET", "/voters")) == (409, "no_paper_ballots")


@pytest.mark.parametrize("change", [{"liveResults": True}, {"anonymous": False}])
async def test_terms_that_would_reveal_the_papers_are_refused(election, change):
    assert get_error(await election.send_edit(**change)) == (422, "invalid_input")


async def test_paper_removes_the_poll_from_the_voters_dashboard(factory, election, ana):
    await election.issue_papers("Ana")

    detail = await election.get_json(account=ana)
    assert (detail["hasPaperBallot"], detail["canVote"]) == (True, False)
    assert (await factory.get_json("/dashboard", ana))["polls"] == []


async def test_paper_blocks_the_app_ballot_of_another_entry(roster, election, ana):
    await election.issue_papers("Ana")
    await roster.link_entry("Ana", None)

    await roster.link_entry("Ruth", ana)

    assert get_error(await election.send_ballot(ana)) == (409, "paper_issued")


async def test_returned_paper_gives_the_ballot_to_the_linked_account(roster, election, member):
    await election.issue_papers("Ruth")
    await roster.link_entry("Ruth", member)

    await election.send_paper("Ruth", "DELETE")

    detail = await election.get_json(account=member)
    assert (detail["canVote"], detail["issuedPaperCount"]) == (True, 0)


async def test_first_paper_locks_the_wording(election):
    await election.issue_papers("Ruth")

    assert get_error(await election.send_edit(question="Other?")) == (409, "poll_locked")


@pytest.mark.parametrize(("name", "method"), [("Yusuf", "POST"), ("Ruth", "DELETE")])
async def test_issued_count_is_final_at_the_closing_time(clock, election, name, method):
    await election.issue_papers("Ruth")
    clock.advance_time(days=8)

    assert get_error(await election.send_paper(name, method)) == (409, "poll_counting")


async def test_poll_without_issued_papers_closes_at_once(election):
    assert (await election.end_poll())["status"] == "closed"
