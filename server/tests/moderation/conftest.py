import pytest

APPEAL_TEXT = "I only wanted someone to talk to them."


class ModerationClient:
    """Sends moderation requests for one community. A target is a (type, id) pair."""

    def __init__(self, client, factory, community):
        self.client = client
        self.factory = factory
        self.community = community

    def build_reference(self, target):
        return {"communityId": self.community.id, "targetType": target[0], "targetId": target[1]}

    async def send_report(self, reporter, target, **fields):
        body = {**self.build_reference(target), "reason": "spam", **fields}
        return await self.client.post("/reports", json=body, auth=reporter)

    async def create_reports(self, target, count):
        reporters = await self.factory.create_members(self.community, count)
        for reporter in reporters:
            await self.factory.create_report(self.community, reporter, *target)
        return reporters

    async def send_action(self, moderator, action, target, **fields):
        body = {**self.build_reference(target), "action": action, **fields}
        return await self.client.post("/moderation-actions", json=body, auth=moderator)

    async def create_action(self, moderator, action, target, **fields):
        """Take an action that must succeed, and return its id."""
        await self.factory.moderate_target(self.community, action, *target, moderator, **fields)
        return (await self.list_history())[0]["id"]

    async def create_automatic_hide(self, target):
        await self.create_reports(target, 3)
        return (await self.list_history())[0]["id"]

    async def send_reversal(self, moderator, action_id):
        return await self.client.post(f"/moderation-actions/{action_id}/reverse", auth=moderator)

    async def send_appeal(self, account, action_id, text=APPEAL_TEXT):
        path = f"/moderation-actions/{action_id}/appeal"
        return await self.client.post(path, json={"text": text}, auth=account)

    async def send_decision(self, account, action_id, status):
        path = f"/moderation-actions/{action_id}/appeal"
        return await self.client.patch(path, json={"status": status}, auth=account)

    async def list_items(self, resource, account=None, **params):
        path = f"/communities/{self.community.id}/{resource}"
        return await self.factory.list_items(path, account or self.community.organizer, **params)

    async def list_history(self, account=None):
        return await self.list_items("moderation-actions", account)


@pytest.fixture
def moderation(client, factory, community):
    return ModerationClient(client, factory, community)


@pytest.fixture
async def building(factory, community, member):
    """A sub-community that `member` has joined and `moderator` has not."""
    building = await factory.create_sub_community(community)
    await factory.add_member(building, member)
    return building


@pytest.fixture
async def reader(factory, community):
    return await factory.create_member(community, name="Amal Khoury")


@pytest.fixture
async def thread_id(factory, community, reader):
    return (await factory.create_thread(community, reader))["id"]


@pytest.fixture
async def post_target(factory, thread_id, member):
    post = await factory.create_post(thread_id, member, "Their number is 555-0142.")
    return "post", post["id"]


@pytest.fixture
def get_post(factory, thread_id, post_target, reader):
    async def get_target_post(account=reader):
        return (await factory.list_items(f"/threads/{thread_id}/posts", account))[1]

    return get_target_post


@pytest.fixture
def get_mute(factory, thread_id, member):
    async def get_member_mute():
        return (await factory.get_json(f"/threads/{thread_id}", member))["mute"]

    return get_member_mute


@pytest.fixture(params=["post", "announcement", "file", "user"])
def create_target(request, factory):
    """Create a target of each type. It belongs to the organizer of the given community."""
    creators = {
        "post": factory.create_thread,
        "announcement": factory.create_announcement,
        "file": factory.upload_file,
    }

    async def create_organizer_target(community):
        if request.param == "user":
            return "user", community.organizer.id
        return request.param, (await creators[request.param](community))["id"]

    return create_organizer_target
