from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from convoca.core.error_handlers import build_error_response
from convoca.core.errors import ErrorCode

PRIVACY_HEADERS = [
    # Without no-store, the phone's HTTP cache would write ballots and posts to disk.
    (b"cache-control", b"no-store"),
    (b"x-content-type-options", b"nosniff"),
    (b"referrer-policy", b"no-referrer"),
]


class PrivacyHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], *PRIVACY_HEADERS]
            await send(message)

        await self.app(scope, receive, send_with_headers)


def is_body_limit_response(message: Message) -> bool:
    return (
        message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and Headers(raw=message["headers"])["content-type"] != "application/json"
    )


class BodyLimitErrorMiddleware:
    """Replace Starlette's plain-text 413, which bypasses the exception handlers, with JSON."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_body_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_body_too_large
            is_body_too_large = is_body_too_large or is_body_limit_response(message)
            if not is_body_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_body_too_large:
            response = build_error_response(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                ErrorCode.REQUEST_TOO_LARGE,
                "the request body exceeds the route's size limit",
            )
            await response(scope, receive, send)
