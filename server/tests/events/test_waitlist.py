import asyncio

import pytest


@pytest.fixture
def send_party(client):
    async def send_request(event, account, resource="waitlist-entry", **body):
        path = f"/events/{event['id']}/{resource}"
        return (await client.put(path, json={"answer": "going", **body}, auth=account)).json()

    return send_request


@pytest.fixture
async def full_event(update_event, send_party, event, member):
    """`member` and one guest take both places."""
    await update_event(event, capacity=2, maxGuestsPerMember=1)
    await send_party(event, member, "rsvp", guestCount=1)
    return event | {"capacity": 2}


@pytest.fixture
async def waiting_members(factory, send_party, full_event, community):
    """Parties of 2, 1 and 1."""
    members = await factory.create_members(community, 3)
    for account, guest_count in zip(members, [1, 0, 0], strict=True):
        await send_party(full_event, account, guestCount=guest_count)
    return members


@pytest.fixture
def list_positions(get_event, full_event, waiting_members):
    async def list_positions_or_answers():
        events = [await get_event(full_event, account) for account in waiting_members]
        return [event["waitlistPosition"] or event["myAnswer"] for event in events]

    return list_positions_or_answers


async def test_refused_going_and_repeated_joining_keep_the_positions(
    send_party, list_positions, full_event, waiting_members
):
    refusal = await send_party(full_event, waiting_members[1], "rsvp")
    entry = await send_party(full_event, waiting_members[0], guestCount=1)

    assert (refusal["code"], entry["waitlistPosition"]) == ("event_full", 1)
    assert await list_positions() == [1, 2, 3]


async def test_changed_answer_promotes_and_alerts_the_first_party(
    factory, list_positions, full_event, waiting_members, member
):
    await factory.set_rsvp(full_event, member, "no")

    assert await list_positions() == ["going", 1, 2]
    assert await factory.list_notification_kinds(waiting_members[0]) == ["waitlist_promoted"]


async def test_party_that_does_not_fit_keeps_its_position(
    send_party, list_positions, full_event, member
):
    await send_party(full_event, member, "rsvp", guestCount=0)

    assert await list_positions() == [1, "going", 2]


async def test_removal_promotes(factory, list_positions, community, member):
    await factory.remove_member(community, member)

    assert await list_positions() == ["going", 1, 2]


async def test_account_deletion_promotes(factory, list_positions, member):
    await factory.send_request("POST", "/me/deletion-request", member, json={})

    assert await list_positions() == ["going", 1, 2]


async def test_higher_capacity_promotes(update_event, list_positions, full_event):
    await update_event(full_event, capacity=5)

    assert await list_positions() == ["going", "going", 1]


async def test_nobody_is_promoted_after_the_start(
    update_event, factory, list_positions, full_event, member
):
    await update_event(full_event, startsAt="2020-01-01T00:00Z")

    await factory.set_rsvp(full_event, member, "no")

    assert await list_positions() == [1, 2, 3]


@pytest.mark.parametrize("resource", ["rsvp", "waitlist-entry"])
async def test_request_without_guest_count_keeps_a_going_party(
    send_party, full_event, member, resource
):
    event = await send_party(full_event, member, resource)

    assert (event["myAnswer"], event["myGuestCount"]) == ("going", 1)


async def test_guests_above_the_limit_are_refused(send_party, event, member):
    refusal = await send_party(event, member, "rsvp", guestCount=1)

    assert refusal["code"] == "too_many_guests"


async def test_concurrent_answers_and_promotions_never_exceed_the_capacity(
    factory, send_party, get_event, full_event, waiting_members, community, member
):
    newcomers = await factory.create_members(community, 6)

    responses = await asyncio.gather(
        *(send_party(full_event, account, "rsvp") for account in newcomers[:3]),
        send_party(full_event, member, "rsvp", answer="no"),
        factory.remove_member(community, waiting_members[0]),
        *(send_party(full_event, account) for account in newcomers[3:]),
    )

    summaries = [response for response in responses if response and "code" not in response]
    assert {summary["goingCount"] + summary["guestCount"] for summary in summaries} == {2}
    event = await get_event(full_event)
    assert (event["goingCount"], event["guestCount"], event["waitlistCount"]) == (2, 0, 3)
    assert [user["id"] for user in event["firstAttendees"]] == [
        account.id for account in waiting_members[1:]
    ]


@pytest.fixture
async def full_all_day_event(clock, factory, community, member, time_zone):
    clock.set_time("2026-03-01T12:00Z")
    event = await factory.create_event(
        community,
        allDay=True,
        startDate="2026-03-05",
        endDate="2026-03-05",
        timeZone=time_zone,
        capacity=1,
    )
    await factory.set_rsvp(event, member)
    return event


@pytest.mark.parametrize(
    ("time_zone", "current_time", "expected_answer"),
    [
        ("America/New_York", "2026-03-04T23:59-05:00", "going"),
        ("Asia/Tokyo", "2026-03-05T00:00+09:00", "waitlisted"),
    ],
)
async def test_all_day_event_promotes_until_its_local_midnight(
    clock,
    factory,
    send_party,
    get_event,
    full_all_day_event,
    organizer,
    member,
    current_time,
    expected_answer,
):
    await send_party(full_all_day_event, organizer)
    clock.set_time(current_time)

    await factory.set_rsvp(full_all_day_event, member, "no")

    assert (await get_event(full_all_day_event))["myAnswer"] == expected_answer


@pytest.mark.parametrize(
    ("time_zone", "current_time", "expected_code"),
    [
        ("America/New_York", "2026-03-04T23:59-05:00", None),
        ("Asia/Tokyo", "2026-03-05T00:00+09:00", "event_started"),
    ],
)
async def test_all_day_waitlist_can_be_joined_until_its_local_midnight(
    clock, send_party, full_all_day_event, organizer, current_time, expected_code
):
    clock.set_time(current_time)

    assert (await send_party(full_all_day_event, organizer)).get("code") == expected_code
