import pytest


@pytest.fixture
def register_device(factory):
    async def send_device_token(account, token="phone", platform="ios"):
        body = {"token": token, "platform": platform}
        await factory.send_request("PUT", "/me/device-token", account, json=body)

    return send_device_token


@pytest.fixture
async def member(member, register_device):
    """A member whose device token is "phone"."""
    await register_device(member)
    return member


@pytest.fixture
def dispatch_pushes(send_deliveries, adapters):
    async def list_pushed_tokens():
        """Send what is due and return the device tokens of all pushes sent during the test."""
        await send_deliveries()
        return sorted(push.token.value for push in adapters.push_sender.pushes)

    return list_pushed_tokens


@pytest.fixture
async def reply(factory, community, organizer, member):
    """The organizer's reply in a thread that the member started."""
    thread = await factory.create_thread(community, member)
    return await factory.create_post(thread["id"], organizer)
