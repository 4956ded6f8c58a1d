import asyncio

import pytest
from sqlalchemy import select

from convoca.models.auth import SignInCode


async def test_first_sign_in_creates_an_account_without_a_display_name(
    client, request_code, verify_code
):
    code = await request_code(locale="fr")

    token = (await verify_code(code)).json()["token"]

    profile = (await client.get("/me", headers={"Authorization": f"Bearer {token}"})).json()
    assert profile["email"] == "member@example.org"
    assert profile["displayName"] is None
    assert profile["locale"] == "fr"


@pytest.mark.parametrize("typed_email", ["Member@Example.org ", "\u200fmember@example.org\u200e"])
async def test_spellings_of_one_address_sign_in_to_one_account(
    factory, request_code, verify_code, typed_email
):
    account = await factory.create_account(email="member@example.org")
    code = await request_code(typed_email)

    response = await verify_code(code, "member@example.org")

    assert response.json()["user"]["id"] == account.id


@pytest.mark.parametrize(
    ("typed_code", "expected_status"),
    [("04561298", 200), ("٠٤٥٦١٢٩٨", 200), ("۰۴۵۶۱۲۹۸", 200), ("0456 1298", 200), ("4561298", 401)],
)
async def test_code_is_normalized_and_keeps_its_leading_zero(
    monkeypatch, request_code, verify_code, typed_code, expected_status
):
    monkeypatch.setattr("secrets.randbelow", lambda _: 4561298)
    await request_code()

    response = await verify_code(typed_code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
async def test_code_expires_after_ten_minutes(
    clock, request_code, verify_code, age_minutes, expected_status
):
    code = await request_code()
    clock.advance_time(minutes=age_minutes)

    response = await verify_code(code)

    assert response.status_code == expected_status


async def test_code_works_once_among_concurrent_requests(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_is_locked_by_five_concurrent_failures(
    request_code, verify_code, failure_count, expected_status
):
    code = await request_code()
    await asyncio.gather(*(verify_code("wrong") for _ in range(failure_count)))

    response = await verify_code(code)

    assert response.status_code == expected_status


async def test_new_code_works_after_the_previous_one_was_locked(request_code, verify_code):
    await request_code()
    await asyncio.gather(*(verify_code("wrong") for _ in range(5)))

    response = await verify_code(await request_code())

    assert response.status_code == 200


async def test_earlier_code_stays_valid_after_a_resend(request_code, verify_code):
    earlier_code = await request_code()
    await request_code()

    assert (await verify_code(earlier_code)).status_code == 200


async def test_resend_does_not_extend_an_earlier_code(clock, request_code, verify_code):
    earlier_code = await request_code()
    clock.advance_time(minutes=9)
    await request_code()
    clock.advance_time(minutes=1)

    assert (await verify_code(earlier_code)).status_code == 401


async def test_sign_in_consumes_every_code_of_the_address(request_code, verify_code):
    earlier_code = await request_code()
    await verify_code(await request_code())

    assert (await verify_code(earlier_code)).status_code == 401


async def test_codes_share_one_attempt_limit(request_code, verify_code):
    codes = []
    for failure_count in (3, 2):
        codes.append(await request_code())
        await asyncio.gather(*(verify_code("wrong") for _ in range(failure_count)))

    assert [(await verify_code(code)).status_code for code in codes] == [401, 401]


async def test_resend_does_not_unlock_an_earlier_code(request_code, verify_code):
    locked_code = await request_code()
    await asyncio.gather(*(verify_code("wrong") for _ in range(5)))
    await request_code()

    assert (await verify_code(locked_code)).status_code == 401


async def test_code_is_rejected_for_another_address(request_code, verify_code):
    await request_code("organizer@example.org")
    code = await request_code("member@example.org")

    response = await verify_code(code, "organizer@example.org")

    assert response.json()["code"] == "invalid_code"


async def test_rejection_does_not_reveal_whether_a_code_was_requested(request_code, verify_code):
    await request_code("member@example.org")

    requested_response = await verify_code("wrong", "member@example.org")
    unrequested_response = await verify_code("wrong", "unknown@example.org")

    assert requested_response.status_code == unrequested_response.status_code == 401
    assert requested_response.json() == unrequested_response.json()


async def test_only_the_hash_of_a_code_is_stored(factory, request_code):
    code = await request_code()

    row = (await factory.execute_statement(select(SignInCode.__table__))).one()

    assert row.code_hash.startswith("$pbkdf2-sha256$")
    assert code not in str(tuple(row))
