import asyncio
import socket
from dataclasses import dataclass, field, replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from convoca.adapters.email import Email, EmailDeliveryError, SmtpEmailSender
from convoca.core.settings import SmtpSettings

EMAIL = Email(recipient="member@example.org", subject="Subject", body="Body")


@dataclass
class RecordingSmtpServer:
    port: int = 0
    rejects_messages: bool = False
    envelopes: list = field(default_factory=list)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (named by aiosmtpd)
        if self.rejects_messages:
            return f"451 mailbox {envelope.rcpt_tos[0]} is unavailable"
        self.envelopes.append(envelope)
        return "250 OK"


def create_sender(port, security="none"):
    return SmtpEmailSender(
        SmtpSettings(
            host="127.0.0.1",
            port=port,
            security=security,
            username=None,
            password=None,
            from_address="Convoca <convoca@example.org>",
        )
    )


@pytest.fixture
async def smtp_server():
    handler = RecordingSmtpServer()
    listener = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    )
    handler.port = listener.sockets[0].getsockname()[1]
    async with listener:
        yield handler


@pytest.fixture
def smtp_client(app, adapters, client, monkeypatch, smtp_server):
    """A client of an application that sends the code 04561298 through `smtp_server`."""
    app.state.adapters = replace(adapters, email_sender=create_sender(smtp_server.port))
    monkeypatch.setattr("secrets.randbelow", lambda _: 4561298)
    monkeypatch.setattr("convoca.auth.sign_in_email.ATTEMPT_DELAYS_SECONDS", [0, 0])
    return client


async def test_sign_in_code_is_delivered_over_smtp(smtp_client, smtp_server):
    body = {"email": "member@example.org", "locale": "ar"}

    await smtp_client.post("/auth/request-code", json=body)

    [envelope] = smtp_server.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert envelope.mail_from == "convoca@example.org"
    assert envelope.rcpt_tos == ["member@example.org"]
    assert message["Subject"] == "رمز الدخول إلى Convoca"
    assert "04561298" in message.get_content().splitlines()


async def test_rejected_delivery_is_logged_without_the_address_or_code(
    caplog, smtp_client, smtp_server
):
    smtp_server.rejects_messages = True

    await smtp_client.post("/auth/request-code", json={"email": "member@example.org"})

    assert caplog.messages == [
        "Sign-in e-mail attempt 1 failed: SMTPDataError",
        "Sign-in e-mail attempt 2 failed: SMTPDataError",
    ]


async def test_internationalized_domain_is_delivered_without_smtputf8(smtp_server):
    email = replace(EMAIL, recipient="member@réunion.example")

    await create_sender(smtp_server.port).send(email)

    assert smtp_server.envelopes[0].rcpt_tos == ["member@xn--runion-bva.example"]


async def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    with pytest.raises(EmailDeliveryError):
        await create_sender(smtp_server.port, security="starttls").send(EMAIL)

    assert smtp_server.envelopes == []


async def test_refused_connection_raises_a_delivery_error():
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        sender = create_sender(non_listening_socket.getsockname()[1])

        with pytest.raises(EmailDeliveryError, match=r"^SMTPConnectError$"):
            await sender.send(EMAIL)
