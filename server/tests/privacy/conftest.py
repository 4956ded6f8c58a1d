from dataclasses import dataclass, replace

import pytest

from tests.polls.elections.support import ElectionDriver
from tests.support.factory import Account
from tests.support.meetings import create_meeting
from tests.support.roster import RosterClient

COMMUNITY_RESOURCES = [
    "announcements",
    "appeals",
    "export",
    "files",
    "members",
    "moderation-actions",
    "reports",
    "threads",
]


@dataclass(frozen=True)
class Activity:
    account: Account
    # The GET routes on which other members encounter the account or its content.
    paths: list[str]


async def create_content_activity(factory, community, account):
    announcement = await factory.create_announcement(community)
    announcement_path = f"/announcements/{announcement['id']}"
    await factory.send_request("PUT", f"{announcement_path}/acknowledgement", account)
    event = await factory.create_event(community, tasks=[{"title": "Snacks"}])
    await factory.set_rsvp(event, account)
    signup_path = f"/events/{event['id']}/tasks/{event['tasks'][0]['id']}/signup"
    await factory.send_request("PUT", signup_path, account)
    thread = await factory.create_thread(community)
    thread_path = f"/threads/{thread['id']}"
    await factory.send_request(
        "PUT", f"{thread_path}/read-marker", account, json={"lastPostNumber": 1}
    )
    file = await factory.upload_file(community)
    await factory.send_request("PUT", "/files/seen", account, json={"fileIds": [file["id"]]})
    await factory.create_content(community, "directories", {"path": "/Forms"})
    return [
        announcement_path,
        f"{announcement_path}/recipients?acknowledged=true",
        f"/events/{event['id']}",
        f"/events/{event['id']}/attendees",
        f"/events/{event['id']}/ics",
        f"{thread_path}/posts",
        f"/files/{file['id']}/metadata",
    ]


async def create_announcement_history(factory, community, account):
    path = f"/announcements/{(await factory.create_announcement(community))['id']}"
    await factory.send_request("PUT", f"{path}/acknowledgement", account)
    edit = {"title": "Lift", "body": "Fixed", "requiresAck": True, "resetAcknowledgements": True}
    await factory.send_request("PUT", path, account, json=edit)
    deleted_id = (await factory.create_announcement(community))["id"]
    await factory.send_request("DELETE", f"/announcements/{deleted_id}", account)


async def create_conversation_activity(factory, community, account, member):
    image = await factory.upload_image(community)
    thread_id = (await factory.create_thread(community, imageIds=[image["id"]]))["id"]
    mentions = [{"userId": account.id, "name": "Zuleika Quist"}]
    post = await factory.create_post(thread_id, member, "@Zuleika Quist, why?", mentions=mentions)
    await factory.create_report(community, account, "post", post["id"])
    await factory.send_request("PUT", f"/posts/{post['id']}/reactions/like", account)
    await factory.send_request("PUT", f"/me/blocks/{member.id}", account)
    path = f"/threads/{thread_id}"
    await factory.send_request("PUT", f"{path}/subscription", account, json={"state": "muted"})
    return [f"{path}/posts", f"/posts/{post['id']}/reactions"]


async def create_teller_activity(factory, community, account):
    poll = await factory.create_poll(community, paperBallots=True)
    election = ElectionDriver(factory, account, poll)
    await election.issue_papers("Zuleika")
    await election.end_poll()
    await election.send_count({"spoiledCount": 1})


async def create_poll_activity(factory, community, account):
    anonymous_poll = await factory.create_poll(community, "open_text", labels=(), anonymous=True)
    await factory.cast_ballot(anonymous_poll, account, text="Strike")
    poll = await factory.create_poll(community, "open_text", labels=())
    await factory.cast_ballot(poll, account, text="The roof")
    path = f"/polls/{poll['id']}"
    await factory.send_request("POST", f"{path}/addenda", account, json={"text": "One each."})
    await factory.send_request("POST", f"{path}/close", account)
    await factory.send_request("PUT", f"{path}/outcome", account, json={"text": "Roof first."})
    return [path, f"{path}/votes", f"{path}/comments", f"{path}/ballots.csv", f"{path}/print"]


async def create_meeting_activity(factory, community, account):
    meeting = await create_meeting(factory, community)
    await meeting.start_meeting(account)
    await meeting.finalize_minutes()
    path = f"{meeting.path}/minutes"
    await meeting.execute_request("POST", f"{path}/corrections", text="It ended at nine.")
    return [path, f"{path}/attendees", f"{path}/print", f"{meeting.path}/attendance"]


async def create_moderation_activity(factory, community, account, member):
    await factory.create_report(community, account, "user", member.id)
    await factory.moderate_target(community, "mute", "user", member.id, account)
    await factory.create_report(community, member, "user", account.id)
    await factory.moderate_target(community, "hide", "user", account.id)
    (action,) = await factory.list_items("/me/moderation-actions", account)
    await factory.send_request(
        "POST",
        f"/moderation-actions/{action['id']}/appeal",
        account,
        json={"text": "There is nothing wrong with my entry."},
    )


async def create_roster_activity(factory, community, account):
    roster = RosterClient(factory, community)
    other_entry = await roster.create_entry()
    await roster.link_entry(other_entry, account)
    await roster.link_entry(other_entry, None)
    await roster.link_entry(await roster.create_entry("Zuleika Quist", household="4B"), account)


async def create_settings_activity(factory, community, account):
    path = f"/communities/{community.id}"
    quiet_window = {"quietStart": "22:00", "quietEnd": "07:00", "timeZone": "Europe/Paris"}
    other = await factory.create_community(name="Oak Co-op", requiresApproval=True)
    for method, request_path, body in [
        ("PATCH", path, {"calendarFeedEnabled": True}),
        ("POST", f"{path}/calendar-feed", None),
        ("POST", f"{path}/sub-communities", {"name": "Building A"}),
        ("PUT", f"{path}/notification-preferences/files", {"channel": "off"}),
        ("PUT", "/me/quiet-hours", {"window": quiet_window}),
        ("PUT", "/me/device-token", {"token": "device-of-zuleika", "platform": "ios"}),
        ("POST", "/auth/request-code", {"email": account.email}),
        ("POST", f"/invites/{other.invite_code}/accept", None),
    ]:
        await factory.send_request(method, request_path, account, json=body)


@pytest.fixture
async def activity(factory, community, member):
    """A second organizer who has used every feature."""
    account = await factory.create_member(
        community, name="Zuleika Quist", email="zq@private.example.org", role="organizer"
    )
    own_community = replace(community, organizer=account)
    paths = [
        *await create_content_activity(factory, own_community, account),
        *await create_conversation_activity(factory, own_community, account, member),
        *await create_poll_activity(factory, own_community, account),
        *await create_meeting_activity(factory, own_community, account),
        *(f"/communities/{community.id}/{resource}" for resource in COMMUNITY_RESOURCES),
        "/dashboard",
        "/notifications",
    ]
    await create_teller_activity(factory, own_community, account)
    await create_announcement_history(factory, own_community, account)
    await create_moderation_activity(factory, community, account, member)
    await create_roster_activity(factory, community, account)
    await create_settings_activity(factory, community, account)
    return Activity(account, paths)


@pytest.fixture
def request_deletion(client):
    def send_request(account, **body):
        return client.post("/me/deletion-request", json=body or None, auth=account)

    return send_request


@pytest.fixture
def create_voted_poll(factory, community, member):
    async def create_poll_with_members_ballot(final_action=None, **fields):
        poll = await factory.create_poll(community, "open_text", labels=(), **fields)
        await factory.cast_ballot(poll, member, text="Withhold the rent")
        if final_action:
            path = f"/polls/{poll['id']}/{final_action}"
            await factory.send_request("POST", path, community.organizer)
        return poll

    return create_poll_with_members_ballot
