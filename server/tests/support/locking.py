"""Makes concurrent requests overlap in a fixed order."""

import asyncio
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import text

from convoca.core.locks import LockScope, acquire_lock

TIMEOUT_SECONDS = 10
BLOCKED_CONNECTION_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked_or_done(factory, tasks):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        blocked_count = 0
        while blocked_count < sum(not task.done() for task in tasks):
            blocked_count = (await factory.execute_statement(BLOCKED_CONNECTION_COUNT)).scalar_one()


@asynccontextmanager
async def queue_requests(factory, scope, resource_id, requests):
    """Hold the lock of `resource_id`, and yield the tasks of `requests` once they wait in order."""
    tasks = []
    async with factory.session_factory.begin() as session:
        await acquire_lock(session, scope, UUID(resource_id))
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_until_blocked_or_done(factory, tasks)
        yield tasks


async def send_queued_requests(factory, resource_id, *requests, scope=LockScope.MEMBERSHIPS):
    """Grant the lock of `resource_id` to `requests` in order. Return their status codes."""
    async with queue_requests(factory, scope, resource_id, requests) as tasks:
        responses = asyncio.gather(*tasks)
    return [response.status_code for response in await responses]
