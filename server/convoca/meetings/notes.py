from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.versions import increment_version, require_version
from convoca.core.database import get_deletable_row
from convoca.core.errors import NotFoundError
from convoca.core.locks import lock_row
from convoca.meetings.access import ACTIVE_STATUSES, require_row_count_below
from convoca.meetings.agenda import lock_item, publish_item_change
from convoca.meetings.agenda_schemas import NoteCreate, NoteUpdate
from convoca.models.meetings import AgendaNote, Meeting, MeetingStatus

EDITABLE_STATUSES = (*ACTIVE_STATUSES, MeetingStatus.ENDED)
MAX_NOTES_PER_ITEM = 50


async def create_note(
    session: AsyncSession, *, actor: Actor, item_id: UUID, request: NoteCreate
) -> None:
    meeting, _ = await lock_item(session, actor, item_id, *EDITABLE_STATUSES)
    await require_not_muted(session, actor, meeting.community_id)
    note = await find_earlier_creation(session, AgendaNote, request.id, item_id=item_id)
    if note is None:
        await require_row_count_below(session, AgendaNote.item_id == item_id, MAX_NOTES_PER_ITEM)
        session.add(AgendaNote(id=request.id, item_id=item_id, text=request.text))
    else:
        # A retry carries what was typed since a lost response. It must not undo another edit.
        require_version(note, 1)
        note.text = request.text
    await publish_item_change(session, meeting, item_id)


async def lock_note(
    session: AsyncSession, actor: Actor, note_id: UUID
) -> tuple[Meeting, AgendaNote]:
    note = await get_deletable_row(session, AgendaNote, note_id)
    meeting, _ = await lock_item(session, actor, note.item_id, *EDITABLE_STATUSES)
    if await lock_row(session, AgendaNote, note_id) is None:
        raise NotFoundError
    return meeting, note


async def update_note(
    session: AsyncSession, *, actor: Actor, note_id: UUID, request: NoteUpdate
) -> None:
    meeting, note = await lock_note(session, actor, note_id)
    await require_not_muted(session, actor, meeting.community_id)
    increment_version(note, request.expected_version)
    note.text = request.text
    await publish_item_change(session, meeting, note.item_id)


async def delete_note(session: AsyncSession, *, actor: Actor, note_id: UUID) -> None:
    meeting, note = await lock_note(session, actor, note_id)
    await session.delete(note)
    await publish_item_change(session, meeting, note.item_id)
