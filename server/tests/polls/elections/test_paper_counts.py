import pytest
from sqlalchemy import select

from convoca.models.polls import Poll
from convoca.models.voters import PaperCount
from tests.polls.elections.support import build_totals
from tests.polls.support import get_error

PAPERS = build_totals(1, {"B": 1}, spoiled_count=1)


@pytest.fixture
def create_counting_poll(create_election, ana):
    """Ana has voted in the app, and two papers were handed out before the close."""

    async def create_poll_of_kind(kind="single_choice", **fields):
        election = await create_election(kind, **fields)
        await election.cast_ballot(ana)
        await election.issue_papers("Ruth", "Yusuf")
        await election.end_poll()
        return election

    return create_poll_of_kind


@pytest.fixture
async def election(create_counting_poll, moderator):
    return await create_counting_poll(quorumCount=3)


async def test_results_stay_hidden_until_the_confirmation(
    factory, community, organizer, create_counting_poll
):
    election = await create_counting_poll("ranked")
    await election.send_count({"answers": [{"kind": "ranked", "optionIds": ["C"]}]})

    suffixes = ["/results", "/votes", "/comments", "/ballots.csv", "/ballots.blt"]
    responses = [await election.send_request("GET", suffix) for suffix in suffixes]
    export = await factory.get_json(f"/communities/{community.id}/export", organizer)
    assert [response.status_code for response in responses] == [409] * 5
    assert (await election.get_json())["results"] is None
    assert (export["polls"][0]["results"], export["namedBallots"]) == (None, [])


async def test_results_combine_both_sources(election, moderator, ana):
    await election.send_count(PAPERS)

    await election.send_confirmation(moderator)

    detail = await election.get_json(account=ana)
    assert detail["results"].pop("tally")["voteCounts"] == {"A": 1, "B": 1, "C": 0}
    assert detail["results"] == {
        "ballotCount": 2,
        "paperCount": 1,
        "spoiledCount": 1,
        "eligibleCount": 3,
        "quorumReached": True,
    }
    assert (detail["ballotCount"], detail["tellers"]["confirmedBy"]["id"]) == (3, moderator.id)


async def test_confirmation_discards_the_entered_papers(factory, election, moderator):
    await election.send_count(PAPERS)

    await election.send_confirmation(moderator)

    assert get_error(await election.send_request("GET", "/paper-count")) == (409, "poll_closed")
    assert (await factory.execute_statement(select(PaperCount.papers))).all() == [(None,)]


async def test_only_tellers_are_alerted_to_an_unconfirmed_count(factory, election, moderator, ana):
    await election.send_count(PAPERS)

    assert await factory.list_notification_kinds(ana) == ["poll_opened"]
    assert "poll_count_requested" in await factory.list_notification_kinds(moderator)


async def test_members_are_alerted_to_the_final_result(factory, election, moderator, ana):
    await election.send_count(PAPERS)

    await election.send_confirmation(moderator)

    assert "poll_closed" in await factory.list_notification_kinds(ana)


async def test_papers_cannot_be_entered_before_the_close(create_election):
    election = await create_election()

    assert get_error(await election.send_count({})) == (409, "poll_not_closed")


async def test_more_papers_than_were_issued_are_refused(election):
    response = await election.send_count(build_totals(2, {"B": 2}, spoiled_count=1))

    assert get_error(response) == (409, "too_many_papers")


async def test_teller_cannot_confirm_their_own_count(election):
    await election.send_count(PAPERS)

    assert get_error(await election.send_confirmation()) == (409, "second_teller_required")


async def test_sole_organizer_confirms_their_own_count_on_the_record(create_counting_poll):
    election = await create_counting_poll()
    await election.send_count(PAPERS)

    await election.send_confirmation()

    assert (await election.get_json())["tellers"]["isSelfConfirmed"] is True


async def test_unfinished_count_cannot_be_confirmed(election, moderator):
    await election.send_count(PAPERS, isComplete=False)

    assert get_error(await election.send_confirmation(moderator)) == (409, "count_incomplete")


async def test_count_changed_since_the_review_is_not_confirmed(election, moderator):
    await election.send_count(PAPERS)
    await election.send_count(build_totals(2, {"C": 2}))

    assert get_error(await election.send_confirmation(moderator, version=2)) == (
        409,
        "version_conflict",
    )


async def test_repeated_requests_count_the_papers_once(election, moderator):
    responses = [await election.send_count(PAPERS, expectedVersion=1) for _ in range(2)]
    responses += [await election.send_confirmation(moderator) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200, 204, 204]
    assert (await election.get_json())["ballotCount"] == 3


async def test_ranked_papers_are_entered_one_by_one(create_counting_poll):
    election = await create_counting_poll("ranked")
    await election.send_count({"answers": [{"kind": "ranked", "optionIds": ["C", "A"]}] * 2})

    await election.send_confirmation()

    assert (await election.get_json("/results"))["tally"]["winnerId"] == "C"


async def test_count_of_5000_ranked_papers_fits_in_one_request(factory, create_counting_poll):
    election = await create_counting_poll("ranked")
    await factory.update_row(Poll, election.body["id"], issued_paper_count=5000)
    paper = {"kind": "ranked", "optionIds": ["C", "A", "B"]}

    response = await election.send_count({"answers": [paper] * 5000})

    assert response.status_code == 200


async def test_unused_mark_that_contains_nul_is_refused(election):
    response = await election.send_count(build_totals(1, {"B": 1, "\x00": 0}))

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("kind", "mark_counts", "expected_fields"),
    [
        ("approval", {"A": 2, "B": 1}, {"voteCounts": {"A": 3, "B": 2, "C": 1}}),
        ("multiple_choice", {"A": 1, "B": 2, "C": 1}, {"voteCounts": {"A": 2, "B": 2, "C": 2}}),
        ("yes_no_abstain", {"no": 2}, {"yesCount": 0, "noCount": 2, "abstainCount": 1}),
        ("likert", {"1": 1, "4": 1}, {"distribution": [1, 0, 0, 2, 0]}),
    ],
)
async def test_totals_are_added_to_the_app_ballots(
    create_counting_poll, kind, mark_counts, expected_fields
):
    election = await create_counting_poll(kind)
    await election.send_count(build_totals(2, mark_counts))

    await election.send_confirmation()

    tally = (await election.get_json("/results"))["tally"]
    assert {name: tally[name] for name in expected_fields} == expected_fields


@pytest.mark.parametrize(
    ("kind", "mark_counts"),
    [
        ("single_choice", {"A": 2, "B": 1}),
        ("approval", {"A": 3}),
        ("multiple_choice", {"A": 2, "B": 2, "C": 1}),
        ("multiple_choice", {"A": 1}),
        ("yes_no", {"abstain": 2}),
        ("likert", {"6": 2}),
        ("ranked", {"A": 2}),
    ],
)
async def test_totals_that_two_valid_papers_cannot_have_are_refused(
    create_counting_poll, kind, mark_counts
):
    election = await create_counting_poll(kind)

    response = await election.send_count(build_totals(2, mark_counts))

    assert get_error(response) == (422, "invalid_answer")
