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


@pytest.mark.parametrize(
    "recurrence", [{"interval": 2}, {"until": "2033-07-05"}], ids=["other rule", "121 dates"]
)
async def test_dates_that_do_not_fit_start_a_new_series(send_extension, occurrences, recurrence):
    response = await send_extension(recurrence)

    assert response.json()["series"]["id"] != occurrences[0]["series"]["id"]


async def test_series_of_another_community_is_not_extended(
    factory, send_extension, occurrences, community
):
    team = await factory.create_sub_community(community)

    response = await send_extension(community_id=team.id)

    assert response.json()["series"]["id"] != occurrences[0]["series"]["id"]
