import pytest
from sqlalchemy import func, select

from convoca.models.realtime import RecentEvent
from convoca.realtime.hub import Hub


@pytest.fixture
def check_is_current(open_socket):
    async def connect_with_age(account, data_age_seconds=10):
        socket = await open_socket()
        await socket.send_token(account, dataAgeSeconds=data_age_seconds)
        while (message := await socket.receive_message())["type"] != "ready":
            pass
        return message["isCurrent"]

    return connect_with_age


@pytest.mark.parametrize(
    ("data_age_seconds", "expected_is_current"), [(10, True), (290, False), (None, False)]
)
async def test_client_is_current_if_its_data_is_newer_than_the_last_event(
    factory, clock, check_is_current, community, member, data_age_seconds, expected_is_current
):
    await factory.create_thread(community)
    clock.advance_time(minutes=5)

    assert await check_is_current(member, data_age_seconds) is expected_is_current


async def test_data_older_than_the_records_is_not_current(clock, check_is_current, member):
    clock.advance_time(hours=3)

    assert not await check_is_current(member, data_age_seconds=3600)


async def test_event_in_another_community_is_not_missed(factory, clock, check_is_current, member):
    other_community = await factory.create_community()
    clock.advance_time(minutes=5)

    await factory.create_thread(other_community)

    assert await check_is_current(member)


async def test_own_removal_is_missed(factory, clock, check_is_current, community, member):
    clock.advance_time(minutes=5)

    await factory.remove_member(community, member)

    assert not await check_is_current(member)


async def test_acknowledgement_is_missed_only_by_staff(
    factory, clock, check_is_current, community, organizer, member
):
    announcement = await factory.create_announcement(community, requiresAck=True)
    clock.advance_time(minutes=5)

    path = f"/announcements/{announcement['id']}/acknowledgement"
    await factory.send_request("PUT", path, member)

    assert [await check_is_current(organizer), await check_is_current(member)] == [False, True]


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

    assert (delays[0], delays[30], delays[1000]) == (0, 0, 24_000)
