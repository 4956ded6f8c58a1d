import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager, nullcontext
from dataclasses import dataclass
from uuid import uuid4

import pytest
import uvicorn
from fastapi import FastAPI
from websockets.asyncio.client import connect

from convoca.application import create_app
from convoca.realtime.publisher import publish_access_change

TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Worker:
    app: FastAPI
    socket_url: str


class SocketClient:
    def __init__(self, connection, session_factory):
        self.connection = connection
        self.session_factory = session_factory
        self.user_id = None

    async def send_token(self, account, **fields):
        self.user_id = account.id
        await self.connection.send(json.dumps({"token": account.token, **fields}))

    async def receive_message(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), TIMEOUT_SECONDS))

    async def receive_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), TIMEOUT_SECONDS)
        return self.connection.close_code

    async def drain_events(self):
        """Return all events committed so far. The counters of a tick follow its sentinel."""
        return await self.receive_until_sentinel() + await self.receive_until_sentinel()

    async def receive_until_sentinel(self):
        sentinel_id = uuid4()
        async with self.session_factory.begin() as session:
            await publish_access_change(session, sentinel_id, self.user_id)
        events = []
        while (event := await self.receive_message()).get("refId") != str(sentinel_id):
            events.append(event)
        return events

    async def drain_event_types(self):
        return [event["type"] for event in await self.drain_events()]

    async def drain_last_event(self, event_type):
        """Return the latest event of `event_type`, or None."""
        events = [event for event in await self.drain_events() if event["type"] == event_type]
        return events[-1] if events else None


@asynccontextmanager
async def run_worker(settings, adapters):
    """Serve a new application on loopback. Enter the context once its listener is connected."""
    app = create_app(settings.model_copy(update={"database_pool_size": 2}), adapters)
    is_listening = asyncio.Event()
    broadcast_ready = app.state.hub.broadcast_ready
    app.state.hub.broadcast_ready = is_listening.set
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        _, port = server_socket.getsockname()
        task = asyncio.create_task(server.serve([server_socket]))
        try:
            await asyncio.wait_for(is_listening.wait(), TIMEOUT_SECONDS)
            app.state.hub.broadcast_ready = broadcast_ready
            yield Worker(app, f"ws://127.0.0.1:{port}/socket")
        finally:
            server.should_exit = True
            await task


@pytest.fixture(scope="module")
async def worker(settings, shared_app):
    """A running instance without jobs. `client` calls another instance on the same database."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr("convoca.realtime.listener.MIN_TICK_SECONDS", 0.02)
        # Otherwise the sentinel of drain_events would overtake the counter events.
        monkeypatch.setattr("convoca.realtime.listener.TICKS_PER_FULL_TICK", 1)
        monkeypatch.setattr("convoca.realtime.listener.RECONNECT_DELAY_SECONDS", 0.02)
        monkeypatch.setattr("convoca.application.run_scheduler", lambda *_: nullcontext())
        monkeypatch.setattr("convoca.application.run_dispatcher", lambda *_: nullcontext())
        async with run_worker(settings, shared_app.state.adapters) as worker:
            yield worker


@pytest.fixture
async def second_worker(worker, settings, adapters):
    async with run_worker(settings, adapters) as second_worker:
        yield second_worker


@pytest.fixture
async def open_socket(worker, session_factory):
    async def connect_client(account=None, worker=worker, **fields):
        """Connect to `worker`. With `account`, also authenticate and discard earlier events."""
        connection = await stack.enter_async_context(connect(worker.socket_url, proxy=None))
        socket_client = SocketClient(connection, session_factory)
        if account:
            await socket_client.send_token(account, **fields)
            assert (await socket_client.receive_message())["type"] == "ready"
            await socket_client.drain_events()
        return socket_client

    async with AsyncExitStack() as stack:
        yield connect_client
