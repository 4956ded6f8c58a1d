import pytest


@pytest.fixture(autouse=True)
async def hide_announcement(factory, community, announcement, moderator):
    await factory.moderate_target(community, "hide", "announcement", announcement["id"], moderator)


async def test_member_does_not_see_it_in_the_list(factory, list_path, member):
    assert await factory.list_items(list_path, member) == []


async def test_moderator_sees_it_marked_as_hidden(factory, list_path, moderator):
    items = await factory.list_items(list_path, moderator)

    assert [item["status"] for item in items] == ["hidden"]


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PUT", "/seen"), ("PUT", "/acknowledgement")]
)
async def test_member_cannot_reach_it_by_id(client, path, member, method, suffix):
    response = await client.request(method, path + suffix, auth=member)

    assert response.status_code == 404


async def test_edit_is_rejected(client, path, organizer):
    response = await client.put(path, json={"title": "Harmless", "body": "Text"}, auth=organizer)

    assert (response.status_code, response.json()["code"]) == (409, "content_unavailable")


async def test_reminder_is_rejected(client, path, organizer):
    response = await client.post(f"{path}/reminder", auth=organizer)

    assert response.status_code == 409
    assert response.json()["code"] == "content_unavailable"


async def test_reminder_is_not_offered(factory, path, organizer):
    assert (await factory.get_json(path, organizer))["canRemind"] is False
