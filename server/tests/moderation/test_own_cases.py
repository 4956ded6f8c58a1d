import pytest


@pytest.mark.parametrize("role", ["moderator", "organizer"])
async def test_nobody_dismisses_a_report_about_themselves(moderation, factory, community, role):
    reported = await factory.create_member(community, role=role)
    await moderation.create_reports(("user", reported.id), 1)

    response = await moderation.send_action(reported, "dismiss", ("user", reported.id))

    assert (response.status_code, response.json()["code"]) == (409, "own_case")


async def test_moderator_does_not_learn_of_a_report_about_themselves(
    moderation, factory, moderator
):
    await moderation.create_reports(("user", moderator.id), 1)

    assert await moderation.list_items("reports", moderator) == []
    assert await factory.list_notification_kinds(moderator) == []


async def test_case_of_a_deleted_post_remains_an_own_case(
    client, moderation, factory, thread_id, moderator
):
    post = await factory.create_post(thread_id, moderator)
    await moderation.create_reports(("post", post["id"]), 1)
    await client.delete(f"/posts/{post['id']}", auth=moderator)

    response = await moderation.send_action(moderator, "dismiss", ("post", post["id"]))

    assert (response.status_code, response.json()["code"]) == (409, "own_case")


async def test_moderator_cannot_end_their_own_mute(moderation, organizer, moderator):
    action_id = await moderation.create_action(organizer, "mute", ("user", moderator.id))

    response = await moderation.send_reversal(moderator, action_id)

    assert (response.status_code, response.json()["code"]) == (409, "own_case")


async def test_moderator_cannot_decide_their_own_appeal(moderation, organizer, moderator):
    action_id = await moderation.create_action(organizer, "mute", ("user", moderator.id))
    await moderation.send_appeal(moderator, action_id)

    response = await moderation.send_decision(moderator, action_id, "reversed")

    assert (response.status_code, response.json()["code"]) == (409, "own_case")


async def test_only_organizer_of_a_sub_community_is_not_a_sole_organizer(
    client, factory, building, member
):
    reported = await factory.create_member(building, role="organizer")
    await factory.create_report(building, member, "user", reported.id)
    target = {"communityId": building.id, "targetType": "user", "targetId": reported.id}

    response = await client.post(
        "/moderation-actions", json={**target, "action": "dismiss"}, auth=reported
    )

    assert (response.status_code, response.json()["code"]) == (409, "own_case")


async def test_history_marks_the_own_dismissal_of_a_sole_organizer(moderation, organizer):
    await moderation.create_reports(("user", organizer.id), 1)

    await moderation.create_action(organizer, "dismiss", ("user", organizer.id))

    (action,) = await moderation.list_history()
    assert action["isOwnCase"] is True


@pytest.mark.parametrize("status", ["upheld", "reversed"])
async def test_history_marks_the_own_appeal_decision_of_a_sole_organizer(
    moderation, organizer, moderator, status
):
    action_id = await moderation.create_action(moderator, "hide", ("user", organizer.id))
    await moderation.send_appeal(organizer, action_id)

    await moderation.send_decision(organizer, action_id, status)

    *_, hide = await moderation.list_history()
    assert (hide["appeal"]["status"], hide["isOwnCase"]) == (status, True)
