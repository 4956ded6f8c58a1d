from http import HTTPStatus
from urllib.parse import urlencode

from fastapi.responses import RedirectResponse


def redirect_to_app(path: str, **parameters: str) -> RedirectResponse:
    """Redirect an HTTPS link to the app, because mail and chat apps do not open custom schemes."""
    return RedirectResponse(f"convoca://{path}?{urlencode(parameters)}", HTTPStatus.FOUND)
