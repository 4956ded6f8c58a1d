import asyncio

import pytest


@pytest.fixture
async def hide_id(moderation, post_target, moderator):
    return await moderation.create_action(moderator, "hide", post_target)


@pytest.fixture
async def appealed_id(moderation, hide_id, member):
    (await moderation.send_appeal(member, hide_id)).raise_for_status()
    return hide_id


@pytest.fixture
async def other_moderator(factory, community):
    return await factory.create_member(community, role="moderator")


async def test_appeal_enters_the_queue(moderation, hide_id, member):
    await moderation.send_appeal(member, hide_id, "It was my own phone number.")

    (action,) = await moderation.list_items("appeals")

    appeal = action["appeal"]
    assert (appeal["text"], appeal["status"]) == ("It was my own phone number.", "pending")


@pytest.mark.parametrize(
    ("length", "expected_status"), [(19, 422), (20, 201), (1000, 201), (1001, 422)]
)
async def test_trimmed_text_has_20_to_1000_characters(
    moderation, hide_id, member, length, expected_status
):
    response = await moderation.send_appeal(member, hide_id, f" {'я' * length} ")

    assert response.status_code == expected_status


async def test_only_the_affected_user_can_appeal(moderation, hide_id, reader):
    assert (await moderation.send_appeal(reader, hide_id)).status_code == 404


async def test_concurrent_appeals_create_one(moderation, hide_id, member):
    responses = await asyncio.gather(*(moderation.send_appeal(member, hide_id) for _ in range(2)))

    assert [item.json()["code"] for item in responses if item.is_error] == ["already_appealed"]


async def test_reversed_action_cannot_be_appealed(moderation, hide_id, member, moderator):
    await moderation.send_reversal(moderator, hide_id)

    response = await moderation.send_appeal(member, hide_id)

    assert (response.status_code, response.json()["code"]) == (409, "already_handled")


@pytest.mark.parametrize(
    ("status", "expected_post_status"), [("upheld", "hidden"), ("reversed", "visible")]
)
async def test_organizer_decides_an_appeal(
    moderation, factory, appealed_id, get_post, organizer, member, status, expected_post_status
):
    await moderation.send_decision(organizer, appealed_id, status)

    (action,) = await factory.list_items("/me/moderation-actions", member)
    assert (action["appeal"]["status"], action["canAppeal"]) == (status, False)
    assert (await get_post())["status"] == expected_post_status


async def test_another_moderator_can_reverse(moderation, appealed_id, get_post, other_moderator):
    await moderation.send_decision(other_moderator, appealed_id, "reversed")

    assert (await get_post())["status"] == "visible"


async def test_another_moderator_cannot_uphold(moderation, appealed_id, other_moderator):
    response = await moderation.send_decision(other_moderator, appealed_id, "upheld")

    assert response.status_code == 403


@pytest.mark.parametrize("status", ["upheld", "reversed"])
async def test_acting_moderator_cannot_decide(moderation, appealed_id, moderator, status):
    assert (await moderation.send_decision(moderator, appealed_id, status)).status_code == 403


async def test_acting_moderator_cannot_reverse_an_appealed_action_directly(
    moderation, appealed_id, moderator
):
    assert (await moderation.send_reversal(moderator, appealed_id)).status_code == 403


async def test_queue_says_which_decisions_the_viewer_may_take(
    moderation, appealed_id, organizer, moderator, other_moderator
):
    viewers = [organizer, other_moderator, moderator]

    actions = [(await moderation.list_items("appeals", viewer))[0] for viewer in viewers]

    assert [action["canUpholdAppeal"] for action in actions] == [True, False, False]
    assert [action["canReverseAppeal"] for action in actions] == [True, True, False]


async def test_queue_says_why_the_viewer_cannot_decide(
    moderation, appealed_id, organizer, moderator, other_moderator
):
    viewers = [organizer, other_moderator, moderator]

    actions = [(await moderation.list_items("appeals", viewer))[0] for viewer in viewers]

    restrictions = [action["appealRestriction"] for action in actions]
    assert restrictions == [None, "upholding_requires_organizer", "own_decision"]


async def test_one_of_two_concurrent_decisions_applies(moderation, appealed_id, organizer):
    responses = await asyncio.gather(
        moderation.send_decision(organizer, appealed_id, "upheld"),
        moderation.send_decision(organizer, appealed_id, "reversed"),
    )

    assert [item.json()["code"] for item in responses if item.is_error] == ["already_handled"]


async def test_reversed_appeal_ends_the_mute(moderation, get_mute, organizer, member, moderator):
    mute_id = await moderation.create_action(moderator, "mute", ("user", member.id))
    await moderation.send_appeal(member, mute_id)

    await moderation.send_decision(organizer, mute_id, "reversed")

    assert await get_mute() is None


async def test_dismissal_reverses_the_appealed_automatic_hide(
    moderation, factory, post_target, member, moderator
):
    await moderation.send_appeal(member, await moderation.create_automatic_hide(post_target))

    await moderation.create_action(moderator, "dismiss", post_target)

    (action,) = await factory.list_items("/me/moderation-actions", member)
    assert action["appeal"]["status"] == "reversed"


@pytest.fixture
async def upheld_automatic_hide_id(moderation, post_target, organizer, member):
    action_id = await moderation.create_automatic_hide(post_target)
    await moderation.send_appeal(member, action_id)
    (await moderation.send_decision(organizer, action_id, "upheld")).raise_for_status()
    return action_id


async def test_upholding_an_automatic_hide_closes_its_reports(moderation, upheld_automatic_hide_id):
    assert await moderation.list_items("reports") == []


async def test_dismissing_a_later_report_keeps_an_upheld_hide(
    moderation, upheld_automatic_hide_id, post_target, get_post, moderator
):
    await moderation.create_reports(post_target, 1)

    await moderation.create_action(moderator, "dismiss", post_target)

    assert (await get_post())["status"] == "hidden"


async def test_moderator_cannot_replace_an_upheld_hide(
    moderation, upheld_automatic_hide_id, post_target, moderator
):
    response = await moderation.send_action(moderator, "hide", post_target)

    assert response.json()["code"] == "already_handled"


async def test_organizer_can_reverse_an_upheld_hide(
    moderation, upheld_automatic_hide_id, get_post, organizer
):
    await moderation.send_reversal(organizer, upheld_automatic_hide_id)

    assert (await get_post())["status"] == "visible"


async def test_acting_moderator_cannot_decide_an_appeal_through_the_automatic_hide(
    moderation, post_target, member, moderator
):
    automatic_id = await moderation.create_automatic_hide(post_target)
    action_id = await moderation.create_action(moderator, "hide", post_target)
    await moderation.send_appeal(member, action_id)

    assert (await moderation.send_reversal(moderator, automatic_id)).status_code == 409
