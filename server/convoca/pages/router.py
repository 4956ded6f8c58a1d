from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from convoca.communities.invite_codes import group_invite_code
from convoca.core.settings import AppSettings
from convoca.core.text import normalize_code
from convoca.memberships.router import InviteCode
from convoca.pages.about import AboutPage, render_about_text
from convoca.pages.app_links import SharedContentType, build_app_link
from convoca.pages.invalid_links import PageRoute
from convoca.rendering.html import render_page
from convoca.rendering.negotiation import PublicLocalizer

# No route here reads the database, so no page reveals whether a code or an item exists.
router = APIRouter(tags=["pages"], default_response_class=HTMLResponse, route_class=PageRoute)


@router.get("/links/invite/{code}")
async def open_invite_link(
    settings: AppSettings, localizer: PublicLocalizer, code: InviteCode
) -> HTMLResponse:
    normalized_code = normalize_code(code)
    return render_page(
        "pages/templates/invite.html",
        localizer,
        settings=settings,
        grouped_code=group_invite_code(normalized_code),
        app_link=build_app_link(settings, "join", code=normalized_code),
    )


@router.get("/links/sign-in")
async def open_sign_in_link(
    settings: AppSettings, localizer: PublicLocalizer, email: str = "", code: str = ""
) -> Response:
    """The page reads `email` and `code` from the URL fragment. In the query, they redirect."""
    if email and code:
        app_link = build_app_link(settings, "sign-in", email=email, code=code)
        return RedirectResponse(app_link, HTTPStatus.FOUND)
    return render_page(
        "pages/templates/sign_in.html", localizer, app_link=build_app_link(settings, "sign-in")
    )


@router.get("/links/open")
async def open_server_link(settings: AppSettings, localizer: PublicLocalizer) -> HTMLResponse:
    return render_page(
        "pages/templates/content.html",
        localizer,
        settings=settings,
        title_key="server",
        app_link=build_app_link(settings, "open"),
    )


@router.get("/links/check-in/{meeting_id}/{code}")
async def open_check_in_link(
    settings: AppSettings, localizer: PublicLocalizer, meeting_id: UUID, code: InviteCode
) -> HTMLResponse:
    return render_page(
        "pages/templates/content.html",
        localizer,
        settings=settings,
        title_key="meeting",
        app_link=build_app_link(
            settings, "open", type="meeting", id=str(meeting_id), code=normalize_code(code)
        ),
    )


@router.get("/links/{content_type}/{content_id}")
async def open_content_link(
    settings: AppSettings,
    localizer: PublicLocalizer,
    content_type: SharedContentType,
    content_id: UUID,
) -> HTMLResponse:
    return render_page(
        "pages/templates/content.html",
        localizer,
        settings=settings,
        title_key=content_type,
        app_link=build_app_link(settings, "open", type=content_type, id=str(content_id)),
    )


# Synchronous, so that FastAPI reads the file in a worker thread.
@router.get("/about/{page}")
def get_about_page(
    settings: AppSettings, localizer: PublicLocalizer, page: AboutPage
) -> HTMLResponse:
    return render_page(
        "pages/templates/about.html",
        localizer,
        settings=settings,
        page=page,
        text=render_about_text(page, localizer.language, settings.page_directory),
    )
