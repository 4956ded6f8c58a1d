from sqlalchemy import text

from tests.polls.support import get_error
from tests.support.factory import format_time_from_now


async def test_changed_vote_counts_as_one_ballot(poll, member):
    await poll.cast_ballot(member, optionId="A")
    await poll.get_json("/results", member)

    await poll.cast_ballot(member, optionId="B")

    detail = await poll.get_json(account=member)
    assert (detail["ballotCount"], detail["results"]["ballotCount"]) == (1, 1)
    assert detail["results"]["tally"]["voteCounts"] == {"A": 0, "B": 1, "C": 0}


async def test_own_ballot_is_null_before_voting(poll, organizer, member):
    await poll.cast_ballot(organizer)

    assert await poll.get_json("/ballot", member) == {"answer": None}


async def test_muted_member_can_vote(factory, community, poll, member):
    await factory.moderate_target(community, "mute", "user", member.id, muteDays=1)

    response = await poll.send_ballot(member)

    assert response.status_code == 200


async def test_member_who_joined_after_the_opening_cannot_vote(factory, community, poll):
    later_member = await factory.create_member(community)

    response = await poll.send_ballot(later_member)

    assert get_error(response) == (409, "not_eligible")


async def test_member_who_joined_after_the_opening_is_not_shown_as_eligible(
    factory, community, poll
):
    later_member = await factory.create_member(community)

    detail = await poll.get_json(account=later_member)

    assert (detail["canVote"], detail["eligibleCount"]) == (False, 2)


async def test_member_who_joined_before_a_scheduled_opening_can_vote(
    clock, factory, community, upcoming_poll
):
    new_member = await factory.create_member(community)
    clock.advance_time(days=2)

    response = await upcoming_poll.send_ballot(new_member)

    assert response.status_code == 200


async def test_member_who_joined_after_an_unprocessed_opening_cannot_vote(
    clock, factory, community, upcoming_poll
):
    clock.advance_time(days=2)
    later_member = await factory.create_member(community)

    response = await upcoming_poll.send_ballot(later_member)

    assert get_error(response) == (409, "not_eligible")


async def test_member_removed_after_an_unprocessed_opening_counts_as_eligible(
    clock, factory, community, upcoming_poll, member
):
    clock.advance_time(days=2)

    await factory.remove_member(community, member)

    assert (await upcoming_poll.get_json())["eligibleCount"] == 2


async def test_member_removed_before_the_opening_does_not_count_as_eligible(
    clock, factory, community, upcoming_poll, member
):
    await factory.remove_member(community, member)

    clock.advance_time(days=2)

    assert (await upcoming_poll.get_json())["eligibleCount"] == 1


async def test_backdated_opening_excludes_no_current_member(create_poll, member):
    poll = await create_poll(opensAt=format_time_from_now(days=-30))

    assert poll.body["eligibleCount"] == 2


async def test_sub_community_poll_excludes_members_of_the_parent(
    factory, community, create_poll, member
):
    building = await factory.create_sub_community(community)
    await factory.create_member(building)
    poll = await create_poll(community=building)

    response = await poll.send_ballot(member)

    assert response.status_code == 404
    assert poll.body["eligibleCount"] == 2


async def test_ballot_of_a_removed_member_is_counted(factory, community, poll, member):
    await poll.cast_ballot(member)
    await factory.remove_member(community, member)

    results = (await poll.end_poll())["results"]

    assert (results["ballotCount"], results["eligibleCount"]) == (1, 2)


async def test_leaving_and_rejoining_gives_no_second_ballot(factory, community, poll, member):
    await poll.cast_ballot(member)
    await factory.send_request("DELETE", f"/communities/{community.id}/members/{member.id}", member)
    await factory.add_member(community, member)

    await poll.cast_ballot(member)

    assert (await poll.get_json("/results", member))["ballotCount"] == 1


async def test_ballot_does_not_update_the_row_of_the_poll(factory, poll, member):
    select_row_version = text("SELECT xmin::text FROM polls")
    row_version = (await factory.execute_statement(select_row_version)).scalar_one()

    await poll.cast_ballot(member)

    assert (await factory.execute_statement(select_row_version)).scalar_one() == row_version
