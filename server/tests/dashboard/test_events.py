import pytest

from tests.support.factory import format_time_from_now


async def test_events_are_ordered_by_start(factory, community, member, list_titles):
    for title, days in [("Second", 2), ("First", 1), ("Third", 3)]:
        await factory.create_event(community, title=title, startsAt=format_time_from_now(days=days))

    assert await list_titles("events", member) == ["First", "Second", "Third"]


@pytest.mark.parametrize(
    ("elapsed_hours", "expected_titles"),
    [(31, []), (33, ["Meeting"]), (201, ["Meeting"]), (203, [])],
)
async def test_event_is_listed_from_7_days_before_its_start_until_its_end(
    factory, clock, community, member, list_titles, elapsed_hours, expected_titles
):
    starts_at, ends_at = format_time_from_now(hours=200), format_time_from_now(hours=202)
    await factory.create_event(community, title="Meeting", startsAt=starts_at, endsAt=ends_at)

    clock.advance_time(hours=elapsed_hours)

    assert await list_titles("events", member) == expected_titles


@pytest.mark.parametrize(
    ("instant", "utc_offset_minutes", "expected_titles"),
    [("2027-01-11T04:00Z", -480, ["Fair"]), ("2027-01-10T20:00Z", 780, [])],
)
async def test_all_day_event_ends_at_the_viewers_midnight(
    factory, clock, community, member, list_titles, instant, utc_offset_minutes, expected_titles
):
    clock.set_time("2027-01-09T12:00Z")
    event = {"title": "Fair", "allDay": True, "startDate": "2027-01-10", "endDate": "2027-01-10"}
    await factory.create_content(community, "events", event)
    clock.set_time(instant)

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


async def test_declined_event_is_absent(factory, community, member, list_titles):
    await factory.set_rsvp(await factory.create_event(community), member, "no")

    assert await list_titles("events", member) == []
