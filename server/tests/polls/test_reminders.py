import asyncio

import pytest
from sqlalchemy import select

from convoca.models.notifications import Notification
from tests.support.factory import format_time_from_now


@pytest.fixture
def run_reminders(factory, run_job):
    """Run the reminder job, and return the recipient id of every reminder sent so far."""

    async def run_and_list_recipient_ids():
        await run_job("send_poll_reminders")
        result = await factory.execute_statement(
            select(Notification.user_id).filter_by(kind="poll_reminder")
        )
        return [str(user_id) for user_id in result.scalars()]

    return run_and_list_recipient_ids


async def test_reminder_goes_only_to_current_eligible_members_who_have_not_voted(
    clock, factory, community, moderator, poll, organizer, member, run_reminders
):
    await poll.cast_ballot(organizer)
    await factory.remove_member(community, moderator)
    await factory.create_member(community)
    clock.advance_time(days=6)

    assert await run_reminders() == [member.id]


@pytest.mark.parametrize(
    ("duration_hours", "elapsed_hours", "expected_count"),
    [(168, 143.9, 0), (168, 144.1, 1), (4, 2.9, 0), (4, 3.1, 1), (4, 4.1, 0)],
)
async def test_reminder_is_sent_in_the_last_day_or_the_last_quarter_of_a_short_poll(
    clock, create_poll, run_reminders, duration_hours, elapsed_hours, expected_count
):
    await create_poll(closesAt=format_time_from_now(hours=duration_hours))
    clock.advance_time(hours=elapsed_hours)

    assert len(await run_reminders()) == expected_count


async def test_concurrent_workers_remind_each_voter_once(clock, poll, run_reminders):
    clock.advance_time(days=6)

    await asyncio.gather(run_reminders(), run_reminders(), run_reminders())

    assert len(await run_reminders()) == 2


async def test_extension_postpones_a_pending_reminder(clock, poll, run_reminders):
    clock.advance_time(days=6)

    await poll.send_edit(closesAt=format_time_from_now(days=3))

    assert await run_reminders() == []


async def test_extension_does_not_repeat_a_sent_reminder(clock, poll, run_reminders):
    clock.advance_time(days=6)
    await run_reminders()

    response = await poll.send_edit(closesAt=format_time_from_now(days=3))
    clock.advance_time(days=2, hours=12)

    assert response.status_code == 200
    assert len(await run_reminders()) == 2


@pytest.mark.parametrize("action", ["close", "cancel"])
async def test_ended_poll_sends_no_reminder(clock, poll, run_reminders, action):
    clock.advance_time(days=6)

    await poll.end_poll(action)

    assert await run_reminders() == []
