"""Production entry point: `python -m convoca.main`.

It does not import the application, which would add seconds to each restart.
"""

import resource

import uvicorn

from convoca.core.logs import LOG_CONFIG
from convoca.core.settings import (
    ListenSettings,
    ProductionSettings,
    SmtpSettings,
    exit_on_invalid_settings,
)

MAX_SOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 15
# uvicorn replaces a worker that does not answer in time, also one that is still starting.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 30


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
        "convoca.worker:create_production_app",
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
