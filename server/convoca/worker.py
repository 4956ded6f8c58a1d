"""Builds the application of one production worker."""

import gc
import logging

from fastapi import FastAPI

from convoca.adapters.ballot_key_store import DiskBallotKeyStore
from convoca.adapters.container import Adapters
from convoca.adapters.email import SmtpEmailSender
from convoca.adapters.file_storage import DiskFileStorage
from convoca.adapters.push import DisabledPushSender, GatewayPushSender, PushSender
from convoca.application import create_app
from convoca.core.settings import ProductionSettings, SmtpSettings

logger = logging.getLogger(__name__)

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
