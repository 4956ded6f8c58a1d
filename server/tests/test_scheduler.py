import asyncio
import logging
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import delete, func, select

from convoca import scheduler
from convoca.application import create_app, run_background_tasks
from convoca.core.jobs import BatchJob, ItemJob
from convoca.models.auth import RateLimitCounter, UserSession
from convoca.models.notifications import Notification
from convoca.models.users import User
from tests.support.factory import format_time_from_now

TIMEOUT_SECONDS = 10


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


async def count_rows(factory, model):
    return (await factory.execute_statement(select(func.count()).select_from(model))).scalar_one()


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


async def test_failed_step_is_rolled_back(factory, session_factory, organizer):
    async def delete_sessions_and_fail(session):
        await session.execute(delete(UserSession))
        raise ValueError

    job = BatchJob(1, delete_sessions_and_fail)

    await scheduler.run_scheduled_job(session_factory, "example", job)

    assert await count_rows(factory, UserSession) == 1


async def test_failure_is_logged_without_the_error_message(session_factory, caplog):
    job = BatchJob(1, AsyncMock(side_effect=ValueError("member@example.org")))

    await scheduler.run_scheduled_job(session_factory, "example", job)

    assert "Job example failed with ValueError" in caplog.text
    assert "member@example.org" not in caplog.text


async def test_failing_item_does_not_block_the_next(session_factory, organizer, member):
    process_item = AsyncMock(side_effect=[ValueError, None])

    await ItemJob(1, lambda: select(User.id), process_item).process_due_work(session_factory)

    assert process_item.await_count == 2


async def test_failing_item_is_logged_with_its_id(session_factory, organizer, caplog):
    job = ItemJob(1, lambda: select(User.id), AsyncMock(side_effect=ValueError))

    await job.process_due_work(session_factory)

    assert f"item_id={organizer.id} failed with ValueError" in caplog.text


async def test_scheduler_runs_a_job_again_after_a_failure(session_factory, adapters, monkeypatch):
    sessions = asyncio.Queue()

    async def record_session_and_fail(session):
        sessions.put_nowait(session)
        raise ValueError

    jobs = {"example": BatchJob(0.01, record_session_and_fail)}
    monkeypatch.setattr(scheduler, "define_jobs", lambda _: jobs)

    async with scheduler.run_scheduler(session_factory, adapters), asyncio.timeout(TIMEOUT_SECONDS):
        first_session, second_session = await sessions.get(), await sessions.get()

    assert first_session is not second_session


@pytest.fixture
def shut_down_during_job(settings, adapters, monkeypatch):
    """Start an application, and stop it while a job has uncommitted changes and runs a query."""
    job_tasks = asyncio.Queue()

    async def delete_sessions_and_block(session):
        await session.execute(delete(UserSession))
        job_tasks.put_nowait(asyncio.current_task())
        await session.execute(select(func.pg_sleep(TIMEOUT_SECONDS)))

    async def start_and_stop_app():
        async with run_background_tasks(create_app(settings, adapters)):
            return await asyncio.wait_for(job_tasks.get(), TIMEOUT_SECONDS)

    jobs = {"example": BatchJob(0.2, delete_sessions_and_block)}
    monkeypatch.setattr(scheduler, "define_jobs", lambda _: jobs)
    return start_and_stop_app


async def test_shutdown_during_a_job_logs_no_error(shut_down_during_job, caplog):
    caplog.set_level(logging.ERROR)

    await shut_down_during_job()

    assert caplog.messages == []


async def test_shutdown_waits_for_the_cancelled_job(shut_down_during_job):
    job_task = await shut_down_during_job()

    assert job_task.done()


async def test_job_cancelled_at_shutdown_is_rolled_back(factory, organizer, shut_down_during_job):
    await shut_down_during_job()

    assert await count_rows(factory, UserSession) == 1
