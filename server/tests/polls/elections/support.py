from tests.polls.support import PollDriver, replace_strings


class RosterDriver:
    """Names entries by their display name."""

    def __init__(self, factory, community):
        self.factory = factory
        self.community = community
        self.entry_ids = {}

    async def add_entry(self, name, household=None, account=None, **fields):
        body = {"displayName": name, "household": household, **fields}
        self.entry_ids[name] = (await self.factory.create_content(self.community, "roster", body))[
            "id"
        ]
        if account:
            await self.link_entry(name, account)

    async def send_request(self, method, name, suffix="", **options):
        path = f"/roster-entries/{self.entry_ids[name]}{suffix}"
        return await self.factory.client.request(
            method, path, auth=self.community.organizer, **options
        )

    async def send_link(self, name, account):
        return await self.send_request(
            "PUT", name, "/user", json={"userId": account and account.id}
        )

    async def link_entry(self, name, account):
        response = await self.send_link(name, account)
        assert response.is_success, response.text


class ElectionDriver(PollDriver):
    async def get_voter_id(self, name):
        [voter] = (await self.get_json("/voters", query=name))["items"]
        return voter["id"]

    async def send_paper(self, name, method="POST"):
        return await self.send_request(
            method, f"/voters/{await self.get_voter_id(name)}/paper-ballot"
        )

    async def issue_papers(self, *names):
        for name in names:
            response = await self.send_paper(name)
            assert response.status_code == 204, response.text

    async def send_count(self, papers, teller=None, **fields):
        body = {"papers": replace_strings(papers, self.ids_by_label), **fields}
        return await self.send_request("PUT", "/paper-count", teller, json=body)

    async def send_confirmation(self, teller=None, version=2):
        return await self.send_request(
            "POST", "/paper-count/confirm", teller, json={"expectedVersion": version}
        )


def build_totals(paper_count, mark_counts, spoiled_count=0):
    return {
        "totals": {"paperCount": paper_count, "markCounts": mark_counts},
        "spoiledCount": spoiled_count,
    }
