from unittest.mock import AsyncMock

import pytest

from convoca.adapters.errors import DeliveryError
from convoca.adapters.push import GatewayPushSender, PlatformDisabledError, UnregisteredTokenError
from dev.database import build_database_url
from tests.support.smtp_relay import run_smtp_relay


@pytest.fixture(autouse=True)
async def relay(settings, monkeypatch):
    async with run_smtp_relay() as relay:
        variables = {
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "PUBLIC_URL": "https://convoca.example",
            "MIN_FREE_DISK_MB": "0",
            "PUSH_GATEWAY_URL": "https://push.invalid",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(relay.port),
            "SMTP_SECURITY": "none",
            "SMTP_FROM_ADDRESS": "Convoca <convoca@example.org>",
        }
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        yield relay


@pytest.fixture
def accept_default_log(monkeypatch):
    # Only a superuser can change PostgreSQL's log settings.
    monkeypatch.setattr("convoca.operations.checks.REQUIRED_LOG_SETTINGS", {})


@pytest.fixture(autouse=True)
def send_push(monkeypatch):
    send_mock = AsyncMock(side_effect=UnregisteredTokenError("BadDeviceToken"))
    monkeypatch.setattr(GatewayPushSender, "send", send_mock)
    return send_mock


@pytest.mark.usefixtures("accept_default_log")
async def test_working_installation_passes_and_sends_a_test_email(run_cli, relay, capsys):
    await run_cli("check", "--email", "operator@example.org")

    assert [line.split()[0] for line in capsys.readouterr().out.splitlines()] == ["ok"] * 7
    assert relay.envelopes[0].rcpt_tos == ["operator@example.org"]


@pytest.mark.usefixtures("accept_default_log")
async def test_gateway_may_serve_one_platform(run_cli, send_push, capsys):
    send_push.side_effect = [PlatformDisabledError(), UnregisteredTokenError()]

    await run_cli("check")

    assert "Push gateway: enabled for android\n" in capsys.readouterr().out


@pytest.fixture
def run_failing_check(run_cli, capsys):
    async def run_and_read_output():
        with pytest.raises(SystemExit, match=r"^Failed checks"):
            await run_cli("check")
        return capsys.readouterr().out

    return run_and_read_output


async def test_missing_database_is_reported(run_failing_check, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", build_database_url("convoca_test_missing"))

    assert 'database "convoca_test_missing" does not exist' in await run_failing_check()


async def test_default_database_log_is_reported(run_failing_check, settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)

    assert "SET log_error_verbosity = terse;" in await run_failing_check()


async def test_pending_migration_is_reported(run_failing_check, monkeypatch):
    monkeypatch.setattr("alembic.script.ScriptDirectory.get_current_head", lambda _: "9999")

    assert "expected 9999; run `alembic upgrade head`" in await run_failing_check()


async def test_full_disk_is_reported(run_failing_check, monkeypatch):
    monkeypatch.setenv("MIN_FREE_DISK_MB", "999999999999")

    assert "below MIN_FREE_DISK_MB=999999999999" in await run_failing_check()


async def test_lost_ballot_key_is_reported(anonymous_poll, adapters, run_failing_check):
    adapters.ballot_key_store.destroy_key(anonymous_poll["id"])

    assert f"no valid key for poll_id={anonymous_poll['id']}" in await run_failing_check()


async def test_reply_of_a_refusing_relay_is_reported(relay, run_failing_check):
    relay.rejects_messages = True

    assert "mailbox convoca@example.org is unavailable" in await run_failing_check()


async def test_wrong_push_credentials_are_reported(send_push, run_failing_check):
    send_push.side_effect = DeliveryError("InvalidProviderToken")

    assert "platform=ios: InvalidProviderToken" in await run_failing_check()
