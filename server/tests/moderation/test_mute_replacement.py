import asyncio

import pytest


@pytest.fixture
async def mute_id(moderation, post_target, moderator):
    return await moderation.create_action(moderator, "mute", post_target, muteDays=30)


@pytest.fixture
def user_target(member):
    return "user", member.id


@pytest.fixture
def get_member_mutes(factory, member, moderator):
    async def get_mutes_in_community(community):
        path = f"/communities/{community.id}/members/{member.id}/mutes"
        return await factory.get_json(path, moderator)

    return get_mutes_in_community


async def test_shorter_mute_replaces_a_longer_one(
    moderation, clock, mute_id, user_target, get_mute, moderator
):
    await moderation.create_action(moderator, "mute", user_target, muteDays=1)

    clock.advance_time(days=1)

    assert await get_mute() is None


async def test_accepted_appeal_unmutes_a_member_who_was_muted_twice(
    moderation, mute_id, user_target, get_mute, organizer, member, moderator
):
    second_id = await moderation.create_action(moderator, "mute", user_target, muteDays=7)
    await moderation.send_appeal(member, second_id)

    await moderation.send_decision(organizer, second_id, "reversed")

    assert await get_mute() is None


async def test_pending_appeal_moves_to_the_new_mute(
    moderation, mute_id, user_target, member, moderator
):
    await moderation.send_appeal(member, mute_id)

    second_id = await moderation.create_action(moderator, "mute", user_target)

    assert [action["id"] for action in await moderation.list_items("appeals")] == [second_id]


async def test_concurrent_mutes_from_two_cases_leave_one_in_force(
    moderation, post_target, user_target, organizer, moderator
):
    await asyncio.gather(
        moderation.send_action(organizer, "mute", post_target, muteDays=7),
        moderation.send_action(moderator, "mute", user_target, muteDays=30),
    )

    assert [action["isSuperseded"] for action in await moderation.list_history()] == [False, True]


async def test_mute_of_the_same_length_can_be_renewed(
    moderation, clock, mute_id, post_target, moderator
):
    clock.advance_time(days=5)

    response = await moderation.send_action(moderator, "mute", post_target, muteDays=30)

    assert response.status_code == 204


async def test_moderator_cannot_shorten_an_upheld_mute(
    moderation, mute_id, user_target, organizer, member, moderator
):
    await moderation.send_appeal(member, mute_id)
    await moderation.send_decision(organizer, mute_id, "upheld")

    response = await moderation.send_action(moderator, "mute", user_target, muteDays=1)

    assert response.status_code == 403


async def test_moderator_reads_the_mute_of_a_member(community, mute_id, get_member_mutes):
    mutes = await get_member_mutes(community)

    assert (mutes["mute"]["actionId"], mutes["canUnmute"]) == (mute_id, True)


async def test_mute_in_the_parent_reads_as_inherited(
    community, building, mute_id, get_member_mutes
):
    mutes = await get_member_mutes(building)

    assert (mutes["mute"], mutes["inheritedMute"]["communityId"]) == (None, community.id)


async def test_reversed_mute_names_the_mute_that_remains_in_the_parent(
    moderation, factory, building, mute_id, user_target, organizer, member
):
    await factory.moderate_target(building, "mute", *user_target)
    await moderation.send_reversal(organizer, (await moderation.list_history())[0]["id"])

    building_mute, root_mute = await factory.list_items("/me/moderation-actions", member)

    assert (building_mute["otherMute"]["actionId"], root_mute["otherMute"]) == (mute_id, None)


async def test_appeal_of_the_replaced_mute_applies_to_the_new_mute(
    moderation, mute_id, user_target, member, moderator
):
    second_id = await moderation.create_action(moderator, "mute", user_target)

    await moderation.send_appeal(member, mute_id)

    assert [action["id"] for action in await moderation.list_items("appeals")] == [second_id]
