from datetime import datetime, timedelta

import pytest
import vobject


@pytest.fixture(autouse=True)
def start_shortly_before_the_series(clock):
    clock.set_time("2031-03-15T00:00Z")


def build_one_hour_span(start):
    starts_at = datetime.fromisoformat(f"{start}:00Z")
    return {
        "startsAt": starts_at.isoformat(),
        "endsAt": (starts_at + timedelta(hours=1)).isoformat(),
    }


async def read_feed(client, url):
    return [
        (event.uid.value, f"{event.dtstart.value:%m-%dT%H}", event.sequence.value)
        for event in vobject.readOne((await client.get(url)).text).vevent_list
    ]


async def test_feed_keeps_its_uids_when_following_occurrences_move(
    client, factory, update_event, occurrences, community, organizer
):
    path = f"/communities/{community.id}"
    await factory.send_request("PATCH", path, organizer, json={"calendarFeedEnabled": True})
    url = (await factory.send_request("POST", f"{path}/calendar-feed", organizer))["url"]
    first, second, third = (f"{event['id']}@convoca" for event in occurrences)
    before = await read_feed(client, url)

    await update_event(occurrences[1], "following", **build_one_hour_span("2031-03-25T19"))

    assert before == [(first, "03-18T18", "0"), (second, "03-25T18", "0"), (third, "04-01T17", "0")]
    after = await read_feed(client, url)
    assert after == [(first, "03-18T18", "0"), (second, "03-25T19", "1"), (third, "04-01T18", "1")]


async def test_following_occurrence_keeps_its_rsvps_and_unedited_fields(
    factory, update_event, get_event, occurrences, member
):
    await update_event(occurrences[1], location="Gym", **build_one_hour_span("2031-03-26T10"))
    await factory.set_rsvp(occurrences[1], member)

    await update_event(occurrences[0], "following", title="Practice")

    event = await get_event(occurrences[1], member)
    assert (event["title"], event["location"], event["myAnswer"]) == ("Practice", "Gym", "going")
    assert (event["startsAt"], event["version"]) == ("2031-03-26T10:00:00Z", 3)


async def test_translation_does_not_replace_an_occurrences_own_location(
    factory, update_event, get_event, occurrences, community
):
    reader = await factory.create_member(community, locale="es")
    await update_event(occurrences[1], location="Gym")
    translations = {"es": {"title": "Entrenamiento", "location": "Campo"}}

    await update_event(occurrences[0], "following", translations=translations)

    events = [await get_event(event, reader) for event in occurrences[1:]]
    assert [(event["title"], event["location"]) for event in events] == [
        ("Entrenamiento", "Gym"),
        ("Entrenamiento", "Campo"),
    ]


@pytest.mark.parametrize(
    ("recurrence", "expected_dates"),
    [
        ({"weekdays": [2, 4], "until": "2031-03-27"}, ["03-19", "03-20", "03-26", "03-27"]),
        (
            {
                "frequency": "monthly",
                "monthlyPattern": "weekday",
                "interval": 7,
                "until": "2031-12-01",
            },
            ["03-19", "10-15"],
        ),
    ],
    ids=["Thursdays stay", "third Wednesday"],
)
async def test_moving_a_series_from_tuesday_to_wednesday(
    create_series, update_event, list_events, recurrence, expected_dates
):
    first, *_ = await create_series(recurrence)

    await update_event(first, "following", **build_one_hour_span("2031-03-19T18"))

    assert [event["startsAt"][5:10] for event in await list_events()] == expected_dates


async def test_change_reaches_the_following_occurrences_after_an_equal_edit_of_one(
    update_event, list_events, occurrences
):
    changes = {"location": "Gym", **build_one_hour_span("2031-03-26T17")}
    base_content = {name: occurrences[1][name] for name in ("title", "startsAt", "endsAt")}
    await update_event(occurrences[1], **changes)

    await update_event(occurrences[1], "following", baseContent=base_content, **changes)

    event = (await list_events())[2]
    assert (event["location"], event["startsAt"]) == ("Gym", "2031-04-02T16:00:00Z")


@pytest.mark.parametrize(
    ("name", "base_value", "new_value"),
    [
        ("tasks", [{"id": "00000000-0000-4000-8000-000000000001", "title": "Snacks"}], []),
        ("translations", {"es": {"title": "Entrenamiento"}}, {"es": None}),
    ],
)
async def test_removal_reaches_the_following_occurrences_after_an_equal_edit_of_one(
    create_series, update_event, get_event, name, base_value, new_value
):
    _, second, third = await create_series(**{name: base_value})
    base = {key: second[key] for key in ("title", "startsAt", "endsAt")} | {name: base_value}
    await update_event(second, **{name: new_value})

    await update_event(second, "following", baseContent=base, **{name: new_value})

    assert not (await get_event(third))[name]


async def test_following_occurrences_of_a_cancelled_one_can_be_cancelled(
    cancel_event, list_events, occurrences
):
    await cancel_event(occurrences[1])

    await cancel_event(occurrences[1], "following")

    statuses = [event["status"] for event in await list_events()]
    assert statuses == ["scheduled", "cancelled", "cancelled"]


async def test_each_series_change_alerts_an_attendee_once(
    factory, update_event, cancel_event, list_events, occurrences, member
):
    for event in occurrences[1:]:
        await factory.set_rsvp(event, member)

    await update_event(occurrences[0], "following", location="Gym")
    await cancel_event(occurrences[1], "following")

    kinds = sorted(await factory.list_notification_kinds(member))
    assert kinds == ["series_cancelled", "series_changed"]
    statuses = [event["status"] for event in await list_events()]
    assert statuses == ["scheduled", "cancelled", "cancelled"]


@pytest.mark.parametrize(
    ("scope", "expected_code"), [("this", "event_ended"), ("following", "event_started")]
)
async def test_past_occurrence_cannot_change(
    clock, update_event, occurrences, scope, expected_code
):
    clock.set_time("2031-03-19T00:00Z")

    response = await update_event(occurrences[0], scope, title="Practice")

    assert response.json()["code"] == expected_code


async def test_search_lists_only_the_next_occurrence(
    clock, factory, occurrences, community, member
):
    clock.set_time("2031-03-19T00:00Z")

    path = f"/communities/{community.id}/search"
    results = await factory.list_items(path, member, query="training")

    assert [result["id"] for result in results] == [occurrences[1]["id"]]


async def test_edited_task_keeps_the_signups_of_each_occurrence(
    create_series, update_event, get_event, sign_up, member
):
    first, second, third = await create_series(tasks=[{"title": "Snacks"}])
    [task] = (await get_event(first))["tasks"]
    await sign_up(second, task, member)

    await update_event(first, "following", tasks=[task | {"title": "Fruit"}])

    tasks = [(await get_event(event))["tasks"][0] for event in (second, third)]
    assert [(task["title"], len(task["volunteers"])) for task in tasks] == [
        ("Fruit", 1),
        ("Fruit", 0),
    ]


async def test_attachment_is_deleted_with_its_last_occurrence(
    client, factory, create_series, community, organizer, member
):
    file = await factory.upload_file(community, isAttachment=True)
    first, second, _ = await create_series(attachmentIds=[file["id"]])
    statuses = []

    for event in (second, first):
        await factory.send_request("DELETE", f"/events/{event['id']}?scope=following", organizer)
        statuses.append((await client.get(f"/files/{file['id']}", auth=member)).status_code)

    assert statuses == [200, 404]


async def test_answered_occurrence_prevents_the_deletion(
    client, factory, list_events, occurrences, organizer, member
):
    await factory.set_rsvp(occurrences[2], member, "no")

    response = await client.delete(
        f"/events/{occurrences[0]['id']}?scope=following", auth=organizer
    )

    assert response.json()["code"] == "event_in_use"
    assert len(await list_events()) == 3


async def test_discussed_event_cannot_be_deleted(client, factory, event, organizer, member):
    await factory.create_post(event["threadId"], member)

    response = await client.delete(f"/events/{event['id']}", auth=organizer)

    assert response.json()["code"] == "event_in_use"
