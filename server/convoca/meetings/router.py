from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.settings import AppSettings
from convoca.meetings import lifecycle, notice, rules
from convoca.meetings.agenda_schemas import CurrentItemRequest
from convoca.meetings.details import get_meeting_detail
from convoca.meetings.schemas import MeetingDetail, MeetingRules, NoticeRequest

router = APIRouter(tags=["meetings"])


@router.put("/events/{event_id}/meeting")
async def save_meeting(
    session: DatabaseSession,
    settings: AppSettings,
    actor: CurrentActor,
    event_id: UUID,
    request: MeetingRules,
) -> MeetingDetail:
    meeting = await rules.save_meeting(session, actor=actor, event_id=event_id, rules=request)
    return await get_meeting_detail(session, settings, actor, meeting.id)


@router.get("/meetings/{meeting_id}")
async def get_meeting(
    session: DatabaseSession, settings: AppSettings, actor: CurrentActor, meeting_id: UUID
) -> MeetingDetail:
    return await get_meeting_detail(session, settings, actor, meeting_id)


@router.delete("/meetings/{meeting_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_meeting(session: DatabaseSession, actor: CurrentActor, meeting_id: UUID) -> None:
    await lifecycle.delete_meeting(session, actor=actor, meeting_id=meeting_id)


@router.post("/meetings/{meeting_id}/notice")
async def send_meeting_notice(
    session: DatabaseSession,
    settings: AppSettings,
    actor: CurrentActor,
    meeting_id: UUID,
    request: NoticeRequest,
) -> MeetingDetail:
    await notice.send_notice(session, actor=actor, meeting_id=meeting_id, request=request)
    return await get_meeting_detail(session, settings, actor, meeting_id)


@router.post("/meetings/{meeting_id}/start")
async def start_meeting(
    session: DatabaseSession, settings: AppSettings, actor: CurrentActor, meeting_id: UUID
) -> MeetingDetail:
    await lifecycle.start_meeting(session, actor=actor, meeting_id=meeting_id)
    return await get_meeting_detail(session, settings, actor, meeting_id)


@router.put("/meetings/{meeting_id}/chair")
async def set_meeting_chair(
    session: DatabaseSession, settings: AppSettings, actor: CurrentActor, meeting_id: UUID
) -> MeetingDetail:
    """Name the caller as the chair, instead of the organizer who started the meeting."""
    await lifecycle.set_chair(session, actor=actor, meeting_id=meeting_id)
    return await get_meeting_detail(session, settings, actor, meeting_id)


@router.put("/meetings/{meeting_id}/current-item")
async def set_current_item(
    session: DatabaseSession,
    settings: AppSettings,
    actor: CurrentActor,
    meeting_id: UUID,
    request: CurrentItemRequest,
) -> MeetingDetail:
    await lifecycle.set_current_item(
        session, actor=actor, meeting_id=meeting_id, item_id=request.item_id
    )
    return await get_meeting_detail(session, settings, actor, meeting_id)


@router.post("/meetings/{meeting_id}/end")
async def end_meeting(
    session: DatabaseSession, settings: AppSettings, actor: CurrentActor, meeting_id: UUID
) -> MeetingDetail:
    await lifecycle.end_meeting(session, actor=actor, meeting_id=meeting_id)
    return await get_meeting_detail(session, settings, actor, meeting_id)
