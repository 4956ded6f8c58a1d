"""Each check returns a summary of what it found, or raises CommandError."""

import shutil
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import func, select

from convoca.adapters.ballot_key_store import DiskBallotKeyStore
from convoca.adapters.email import Email, SmtpEmailSender
from convoca.adapters.errors import DeliveryError
from convoca.adapters.push import (
    GatewayPushSender,
    PlatformDisabledError,
    PushPayload,
    PushSender,
    PushToken,
    UnregisteredTokenError,
)
from convoca.core.settings import ProductionSettings, SmtpSettings
from convoca.core.translations import PACKAGE_DIRECTORY
from convoca.models.notifications import DevicePlatform
from convoca.models.polls import Ballot
from convoca.operations.errors import CommandError
from convoca.operations.postgresql import open_session
from convoca.polls.ballot_keys import BallotKeyMissingError, get_key

# Well-formed, and registered to no device.
PROBE_TOKEN = "0" * 64
# With other values, PostgreSQL logs the row of a failed statement, or a statement's parameters.
REQUIRED_LOG_SETTINGS = {"log_error_verbosity": "terse", "log_parameter_max_length": "0"}


async def check_database(settings: ProductionSettings) -> str:
    async with open_session(settings) as session:
        version = await session.scalar(select(func.current_setting("server_version")))
        encoding = await session.scalar(select(func.current_setting("server_encoding")))
    if encoding != "UTF8":
        raise CommandError(f"DATABASE_URL: encoding={encoding}, expected UTF8")
    return f"PostgreSQL {version}"


async def check_database_log(settings: ProductionSettings) -> str:
    async with open_session(settings) as session:
        role = await session.scalar(select(func.quote_ident(func.current_user())))
        missing_statements = [
            f"ALTER ROLE {role} SET {name} = {value};"
            for name, value in REQUIRED_LOG_SETTINGS.items()
            if await session.scalar(select(func.current_setting(name))) != value
        ]
    if missing_statements:
        raise CommandError(
            f"can quote addresses and ballots; as a superuser, run {' '.join(missing_statements)}"
        )
    return "omits rows and parameters"


async def check_migrations(settings: ProductionSettings) -> str:
    config = Config(PACKAGE_DIRECTORY.parent / "alembic.ini")
    expected_revision = ScriptDirectory.from_config(config).get_current_head()
    async with open_session(settings) as session:
        connection = await session.connection()
        revision = await connection.run_sync(
            lambda sync_connection: MigrationContext.configure(
                sync_connection
            ).get_current_revision()
        )
    if revision != expected_revision:
        raise CommandError(
            f"revision={revision}, expected {expected_revision}; run `alembic upgrade head`"
        )
    return f"revision {revision}"


def probe_directory(directory: Path, *, needs_hard_links: bool) -> None:
    directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    with TemporaryDirectory(dir=directory) as probe_directory_name:
        probe_path = Path(probe_directory_name) / "probe"
        probe_path.write_bytes(b"probe")
        if needs_hard_links:
            probe_path.with_name("link").hardlink_to(probe_path)


async def check_directories(settings: ProductionSettings) -> str:
    try:
        probe_directory(settings.file_storage_directory, needs_hard_links=False)
        probe_directory(settings.ballot_key_directory, needs_hard_links=True)
    except OSError as error:
        raise CommandError(str(error)) from error
    free_megabytes = shutil.disk_usage(settings.file_storage_directory).free // 1024**2
    if free_megabytes < settings.min_free_disk_mb:
        raise CommandError(
            f"{free_megabytes} MB free, below MIN_FREE_DISK_MB={settings.min_free_disk_mb}, "
            "so uploads are refused"
        )
    return f"writable, {free_megabytes} MB free"


async def check_ballot_keys(settings: ProductionSettings) -> str:
    key_store = DiskBallotKeyStore(settings.ballot_key_directory)
    async with open_session(settings) as session:
        statement = select(Ballot.poll_id).where(Ballot.encrypted_answer.is_not(None)).distinct()
        poll_ids = list(await session.scalars(statement))
    try:
        for poll_id in poll_ids:
            await get_key(key_store, poll_id)
    except BallotKeyMissingError as error:
        raise CommandError(error.detail) from error
    return f"{len(poll_ids)} in use"


async def check_email(settings: SmtpSettings, recipient: str) -> str:
    email = Email(recipient, "Convoca test e-mail", "Your Convoca server can send e-mail.")
    try:
        await SmtpEmailSender(settings).send(email)
    except DeliveryError as error:
        raise CommandError(
            f"SMTP_HOST={settings.host} SMTP_PORT={settings.port} "
            f"SMTP_SECURITY={settings.security}: {error}: {error.__cause__}"
        ) from error
    return f"the relay accepted a test e-mail to {recipient}"


async def probe_platform(sender: PushSender, platform: DevicePlatform) -> bool:
    """Return whether `platform` is on. Only valid credentials get a verdict on the token."""
    try:
        await sender.send(PushToken(PROBE_TOKEN, platform), PushPayload("Test", {}))
    except UnregisteredTokenError:
        return True
    except PlatformDisabledError:
        return False
    except DeliveryError as error:
        raise CommandError(f"PUSH_GATEWAY_URL, platform={platform}: {error}") from error
    raise CommandError("the gateway accepted an unregistered token; set core.sync to true")


async def check_push_gateway(settings: ProductionSettings) -> str:
    if settings.push_gateway_url is None:
        return "PUSH_GATEWAY_URL is not set, so alerts go by e-mail"
    sender = GatewayPushSender(
        gateway_url=str(settings.push_gateway_url), ios_bundle_id=settings.push_ios_bundle_id
    )
    async with aclosing(sender):
        platforms = [
            platform for platform in DevicePlatform if await probe_platform(sender, platform)
        ]
    if not platforms:
        raise CommandError("every platform is off in the gateway")
    return f"enabled for {' and '.join(platforms)}"


async def run_checks(
    settings: ProductionSettings, smtp_settings: SmtpSettings, *, recipient: str
) -> None:
    checks: dict[str, Callable[[], Awaitable[str]]] = {
        "Database": partial(check_database, settings),
        "Database log": partial(check_database_log, settings),
        "Migrations": partial(check_migrations, settings),
        "Directories": partial(check_directories, settings),
        "Ballot keys": partial(check_ballot_keys, settings),
        "E-mail": partial(check_email, smtp_settings, recipient),
        "Push gateway": partial(check_push_gateway, settings),
    }
    failed_names = []
    for name, run_check in checks.items():
        try:
            print(f"ok      {name}: {await run_check()}")
        except CommandError as error:
            print(f"FAILED  {name}: {error}")
            failed_names.append(name)
    if failed_names:
        raise CommandError(f"Failed checks: {', '.join(failed_names)}")
