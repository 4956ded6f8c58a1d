import pytest

UTC_OFFSETS = {"+14:00": 840, "+13:00": 780, "+05:30": 330, "+00:00": 0, "-08:00": -480}


@pytest.fixture
def path(community):
    return f"/communities/{community.id}/events"


@pytest.fixture
async def all_day_event(factory, community):
    return await factory.create_event(
        community, allDay=True, startDate="2027-03-10", endDate="2027-03-10"
    )


@pytest.fixture
def create_event_on(factory, community):
    async def create_evening_event(day):
        return await factory.create_event(
            community, title=day, startsAt=f"{day}T18:00:00Z", endsAt=f"{day}T20:00:00Z"
        )

    return create_evening_event


@pytest.fixture
def list_march_days_with_events(factory, path, organizer):
    async def list_days(utc_offset):
        return [
            day
            for day in (9, 10, 11)
            if await factory.list_items(
                path,
                organizer,
                endsAfter=f"2027-03-{day:02}T00:00:00{utc_offset}",
                startsBefore=f"2027-03-{day + 1}T00:00:00{utc_offset}",
                utcOffsetMinutes=UTC_OFFSETS[utc_offset],
            )
        ]

    return list_days


@pytest.mark.parametrize("utc_offset", UTC_OFFSETS)
@pytest.mark.usefixtures("all_day_event")
async def test_all_day_event_is_on_the_same_date_at_every_offset(
    list_march_days_with_events, utc_offset
):
    assert await list_march_days_with_events(utc_offset) == [10]


@pytest.mark.parametrize(("utc_offset", "expected_days"), [("+13:00", [11]), ("-08:00", [10])])
async def test_timed_event_is_on_the_local_date_of_the_viewer(
    create_event_on, list_march_days_with_events, utc_offset, expected_days
):
    await create_event_on("2027-03-10")

    assert await list_march_days_with_events(utc_offset) == expected_days


async def test_all_day_event_ignores_the_times_sent_with_it(factory, community):
    event = await factory.create_event(
        community,
        allDay=True,
        startDate="2027-03-10",
        endDate="2027-03-10",
        startsAt="2027-03-10T00:00:00+13:00",
        endsAt="2027-03-11T00:00:00+13:00",
    )

    assert (event["startDate"], event["endDate"]) == ("2027-03-10", "2027-03-10")


@pytest.mark.parametrize(
    ("current_time", "expected_has_ended"),
    [("2027-03-10T23:59:00-12:00", False), ("2027-03-11T00:00:00-12:00", True)],
)
async def test_all_day_event_ends_when_its_date_has_ended_everywhere(
    clock, factory, all_day_event, organizer, current_time, expected_has_ended
):
    clock.set_time(current_time)

    detail = await factory.get_json(f"/events/{all_day_event['id']}", organizer)

    assert detail["hasEnded"] is expected_has_ended


async def test_default_list_holds_future_events_by_start(factory, create_event_on, path, member):
    for day in ("2099-05-02", "2020-05-01", "2099-05-01"):
        await create_event_on(day)

    events = await factory.list_items(path, member)

    assert [event["title"] for event in events] == ["2099-05-01", "2099-05-02"]


async def test_pages_hold_each_simultaneous_event_once(factory, create_event_on, path, member):
    event_ids = [(await create_event_on("2099-05-01"))["id"] for _ in range(3)]

    first_page = await factory.get_json(path, member, limit=2)
    last_page = await factory.get_json(path, member, limit=2, cursor=first_page["nextCursor"])

    assert [event["id"] for event in first_page["items"] + last_page["items"]] == sorted(event_ids)


async def test_list_shows_only_the_answer_of_the_viewer(factory, path, event, organizer, member):
    await factory.set_rsvp(event, organizer, "going")
    await factory.set_rsvp(event, member, "maybe")

    events = await factory.list_items(path, member)

    assert [event["myAnswer"] for event in events] == ["maybe"]


async def test_cancelled_event_stays_in_the_list(factory, cancel_event, path, event, member):
    await cancel_event(event)

    events = await factory.list_items(path, member)

    assert [event["status"] for event in events] == ["cancelled"]


async def test_list_omits_the_events_of_a_sub_community(factory, path, community, organizer):
    await factory.create_event(await factory.create_sub_community(community))

    assert await factory.list_items(path, organizer) == []


@pytest.mark.parametrize(
    ("utc_offset", "expected_all_day_flags"), [("-08:00", [False, True]), ("+00:00", [True, False])]
)
async def test_all_day_event_is_sorted_at_the_viewers_midnight(
    factory, community, path, organizer, all_day_event, utc_offset, expected_all_day_flags
):
    await factory.create_event(
        community, startsAt="2027-03-10T03:00:00Z", endsAt="2027-03-10T04:00:00Z"
    )
    query = {"limit": 1, "utcOffsetMinutes": UTC_OFFSETS[utc_offset]}

    first_page = await factory.get_json(path, organizer, **query)
    second_page = await factory.get_json(path, organizer, **query, cursor=first_page["nextCursor"])

    events = first_page["items"] + second_page["items"]
    assert [event["allDay"] for event in events] == expected_all_day_flags
