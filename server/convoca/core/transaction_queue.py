import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from math import ceil

# Well below the app's timeout of 15 seconds, after which it would report the server as unreachable.
QUEUE_TIMEOUT_SECONDS = 5
MAX_READ_SHARE = 0.75
IDLE_TIMEOUT_SECONDS = 1


class ServerBusyError(Exception):
    """The request has not started, so the client can repeat it."""


class TransactionQueue:
    """Admits requests in order of arrival. The pool lets a new request overtake waiting ones.

    Reads first wait for a share of the slots, so that a ballot overtakes the queued refetches.
    """

    def __init__(self, slot_count: int) -> None:
        self.slots = asyncio.Semaphore(slot_count)
        self.read_slots = asyncio.Semaphore(ceil(slot_count * MAX_READ_SHARE))
        self.active_count = 0
        self.is_idle = asyncio.Event()
        self.is_idle.set()

    async def wait_until_idle(self) -> None:
        """Let background work follow the requests in progress, but not starve behind them."""
        with suppress(TimeoutError):
            await asyncio.wait_for(self.is_idle.wait(), IDLE_TIMEOUT_SECONDS)

    def adjust_active_count(self, change: int) -> None:
        self.active_count += change
        if self.active_count:
            self.is_idle.clear()
        else:
            self.is_idle.set()

    @asynccontextmanager
    async def acquire_slot(self, *, is_read: bool) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            try:
                async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                    if is_read:
                        await stack.enter_async_context(self.read_slots)
                    await stack.enter_async_context(self.slots)
            except TimeoutError as error:
                raise ServerBusyError from error
            self.adjust_active_count(1)
            stack.callback(self.adjust_active_count, -1)
            yield
