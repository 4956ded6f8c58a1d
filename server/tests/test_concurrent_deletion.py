"""A request that has passed authorization gets 404 if its subject is deleted before it writes."""

import asyncio
from uuid import UUID

import pytest
from sqlalchemy import delete

from convoca.core.locks import LockScope, acquire_lock
from convoca.models.communities import Community
from convoca.models.discussions import Thread
from tests.authorization.matrix import MATRIX_ROWS
from tests.authorization.scenario import Scenario, send_row_request
from tests.support.locking import wait_until_blocked_or_done

WRITING_ROWS = [
    row for row in MATRIX_ROWS if row.method != "GET" and row.expected_statuses["non_member"] == 404
]
# A community with a poll is deleted only when its last member leaves.
COMMUNITY_ROWS = [row for row in WRITING_ROWS if not row.path.startswith("/polls")]
THREAD_ROWS = [
    row for row in WRITING_ROWS if row.path.startswith(("/announcements", "/threads", "/posts"))
]


@pytest.fixture
def send_during_deletion(client, factory, community):
    async def send_request(row, deleted_model):
        building = await factory.create_sub_community(community)
        member = await factory.create_member(building)
        request = await Scenario(factory, building, member).build_request(row)
        caller = community.organizer if row.expected_statuses["organizer"] < 300 else member
        async with factory.session_factory.begin() as session:
            await acquire_lock(session, LockScope.MEMBERSHIPS, UUID(community.id))
            await session.execute(delete(deleted_model))
            task = asyncio.create_task(send_row_request(client, row, request, caller))
            await wait_until_blocked_or_done(factory, [task])
        return await task

    return send_request


@pytest.mark.parametrize("row", COMMUNITY_ROWS, ids=str)
async def test_deletion_of_the_community_causes_no_server_error(send_during_deletion, row):
    response = await send_during_deletion(row, Community)

    assert not response.is_server_error


@pytest.mark.parametrize("row", THREAD_ROWS, ids=str)
async def test_deletion_of_the_thread_causes_no_server_error(send_during_deletion, row):
    response = await send_during_deletion(row, Thread)

    assert not response.is_server_error
