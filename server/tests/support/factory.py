"""Arranges test data. Users are inserted directly; everything else goes through the API."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, update

from convoca.auth.service import create_user_session
from convoca.authorization.tokens import encode_session_token
from convoca.core.clock import get_current_time
from convoca.models.notifications import Notification
from convoca.models.users import User
from tests.support.images import build_image_bytes


@dataclass(frozen=True)
class Account:
    """A signed-in user. Pass it as `auth=` to an httpx request."""

    id: str
    email: str
    token: str

    def __call__(self, request):
        request.headers["Authorization"] = f"Bearer {self.token}"
        return request


@dataclass(frozen=True)
class CommunityFixture:
    id: str
    organizer: Account
    invite_code: str | None = None
    parent: "CommunityFixture | None" = None


def format_time_from_now(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


class Factory:
    def __init__(self, client, session_factory, settings):
        self.client = client
        self.session_factory = session_factory
        self.settings = settings

    async def send_request(self, method, path, account, **options):
        """Send a request that must succeed, and return its JSON body if it has one."""
        response = await self.client.request(method, path, auth=account, **options)
        assert response.is_success, response.text
        return response.json() if response.content else None

    async def get_json(self, path, account, **params):
        return await self.send_request("GET", path, account, params=params)

    async def list_items(self, path, account, **params):
        return (await self.get_json(path, account, **params))["items"]

    async def list_notification_kinds(self, account):
        return [item["kind"] for item in await self.list_items("/notifications", account)]

    async def execute_statement(self, statement):
        async with self.session_factory.begin() as session:
            return await session.execute(statement)

    async def update_row(self, model, row_id, **values):
        await self.execute_statement(update(model).where(model.id == row_id).values(values))

    async def create_account(self, name="Sam Okafor", *, email=None, locale="en"):
        async with self.session_factory.begin() as session:
            user = User(
                email=email or f"{uuid4().hex}@example.org", display_name=name, locale=locale
            )
            session.add(user)
        return await self.create_session(user.id, user.email)

    async def create_session(self, user_id, email):
        async with self.session_factory.begin() as session:
            user_session = await create_user_session(session, user_id=user_id)
        return Account(str(user_id), email, encode_session_token(self.settings, user_session))

    async def create_community(self, organizer=None, **fields):
        organizer = organizer or await self.create_account("Dana Reyes")
        body = await self.send_request(
            "POST", "/communities", organizer, json={"name": "Elm St Tenants", **fields}
        )
        return CommunityFixture(body["id"], organizer, body["inviteCode"])

    async def create_sub_community(self, parent, **fields):
        body = await self.create_content(
            parent, "sub-communities", {"name": "Building A", **fields}
        )
        return CommunityFixture(body["id"], parent.organizer, parent=parent)

    async def delete_notifications(self, account, kind):
        await self.execute_statement(delete(Notification).filter_by(user_id=account.id, kind=kind))

    async def add_member(self, community, account):
        """Add `account` to `community` and its ancestors, without leaving a notification."""
        if community.parent is None:
            await self.send_request("POST", f"/invites/{community.invite_code}/accept", account)
            return
        await self.add_member(community.parent, account)
        await self.send_request(
            "PUT", f"/communities/{community.id}/members/{account.id}", community.organizer
        )
        await self.delete_notifications(account, "added_to_sub_community")

    async def create_member(self, community, *, name="Sam Okafor", role="member", **fields):
        account = await self.create_account(name, **fields)
        await self.add_member(community, account)
        if role != "member":
            path = f"/communities/{community.id}/members/{account.id}"
            await self.send_request("PATCH", path, community.organizer, json={"role": role})
            await self.delete_notifications(account, f"promoted_to_{role}")
        return account

    async def create_members(self, community, count):
        return [
            await self.create_member(community, name=f"Member {index}") for index in range(count)
        ]

    async def remove_member(self, community, account):
        await self.send_request(
            "DELETE", f"/communities/{community.id}/members/{account.id}", community.organizer
        )

    async def create_content(self, community, resource, body, author=None):
        path = f"/communities/{community.id}/{resource}"
        return await self.send_request("POST", path, author or community.organizer, json=body)

    async def create_announcement(self, community, **fields):
        defaults = {"title": "Water off Tuesday", "body": "Fill some bottles.", "requiresAck": True}
        return await self.create_content(community, "announcements", defaults | fields)

    async def create_poll(self, community, kind="single_choice", labels=("A", "B", "C"), **fields):
        defaults = {
            "kind": kind,
            "question": "Which repair comes first?",
            "options": [{"label": label} for label in labels],
            "closesAt": format_time_from_now(days=7),
        }
        return await self.create_content(community, "polls", defaults | fields)

    async def cast_ballot(self, poll, voter, **answer):
        body = {"answer": {"kind": poll["kind"], **answer}}
        await self.send_request("PUT", f"/polls/{poll['id']}/ballot", voter, json=body)

    async def create_event(self, community, **fields):
        defaults = {
            "title": "General meeting",
            "startsAt": format_time_from_now(days=3),
            "endsAt": format_time_from_now(days=3, hours=2),
        }
        return await self.create_content(community, "events", defaults | fields)

    async def set_rsvp(self, event, account, answer="going"):
        await self.send_request(
            "PUT", f"/events/{event['id']}/rsvp", account, json={"answer": answer}
        )

    async def create_thread(self, community, author=None, **fields):
        defaults = {"title": "Rent reduction", "body": "What should we ask for?"}
        return await self.create_content(community, "threads", defaults | fields, author)

    async def create_post(self, thread_id, author, body="I kept a log.", **fields):
        return await self.send_request(
            "POST", f"/threads/{thread_id}/posts", author, json={"body": body, **fields}
        )

    async def upload_file(
        self, community, uploader=None, *, name="Minutes.pdf", content=b"%PDF-1.7", **params
    ):
        return await self.send_request(
            "POST",
            "/files",
            uploader or community.organizer,
            params={"communityId": community.id, **params},
            files={"file": (name, content)},
        )

    async def upload_image(self, community, uploader=None, *, content=None, **params):
        """Pass `community=None` for a profile photo."""
        return await self.send_request(
            "POST",
            "/images",
            uploader or community.organizer,
            params={"communityId": community.id, **params} if community else params,
            files={"file": content or build_image_bytes()},
        )

    async def create_report(self, community, reporter, target_type, target_id, **fields):
        target = {"communityId": community.id, "targetType": target_type, "targetId": target_id}
        await self.send_request(
            "POST", "/reports", reporter, json={**target, "reason": "spam", **fields}
        )

    async def moderate_target(
        self, community, action, target_type, target_id, moderator=None, **fields
    ):
        target = {"communityId": community.id, "targetType": target_type, "targetId": target_id}
        body = {**target, "action": action, **fields}
        await self.send_request(
            "POST", "/moderation-actions", moderator or community.organizer, json=body
        )
