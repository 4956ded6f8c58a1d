import asyncio
import logging
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import delete, func, select

from convoca import scheduler
from convoca.application import create_app, run_background_tasks
from convoca.core.jobs import BatchJob, ItemJob
from convoca.models.auth import UserSession
from convoca.models.users import User
from tests.support.database import count_rows

TIMEOUT_SECONDS = 10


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
