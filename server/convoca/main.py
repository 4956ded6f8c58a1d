"""Production entry point: `python -m convoca.main`."""

import gc
import logging
import resource

import uvicorn
from fastapi import FastAPI

from convoca.adapters.ballot_key_store import DiskBallotKeyStore
from convoca.adapters.container import Adapters
from convoca.adapters.email import SmtpEmailSender
from convoca.adapters.file_storage import DiskFileStorage
from convoca.adapters.push import DisabledPushSender, GatewayPushSender, PushSender
from convoca.application import create_app
from convoca.core.logs import LOG_CONFIG
from convoca.core.settings import (
    ListenSettings,
    ProductionSettings,
    SmtpSettings,
    exit_on_invalid_settings,
)

logger = logging.getLogger(__name__)

MAX_SOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 15
# uvicorn replaces a worker that does not answer in time, also one that is still starting.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 30
# At Python's default, concurrent requests cause a full collection every few seconds.
GC_ALLOCATION_THRESHOLD = 20_000


def create_push_sender(settings: ProductionSettings) -> PushSender:
    if settings.push_gateway_url is None:
        logger.warning("PUSH_GATEWAY_URL is not set, so push notifications are off")
        return DisabledPushSender()
    return GatewayPushSender(
        gateway_url=str(settings.push_gateway_url), ios_bundle_id=settings.push_ios_bundle_id
    )


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    adapters = Adapters(
        email_sender=SmtpEmailSender(SmtpSettings()),
        push_sender=create_push_sender(settings),
        file_storage=DiskFileStorage(
            settings.file_storage_directory, min_free_bytes=settings.min_free_disk_mb * 1024**2
        ),
        ballot_key_store=DiskBallotKeyStore(settings.ballot_key_directory),
    )
    app = create_app(settings, adapters)
    # Otherwise each full garbage collection stalls all requests to scan the start-up objects.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def raise_open_file_limit() -> None:
    """Each connection uses a file descriptor, and systemd's default soft limit is 1,024."""
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (hard_limit, hard_limit))


def main() -> None:
    # Validated before any worker starts, because uvicorn restarts a worker that fails.
    exit_on_invalid_settings(ListenSettings, ProductionSettings, SmtpSettings)
    raise_open_file_limit()

    listen_settings = ListenSettings()
    uvicorn.run(
        "convoca.main:create_production_app",
        factory=True,
        host=listen_settings.host,
        port=listen_settings.port,
        workers=listen_settings.worker_count,
        forwarded_allow_ips=listen_settings.forwarded_allow_ips,
        # uvloop accepts one connection per iteration, so under load they time out in the backlog.
        loop="asyncio",
        # Request lines hold sign-in codes, invite codes and calendar tokens.
        access_log=False,
        log_config=LOG_CONFIG,
        log_level="warning",
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


if __name__ == "__main__":
    main()
