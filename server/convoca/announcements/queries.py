from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Nullable, Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from convoca.announcements.schemas import (
    AcknowledgementProgress,
    AnnouncementDetail,
    AnnouncementSummary,
    AnnouncementTextResponse,
    AnnouncementTranslation,
)
from convoca.authorization.actor import Actor
from convoca.authorization.filters import (
    IdExpression,
)
from convoca.authorization.permissions import (
    can_see_hidden_content,
    get_content,
    require_membership,
)
from convoca.authorization.roles import get_role, get_staff_roles
from convoca.core.clock import get_current_time
from convoca.core.errors import NotFoundError
from convoca.core.formatted_text import convert_to_plain_text
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.core.text import build_excerpt
from convoca.files.attachments import list_attachments
from convoca.images.schemas import parse_images
from convoca.models.announcements import (
    Announcement,
    AnnouncementReceipt,
    AnnouncementStatus,
    AnnouncementVersion,
)
from convoca.models.communities import Role
from convoca.texts.schemas import build_translation_responses
from convoca.users.schemas import summarize_user

REMINDER_INTERVAL = timedelta(days=1)
IS_PUBLISHED = Announcement.status == AnnouncementStatus.PUBLISHED


def match_receipt(user_id: IdExpression) -> ColumnElement[bool]:
    return and_(
        AnnouncementReceipt.announcement_id == Announcement.id,
        AnnouncementReceipt.user_id == user_id,
    )


def select_announcements_with_receipt(
    user_id: IdExpression,
) -> Select[Announcement, bool | None, datetime | None]:
    return (
        select(
            Announcement, Nullable(AnnouncementReceipt.is_seen), AnnouncementReceipt.acknowledged_at
        )
        .options(defer(Announcement.reply_count))
        .outerjoin(AnnouncementReceipt, match_receipt(user_id))
    )


def is_reminder_interval_over(announcement: Announcement) -> bool:
    reminded_at = announcement.reminded_at
    return reminded_at is None or reminded_at + REMINDER_INTERVAL <= get_current_time()


def can_see_progress(actor: Actor, announcement: Announcement) -> bool:
    return announcement.requires_ack and actor.has_role(announcement.community_id, Role.ORGANIZER)


def build_summary(
    actor: Actor, announcement: Announcement, is_seen: bool | None, acknowledged_at: datetime | None
) -> AnnouncementSummary:
    shows_progress = can_see_progress(actor, announcement)
    text = announcement.get_text(actor.language)
    return AnnouncementSummary(
        id=announcement.id,
        version=announcement.version,
        community_id=announcement.community_id,
        title=text.title,
        excerpt=build_excerpt(convert_to_plain_text(text.body, announcement.text_format)),
        images=parse_images(announcement.images),
        author=summarize_user(announcement.author),
        status=announcement.status,
        requires_ack=announcement.requires_ack,
        published_at=announcement.published_at,
        edited_at=announcement.edited_at,
        # A member who joined after publication has no receipt.
        is_seen=is_seen is None or is_seen,
        acknowledged_at=acknowledged_at,
        progress=AcknowledgementProgress.model_validate(announcement) if shows_progress else None,
    )


async def get_visible_announcement(
    session: AsyncSession, actor: Actor, announcement_id: UUID, *, for_update: bool = False
) -> Announcement:
    announcement = await get_content(
        session, actor, Announcement, announcement_id, for_update=for_update
    )
    if announcement.status is AnnouncementStatus.HIDDEN and not can_see_hidden_content(
        actor, announcement.community_id, announcement.author_id
    ):
        raise NotFoundError
    return announcement


async def get_announcement(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID
) -> AnnouncementDetail:
    announcement = await get_visible_announcement(session, actor, announcement_id)
    receipt = await session.get(AnnouncementReceipt, (announcement_id, actor.id))
    is_seen, acknowledged_at = (
        (receipt.is_seen, receipt.acknowledged_at) if receipt else (None, None)
    )
    is_organizer = actor.has_role(announcement.community_id, Role.ORGANIZER)
    staff_roles = await get_staff_roles(session, announcement.community_id)
    acknowledged_versions = set(
        await session.scalars(
            select(AnnouncementVersion.version).filter_by(announcement_id=announcement_id)
        )
    )
    wording_version = announcement.wording_version
    own_version = receipt.acknowledged_version if receipt else None
    summary = build_summary(actor, announcement, is_seen, acknowledged_at)
    language = announcement.get_translation_language(actor.language)
    return AnnouncementDetail(
        id=summary.id,
        version=summary.version,
        community_id=summary.community_id,
        title=summary.title,
        excerpt=summary.excerpt,
        images=summary.images,
        author=summary.author,
        status=summary.status,
        requires_ack=summary.requires_ack,
        published_at=summary.published_at,
        edited_at=summary.edited_at,
        is_seen=summary.is_seen,
        acknowledged_at=summary.acknowledged_at,
        progress=summary.progress,
        author_role=get_role(staff_roles, announcement.author_id),
        body=announcement.get_text(language).body,
        text_format=announcement.text_format,
        translation_language=language,
        original=AnnouncementTextResponse.model_validate(announcement) if language else None,
        translations=build_translation_responses(announcement, AnnouncementTranslation),
        attachments=await list_attachments(session, actor, announcement_id),
        thread_id=announcement.thread_id,
        meeting_id=announcement.meeting_id,
        reply_count=announcement.reply_count,
        is_own=announcement.author_id == actor.id,
        can_manage=actor.can_publish(announcement.community_id),
        can_remind=actor.can_publish(announcement.community_id)
        and announcement.status is AnnouncementStatus.PUBLISHED
        and announcement.requires_ack
        and is_reminder_interval_over(announcement),
        has_acknowledged_versions=bool(acknowledged_versions),
        has_earlier_versions=any(version < wording_version for version in acknowledged_versions),
        is_acknowledgement_outdated=own_version is not None and own_version < wording_version,
        outdated_acknowledgement_count=(
            announcement.outdated_acknowledgement_count if is_organizer else None
        ),
    )


async def list_announcements(
    session: AsyncSession, *, actor: Actor, community_id: UUID, page: PageRequest
) -> Page[AnnouncementSummary]:
    require_membership(actor, community_id)
    statement = select_announcements_with_receipt(actor.id).where(
        Announcement.community_id == community_id
    )
    if not actor.has_role(community_id, Role.MODERATOR):
        statement = statement.where(or_(IS_PUBLISHED, Announcement.author_id == actor.id))
    result = await fetch_page(
        session,
        statement,
        page,
        sort_keys=[Announcement.published_at, Announcement.id],
        descending=True,
    )
    items = [build_summary(actor, *row) for row in result.rows]
    return Page(items=items, next_cursor=result.next_cursor)
