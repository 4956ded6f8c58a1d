from unittest.mock import DEFAULT, AsyncMock

import pytest

from convoca.adapters.errors import DeliveryError


@pytest.fixture
async def deferred_alerts(factory, community, announcement, send_emails):
    """Two alerts that were created just after an e-mail was sent."""
    await send_emails()
    await factory.create_announcement(community)
    await factory.create_poll(community)
    await send_emails()


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_subjects"), [(14, []), (15, ["Convoca: you have new alerts"])]
)
async def test_later_alerts_share_one_email_after_15_minutes(
    deferred_alerts, clock, send_and_list_subjects, elapsed_minutes, expected_subjects
):
    clock.advance_time(minutes=elapsed_minutes)

    assert await send_and_list_subjects() == expected_subjects


async def test_removal_cancels_a_deferred_email(
    deferred_alerts, factory, clock, community, member, send_emails
):
    await factory.remove_member(community, member)
    clock.advance_time(minutes=15)

    assert await send_emails() == []


async def test_switch_cancels_a_deferred_email(
    deferred_alerts, factory, clock, member, send_emails
):
    await factory.send_request("PUT", "/me/email-alerts", member, json={"isEnabled": False})
    clock.advance_time(minutes=15)

    assert await send_emails() == []


async def test_alert_is_emailed_once(announcement, clock, send_emails):
    await send_emails()
    clock.advance_time(minutes=15)

    assert await send_emails() == []


async def test_email_is_held_until_quiet_hours_end(factory, clock, send_emails):
    clock.set_time("2027-01-15T03:30Z")
    community = await factory.create_community()
    member = await factory.create_member(community)
    window = {"quietStart": "22:00", "quietEnd": "07:00", "timeZone": "America/New_York"}
    await factory.send_request("PUT", "/me/quiet-hours", member, json={"window": window})
    await factory.create_announcement(community)

    emails_at_night = await send_emails()
    clock.set_time("2027-01-15T12:00Z")
    emails_in_the_morning = await send_emails()

    assert (len(emails_at_night), len(emails_in_the_morning)) == (0, 1)


async def test_failed_email_is_retried_after_a_minute(adapters, announcement, clock, send_emails):
    sender = adapters.email_sender
    sender.send = AsyncMock(wraps=sender.send, side_effect=[DeliveryError("timeout"), DEFAULT])
    await send_emails()
    clock.advance_time(minutes=1)

    assert len(await send_emails()) == 1
