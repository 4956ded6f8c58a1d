from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from convoca.core.database import DatabaseSession
from convoca.core.settings import AppSettings
from convoca.notifications.preferences import set_email_alerts
from convoca.notifications.unsubscribe_tokens import decode_unsubscribe_token
from convoca.rendering.html import render_page
from convoca.rendering.localizer import Localizer
from convoca.rendering.negotiation import PublicLocalizer

TEMPLATE_PATH = "notifications/templates/unsubscribe.html"

router = APIRouter(default_response_class=HTMLResponse)


def render_invalid_link_page(localizer: Localizer) -> HTMLResponse:
    response = render_page(TEMPLATE_PATH, localizer, state="invalid")
    response.status_code = HTTPStatus.NOT_FOUND
    return response


@router.get("/links/unsubscribe/{token}")
async def get_unsubscribe_page(
    settings: AppSettings, localizer: PublicLocalizer, token: str
) -> HTMLResponse:
    """Only asks, because mail scanners fetch every link."""
    if decode_unsubscribe_token(settings, token) is None:
        return render_invalid_link_page(localizer)
    return render_page(TEMPLATE_PATH, localizer, state="subscribed")


@router.post("/links/unsubscribe/{token}")
async def unsubscribe_from_email_alerts(
    session: DatabaseSession, settings: AppSettings, localizer: PublicLocalizer, token: str
) -> HTMLResponse:
    """The target of the page's form and of one-click unsubscription (RFC 8058)."""
    user_id = decode_unsubscribe_token(settings, token)
    if user_id is None:
        return render_invalid_link_page(localizer)
    await set_email_alerts(session, user_id=user_id, is_enabled=False)
    return render_page(TEMPLATE_PATH, localizer, state="unsubscribed")
