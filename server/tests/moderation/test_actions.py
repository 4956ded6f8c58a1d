import asyncio

import pytest


@pytest.mark.parametrize("action", ["dismiss", "hide", "mute"])
async def test_action_removes_the_item_from_the_queue(moderation, post_target, moderator, action):
    await moderation.create_reports(post_target, 1)

    await moderation.create_action(moderator, action, post_target)

    assert await moderation.list_items("reports") == []


@pytest.mark.parametrize("action", ["dismiss", "hide", "mute"])
async def test_action_that_two_moderators_take_at_once_applies_once(
    moderation, post_target, organizer, moderator, action
):
    await moderation.create_reports(post_target, 1)

    responses = await asyncio.gather(
        moderation.send_action(organizer, action, post_target),
        moderation.send_action(moderator, action, post_target),
    )

    assert [item.json()["code"] for item in responses if item.is_error] == ["already_handled"]
    assert len(await moderation.list_history()) == 1


async def test_target_of_another_community_cannot_be_hidden(
    moderation, factory, create_target, organizer
):
    target = await create_target(await factory.create_community())

    response = await moderation.send_action(organizer, "hide", target)

    assert response.status_code == 404


async def test_dismissal_restores_an_automatically_hidden_post(
    moderation, post_target, get_post, moderator
):
    await moderation.create_automatic_hide(post_target)

    await moderation.create_action(moderator, "dismiss", post_target)

    assert (await get_post())["body"] == "Their number is 555-0142."


@pytest.mark.parametrize(("new_count", "expected_status"), [(2, "visible"), (3, "hidden")])
async def test_only_new_reports_count_after_a_dismissal(
    moderation, post_target, get_post, moderator, new_count, expected_status
):
    await moderation.create_automatic_hide(post_target)
    await moderation.create_action(moderator, "dismiss", post_target)

    await moderation.create_reports(post_target, new_count)

    assert (await get_post())["status"] == expected_status


async def test_dismissal_does_not_restore_a_post_that_a_moderator_hid(
    moderation, post_target, get_post, moderator
):
    await moderation.create_action(moderator, "hide", post_target)
    await moderation.create_reports(post_target, 1)

    await moderation.create_action(moderator, "dismiss", post_target)

    assert (await get_post())["status"] == "hidden"


async def test_reversal_restores_each_target_type(moderation, community, create_target, moderator):
    action_id = await moderation.create_action(moderator, "hide", await create_target(community))

    await moderation.send_reversal(moderator, action_id)

    restore, _ = await moderation.list_history()
    assert (restore["action"], restore["target"]["isHidden"]) == ("restore", False)


async def test_reversal_also_ends_the_automatic_hide(moderation, post_target, moderator):
    await moderation.create_automatic_hide(post_target)
    action_id = await moderation.create_action(moderator, "hide", post_target)

    await moderation.send_reversal(moderator, action_id)

    assert [action["canReverse"] for action in await moderation.list_history()] == [False] * 3


async def test_action_cannot_be_reversed_twice(moderation, post_target, moderator):
    action_id = await moderation.create_action(moderator, "hide", post_target)
    await moderation.send_reversal(moderator, action_id)

    response = await moderation.send_reversal(moderator, action_id)

    assert (response.status_code, response.json()["code"]) == (409, "already_handled")


async def test_reversal_does_not_restore_a_deleted_post(
    client, moderation, post_target, get_post, member, moderator
):
    action_id = await moderation.create_action(moderator, "hide", post_target)
    await client.delete(f"/posts/{post_target[1]}", auth=member)

    response = await moderation.send_reversal(moderator, action_id)

    assert (response.status_code, (await get_post())["status"]) == (204, "deleted")


@pytest.mark.parametrize(
    ("action", "expected_status"), [("dismiss", 204), ("mute", 204), ("hide", 409)]
)
async def test_deleted_post_allows_every_action_but_hide(
    client, moderation, post_target, member, moderator, action, expected_status
):
    await moderation.create_reports(post_target, 1)
    await client.delete(f"/posts/{post_target[1]}", auth=member)

    response = await moderation.send_action(moderator, action, post_target)

    assert response.status_code == expected_status


async def test_restoring_a_post_keeps_the_hide_of_a_user_with_the_same_id(
    moderation, factory, thread_id, member, moderator
):
    await factory.create_post(thread_id, member, id=member.id)
    await moderation.create_action(moderator, "hide", ("user", member.id))
    post_hide_id = await moderation.create_action(moderator, "hide", ("post", member.id))

    await moderation.send_reversal(moderator, post_hide_id)

    *_, user_hide = await moderation.list_history()
    assert user_hide["reversedAt"] is None


async def test_file_that_reuses_the_id_of_a_deleted_hidden_file_can_be_hidden(
    client, moderation, factory, community, organizer, member, moderator
):
    file_id = (await factory.upload_file(community))["id"]
    await moderation.create_action(moderator, "hide", ("file", file_id))
    await factory.send_request("DELETE", f"/files/{file_id}", organizer)
    await factory.upload_file(community, id=file_id)

    await moderation.send_action(moderator, "hide", ("file", file_id))

    assert (await client.get(f"/files/{file_id}", auth=member)).status_code == 404
