"""Exports are read with vobject, which shares no code with the library that writes them."""

from datetime import UTC, datetime

import pytest
import vobject
from hypothesis import given
from hypothesis import strategies as st

from convoca.events.ical import render_calendar


@pytest.fixture
def export_event(client, organizer):
    async def parse_export(event):
        response = await client.get(f"/events/{event['id']}/ics", auth=organizer)
        return vobject.readOne(response.text, validate=True).vevent

    return parse_export


async def test_export_is_a_calendar_attachment(client, event, member):
    response = await client.get(f"/events/{event['id']}/ics", auth=member)

    assert response.headers["content-type"] == "text/calendar; charset=utf-8"
    assert response.headers["content-disposition"] == 'attachment; filename="calendar.ics"'


@pytest.mark.parametrize(
    ("local_time", "expected_start"),
    [
        ("2027-03-27T19:00:00+01:00", datetime(2027, 3, 27, 18, tzinfo=UTC)),
        ("2027-03-28T19:00:00+02:00", datetime(2027, 3, 28, 17, tzinfo=UTC)),
    ],
)
async def test_times_around_a_clock_change_are_exported_in_utc(
    factory, export_event, community, local_time, expected_start
):
    event = await factory.create_event(
        community, startsAt=local_time, endsAt="2027-03-28T21:00:00+02:00"
    )

    component = await export_event(event)

    assert component.dtstart.value == expected_start
    assert component.dtend.value == datetime(2027, 3, 28, 19, tzinfo=UTC)


async def test_all_day_event_is_exported_as_dates_with_an_exclusive_end(
    client, factory, community, member
):
    event = await factory.create_event(
        community, allDay=True, startDate="2027-03-10", endDate="2027-03-10"
    )

    response = await client.get(f"/events/{event['id']}/ics", auth=member)

    assert "DTSTART;VALUE=DATE:20270310" in response.text.split("\r\n")
    assert "DTEND;VALUE=DATE:20270311" in response.text.split("\r\n")


@pytest.mark.parametrize(
    "text",
    [
        r"Hall 2, rear; gate\side",
        r"C:\New",
        r"C:\new",
        r"\\server\Notes\,\;",
        'Room "A": 100%2C \\',
        "اجتماع الجمعية العامة للمستأجرين في القاعة الكبرى 🏠 Общее собрание жильцов",
    ],
)
async def test_text_is_exported_unchanged(factory, export_event, community, text):
    event = await factory.create_event(community, title=text, location=text, description=text)

    component = await export_event(event)

    assert component.summary.value == text
    assert component.location.value == text
    assert component.description.value == text


@given(st.text(alphabet='\\Nn,;:" \n%é🏠', max_size=200).map(str.strip))
def test_any_mix_of_special_characters_survives_escaping_and_folding(name):
    calendar = vobject.readOne(render_calendar([], language=None, name=name).decode())

    assert calendar.x_wr_calname.value == name


@pytest.mark.parametrize(
    ("description", "expected_description"),
    [
        ("Agenda\r\nEND:VEVENT\rSTATUS:CANCELLED", "Agenda\nEND:VEVENT\nSTATUS:CANCELLED"),
        ("Item\x07 1\tRent", "Item 1\tRent"),
    ],
)
async def test_line_breaks_are_normalized_and_control_characters_removed(
    factory, export_event, community, description, expected_description
):
    event = await factory.create_event(community, description=description)

    component = await export_event(event)

    assert component.description.value == expected_description


async def test_lines_are_folded_at_75_bytes(client, factory, community, member):
    event = await factory.create_event(community, description="Собрание " * 100)

    response = await client.get(f"/events/{event['id']}/ics", auth=member)

    assert max(len(line) for line in response.content.split(b"\r\n")) <= 75


async def test_edit_keeps_the_uid_and_raises_the_sequence(update_event, export_event, event):
    original = await export_event(event)

    await update_event(event, location="Courtyard")

    revision = await export_event(event)
    assert revision.uid.value == original.uid.value
    assert (original.sequence.value, revision.sequence.value) == ("0", "1")


async def test_cancellation_is_exported_as_a_revision(cancel_event, export_event, event):
    await cancel_event(event)

    component = await export_event(event)

    assert (component.status.value, component.sequence.value) == ("CANCELLED", "1")


async def test_rsvp_does_not_change_the_export(factory, export_event, event, member):
    original = await export_event(event)

    await factory.set_rsvp(event, member)

    assert (await export_event(event)).serialize() == original.serialize()


async def test_community_export_holds_only_its_own_events(client, factory, community, member):
    await factory.create_event(community, title="Picnic")
    await factory.create_event(community, title="Repairs")
    await factory.create_event(await factory.create_sub_community(community), title="Committee")

    response = await client.get(f"/communities/{community.id}/ics", auth=member)

    components = vobject.readOne(response.text).vevent_list
    assert [component.summary.value for component in components] == ["Picnic", "Repairs"]


async def test_calendar_without_events_has_a_component(client, community, member):
    response = await client.get(f"/communities/{community.id}/ics", auth=member)

    calendar = vobject.readOne(response.text, validate=True)
    assert [component.name for component in calendar.components()] == ["VTIMEZONE"]
