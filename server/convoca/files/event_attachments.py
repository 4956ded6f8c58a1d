"""The occurrences of a series share one stored file, which is deleted with its last link."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.files.attachments import (
    IS_UNUSED_ATTACHMENT,
    list_visible_attachments,
    match_unused_attachments,
    require_attachment_limit,
    require_available_attachments,
)
from convoca.files.deletion import delete_files
from convoca.files.schemas import FileMetadata
from convoca.models.events import Event
from convoca.models.files import EventAttachment, File

HAS_ATTACHMENTS = exists().where(EventAttachment.event_id == Event.id)


def match_events(events: Sequence[Event]) -> ColumnElement[bool]:
    return match_ids(EventAttachment.event_id, [event.id for event in events])


async def list_event_attachments(
    session: AsyncSession, actor: Actor, event_id: UUID
) -> list[FileMetadata]:
    file_ids = select(EventAttachment.file_id).filter_by(event_id=event_id)
    return await list_visible_attachments(session, actor, File.id.in_(file_ids))


async def list_attached_file_ids(session: AsyncSession, events: Sequence[Event]) -> set[UUID]:
    return set(await session.scalars(select(EventAttachment.file_id).where(match_events(events))))


async def add_event_attachments(
    session: AsyncSession, actor: Actor, events: Sequence[Event], file_ids: set[UUID]
) -> None:
    """Attach the actor's uploads in `file_ids`. An id that is already attached has no effect."""
    if not file_ids:
        return
    community_id = events[0].community_id
    upload_ids = await session.scalars(
        update(File)
        .where(File.id.in_(file_ids), match_unused_attachments(actor.id, community_id))
        .values(community_id=community_id)
        .returning(File.id)
    )
    attached_ids = await list_attached_file_ids(session, events)
    require_available_attachments(file_ids, available_ids={*upload_ids, *attached_ids})

    rows = [{"event_id": event.id, "file_id": file_id} for event in events for file_id in file_ids]
    await session.execute(insert(EventAttachment).values(rows).on_conflict_do_nothing())
    counts = select(func.count()).where(match_events(events)).group_by(EventAttachment.event_id)
    require_attachment_limit(max(await session.scalars(counts)))


async def remove_event_attachments(
    session: AsyncSession, events: Sequence[Event], file_ids: set[UUID]
) -> None:
    removed_ids = await session.scalars(
        delete(EventAttachment)
        .where(match_events(events), EventAttachment.file_id.in_(file_ids))
        .returning(EventAttachment.file_id)
    )
    await delete_files(session, File.id.in_(set(removed_ids)), IS_UNUSED_ATTACHMENT)
