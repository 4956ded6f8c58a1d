import asyncio
from uuid import uuid4

import pytest


@pytest.fixture(autouse=True)
def start_shortly_before_the_series(clock):
    clock.set_time("2031-03-15T00:00Z")


@pytest.fixture
def send_extension(client, occurrences, community, organizer):
    """The default adds 8 and 15 April."""

    async def send_request(recurrence=None, community_id=community.id, **fields):
        rule = {"frequency": "weekly", "until": "2031-04-15", "timeZone": "Europe/Berlin"}
        body = {
            "title": "Training",
            "startsAt": "2031-04-08T17:00Z",
            "endsAt": "2031-04-08T18:00Z",
            "seriesId": occurrences[0]["series"]["id"],
            "recurrence": rule | (recurrence or {}),
        }
        path = f"/communities/{community_id}/events"
        return await client.post(path, json=body | fields, auth=organizer)

    return send_request


@pytest.mark.parametrize(
    ("recurrence", "expected_date", "expected_weekdays"),
    [
        ({}, "2031-04-08", [2]),
        ({"weekdays": [2, 4]}, "2031-04-03", [2, 4]),
        ({"interval": 2}, "2031-04-15", [2]),
        ({"frequency": "monthly", "monthlyPattern": "weekday"}, "2031-04-15", [2]),
    ],
)
async def test_summary_describes_the_continuation(
    create_series, recurrence, expected_date, expected_weekdays
):
    series = (await create_series(recurrence))[0]["series"]

    assert (series["extensionDate"], series["weekdays"]) == (expected_date, expected_weekdays)


async def test_continuation_within_a_two_week_interval_counts_from_its_start(create_series):
    series = (await create_series({"interval": 2, "weekdays": [2, 4]}))[0]["series"]

    assert (series["extensionDate"], series["weekdays"]) == ("2031-04-03", [2, 4])
    assert series["precedingDates"] == ["2031-04-01"]


@pytest.mark.parametrize(
    ("until", "expected_date", "expected_preceding_dates"),
    [("2031-04-30", "2031-05-31", []), ("2031-03-31", "2031-04-30", ["2031-03-31"])],
)
async def test_monthly_series_continues_on_day_31(
    factory, community, until, expected_date, expected_preceding_dates
):
    recurrence = {"frequency": "monthly", "until": until, "timeZone": "UTC"}

    event = await factory.create_event(
        community, startsAt="2031-01-31T18:00Z", endsAt="2031-01-31T19:00Z", recurrence=recurrence
    )

    assert event["series"]["extensionDate"] == expected_date
    assert event["series"]["precedingDates"] == expected_preceding_dates


async def test_moved_series_continues_on_its_new_weekday_after_a_cancelled_date(
    cancel_event, update_event, occurrences
):
    await cancel_event(occurrences[2])

    response = await update_event(
        occurrences[1], "following", startsAt="2031-03-26T18:00Z", endsAt="2031-03-26T19:00Z"
    )

    series = response.json()["series"]
    assert (series["extensionDate"], series["weekdays"]) == ("2031-04-09", [3])


async def test_ended_series_continues_on_a_future_date(clock, get_event, occurrences):
    clock.set_time("2031-04-10T00:00Z")

    assert (await get_event(occurrences[0]))["series"]["extensionDate"] == "2031-04-15"


async def test_edit_of_the_following_occurrences_includes_the_added_ones(
    send_extension, update_event, list_events, occurrences
):
    await send_extension()

    await update_event(occurrences[2], "following", location="Gym")

    assert [event["location"] for event in await list_events()] == ["", "", "Gym", "Gym", "Gym"]


async def test_concurrent_extensions_add_each_date_once(send_extension, list_events):
    responses = await asyncio.gather(send_extension(), send_extension())

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert len(await list_events()) == 5


@pytest.mark.parametrize(
    ("until", "expected_status"), [("2031-04-08", 409), ("2031-04-15", 201), ("2031-04-22", 409)]
)
async def test_retry_must_have_the_same_dates(send_extension, until, expected_status):
    event_id = str(uuid4())
    await send_extension(id=event_id)

    response = await send_extension({"until": until}, id=event_id)

    assert response.status_code == expected_status


async def test_retry_succeeds_after_a_later_extension(send_extension):
    event_id = str(uuid4())
    await send_extension(id=event_id)
    await send_extension({"until": "2031-04-22"})

    response = await send_extension(id=event_id)

    assert response.status_code == 201


async def test_edit_of_a_batch_omits_the_dates_of_other_requests(
    send_extension, update_event, list_events
):
    await send_extension({"excludedDates": ["2031-04-08"]})
    response = await send_extension({"until": "2031-04-22"})

    await update_event(response.json(), "batch", location="Gym")

    assert [event["location"] for event in await list_events()][3:] == ["Gym", "", "Gym"]


async def test_extension_to_121_dates_is_refused(send_extension):
    response = await send_extension({"until": "2033-07-05"})

    assert (response.status_code, response.json().get("code")) == (409, "series_limit_exceeded")


async def test_scheduled_dates_count_once_toward_the_limit(send_extension):
    await send_extension()

    response = await send_extension({"until": "2033-06-28"})

    assert response.json()["startsAt"] == "2031-04-22T17:00:00Z"


@pytest.mark.parametrize(
    "recurrence",
    [
        {"timeZone": "Europe/Paris"},
        {"timeZone": "Asia/Tokyo", "weekdays": [3], "until": "2031-04-16"},
    ],
)
async def test_extension_from_another_time_zone_joins_the_series(
    send_extension, list_events, recurrence
):
    await send_extension(recurrence)

    response = await send_extension()

    assert (response.status_code, len(await list_events())) == (409, 5)


async def test_another_rule_omits_the_scheduled_dates(send_extension):
    await send_extension()

    response = await send_extension({"interval": 2, "until": "2031-04-22"})

    assert response.json()["startsAt"] == "2031-04-22T17:00:00Z"


async def test_date_of_a_moved_occurrence_is_omitted(send_extension, update_event, occurrences):
    await update_event(occurrences[2], startsAt="2031-04-08T17:00Z", endsAt="2031-04-08T18:00Z")

    response = await send_extension()

    assert response.json()["startsAt"] == "2031-04-15T17:00:00Z"


async def test_another_rule_starts_a_new_series(send_extension, occurrences):
    response = await send_extension({"interval": 2})

    assert response.json()["series"]["id"] != occurrences[0]["series"]["id"]


async def test_series_of_another_community_is_not_extended(
    factory, send_extension, occurrences, community
):
    team = await factory.create_sub_community(community)

    response = await send_extension(community_id=team.id)

    assert response.json()["series"]["id"] != occurrences[0]["series"]["id"]
