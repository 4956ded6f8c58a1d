import gc
from uuid import uuid4

import httpx
import hypothesis
import pytest
from sqlalchemy import text

from convoca import scheduler
from convoca.application import create_app
from convoca.delivery.handlers import DeliveryContext
from convoca.dispatchers import create_email_dispatcher, create_push_dispatcher
from convoca.models.base import Base
from convoca.polls.live_results import LiveResultsCache
from convoca.worker import GC_ALLOCATION_THRESHOLD
from dev.database import (
    DatabaseUnreachableError,
    build_database_url,
    create_migrated_database,
    drop_database,
)
from dev.fakes import create_fake_adapters, extract_sign_in_code
from dev.settings import build_dev_settings
from tests.support.clock import Clock
from tests.support.factory import Factory

hypothesis.settings.register_profile(
    "seeded", derandomize=True, deadline=None, database=None, max_examples=50
)
hypothesis.settings.load_profile("seeded")

DELETE_STATEMENTS = " ".join(
    f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables)
)


@pytest.fixture(scope="session")
async def settings():
    database_url = build_database_url(f"convoca_test_{uuid4().hex[:8]}")
    try:
        await create_migrated_database(database_url)
    except DatabaseUnreachableError as error:
        pytest.exit(str(error), returncode=1)
    yield build_dev_settings(database_url, public_url="https://convoca.example")
    await drop_database(database_url)


@pytest.fixture(scope="session")
async def shared_app(settings, tmp_path_factory):
    app = create_app(settings, create_fake_adapters(tmp_path_factory.mktemp("data")))
    # As in production. With Python's defaults, garbage collection takes a tenth of the run.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    yield app
    await app.state.engine.dispose()


@pytest.fixture(autouse=True)
def disable_queue_timeout(monkeypatch):
    """Otherwise the machine's speed would decide how many concurrent requests get a 503."""
    monkeypatch.setattr("convoca.core.transaction_queue.QUEUE_TIMEOUT_SECONDS", None)


@pytest.fixture
def adapters(tmp_path):
    return create_fake_adapters(tmp_path)


@pytest.fixture
async def app(shared_app, adapters):
    """The application with an empty database and new adapters. Its scheduler does not run."""
    shared_app.state.adapters = adapters
    shared_app.state.live_results_cache = LiveResultsCache(adapters.ballot_key_store)
    async with shared_app.state.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {DELETE_STATEMENTS} END $$"))
    return shared_app


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app=app)
    async with httpx.AsyncClient(transport=transport, base_url="https://convoca.example") as client:
        yield client


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def factory(client, session_factory, settings):
    return Factory(client, session_factory, settings)


@pytest.fixture
def clock(time_machine):
    return Clock(time_machine)


@pytest.fixture
def run_job(session_factory, adapters):
    async def run_named_job(name):
        await scheduler.define_jobs(adapters)[name].process_due_work(session_factory)

    return run_named_job


@pytest.fixture
def delivery_context(settings, session_factory, adapters):
    return DeliveryContext(settings, session_factory, adapters)


@pytest.fixture
def send_deliveries(delivery_context, run_job):
    async def send_due_pushes_and_emails():
        await create_push_dispatcher(delivery_context).drain_queue()
        await run_job("enqueue_alert_emails")
        await create_email_dispatcher(delivery_context).drain_queue()

    return send_due_pushes_and_emails


@pytest.fixture
def request_code(factory, adapters, send_deliveries):
    async def request_emailed_code(email="member@example.org", **fields):
        body = {"email": email, **fields}
        await factory.send_request("POST", "/auth/request-code", None, json=body)
        await send_deliveries()
        codes = map(extract_sign_in_code, reversed(adapters.email_sender.emails))
        return next(filter(None, codes))

    return request_emailed_code


@pytest.fixture
def sign_in(factory, request_code):
    async def verify_emailed_code(email):
        body = {"email": email, "code": await request_code(email)}
        return await factory.send_request("POST", "/auth/verify", None, json=body)

    return verify_emailed_code


@pytest.fixture
async def community(factory):
    return await factory.create_community()


@pytest.fixture
def organizer(community):
    return community.organizer


@pytest.fixture
async def member(factory, community):
    return await factory.create_member(community, name="María Ortiz")


@pytest.fixture
async def moderator(factory, community):
    return await factory.create_member(community, name="Luc Martin", role="moderator")


@pytest.fixture
async def non_member(factory):
    return await factory.create_account("Nadia Haddad")
