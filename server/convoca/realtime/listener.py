import asyncio
import logging

import asyncpg

from convoca.core.database import SessionFactory
from convoca.realtime.hub import Hub
from convoca.realtime.publisher import NOTIFY_CHANNEL
from convoca.realtime.schemas import Envelope

logger = logging.getLogger(__name__)

# Equal events within one interval are delivered once, however many members caused them.
COALESCING_INTERVAL_SECONDS = 1.0
RECONNECT_DELAY_SECONDS = 1.0
HEALTH_CHECK_TIMEOUT_SECONDS = 10.0


async def relay_events(database_url: str, session_factory: SessionFactory, hub: Hub) -> None:
    """Relay NOTIFY payloads to `hub` until the database connection fails."""
    payloads: dict[str, None] = {}

    def record_payload(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        payloads[str(payload)] = None

    connection = await asyncpg.connect(database_url)
    try:
        await connection.add_listener(NOTIFY_CHANNEL, record_payload)
        hub.broadcast_ready()
        while True:
            await asyncio.sleep(COALESCING_INTERVAL_SECONDS)
            await connection.execute("SELECT 1", timeout=HEALTH_CHECK_TIMEOUT_SECONDS)
            envelopes = [Envelope.model_validate_json(payload) for payload in payloads]
            payloads.clear()
            if hub.subscribers:
                async with session_factory() as session:
                    await hub.deliver_envelopes(session, envelopes)
                    await hub.close_revoked_sockets(session)
    finally:
        connection.terminate()


async def run_listener(database_url: str, session_factory: SessionFactory, hub: Hub) -> None:
    while True:
        try:
            await relay_events(database_url, session_factory, hub)
        except Exception as error:
            logger.warning("Event listener failed with %s; reconnecting", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
