import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, suppress
from typing import Annotated

from fastapi import Depends, Request

from convoca.adapters.errors import DeliveryError
from convoca.core.logs import log_error_without_message
from convoca.core.transaction_queue import TransactionQueue
from convoca.delivery.handlers import Attempt, DeliveryContext, DeliveryHandler, NextAttempt
from convoca.delivery.queue import (
    LEASE_DURATION,
    claim_deliveries,
    delete_deliveries,
    reschedule_delivery,
)
from convoca.models.deliveries import Delivery

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 2
# Shorter than the lease, so that no other worker claims a delivery that is still in progress.
ATTEMPT_TIMEOUT_SECONDS = LEASE_DURATION.total_seconds() - 5
SHUTDOWN_TIMEOUT_SECONDS = 5
# Starting an attempt takes about a millisecond, during which the worker serves no request.
MAX_CLAIM_COUNT = 40


async def run_attempt(
    handler: DeliveryHandler, delivery: Delivery, attempt: Attempt
) -> NextAttempt | None:
    operation = f"Delivery of kind={delivery.kind}, attempt {delivery.attempt_count}"
    try:
        async with asyncio.timeout(ATTEMPT_TIMEOUT_SECONDS):
            return await attempt()
    except DeliveryError as error:
        logger.warning("%s failed: %s", operation, error)
    except Exception as error:
        log_error_without_message(operation, error)

    if delivery.attempt_count > len(handler.retry_delays):
        return None
    return NextAttempt(handler.retry_delays[delivery.attempt_count - 1], delivery.attempt_count)


class Dispatcher:
    """Keeps up to `max_concurrency` attempts in progress, so that a slow one delays no other.

    A free slot goes to the first of `handlers` that has a due delivery.
    """

    def __init__(
        self, context: DeliveryContext, handlers: Sequence[DeliveryHandler], max_concurrency: int
    ) -> None:
        self.context = context
        self.handlers = handlers
        self.max_concurrency = max_concurrency
        self.deliveries_by_task: dict[asyncio.Task[NextAttempt | None], Delivery] = {}
        self.refill_lock = asyncio.Lock()
        self.refill_requested = asyncio.Event()

    async def request_refill(self) -> None:
        """Look for due deliveries now instead of after the poll interval."""
        self.refill_requested.set()

    async def record_results(self) -> None:
        finished_tasks = [task for task in self.deliveries_by_task if task.done()]
        finished_ids_by_kind = defaultdict(list)
        async with self.context.session_factory.begin() as session:
            for task in finished_tasks:
                delivery = self.deliveries_by_task[task]
                if next_attempt := task.result():
                    await reschedule_delivery(
                        session,
                        delivery,
                        delay=next_attempt.delay,
                        attempt_count=next_attempt.failed_attempt_count,
                    )
                else:
                    finished_ids_by_kind[delivery.kind].append(delivery.ref_id)
            for kind, ref_ids in finished_ids_by_kind.items():
                await delete_deliveries(session, kind, ref_ids)
        for task in finished_tasks:
            del self.deliveries_by_task[task]

    async def start_attempts(self, handler: DeliveryHandler, *, limit: int) -> int:
        """Return the number of claimed deliveries."""
        async with self.context.session_factory.begin() as session:
            deliveries = await claim_deliveries(session, handler.kind, limit=limit)
        if not deliveries:
            return 0

        attempts = await handler.prepare_attempts(self.context, deliveries)
        for delivery in deliveries:
            if attempt := attempts.get(delivery.ref_id):
                task = asyncio.create_task(run_attempt(handler, delivery, attempt))
                task.add_done_callback(lambda _: self.refill_requested.set())
                self.deliveries_by_task[task] = delivery
        if obsolete_ids := {delivery.ref_id for delivery in deliveries} - attempts.keys():
            async with self.context.session_factory.begin() as session:
                await delete_deliveries(session, handler.kind, obsolete_ids)
        return len(deliveries)

    async def refill_slots(self) -> int:
        """Replace the finished attempts with new ones. Return the number of claimed deliveries."""
        claimed_count = 0
        async with self.refill_lock:
            await self.record_results()
            for handler in self.handlers:
                if free_slot_count := self.max_concurrency - len(self.deliveries_by_task):
                    claimed_count += await self.start_attempts(
                        handler, limit=min(free_slot_count, MAX_CLAIM_COUNT)
                    )
        return claimed_count

    async def drain_queue(self) -> None:
        """Dispatch until no delivery is due or in progress."""
        while await self.refill_slots() or self.deliveries_by_task:
            if self.deliveries_by_task:
                await asyncio.wait(self.deliveries_by_task, return_when=asyncio.FIRST_COMPLETED)

    async def poll_queue(
        self, request_queue: TransactionQueue, stop_requested: asyncio.Event
    ) -> None:
        while not stop_requested.is_set():
            await request_queue.wait_until_idle()
            self.refill_requested.clear()
            try:
                if await self.refill_slots():
                    continue
            except Exception as error:
                log_error_without_message("Dispatch of deliveries", error)
            with suppress(TimeoutError):
                await asyncio.wait_for(self.refill_requested.wait(), POLL_INTERVAL_SECONDS)

    async def finish_attempts(self) -> None:
        """Record what has been sent. A cancelled attempt is repeated when its lease ends."""
        if not self.deliveries_by_task:
            return
        _, pending_tasks = await asyncio.wait(
            self.deliveries_by_task, timeout=SHUTDOWN_TIMEOUT_SECONDS
        )
        for task in pending_tasks:
            task.cancel()
            del self.deliveries_by_task[task]
        await asyncio.gather(*pending_tasks, return_exceptions=True)
        await self.record_results()


@asynccontextmanager
async def run_dispatcher(
    dispatcher: Dispatcher, request_queue: TransactionQueue
) -> AsyncIterator[None]:
    # Cancelling the task instead would leave claimed deliveries waiting for their lease to end.
    stop_requested = asyncio.Event()
    polling_task = asyncio.create_task(dispatcher.poll_queue(request_queue, stop_requested))
    try:
        yield
    finally:
        stop_requested.set()
        await dispatcher.request_refill()
        await polling_task
        await dispatcher.finish_attempts()


async def get_email_dispatcher(request: Request) -> Dispatcher:
    dispatcher: Dispatcher = request.app.state.email_dispatcher
    return dispatcher


AppEmailDispatcher = Annotated[Dispatcher, Depends(get_email_dispatcher)]
