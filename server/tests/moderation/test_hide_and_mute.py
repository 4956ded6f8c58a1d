async def test_one_request_hides_for_the_reported_reason_and_mutes(
    moderation, post_target, moderator
):
    await moderation.create_reports(post_target, 1)

    await moderation.create_action(moderator, "hide_and_mute", post_target)

    actions = {(action["action"], action["reason"]) for action in await moderation.list_history()}
    assert actions == {("hide", "spam"), ("mute", None)}


async def test_requested_reason_overrides_the_reported_reason(moderation, post_target, moderator):
    await moderation.create_reports(post_target, 1)

    await moderation.create_action(moderator, "hide_and_mute", post_target, reason="abuse")

    reasons = {action["action"]: action["reason"] for action in await moderation.list_history()}
    assert reasons["hide"] == "abuse"


async def test_post_is_hidden_after_another_moderator_has_muted_the_author(
    moderation, post_target, organizer, moderator
):
    await moderation.create_reports(post_target, 1)
    await moderation.create_action(organizer, "mute", post_target)

    await moderation.create_action(moderator, "hide_and_mute", post_target)

    assert [action["action"] for action in await moderation.list_history()] == ["hide", "mute"]


async def test_author_is_muted_after_another_moderator_has_hidden_the_post(
    moderation, post_target, organizer, moderator
):
    await moderation.create_action(organizer, "hide", post_target)

    await moderation.create_action(moderator, "hide_and_mute", post_target)

    assert [action["action"] for action in await moderation.list_history()] == ["mute", "hide"]


async def test_author_is_muted_after_deleting_the_post(
    factory, moderation, post_target, moderator, member
):
    await moderation.create_reports(post_target, 1)
    await factory.send_request("DELETE", f"/posts/{post_target[1]}", member)

    await moderation.create_action(moderator, "hide_and_mute", post_target)

    assert [action["action"] for action in await moderation.list_history()] == ["mute"]


async def test_repeated_request_is_refused(moderation, post_target, moderator):
    await moderation.create_action(moderator, "hide_and_mute", post_target)

    response = await moderation.send_action(moderator, "hide_and_mute", post_target)

    assert response.json()["code"] == "already_handled"
