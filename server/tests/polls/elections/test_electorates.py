import pytest

from tests.polls.support import get_error
from tests.support.factory import format_time_from_now


@pytest.mark.parametrize(
    ("electorate", "expected_count"), [("members", 4), ("roster", 5), ("households", 3)]
)
async def test_electorate_sets_the_eligible_count(
    factory, community, organizer, member, create_election, electorate, expected_count
):
    sizes = await factory.get_json(f"/communities/{community.id}/electorates", organizer)

    election = await create_election(electorate=electorate)

    assert election.body["eligibleCount"] == sizes[electorate] == expected_count


async def test_sub_community_poll_has_only_its_own_households(
    factory, community, roster, create_election
):
    building = await factory.create_sub_community(community)
    await roster.add_entry("Lena", "4B", subCommunityId=building.id)

    election = await create_election(community=building)

    assert election.body["eligibleCount"] == 1


@pytest.mark.parametrize(
    ("entry_name", "expected_reason"),
    [
        (None, "not_linked"),
        ("Tom", "non_voting_entry"),
        ("Mei", "no_household"),
        ("Jorge", "not_designated_voter"),
    ],
)
async def test_member_without_a_vote_is_told_why(
    roster, election, member, entry_name, expected_reason
):
    if entry_name:
        await roster.link_entry(entry_name, member)

    detail = await election.get_json(account=member)

    assert (detail["canVote"], detail["ineligibilityReason"]) == (False, expected_reason)
    assert get_error(await election.send_ballot(member)) == (409, "not_eligible")


async def test_entry_added_after_the_opening_time_has_no_vote(
    clock, roster, create_election, member
):
    election = await create_election(opensAt=format_time_from_now(days=1))
    clock.advance_time(days=2)

    await roster.add_entry("Lena", "12A", member)

    detail = await election.get_json(account=member)
    assert (detail["eligibleCount"], detail["ineligibilityReason"]) == (3, "not_listed_at_opening")


async def test_new_designation_gives_a_household_no_second_ballot(roster, election, ana, jorge):
    await election.cast_ballot(ana)

    await roster.send_request("PUT", "Jorge", "/designation")

    assert get_error(await election.send_ballot(jorge)) == (409, "not_eligible")


@pytest.mark.parametrize("change", [{"electorate": "roster"}, {"paperBallots": False}])
async def test_opening_freezes_the_voting_rights(election, change):
    assert get_error(await election.send_edit(**change)) == (409, "electorate_frozen")


async def test_entry_removed_after_the_opening_keeps_its_vote(roster, election, ana):
    await roster.send_request("DELETE", "Ana")

    assert get_error(await election.send_ballot(ana)) == (200, None)


async def test_unused_ballot_follows_the_link(roster, election, ana, member):
    await roster.link_entry("Ana", member)

    assert get_error(await election.send_ballot(ana)) == (409, "not_eligible")
    assert get_error(await election.send_ballot(member)) == (200, None)


async def test_relinked_entry_gives_no_access_to_its_cast_ballot(roster, election, ana, member):
    await election.cast_ballot(ana, optionId="B")

    await roster.link_entry("Ana", member)

    assert await election.get_json("/ballot", member) == {"answer": None}
    assert get_error(await election.send_ballot(member)) == (409, "not_eligible")
    assert (await election.get_json("/ballot", ana))["answer"]["optionId"] == "B"


async def test_voter_moved_to_another_entry_keeps_one_ballot(roster, election, ana):
    await election.cast_ballot(ana, optionId="A")
    await roster.link_entry("Ana", None)
    await roster.link_entry("Ruth", ana)

    await election.cast_ballot(ana, optionId="B")

    await election.end_poll()
    assert (await election.get_json("/results"))["tally"]["voteCounts"] == {"A": 0, "B": 1, "C": 0}


async def test_erased_voters_household_gets_no_second_ballot(
    factory, roster, election, ana, member, run_job
):
    await election.cast_ballot(ana)
    await factory.send_request("POST", "/me/deletion-request", ana, json={})
    await run_job("erase_users")

    await roster.link_entry("Ana", member)

    assert get_error(await election.send_ballot(member)) == (409, "not_eligible")
    assert (await election.end_poll())["results"]["ballotCount"] == 1


@pytest.mark.parametrize(("quorum_count", "expected_reached"), [(2, True), (3, False)])
async def test_quorum_can_be_a_number(create_closed_poll, quorum_count, expected_reached):
    poll = await create_closed_poll("yes_no", [{}, {}], quorumCount=quorum_count)

    assert (await poll.get_json("/results"))["quorumReached"] is expected_reached


async def test_percentage_quorum_is_rounded_up_to_a_number(create_election):
    assert (await create_election(quorumPercent=34)).body["requiredBallotCount"] == 2


async def test_two_quorums_are_refused(poll):
    assert get_error(await poll.send_edit(quorumCount=1, quorumPercent=50)) == (
        422,
        "invalid_input",
    )


@pytest.mark.parametrize(("yes_count", "expected_passed"), [(1, False), (2, True)])
async def test_threshold_of_eligible_voters_includes_those_who_did_not_vote(
    create_closed_poll, yes_count, expected_passed
):
    config = {"threshold": "two_thirds", "thresholdBase": "eligible_voters"}

    poll = await create_closed_poll("yes_no", [{"choice": "yes"}] * yes_count, config=config)

    assert (await poll.get_json("/results"))["tally"]["passed"] is expected_passed
