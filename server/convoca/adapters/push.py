import re
from dataclasses import dataclass
from functools import cached_property
from typing import Protocol

import aiohttp
from pydantic import BaseModel, ValidationError

from convoca.adapters.errors import DeliveryError
from convoca.models.notifications import DevicePlatform

GORUSH_PLATFORM_IDS = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
GATEWAY_TIMEOUT_SECONDS = 15
# The app creates this channel.
ANDROID_CHANNEL_ID = "alerts"
# gorush passes on the reason codes of APNs and the error messages of FCM.
UNREGISTERED_REASON_PATTERN = re.compile(
    "unregistered|not.?registered|BadDeviceToken|ExpiredToken"
    "|requested entity was not found|not a valid FCM registration token",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class PushToken:
    value: str
    platform: DevicePlatform


@dataclass(frozen=True)
class PushPayload:
    """Passes through Apple or Google, so it holds ids and a generic line, never user content."""

    message: str
    data: dict[str, str]


class UnregisteredTokenError(DeliveryError):
    """Apple or Google does not know the token, so no later push can reach it."""


class PlatformDisabledError(DeliveryError):
    """The gateway has no credentials for the token's platform."""


class PushSender(Protocol):
    is_enabled: bool

    async def send(self, token: PushToken, payload: PushPayload) -> None: ...

    async def aclose(self) -> None: ...


class DisabledPushSender:
    is_enabled = False

    async def send(self, token: PushToken, payload: PushPayload) -> None:
        raise DeliveryError("PUSH_GATEWAY_URL is not set")

    async def aclose(self) -> None:
        pass


class GatewayFailure(BaseModel):
    error: str


class GatewayResponse(BaseModel):
    # 0 if the token's platform is disabled in the gateway.
    counts: int
    # gorush responds with status 200 to a failed push too, and lists each failure here.
    logs: list[GatewayFailure]


class GatewayPushSender:
    """Posts to a gateway that accepts the request format of gorush."""

    is_enabled = True

    def __init__(self, *, gateway_url: str, ios_bundle_id: str) -> None:
        self.gateway_url = gateway_url
        self.ios_bundle_id = ios_bundle_id

    @cached_property
    def client(self) -> aiohttp.ClientSession:
        """Created at first use, because it needs a running event loop."""
        return aiohttp.ClientSession(
            # The dispatcher limits the concurrency. A second limit would queue behind slow pushes.
            connector=aiohttp.TCPConnector(limit=0),
            timeout=aiohttp.ClientTimeout(total=GATEWAY_TIMEOUT_SECONDS),
            raise_for_status=True,
        )

    async def aclose(self) -> None:
        await self.client.close()

    def build_notification(self, token: PushToken, payload: PushPayload) -> dict[str, object]:
        notification = {
            "tokens": [token.value],
            "platform": GORUSH_PLATFORM_IDS[token.platform],
            "message": payload.message,
            "sound": "default",
        }
        # expo-notifications exposes "body" as content.data, and on iOS no other key.
        data = {"body": payload.data}
        # For Android, gorush reads "topic" as an FCM topic and would broadcast to it.
        if token.platform is DevicePlatform.IOS:
            return {**notification, "data": data, "topic": self.ios_bundle_id}
        return {**notification, "data": {**data, "channelId": ANDROID_CHANNEL_ID}}

    async def post_notification(self, notification: dict[str, object]) -> GatewayResponse:
        try:
            async with self.client.post(
                self.gateway_url, json={"notifications": [notification]}, allow_redirects=False
            ) as response:
                return GatewayResponse.model_validate_json(await response.read())
        except aiohttp.ClientResponseError as error:
            raise DeliveryError(f"HTTP status {error.status}") from None
        except (aiohttp.ClientError, TimeoutError, ValidationError) as error:
            raise DeliveryError(type(error).__name__) from None

    async def send(self, token: PushToken, payload: PushPayload) -> None:
        result = await self.post_notification(self.build_notification(token, payload))
        if result.logs:
            reason = result.logs[0].error.replace(token.value, "[token]")
            if UNREGISTERED_REASON_PATTERN.search(reason):
                raise UnregisteredTokenError(reason)
            raise DeliveryError(reason)
        if result.counts == 0:
            raise PlatformDisabledError(
                f"counts=0, so platform={token.platform} is off in the gateway"
            )
