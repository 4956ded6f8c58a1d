import asyncio
import logging
from itertools import count

import asyncpg

from convoca.core.database import SessionFactory
from convoca.realtime.audience import Candidates
from convoca.realtime.hub import Hub
from convoca.realtime.publisher import NOTIFY_CHANNEL
from convoca.realtime.schemas import COUNTER_TYPES, Envelope

logger = logging.getLogger(__name__)

# Equal events within one tick are delivered once, however many members caused them.
MIN_TICK_SECONDS = 0.2
MAX_TICK_SECONDS = 0.8
TICK_SECONDS_PER_SOCKET = 0.0002
# Counts are loaded, and the connection is checked, only on every full tick.
TICKS_PER_FULL_TICK = 5
RECONNECT_DELAY_SECONDS = 1.0
HEALTH_CHECK_TIMEOUT_SECONDS = 10.0


def get_tick_seconds(socket_count: int) -> float:
    return min(max(socket_count * TICK_SECONDS_PER_SOCKET, MIN_TICK_SECONDS), MAX_TICK_SECONDS)


async def relay_events(database_url: str, session_factory: SessionFactory, hub: Hub) -> None:
    """Relay NOTIFY payloads to `hub` until the database connection fails."""
    pending_envelopes: dict[str, Envelope] = {}

    def record_payload(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        if payload not in pending_envelopes:
            pending_envelopes[str(payload)] = Envelope.model_validate_json(str(payload))

    def dequeue_candidates(*, is_counter: bool) -> Candidates:
        envelopes = [
            pending_envelopes.pop(payload)
            for payload, envelope in list(pending_envelopes.items())
            if (envelope.event.type in COUNTER_TYPES) is is_counter
        ]
        return {
            envelope: subscribers
            for envelope in envelopes
            if (subscribers := hub.list_candidates(envelope))
        }

    connection = await asyncpg.connect(database_url)
    try:
        await connection.add_listener(NOTIFY_CHANNEL, record_payload)
        hub.broadcast_ready()
        for tick_index in count():
            await asyncio.sleep(get_tick_seconds(len(hub.subscribers)))
            is_full_tick = tick_index % TICKS_PER_FULL_TICK == 0
            if is_full_tick:
                await connection.execute("SELECT 1", timeout=HEALTH_CHECK_TIMEOUT_SECONDS)
            content, counters = dequeue_candidates(is_counter=False), {}
            if is_full_tick:
                counters = hub.dequeue_new_watches() | dequeue_candidates(is_counter=True)
            if hub.subscribers and (content or hub.missed_envelopes or is_full_tick):
                async with session_factory() as session:
                    await hub.close_revoked_sockets(session)
                    # Content goes first, so that an opening does not wait for the unread counts.
                    await hub.deliver_envelopes(session, content)
                    await hub.replay_missed_envelopes(session)
                    await hub.deliver_envelopes(session, counters)
    finally:
        connection.terminate()


async def run_listener(database_url: str, session_factory: SessionFactory, hub: Hub) -> None:
    while True:
        try:
            await relay_events(database_url, session_factory, hub)
        except Exception as error:
            logger.warning("Event listener failed with %s; reconnecting", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
