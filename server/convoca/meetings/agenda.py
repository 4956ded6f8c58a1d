from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.versions import increment_version
from convoca.core.database import get_deletable_row
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.core.locks import lock_row
from convoca.files.attachments import attach_files
from convoca.files.deletion import delete_files
from convoca.meetings.access import (
    ACTIVE_STATUSES,
    lock_meeting,
    publish_meeting_event,
    require_row_count_below,
)
from convoca.meetings.agenda_queries import list_items
from convoca.meetings.agenda_schemas import MAX_ITEM_COUNT, AgendaItemCreate, AgendaItemUpdate
from convoca.meetings.vote_deletion import delete_unused_polls
from convoca.models.files import File
from convoca.models.meetings import AgendaItem, AgendaNote, Meeting, MeetingStatus
from convoca.models.polls import Poll
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


async def lock_item(
    session: AsyncSession, actor: Actor, item_id: UUID, *allowed_statuses: MeetingStatus
) -> tuple[Meeting, AgendaItem]:
    item = await get_deletable_row(session, AgendaItem, item_id)
    meeting = await lock_meeting(session, actor, item.meeting_id, *allowed_statuses)
    if await lock_row(session, AgendaItem, item_id) is None:
        raise NotFoundError
    return meeting, item


async def publish_item_change(session: AsyncSession, meeting: Meeting, item_id: UUID) -> None:
    await publish_event(
        session, RealtimeEventType.AGENDA_ITEM_UPDATED, meeting.community_id, item_id
    )


async def save_order(session: AsyncSession, meeting: Meeting, items: list[AgendaItem]) -> None:
    for position, item in enumerate(items):
        item.position = position
    await session.flush()
    await publish_meeting_event(session, meeting, RealtimeEventType.AGENDA_CHANGED)


async def add_item_attachments(
    session: AsyncSession, actor: Actor, meeting: Meeting, item_id: UUID, file_ids: set[UUID]
) -> None:
    await attach_files(
        session, actor, File.agenda_item_id, item_id, file_ids, community_id=meeting.community_id
    )


async def create_item(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, request: AgendaItemCreate
) -> None:
    """Add the item last. During the meeting, add it after the current one."""
    meeting = await lock_meeting(session, actor, meeting_id, *ACTIVE_STATUSES)
    if await find_earlier_creation(session, AgendaItem, request.id, meeting_id=meeting_id):
        return
    await require_not_muted(session, actor, meeting.community_id)
    await require_row_count_below(session, AgendaItem.meeting_id == meeting_id, MAX_ITEM_COUNT)

    items = await list_items(session, meeting_id)
    current_item = next((item for item in items if item.id == meeting.current_item_id), None)
    item = AgendaItem(id=request.id, meeting_id=meeting_id, title=request.title, body=request.body)
    items.insert(items.index(current_item) + 1 if current_item else len(items), item)
    session.add(item)
    await save_order(session, meeting, items)
    await add_item_attachments(session, actor, meeting, item.id, request.attachment_ids)
    if meeting.status is MeetingStatus.IN_PROGRESS and current_item is None:
        meeting.current_item_id = item.id


async def update_item(
    session: AsyncSession, *, actor: Actor, item_id: UUID, request: AgendaItemUpdate
) -> None:
    meeting, item = await lock_item(session, actor, item_id, *ACTIVE_STATUSES)
    await require_not_muted(session, actor, meeting.community_id)
    increment_version(item, request.expected_version)

    item.title = request.title
    item.body = request.body
    await delete_files(
        session, File.agenda_item_id == item_id, File.id.in_(request.removed_attachment_ids)
    )
    await add_item_attachments(session, actor, meeting, item_id, request.attachment_ids)
    await publish_item_change(session, meeting, item_id)
    await publish_meeting_event(session, meeting, RealtimeEventType.AGENDA_CHANGED)


async def move_item(session: AsyncSession, *, actor: Actor, item_id: UUID, index: int) -> None:
    meeting, item = await lock_item(session, actor, item_id, *ACTIVE_STATUSES)
    items = await list_items(session, meeting.id)
    items.remove(item)
    items.insert(index, item)
    await save_order(session, meeting, items)


async def delete_unused_item(session: AsyncSession, item: AgendaItem) -> None:
    if await session.scalar(select(exists().where(AgendaNote.item_id == item.id))):
        raise ConflictError(ErrorCode.AGENDA_ITEM_IN_USE, f"item_id={item.id} has a note")

    await delete_unused_polls(session, Poll.agenda_item_id == item.id, ErrorCode.AGENDA_ITEM_IN_USE)
    await delete_files(session, File.agenda_item_id == item.id)
    await session.delete(item)
    await session.flush()


async def delete_item(session: AsyncSession, *, actor: Actor, item_id: UUID) -> None:
    meeting, item = await lock_item(session, actor, item_id, *ACTIVE_STATUSES)
    await delete_unused_item(session, item)
    items = await list_items(session, meeting.id)
    if meeting.current_item_id == item_id and items:
        meeting.current_item_id = items[min(item.position, len(items) - 1)].id
    await save_order(session, meeting, items)
    await publish_item_change(session, meeting, item_id)
