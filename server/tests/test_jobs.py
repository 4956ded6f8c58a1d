"""Each job does its work once, although every worker runs it."""

import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from convoca import scheduler
from convoca.models.auth import RateLimitCounter, UserSession
from convoca.models.notifications import Notification
from convoca.models.users import User
from tests.support.database import count_rows
from tests.support.factory import format_time_from_now


@pytest.fixture
def run_on_two_workers(session_factory, adapters):
    async def run_concurrently(name):
        job = scheduler.define_jobs(adapters)[name]
        # With two connections in the pool, neither run finishes while the other still connects.
        async with session_factory() as first_session, session_factory() as second_session:
            await first_session.connection()
            await second_session.connection()
        await asyncio.gather(*(job.process_due_work(session_factory) for _ in range(2)))

    return run_concurrently


async def test_poll_opens_once(clock, factory, community, member, run_on_two_workers):
    await factory.create_poll(community, opensAt=format_time_from_now(days=1))
    clock.advance_time(days=1)

    await run_on_two_workers("sync_polls")

    assert await factory.list_notification_kinds(member) == ["poll_opened"]


async def test_poll_closes_once(clock, factory, community, member, run_on_two_workers):
    await factory.create_poll(community)
    clock.advance_time(days=7)

    await run_on_two_workers("sync_polls")

    assert await factory.list_notification_kinds(member) == ["poll_closed", "poll_opened"]


async def test_poll_reminder_is_sent_once(clock, factory, community, member, run_on_two_workers):
    await factory.create_poll(community)
    clock.advance_time(days=6)

    await run_on_two_workers("send_poll_reminders")

    assert await factory.list_notification_kinds(member) == ["poll_reminder", "poll_opened"]


async def test_event_reminder_is_sent_once(clock, factory, community, member, run_on_two_workers):
    event = await factory.create_event(community)
    await factory.set_rsvp(event, member)
    clock.advance_time(days=2)

    await run_on_two_workers("send_event_reminders")

    assert await factory.list_notification_kinds(member) == ["event_reminder", "event_created"]


async def test_only_the_requesting_user_is_erased(factory, organizer, member, run_on_two_workers):
    await factory.send_request("POST", "/me/deletion-request", member, json={})

    await run_on_two_workers("erase_users")

    result = await factory.execute_statement(select(User.email))
    assert result.scalars().all() == [organizer.email]


async def test_stored_bytes_are_deleted_once(
    factory, adapters, community, organizer, run_on_two_workers
):
    file = await factory.upload_file(community)
    await factory.send_request("DELETE", f"/files/{file['id']}", organizer)
    storage = adapters.file_storage
    storage.delete = AsyncMock(wraps=storage.delete)

    await run_on_two_workers("delete_stored_bytes")

    assert storage.delete.await_count == 1
    assert list(storage.directory.iterdir()) == []


async def test_unused_attachment_is_deleted_once(
    clock, factory, adapters, community, run_job, run_on_two_workers
):
    await factory.upload_file(community, isAttachment=True)
    clock.advance_time(days=60)
    adapters.file_storage.delete = AsyncMock()

    await run_on_two_workers("delete_unused_attachments")
    await run_job("delete_stored_bytes")

    assert adapters.file_storage.delete.await_count == 1


@pytest.mark.parametrize(
    ("job_name", "model"),
    [("delete_expired_credentials", UserSession), ("delete_expired_counters", RateLimitCounter)],
)
async def test_only_expired_rows_are_deleted(
    clock, factory, community, run_on_two_workers, job_name, model
):
    clock.advance_time(days=180)
    await factory.create_community()

    await run_on_two_workers(job_name)

    assert await count_rows(factory, model) == 1


@pytest.mark.parametrize(("age_days", "expected_count"), [(179, 1), (181, 0)])
async def test_notifications_are_deleted_after_180_days(
    clock, factory, community, member, run_on_two_workers, age_days, expected_count
):
    await factory.create_event(community)
    clock.advance_time(days=age_days)

    await run_on_two_workers("delete_old_notifications")

    assert await count_rows(factory, Notification) == expected_count
