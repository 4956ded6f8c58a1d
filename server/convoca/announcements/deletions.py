"""The record of deleted announcements."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.schemas import (
    AnnouncementDeletion,
)
from convoca.authorization.actor import Actor
from convoca.authorization.permissions import get_content, require_membership
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.models.announcements import (
    DeletedAnnouncement,
)
from convoca.users.schemas import summarize_user


def build_deletion(announcement: DeletedAnnouncement) -> AnnouncementDeletion:
    return AnnouncementDeletion(
        id=announcement.id,
        published_at=announcement.published_at,
        deleted_by=summarize_user(announcement.deleted_by),
        deleted_at=announcement.deleted_at,
    )


async def get_deletion(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID
) -> AnnouncementDeletion:
    return build_deletion(await get_content(session, actor, DeletedAnnouncement, announcement_id))


async def list_deletions(
    session: AsyncSession, *, actor: Actor, community_id: UUID, page: PageRequest
) -> Page[AnnouncementDeletion]:
    require_membership(actor, community_id)
    result = await fetch_page(
        session,
        select(DeletedAnnouncement).filter_by(community_id=community_id),
        page,
        sort_keys=[DeletedAnnouncement.deleted_at, DeletedAnnouncement.id],
        descending=True,
    )
    items = [build_deletion(announcement) for (announcement,) in result.rows]
    return Page(items=items, next_cursor=result.next_cursor)
