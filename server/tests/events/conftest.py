import pytest

EDITABLE_FIELDS = ("title", "location", "description", "capacity", "startsAt", "endsAt")


@pytest.fixture
async def event(factory, community):
    return await factory.create_event(
        community, startsAt="2099-03-10T18:00:00Z", endsAt="2099-03-10T20:00:00Z", location="Hall 2"
    )


@pytest.fixture
def update_event(client, organizer):
    async def send_update(event, scope="this", **changes):
        body = {name: event[name] for name in EDITABLE_FIELDS} | changes
        return await client.put(f"/events/{event['id']}?scope={scope}", json=body, auth=organizer)

    return send_update


@pytest.fixture
def cancel_event(factory, organizer):
    async def send_cancellation(event, scope="this"):
        return await factory.send_request(
            "POST", f"/events/{event['id']}/cancel?scope={scope}", organizer
        )

    return send_cancellation


@pytest.fixture
def get_event(factory, organizer):
    async def get_detail(event, account=organizer):
        return await factory.get_json(f"/events/{event['id']}", account)

    return get_detail


@pytest.fixture
def list_events(factory, community, organizer):
    async def list_all_events():
        path = f"/communities/{community.id}/events"
        return await factory.list_items(path, organizer, endsAfter="2020-01-01T00:00Z")

    return list_all_events


@pytest.fixture
def sign_up(client):
    async def send_signup(event, task, account):
        return await client.put(f"/events/{event['id']}/tasks/{task['id']}/signup", auth=account)

    return send_signup
