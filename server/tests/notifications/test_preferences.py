import pytest


async def set_channel(factory, community, account, category, channel):
    path = f"/communities/{community.id}/notification-preferences/{category}"
    await factory.send_request("PUT", path, account, json={"channel": channel})


async def get_channels(factory, community, account):
    path = f"/communities/{community.id}/notification-preferences"
    return {item["category"]: item["channel"] for item in await factory.list_items(path, account)}


@pytest.fixture
async def nested_community(factory, community, member):
    building = await factory.create_sub_community(community)
    floor = await factory.create_sub_community(building, name="Floor 2")
    await factory.add_member(floor, member)
    return floor


async def test_default_channel_is_push_except_for_files(factory, community, member):
    assert await get_channels(factory, community, member) == {
        "announcements": "push",
        "polls": "push",
        "events": "push",
        "discussions": "push",
        "files": "inapp",
        "moderation": "push",
    }


async def test_upload_is_not_pushed_by_default(factory, community, member, dispatch_pushes):
    await factory.upload_file(community)

    assert await dispatch_pushes() == []


async def test_latest_preference_replaces_the_earlier_one(factory, community, member):
    await set_channel(factory, community, member, "polls", "off")

    await set_channel(factory, community, member, "polls", "inapp")

    assert (await get_channels(factory, community, member))["polls"] == "inapp"


@pytest.mark.parametrize(
    ("channel", "expected_kinds", "expected_tokens"),
    [("push", ["event_created"], ["phone"]), ("inapp", ["event_created"], []), ("off", [], [])],
)
async def test_channel_selects_the_notification_and_the_push(
    factory, community, member, dispatch_pushes, channel, expected_kinds, expected_tokens
):
    await set_channel(factory, community, member, "events", channel)

    await factory.create_event(community)

    assert await factory.list_notification_kinds(member) == expected_kinds
    assert await dispatch_pushes() == expected_tokens


async def test_preference_applies_to_one_user_community_and_category(
    factory, community, member, moderator
):
    other_community = await factory.create_community(member)
    await set_channel(factory, other_community, member, "events", "off")
    await set_channel(factory, community, moderator, "events", "off")
    await set_channel(factory, community, member, "polls", "off")

    await factory.create_event(community)

    assert await factory.list_notification_kinds(member) == ["event_created"]


async def test_sub_community_inherits_the_preference_of_its_root(
    factory, community, nested_community, member
):
    await set_channel(factory, community, member, "events", "off")

    await factory.create_event(nested_community)
    await factory.create_poll(nested_community)

    assert await factory.list_notification_kinds(member) == ["poll_opened"]
    assert (await get_channels(factory, nested_community, member))["events"] == "off"


async def test_preference_set_in_a_sub_community_is_stored_on_its_root(
    factory, community, nested_community, member
):
    await set_channel(factory, nested_community, member, "events", "off")

    assert (await get_channels(factory, community, member))["events"] == "off"


async def test_decision_about_the_user_reaches_the_inbox_when_moderation_is_off(
    factory, community, member, moderator, dispatch_pushes
):
    await set_channel(factory, community, member, "moderation", "off")
    await factory.create_report(community, moderator, "user", member.id)

    await factory.moderate_target(community, "mute", "user", member.id)

    assert await factory.list_notification_kinds(member) == ["member_muted"]
    assert await dispatch_pushes() == []


async def test_report_skips_a_moderator_whose_moderation_channel_is_off(
    factory, community, organizer, member, moderator
):
    await set_channel(factory, community, moderator, "moderation", "off")
    reporter = await factory.create_member(community)

    await factory.create_report(community, reporter, "user", member.id)

    assert await factory.list_notification_kinds(moderator) == []
    assert await factory.list_notification_kinds(organizer) == ["report_filed"]


async def test_join_request_reaches_an_organizer_whose_moderation_channel_is_off(
    factory, non_member
):
    community = await factory.create_community(requiresApproval=True)
    await set_channel(factory, community, community.organizer, "moderation", "off")

    await factory.add_member(community, non_member)

    assert await factory.list_notification_kinds(community.organizer) == ["join_requested"]
