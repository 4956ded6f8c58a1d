import pytest

from tests.support.factory import format_time_from_now


@pytest.fixture
async def poll(factory, community, member):
    return await factory.create_poll(community, question="Strike?")


@pytest.fixture
async def upcoming_poll(factory, community, member):
    opens_at = format_time_from_now(days=1)
    return await factory.create_poll(community, question="Later?", opensAt=opens_at)


async def test_open_polls_are_listed_newest_first(factory, community, member, poll, list_titles):
    await factory.create_poll(community, question="Picnic?")

    assert await list_titles("polls", member) == ["Picnic?", "Strike?"]


async def test_voting_removes_the_poll_for_the_voter_only(
    factory, organizer, member, poll, list_titles
):
    await factory.cast_ballot(poll, member, optionId=poll["options"][0]["id"])

    assert await list_titles("polls", member) == []
    assert await list_titles("polls", organizer) == ["Strike?"]


async def test_poll_has_its_options_but_no_results(factory, organizer, member, poll):
    await factory.cast_ballot(poll, member, optionId=poll["options"][0]["id"])

    (item,) = (await factory.get_json("/dashboard", organizer))["polls"]

    assert [option["label"] for option in item["options"]] == ["A", "B", "C"]
    assert item["results"] is None


@pytest.mark.parametrize("action", ["close", "cancel"])
async def test_ended_poll_is_absent(client, organizer, member, poll, list_titles, action):
    await client.post(f"/polls/{poll['id']}/{action}", auth=organizer)

    assert await list_titles("polls", member) == []


async def test_poll_is_absent_for_a_member_who_is_not_eligible(
    factory, community, poll, list_titles
):
    assert await list_titles("polls", await factory.create_member(community)) == []


async def test_upcoming_poll_is_absent(member, upcoming_poll, list_titles):
    assert await list_titles("polls", member) == []


async def test_poll_appears_at_its_opening_time_without_the_scheduler(
    clock, member, upcoming_poll, list_titles
):
    clock.advance_time(days=1)

    assert await list_titles("polls", member) == ["Later?"]


async def test_poll_leaves_at_its_closing_time_without_the_scheduler(
    clock, member, poll, list_titles
):
    clock.set_time(poll["closesAt"])

    assert await list_titles("polls", member) == []


async def test_overdue_poll_does_not_displace_an_open_one(
    factory, clock, community, member, poll, list_titles, monkeypatch
):
    monkeypatch.setattr("convoca.dashboard.service.TASK_SECTION_LIMIT", 1)
    await factory.create_poll(community, closesAt=format_time_from_now(days=1))

    clock.advance_time(days=1)

    assert await list_titles("polls", member) == ["Strike?"]


async def test_polls_beyond_the_limit_are_counted(factory, community, member, poll, monkeypatch):
    monkeypatch.setattr("convoca.dashboard.service.TASK_SECTION_LIMIT", 1)
    await factory.create_poll(community)

    assert (await factory.get_json("/dashboard", member))["unlistedTaskCount"] == 1
