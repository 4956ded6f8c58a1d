from sqlalchemy import update

from convoca.models.communities import Membership
from tests.support.factory import format_time_from_now

PATH = "/dashboard/communities"


async def test_counts_cover_the_pending_items_of_joined_sub_communities(factory, community, member):
    building = await factory.create_sub_community(community)
    other_building = await factory.create_sub_community(community, name="Building B")
    await factory.add_member(building, member)
    for scope in (other_building, building, community):
        announcement = await factory.create_announcement(scope)
        await factory.create_announcement(scope, requiresAck=False)
        await factory.create_poll(scope)
    await factory.send_request(
        "PUT", f"/announcements/{announcement['id']}/acknowledgement", member
    )

    [overview] = await factory.get_json(PATH, member)

    assert (overview["unacknowledgedCount"], overview["pollCount"]) == (1, 2)


async def test_reports_count_only_for_moderators(factory, community, member, moderator):
    announcement = await factory.create_announcement(community)
    await factory.create_report(community, member, "announcement", announcement["id"])

    assert (await factory.get_json(PATH, moderator))[0]["reviewCount"] == 1
    assert (await factory.get_json(PATH, member))[0]["reviewCount"] == 0


async def test_next_event_skips_a_declined_one(factory, community, member):
    await factory.create_event(community, title="Third")
    await factory.create_event(community, title="Second", startsAt=format_time_from_now(days=2))
    first_event = await factory.create_event(community, startsAt=format_time_from_now(days=1))
    await factory.set_rsvp(first_event, member, "no")

    assert (await factory.get_json(PATH, member))[0]["nextEvent"]["title"] == "Second"


async def test_staff_preview_omits_a_hidden_profile(factory, member, moderator):
    await factory.execute_statement(
        update(Membership).filter_by(user_id=moderator.id).values(is_hidden=True)
    )

    [overview] = await factory.get_json(PATH, member)

    assert [user["displayName"] for user in overview["firstStaff"]] == ["Dana Reyes"]
