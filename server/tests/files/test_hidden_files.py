import pytest


@pytest.fixture
async def hidden_file(factory, community, uploader, member):
    file = await factory.upload_file(community, uploader, directoryPath="/Board")
    await factory.moderate_target(community, "hide", "file", file["id"])
    return file


@pytest.fixture
async def building(factory, community):
    return await factory.create_sub_community(community)


@pytest.fixture
async def reported_building_file(factory, building):
    file = await factory.upload_file(building)
    await factory.create_report(building, await factory.create_member(building), "file", file["id"])
    return file


@pytest.fixture
def decide_report(factory, building, reported_building_file, moderator):
    async def create_action(action):
        """Decide the report of `reported_building_file`, and return the action's id."""
        await factory.moderate_target(building, action, "file", reported_building_file["id"])
        path = f"/communities/{building.id}/moderation-actions"
        return (await factory.list_items(path, moderator))[0]["id"]

    return create_action


@pytest.mark.parametrize("path_suffix", ["", "/metadata"])
async def test_member_cannot_read_a_hidden_file(client, hidden_file, member, path_suffix):
    response = await client.get(f"/files/{hidden_file['id']}{path_suffix}", auth=member)

    assert response.status_code == 404


@pytest.mark.usefixtures("hidden_file")
async def test_hidden_file_leaves_every_list(factory, list_file_names, member):
    assert await list_file_names("/Board", viewer=member) == []
    assert (await factory.get_json("/dashboard", member))["files"] == []
    assert await factory.list_notification_kinds(member) == []


@pytest.mark.parametrize("role", ["uploader", "moderator"])
async def test_uploader_and_moderator_still_see_a_hidden_file(
    client, list_file_names, hidden_file, uploader, moderator, role
):
    viewer = {"uploader": uploader, "moderator": moderator}[role]

    response = await client.get(f"/files/{hidden_file['id']}", auth=viewer)

    assert response.content == b"%PDF-1.7"
    assert await list_file_names("/Board", viewer=viewer) == ["Minutes.pdf"]


@pytest.mark.parametrize(
    ("role", "expected_count"), [("member", 0), ("uploader", 1), ("organizer", 1)]
)
@pytest.mark.usefixtures("hidden_file")
async def test_directory_counts_a_hidden_file_for_those_who_see_it(
    factory, community, member, uploader, organizer, role, expected_count
):
    viewer = {"member": member, "uploader": uploader, "organizer": organizer}[role]

    store = await factory.get_json(f"/communities/{community.id}/file-store", viewer)

    assert store["directories"][0]["fileCount"] == expected_count


async def test_deleting_a_directory_that_looks_empty_moves_its_hidden_file_to_the_parent(
    client, factory, list_file_names, get_file_store, community, uploader, member
):
    path = f"/communities/{community.id}/directories"
    await client.post(path, json={"path": "/Board"}, auth=member)
    await factory.upload_file(community, uploader)
    file = await factory.upload_file(community, uploader, directoryPath="/Board")
    await factory.moderate_target(community, "hide", "file", file["id"])
    (directory,) = (await get_file_store())["directories"]

    response = await client.delete(f"/directories/{directory['id']}", auth=member)

    assert response.status_code == 204
    assert await list_file_names() == ["Minutes.pdf", "Minutes (2).pdf"]


async def test_hidden_file_cannot_be_renamed(client, hidden_file, uploader):
    response = await client.patch(
        f"/files/{hidden_file['id']}", json={"name": "Agenda.pdf"}, auth=uploader
    )

    assert response.status_code == 409
    assert response.json()["code"] == "content_unavailable"


async def test_parent_moderator_can_download_a_reported_file(
    client, reported_building_file, moderator
):
    response = await client.get(f"/files/{reported_building_file['id']}", auth=moderator)

    assert response.status_code == 200


async def test_parent_moderator_loses_access_when_the_report_is_dismissed(
    client, factory, building, reported_building_file, moderator
):
    file_id = reported_building_file["id"]
    await factory.moderate_target(building, "dismiss", "file", file_id, moderator)

    response = await client.get(f"/files/{file_id}", auth=moderator)

    assert response.status_code == 404


@pytest.mark.parametrize("action", ["hide", "mute"])
async def test_parent_moderator_keeps_access_while_the_decision_is_reversible(
    client, reported_building_file, decide_report, moderator, action
):
    await decide_report(action)

    response = await client.get(f"/files/{reported_building_file['id']}", auth=moderator)

    assert response.status_code == 200


async def test_parent_moderator_loses_access_when_the_hide_is_reversed(
    client, factory, reported_building_file, decide_report, moderator
):
    action_id = await decide_report("hide")
    await factory.send_request("POST", f"/moderation-actions/{action_id}/reverse", moderator)

    response = await client.get(f"/files/{reported_building_file['id']}", auth=moderator)

    assert response.status_code == 404


async def test_parent_moderator_loses_access_when_the_mute_expires(
    clock, client, reported_building_file, decide_report, moderator
):
    await decide_report("mute")
    clock.advance_time(days=30)

    response = await client.get(f"/files/{reported_building_file['id']}", auth=moderator)

    assert response.status_code == 404


async def test_parent_moderator_can_download_a_file_hidden_without_a_report(
    client, factory, building, moderator
):
    file = await factory.upload_file(building)
    building_moderator = await factory.create_member(building, role="moderator")
    await factory.moderate_target(building, "hide", "file", file["id"], building_moderator)

    response = await client.get(f"/files/{file['id']}", auth=moderator)

    assert response.status_code == 200


async def test_report_of_a_post_with_the_same_id_gives_no_access_to_a_file(
    client, factory, community, building, member, moderator
):
    file = await factory.upload_file(building)
    thread = await factory.create_thread(community)
    await factory.create_post(thread["id"], member, id=file["id"])
    await factory.create_report(community, moderator, "post", file["id"])

    response = await client.get(f"/files/{file['id']}", auth=moderator)

    assert response.status_code == 404
