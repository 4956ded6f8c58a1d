from dataclasses import replace
from itertools import permutations

import pytest

from convoca.models.communities import Community
from tests.support.database import record_statements
from tests.support.meetings import create_meeting

ITEM_COUNT = 3
PATH_OVERRIDES = {
    "/events/{event_id}/unanswered-members": "/events/{unanswered_event_id}/unanswered-members",
    "/polls/{poll_id}/voters": "/polls/{paper_poll_id}/voters",
}
QUERY_PARAMETERS_BY_LIST_PATH = {
    "/announcements/{announcement_id}/recipients": {},
    "/announcements/{announcement_id}/versions": {},
    "/communities/{community_id}/announcements": {},
    "/communities/{community_id}/appeals": {},
    "/communities/{community_id}/deleted-announcements": {},
    "/communities/{community_id}/events": {},
    "/communities/{community_id}/files": {},
    "/communities/{community_id}/join-requests": {},
    "/communities/{community_id}/members": {},
    "/communities/{community_id}/minutes": {},
    "/communities/{community_id}/moderation-actions": {},
    "/communities/{community_id}/polls": {},
    "/communities/{community_id}/reports": {},
    "/communities/{community_id}/roster": {},
    "/communities/{community_id}/search": {"query": "repair"},
    "/communities/{community_id}/threads": {},
    "/events/{event_id}/attendees": {},
    "/events/{event_id}/unanswered-members": {},
    "/me/blocks": {},
    "/me/join-requests": {},
    "/me/moderation-actions": {},
    "/meetings/{meeting_id}/attendance": {},
    "/meetings/{meeting_id}/minutes/attendees": {},
    "/notifications": {},
    "/polls/{poll_id}/comments": {},
    "/polls/{poll_id}/voters": {},
    "/polls/{poll_id}/votes": {},
    "/posts/{post_id}/reactions": {},
    "/threads/{thread_id}/posts": {},
}


@pytest.fixture
def get_with_query_count(app, factory, organizer):
    async def send_request(path, **params):
        with record_statements(app) as statements:
            body = await factory.get_json(path, organizer, **params)
        return body, len(statements)

    return send_request


async def create_author_with_content(factory, community):
    """Each item has its own author, so that loading authors one by one would add queries."""
    author = await factory.create_member(community, role="organizer")
    authored_community = replace(community, organizer=author)
    await factory.create_announcement(authored_community)
    await factory.create_poll(authored_community)
    await factory.create_event(authored_community)
    await factory.create_thread(authored_community)
    await factory.upload_file(authored_community)
    return author


async def create_moderation_cases(factory, community, thread_id, author):
    reported_post = await factory.create_post(thread_id, author)
    await factory.create_report(community, community.organizer, "post", reported_post["id"])
    for poster, moderator in permutations([author, community.organizer]):
        post = await factory.create_post(thread_id, poster)
        await factory.moderate_target(community, "hide", "post", post["id"], moderator)
    [action] = await factory.list_items("/me/moderation-actions", author)
    path = f"/moderation-actions/{action['id']}/appeal"
    await factory.send_request(
        "POST", path, author, json={"text": "This post was about our building."}
    )


async def create_announcement_history(factory, community, announcement, author):
    path = f"/announcements/{announcement['id']}"
    edit = {"title": "Water off", "body": author.id, "requiresAck": True}
    await factory.send_request("PUT", path, author, json=edit | {"resetAcknowledgements": True})
    await factory.send_request("PUT", f"{path}/acknowledgement", community.organizer)
    deleted_announcement = await factory.create_announcement(community)
    await factory.send_request("DELETE", f"/announcements/{deleted_announcement['id']}", author)


async def create_join_requests(factory, community):
    applicant = await factory.create_account()
    await factory.add_member(community, applicant)
    other_community = await factory.create_community(applicant, requiresApproval=True)
    await factory.add_member(other_community, community.organizer)


@pytest.fixture
async def path_ids(factory, community):
    """Give each of the organizer's lists at least ITEM_COUNT items."""
    authors = [await create_author_with_content(factory, community) for _ in range(ITEM_COUNT)]
    announcement = await factory.create_announcement(community)
    meeting = await factory.create_event(community)
    poll = await factory.create_poll(community, "open_text", labels=())
    await factory.cast_ballot(poll, community.organizer, text="The roof")
    post = await factory.create_post(poll["threadId"], community.organizer)
    for author in authors:
        await factory.send_request("PUT", f"/posts/{post['id']}/reactions/like", author)
        await factory.send_request("PUT", f"/me/blocks/{author.id}", community.organizer)
        entry = await factory.create_content(community, "roster", {"displayName": "Sam Okafor"})
        link_path = f"/roster-entries/{entry['id']}/user"
        await factory.send_request("PUT", link_path, author, json={"userId": author.id})
        await factory.set_rsvp(meeting, author)
        general_meeting = await create_meeting(factory, community)
        await general_meeting.start_meeting(*authors)
        await general_meeting.finalize_minutes()
        await create_announcement_history(factory, community, announcement, author)
        await factory.cast_ballot(poll, author, text="The boiler")
        await create_moderation_cases(factory, community, poll["threadId"], author)
    await factory.update_row(Community, community.id, requires_approval=True)
    for _ in range(ITEM_COUNT):
        await create_join_requests(factory, community)
    return {
        "announcement_id": announcement["id"],
        "community_id": community.id,
        "event_id": meeting["id"],
        "meeting_id": general_meeting.id,
        "paper_poll_id": (await factory.create_poll(community, paperBallots=True))["id"],
        "poll_id": poll["id"],
        "post_id": post["id"],
        "thread_id": poll["threadId"],
        "unanswered_event_id": (await factory.create_event(community))["id"],
    }


def test_every_paginated_route_is_listed(shared_app):
    paginated_paths = {
        path
        for path, operations in shared_app.openapi()["paths"].items()
        for parameter in operations.get("get", {}).get("parameters", [])
        if parameter["name"] == "limit"
    }

    assert paginated_paths == set(QUERY_PARAMETERS_BY_LIST_PATH)


@pytest.mark.parametrize("path_template", QUERY_PARAMETERS_BY_LIST_PATH)
async def test_query_count_does_not_grow_with_page_size(
    get_with_query_count, path_ids, path_template
):
    path = PATH_OVERRIDES.get(path_template, path_template).format(**path_ids)
    params = QUERY_PARAMETERS_BY_LIST_PATH[path_template]
    _, expected_query_count = await get_with_query_count(path, limit=1, **params)

    page, query_count = await get_with_query_count(path, limit=ITEM_COUNT, **params)

    assert (len(page["items"]), query_count) == (ITEM_COUNT, expected_query_count)


@pytest.mark.parametrize(
    "path_template", ["/dashboard", "/communities", "/communities/{}/file-store"]
)
async def test_query_count_of_an_unpaginated_list_does_not_grow_with_its_content(
    factory, community, get_with_query_count, path_template
):
    path = path_template.format(community.id)
    await create_author_with_content(factory, community)
    initial_body, expected_query_count = await get_with_query_count(path)
    await create_author_with_content(factory, await factory.create_sub_community(community))
    await factory.upload_file(community, directoryPath="/Minutes/Board")

    body, query_count = await get_with_query_count(path)

    assert body != initial_body
    assert query_count == expected_query_count


async def test_unchanged_live_results_read_only_the_submission_count(
    factory, community, get_with_query_count
):
    poll = await factory.create_poll(community)
    path = f"/polls/{poll['id']}"
    _, query_count_without_results = await get_with_query_count(path)
    await factory.cast_ballot(poll, community.organizer, optionId=poll["options"][0]["id"])
    await get_with_query_count(path)

    body, query_count = await get_with_query_count(path)

    assert (body["results"]["ballotCount"], query_count) == (1, query_count_without_results + 1)
