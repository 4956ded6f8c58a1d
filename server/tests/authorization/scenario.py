"""Builds the valid request of a matrix row, creating only the data that the row names."""

import json
from pathlib import PurePosixPath
from urllib.parse import parse_qsl, quote, urlencode
from uuid import UUID, uuid4

from convoca.auth.schemas import CodeRequest
from convoca.auth.service import create_pending_code, generate_code
from convoca.notifications.unsubscribe_tokens import encode_unsubscribe_token
from tests.authorization.matrix import PLACEHOLDER
from tests.authorization.meeting_scenario import MeetingScenario
from tests.support.factory import format_time_from_now
from tests.support.images import build_image_bytes


async def send_row_request(client, row, request, account):
    """Send `request`, a dict of `path`, `query` and `body`. Lone surrogates are sent unchanged."""
    path_values = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in request["path"].items()
    }
    query = urlencode(request["query"], errors="surrogatepass")
    url = f"{row.path.format(**path_values)}?{query}"
    if str(row) == "POST /files":
        return await client.post(url, files={"file": ("Minutes.pdf", b"%PDF-1.7")}, auth=account)
    if str(row) == "POST /images":
        return await client.post(url, files={"file": build_image_bytes()}, auth=account)
    if "/roster/import" in row.path:
        return await client.post(url, files={"file": ("a.csv", b"Name\nAna")}, auth=account)
    return await client.request(
        row.method,
        url,
        content=json.dumps(request["body"]) if "body" in request else None,
        headers={"Content-Type": "application/json"},
        auth=account,
    )


class Scenario(MeetingScenario):
    def __init__(self, factory, community, member):
        self.factory = factory
        self.community = community
        self.root = community.parent or community
        self.member = member
        self.values = {}

    async def build_request(self, row):
        request = {
            "path": {
                parameter: await self.get_value(name)
                for parameter, name in row.path_value_names.items()
            },
            "query": dict(parse_qsl(await self.render_template(row.query_template))),
        }
        if row.body_template:
            request["body"] = json.loads(await self.render_template(row.body_template))
        return request

    async def render_template(self, template):
        for placeholder in PLACEHOLDER.finditer(template):
            template = template.replace(placeholder[0], await self.get_value(placeholder["name"]))
        return template

    async def get_value(self, name):
        if name not in self.values:
            self.values[name] = await getattr(self, f"create_{name}")()
        return self.values[name]

    async def send_as_organizer(self, method, path, body=None):
        return await self.factory.send_request(method, path, self.community.organizer, json=body)

    async def create_email(self):
        return f"{uuid4().hex}@example.org"

    async def create_sign_in_code(self):
        request = CodeRequest(email=await self.get_value("email"))
        async with self.factory.session_factory() as session:
            code = await generate_code(await create_pending_code(session, request))
            await session.commit()
        return code

    async def create_start_time(self):
        return format_time_from_now(days=3)

    async def create_end_time(self):
        return format_time_from_now(days=4)

    async def create_category(self):
        return "polls"

    async def create_community_id(self):
        return self.community.id

    async def create_pin_type(self):
        return "announcement"

    async def create_content_type(self):
        return "announcement"

    async def create_about_page(self):
        return "privacy"

    async def create_community_name(self):
        return uuid4().hex

    async def create_empty_community_id(self):
        name = await self.create_community_name()
        empty_community = await self.factory.create_sub_community(self.community, name=name)
        await self.factory.add_member(empty_community, self.member)
        return empty_community.id

    async def create_root_id(self):
        return self.root.id

    async def create_invite_code(self):
        return self.root.invite_code

    async def create_user_id(self):
        return (await self.factory.create_member(self.community)).id

    async def create_applicant_id(self):
        path = f"/communities/{self.root.id}"
        await self.send_as_organizer("PATCH", path, {"requiresApproval": True})
        return (await self.factory.create_member(self.root)).id

    async def create_roster_entry_id(self):
        body = {"displayName": "Sam Okafor", "household": "4B", "email": self.member.email}
        return (await self.factory.create_content(self.root, "roster", body))["id"]

    async def create_announcement_id(self):
        return (await self.factory.create_announcement(self.community))["id"]

    async def create_deleted_announcement_id(self):
        announcement_id = await self.create_announcement_id()
        await self.send_as_organizer("DELETE", f"/announcements/{announcement_id}")
        return announcement_id

    async def create_notification_id(self):
        await self.create_announcement_id()
        return (await self.factory.list_items("/notifications", self.member))[0]["id"]

    async def create_poll_id(self):
        return (await self.factory.create_poll(self.community, "open_text", labels=()))["id"]

    async def create_closed_poll_id(self):
        poll_id = await self.create_poll_id()
        poll = {"id": poll_id, "kind": "open_text"}
        await self.factory.cast_ballot(poll, self.community.organizer, text="Roof")
        await self.send_as_organizer("POST", f"/polls/{poll_id}/close")
        return poll_id

    async def create_paper_poll_id(self):
        poll = await self.factory.create_poll(self.community, "yes_no", (), paperBallots=True)
        return poll["id"]

    async def create_voter_id(self):
        path = await self.render_template("/polls/{paper_poll_id}/voters")
        return (await self.send_as_organizer("GET", path))["items"][0]["id"]

    async def create_counting_poll_id(self):
        for suffix in ("voters/{voter_id}/paper-ballot", "close"):
            path = await self.render_template("/polls/{paper_poll_id}/" + suffix)
            await self.send_as_organizer("POST", path)
        return await self.get_value("paper_poll_id")

    async def create_counted_poll_id(self):
        teller = await self.factory.create_member(self.community, role="moderator")
        path = await self.render_template("/polls/{counting_poll_id}/paper-count")
        await self.factory.send_request("PUT", path, teller, json={"papers": {"spoiledCount": 1}})
        return await self.get_value("counting_poll_id")

    async def create_closed_ranked_poll_id(self):
        poll_id = (await self.factory.create_poll(self.community, "ranked"))["id"]
        await self.send_as_organizer("POST", f"/polls/{poll_id}/close")
        return poll_id

    async def create_thread_id(self):
        return (await self.factory.create_thread(self.community))["id"]

    async def create_post_id(self):
        return (await self.factory.create_post(await self.create_thread_id(), self.member))["id"]

    async def create_event_id(self):
        tasks = [{"id": await self.get_value("task_id"), "title": "Snacks"}]
        return (await self.factory.create_event(self.community, tasks=tasks))["id"]

    async def create_task_id(self):
        return str(uuid4())

    async def create_feed_community_id(self):
        path = f"/communities/{self.community.id}"
        await self.send_as_organizer("PATCH", path, {"calendarFeedEnabled": True})
        return self.community.id

    async def create_feed_token(self):
        path = f"/communities/{await self.create_feed_community_id()}/calendar-feed"
        feed = await self.send_as_organizer("POST", path)
        return PurePosixPath(feed["url"]).stem

    async def create_unsubscribe_token(self):
        return encode_unsubscribe_token(self.factory.settings, UUID(self.member.id))

    async def create_file_id(self):
        return (await self.factory.upload_file(self.community))["id"]

    async def create_image_id(self):
        image = await self.factory.upload_image(self.community)
        await self.factory.create_thread(self.community, imageIds=[image["id"]])
        return image["id"]

    async def create_reaction_kind(self):
        return "like"

    async def create_directory_path(self):
        return f"/{uuid4().hex}"

    async def create_directory_id(self):
        body = {"path": await self.create_directory_path()}
        await self.factory.create_content(self.community, "directories", body)
        path = f"/communities/{self.community.id}/file-store"
        return (await self.send_as_organizer("GET", path))["directories"][0]["id"]

    async def create_reported_post_id(self):
        post_id = await self.create_post_id()
        await self.factory.create_report(self.community, self.community.organizer, "post", post_id)
        return post_id

    async def create_action_id(self):
        post_id = await self.create_reported_post_id()
        await self.factory.moderate_target(self.community, "hide", "post", post_id)
        return (await self.factory.list_items("/me/moderation-actions", self.member))[0]["id"]

    async def create_appealed_action_id(self):
        action_id = await self.create_action_id()
        path = f"/moderation-actions/{action_id}/appeal"
        body = {"text": "The post is about our repairs."}
        await self.factory.send_request("POST", path, self.member, json=body)
        return action_id
