"""Production settings and wiring. No test here starts a server or opens a connection."""

import os
import resource
from unittest.mock import Mock, patch

import httpx
import pytest

from convoca.adapters.push import DisabledPushSender, GatewayPushSender
from convoca.core.logs import LOG_CONFIG
from convoca.main import main
from convoca.worker import create_production_app


@pytest.fixture(autouse=True)
def environment(monkeypatch, tmp_path):
    variables = {
        "DATABASE_URL": "postgresql://convoca@database.invalid/convoca",
        "SECRET_KEY": "test-only-key-0123456789-abcdefghijklm",
        "PUBLIC_URL": "https://convoca.example",
        "FILE_STORAGE_DIRECTORY": str(tmp_path / "files"),
        "BALLOT_KEY_DIRECTORY": str(tmp_path / "ballot-keys"),
        "SMTP_HOST": "smtp.invalid",
        "SMTP_FROM_ADDRESS": "Convoca <convoca@example.org>",
    }
    # The working directory changes so that a developer's .env file is not read.
    monkeypatch.chdir(tmp_path)
    with patch.dict(os.environ, variables, clear=True):
        yield os.environ


@pytest.fixture(autouse=True)
def run_server(monkeypatch):
    run_mock = Mock()
    monkeypatch.setattr("uvicorn.run", run_mock)
    return run_mock


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "DATABASE_URL", "PUBLIC_URL", "BALLOT_KEY_DIRECTORY", "SMTP_HOST"]
)
def test_startup_names_a_missing_variable(environment, name):
    del environment[name]

    with pytest.raises(SystemExit, match=f"^{name}: Field required$"):
        main()


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("SECRET_KEY", "0123456789abcdefghij", "SECRET_KEY.* at least 32 random characters"),
        ("SECRET_KEY", "changeme" * 8, "SECRET_KEY.* at least 32 random characters"),
        ("PUBLIC_URL", "http://convoca.example", "PUBLIC_URL.* must start with https://"),
        ("PUSH_GATEWAY_URL", "http://push.invalid", "PUSH_GATEWAY_URL.* must start with https://"),
        ("BALLOT_KEY_DIRECTORY", "files/keys", "must not contain BALLOT_KEY_DIRECTORY"),
        ("SMTP_SECURITY", "none", "SMTP_SECURITY.* remote SMTP_HOST=smtp.invalid"),
        ("SMTP_FROM_ADDRESS", "Convoca", "SMTP_FROM_ADDRESS"),
        ("SMTP_FROM_ADDRESS", "Tenants Union, Inc. <a@example.org>", "SMTP_FROM_ADDRESS.* quotes"),
        ("SMTP_FROM_ADDRESS", "Convoca a@example.org", "SMTP_FROM_ADDRESS.* one address"),
        ("SMTP_USERNAME", "convoca", "SMTP_PASSWORD.* together with SMTP_USERNAME"),
        ("DATABASE_URL", "postgresql://convoca:a/b@db.invalid/convoca", "DATABASE_URL.* %2F"),
        ("DATABASE_URL", "postgresql://convoca:1/b@db.invalid/convoca", "DATABASE_URL.* %2F"),
        ("DATABASE_URL", "postgresql://convoca:a#b@db.invalid/convoca", "DATABASE_URL.* %23"),
        ("DATABASE_URL", "postgresql://convoca:a@b@db.invalid/convoca", "DATABASE_URL.* %40"),
        ("FILE_STORAGE_DIRECTORY", "/dev/null/files", "FILE_STORAGE_DIRECTORY.* can write to"),
        ("COMMUNITY_CREATORS", "dana", "COMMUNITY_CREATORS.* not a valid email address"),
    ],
)
def test_startup_is_refused_with_an_invalid_setting(environment, name, value, expected_message):
    environment[name] = value

    with pytest.raises(SystemExit, match=expected_message):
        main()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SMTP_FROM_ADDRESS", '"Tenants Union, Inc." <a@example.org>'),
        ("SMTP_FROM_ADDRESS", "Asociación St. Luis <a@example.org>"),
        ("SMTP_FROM_ADDRESS", "a@example.org"),
        ("DATABASE_URL", "postgresql://convoca:a%2F%23%40@[::1]:5432/convoca?sslmode=verify-full"),
        ("DATABASE_URL", "postgres:///convoca?host=/run/postgresql"),
    ],
)
def test_valid_setting_is_accepted(environment, run_server, name, value):
    environment[name] = value

    main()

    run_server.assert_called_once()


def test_soft_limit_of_open_files_is_raised_to_the_hard_limit():
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (1024, hard_limit))

    main()

    assert resource.getrlimit(resource.RLIMIT_NOFILE) == (hard_limit, hard_limit)


def test_startup_error_omits_the_rejected_secret(environment):
    environment["SECRET_KEY"] = "hunter2"

    with pytest.raises(SystemExit) as exit_info:
        main()

    assert "hunter2" not in str(exit_info.value)


@pytest.mark.parametrize("host", ["localhost", "127.0.0.1", "::1"])
def test_plain_smtp_is_allowed_for_a_loopback_host(environment, run_server, host):
    environment.update(SMTP_HOST=host, SMTP_SECURITY="none")

    main()

    run_server.assert_called_once()


def test_server_runs_without_an_access_log(run_server):
    main()

    assert run_server.call_args.kwargs["access_log"] is False


def test_server_uses_the_redacting_log_configuration(run_server):
    main()

    assert run_server.call_args.kwargs["log_config"] is LOG_CONFIG


async def test_production_app_has_no_dev_route():
    transport = httpx.ASGITransport(app=create_production_app())

    async with httpx.AsyncClient(transport=transport, base_url="https://convoca.example") as client:
        response = await client.get("/dev/sign-in-code")

    assert response.json() == {"code": "not_found", "detail": "Not Found"}


def test_missing_push_gateway_is_logged_and_disables_push(caplog):
    app = create_production_app()

    assert isinstance(app.state.adapters.push_sender, DisabledPushSender)
    assert caplog.messages == ["PUSH_GATEWAY_URL is not set, so push notifications are off"]


@pytest.mark.parametrize("url", ["https://push.invalid", "http://localhost:8088", "http://[::1]"])
def test_https_or_loopback_push_gateway_enables_push(environment, url):
    environment["PUSH_GATEWAY_URL"] = url

    app = create_production_app()

    assert isinstance(app.state.adapters.push_sender, GatewayPushSender)


def test_trusted_proxies_are_read_from_the_env_file(tmp_path, run_server):
    (tmp_path / ".env").write_text("FORWARDED_ALLOW_IPS=192.0.2.7")

    main()

    assert run_server.call_args.kwargs["forwarded_allow_ips"] == "192.0.2.7"


def test_server_uses_the_event_loop_that_accepts_connections_in_batches(run_server):
    main()

    assert run_server.call_args.kwargs["loop"] == "asyncio"
