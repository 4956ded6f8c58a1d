from datetime import timedelta

import pytest

from convoca.authorization.rate_limits import (
    CREATIONS_PER_USER,
    JOINS_PER_USER,
    POSTS_PER_USER,
    REPORTS_PER_USER,
    RSVP_CHANGES_PER_USER,
)
from convoca.core.clock import get_current_time
from convoca.models.auth import RateLimitCounter
from convoca.models.base import build_upsert
from tests.authorization.matrix import MATRIX_ROWS
from tests.authorization.scenario import Scenario, send_row_request

ROWS_BY_ROUTE = {str(row): row for row in MATRIX_ROWS}


async def set_attempt_count(factory, limit, account, attempt_count):
    await factory.execute_statement(
        build_upsert(
            RateLimitCounter,
            key_hash=limit.hash_key(account.id),
            attempt_count=attempt_count,
            expires_at=get_current_time() + timedelta(hours=1),
        )
    )


@pytest.mark.parametrize(
    ("route", "limit", "max_attempts"),
    [
        ("POST /communities", CREATIONS_PER_USER, 600),
        ("POST /communities/{community_id}/sub-communities", CREATIONS_PER_USER, 600),
        ("POST /communities/{community_id}/announcements", CREATIONS_PER_USER, 600),
        ("POST /communities/{community_id}/polls", CREATIONS_PER_USER, 600),
        ("POST /communities/{community_id}/threads", CREATIONS_PER_USER, 600),
        ("POST /communities/{community_id}/events", CREATIONS_PER_USER, 600),
        ("POST /communities/{community_id}/directories", CREATIONS_PER_USER, 600),
        ("POST /files", CREATIONS_PER_USER, 600),
        ("POST /threads/{thread_id}/posts", POSTS_PER_USER, 120),
        ("PATCH /posts/{post_id}", POSTS_PER_USER, 120),
        ("POST /reports", REPORTS_PER_USER, 60),
        ("POST /invites/{code}/accept", JOINS_PER_USER, 30),
    ],
)
async def test_write_is_rejected_after_the_last_allowed_attempt(
    client, factory, community, organizer, route, limit, max_attempts
):
    row = ROWS_BY_ROUTE[route]
    requests = [await Scenario(factory, community, organizer).build_request(row) for _ in range(2)]
    await set_attempt_count(factory, limit, organizer, max_attempts - 1)

    allowed_response, rejected_response = [
        await send_row_request(client, row, request, organizer) for request in requests
    ]

    assert allowed_response.is_success
    assert rejected_response.status_code == 429
    assert rejected_response.json()["code"] == "rate_limited"


async def test_rsvp_change_is_rejected_after_the_last_allowed_attempt(
    client, factory, community, member
):
    event = await factory.create_event(community)
    await set_attempt_count(factory, RSVP_CHANGES_PER_USER, member, 59)
    await factory.set_rsvp(event, member, "going")
    await factory.set_rsvp(event, member, "maybe")

    response = await client.put(f"/events/{event['id']}/rsvp", json={"answer": "no"}, auth=member)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_limit_of_one_user_does_not_affect_another(client, factory, organizer, member):
    await set_attempt_count(factory, CREATIONS_PER_USER, organizer, 600)

    response = await client.post("/communities", json={"name": "Oak Co-op"}, auth=member)

    assert response.status_code == 201
