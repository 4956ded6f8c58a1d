from datetime import datetime, timedelta

import pytest


@pytest.fixture
async def mute_id(moderation, post_target, moderator):
    return await moderation.create_action(moderator, "mute", post_target, muteDays=7)


@pytest.fixture
async def expired_mute_id(clock, mute_id):
    clock.advance_time(days=7)
    return mute_id


@pytest.fixture
def send_thread(client, member):
    async def send_member_thread(community):
        body = {"title": "Noise", "body": "Who else heard it?"}
        return await client.post(f"/communities/{community.id}/threads", json=body, auth=member)

    return send_member_thread


def assert_muted(response):
    assert (response.status_code, response.json()["code"]) == (409, "muted")


@pytest.mark.parametrize("days", [1, 7, 30])
async def test_mute_ends_after_the_chosen_days(moderation, post_target, get_mute, moderator, days):
    await moderation.create_action(moderator, "mute", post_target, muteDays=days)

    until = datetime.fromisoformat((await get_mute())["until"])
    created_at = datetime.fromisoformat((await moderation.list_history())[0]["createdAt"])
    assert until - created_at == timedelta(days=days)


@pytest.mark.parametrize("days", [0, 2, 365])
async def test_other_durations_are_rejected(moderation, member, moderator, days):
    response = await moderation.send_action(moderator, "mute", ("user", member.id), muteDays=days)

    assert response.status_code == 422


async def test_muted_member_reads_their_mute(factory, community, mute_id, member):
    mute = await factory.get_json(f"/communities/{community.id}/mute", member)

    assert mute["actionId"] == mute_id


async def test_expired_mute_reads_as_null(factory, community, expired_mute_id, member):
    assert await factory.get_json(f"/communities/{community.id}/mute", member) is None


async def test_mute_blocks_new_threads(community, mute_id, send_thread):
    assert_muted(await send_thread(community))


async def test_mute_blocks_replies(client, thread_id, mute_id, member):
    assert_muted(await client.post(f"/threads/{thread_id}/posts", json={"body": "x"}, auth=member))


async def test_mute_blocks_edits(client, post_target, mute_id, member):
    assert_muted(await client.patch(f"/posts/{post_target[1]}", json={"body": "x"}, auth=member))


async def test_mute_blocks_uploads(client, community, mute_id, organizer, member):
    settings = {"membersCanUpload": True}
    await client.patch(f"/communities/{community.id}", json=settings, auth=organizer)

    response = await client.post(
        "/files", params={"communityId": community.id}, files={"file": ("a.txt", b"a")}, auth=member
    )

    assert_muted(response)


async def test_muted_member_can_vote(client, factory, community, mute_id, member):
    poll = await factory.create_poll(community, "yes_no", labels=())
    body = {"answer": {"kind": "yes_no", "choice": "yes"}}

    response = await client.put(f"/polls/{poll['id']}/ballot", json=body, auth=member)

    assert response.status_code == 200


async def test_muted_member_can_rsvp(client, factory, community, mute_id, member):
    event = await factory.create_event(community)

    response = await client.put(f"/events/{event['id']}/rsvp", json={"answer": "no"}, auth=member)

    assert response.status_code == 200


async def test_muted_member_can_report(moderation, thread_id, mute_id, member):
    assert (await moderation.send_report(member, ("post", thread_id))).status_code == 201


async def test_muted_member_can_delete_their_post(client, post_target, mute_id, member):
    assert (await client.delete(f"/posts/{post_target[1]}", auth=member)).status_code == 204


async def test_mute_does_not_hide_the_post(get_post, mute_id):
    assert (await get_post())["status"] == "visible"


async def test_mute_applies_two_levels_down(factory, building, mute_id, member, send_thread):
    floor = await factory.create_sub_community(building, name="Third floor")
    await factory.add_member(floor, member)

    assert_muted(await send_thread(building))
    assert_muted(await send_thread(floor))


async def test_mute_applies_neither_upward_nor_to_siblings(
    factory, community, building, member, send_thread
):
    sibling = await factory.create_sub_community(community, name="Repairs team")
    await factory.add_member(sibling, member)

    await factory.moderate_target(building, "mute", "user", member.id)

    assert (await send_thread(community)).status_code == 201
    assert (await send_thread(sibling)).status_code == 201


async def test_mute_survives_leaving_and_rejoining(
    factory, community, mute_id, member, send_thread
):
    await factory.send_request("DELETE", f"/communities/{community.id}/members/{member.id}", member)
    await factory.add_member(community, member)

    assert_muted(await send_thread(community))


async def test_reversal_ends_the_mute(moderation, community, mute_id, moderator, send_thread):
    await moderation.send_reversal(moderator, mute_id)

    assert (await send_thread(community)).status_code == 201


async def test_expired_mute_blocks_nothing(community, expired_mute_id, send_thread):
    assert (await send_thread(community)).status_code == 201


async def test_expired_mute_cannot_be_reversed(moderation, expired_mute_id, moderator):
    assert (await moderation.send_reversal(moderator, expired_mute_id)).status_code == 409


async def test_expired_mute_cannot_be_appealed(moderation, expired_mute_id, member):
    assert (await moderation.send_appeal(member, expired_mute_id)).status_code == 409


async def test_moderator_cannot_mute_an_organizer(moderation, community, create_target, moderator):
    response = await moderation.send_action(moderator, "mute", await create_target(community))

    assert (response.status_code, response.json()["code"]) == (403, "cannot_mute_organizer")


async def test_moderator_cannot_mute_the_organizer_of_a_sub_community_from_above(
    moderation, factory, building, moderator
):
    building_organizer = await factory.create_member(building, role="organizer")

    response = await moderation.send_action(moderator, "mute", ("user", building_organizer.id))

    assert response.status_code == 403


async def test_organizer_can_mute_another_organizer(moderation, factory, community, organizer):
    other_organizer = await factory.create_member(community, role="organizer")

    response = await moderation.send_action(organizer, "mute", ("user", other_organizer.id))

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("viewer_role", "reported_role", "expected"),
    [
        ("moderator", "member", True),
        ("moderator", "organizer", False),
        ("organizer", "organizer", True),
    ],
)
async def test_report_says_whether_the_viewer_can_mute(
    factory, community, moderation, viewer_role, reported_role, expected
):
    viewer = await factory.create_member(community, role=viewer_role)
    reported_user = await factory.create_member(community, role=reported_role)
    await moderation.create_reports(("user", reported_user.id), 1)

    (item,) = await moderation.list_items("reports", viewer)

    assert item["canMute"] is expected


async def test_report_offers_no_mute_of_a_deleted_account(client, moderation, post_target, member):
    await moderation.create_reports(post_target, 1)
    (await client.post("/me/deletion-request", json={}, auth=member)).raise_for_status()

    (item,) = await moderation.list_items("reports")

    assert item["canMute"] is False
