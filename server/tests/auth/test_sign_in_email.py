import re
from unittest.mock import AsyncMock

import pytest

from convoca.adapters.errors import DeliveryError
from dev.fakes import extract_sign_in_code
from tests.support.database import find_tables_containing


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


async def test_link_holds_the_address_and_code_in_its_fragment(adapters, request_code):
    code = await request_code("member+union@example.org")

    assert extract_link(adapters.email_sender.emails[0]) == (
        f"https://convoca.example/links/sign-in#email=member%2Bunion%40example.org&code={code}"
    )


async def test_fetching_the_link_does_not_consume_the_code(
    adapters, client, request_code, verify_code
):
    code = await request_code()
    await client.get(extract_link(adapters.email_sender.emails[0]))

    response = await verify_code(code)

    assert response.status_code == 200


@pytest.fixture
async def failed_send(client, adapters, send_deliveries):
    """The mock of a relay that has refused one sign-in e-mail and accepts the next."""
    adapters.email_sender.send = AsyncMock(side_effect=[DeliveryError("SMTPConnectError"), None])
    await client.post("/auth/request-code", json={"email": "member@example.org"})
    await send_deliveries()
    return adapters.email_sender.send


async def test_retry_sends_a_working_code(failed_send, clock, send_deliveries, verify_code):
    clock.advance_time(seconds=1)
    await send_deliveries()

    response = await verify_code(extract_sign_in_code(*failed_send.await_args_list[1].args))

    assert response.status_code == 200


async def test_expired_request_is_not_retried(failed_send, clock, send_deliveries):
    clock.advance_time(minutes=10)

    await send_deliveries()

    assert failed_send.await_count == 1


async def test_queue_does_not_store_the_code(factory, failed_send):
    code = extract_sign_in_code(*failed_send.await_args.args)

    assert await find_tables_containing(factory, code) == set()


async def test_no_code_matches_before_the_first_attempt(client, verify_code):
    await client.post("/auth/request-code", json={"email": "member@example.org"})

    response = await verify_code("04561298")

    assert response.status_code == 401
