import asyncio
from uuid import uuid4

import pytest

from tests.polls.support import get_error
from tests.support.factory import format_time_from_now

SLOT = {"startsAt": "2030-03-12T18:00:00Z", "endsAt": "2030-03-12T19:00:00Z"}
SLOT_IN_PARIS = {"startsAt": "2030-03-12T19:00:00+01:00", "endsAt": "2030-03-12T20:00:00+01:00"}


def build_options(*labels):
    return [{"label": str(label)} for label in labels]


INVALID_FIELDS = {
    "unknown kind": {"kind": "borda"},
    "blank question": {"question": " \n "},
    "one option": {"options": build_options("A")},
    "31 options": {"options": build_options(*range(31))},
    "blank label": {"options": build_options("A", " ")},
    "NUL in a label": {"options": build_options("A", "B\x00")},
    "labels differ in case and spacing": {"options": build_options("New roof", " new  ROOF")},
    "labels differ in Unicode form": {"options": build_options("Caf\u00e9", "Cafe\u0301")},
    "options for yes_no": {"kind": "yes_no"},
    "slot for single_choice": {"options": [{"label": "A"}, SLOT]},
    "labels for date": {"kind": "date"},
    "same slot in two time zones": {"kind": "date", "options": [SLOT, SLOT_IN_PARIS]},
    "slot without endsAt": {"kind": "date", "options": [SLOT, {"startsAt": SLOT["endsAt"]}]},
    "empty slot": {"kind": "date", "options": [SLOT, SLOT | {"startsAt": SLOT["endsAt"]}]},
    "slot with date and times": {"kind": "date", "options": [SLOT, SLOT | {"date": "2030-03-12"}]},
    "max missing": {"kind": "multiple_choice"},
    "max above option count": {"kind": "multiple_choice", "config": {"max": 3}},
    "total missing": {"kind": "budget"},
    "total of 0": {"kind": "budget", "config": {"total": 0}},
    "empty range": {"kind": "numeric_estimate", "options": [], "config": {"min": 5, "max": 5}},
    "unknown threshold": {"kind": "yes_no", "options": [], "config": {"threshold": "half"}},
    "config of another kind": {"config": {"kind": "ranked"}},
    "config is not an object": {"config": "ranked"},
    "quorum of 0": {"quorumPercent": 0},
    "quorum of 101": {"quorumPercent": 101},
    "closesAt without a time zone": {"closesAt": "2130-03-12T18:00:00"},
}


@pytest.fixture
def send_creation(client, community, organizer):
    async def post_poll(author=organizer, **fields):
        body = {
            "kind": "single_choice",
            "question": "Which repair comes first?",
            "options": build_options("A", "B"),
            "closesAt": format_time_from_now(days=7),
        }
        path = f"/communities/{community.id}/polls"
        return await client.post(path, auth=author, json=body | fields)

    return post_poll


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
async def test_invalid_poll_is_rejected(send_creation, fields):
    response = await send_creation(**fields)

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(("opens_in_days", "closes_in_days"), [(-2, -1), (3, 2)])
async def test_closing_time_must_be_in_the_future_and_after_the_opening(
    send_creation, opens_in_days, closes_in_days
):
    response = await send_creation(
        opensAt=format_time_from_now(days=opens_in_days),
        closesAt=format_time_from_now(days=closes_in_days),
    )

    assert get_error(response) == (422, "invalid_schedule")


@pytest.mark.parametrize("option_count", [2, 30])
async def test_each_option_gets_a_distinct_id(send_creation, option_count):
    response = await send_creation(options=build_options(*range(option_count)))

    assert len({option["id"] for option in response.json()["options"]}) == option_count


async def test_all_day_slot_stays_a_date_and_timed_slot_is_converted_to_utc(create_poll):
    poll = await create_poll("date", options=[{"date": "2030-03-10"}, SLOT_IN_PARIS])

    assert [(option["date"], option["startsAt"]) for option in poll.body["options"]] == [
        ("2030-03-10", None),
        (None, "2030-03-12T18:00:00Z"),
    ]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, True),
        ({"liveResults": False}, False),
        ({"anonymous": True}, False),
        ({"anonymous": True, "liveResults": True}, True),
    ],
)
async def test_live_results_default_to_off_in_anonymous_polls(send_creation, fields, expected):
    response = await send_creation(**fields)

    assert response.json()["liveResults"] is expected


async def test_concurrent_requests_with_one_id_create_and_notify_once(
    send_creation, factory, member
):
    poll_id = str(uuid4())

    responses = await asyncio.gather(*(send_creation(id=poll_id) for _ in range(3)))

    assert [response.json()["id"] for response in responses] == [poll_id] * 3
    assert await factory.list_notification_kinds(member) == ["poll_opened"]


async def test_another_organizer_cannot_reuse_an_id(send_creation, factory, community, poll):
    other_organizer = await factory.create_member(community, role="organizer")

    response = await send_creation(other_organizer, id=poll.id)

    assert get_error(response) == (409, "id_conflict")


async def test_upcoming_poll_can_be_discussed(factory, upcoming_poll, member):
    await factory.create_post(upcoming_poll.body["threadId"], member)

    assert (await upcoming_poll.get_json())["replyCount"] == 1


async def test_date_slots_are_listed_in_chronological_order(create_poll):
    options = [{"date": "2030-06-03"}, {"date": "2030-06-17"}, {"date": "2030-06-10"}]

    poll = await create_poll("date", options=options)

    dates = [option["date"] for option in poll.body["options"]]
    assert dates == ["2030-06-03", "2030-06-10", "2030-06-17"]


async def test_poll_names_its_author(poll, member):
    assert (await poll.get_json(account=member))["author"]["displayName"] == "Dana Reyes"
