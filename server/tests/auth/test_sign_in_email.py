import re
from unittest.mock import AsyncMock

import pytest

from convoca.adapters.email import EmailDeliveryError
from convoca.auth import sign_in_email


def extract_link(email):
    return re.search(r"^https://convoca\.example/\S+$", email.body, re.MULTILINE)[0]


@pytest.mark.parametrize(
    ("locale", "expected_word"),
    [("en", "sign-in"), ("es", "código"), ("ar", "رمز"), ("fr", "connexion"), ("ru", "код")],
)
async def test_email_is_in_the_requested_language(adapters, request_code, locale, expected_word):
    await request_code(locale=locale)

    [email] = adapters.email_sender.emails
    assert expected_word in email.subject.lower()
    assert expected_word in email.body.lower()


async def test_email_defaults_to_the_language_of_the_account(adapters, factory, request_code):
    account = await factory.create_account(locale="fr")

    await request_code(account.email)

    assert adapters.email_sender.emails[0].subject == "Votre code de connexion Convoca"


async def test_link_redirects_to_the_app_with_the_address_and_code(adapters, client, request_code):
    code = await request_code("member+union@example.org")

    response = await client.get(extract_link(adapters.email_sender.emails[0]))

    assert response.status_code == 302
    assert response.headers["location"] == (
        f"convoca://sign-in?email=member%2Bunion%40example.org&code={code}"
    )


async def test_fetching_the_link_does_not_consume_the_code(
    adapters, client, request_code, verify_code
):
    code = await request_code()
    await client.get(extract_link(adapters.email_sender.emails[0]))

    response = await verify_code(code)

    assert response.status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_attempt_count"), [(0, 1), (2, 3), (9, 4)])
async def test_delivery_is_retried_until_it_succeeds_or_attempts_run_out(
    adapters, client, monkeypatch, failure_count, expected_attempt_count
):
    zero_delays = [0 for _ in sign_in_email.ATTEMPT_DELAYS_SECONDS]
    monkeypatch.setattr(sign_in_email, "ATTEMPT_DELAYS_SECONDS", zero_delays)
    failures = [EmailDeliveryError("SMTPConnectError")] * failure_count
    adapters.email_sender.send = AsyncMock(side_effect=[*failures, None])

    response = await client.post("/auth/request-code", json={"email": "member@example.org"})

    assert response.status_code == 200
    assert adapters.email_sender.send.await_count == expected_attempt_count
