from dataclasses import replace
from uuid import UUID

from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import require_role
from convoca.communities.invite_codes import group_invite_code
from convoca.core.clock import get_current_time
from convoca.core.database import get_deletable_row
from convoca.core.errors import ErrorCode, NotFoundError
from convoca.core.settings import Settings
from convoca.models.communities import Community, Role
from convoca.models.users import Language
from convoca.rendering.html import render_page
from convoca.rendering.localizer import Localizer
from convoca.rendering.qr_codes import render_qr_code


async def render_poster(
    session: AsyncSession,
    settings: Settings,
    localizer: Localizer,
    *,
    actor: Actor,
    community_id: UUID,
    languages: list[Language] | None,
) -> HTMLResponse:
    require_role(actor, community_id, Role.ORGANIZER)
    community = await get_deletable_row(session, Community, community_id)
    code, expires_at = community.invite_code, community.invite_expires_at
    if code is None or expires_at is None or expires_at <= get_current_time():
        raise NotFoundError(ErrorCode.INVALID_CODE)

    localizers = [
        replace(localizer, language=language)
        for language in dict.fromkeys(languages or [community.language])
    ]
    link = settings.build_public_url(f"/links/invite/{code}")
    return render_page(
        "memberships/templates/poster.html",
        localizers[0],
        localizers=localizers,
        community_name=community.name,
        link=link,
        qr_code=render_qr_code(link),
        grouped_code=group_invite_code(code),
        expires_at=expires_at,
    )
