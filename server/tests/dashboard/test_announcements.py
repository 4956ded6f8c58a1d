import pytest


@pytest.fixture
async def announcements(factory, community, member):
    return [
        await factory.create_announcement(community, title="Required"),
        await factory.create_announcement(community, title="Optional", requiresAck=False),
    ]


async def test_unacknowledged_come_first_and_then_the_newest(
    factory, community, member, announcements, list_titles
):
    await factory.create_announcement(community, title="New required")
    await factory.create_announcement(community, title="New optional", requiresAck=False)

    titles = await list_titles("announcements", member)

    assert titles == ["New required", "Required", "New optional", "Optional"]


async def test_seeing_removes_only_those_that_need_no_acknowledgement(
    client, member, announcements, list_titles
):
    for announcement in announcements:
        await client.put(f"/announcements/{announcement['id']}/seen", auth=member)

    assert await list_titles("announcements", member) == ["Required"]


async def test_acknowledging_removes_the_announcement(client, member, announcements, list_titles):
    await client.put(f"/announcements/{announcements[0]['id']}/acknowledgement", auth=member)

    assert await list_titles("announcements", member) == ["Optional"]


async def test_author_sees_only_the_one_that_needs_acknowledgement(
    organizer, announcements, list_titles
):
    assert await list_titles("announcements", organizer) == ["Required"]


async def test_later_member_sees_only_the_one_that_needs_acknowledgement(
    factory, community, announcements, list_titles
):
    later_member = await factory.create_member(community)

    assert await list_titles("announcements", later_member) == ["Required"]


async def test_reset_brings_an_acknowledged_announcement_back(
    client, organizer, member, announcements, list_titles
):
    path = f"/announcements/{announcements[0]['id']}"
    await client.put(f"{path}/acknowledgement", auth=member)
    body = {"title": "Changed", "body": "Text", "requiresAck": True, "resetAcknowledgements": True}

    await client.put(path, json=body, auth=organizer)

    assert await list_titles("announcements", member) == ["Changed", "Optional"]


async def test_hidden_announcement_is_absent(
    factory, community, member, moderator, announcements, list_titles
):
    hidden_id = announcements[0]["id"]

    await factory.moderate_target(community, "hide", "announcement", hidden_id, moderator)

    assert await list_titles("announcements", member) == ["Optional"]


@pytest.fixture
async def backlog(factory, community, member, monkeypatch):
    """Three unacknowledged announcements, with a limit of one."""
    monkeypatch.setattr("convoca.dashboard.service.TASK_SECTION_LIMIT", 1)
    return [await factory.create_announcement(community, title="Old") for _ in range(3)]


async def test_announcements_beyond_the_limit_are_counted(factory, member, backlog):
    assert (await factory.get_json("/dashboard", member))["unlistedTaskCount"] == 2


async def test_backlog_does_not_displace_new_announcements(
    factory, community, backlog, list_titles
):
    later_member = await factory.create_member(community)

    await factory.create_announcement(community, title="Optional", requiresAck=False)
    await factory.create_announcement(community, title="Required")

    assert await list_titles("announcements", later_member) == ["Required", "Optional", "Old"]


async def test_announcements_from_before_joining_are_marked_and_counted(
    factory, community, backlog
):
    dashboard = await factory.get_json("/dashboard", await factory.create_member(community))

    assert dashboard["earlierAnnouncementIds"] == [backlog[2]["id"]]
    assert (dashboard["earlierAnnouncementCount"], dashboard["unlistedTaskCount"]) == (3, 0)
