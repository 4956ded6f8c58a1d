"""Every worker runs every job. A job claims its rows, so each piece of work happens once."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import UTC
from functools import partial
from weakref import WeakSet

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.container import Adapters
from convoca.auth.service import delete_expired_credentials
from convoca.authorization.rate_limits import delete_expired_counters
from convoca.core.database import SessionFactory
from convoca.core.logs import log_error_without_message
from convoca.events.service import send_next_event_reminder
from convoca.files.attachments import delete_unused_attachments
from convoca.files.deletion import delete_stored_bytes
from convoca.moderation.reported_texts import erase_texts_of_deleted_targets
from convoca.notifications.inbox import delete_old_notifications
from convoca.notifications.push import dispatch_push_batch
from convoca.polls.lifecycle import sync_next_due_poll
from convoca.polls.reminders import send_next_poll_reminder
from convoca.privacy.deletion import erase_next_user


@dataclass(frozen=True)
class Job:
    interval_seconds: int
    # Does one batch of work, and returns a true value if more may be waiting.
    run_step: Callable[[AsyncSession], Awaitable[object]]


def define_jobs(adapters: Adapters) -> dict[str, Job]:
    return {
        "sync_polls": Job(5, sync_next_due_poll),
        "send_poll_reminders": Job(30, send_next_poll_reminder),
        "send_event_reminders": Job(60, send_next_event_reminder),
        "dispatch_pushes": Job(3, partial(dispatch_push_batch, sender=adapters.push_sender)),
        "erase_users": Job(600, erase_next_user),
        "erase_reported_texts": Job(60, erase_texts_of_deleted_targets),
        "delete_unused_attachments": Job(3600, delete_unused_attachments),
        "delete_stored_bytes": Job(15, partial(delete_stored_bytes, storage=adapters.file_storage)),
        "delete_expired_credentials": Job(600, delete_expired_credentials),
        "delete_expired_counters": Job(600, delete_expired_counters),
        "delete_old_notifications": Job(3600, delete_old_notifications),
    }


async def run_job(session_factory: SessionFactory, job: Job) -> None:
    has_more_work = True
    while has_more_work:
        async with session_factory() as session:
            has_more_work = bool(await job.run_step(session))
            await session.commit()


async def run_scheduled_job(session_factory: SessionFactory, name: str, job: Job) -> None:
    try:
        await run_job(session_factory, job)
    except Exception as error:
        log_error_without_message(f"Job {name}", error)


@asynccontextmanager
async def run_scheduler(session_factory: SessionFactory, adapters: Adapters) -> AsyncIterator[None]:
    """Run the jobs. On exit, cancel those in progress and wait until they have rolled back."""
    job_tasks: WeakSet[asyncio.Task[None]] = WeakSet()

    async def run_job_task(name: str, job: Job) -> None:
        task = asyncio.create_task(run_scheduled_job(session_factory, name, job))
        job_tasks.add(task)
        # APScheduler cancels its jobs at shutdown, and would log each cancellation as an error.
        with suppress(asyncio.CancelledError):
            await task

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for name, job in define_jobs(adapters).items():
        scheduler.add_job(
            run_job_task, "interval", args=[name, job], name=name, seconds=job.interval_seconds
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        await asyncio.gather(*job_tasks, return_exceptions=True)
