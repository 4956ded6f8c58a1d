import pytest


async def test_report_notifies_the_staff_and_not_the_author(
    moderation, factory, post_target, organizer, member, moderator
):
    await moderation.create_reports(post_target, 1)

    assert await factory.list_notification_kinds(organizer) == ["report_filed", "thread_created"]
    assert await factory.list_notification_kinds(moderator) == ["report_filed"]
    assert await factory.list_notification_kinds(member) == []


async def test_moderator_is_not_notified_of_their_own_report(
    moderation, factory, post_target, moderator
):
    await factory.create_report(moderation.community, moderator, *post_target)

    assert await factory.list_notification_kinds(moderator) == []


async def test_report_in_a_sub_community_notifies_the_moderator_of_its_parent(
    factory, building, organizer, member, moderator
):
    await factory.create_report(building, organizer, "user", member.id)

    (notification,) = await factory.list_items("/notifications", moderator)

    assert (notification["kind"], notification["refId"]) == ("report_filed", building.id)


async def test_automatic_hide_notifies_the_moderators_and_the_author(
    moderation, factory, post_target, member, moderator
):
    await moderation.create_automatic_hide(post_target)

    assert (await factory.list_notification_kinds(moderator))[0] == "content_auto_hidden"
    assert await factory.list_notification_kinds(member) == ["content_hidden"]


@pytest.mark.parametrize(
    ("report_count", "expected_kinds"), [(1, []), (3, ["content_restored", "content_hidden"])]
)
async def test_dismissal_notifies_the_author_only_if_it_restores(
    moderation, factory, post_target, member, moderator, report_count, expected_kinds
):
    await moderation.create_reports(post_target, report_count)

    await moderation.create_action(moderator, "dismiss", post_target)

    assert await factory.list_notification_kinds(member) == expected_kinds


@pytest.mark.parametrize(
    ("action", "expected_kinds"),
    [
        ("hide", ["content_restored", "content_hidden"]),
        ("mute", ["member_unmuted", "member_muted"]),
    ],
)
async def test_action_and_its_reversal_notify_the_author(
    moderation, factory, post_target, member, moderator, action, expected_kinds
):
    action_id = await moderation.create_action(moderator, action, post_target)

    await moderation.send_reversal(moderator, action_id)

    notifications = await factory.list_items("/notifications", member)
    assert [notification["kind"] for notification in notifications] == expected_kinds
    assert {notification["refId"] for notification in notifications} == {action_id}


async def test_decision_notifies_a_user_who_turned_moderation_off(
    moderation, factory, community, post_target, member, moderator
):
    path = f"/communities/{community.id}/notification-preferences/moderation"
    await factory.send_request("PUT", path, member, json={"channel": "off"})

    await moderation.create_action(moderator, "mute", post_target)

    assert await factory.list_notification_kinds(member) == ["member_muted"]


async def test_appeal_notifies_the_organizer(
    moderation, factory, post_target, organizer, member, moderator
):
    action_id = await moderation.create_action(moderator, "hide", post_target)

    await moderation.send_appeal(member, action_id)

    assert await factory.list_notification_kinds(organizer) == ["appeal_filed", "thread_created"]


@pytest.mark.parametrize(
    ("status", "expected_kind"), [("upheld", "appeal_upheld"), ("reversed", "appeal_reversed")]
)
async def test_appeal_decision_notifies_the_appellant(
    moderation, factory, post_target, organizer, member, moderator, status, expected_kind
):
    action_id = await moderation.create_action(moderator, "hide", post_target)
    await moderation.send_appeal(member, action_id)

    await moderation.send_decision(organizer, action_id, status)

    assert await factory.list_notification_kinds(member) == [expected_kind, "content_hidden"]


@pytest.fixture
async def dismissed_deleted_post(client, moderation, post_target, member, moderator):
    await moderation.create_automatic_hide(post_target)
    await client.delete(f"/posts/{post_target[1]}", auth=member)
    await moderation.create_action(moderator, "dismiss", post_target)


async def test_dismissal_of_a_deleted_post_announces_no_restoration(
    factory, dismissed_deleted_post, member
):
    assert await factory.list_notification_kinds(member) == ["content_hidden"]


async def test_dismissal_of_a_deleted_post_records_no_restoration(
    moderation, dismissed_deleted_post
):
    assert [action["action"] for action in await moderation.list_history()] == ["dismiss", "hide"]
