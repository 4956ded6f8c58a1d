"""Sends the valid request of every writing matrix row to an archived sub-community."""

import pytest
from sqlalchemy import update

from convoca.authorization.archives import ROUTES_ALLOWED_IN_ARCHIVE
from convoca.core.clock import get_current_time
from convoca.models.communities import Community
from tests.authorization.matrix import MATRIX_ROWS
from tests.authorization.scenario import Scenario, send_row_request

ACCOUNT_RESOURCES = {"auth", "me", "invites", "links", "notifications"}


def writes_to_sub_community(row):
    is_outside_sub_community = (
        row.path.split("/")[1] in ACCOUNT_RESOURCES
        or row.path in ("/communities", "/recurrence-preview")
        or row.path.startswith("/roster-entries")
        or "root_id" in row.path_value_names.values()
    )
    is_allowed = row.method == "GET" or str(row) in ROUTES_ALLOWED_IN_ARCHIVE
    return not is_outside_sub_community and not is_allowed


def get_authorized_caller(row):
    return "organizer" if row.expected_statuses["organizer"] < 400 else "member"


@pytest.fixture
def send_to_archive(client, factory, community):
    async def send_request(row):
        sub_community = await factory.create_sub_community(community)
        member = await factory.create_member(sub_community)
        request = await Scenario(factory, sub_community, member).build_request(row)
        # The archive route would refuse the rows that need an open poll.
        await factory.execute_statement(
            update(Community)
            .where(Community.parent_id.is_not(None))
            .values(archived_at=get_current_time())
        )
        accounts = {"organizer": community.organizer, "member": member}
        return await send_row_request(client, row, request, accounts[get_authorized_caller(row)])

    return send_request


def test_every_allowed_route_exists():
    assert ROUTES_ALLOWED_IN_ARCHIVE - {str(row) for row in MATRIX_ROWS} == set()


@pytest.mark.parametrize(
    "row", [row for row in MATRIX_ROWS if writes_to_sub_community(row)], ids=str
)
async def test_archive_refuses_a_writing_route(send_to_archive, row):
    response = await send_to_archive(row)

    assert response.status_code == 409
    assert response.json()["code"] == "community_archived"


@pytest.mark.parametrize(
    "row", [row for row in MATRIX_ROWS if str(row) in ROUTES_ALLOWED_IN_ARCHIVE], ids=str
)
async def test_archive_serves_an_allowed_route(send_to_archive, row):
    response = await send_to_archive(row)

    assert response.status_code == row.expected_statuses[get_authorized_caller(row)]
