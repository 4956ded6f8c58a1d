from uuid import UUID

from fastapi.responses import HTMLResponse
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.file_storage import FileStorage
from convoca.announcements.queries import get_visible_announcement
from convoca.announcements.recipients import (
    build_recipients,
    get_tracked_announcement,
    select_current_recipients,
)
from convoca.announcements.service import require_published
from convoca.authorization.actor import Actor
from convoca.core.database import get_deletable_row
from convoca.core.formatted_text import convert_to_html
from convoca.core.settings import Settings
from convoca.files.attachments import list_attachments
from convoca.images.embedding import list_embedded_images
from convoca.models.communities import Community, Membership
from convoca.rendering.html import render_page
from convoca.rendering.localizer import Localizer
from convoca.rendering.qr_codes import render_qr_code


async def render_notice(
    session: AsyncSession,
    settings: Settings,
    storage: FileStorage,
    localizer: Localizer,
    *,
    actor: Actor,
    announcement_id: UUID,
) -> HTMLResponse:
    """Render the announcement without its author, because non-members read a posted notice."""
    announcement = await get_visible_announcement(session, actor, announcement_id)
    require_published(announcement)

    community = await get_deletable_row(session, Community, announcement.community_id)
    attachments = await list_attachments(session, actor, announcement_id)
    text = announcement.get_text(localizer.language)
    return render_page(
        "announcements/templates/notice.html",
        localizer,
        community_name=community.name,
        announcement=announcement,
        title=text.title,
        body=convert_to_html(text.body, announcement.text_format),
        images=await list_embedded_images(session, storage, announcement.images),
        attachment_names=[file.name for file in attachments if not file.is_hidden],
        qr_code=render_qr_code(settings.build_public_url(f"/links/announcement/{announcement_id}")),
    )


async def render_unacknowledged_list(
    session: AsyncSession, localizer: Localizer, *, actor: Actor, announcement_id: UUID
) -> HTMLResponse:
    announcement = await get_tracked_announcement(session, actor, announcement_id)

    community = await get_deletable_row(session, Community, announcement.community_id)
    user_rows = await session.execute(
        select_current_recipients(announcement, acknowledged=False).order_by(
            Membership.search_name, Membership.user_id
        )
    )
    community_rows = await session.execute(
        select(Community.id, Community.name).filter_by(root_id=community.root_id)
    )
    return render_page(
        "announcements/templates/unacknowledged.html",
        localizer,
        community_name=community.name,
        announcement_title=announcement.get_text(localizer.language).title,
        recipients=await build_recipients(session, actor, community, user_rows.all()),
        community_names_by_id={row.id: row.name for row in community_rows},
    )
