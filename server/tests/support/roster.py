from io import BytesIO

from openpyxl import Workbook


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def pick_fields(items, *names):
    return [tuple(item[name] for name in names) for item in items]


class RosterClient:
    """Sends roster requests as the community's organizer."""

    def __init__(self, factory, community):
        self.factory = factory
        self.organizer = community.organizer
        self.path = f"/communities/{community.id}/roster"

    async def send_request(self, method, path, **options):
        return await self.factory.client.request(method, path, auth=self.organizer, **options)

    async def create_entry(self, name="Ana García", **fields):
        body = {"displayName": name, **fields}
        return await self.factory.send_request("POST", self.path, self.organizer, json=body)

    async def update_entry(self, entry, **changes):
        return await self.send_request(
            "PUT", f"/roster-entries/{entry['id']}", json=entry | changes
        )

    async def link_entry(self, entry, account):
        body = {"userId": account and account.id}
        return await self.send_request("PUT", f"/roster-entries/{entry['id']}/user", json=body)

    async def designate_voter(self, entry):
        return await self.send_request("PUT", f"/roster-entries/{entry['id']}/designation")

    async def list_fields(self, *names, **params):
        return pick_fields(
            await self.factory.list_items(self.path, self.organizer, **params), *names
        )

    async def list_names(self, **params):
        return [name for (name,) in await self.list_fields("displayName", **params)]

    async def list_voter_names(self):
        entries = await self.list_fields("displayName", "isDesignatedVoter")
        return [name for name, is_designated_voter in entries if is_designated_voter]

    async def get_summary(self):
        return await self.factory.get_json(f"{self.path}/summary", self.organizer)

    async def export_file(self):
        return (await self.send_request("GET", f"{self.path}/export")).content

    async def upload_file(self, action, content, **params):
        files = {"file": ("residents", content)}
        return await self.send_request("POST", f"{self.path}/{action}", files=files, params=params)

    async def preview_file(self, content, **params):
        return (await self.upload_file("import-preview", content, **params)).json()

    async def import_file(self, content, **params):
        return (await self.upload_file("import", content, **params)).json()
