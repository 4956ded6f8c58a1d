from collections.abc import Callable, Coroutine
from http import HTTPStatus

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute

from convoca.authorization.accept_language import parse_accept_language
from convoca.rendering.html import render_page
from convoca.rendering.negotiation import build_public_localizer


async def render_invalid_link(request: Request) -> Response:
    language = parse_accept_language(request.headers.get("Accept-Language", ""))
    localizer = await build_public_localizer(language)
    response = render_page("pages/templates/invalid_link.html", localizer)
    response.status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    return response


class PageRoute(APIRoute):
    """Answers a truncated or mistyped link with a page instead of a JSON error."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except RequestValidationError:
                return await render_invalid_link(request)

        return handle_page_request
