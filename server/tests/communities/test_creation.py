import pytest

from convoca.core.locks import LockScope
from tests.support.locking import send_queued_requests

COMMUNITY_ID = "7b0e3c52-4f0a-4a55-9c6d-1f2e3d4c5b6a"
BODY = {"id": COMMUNITY_ID, "name": "Oak Co-op"}


async def test_creator_is_the_organizer_and_only_member(client, non_member):
    response = await client.post("/communities", json=BODY, auth=non_member)

    assert response.status_code == 201
    assert (response.json()["role"], response.json()["memberCount"]) == ("organizer", 1)


async def test_creation_returns_the_stored_community(client, factory, non_member):
    body = BODY | {"description": "Twelve flats", "language": "fr"}

    response = await client.post("/communities", json=body, auth=non_member)

    stored = await factory.get_json(f"/communities/{COMMUNITY_ID}", non_member)
    assert response.json() == stored
    assert {name: stored[name] for name in body} == body


@pytest.mark.parametrize("setting", ["requiresApproval", "membersCanUpload", "calendarFeedEnabled"])
async def test_setting_is_off_by_default(client, non_member, setting):
    response = await client.post("/communities", json=BODY, auth=non_member)

    assert response.json()[setting] is False


@pytest.mark.parametrize(
    ("name", "expected_name"), [("Elm", "Elm"), ("ж" * 60, "ж" * 60), (" Elm \n St ", "Elm St")]
)
async def test_valid_name_is_stored_on_one_line(client, non_member, name, expected_name):
    response = await client.post("/communities", json={"name": name}, auth=non_member)

    assert response.json()["name"] == expected_name


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "  ab  "},
        {"name": "x" * 61},
        {"name": "Elm\x00St"},
        {"description": "x" * 1001},
        {"language": "de"},
    ],
)
async def test_invalid_field_is_rejected(client, non_member, fields):
    response = await client.post("/communities", json=BODY | fields, auth=non_member)

    assert response.status_code == 422


async def test_repeated_request_returns_the_first_community(client, factory, non_member):
    first_response = await client.post("/communities", json=BODY, auth=non_member)

    second_response = await client.post("/communities", json=BODY, auth=non_member)

    assert second_response.json() == first_response.json()
    assert len(await factory.list_items("/communities", non_member)) == 1


@pytest.mark.parametrize("path_template", ["/communities", "/communities/{}/sub-communities"])
async def test_retry_succeeds_while_the_first_request_is_in_progress(
    client, factory, community, organizer, path_template
):
    path = path_template.format(community.id)
    requests = [client.post(path, json=BODY, auth=organizer) for _ in range(2)]

    status_codes = await send_queued_requests(
        factory, COMMUNITY_ID, *requests, scope=LockScope.CLIENT_ID
    )

    assert status_codes == [201, 201]
    assert len(await factory.list_items("/communities", organizer)) == 2


async def test_id_of_another_users_community_is_rejected(client, community, member):
    response = await client.post("/communities", json=BODY | {"id": community.id}, auth=member)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


async def test_id_of_a_community_with_another_parent_is_rejected(
    client, factory, community, organizer
):
    await factory.create_community(organizer, **BODY)

    response = await client.post(
        f"/communities/{community.id}/sub-communities", json=BODY, auth=organizer
    )

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


async def test_repeated_request_is_rejected_after_the_creator_left(client, factory, non_member):
    community = await factory.create_community(non_member, **BODY)
    await factory.create_member(community, role="organizer")
    await factory.remove_member(community, non_member)

    response = await client.post("/communities", json=BODY, auth=non_member)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


async def test_repeated_request_hides_the_invite_code_after_the_creator_stepped_down(
    client, factory, non_member
):
    community = await factory.create_community(non_member, **BODY)
    await factory.create_member(community, role="organizer")
    await client.patch(
        f"/communities/{community.id}/members/{non_member.id}",
        json={"role": "member"},
        auth=non_member,
    )

    response = await client.post("/communities", json=BODY, auth=non_member)

    assert (response.json()["role"], response.json()["inviteCode"]) == ("member", None)
