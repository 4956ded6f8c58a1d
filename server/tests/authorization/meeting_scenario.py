from uuid import uuid4


class MeetingScenario:
    """The values of `Scenario` that the meeting rows name."""

    async def post_as_organizer(self, path_template, body=None):
        return await self.send_as_organizer("POST", await self.render_template(path_template), body)

    async def create_meeting_id(self, electorate="members"):
        path = await self.render_template("/events/{event_id}/meeting")
        body = {"electorate": electorate, "maxProxiesPerHolder": 1}
        return (await self.send_as_organizer("PUT", path, body))["id"]

    async def create_household_meeting_id(self):
        return await self.create_meeting_id("households")

    async def create_resident_id(self):
        sub_community_id = self.community.id if self.community.parent else None
        body = {"displayName": "Ruth", "household": "4C", "subCommunityId": sub_community_id}
        return (await self.factory.create_content(self.root, "roster", body))["id"]

    async def create_check_in_code(self):
        path = await self.render_template("/meetings/{meeting_id}")
        return (await self.send_as_organizer("GET", path))["checkIn"]["code"]

    async def create_member_id(self):
        return self.member.id

    async def create_giver_id(self):
        path = await self.render_template("/meetings/{meeting_id}/proxies/{user_id}")
        await self.send_as_organizer("PUT", path, {"holderId": self.member.id})
        return await self.get_value("user_id")

    async def create_started_meeting_id(self):
        return (await self.post_as_organizer("/meetings/{meeting_id}/start"))["id"]

    async def create_ended_meeting_id(self):
        return (await self.post_as_organizer("/meetings/{started_meeting_id}/end"))["id"]

    async def create_final_meeting_id(self):
        await self.post_as_organizer("/meetings/{ended_meeting_id}/minutes/finalize")
        return await self.get_value("meeting_id")

    async def create_item_id(self):
        item = await self.post_as_organizer("/meetings/{meeting_id}/items", {"title": "Roof"})
        return item["id"]

    async def create_note_id(self):
        body = {"id": str(uuid4()), "text": "Two quotes"}
        await self.post_as_organizer("/agenda-items/{item_id}/notes", body)
        return body["id"]

    async def create_motion_id(self):
        code = await self.get_value("check_in_code")
        await self.post_as_organizer("/meetings/{started_meeting_id}/check-in", {"code": code})
        body = {"kind": "yes_no", "question": "Fix the roof"}
        return (await self.post_as_organizer("/agenda-items/{item_id}/polls", body))["id"]
