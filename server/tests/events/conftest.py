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


@pytest.fixture
def create_series(factory, community, list_events, get_event):
    """The default is Tuesdays at 19:00 in Berlin: 18 and 25 March, and 1 April in summer time."""

    async def create_and_list_occurrences(recurrence=None, **fields):
        defaults = {"frequency": "weekly", "until": "2031-04-01", "timeZone": "Europe/Berlin"}
        await factory.create_event(
            community,
            title="Training",
            startsAt="2031-03-18T18:00Z",
            endsAt="2031-03-18T19:00Z",
            recurrence=defaults | (recurrence or {}),
            **fields,
        )
        return [await get_event(event) for event in await list_events()]

    return create_and_list_occurrences


@pytest.fixture
async def occurrences(create_series):
    return await create_series()
