"""A moderator's hide replaces the automatic hide of the same target."""

import pytest


@pytest.fixture
async def automatic_id(moderation, post_target):
    return await moderation.create_automatic_hide(post_target)


async def test_only_the_moderators_hide_can_be_appealed(
    factory, moderation, automatic_id, post_target, moderator, member
):
    await moderation.create_action(moderator, "hide", post_target)

    actions = await factory.list_items("/me/moderation-actions", member)

    assert [action["canAppeal"] for action in actions] == [True, False]


async def test_only_the_moderators_hide_can_be_reversed(
    moderation, automatic_id, post_target, moderator
):
    await moderation.create_action(moderator, "hide", post_target)

    actions = await moderation.list_history(moderator)

    assert [action["canReverse"] for action in actions] == [True, False]


async def test_pending_appeal_moves_to_the_moderators_hide(
    moderation, automatic_id, post_target, moderator, member
):
    await moderation.send_appeal(member, automatic_id)

    hide_id = await moderation.create_action(moderator, "hide", post_target)

    assert [action["id"] for action in await moderation.list_items("appeals")] == [hide_id]


async def test_one_reversal_restores_the_content(
    moderation, automatic_id, post_target, moderator, get_post
):
    hide_id = await moderation.create_action(moderator, "hide", post_target)

    await moderation.send_reversal(moderator, hide_id)

    assert (await get_post())["status"] == "visible"


async def test_mute_confirms_the_hide_against_a_later_dismissal(
    moderation, automatic_id, post_target, moderator, get_post
):
    await moderation.create_action(moderator, "mute", post_target)
    await moderation.create_reports(post_target, 1)

    await moderation.create_action(moderator, "dismiss", post_target)

    assert (await get_post())["status"] == "hidden"


async def test_queue_says_that_a_dismissal_restores_an_automatic_hide(moderation, automatic_id):
    (item,) = await moderation.list_items("reports")

    assert item["dismissalRestoresTarget"] is True


async def test_queue_says_that_a_dismissal_keeps_a_confirmed_hide(
    moderation, automatic_id, post_target, moderator
):
    await moderation.create_action(moderator, "hide", post_target)
    await moderation.create_reports(post_target, 1)

    (item,) = await moderation.list_items("reports")

    assert item["dismissalRestoresTarget"] is False


async def test_appeal_of_the_replaced_hide_applies_to_the_moderators_hide(
    moderation, automatic_id, post_target, moderator, member
):
    hide_id = await moderation.create_action(moderator, "hide", post_target)

    await moderation.send_appeal(member, automatic_id)

    assert [action["id"] for action in await moderation.list_items("appeals")] == [hide_id]


async def test_replaced_hide_is_listed_with_the_moderators_hide(
    factory, moderation, automatic_id, post_target, moderator, member
):
    hide_id = await moderation.create_action(moderator, "hide", post_target)

    actions = await factory.list_items("/me/moderation-actions", member, refId=automatic_id)

    assert [action["id"] for action in actions] == [hide_id, automatic_id]
