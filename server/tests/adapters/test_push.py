import json
import socket

import httpx
import pytest

from convoca.adapters.push import GatewayPushSender, PushDeliveryError, PushPayload, PushToken
from convoca.models.notifications import DevicePlatform

PAYLOAD = PushPayload("New reply", {"id": "1", "kind": "reply_posted", "refId": "2", "postId": "3"})
TOKEN = PushToken("device-token", DevicePlatform.IOS)
FAILED_PUSH = {"type": "failed-push", "token": "device-token", "error": "max capacity reached"}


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
        (DevicePlatform.IOS, {"platform": 1, "topic": "org.example.app"}),
        (DevicePlatform.ANDROID, {"platform": 2}),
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
            "data": {"body": {"id": "1", "kind": "reply_posted", "refId": "2", "postId": "3"}},
            **expected_fields,
        }
    ]


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (httpx.Response(500, text="device-token"), "HTTPStatusError"),
        (httpx.Response(200, text="<html>device-token</html>"), "ValidationError"),
        (
            httpx.Response(200, json={"success": "ok", "counts": 1, "logs": [FAILED_PUSH]}),
            "the gateway reported a failed push",
        ),
    ],
)
async def test_failure_raises_an_error_without_the_token(sender, response, expected_message):
    mock_gateway(sender, response)

    with pytest.raises(PushDeliveryError, match=f"^{expected_message}$"):
        await sender.send(TOKEN, PAYLOAD)


async def test_unreachable_gateway_raises_a_delivery_error(sender):
    with pytest.raises(PushDeliveryError, match=r"^Connect"):
        await sender.send(TOKEN, PAYLOAD)
