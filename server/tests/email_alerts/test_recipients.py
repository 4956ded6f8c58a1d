from unittest.mock import AsyncMock

import pytest

from convoca.adapters.errors import DeliveryError
from convoca.adapters.push import UnregisteredTokenError
from tests.support.database import find_tables_containing


@pytest.fixture
async def device(factory, member):
    body = {"token": "phone", "platform": "ios"}
    await factory.send_request("PUT", "/me/device-token", member, json=body)


async def test_member_with_a_working_token_gets_no_email(device, announcement, send_emails):
    assert await send_emails() == []


async def test_unregistered_token_falls_back_to_email(device, adapters, announcement, send_emails):
    adapters.push_sender.send = AsyncMock(side_effect=UnregisteredTokenError("Unregistered"))

    assert len(await send_emails()) == 1


async def test_server_without_a_gateway_falls_back_to_email(
    device, adapters, announcement, send_emails
):
    adapters.push_sender.is_enabled = False

    assert len(await send_emails()) == 1


async def test_failing_gateway_falls_back_to_one_email_after_two_attempts(
    device, adapters, clock, announcement, send_emails
):
    adapters.push_sender.send = AsyncMock(side_effect=DeliveryError("ConnectError"))

    email_counts = []
    for _ in range(5):
        email_counts.append(len(await send_emails()))
        clock.advance_time(hours=1)

    assert email_counts == [0, 0, 1, 0, 0]


async def test_alert_set_to_in_app_is_not_emailed(factory, community, member, send_emails):
    path = f"/communities/{community.id}/notification-preferences/announcements"
    await factory.send_request("PUT", path, member, json={"channel": "inapp"})
    await factory.create_announcement(community)

    assert await send_emails() == []


async def test_alert_that_needs_no_action_is_not_emailed(factory, community, member, send_emails):
    await factory.create_event(community)

    assert await send_emails() == []


async def test_read_alert_is_not_emailed(factory, member, announcement, send_emails):
    await factory.send_request("PUT", "/notifications/read", member)

    assert await send_emails() == []


async def test_closed_poll_is_not_announced_as_open(
    factory, community, organizer, member, send_emails
):
    poll = await factory.create_poll(community)
    await factory.send_request("POST", f"/polls/{poll['id']}/close", organizer)

    assert await send_emails() == []


@pytest.mark.parametrize(("anonymous", "expected_count"), [(True, 1), (False, 0)])
async def test_vote_cancels_the_opening_email_only_in_a_named_poll(
    factory, community, member, send_emails, anonymous, expected_count
):
    poll = await factory.create_poll(community, "yes_no", labels=(), anonymous=anonymous)
    await factory.cast_ballot(poll, member, choice="yes")

    assert len(await send_emails()) == expected_count


@pytest.fixture
async def anonymous_poll_reminder(factory, clock, community, member, run_job):
    """The reminder of a poll in which the member has voted and the organizer has not."""
    poll = await factory.create_poll(community, "yes_no", labels=(), anonymous=True)
    await factory.cast_ballot(poll, member, choice="yes")
    clock.advance_time(days=6)
    await run_job("send_poll_reminders")


async def test_voters_and_non_voters_get_the_same_reminder_of_an_anonymous_poll(
    anonymous_poll_reminder, send_emails
):
    first_body, second_body = [
        email.body.replace(email.unsubscribe_url, "") for email in await send_emails()
    ]

    assert first_body.startswith("A poll closes soon\n")
    assert first_body == second_body


async def test_voter_gets_no_push_for_the_reminder_of_an_anonymous_poll(
    device, anonymous_poll_reminder, adapters, send_deliveries
):
    await send_deliveries()

    assert [push.payload.data["kind"] for push in adapters.push_sender.pushes] == ["poll_opened"]


async def test_failed_push_does_not_single_out_a_non_voter_by_email(
    factory, adapters, organizer, member, anonymous_poll_reminder, send_emails
):
    body = {"token": "organizer-phone", "platform": "ios"}
    await factory.send_request("PUT", "/me/device-token", organizer, json=body)
    adapters.push_sender.send = AsyncMock(side_effect=UnregisteredTokenError("Unregistered"))

    assert [email.recipient for email in await send_emails()] == [member.email]


async def test_erasure_removes_the_user_from_the_queue(
    factory, member, announcement, send_emails, run_job
):
    await send_emails()
    await factory.send_request("POST", "/me/deletion-request", member, json={})

    await run_job("erase_users")

    assert await find_tables_containing(factory, member.id) == set()
