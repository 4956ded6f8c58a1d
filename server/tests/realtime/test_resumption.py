from typing import NamedTuple

import pytest
from sqlalchemy import func, select

from convoca.models.announcements import Announcement, AnnouncementStatus
from convoca.models.realtime import RecentEvent
from convoca.realtime.hub import Hub


class Resumption(NamedTuple):
    events: list[dict]
    types: list[str]
    is_current: bool


@pytest.fixture
def resume_socket(factory, open_socket):
    async def receive_until_ready(account, data_age_seconds=10):
        # This socket's sentinel waits until the worker has delivered the earlier events.
        await open_socket(await factory.create_account())
        socket = await open_socket()
        await socket.send_token(account, dataAgeSeconds=data_age_seconds)
        events = []
        while (message := await socket.receive_message())["type"] != "ready":
            events.append(message)
        return Resumption(events, [event["type"] for event in events], message["isCurrent"])

    return receive_until_ready


@pytest.mark.parametrize(
    ("data_age_seconds", "expected_types"),
    [(10, set()), (290, {"notification.created", "post.created"})],
)
async def test_events_since_the_data_age_and_its_margin_are_replayed(
    factory, clock, resume_socket, community, member, data_age_seconds, expected_types
):
    clock.advance_time(minutes=5)
    await factory.create_thread(community)
    clock.advance_time(minutes=5)

    resumption = await resume_socket(member, data_age_seconds)

    assert (set(resumption.types), resumption.is_current) == (expected_types, True)


@pytest.mark.parametrize("data_age_seconds", [None, -1, 3600])
async def test_data_of_unknown_age_or_older_than_the_records_is_not_current(
    resume_socket, member, data_age_seconds
):
    assert await resume_socket(member, data_age_seconds) == ([], [], False)


async def test_missed_poll_is_replayed_once_in_its_current_state(
    factory, clock, resume_socket, community, organizer, member
):
    clock.advance_time(minutes=5)
    poll = await factory.create_poll(community)
    await factory.send_request("POST", f"/polls/{poll['id']}/close", organizer)

    events = (await resume_socket(member)).events

    assert [event["poll"]["status"] for event in events if "poll" in event] == ["closed"]
    assert [event["unreadCount"] for event in events if "unreadCount" in event] == [2]


async def test_replayed_poll_includes_the_members_ballot(factory, resume_socket, community, member):
    poll = await factory.create_poll(community, anonymous=True)
    await factory.cast_ballot(poll, member, optionId=poll["options"][0]["id"])

    [event] = [event for event in (await resume_socket(member)).events if "poll" in event]

    assert (event["poll"]["hasVoted"], event["isAwaitingVote"]) == (True, False)


async def test_announcement_from_before_a_restart_is_replayed_with_its_content(
    factory, clock, resume_socket, community, member
):
    await factory.create_announcement(community)
    clock.advance_time(minutes=2)

    events = (await resume_socket(member, data_age_seconds=120)).events

    titles = [event["announcement"]["title"] for event in events if "announcement" in event]
    assert titles == ["Water off Tuesday"]


@pytest.mark.parametrize("change", ["acknowledge", "hide", "delete"])
async def test_announcement_that_is_no_longer_new_is_replayed_without_its_content(
    factory, resume_socket, community, organizer, member, change
):
    announcement_id = (await factory.create_announcement(community, requiresAck=True))["id"]
    path = f"/announcements/{announcement_id}"
    changes = {
        "acknowledge": lambda: factory.send_request("PUT", f"{path}/acknowledgement", member),
        "hide": lambda: factory.update_row(
            Announcement, announcement_id, status=AnnouncementStatus.HIDDEN
        ),
        "delete": lambda: factory.send_request("DELETE", path, organizer),
    }
    await changes[change]()

    events = (await resume_socket(member)).events

    assert [event for event in events if event["type"] == "announcement.updated"] == [
        {"type": "announcement.updated", "communityId": community.id, "refId": announcement_id}
    ]


async def test_client_that_missed_too_many_events_is_not_current(
    factory, clock, resume_socket, community, member
):
    clock.advance_time(minutes=5)
    for _ in range(21):
        await factory.create_event(community)

    assert await resume_socket(member) == ([], [], False)


async def test_event_in_another_community_is_not_replayed(factory, clock, resume_socket, member):
    other_community = await factory.create_community()
    clock.advance_time(minutes=5)

    await factory.create_thread(other_community)

    assert await resume_socket(member) == ([], [], True)


async def test_removed_member_receives_the_removal_and_no_earlier_content(
    factory, clock, resume_socket, community, member
):
    clock.advance_time(minutes=5)
    await factory.create_poll(community)

    await factory.remove_member(community, member)

    assert set((await resume_socket(member)).types) == {"access.changed", "notification.created"}


async def test_event_for_one_user_is_not_replayed_to_another(
    factory, clock, resume_socket, community, organizer, member
):
    clock.advance_time(minutes=5)

    await factory.send_request("DELETE", f"/communities/{community.id}/checklist", organizer)

    assert (await resume_socket(organizer)).types == ["community.updated"]
    assert (await resume_socket(member)).types == []


async def test_acknowledgement_is_replayed_only_to_staff(
    factory, clock, resume_socket, community, organizer, member
):
    announcement = await factory.create_announcement(community, requiresAck=True)
    clock.advance_time(minutes=5)

    path = f"/announcements/{announcement['id']}/acknowledgement"
    await factory.send_request("PUT", path, member)

    assert (await resume_socket(organizer)).types == ["acknowledgement.created"]
    assert (await resume_socket(member)).types == []


async def test_report_is_not_replayed_to_the_reported_moderator(
    factory, clock, resume_socket, community, organizer, moderator, member
):
    thread = await factory.create_thread(community, moderator)
    clock.advance_time(minutes=5)

    await factory.create_report(community, member, "post", thread["id"])

    assert "moderation.changed" in (await resume_socket(organizer)).types
    assert (await resume_socket(moderator)).types == []


async def test_ballot_leaves_no_record_of_its_time(factory, community, member):
    poll = await factory.create_poll(community, anonymous=True)
    last_id = (await factory.execute_statement(select(func.max(RecentEvent.id)))).scalar_one()

    await factory.cast_ballot(poll, member, optionId=poll["options"][0]["id"])

    rows = await factory.execute_statement(select(RecentEvent).where(RecentEvent.id > last_id))
    assert rows.all() == []


def test_refetch_delay_grows_with_the_number_of_clients(monkeypatch):
    monkeypatch.setattr("convoca.realtime.hub.monotonic", lambda: 100.0)
    hub = Hub({})

    delays = [hub.reserve_refetch_delay_ms() for _ in range(1001)]

    assert (delays[0], delays[15], delays[1000]) == (0, 0, 49_000)
