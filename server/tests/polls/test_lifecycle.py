from datetime import datetime

import pytest
from sqlalchemy import select

from convoca.core.clock import get_current_time
from convoca.models.polls import Ballot, Poll
from convoca.polls.access import get_poll_view
from tests.polls.support import get_error


async def test_poll_without_an_opening_time_opens_at_once(poll, member):
    detail = await poll.get_json(account=member)

    assert (detail["status"], detail["canVote"], detail["eligibleCount"]) == ("open", True, 2)


async def test_members_see_an_upcoming_poll_as_a_draft(upcoming_poll, member):
    detail = await upcoming_poll.get_json(account=member)

    assert (detail["status"], detail["canVote"]) == ("draft", False)


async def test_ballot_before_the_opening_is_refused(upcoming_poll, member):
    response = await upcoming_poll.send_ballot(member)

    assert get_error(response) == (409, "poll_not_open")


async def test_opening_time_passing_during_a_request_does_not_make_the_voter_ineligible(
    clock, upcoming_poll, member, monkeypatch
):
    async def advance_time_then_load(*arguments):
        clock.advance_time(days=2)
        return await get_poll_view(*arguments)

    monkeypatch.setattr("convoca.polls.ballots.get_poll_view", advance_time_then_load)

    response = await upcoming_poll.send_ballot(member)

    assert get_error(response) == (409, "poll_not_open")


async def test_ballot_after_the_closing_time_is_refused_without_the_scheduler(clock, poll, member):
    clock.advance_time(days=7)

    response = await poll.send_ballot(member)

    assert get_error(response) == (409, "poll_closed")


@pytest.mark.parametrize(("days", "expected_status"), [(1, "open"), (7, "closed")])
async def test_request_applies_the_schedule_after_downtime(
    clock, upcoming_poll, days, expected_status
):
    clock.advance_time(days=days)

    detail = await upcoming_poll.get_json()

    assert (detail["status"], detail["eligibleCount"]) == (expected_status, 2)


@pytest.mark.parametrize(
    ("days", "expected_statuses"),
    [(0, ["open", "draft"]), (1, ["open", "open"]), (7, ["closed", "closed"])],
)
async def test_scheduler_updates_every_due_poll(
    clock, factory, poll, upcoming_poll, run_job, days, expected_statuses
):
    clock.advance_time(days=days)

    await run_job("sync_polls")

    result = await factory.execute_statement(select(Poll.status).order_by(Poll.opens_at))
    assert result.scalars().all() == expected_statuses


async def test_scheduled_close_is_not_attributed(clock, poll):
    clock.advance_time(days=8)

    detail = await poll.get_json()

    assert (detail["endedEarly"], detail["endedBy"]) == (False, None)


@pytest.mark.parametrize(
    ("action", "expected_status"), [("close", "closed"), ("cancel", "cancelled")]
)
async def test_early_end_shows_who_did_it_and_when(poll, member, action, expected_status):
    start_time = get_current_time()

    await poll.end_poll(action)

    detail = await poll.get_json(account=member)
    assert (detail["status"], detail["endedEarly"]) == (expected_status, True)
    assert detail["endedBy"]["displayName"] == "Dana Reyes"
    assert start_time <= datetime.fromisoformat(detail["closesAt"]) <= get_current_time()


@pytest.mark.parametrize(
    ("action", "expected_kind"), [("close", "poll_closed"), ("cancel", "poll_cancelled")]
)
async def test_opening_and_early_end_notify_everyone_but_the_actor(
    factory, poll, organizer, member, action, expected_kind
):
    await poll.end_poll(action)

    assert await factory.list_notification_kinds(member) == [expected_kind, "poll_opened"]
    assert await factory.list_notification_kinds(organizer) == []


@pytest.mark.parametrize(
    ("action", "expected_code"), [("close", "poll_closed"), ("cancel", "poll_cancelled")]
)
async def test_ended_poll_refuses_every_change(poll, member, action, expected_code):
    await poll.end_poll(action)

    responses = [
        await poll.send_ballot(member),
        await poll.send_edit(),
        await poll.send_request("POST", "/close"),
        await poll.send_request("POST", "/cancel"),
    ]

    assert list(map(get_error, responses)) == [(409, expected_code)] * 4


async def test_poll_past_its_closing_time_cannot_be_cancelled_or_extended(clock, poll):
    clock.advance_time(days=8)

    responses = [await poll.send_request("POST", "/cancel"), await poll.send_edit()]

    assert list(map(get_error, responses)) == [(409, "poll_closed")] * 2


async def test_upcoming_poll_cannot_be_closed(upcoming_poll):
    response = await upcoming_poll.send_request("POST", "/close")

    assert get_error(response) == (409, "poll_not_open")


async def test_cancelled_upcoming_poll_never_opens(clock, upcoming_poll, run_job):
    await upcoming_poll.end_poll("cancel")
    clock.advance_time(days=2)

    await run_job("sync_polls")

    assert (await upcoming_poll.get_json())["status"] == "cancelled"


async def test_cancellation_keeps_the_ballots(factory, poll, member):
    await poll.cast_ballot(member)

    await poll.end_poll("cancel")

    result = await factory.execute_statement(select(Ballot.caster_id))
    assert str(result.scalar_one()) == member.id


async def test_close_publishes_a_status_change(poll, drain_events):
    await poll.end_poll()

    event_types = [event["type"] for event in await drain_events()]
    assert event_types == ["notification.created", "poll.status_changed"]
