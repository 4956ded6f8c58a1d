import socket
from dataclasses import replace
from email import message_from_bytes, policy

import pytest

from convoca.adapters.email import Email
from convoca.adapters.errors import DeliveryError
from tests.support.smtp_relay import SmtpRelay, run_smtp_relay

EMAIL = Email(recipient="member@example.org", subject="Subject", body="Body")


@pytest.fixture
async def relay():
    async with run_smtp_relay() as relay:
        yield relay


@pytest.fixture
def adapters(adapters, relay):
    return replace(adapters, email_sender=relay.create_sender())


async def test_sign_in_code_is_delivered_over_smtp(client, relay, send_deliveries, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 4561298)
    await client.post("/auth/request-code", json={"email": "member@example.org", "locale": "ar"})

    await send_deliveries()

    [envelope] = relay.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert envelope.mail_from == "convoca@example.org"
    assert envelope.rcpt_tos == ["member@example.org"]
    assert message["Subject"] == "رمز الدخول إلى Convoca"
    assert "04561298" in message.get_content().splitlines()


async def test_rejected_delivery_is_logged_without_the_address_or_code(
    caplog, client, relay, send_deliveries
):
    relay.rejects_messages = True
    await client.post("/auth/request-code", json={"email": "member@example.org"})

    await send_deliveries()

    assert caplog.messages == ["Delivery of kind=sign_in_code, attempt 1 failed: SMTPDataError"]


async def test_long_unsubscribe_url_is_sent_in_unencoded_one_click_headers(relay):
    url = "https://convoca.example/links/unsubscribe/" + "a" * 65

    await relay.create_sender().send(replace(EMAIL, unsubscribe_url=url))

    lines = relay.envelopes[0].content.decode().splitlines()
    assert f"List-Unsubscribe: <{url}>" in lines
    assert "List-Unsubscribe-Post: List-Unsubscribe=One-Click" in lines


async def test_internationalized_domain_is_delivered_without_smtputf8(relay):
    await relay.create_sender().send(replace(EMAIL, recipient="member@réunion.example"))

    assert relay.envelopes[0].rcpt_tos == ["member@xn--runion-bva.example"]


async def test_starttls_does_not_fall_back_to_plain_text(relay):
    with pytest.raises(DeliveryError):
        await relay.create_sender(security="starttls").send(EMAIL)

    assert relay.envelopes == []


async def test_refused_connection_raises_a_delivery_error():
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        sender = SmtpRelay(port=non_listening_socket.getsockname()[1]).create_sender()

        with pytest.raises(DeliveryError, match=r"^SMTPConnectError$"):
            await sender.send(EMAIL)
