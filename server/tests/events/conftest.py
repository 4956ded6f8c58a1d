import pytest

EDITABLE_FIELDS = ("title", "location", "description", "capacity", "startsAt", "endsAt")


@pytest.fixture
async def event(factory, community):
    return await factory.create_event(
        community, startsAt="2099-03-10T18:00:00Z", endsAt="2099-03-10T20:00:00Z", location="Hall 2"
    )


@pytest.fixture
def update_event(client, organizer):
    async def send_update(event, **changes):
        body = {name: event[name] for name in EDITABLE_FIELDS} | changes
        return await client.put(f"/events/{event['id']}", json=body, auth=organizer)

    return send_update


@pytest.fixture
def cancel_event(factory, organizer):
    async def send_cancellation(event):
        return await factory.send_request("POST", f"/events/{event['id']}/cancel", organizer)

    return send_cancellation
