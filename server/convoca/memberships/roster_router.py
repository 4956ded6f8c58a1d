from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page
from convoca.memberships import roster_accounts, roster_matches
from convoca.roster.queries import get_entry
from convoca.roster.schemas import RosterEntryResponse, RosterEntryUpdate, RosterLink, RosterMatch

router = APIRouter(tags=["roster"])


@router.put("/roster-entries/{entry_id}")
async def update_roster_entry(
    session: DatabaseSession, actor: CurrentActor, entry_id: UUID, request: RosterEntryUpdate
) -> RosterEntryResponse:
    await roster_accounts.update_entry(session, actor=actor, entry_id=entry_id, request=request)
    return await get_entry(session, actor=actor, entry_id=entry_id)


@router.delete("/roster-entries/{entry_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_roster_entry(
    session: DatabaseSession, actor: CurrentActor, entry_id: UUID
) -> None:
    await roster_accounts.remove_entry(session, actor=actor, entry_id=entry_id)


@router.put("/roster-entries/{entry_id}/user")
async def link_roster_entry(
    session: DatabaseSession, actor: CurrentActor, entry_id: UUID, request: RosterLink
) -> RosterEntryResponse:
    await roster_accounts.change_entry_user(
        session, actor=actor, entry_id=entry_id, user_id=request.user_id
    )
    return await get_entry(session, actor=actor, entry_id=entry_id)


@router.get("/me/roster-matches")
async def list_roster_matches(session: DatabaseSession, actor: CurrentActor) -> Page[RosterMatch]:
    return await roster_matches.list_own_matches(session, actor=actor)


@router.post("/me/roster-matches/{entry_id}/confirm", status_code=HTTPStatus.NO_CONTENT)
async def confirm_roster_match(
    session: DatabaseSession, actor: CurrentActor, entry_id: UUID
) -> None:
    await roster_matches.confirm_match(session, actor=actor, entry_id=entry_id)


@router.post("/me/roster-matches/{entry_id}/reject", status_code=HTTPStatus.NO_CONTENT)
async def reject_roster_match(
    session: DatabaseSession, actor: CurrentActor, entry_id: UUID
) -> None:
    await roster_matches.reject_match(session, actor=actor, entry_id=entry_id)
