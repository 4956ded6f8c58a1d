"""The record of what members acknowledged."""

from uuid import UUID

from sqlalchemy import Subquery, insert, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.queries import get_visible_announcement
from convoca.announcements.schemas import (
    AnnouncementTextResponse,
    AnnouncementVersionResponse,
)
from convoca.authorization.actor import Actor
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.files.paths import build_file_sort_key
from convoca.images.schemas import parse_images
from convoca.models.announcements import (
    Announcement,
    AnnouncementReceipt,
    AnnouncementVersion,
    ArchivedAcknowledgement,
)
from convoca.models.files import File
from convoca.models.users import Language

CURRENT_ACKNOWLEDGEMENTS = select(
    AnnouncementReceipt.announcement_id,
    AnnouncementReceipt.user_id,
    AnnouncementReceipt.acknowledged_at,
    AnnouncementReceipt.acknowledged_version,
).where(AnnouncementReceipt.acknowledged_at.is_not(None))


def select_all_acknowledgements() -> Subquery:
    archived_acknowledgements = select(
        ArchivedAcknowledgement.announcement_id,
        ArchivedAcknowledgement.user_id,
        ArchivedAcknowledgement.acknowledged_at,
        ArchivedAcknowledgement.acknowledged_version,
    )
    return union_all(CURRENT_ACKNOWLEDGEMENTS, archived_acknowledgements).subquery()


async def archive_acknowledgements(session: AsyncSession, announcement: Announcement) -> None:
    rows = CURRENT_ACKNOWLEDGEMENTS.where(
        AnnouncementReceipt.announcement_id == announcement.id
    ).add_columns(literal(announcement.version).label("reset_version"))
    await session.execute(
        insert(ArchivedAcknowledgement).from_select(rows.selected_columns.keys(), rows)
    )


async def store_text_version(session: AsyncSession, announcement: Announcement) -> int:
    """Copy the current text at its first acknowledgement. Return the version of the copy."""
    if announcement.text_version is not None:
        return announcement.text_version

    attachments = await session.execute(
        select(File.id, File.name).filter_by(announcement_id=announcement.id, is_hidden=False)
    )
    session.add(
        AnnouncementVersion(
            announcement_id=announcement.id,
            version=announcement.version,
            title=announcement.title,
            body=announcement.body,
            text_format=announcement.text_format,
            translations=announcement.translations,
            attachment_names_by_id={str(file_id): name for file_id, name in attachments},
            images=announcement.images,
            published_at=announcement.edited_at or announcement.published_at,
        )
    )
    announcement.text_version = announcement.version
    return announcement.version


async def list_versions(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID, page: PageRequest
) -> Page[AnnouncementVersionResponse]:
    """List the texts that anyone has acknowledged, newest first."""
    announcement = await get_visible_announcement(session, actor, announcement_id)
    result = await fetch_page(
        session,
        select(AnnouncementVersion).filter_by(announcement_id=announcement_id),
        page,
        sort_keys=[AnnouncementVersion.version],
        descending=True,
    )

    acknowledgements = select_all_acknowledgements()
    own_versions = set(
        await session.scalars(
            select(acknowledgements.c.acknowledged_version).filter_by(
                announcement_id=announcement_id, user_id=actor.id
            )
        )
    )
    hidden_file_ids = set(
        await session.scalars(
            select(File.id).filter_by(announcement_id=announcement_id, is_hidden=True)
        )
    )
    items = [
        AnnouncementVersionResponse(
            version=text.version,
            title=text.title,
            body=text.body,
            text_format=text.text_format,
            translations={
                Language(language): AnnouncementTextResponse.model_validate(translation)
                for language, translation in text.translations.items()
            },
            attachment_names=sorted(
                (
                    name
                    for file_id, name in text.attachment_names_by_id.items()
                    if UUID(file_id) not in hidden_file_ids
                ),
                key=build_file_sort_key,
            ),
            images=parse_images(text.images),
            published_at=text.published_at,
            is_current=text.version >= announcement.wording_version,
            is_acknowledged_by_viewer=text.version in own_versions,
        )
        for (text,) in result.rows
    ]
    return Page(items=items, next_cursor=result.next_cursor)
