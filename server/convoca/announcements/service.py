from uuid import UUID

from sqlalchemy import func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.queries import get_visible_announcement
from convoca.announcements.schemas import AnnouncementCreate
from convoca.authorization.actor import Actor
from convoca.authorization.filters import select_member_ids
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.permissions import require_role
from convoca.authorization.rate_limits import CREATIONS_PER_USER, consume_attempt
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.locks import prevent_deletion
from convoca.discussions import subject_threads
from convoca.files.attachments import add_attachments
from convoca.files.deletion import delete_files
from convoca.images.deletion import delete_images
from convoca.images.ownership import set_inline_images
from convoca.images.schemas import ImageSelection
from convoca.models.announcements import (
    Announcement,
    AnnouncementReceipt,
    AnnouncementStatus,
    DeletedAnnouncement,
)
from convoca.models.communities import Membership, Role
from convoca.models.discussions import SubjectType
from convoca.models.files import File
from convoca.models.images import Image
from convoca.models.notifications import NotificationKind
from convoca.notifications.service import create_notifications
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType
from convoca.texts.editing import apply_translations


async def publish_announcement_change(session: AsyncSession, announcement: Announcement) -> None:
    await publish_event(
        session, RealtimeEventType.ANNOUNCEMENT_UPDATED, announcement.community_id, announcement.id
    )


async def record_recipients(session: AsyncSession, announcement: Announcement) -> None:
    recipients = select_member_ids(announcement.community_id).add_columns(
        literal(announcement.id), literal(True), Membership.user_id == announcement.author_id
    )
    inserted = (
        insert(AnnouncementReceipt)
        .from_select(["user_id", "announcement_id", "is_recipient", "is_seen"], recipients)
        .returning(AnnouncementReceipt.user_id)
    )
    result = await session.execute(select(func.count()).select_from(inserted.cte()))
    announcement.recipient_count = result.scalar_one()


async def save_images(
    session: AsyncSession, actor: Actor, announcement: Announcement, selection: ImageSelection
) -> None:
    await set_inline_images(
        session,
        Image.announcement_id,
        announcement.id,
        selection,
        uploader_id=actor.id,
        community_id=announcement.community_id,
    )


async def create_announcement(
    session: AsyncSession, *, actor: Actor, community_id: UUID, request: AnnouncementCreate
) -> None:
    require_role(actor, community_id, Role.ORGANIZER)
    if await find_earlier_creation(
        session, Announcement, request.id, author_id=actor.id, community_id=community_id
    ):
        return
    # A delayed duplicate must not publish a deleted announcement again.
    if await session.get(DeletedAnnouncement, request.id):
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={request.id} is already in use")
    await require_not_muted(session, actor, community_id)
    await consume_attempt(session, CREATIONS_PER_USER, actor.id)

    thread_id = await subject_threads.create_subject_thread(
        session,
        SubjectType.ANNOUNCEMENT,
        request.id,
        community_id=community_id,
        title=request.title,
    )
    announcement = Announcement(
        id=request.id,
        community_id=community_id,
        author_id=actor.id,
        thread_id=thread_id,
        title=request.title,
        body=request.body,
        requires_ack=request.requires_ack,
    )
    apply_translations(announcement, request, is_original_changed=True)
    session.add(announcement)
    await subject_threads.copy_titles_to_thread(session, announcement)
    await add_attachments(session, actor, announcement, request.attachment_ids)
    await save_images(session, actor, announcement, request)
    await record_recipients(session, announcement)
    await create_notifications(
        session,
        NotificationKind.ANNOUNCEMENT_PUBLISHED,
        community_id,
        request.id,
        actor_id=actor.id,
    )
    await publish_announcement_change(session, announcement)
    await session.refresh(announcement)


async def lock_managed_announcement(
    session: AsyncSession, actor: Actor, announcement_id: UUID
) -> Announcement:
    announcement = await get_visible_announcement(session, actor, announcement_id, for_update=True)
    require_role(actor, announcement.community_id, Role.ORGANIZER)
    return announcement


def require_published(announcement: Announcement) -> None:
    if announcement.status is AnnouncementStatus.HIDDEN:
        raise ConflictError(
            ErrorCode.CONTENT_UNAVAILABLE, f"announcement_id={announcement.id} is hidden"
        )


async def delete_announcement(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID
) -> None:
    announcement = await lock_managed_announcement(session, actor, announcement_id)

    session.add(
        DeletedAnnouncement(
            id=announcement_id,
            community_id=announcement.community_id,
            published_at=announcement.published_at,
            deleted_by_id=actor.id,
        )
    )
    await delete_files(session, File.announcement_id == announcement_id)
    await delete_images(session, Image.announcement_id == announcement_id)
    await session.delete(announcement)
    await subject_threads.delete_thread(session, announcement.thread_id)
    await publish_announcement_change(session, announcement)


async def set_announcement_hidden(
    session: AsyncSession, announcement_id: UUID, *, is_hidden: bool
) -> None:
    announcement = await prevent_deletion(session, Announcement, announcement_id)
    announcement.status = AnnouncementStatus.HIDDEN if is_hidden else AnnouncementStatus.PUBLISHED
    await subject_threads.set_title_hidden(session, announcement.thread_id, is_hidden=is_hidden)
    await publish_announcement_change(session, announcement)
