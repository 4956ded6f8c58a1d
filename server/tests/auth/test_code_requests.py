import asyncio

import pytest
from sqlalchemy import select, update

from convoca.models.auth import RateLimitCounter
from convoca.models.users import User


async def post_code_request(client, email="member@example.org"):
    return await client.post("/auth/request-code", json={"email": email})


async def test_response_is_the_same_for_known_and_unknown_addresses(client, factory):
    account = await factory.create_account()

    known_response = await post_code_request(client, account.email)
    unknown_response = await post_code_request(client, "unknown@example.org")

    assert known_response.json() == unknown_response.json() == {"expiresInSeconds": 600}
    assert known_response.headers == unknown_response.headers


async def test_request_creates_no_account(factory, request_code):
    await request_code()

    assert (await factory.execute_statement(select(User.id))).all() == []


@pytest.mark.parametrize(
    "email",
    [
        "",
        "member",
        "member@example",
        "member@example.org, other@example.org",
        "member@example.org\r\nBcc: other@example.org",
        "=?utf-8?q?other?=@example.org",
        "=?utf-8?q?a=0d=0abcc=3a_other?=@example.org",
    ],
)
async def test_malformed_address_is_rejected_and_gets_no_email(
    client, adapters, send_deliveries, email
):
    response = await post_code_request(client, email)
    await send_deliveries()

    assert response.status_code == 422
    assert adapters.email_sender.emails == []


async def test_address_gets_five_codes_among_concurrent_requests(client, adapters, send_deliveries):
    emails = ["member@example.org", "MEMBER@example.org"] * 3

    responses = await asyncio.gather(*(post_code_request(client, email) for email in emails))
    await send_deliveries()

    assert sorted(response.status_code for response in responses) == [200] * 5 + [429]
    assert len(adapters.email_sender.emails) == 5


async def test_rate_limited_request_keeps_the_latest_code_valid(client, request_code, verify_code):
    codes = [await request_code() for _ in range(5)]
    await post_code_request(client)

    response = await verify_code(codes[-1])

    assert response.status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (15, 200)])
async def test_address_limit_resets_after_fifteen_minutes(
    clock, client, request_code, elapsed_minutes, expected_status
):
    for _ in range(5):
        await request_code()
    clock.advance_time(minutes=elapsed_minutes)

    response = await post_code_request(client)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("request_count", "expected_status"), [(2499, 200), (2500, 429)])
async def test_ip_address_limit_allows_five_codes_each_for_500_people(
    client, factory, request_code, request_count, expected_status
):
    await request_code("neighbor@example.org")
    await factory.execute_statement(update(RateLimitCounter).values(attempt_count=request_count))

    response = await post_code_request(client)

    assert response.status_code == expected_status
