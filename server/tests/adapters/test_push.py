from contextlib import aclosing
from types import SimpleNamespace

import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer

from convoca.adapters.errors import DeliveryError
from convoca.adapters.push import GatewayPushSender, PushPayload, PushToken, UnregisteredTokenError
from convoca.models.notifications import DevicePlatform

IDS = {"id": "1", "kind": "reply_posted", "refId": "2", "postId": "3"}
PAYLOAD = PushPayload("New reply", IDS)
TOKEN = PushToken("device-token", DevicePlatform.IOS)
FAILED_PUSH = {
    "type": "failed-push",
    "token": "device-token",
    "error": "quota of device-token exceeded",
}


@pytest.fixture
async def gateway():
    gateway = SimpleNamespace(requests=[], response=web.json_response({"counts": 1, "logs": []}))

    async def record_request(request):
        gateway.requests.append((request.method, request.path, await request.json()))
        return gateway.response

    async with RawTestServer(record_request) as gateway.server:
        yield gateway


@pytest.fixture
async def sender(gateway):
    gateway_url = str(gateway.server.make_url("/api/push"))
    sender = GatewayPushSender(gateway_url=gateway_url, ios_bundle_id="org.example.app")
    async with aclosing(sender):
        yield sender


@pytest.mark.parametrize(
    ("platform", "expected_fields"),
    [
        (DevicePlatform.IOS, {"platform": 1, "topic": "org.example.app", "data": {"body": IDS}}),
        (DevicePlatform.ANDROID, {"platform": 2, "data": {"body": IDS, "channelId": "alerts"}}),
    ],
)
async def test_request_has_the_gorush_format_with_the_ids_under_body(
    gateway, sender, platform, expected_fields
):
    await sender.send(PushToken("device-token", platform), PAYLOAD)

    [(method, path, body)] = gateway.requests
    assert (method, path) == ("POST", "/api/push")
    assert body["notifications"] == [
        {
            "tokens": ["device-token"],
            "message": "New reply",
            "sound": "default",
            **expected_fields,
        }
    ]


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (web.Response(status=500, text="device-token"), "HTTP status 500"),
        (web.Response(text="<html>device-token</html>"), "ValidationError"),
        (
            web.json_response({"success": "ok", "counts": 1, "logs": [FAILED_PUSH]}),
            r"quota of \[token\] exceeded",
        ),
        (
            web.json_response({"success": "ok", "counts": 0, "logs": []}),
            "counts=0, so platform=ios is off in the gateway",
        ),
    ],
)
async def test_failure_raises_an_error_without_the_token(
    gateway, sender, response, expected_message
):
    gateway.response = response

    with pytest.raises(DeliveryError, match=f"^{expected_message}$"):
        await sender.send(TOKEN, PAYLOAD)


@pytest.mark.parametrize(
    "reason", ["Unregistered", "BadDeviceToken", "Requested entity was not found."]
)
async def test_unregistered_token_is_recognized(gateway, sender, reason):
    gateway.response = web.json_response({"counts": 1, "logs": [{"error": reason}]})

    with pytest.raises(UnregisteredTokenError):
        await sender.send(TOKEN, PAYLOAD)


async def test_unreachable_gateway_raises_a_delivery_error(gateway, sender):
    await gateway.server.close()

    with pytest.raises(DeliveryError, match=r"^ClientConnectorError$"):
        await sender.send(TOKEN, PAYLOAD)
