from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from convoca.adapters.container import AppBallotKeyStore
from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.meetings import agenda, notes, votes
from convoca.meetings.agenda_queries import get_item_detail
from convoca.meetings.agenda_schemas import (
    AgendaItemCreate,
    AgendaItemDetail,
    AgendaItemUpdate,
    AmendmentCreate,
    ItemPositionRequest,
    MeetingPollCreate,
    NoteCreate,
    NoteUpdate,
    ShowOfHands,
    VoteOpening,
)
from convoca.polls.details import reload_poll_detail
from convoca.polls.live_results import AppLiveResultsCache
from convoca.polls.schemas import PollDetail

router = APIRouter(tags=["meetings"])


@router.post("/meetings/{meeting_id}/items", status_code=HTTPStatus.CREATED)
async def create_agenda_item(
    session: DatabaseSession, actor: CurrentActor, meeting_id: UUID, request: AgendaItemCreate
) -> AgendaItemDetail:
    await agenda.create_item(session, actor=actor, meeting_id=meeting_id, request=request)
    return await get_item_detail(session, actor=actor, item_id=request.id)


@router.get("/agenda-items/{item_id}")
async def get_agenda_item(
    session: DatabaseSession, actor: CurrentActor, item_id: UUID
) -> AgendaItemDetail:
    return await get_item_detail(session, actor=actor, item_id=item_id)


@router.put("/agenda-items/{item_id}")
async def update_agenda_item(
    session: DatabaseSession, actor: CurrentActor, item_id: UUID, request: AgendaItemUpdate
) -> AgendaItemDetail:
    await agenda.update_item(session, actor=actor, item_id=item_id, request=request)
    return await get_item_detail(session, actor=actor, item_id=item_id)


@router.delete("/agenda-items/{item_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_agenda_item(session: DatabaseSession, actor: CurrentActor, item_id: UUID) -> None:
    await agenda.delete_item(session, actor=actor, item_id=item_id)


@router.put("/agenda-items/{item_id}/position", status_code=HTTPStatus.NO_CONTENT)
async def move_agenda_item(
    session: DatabaseSession, actor: CurrentActor, item_id: UUID, request: ItemPositionRequest
) -> None:
    await agenda.move_item(session, actor=actor, item_id=item_id, index=request.index)


@router.post("/agenda-items/{item_id}/notes", status_code=HTTPStatus.NO_CONTENT)
async def create_agenda_note(
    session: DatabaseSession, actor: CurrentActor, item_id: UUID, request: NoteCreate
) -> None:
    await notes.create_note(session, actor=actor, item_id=item_id, request=request)


@router.put("/agenda-notes/{note_id}", status_code=HTTPStatus.NO_CONTENT)
async def update_agenda_note(
    session: DatabaseSession, actor: CurrentActor, note_id: UUID, request: NoteUpdate
) -> None:
    await notes.update_note(session, actor=actor, note_id=note_id, request=request)


@router.delete("/agenda-notes/{note_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_agenda_note(session: DatabaseSession, actor: CurrentActor, note_id: UUID) -> None:
    await notes.delete_note(session, actor=actor, note_id=note_id)


@router.post("/agenda-items/{item_id}/polls", status_code=HTTPStatus.CREATED)
async def create_item_poll(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    cache: AppLiveResultsCache,
    actor: CurrentActor,
    item_id: UUID,
    request: MeetingPollCreate,
) -> PollDetail:
    await votes.create_item_poll(
        session, key_store=key_store, actor=actor, item_id=item_id, request=request
    )
    return await reload_poll_detail(session, cache, actor, request.id)


@router.delete("/polls/{poll_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_vote(session: DatabaseSession, actor: CurrentActor, poll_id: UUID) -> None:
    """Delete a meeting's unopened poll, with its amendments."""
    await votes.delete_vote(session, actor=actor, poll_id=poll_id)


@router.post("/polls/{poll_id}/amendments", status_code=HTTPStatus.CREATED)
async def create_amendment(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    cache: AppLiveResultsCache,
    actor: CurrentActor,
    poll_id: UUID,
    request: AmendmentCreate,
) -> PollDetail:
    await votes.create_amendment(
        session, key_store=key_store, actor=actor, motion_id=poll_id, request=request
    )
    return await reload_poll_detail(session, cache, actor, request.id)


@router.post("/polls/{poll_id}/open", status_code=HTTPStatus.NO_CONTENT)
async def open_vote(
    session: DatabaseSession, actor: CurrentActor, poll_id: UUID, request: VoteOpening
) -> None:
    await votes.open_vote(session, actor=actor, poll_id=poll_id, request=request)


@router.post("/polls/{poll_id}/show-of-hands", status_code=HTTPStatus.NO_CONTENT)
async def record_show_of_hands(
    session: DatabaseSession, actor: CurrentActor, poll_id: UUID, request: ShowOfHands
) -> None:
    await votes.record_show_of_hands(session, actor=actor, poll_id=poll_id, request=request)
