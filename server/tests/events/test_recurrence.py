from uuid import uuid4

import pytest

BERLIN = {"timeZone": "Europe/Berlin"}


@pytest.fixture
def create_weekly_series(factory, community, list_events):
    async def create_and_list_occurrences(until, excluded_dates=(), **fields):
        recurrence = {"frequency": "weekly", "until": until, "excludedDates": excluded_dates}
        await factory.create_event(community, recurrence=recurrence | BERLIN, **fields)
        return await list_events()

    return create_and_list_occurrences


@pytest.fixture
def preview_recurrence(client, organizer):
    async def send_request(start_date, **recurrence):
        body = {"startDate": start_date, "recurrence": recurrence | BERLIN}
        return (await client.post("/recurrence-preview", json=body, auth=organizer)).json()

    return send_request


@pytest.mark.parametrize(
    ("starts_at", "ends_at", "expected_interval"),
    [
        ("2031-03-25T18:00Z", "2031-03-25T19:00Z", ("2031-04-01T17:00", "2031-04-01T18:00")),
        ("2031-10-21T17:00Z", "2031-10-21T18:00Z", ("2031-10-28T18:00", "2031-10-28T19:00")),
        ("2031-03-23T01:30Z", "2031-03-23T02:00Z", ("2031-03-30T01:30", "2031-03-30T02:00")),
        ("2031-10-19T00:15Z", "2031-10-19T00:45Z", ("2031-10-26T00:15", "2031-10-26T00:45")),
    ],
    ids=["19:00 in spring", "19:00 in autumn", "02:30 becomes 03:30", "first of two 02:15"],
)
async def test_occurrence_follows_the_local_time_across_a_clock_change(
    create_weekly_series, starts_at, ends_at, expected_interval
):
    until = expected_interval[0][:10]

    _, second = await create_weekly_series(until, startsAt=starts_at, endsAt=ends_at)

    assert (second["startsAt"][:16], second["endsAt"][:16]) == expected_interval


async def test_all_day_series_keeps_its_length_and_skips_excluded_dates(create_weekly_series):
    events = await create_weekly_series(
        "2031-04-05", ["2031-03-22"], allDay=True, startDate="2031-03-22", endDate="2031-03-23"
    )

    assert [(event["startDate"], event["endDate"]) for event in events] == [
        ("2031-03-29", "2031-03-30"),
        ("2031-04-05", "2031-04-06"),
    ]


async def test_repeated_request_creates_one_series_with_one_alert(
    factory, create_weekly_series, member
):
    fields = {"id": str(uuid4()), "startsAt": "2031-03-04T18:00Z", "endsAt": "2031-03-04T19:00Z"}
    await create_weekly_series("2031-03-18", **fields)

    events = await create_weekly_series("2031-03-18", **fields)

    assert len(events) == 3
    assert await factory.list_notification_kinds(member) == ["event_created"]


async def test_retry_that_adds_a_recurrence_is_refused(client, event, community, organizer):
    body = {name: event[name] for name in ("id", "title", "startsAt", "endsAt")}
    body["recurrence"] = {"frequency": "weekly", "until": "2099-03-31"} | BERLIN

    response = await client.post(f"/communities/{community.id}/events", json=body, auth=organizer)

    assert response.json()["code"] == "recurrence_conflict"


@pytest.mark.parametrize(
    ("pattern", "expected_dates"),
    [
        ("date", ["2031-01-31", "2031-02-28", "2031-03-31", "2031-04-30"]),
        ("weekday", ["2031-01-14", "2031-02-11", "2031-03-11", "2031-04-08"]),
        ("weekday", ["2031-02-26", "2031-03-26", "2031-04-23"]),
        ("last_weekday", ["2031-02-26", "2031-03-26", "2031-04-30"]),
    ],
    ids=["31st", "second Tuesday", "fourth Wednesday", "last Wednesday"],
)
async def test_monthly_dates(preview_recurrence, pattern, expected_dates):
    preview = await preview_recurrence(
        expected_dates[0], frequency="monthly", monthlyPattern=pattern, until="2031-04-30"
    )

    assert preview == {"dates": expected_dates}


async def test_every_second_week_on_chosen_days(preview_recurrence):
    preview = await preview_recurrence(
        "2031-03-04", frequency="weekly", interval=2, weekdays=[2, 4], until="2031-03-20"
    )

    assert preview == {"dates": ["2031-03-04", "2031-03-06", "2031-03-18", "2031-03-20"]}


@pytest.mark.parametrize(
    ("until", "expected_code"), [("2040-12-01", None), ("2041-01-01", "too_many_occurrences")]
)
async def test_limit_is_120_occurrences(preview_recurrence, until, expected_code):
    preview = await preview_recurrence("2031-01-01", frequency="monthly", until=until)

    assert preview.get("code") == expected_code
