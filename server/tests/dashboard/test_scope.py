SECTIONS = ["announcements", "polls", "events", "files", "threads"]
EMPTY_DASHBOARD = {name: [] for name in SECTIONS} | {
    "meetings": [],
    "reviews": [],
    "earlierAnnouncementIds": [],
    "earlierAnnouncementCount": 0,
    "unlistedTaskCount": 0,
}


async def fill_every_section(factory, community):
    await factory.create_announcement(community)
    await factory.create_poll(community)
    await factory.create_event(community)
    await factory.upload_file(community)
    await factory.create_thread(community)


def get_community_ids(dashboard):
    return {name: {item["communityId"] for item in dashboard[name]} for name in SECTIONS}


async def test_dashboard_of_a_new_community_is_empty(factory, organizer):
    assert await factory.get_json("/dashboard", organizer) == EMPTY_DASHBOARD


async def test_dashboard_spans_all_of_the_viewers_communities(factory, community, member):
    other = await factory.create_community(name="Oak Co-op")
    await factory.add_member(other, member)
    await fill_every_section(factory, community)
    await fill_every_section(factory, other)

    dashboard = await factory.get_json("/dashboard", member)

    assert get_community_ids(dashboard) == {name: {community.id, other.id} for name in SECTIONS}


async def test_community_filter_keeps_only_its_subtree(factory, community, member):
    child = await factory.create_sub_community(community)
    for joined_community in (child, await factory.create_community(name="Oak Co-op")):
        await factory.add_member(joined_community, member)
        await fill_every_section(factory, joined_community)

    dashboard = await factory.get_json("/dashboard", member, communityId=community.id)

    assert get_community_ids(dashboard) == {name: {child.id} for name in SECTIONS}


async def test_filter_by_another_community_is_not_found(client, factory, member):
    other = await factory.create_community(name="Oak Co-op")

    response = await client.get("/dashboard", params={"communityId": other.id}, auth=member)

    assert response.status_code == 404


async def test_unjoined_sub_community_is_absent_even_for_an_organizer(factory, community):
    viewer = await factory.create_member(community, role="organizer")

    await fill_every_section(factory, await factory.create_sub_community(community))

    assert await factory.get_json("/dashboard", viewer) == EMPTY_DASHBOARD
    assert await factory.get_json("/dashboard", viewer, communityId=community.id) == EMPTY_DASHBOARD


async def test_removal_empties_the_dashboard(factory, community, member):
    await fill_every_section(factory, community)

    await factory.remove_member(community, member)

    assert await factory.get_json("/dashboard", member) == EMPTY_DASHBOARD
