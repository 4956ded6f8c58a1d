from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page
from convoca.meetings import attendance, participants, proxies
from convoca.meetings.attendance_schemas import (
    CheckInRequest,
    OwnAttendance,
    ParticipantResponse,
    ProxyRequest,
)
from convoca.polls.paper.schemas import VoterQuery

router = APIRouter(tags=["meetings"])


@router.post("/meetings/{meeting_id}/check-in")
async def check_in_with_code(
    session: DatabaseSession, actor: CurrentActor, meeting_id: UUID, request: CheckInRequest
) -> OwnAttendance:
    """The new counts follow on the socket."""
    return await attendance.check_in_with_code(
        session, actor=actor, meeting_id=meeting_id, code=request.code
    )


@router.get("/meetings/{meeting_id}/attendance")
async def list_participants(
    session: DatabaseSession,
    actor: CurrentActor,
    meeting_id: UUID,
    query: Annotated[VoterQuery, Query()],
) -> Page[ParticipantResponse]:
    return await participants.list_participants(
        session, actor=actor, meeting_id=meeting_id, query=query
    )


@router.get("/meetings/{meeting_id}/attendance/{voter_id}")
async def get_participant(
    session: DatabaseSession, actor: CurrentActor, meeting_id: UUID, voter_id: UUID
) -> ParticipantResponse:
    return await participants.get_participant(
        session, actor=actor, meeting_id=meeting_id, voter_id=voter_id
    )


@router.put("/meetings/{meeting_id}/attendance/{voter_id}", status_code=HTTPStatus.NO_CONTENT)
async def check_in_person(
    session: DatabaseSession, actor: CurrentActor, meeting_id: UUID, voter_id: UUID
) -> None:
    await attendance.check_in_person(session, actor=actor, meeting_id=meeting_id, voter_id=voter_id)


@router.delete("/meetings/{meeting_id}/attendance/{voter_id}", status_code=HTTPStatus.NO_CONTENT)
async def check_out_person(
    session: DatabaseSession, actor: CurrentActor, meeting_id: UUID, voter_id: UUID
) -> None:
    await attendance.check_out_person(
        session, actor=actor, meeting_id=meeting_id, voter_id=voter_id
    )


@router.put(
    "/meetings/{meeting_id}/attendance/{voter_id}/designation", status_code=HTTPStatus.NO_CONTENT
)
async def designate_meeting_voter(
    session: DatabaseSession, actor: CurrentActor, meeting_id: UUID, voter_id: UUID
) -> None:
    await attendance.designate_household_voter(
        session, actor=actor, meeting_id=meeting_id, voter_id=voter_id
    )


@router.put("/meetings/{meeting_id}/proxies/{voter_id}", status_code=HTTPStatus.NO_CONTENT)
async def assign_proxy(
    session: DatabaseSession,
    actor: CurrentActor,
    meeting_id: UUID,
    voter_id: UUID,
    request: ProxyRequest,
) -> None:
    await proxies.assign_proxy(
        session, actor=actor, meeting_id=meeting_id, voter_id=voter_id, request=request
    )


@router.post("/meetings/{meeting_id}/proxies/{voter_id}/accept", status_code=HTTPStatus.NO_CONTENT)
async def accept_proxy(
    session: DatabaseSession, actor: CurrentActor, meeting_id: UUID, voter_id: UUID
) -> None:
    await proxies.accept_proxy(session, actor=actor, meeting_id=meeting_id, voter_id=voter_id)


@router.delete("/meetings/{meeting_id}/proxies/{voter_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_proxy(
    session: DatabaseSession, actor: CurrentActor, meeting_id: UUID, voter_id: UUID
) -> None:
    await proxies.revoke_proxy(session, actor=actor, meeting_id=meeting_id, voter_id=voter_id)
