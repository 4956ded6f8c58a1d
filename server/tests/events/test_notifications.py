import pytest


@pytest.fixture
async def attendee(factory, community, event):
    """A member who joined after the event was created, and so has no notification yet."""
    account = await factory.create_member(community)
    await factory.set_rsvp(event, account)
    return account


async def test_new_event_notifies_only_the_other_members_of_its_community(
    factory, community, organizer, member
):
    building = await factory.create_sub_community(community)
    building_member = await factory.create_member(building)

    await factory.create_event(building)

    assert "event_created" in await factory.list_notification_kinds(building_member)
    assert await factory.list_notification_kinds(member) == []
    assert await factory.list_notification_kinds(organizer) == []


@pytest.mark.parametrize(
    ("changes", "expected_kinds"),
    [
        ({"startsAt": "2099-03-10T17:00:00Z"}, ["event_changed"]),
        ({"endsAt": "2099-03-10T21:00:00Z"}, ["event_changed"]),
        ({"location": "Courtyard"}, ["event_changed"]),
        ({"startsAt": "2099-03-10T19:00:00+01:00", "location": " Hall  2 "}, []),
        ({"title": "Annual meeting", "description": "Bring a chair.", "capacity": 5}, []),
    ],
    ids=str,
)
async def test_edit_notifies_only_of_a_changed_time_or_location(
    factory, update_event, event, attendee, changes, expected_kinds
):
    response = await update_event(event, **changes)

    assert response.status_code == 200
    assert await factory.list_notification_kinds(attendee) == expected_kinds


async def test_change_from_a_whole_utc_day_to_all_day_notifies(factory, update_event, community):
    event = await factory.create_event(
        community, startsAt="2099-03-09T16:00:00-08:00", endsAt="2099-03-10T16:00:00-08:00"
    )
    member = await factory.create_member(community)
    await factory.set_rsvp(event, member)

    await update_event(event, allDay=True, startDate="2099-03-10", endDate="2099-03-10")

    assert await factory.list_notification_kinds(member) == ["event_changed"]


@pytest.mark.parametrize(
    ("answer", "expected_kinds"),
    [("going", ["event_cancelled"]), ("maybe", ["event_cancelled"]), ("no", [])],
)
async def test_cancellation_notifies_those_going_or_maybe(
    factory, cancel_event, event, attendee, answer, expected_kinds
):
    await factory.set_rsvp(event, attendee, answer)

    await cancel_event(event)

    assert await factory.list_notification_kinds(attendee) == expected_kinds


async def test_cancellation_skips_members_without_an_answer(factory, cancel_event, event, member):
    await cancel_event(event)

    assert "event_cancelled" not in await factory.list_notification_kinds(member)


async def test_cancellation_skips_the_acting_organizer(factory, cancel_event, event, organizer):
    await factory.set_rsvp(event, organizer)

    await cancel_event(event)

    assert await factory.list_notification_kinds(organizer) == []


async def test_second_cancellation_does_not_notify_again(
    client, factory, cancel_event, event, organizer, attendee
):
    await cancel_event(event)

    response = await client.post(f"/events/{event['id']}/cancel", auth=organizer)

    assert response.json()["code"] == "event_cancelled"
    assert await factory.list_notification_kinds(attendee) == ["event_cancelled"]
