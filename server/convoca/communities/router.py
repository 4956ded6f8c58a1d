from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from convoca.authorization.actor import CurrentActor
from convoca.communities import checklist, covers, queries, service
from convoca.communities.schemas import (
    Checklist,
    CommunityCreate,
    CommunityResponse,
    CommunityUpdate,
    SubCommunityCreate,
)
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page
from convoca.core.settings import AppSettings
from convoca.images.covers import CoverRequest

router = APIRouter(tags=["communities"])


@router.get("/communities")
async def list_communities(
    session: DatabaseSession, actor: CurrentActor
) -> Page[CommunityResponse]:
    return await queries.list_communities(session, actor=actor)


@router.post("/communities", status_code=HTTPStatus.CREATED)
async def create_community(
    session: DatabaseSession, settings: AppSettings, actor: CurrentActor, request: CommunityCreate
) -> CommunityResponse:
    return await service.create_community(session, settings=settings, actor=actor, request=request)


@router.get("/communities/{community_id}")
async def get_community(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> CommunityResponse:
    return await queries.get_community(session, actor=actor, community_id=community_id)


@router.patch("/communities/{community_id}")
async def update_community(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, request: CommunityUpdate
) -> CommunityResponse:
    return await service.update_community(
        session, actor=actor, community_id=community_id, request=request
    )


@router.post("/communities/{community_id}/sub-communities", status_code=HTTPStatus.CREATED)
async def create_sub_community(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, request: SubCommunityCreate
) -> CommunityResponse:
    return await service.create_sub_community(
        session, actor=actor, parent_id=community_id, request=request
    )


@router.post("/communities/{community_id}/invite-code")
async def replace_invite_code(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> CommunityResponse:
    return await service.replace_invite_code(session, actor=actor, community_id=community_id)


@router.put("/communities/{community_id}/cover", status_code=HTTPStatus.NO_CONTENT)
async def set_cover(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, request: CoverRequest
) -> None:
    await covers.set_cover(session, actor=actor, community_id=community_id, request=request)


@router.get("/communities/{community_id}/checklist")
async def get_checklist(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> Checklist:
    return await checklist.get_checklist(session, actor=actor, community_id=community_id)


@router.delete("/communities/{community_id}/checklist", status_code=HTTPStatus.NO_CONTENT)
async def dismiss_checklist(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> None:
    await checklist.dismiss_checklist(session, actor=actor, community_id=community_id)
