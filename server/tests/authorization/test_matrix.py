import pytest
from fastapi.routing import iter_route_contexts

from tests.authorization.matrix import CALLERS, MATRIX_ROWS
from tests.authorization.scenario import Scenario, send_row_request


@pytest.fixture
async def scenario(factory, community):
    sub_community = await factory.create_sub_community(community)
    return Scenario(factory, sub_community, await factory.create_member(sub_community))


@pytest.fixture
async def accounts(factory, scenario):
    revoked_account = await factory.create_member(scenario.community)
    await factory.send_request("POST", "/auth/sign-out", revoked_account)
    return {
        "anonymous": None,
        "revoked": revoked_account,
        "non_member": (await factory.create_community(name="Oak Co-op")).organizer,
        "parent_member": await factory.create_member(scenario.root),
        "parent_organizer": await factory.create_member(scenario.root, role="organizer"),
        "member": scenario.member,
        "moderator": await factory.create_member(scenario.community, role="moderator"),
        "organizer": scenario.community.organizer,
    }


def test_matrix_has_a_row_for_every_route_in_the_openapi_document(shared_app):
    routes = {
        f"{method.upper()} {path}"
        for path, operations in shared_app.openapi()["paths"].items()
        for method in operations
    }

    assert {str(row) for row in MATRIX_ROWS} == routes


def test_only_the_socket_and_static_content_are_outside_the_openapi_document(shared_app):
    paths = {route.path for route in iter_route_contexts(shared_app.routes)}

    assert paths - set(shared_app.openapi()["paths"]) == {"/fonts", "/openapi.json", "/socket"}


@pytest.mark.parametrize("row", MATRIX_ROWS, ids=str)
async def test_route_returns_the_expected_status_to_each_caller(client, scenario, accounts, row):
    statuses = {}

    for caller in CALLERS:
        request = await scenario.build_request(row)
        response = await send_row_request(client, row, request, accounts[caller])
        statuses[caller] = response.status_code
        if response.is_success and row.method != "GET":
            # The write may have closed or deleted its target, so the next caller gets a new one.
            scenario.values.clear()

    assert statuses == row.expected_statuses
