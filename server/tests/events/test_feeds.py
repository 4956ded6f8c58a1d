import re

import pytest
import vobject


async def set_feed_enabled(factory, community, *, is_enabled):
    body = {"calendarFeedEnabled": is_enabled}
    await factory.send_request(
        "PATCH", f"/communities/{community.id}", community.organizer, json=body
    )


@pytest.fixture
def path(community):
    return f"/communities/{community.id}/calendar-feed"


@pytest.fixture
async def feed_url(factory, path, community, member):
    await set_feed_enabled(factory, community, is_enabled=True)
    return (await factory.send_request("POST", path, member))["url"]


async def test_links_are_disabled_by_default(client, path, member):
    response = await client.post(path, auth=member)

    assert response.status_code == 409
    assert response.json()["code"] == "calendar_feed_disabled"


async def test_link_is_a_public_url_with_a_256_bit_token(feed_url):
    assert re.fullmatch(r"https://convoca\.example/calendar-feeds/[\w-]{43}\.ics", feed_url)


async def test_link_serves_the_current_events_without_a_session(
    client, update_event, event, feed_url
):
    await update_event(event, location="Courtyard")

    response = await client.get(feed_url)

    calendar = vobject.readOne(response.text)
    assert calendar.x_wr_calname.value == "Elm St Tenants"
    assert calendar.vevent.location.value == "Courtyard"


async def test_feed_names_no_members(client, factory, event, feed_url, organizer, member):
    await factory.set_rsvp(event, member)

    response = await client.get(feed_url)

    identifiers = ["Dana", "María", organizer.id, organizer.email, member.id, member.email]
    assert response.status_code == 200
    assert [identifier for identifier in identifiers if identifier in response.text] == []


async def test_link_is_shown_only_to_its_owner(factory, path, feed_url, organizer, member):
    assert await factory.get_json(path, member) == {"url": feed_url}
    assert await factory.get_json(path, organizer) == {"url": None}


async def test_new_link_replaces_the_earlier_one(client, factory, path, feed_url, member):
    new_feed = await factory.send_request("POST", path, member)

    assert (await client.get(feed_url)).status_code == 404
    assert (await client.get(new_feed["url"])).status_code == 200


async def test_revocation_ends_only_the_link_of_the_actor(
    client, factory, path, feed_url, organizer, member
):
    other_feed = await factory.send_request("POST", path, organizer)

    await factory.send_request("DELETE", path, member)

    assert (await client.get(feed_url)).status_code == 404
    assert (await client.get(other_feed["url"])).status_code == 200


async def test_disabling_the_setting_ends_existing_links(client, factory, feed_url, community):
    await set_feed_enabled(factory, community, is_enabled=False)

    assert (await client.get(feed_url)).status_code == 404


async def test_removal_ends_the_link(client, factory, feed_url, community, member):
    await factory.remove_member(community, member)

    assert (await client.get(feed_url)).status_code == 404


async def test_rejoining_does_not_restore_the_link(client, factory, feed_url, community, member):
    await factory.send_request("DELETE", f"/communities/{community.id}/members/{member.id}", member)

    await factory.add_member(community, member)

    assert (await client.get(feed_url)).status_code == 404


async def create_sub_community_with_event(factory, parent, name, account):
    sub_community = await factory.create_sub_community(parent, name=name)
    await factory.add_member(sub_community, account)
    await factory.create_event(sub_community, title=f"{name} meeting")
    return sub_community


async def list_feed_titles(client, feed_url):
    calendar = vobject.readOne((await client.get(feed_url)).text)
    return [component.summary.value for component in calendar.contents.get("vevent", [])]


async def test_link_includes_only_the_sub_communities_of_its_owner(
    client, factory, path, community, organizer, member
):
    building = await create_sub_community_with_event(factory, community, "Building A", member)
    await create_sub_community_with_event(factory, building, "Floor 1", member)
    await create_sub_community_with_event(factory, community, "Committee", organizer)
    await set_feed_enabled(factory, community, is_enabled=True)

    feed = await factory.send_request("POST", path, member)

    assert await list_feed_titles(client, feed["url"]) == ["Building A meeting", "Floor 1 meeting"]


async def test_link_follows_later_membership_changes(client, factory, feed_url, community, member):
    building = await create_sub_community_with_event(factory, community, "Building A", member)
    await create_sub_community_with_event(factory, community, "Building B", member)

    await factory.remove_member(building, member)

    assert await list_feed_titles(client, feed_url) == ["Building B meeting"]


async def test_parent_setting_does_not_override_a_sub_community_that_disabled_links(
    client, factory, feed_url, community, member
):
    committee = await create_sub_community_with_event(factory, community, "Committee", member)
    await set_feed_enabled(factory, committee, is_enabled=False)

    await set_feed_enabled(factory, community, is_enabled=False)
    await set_feed_enabled(factory, community, is_enabled=True)

    assert await list_feed_titles(client, feed_url) == []
