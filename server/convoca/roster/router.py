from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.downloads import build_download_response
from convoca.core.pagination import Page
from convoca.roster import export, invitations, queries, service
from convoca.roster.schemas import (
    OwnRosterStatus,
    RosterEntryCreate,
    RosterEntryResponse,
    RosterInvitationRequest,
    RosterInvitationResult,
    RosterQuery,
    RosterSummary,
)

router = APIRouter(tags=["roster"])


@router.get("/communities/{community_id}/roster")
async def list_roster_entries(
    session: DatabaseSession,
    actor: CurrentActor,
    community_id: UUID,
    query: Annotated[RosterQuery, Query()],
) -> Page[RosterEntryResponse]:
    return await queries.list_entries(session, actor=actor, community_id=community_id, query=query)


@router.post("/communities/{community_id}/roster", status_code=HTTPStatus.CREATED)
async def create_roster_entry(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, request: RosterEntryCreate
) -> RosterEntryResponse:
    await service.create_entry(session, actor=actor, community_id=community_id, request=request)
    return await queries.get_entry(session, actor=actor, entry_id=request.id)


@router.get("/communities/{community_id}/roster/summary")
async def get_roster_summary(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> RosterSummary:
    return await queries.get_summary(session, actor=actor, community_id=community_id)


@router.get("/communities/{community_id}/roster/own-entry")
async def get_own_roster_entry(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> OwnRosterStatus:
    return await queries.get_own_status(session, actor=actor, community_id=community_id)


@router.get("/communities/{community_id}/roster/export", response_class=Response)
async def export_roster(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> Response:
    content = await export.render_roster_csv(session, actor=actor, community_id=community_id)
    return build_download_response(content, file_name="members.csv", media_type="text/csv")


@router.post("/communities/{community_id}/roster/invitations")
async def send_roster_invitations(
    session: DatabaseSession,
    actor: CurrentActor,
    community_id: UUID,
    request: RosterInvitationRequest,
) -> RosterInvitationResult:
    return await invitations.queue_invitations(
        session, actor=actor, community_id=community_id, request=request
    )


@router.get("/roster-entries/{entry_id}")
async def get_roster_entry(
    session: DatabaseSession, actor: CurrentActor, entry_id: UUID
) -> RosterEntryResponse:
    return await queries.get_entry(session, actor=actor, entry_id=entry_id)


@router.put("/roster-entries/{entry_id}/designation", status_code=HTTPStatus.NO_CONTENT)
async def designate_household_voter(
    session: DatabaseSession, actor: CurrentActor, entry_id: UUID
) -> None:
    await service.designate_voter(session, actor=actor, entry_id=entry_id)
