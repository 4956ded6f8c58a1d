import pytest


@pytest.fixture
async def child(factory, community):
    return await factory.create_sub_community(community)


@pytest.fixture
async def grandchild(factory, child):
    return await factory.create_sub_community(child, name="Floor 3")


@pytest.fixture
def accept_invite(client):
    def send_request(community, account):
        return client.post(f"/invites/{community.invite_code}/accept", auth=account)

    return send_request


@pytest.fixture
def change_role(client):
    def send_request(community, account, role, *, actor=None):
        path = f"/communities/{community.id}/members/{account.id}"
        return client.patch(path, json={"role": role}, auth=actor or community.organizer)

    return send_request


@pytest.fixture
def leave_community(client):
    def send_request(community, account):
        return client.delete(f"/communities/{community.id}/members/{account.id}", auth=account)

    return send_request


@pytest.fixture
def get_roles(factory):
    async def get_roles_by_community_name(account):
        items = await factory.list_items("/communities", account)
        return {item["name"]: item["role"] for item in items if item["role"]}

    return get_roles_by_community_name
