from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.history import archive_acknowledgements
from convoca.announcements.schemas import AnnouncementUpdate
from convoca.announcements.service import (
    lock_managed_announcement,
    publish_announcement_change,
    require_published,
    save_images,
)
from convoca.authorization.actor import Actor
from convoca.authorization.filters import select_member_ids
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.versions import increment_version
from convoca.core.clock import get_current_time
from convoca.discussions.subject_threads import copy_titles_to_thread
from convoca.files.attachments import add_attachments, list_attachment_ids
from convoca.files.deletion import delete_files
from convoca.models.announcements import Announcement, AnnouncementReceipt
from convoca.models.communities import Membership
from convoca.models.files import File
from convoca.models.notifications import NotificationKind
from convoca.notifications.service import create_notifications
from convoca.texts.editing import apply_translations, merge_translations, restore_original_fields


@dataclass(frozen=True)
class TextChange:
    """A change of what any reader sees, in any language."""

    added_file_ids: set[UUID]
    removed_file_ids: set[UUID]
    # False if the edit only adds translations, which leaves every acknowledged text unchanged.
    outdates_acknowledgements: bool


def has_new_original(announcement: Announcement, request: AnnouncementUpdate) -> bool:
    has_new_text = (request.title, request.body) != (announcement.title, announcement.body)
    return has_new_text or request.changes_text_format(announcement)


async def find_text_change(
    session: AsyncSession, announcement: Announcement, request: AnnouncementUpdate
) -> TextChange | None:
    attached_ids = await list_attachment_ids(session, announcement.id)
    added_ids = request.attachment_ids - attached_ids
    removed_ids = request.removed_attachment_ids & attached_ids
    translations = merge_translations(announcement, request, is_original_changed=False)
    keeps_translations = all(
        translations.current.get(language) == text
        for language, text in announcement.translations.items()
    )
    has_new_files = bool(added_ids or removed_ids) or request.changes_images(announcement.images)
    is_reworded = has_new_original(announcement, request) or has_new_files or not keeps_translations
    if is_reworded or translations.current != announcement.translations:
        return TextChange(added_ids, removed_ids, outdates_acknowledgements=is_reworded)
    return None


def apply_texts(announcement: Announcement, request: AnnouncementUpdate) -> None:
    is_original_changed = has_new_original(announcement, request)
    announcement.title = request.title
    announcement.body = request.body
    apply_translations(announcement, request, is_original_changed=is_original_changed)


async def record_text_change(
    session: AsyncSession, actor: Actor, announcement: Announcement, change: TextChange
) -> None:
    announcement.edited_at = get_current_time()
    announcement.text_version = None
    if change.outdates_acknowledgements:
        announcement.wording_version = announcement.version
        announcement.outdated_acknowledgement_count = announcement.acknowledged_count
    await delete_files(session, File.id.in_(change.removed_file_ids))
    await add_attachments(session, actor, announcement, change.added_file_ids)
    await copy_titles_to_thread(session, announcement)


async def reset_acknowledgements(session: AsyncSession, announcement: Announcement) -> None:
    await archive_acknowledgements(session, announcement)
    await session.execute(
        update(AnnouncementReceipt)
        .filter_by(announcement_id=announcement.id)
        .values(acknowledged_at=None, acknowledged_version=None)
    )
    announcement.acknowledged_count = 0
    announcement.outdated_acknowledgement_count = 0


async def request_missing_acknowledgements(
    session: AsyncSession, actor: Actor, announcement: Announcement
) -> None:
    acknowledged_user_ids = select(AnnouncementReceipt.user_id).where(
        AnnouncementReceipt.announcement_id == announcement.id,
        AnnouncementReceipt.acknowledged_at.is_not(None),
    )
    await create_notifications(
        session,
        NotificationKind.ANNOUNCEMENT_CHANGED,
        announcement.community_id,
        announcement.id,
        actor_id=actor.id,
        recipient_ids=select_member_ids(announcement.community_id).where(
            Membership.user_id.not_in(acknowledged_user_ids)
        ),
    )


async def update_announcement(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID, request: AnnouncementUpdate
) -> None:
    announcement = await lock_managed_announcement(session, actor, announcement_id)
    await require_not_muted(session, actor, announcement.community_id)
    require_published(announcement)
    restore_original_fields(announcement, request, actor.language)
    text_change = await find_text_change(session, announcement, request)
    is_ack_toggled = request.requires_ack != announcement.requires_ack
    if request.edit_id == announcement.last_edit_id and not (text_change or is_ack_toggled):
        return

    increment_version(announcement, request.expected_version)
    announcement.last_edit_id = request.edit_id
    announcement.requires_ack = request.requires_ack
    apply_texts(announcement, request)
    if text_change:
        await record_text_change(session, actor, announcement, text_change)
        await save_images(session, actor, announcement, request)
        await session.refresh(announcement, ["images"])
    if request.requires_ack and request.reset_acknowledgements:
        await reset_acknowledgements(session, announcement)
    if request.requires_ack and (request.reset_acknowledgements or is_ack_toggled):
        await request_missing_acknowledgements(session, actor, announcement)
    await publish_announcement_change(session, announcement)
