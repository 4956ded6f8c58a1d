import pytest


@pytest.fixture
def list_reviews(factory):
    async def list_review_rows(viewer):
        reviews = (await factory.get_json("/dashboard", viewer))["reviews"]
        return [(item["kind"], item["communityId"], item["itemCount"]) for item in reviews]

    return list_review_rows


@pytest.fixture
async def join_requests(factory, community, organizer, moderator):
    settings = {"requiresApproval": True}
    await factory.send_request("PATCH", f"/communities/{community.id}", organizer, json=settings)
    await factory.create_members(community, 2)


async def test_organizer_sees_the_join_requests(community, organizer, join_requests, list_reviews):
    assert await list_reviews(organizer) == [("join_requests", community.id, 2)]


async def test_moderator_sees_no_join_requests(moderator, join_requests, list_reviews):
    assert await list_reviews(moderator) == []


async def test_reports_of_one_target_count_once(
    factory, community, organizer, member, moderator, list_reviews
):
    await factory.create_report(community, organizer, "user", member.id)
    await factory.create_report(community, moderator, "user", member.id)

    assert await list_reviews(moderator) == [("reports", community.id, 1)]


async def test_member_sees_no_reports(factory, community, member, moderator, list_reviews):
    await factory.create_report(community, member, "user", moderator.id)

    assert await list_reviews(member) == []


async def test_moderator_sees_no_report_about_themselves(
    factory, community, member, moderator, list_reviews
):
    await factory.create_report(community, member, "user", moderator.id)

    assert await list_reviews(moderator) == []


async def test_organizer_of_another_community_sees_no_reports(
    factory, community, member, moderator, list_reviews
):
    other_community = await factory.create_community()

    await factory.create_report(community, member, "user", moderator.id)

    assert await list_reviews(other_community.organizer) == []


async def test_report_in_an_unjoined_sub_community_counts_in_the_parents_queue(
    factory, community, organizer, moderator, list_reviews
):
    building = await factory.create_sub_community(community)

    await factory.create_report(
        building, await factory.create_member(building), "user", organizer.id
    )

    assert await list_reviews(moderator) == [("reports", community.id, 1)]


@pytest.fixture
async def appealed_mute(factory, community, member, moderator):
    await factory.moderate_target(community, "mute", "user", member.id, moderator)
    (mute,) = await factory.list_items("/me/moderation-actions", member)
    appeal = {"text": "I only asked a question."}
    await factory.send_request(
        "POST", f"/moderation-actions/{mute['id']}/appeal", member, json=appeal
    )


async def test_organizer_sees_a_pending_appeal(community, organizer, appealed_mute, list_reviews):
    assert await list_reviews(organizer) == [("appeals", community.id, 1)]


async def test_moderator_sees_no_appeal_of_their_own_decision(
    moderator, appealed_mute, list_reviews
):
    assert await list_reviews(moderator) == []
