import pytest

from tests.support.roster import RosterClient, pick_fields


@pytest.fixture
def link_entry(factory, community, entries):
    async def link_entry_by_name(name, account):
        response = await RosterClient(factory, community).link_entry(
            {"id": entries[name].id}, account
        )
        response.raise_for_status()

    return link_entry_by_name


@pytest.fixture
async def vote(household_meeting, entries):
    """An open vote, in which Ana holds Yusuf's proxy."""
    await household_meeting.send_proxy(entries["Yusuf"], entries["Ana"])
    await household_meeting.start_meeting(entries["Ana"])
    motion = await household_meeting.add_motion(paperBallots=True)
    await household_meeting.execute_poll_action(motion, "open")
    return motion


async def list_own_voters(factory, vote, account):
    voters = await factory.get_json(f"/polls/{vote['id']}/own-voters", account)
    return pick_fields(voters, "displayName", "hasProxy")


async def test_unused_proxy_ballot_follows_the_holders_link(factory, vote, link_entry, ana, ruth):
    await link_entry("Ana", ruth)

    assert await list_own_voters(factory, vote, ana) == []
    assert await list_own_voters(factory, vote, ruth) == [("Ana", False), ("Yusuf", True)]


async def test_cast_proxy_ballot_stays_with_its_account(
    factory, household_meeting, vote, link_entry, ana, ruth
):
    _, giver = await factory.get_json(f"/polls/{vote['id']}/own-voters", ana)
    answer = {"kind": vote["kind"], "choice": "no"}
    await household_meeting.execute_request(
        "PUT", f"/polls/{vote['id']}/ballot", ana, answer=answer, voterId=giver["id"]
    )

    await link_entry("Ana", ruth)

    assert await list_own_voters(factory, vote, ruth) == [("Ana", False)]


async def test_linking_the_giver_leaves_the_ballot_with_the_holder(
    factory, household_meeting, vote, link_entry, ana, ruth
):
    await link_entry("Yusuf", ruth)

    assert await list_own_voters(factory, vote, ana) == [("Ana", False), ("Yusuf", True)]
    assert (await household_meeting.get_poll(vote, ruth))["ineligibilityReason"] == "has_proxy"


async def test_tellers_list_names_the_holder(factory, vote, organizer):
    voters = await factory.list_items(f"/polls/{vote['id']}/voters", organizer)

    assert dict(pick_fields(voters, "displayName", "holder")) == {
        "Ana": None,
        "Yusuf": {"displayName": "Ana", "household": "4B"},
    }


async def test_tellers_list_names_a_holder_without_a_roster(factory, meeting, motion, organizer):
    poll = await meeting.add_motion(paperBallots=True)
    await meeting.execute_poll_action(poll, "open")

    _, giver = await factory.list_items(f"/polls/{poll['id']}/voters", organizer)

    assert giver["holder"] == {"displayName": "Ana", "household": None}


async def test_poll_list_shows_a_holders_remaining_ballot(factory, community, vote, ana):
    await factory.cast_ballot(vote, ana, choice="yes")

    [poll] = await factory.list_items(f"/communities/{community.id}/polls", ana)

    assert (poll["hasVoted"], poll["hasPendingBallot"]) == (True, True)
