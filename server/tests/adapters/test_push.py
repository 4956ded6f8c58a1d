import json
import socket

import httpx
import pytest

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
def sender():
    """A sender whose gateway port is bound but refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        _, port = bound_socket.getsockname()
        yield GatewayPushSender(
            gateway_url=f"http://127.0.0.1:{port}/api/push", ios_bundle_id="org.example.app"
        )


def mock_gateway(sender, response):
    requests = []

    def record_request(request):
        requests.append(request)
        return response

    sender.client = httpx.AsyncClient(transport=httpx.MockTransport(record_request))
    return requests


@pytest.mark.parametrize(
    ("platform", "expected_fields"),
    [
        (DevicePlatform.IOS, {"platform": 1, "topic": "org.example.app", "data": {"body": IDS}}),
        (DevicePlatform.ANDROID, {"platform": 2, "data": {"body": IDS, "channelId": "alerts"}}),
    ],
)
async def test_request_has_the_gorush_format_with_the_ids_under_body(
    sender, platform, expected_fields
):
    response = httpx.Response(200, json={"success": "ok", "counts": 1, "logs": []})
    requests = mock_gateway(sender, response)

    await sender.send(PushToken("device-token", platform), PAYLOAD)

    [request] = requests
    assert (request.method, request.url.path) == ("POST", "/api/push")
    assert json.loads(request.content)["notifications"] == [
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
        (httpx.Response(500, text="device-token"), "HTTP status 500"),
        (httpx.Response(200, text="<html>device-token</html>"), "ValidationError"),
        (
            httpx.Response(200, json={"success": "ok", "counts": 1, "logs": [FAILED_PUSH]}),
            r"quota of \[token\] exceeded",
        ),
        (
            httpx.Response(200, json={"success": "ok", "counts": 0, "logs": []}),
            "counts=0, so platform=ios is off in the gateway",
        ),
    ],
)
async def test_failure_raises_an_error_without_the_token(sender, response, expected_message):
    mock_gateway(sender, response)

    with pytest.raises(DeliveryError, match=f"^{expected_message}$"):
        await sender.send(TOKEN, PAYLOAD)


@pytest.mark.parametrize(
    "reason", ["Unregistered", "BadDeviceToken", "Requested entity was not found."]
)
async def test_unregistered_token_is_recognized(sender, reason):
    mock_gateway(sender, httpx.Response(200, json={"counts": 1, "logs": [{"error": reason}]}))

    with pytest.raises(UnregisteredTokenError):
        await sender.send(TOKEN, PAYLOAD)


async def test_unreachable_gateway_raises_a_delivery_error(sender):
    with pytest.raises(DeliveryError, match=r"^Connect"):
        await sender.send(TOKEN, PAYLOAD)
