class MeetingDriver:
    """Sends a meeting's requests, by default as the organizer. A person is anything with an id."""

    def __init__(self, factory, organizer, body):
        self.factory = factory
        self.organizer = organizer
        self.id = body["id"]
        self.event_id = body["eventId"]
        self.code = body["checkIn"]["code"]
        self.path = f"/meetings/{self.id}"

    async def send_request(self, method, path, account=None, **body):
        auth = account or self.organizer
        return await self.factory.client.request(method, path, json=body, auth=auth)

    async def execute_request(self, method, path, account=None, **body):
        return await self.factory.send_request(method, path, account or self.organizer, json=body)

    async def get_json(self, suffix="", account=None):
        return await self.factory.get_json(self.path + suffix, account or self.organizer)

    async def get_counts(self):
        body = await self.get_json()
        return body["presentCount"], body["proxyCount"]

    async def check_in(self, *people):
        for person in people:
            await self.execute_request("PUT", f"{self.path}/attendance/{person.id}")

    async def check_out(self, person):
        await self.execute_request("DELETE", f"{self.path}/attendance/{person.id}")

    async def send_proxy(self, giver, holder, account=None):
        path = f"{self.path}/proxies/{giver.id}"
        return await self.send_request("PUT", path, account, holderId=holder.id)

    async def start_meeting(self, *present_people):
        await self.check_in(*present_people)
        await self.execute_request("POST", f"{self.path}/start")

    async def end_meeting(self):
        await self.execute_request("POST", f"{self.path}/end")

    async def finalize_minutes(self):
        await self.end_meeting()
        await self.execute_request("POST", f"{self.path}/minutes/finalize")

    async def add_item(self, title="Roof", **fields):
        return await self.execute_request("POST", f"{self.path}/items", title=title, **fields)

    async def add_motion(self, **fields):
        path = f"/agenda-items/{(await self.add_item())['id']}/polls"
        defaults = {"kind": "yes_no_abstain", "question": "Fix the roof"}
        return await self.execute_request("POST", path, **defaults | fields)

    async def send_poll_action(self, poll, action, **body):
        return await self.send_request("POST", f"/polls/{poll['id']}/{action}", **body)

    async def execute_poll_action(self, poll, action, **body):
        return await self.execute_request("POST", f"/polls/{poll['id']}/{action}", **body)

    async def get_poll(self, poll, account=None):
        return await self.factory.get_json(f"/polls/{poll['id']}", account or self.organizer)

    async def hold_vote(self, poll, voter, choice):
        await self.execute_poll_action(poll, "open", allowsNoQuorum=True)
        await self.factory.cast_ballot(poll, voter, choice=choice)
        return await self.execute_poll_action(poll, "close")


async def create_meeting(factory, community, **rules):
    path = f"/events/{(await factory.create_event(community))['id']}/meeting"
    body = await factory.send_request("PUT", path, community.organizer, json=rules)
    return MeetingDriver(factory, community.organizer, body)
