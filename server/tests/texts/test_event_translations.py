import icalendar
import pytest

SPANISH = {"title": "Asamblea", "description": "**Traigan** [el contrato](https://example.org/c)"}


@pytest.fixture
async def event(factory, community):
    return await factory.create_event(community, location="Library", translations={"es": SPANISH})


async def test_untranslated_location_shows_the_original(factory, community, spanish_reader, event):
    [row] = await factory.list_items(f"/communities/{community.id}/events", spanish_reader)

    assert (row["title"], row["location"]) == ("Asamblea", "Library")


async def test_ical_has_the_plain_translation_with_its_urls(client, spanish_reader, event):
    response = await client.get(f"/events/{event['id']}/ics", auth=spanish_reader)

    [component] = icalendar.Calendar.from_ical(response.content).walk("VEVENT")
    assert component["summary"] == "Asamblea"
    assert component["description"] == "Traigan el contrato (https://example.org/c)"


async def test_feed_is_in_the_language_of_its_owner(
    client, factory, community, organizer, spanish_reader, event
):
    path = f"/communities/{community.id}"
    await factory.send_request("PATCH", path, organizer, json={"calendarFeedEnabled": True})
    feed = await factory.send_request("POST", f"{path}/calendar-feed", spanish_reader)

    assert "SUMMARY:Asamblea" in (await client.get(feed["url"])).text


@pytest.mark.parametrize(
    ("changes", "is_outdated"), [({"location": "Gym"}, True), ({"capacity": 20}, False)]
)
async def test_only_a_new_text_outdates_a_translation(
    factory, organizer, event, changes, is_outdated
):
    body = {name: event[name] for name in ("title", "location", "startsAt", "endsAt")} | changes

    detail = await factory.send_request("PUT", f"/events/{event['id']}", organizer, json=body)

    assert detail["translations"]["es"]["isOutdated"] is is_outdated


async def test_edit_without_a_format_keeps_a_plain_text_plain(factory, community, organizer):
    event = await factory.create_event(community, textFormat="plain")
    body = {name: event[name] for name in ("title", "startsAt", "endsAt")} | {"description": "# 4B"}

    detail = await factory.send_request("PUT", f"/events/{event['id']}", organizer, json=body)

    assert detail["textFormat"] == "plain"
