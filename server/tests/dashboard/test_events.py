from datetime import timedelta

import pytest

from convoca.core.clock import get_current_time
from convoca.models.events import Event
from tests.support.factory import format_time_from_now


async def test_events_are_ordered_by_start(factory, community, member, list_titles):
    for title, days in [("Second", 2), ("First", 1), ("Third", 3)]:
        await factory.create_event(community, title=title, startsAt=format_time_from_now(days=days))

    assert await list_titles("events", member) == ["First", "Second", "Third"]


@pytest.mark.parametrize(
    ("start_hours", "expected_titles"),
    [(-3, []), (-1, ["Meeting"]), (167, ["Meeting"]), (169, [])],
)
async def test_event_is_listed_from_7_days_before_its_start_until_its_end(
    factory, community, member, list_titles, start_hours, expected_titles
):
    event = await factory.create_event(community, title="Meeting")
    starts_at = get_current_time() + timedelta(hours=start_hours)

    await factory.update_row(
        Event, event["id"], starts_at=starts_at, ends_at=starts_at + timedelta(hours=2)
    )

    assert await list_titles("events", member) == expected_titles


@pytest.mark.parametrize(
    ("end_hours", "utc_offset_minutes", "expected_titles"), [(-4, -480, ["Fair"]), (4, 780, [])]
)
async def test_all_day_event_ends_at_the_viewers_midnight(
    factory, community, member, list_titles, end_hours, utc_offset_minutes, expected_titles
):
    event = await factory.create_event(community, title="Fair")
    ends_at = get_current_time() + timedelta(hours=end_hours)
    await factory.update_row(
        Event, event["id"], all_day=True, starts_at=ends_at - timedelta(days=1), ends_at=ends_at
    )

    titles = await list_titles("events", member, utcOffsetMinutes=utc_offset_minutes)

    assert titles == expected_titles


async def test_event_stays_and_shows_the_viewers_answer(factory, community, organizer, member):
    event = await factory.create_event(community)
    await factory.set_rsvp(event, organizer, "going")
    await factory.set_rsvp(event, member, "maybe")

    dashboard = await factory.get_json("/dashboard", member)

    assert [item["myAnswer"] for item in dashboard["events"]] == ["maybe"]


async def test_cancelled_event_is_absent(client, factory, community, organizer, list_titles):
    event = await factory.create_event(community)

    await client.post(f"/events/{event['id']}/cancel", auth=organizer)

    assert await list_titles("events", organizer) == []
