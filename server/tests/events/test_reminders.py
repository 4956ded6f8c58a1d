import asyncio

import pytest


@pytest.fixture(autouse=True)
def start_shortly_before_the_event(clock):
    clock.set_time("2099-03-01T00:00Z")


@pytest.fixture
def run_job_at(clock, run_job):
    async def run_reminder_job(time):
        clock.set_time(time)
        await run_job("send_event_reminders")

    return run_reminder_job


@pytest.fixture
async def attendee(factory, event, member):
    await factory.set_rsvp(event, member)
    return member


async def count_reminders(factory, account):
    return (await factory.list_notification_kinds(account)).count("event_reminder")


@pytest.mark.parametrize(
    ("time", "expected_count"),
    [("2099-03-09T17:59Z", 0), ("2099-03-09T18:00Z", 1), ("2099-03-10T18:00Z", 0)],
)
async def test_reminder_is_due_from_one_day_before_until_the_start(
    factory, run_job_at, attendee, time, expected_count
):
    await run_job_at(time)

    assert await count_reminders(factory, attendee) == expected_count


@pytest.mark.parametrize(("answer", "expected_count"), [("maybe", 1), ("no", 0)])
async def test_reminder_depends_on_the_answer(
    factory, run_job_at, event, member, answer, expected_count
):
    await factory.set_rsvp(event, member, answer)

    await run_job_at("2099-03-09T18:00Z")

    assert await count_reminders(factory, member) == expected_count


async def test_concurrent_and_later_jobs_remind_once(factory, run_job_at, attendee):
    await asyncio.gather(*(run_job_at("2099-03-09T18:00Z") for _ in range(3)))
    await run_job_at("2099-03-10T17:30Z")

    assert await count_reminders(factory, attendee) == 1


@pytest.mark.parametrize(
    ("time", "expected_count"), [("2099-03-10T16:59Z", 0), ("2099-03-10T17:00Z", 1)]
)
async def test_event_created_on_the_same_day_reminds_one_hour_before(
    clock, factory, run_job_at, community, member, time, expected_count
):
    clock.set_time("2099-03-10T09:00Z")
    event = await factory.create_event(
        community, startsAt="2099-03-10T18:00:00Z", endsAt="2099-03-10T20:00:00Z"
    )
    await factory.set_rsvp(event, member)

    await run_job_at(time)

    assert await count_reminders(factory, member) == expected_count


@pytest.mark.parametrize(
    ("time", "expected_count"), [("2099-03-09T15:59Z", 0), ("2099-03-09T16:00Z", 1)]
)
async def test_all_day_event_reminds_at_16_utc_on_the_previous_day(
    factory, update_event, run_job_at, event, attendee, time, expected_count
):
    await update_event(event, allDay=True, startDate="2099-03-10", endDate="2099-03-10")

    await run_job_at(time)

    assert await count_reminders(factory, attendee) == expected_count


@pytest.mark.parametrize(
    ("time", "expected_count"), [("2099-03-09T18:00Z", 0), ("2099-03-16T18:00Z", 1)]
)
async def test_new_start_moves_the_reminder(
    factory, update_event, run_job_at, event, attendee, time, expected_count
):
    await update_event(event, startsAt="2099-03-17T18:00:00Z", endsAt="2099-03-17T20:00:00Z")

    await run_job_at(time)

    assert await count_reminders(factory, attendee) == expected_count


@pytest.mark.parametrize(
    ("time", "expected_count"), [("2099-03-09T15:59+10:00", 0), ("2099-03-09T16:00+10:00", 1)]
)
async def test_all_day_event_east_of_utc_reminds_at_16_local_time(
    factory, run_job_at, community, member, time, expected_count
):
    event = await factory.create_event(
        community,
        allDay=True,
        startDate="2099-03-10",
        endDate="2099-03-10",
        timeZone="Asia/Vladivostok",
    )
    await factory.set_rsvp(event, member)

    await run_job_at(time)

    assert await count_reminders(factory, member) == expected_count


async def test_new_title_does_not_repeat_the_reminder(
    factory, update_event, run_job_at, event, attendee
):
    await run_job_at("2099-03-09T18:00Z")
    await update_event(event, title="Annual meeting")

    await run_job_at("2099-03-10T17:30Z")

    assert await count_reminders(factory, attendee) == 1


async def test_cancelled_event_sends_no_reminder(
    factory, cancel_event, run_job_at, event, attendee
):
    await cancel_event(event)

    await run_job_at("2099-03-09T18:00Z")

    assert await count_reminders(factory, attendee) == 0


async def test_archived_sub_community_sends_no_reminder(factory, run_job_at, community, organizer):
    team = await factory.create_sub_community(community)
    await factory.set_rsvp(await factory.create_event(team), organizer)
    await factory.send_request("PUT", f"/communities/{team.id}/archive", organizer)

    await run_job_at("2099-03-03T12:00Z")

    assert await count_reminders(factory, organizer) == 0
