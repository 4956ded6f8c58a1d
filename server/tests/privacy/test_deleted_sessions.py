import asyncio

import pytest
from sqlalchemy import func, select

from convoca.core.locks import LockScope
from convoca.models.auth import DeletedAccountSession
from tests.support.locking import queue_requests


@pytest.mark.parametrize("path", ["/me", "/dashboard"])
async def test_token_of_an_erased_account_gets_account_deleted(
    client, run_job, member, request_deletion, path
):
    await request_deletion(member)
    await run_job("erase_users")

    response = await client.get(path, auth=member)

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [("PATCH", "/me", {"displayName": "María O."}), ("POST", "/communities", {"name": "Choir"})],
)
async def test_write_that_waits_for_the_deletion_gets_account_deleted(
    client, factory, community, member, request_deletion, method, path, body
):
    requests = [request_deletion(member), client.request(method, path, json=body, auth=member)]

    async with queue_requests(factory, LockScope.MEMBERSHIPS, community.id, requests) as tasks:
        responses = asyncio.gather(*tasks)

    _, write_response = await responses
    assert write_response.json()["code"] == "account_deleted"


async def test_token_of_a_signed_out_session_gets_unauthenticated(client, member):
    await client.post("/auth/sign-out", auth=member)

    response = await client.get("/me", auth=member)

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_session_id_of_a_deleted_account_is_erased_when_its_token_expires(
    session_factory, clock, run_job, member, request_deletion
):
    await request_deletion(member)

    clock.advance_time(days=181)
    await run_job("delete_expired_credentials")

    async with session_factory() as session:
        assert await session.scalar(select(func.count(DeletedAccountSession.id))) == 0
