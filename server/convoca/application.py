import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from convoca.adapters.container import Adapters
from convoca.announcements.router import router as announcements_router
from convoca.auth.router import router as auth_router
from convoca.communities.router import router as communities_router
from convoca.core.database import create_engine, create_session_factory
from convoca.core.error_handlers import ErrorResponse, add_error_handlers
from convoca.core.health import router as health_router
from convoca.core.middleware import BodyLimitErrorMiddleware, PrivacyHeadersMiddleware
from convoca.core.server_info import router as server_info_router
from convoca.core.settings import Settings
from convoca.core.transaction_queue import TransactionQueue
from convoca.dashboard.router import router as dashboard_router
from convoca.delivery.dispatcher import run_dispatcher
from convoca.delivery.handlers import DeliveryContext
from convoca.discussions.router import router as discussions_router
from convoca.dispatchers import create_email_dispatcher, create_push_dispatcher
from convoca.events.attendance_router import router as attendance_router
from convoca.events.ical_router import router as ical_router
from convoca.events.router import router as events_router
from convoca.files.router import router as files_router
from convoca.images.router import router as images_router
from convoca.meetings.agenda_router import router as agenda_router
from convoca.meetings.attendance_router import router as meeting_attendance_router
from convoca.meetings.minutes_router import router as minutes_router
from convoca.meetings.router import router as meetings_router
from convoca.memberships.roster_router import router as roster_accounts_router
from convoca.memberships.router import router as memberships_router
from convoca.moderation.router import router as moderation_router
from convoca.notifications.router import router as notifications_router
from convoca.pages.router import router as pages_router
from convoca.pins.router import router as pins_router
from convoca.polls.live_results import LiveResultsCache
from convoca.polls.paper.router import router as paper_ballots_router
from convoca.polls.record.router import router as poll_record_router
from convoca.polls.router import router as polls_router
from convoca.privacy.router import router as privacy_router
from convoca.realtime.hub import Hub
from convoca.realtime.listener import run_listener
from convoca.realtime.router import router as realtime_router
from convoca.rendering.html import FONT_DIRECTORY
from convoca.roster.imports.router import router as roster_imports_router
from convoca.roster.router import router as roster_router
from convoca.scheduler import run_scheduler
from convoca.search.router import router as search_router
from convoca.socket_messages import define_message_builders, webhooks
from convoca.texts.router import router as texts_router
from convoca.users.router import router as users_router

MAX_JSON_BODY_BYTES = 256 * 1024
ROUTERS = [
    health_router,
    server_info_router,
    auth_router,
    users_router,
    communities_router,
    memberships_router,
    roster_router,
    roster_imports_router,
    roster_accounts_router,
    announcements_router,
    polls_router,
    poll_record_router,
    paper_ballots_router,
    discussions_router,
    events_router,
    attendance_router,
    ical_router,
    meetings_router,
    agenda_router,
    meeting_attendance_router,
    minutes_router,
    files_router,
    images_router,
    pins_router,
    moderation_router,
    notifications_router,
    dashboard_router,
    search_router,
    texts_router,
    privacy_router,
    realtime_router,
    # Last, because /links/{content_type}/{content_id} also matches the links of other routers.
    pages_router,
]


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    listener = asyncio.create_task(
        run_listener(state.settings.database_url, state.session_factory, state.hub)
    )
    try:
        async with (
            aclosing(state.adapters.push_sender),
            run_scheduler(state.session_factory, state.adapters),
            run_dispatcher(state.email_dispatcher, state.transaction_queue),
            run_dispatcher(state.push_dispatcher, state.transaction_queue),
        ):
            yield
    finally:
        listener.cancel()
        await asyncio.wait([listener])
        await state.engine.dispose()


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(
        title="Convoca",
        version="0.1.0",
        lifespan=run_background_tasks,
        responses={"default": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        webhooks=webhooks,
        # The documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.engine = create_engine(settings)
    app.state.session_factory = create_session_factory(app.state.engine)
    delivery_context = DeliveryContext(settings, app.state.session_factory, adapters)
    app.state.email_dispatcher = create_email_dispatcher(delivery_context)
    app.state.push_dispatcher = create_push_dispatcher(delivery_context)
    app.state.transaction_queue = TransactionQueue(settings.database_pool_size)
    app.state.live_results_cache = LiveResultsCache(adapters.ballot_key_store)
    app.state.hub = Hub(define_message_builders(app.state.live_results_cache))

    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(PrivacyHeadersMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        # A limit on the application itself would be enforced outside the middleware.
        app.include_router(router, max_body_size=MAX_JSON_BODY_BYTES)
    app.mount("/fonts", StaticFiles(directory=FONT_DIRECTORY))
    return app
