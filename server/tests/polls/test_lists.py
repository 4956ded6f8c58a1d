import pytest

from tests.support.factory import format_time_from_now


@pytest.fixture
def list_path(community):
    return f"/communities/{community.id}/polls"


@pytest.fixture
async def polls_in_every_status(create_poll, member):
    await (await create_poll(question="Closed")).end_poll()
    await (await create_poll(question="Cancelled")).end_poll("cancel")
    await create_poll(question="Closes sooner", closesAt=format_time_from_now(days=1))
    await create_poll(question="Closes later", closesAt=format_time_from_now(days=5))
    await create_poll(question="Scheduled", opensAt=format_time_from_now(days=1))


@pytest.mark.parametrize(
    ("days", "phase", "expected_questions"),
    [
        (0, "open", ["Closes sooner", "Closes later"]),
        (0, "upcoming", ["Scheduled"]),
        (0, "ended", ["Cancelled", "Closed"]),
        (2, "open", ["Closes later", "Scheduled"]),
    ],
)
async def test_list_filters_by_the_phase_at_the_current_time(
    clock, factory, polls_in_every_status, list_path, member, days, phase, expected_questions
):
    clock.advance_time(days=days)

    items = await factory.list_items(list_path, member, phase=phase)

    assert [item["question"] for item in items] == expected_questions


async def test_cursor_continues_the_list(factory, polls_in_every_status, list_path, member):
    first_page = await factory.get_json(list_path, member, limit=3)

    items = await factory.list_items(list_path, member, cursor=first_page["nextCursor"])

    assert [item["question"] for item in items] == ["Cancelled", "Closed"]


async def test_list_shows_each_viewer_their_own_participation(
    factory, poll, list_path, organizer, member
):
    await poll.cast_ballot(member)

    [member_item] = await factory.list_items(list_path, member)
    [organizer_item] = await factory.list_items(list_path, organizer)

    assert (member_item["hasVoted"], organizer_item["hasVoted"]) == (True, False)


@pytest.mark.parametrize(
    ("days", "expected_questions"),
    [(0, ["Closes later", "Closes sooner"]), (2, ["Scheduled", "Closes later"])],
)
async def test_dashboard_lists_the_currently_open_polls_newest_first(
    clock, factory, polls_in_every_status, member, days, expected_questions
):
    clock.advance_time(days=days)

    dashboard = await factory.get_json("/dashboard", member)

    assert [item["question"] for item in dashboard["polls"]] == expected_questions


async def test_dashboard_omits_a_poll_after_voting(factory, poll, member):
    await poll.cast_ballot(member)

    assert (await factory.get_json("/dashboard", member))["polls"] == []


async def test_dashboard_omits_a_poll_for_an_ineligible_member(factory, community, poll):
    later_member = await factory.create_member(community)

    assert (await factory.get_json("/dashboard", later_member))["polls"] == []
