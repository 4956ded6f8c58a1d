import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult, LoginPassword

from convoca.adapters.email import Email
from convoca.adapters.errors import DeliveryError
from tests.support.smtp_relay import run_smtp_relay

EMAIL = Email(recipient="member@example.org", subject="Subject", body="Body")
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem "
    "-subj /CN=relay -addext subjectAltName=IP:127.0.0.1"
)


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == LoginPassword(b"convoca", b"p@ss/word"), handled=False)


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture
async def relay(certificate_directory, monkeypatch):
    """A relay that requires STARTTLS and a login, and whose certificate the client trusts."""
    certificate_path = certificate_directory / "certificate.pem"
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path, certificate_directory / "key.pem")
    async with run_smtp_relay(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate_login,
    ) as relay:
        yield relay


async def test_email_is_delivered_after_starttls_and_login(relay):
    await relay.create_sender("starttls", "convoca", "p@ss/word").send(EMAIL)

    assert relay.envelopes[0].rcpt_tos == ["member@example.org"]


async def test_wrong_password_raises_a_delivery_error(relay):
    with pytest.raises(DeliveryError, match=r"^SMTPAuthenticationError$"):
        await relay.create_sender("starttls", "convoca", "wrong").send(EMAIL)


async def test_untrusted_certificate_is_refused(relay, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(DeliveryError) as error_info:
        await relay.create_sender("starttls", "convoca", "p@ss/word").send(EMAIL)

    assert "CERTIFICATE_VERIFY_FAILED" in str(error_info.value.__cause__)
