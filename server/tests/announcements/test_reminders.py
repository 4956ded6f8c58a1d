import asyncio
from datetime import timedelta

import pytest

from convoca.core.clock import get_current_time
from convoca.models.announcements import Announcement


async def test_reminder_reaches_a_recipient_who_has_only_seen_it(
    client, factory, path, organizer, member
):
    await client.put(f"{path}/seen", auth=member)

    await client.post(f"{path}/reminder", auth=organizer)

    assert (await factory.list_notification_kinds(member))[0] == "announcement_reminder"


async def test_reminder_skips_the_sender_and_those_who_acknowledged(
    client, factory, path, organizer, member
):
    await client.put(f"{path}/acknowledgement", auth=member)

    await factory.send_request("POST", f"{path}/reminder", organizer)

    assert await factory.list_notification_kinds(member) == ["announcement_published"]
    assert await factory.list_notification_kinds(organizer) == []


async def test_second_reminder_on_one_day_is_rejected(client, path, organizer):
    await client.post(f"{path}/reminder", auth=organizer)

    response = await client.post(f"{path}/reminder", auth=organizer)

    assert (response.status_code, response.json()["code"]) == (409, "reminder_too_soon")


async def test_one_of_two_concurrent_reminders_is_sent(client, path, organizer):
    responses = await asyncio.gather(
        *(client.post(f"{path}/reminder", auth=organizer) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize(("elapsed_hours", "is_allowed"), [(23, False), (24, True)])
async def test_next_reminder_is_allowed_after_24_hours(
    client, factory, announcement, path, organizer, elapsed_hours, is_allowed
):
    reminded_at = get_current_time() - timedelta(hours=elapsed_hours)
    await factory.update_row(Announcement, announcement["id"], reminded_at=reminded_at)

    detail = await factory.get_json(path, organizer)
    response = await client.post(f"{path}/reminder", auth=organizer)

    assert (detail["canRemind"], response.is_success) == (is_allowed, is_allowed)


async def test_reminder_is_rejected_when_no_acknowledgement_was_requested(
    client, factory, community, organizer
):
    announcement = await factory.create_announcement(community, requiresAck=False)

    response = await client.post(f"/announcements/{announcement['id']}/reminder", auth=organizer)

    assert response.json()["code"] == "acknowledgement_not_required"


@pytest.mark.parametrize(("channel", "expected_count"), [("inapp", 0), ("off", 1)])
async def test_reach_counts_the_recipients_whose_channel_is_off(
    factory, community, path, organizer, member, channel, expected_count
):
    preference_path = f"/communities/{community.id}/notification-preferences/announcements"
    await factory.send_request("PUT", preference_path, member, json={"channel": channel})

    reach = await factory.get_json(f"{path}/reminder-reach", organizer)

    assert reach == {"optedOutCount": expected_count}
