"""Every worker runs every job. A job claims its rows, so each piece of work happens once."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC
from functools import partial
from weakref import WeakSet

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from convoca.adapters.container import Adapters
from convoca.auth.service import delete_expired_credentials
from convoca.authorization.rate_limits import delete_expired_counters
from convoca.core.database import SessionFactory
from convoca.core.jobs import BatchJob, ItemJob, Job
from convoca.core.logs import log_error_without_message
from convoca.discussions.mentions import index_mentioned_names, select_post_ids_with_outdated_names
from convoca.events.reminders import select_event_ids_due_for_reminder, send_event_reminder
from convoca.files.attachments import delete_unused_attachments
from convoca.files.deletion import delete_stored_bytes
from convoca.images.deletion import delete_ownerless_images
from convoca.moderation.reported_texts import erase_texts_of_deleted_targets
from convoca.notifications.email_alerts import enqueue_alert_emails
from convoca.notifications.inbox import delete_old_notifications
from convoca.polls.ballot_keys import destroy_key_if_unused, select_poll_ids_with_unused_key
from convoca.polls.lifecycle import select_due_poll_ids, sync_poll_status
from convoca.polls.reminders import select_poll_ids_due_for_reminder, send_poll_reminder
from convoca.privacy.deletion import erase_user, select_erasable_user_ids
from convoca.realtime.resumption import delete_old_events


def define_jobs(adapters: Adapters) -> dict[str, Job]:
    key_store = adapters.ballot_key_store
    return {
        "sync_polls": ItemJob(
            5, select_due_poll_ids, partial(sync_poll_status, key_store=key_store)
        ),
        "destroy_unused_ballot_keys": ItemJob(
            30,
            partial(select_poll_ids_with_unused_key, key_store),
            partial(destroy_key_if_unused, key_store=key_store),
        ),
        "send_poll_reminders": ItemJob(30, select_poll_ids_due_for_reminder, send_poll_reminder),
        "send_event_reminders": ItemJob(60, select_event_ids_due_for_reminder, send_event_reminder),
        "enqueue_alert_emails": BatchJob(5, enqueue_alert_emails),
        "index_mentioned_names": ItemJob(
            60, select_post_ids_with_outdated_names, index_mentioned_names
        ),
        "erase_users": ItemJob(600, select_erasable_user_ids, erase_user),
        "erase_reported_texts": BatchJob(60, erase_texts_of_deleted_targets),
        "delete_unused_attachments": BatchJob(3600, delete_unused_attachments),
        "delete_ownerless_images": BatchJob(15, delete_ownerless_images),
        "delete_stored_bytes": BatchJob(
            15, partial(delete_stored_bytes, storage=adapters.file_storage)
        ),
        "delete_expired_credentials": BatchJob(600, delete_expired_credentials),
        "delete_expired_counters": BatchJob(600, delete_expired_counters),
        "delete_old_events": BatchJob(600, delete_old_events),
        "delete_old_notifications": BatchJob(3600, delete_old_notifications),
    }


async def run_scheduled_job(session_factory: SessionFactory, name: str, job: Job) -> None:
    try:
        await job.process_due_work(session_factory)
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
