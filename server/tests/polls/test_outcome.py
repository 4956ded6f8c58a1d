import pytest

from tests.polls.support import get_error


async def send_outcome(poll, text, **fields):
    return await poll.send_request("PUT", "/outcome", json={"text": text, **fields})


@pytest.fixture
async def closed_poll(poll):
    await poll.end_poll()
    return poll


async def test_members_see_the_latest_outcome_and_its_author(closed_poll, member):
    await send_outcome(closed_poll, "We write on Monday.")

    await send_outcome(closed_poll, "We write on Tuesday.")

    outcome = (await closed_poll.get_json(account=member))["outcome"]
    assert outcome["text"] == "We write on Tuesday."
    assert outcome["author"]["displayName"] == "Dana Reyes"


async def test_repeating_an_outcome_notifies_once(factory, closed_poll, member):
    await send_outcome(closed_poll, "We write on Monday.")

    await send_outcome(closed_poll, "We write on Monday.")

    kinds = await factory.list_notification_kinds(member)
    assert kinds == ["poll_outcome_published", "poll_closed", "poll_opened"]


@pytest.mark.parametrize(("fields", "expected_count"), [({}, 1), ({"notifyAgain": True}, 2)])
async def test_edit_notifies_only_on_request(factory, closed_poll, member, fields, expected_count):
    await send_outcome(closed_poll, "We write on Mondya.")

    await send_outcome(closed_poll, "We write on Monday.", **fields)

    kinds = await factory.list_notification_kinds(member)
    assert kinds.count("poll_outcome_published") == expected_count


async def test_edit_publishes_a_socket_event(closed_poll, drain_events):
    await send_outcome(closed_poll, "We write on Mondya.")
    await drain_events()

    await send_outcome(closed_poll, "We write on Monday.")

    assert [event["type"] for event in await drain_events()] == ["poll.status_changed"]


async def test_blank_outcome_is_rejected(closed_poll):
    response = await send_outcome(closed_poll, "  ")

    assert get_error(response) == (422, "invalid_input")


async def test_open_poll_refuses_an_outcome(poll):
    response = await send_outcome(poll, "We write on Monday.")

    assert get_error(response) == (409, "poll_not_closed")


async def test_cancelled_poll_refuses_an_outcome(poll):
    await poll.end_poll("cancel")

    response = await send_outcome(poll, "We write on Monday.")

    assert get_error(response) == (409, "poll_cancelled")
