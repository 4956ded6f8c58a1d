from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page, PageQuery
from convoca.meetings import minutes, minutes_queries, printing
from convoca.meetings.minutes_schemas import Minutes, RecordedAttendee
from convoca.meetings.schemas import MeetingSummary
from convoca.polls.schemas import AddendumCreate
from convoca.rendering.negotiation import PrintLocalizer

router = APIRouter(tags=["meetings"])


@router.get("/communities/{community_id}/minutes")
async def list_final_minutes(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, page: PageQuery
) -> Page[MeetingSummary]:
    return await minutes_queries.list_final_minutes(
        session, actor=actor, community_id=community_id, page=page
    )


@router.get("/meetings/{meeting_id}/minutes")
async def get_minutes(session: DatabaseSession, actor: CurrentActor, meeting_id: UUID) -> Minutes:
    return await minutes_queries.get_minutes(session, actor=actor, meeting_id=meeting_id)


@router.get("/meetings/{meeting_id}/minutes/attendees")
async def list_recorded_attendees(
    session: DatabaseSession, actor: CurrentActor, meeting_id: UUID, page: PageQuery
) -> Page[RecordedAttendee]:
    return await minutes_queries.list_recorded_attendees(
        session, actor=actor, meeting_id=meeting_id, page=page
    )


@router.get("/meetings/{meeting_id}/minutes/print", response_class=HTMLResponse)
async def render_minutes(
    session: DatabaseSession, actor: CurrentActor, meeting_id: UUID, localizer: PrintLocalizer
) -> HTMLResponse:
    return await printing.render_minutes(
        session, actor=actor, meeting_id=meeting_id, localizer=localizer
    )


@router.post("/meetings/{meeting_id}/minutes/finalize", status_code=HTTPStatus.NO_CONTENT)
async def finalize_minutes(session: DatabaseSession, actor: CurrentActor, meeting_id: UUID) -> None:
    await minutes.finalize_minutes(session, actor=actor, meeting_id=meeting_id)


@router.post("/meetings/{meeting_id}/minutes/corrections", status_code=HTTPStatus.NO_CONTENT)
async def add_minutes_correction(
    session: DatabaseSession, actor: CurrentActor, meeting_id: UUID, request: AddendumCreate
) -> None:
    await minutes.add_correction(session, actor=actor, meeting_id=meeting_id, request=request)
