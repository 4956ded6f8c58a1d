from dataclasses import dataclass
from typing import Protocol

import httpx
from pydantic import BaseModel, ValidationError

from convoca.models.notifications import DevicePlatform

GORUSH_PLATFORM_IDS = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
GATEWAY_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class PushToken:
    value: str
    platform: DevicePlatform


@dataclass(frozen=True)
class PushPayload:
    """Passes through Apple or Google, so it holds ids and a generic line, never user content."""

    message: str
    data: dict[str, str]


class PushDeliveryError(Exception):
    """Delivery failed. The message names the cause and never the token."""


class PushSender(Protocol):
    async def send(self, token: PushToken, payload: PushPayload) -> None: ...


class DisabledPushSender:
    async def send(self, token: PushToken, payload: PushPayload) -> None:
        """Discard the push. Used when PUSH_GATEWAY_URL is unset."""


class GatewayResponse(BaseModel):
    # gorush responds with status 200 to a failed push too, and lists each failure here.
    logs: list[object]


class GatewayPushSender:
    """Posts to a gateway that accepts the request format of gorush."""

    def __init__(self, *, gateway_url: str, ios_bundle_id: str) -> None:
        self.gateway_url = gateway_url
        self.ios_bundle_id = ios_bundle_id
        self.client = httpx.AsyncClient(timeout=GATEWAY_TIMEOUT_SECONDS)

    async def send(self, token: PushToken, payload: PushPayload) -> None:
        notification = {
            "tokens": [token.value],
            "platform": GORUSH_PLATFORM_IDS[token.platform],
            "message": payload.message,
            "sound": "default",
            # expo-notifications exposes "body" as content.data, and on iOS no other key.
            "data": {"body": payload.data},
        }
        # For Android, gorush reads "topic" as an FCM topic and would broadcast to it.
        if token.platform is DevicePlatform.IOS:
            notification["topic"] = self.ios_bundle_id
        try:
            response = await self.client.post(
                self.gateway_url, json={"notifications": [notification]}
            )
            result = GatewayResponse.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise PushDeliveryError(type(error).__name__) from None
        if result.logs:
            raise PushDeliveryError("the gateway reported a failed push")
