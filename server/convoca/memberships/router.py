from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import HTMLResponse

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page, PageQuery
from convoca.core.settings import AppSettings
from convoca.memberships import directory, invites, join_requests, poster, service, sub_communities
from convoca.memberships.schemas import (
    BulkApproval,
    BulkApprovalResult,
    Invite,
    InviteAcceptance,
    JoinRequestResponse,
    Member,
    MemberQuery,
    RoleUpdate,
)
from convoca.models.users import Language
from convoca.rendering.negotiation import PrintLocalizer

InviteCode = Annotated[str, Path(max_length=40)]

router = APIRouter(tags=["memberships"])


@router.get("/communities/{community_id}/invite-code/print", response_class=HTMLResponse)
async def print_invitation_poster(
    session: DatabaseSession,
    settings: AppSettings,
    actor: CurrentActor,
    localizer: PrintLocalizer,
    community_id: UUID,
    languages: Annotated[list[Language] | None, Query()] = None,
) -> HTMLResponse:
    return await poster.render_poster(
        session, settings, localizer, actor=actor, community_id=community_id, languages=languages
    )


@router.get("/invites/{code}")
async def preview_invite(session: DatabaseSession, actor: CurrentActor, code: InviteCode) -> Invite:
    return await invites.preview_invite(session, actor=actor, code=code)


@router.post("/invites/{code}/accept")
async def accept_invite(
    session: DatabaseSession,
    actor: CurrentActor,
    code: InviteCode,
    request: InviteAcceptance | None = None,
) -> Invite:
    return await invites.accept_invite(
        session, actor=actor, code=code, request=request or InviteAcceptance()
    )


@router.delete("/communities/{community_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_sub_community(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> None:
    await sub_communities.delete_sub_community(session, actor=actor, community_id=community_id)


@router.put("/communities/{community_id}/archive", status_code=HTTPStatus.NO_CONTENT)
async def archive_sub_community(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> None:
    await sub_communities.archive_sub_community(session, actor=actor, community_id=community_id)


@router.delete("/communities/{community_id}/archive", status_code=HTTPStatus.NO_CONTENT)
async def restore_sub_community(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> None:
    await sub_communities.restore_sub_community(session, actor=actor, community_id=community_id)


@router.post("/communities/{community_id}/join", status_code=HTTPStatus.NO_CONTENT)
async def join_sub_community(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> None:
    await service.join_sub_community(session, actor=actor, community_id=community_id)


@router.get("/communities/{community_id}/members")
async def list_members(
    session: DatabaseSession,
    actor: CurrentActor,
    community_id: UUID,
    query: Annotated[MemberQuery, Query()],
) -> Page[Member]:
    return await directory.list_members(
        session, actor=actor, community_id=community_id, query=query
    )


@router.put("/communities/{community_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def add_sub_community_member(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, user_id: UUID
) -> None:
    await service.add_sub_community_member(
        session, actor=actor, community_id=community_id, user_id=user_id
    )


@router.patch("/communities/{community_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def change_role(
    session: DatabaseSession,
    actor: CurrentActor,
    community_id: UUID,
    user_id: UUID,
    request: RoleUpdate,
) -> None:
    await service.change_role(
        session, actor=actor, community_id=community_id, user_id=user_id, role=request.role
    )


@router.delete("/communities/{community_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, user_id: UUID
) -> None:
    await service.remove_member(session, actor=actor, community_id=community_id, user_id=user_id)


@router.get("/communities/{community_id}/join-requests")
async def list_join_requests(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, page: PageQuery
) -> Page[JoinRequestResponse]:
    return await join_requests.list_join_requests(
        session, actor=actor, community_id=community_id, page=page
    )


@router.post("/communities/{community_id}/join-requests/approve")
async def approve_join_requests(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, request: BulkApproval
) -> BulkApprovalResult:
    approved_count = await join_requests.approve_join_requests(
        session, actor=actor, community_id=community_id, user_ids=request.user_ids
    )
    return BulkApprovalResult(approved_count=approved_count)


@router.post(
    "/communities/{community_id}/join-requests/{user_id}/approve", status_code=HTTPStatus.NO_CONTENT
)
async def approve_join_request(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, user_id: UUID
) -> None:
    await join_requests.approve_join_request(
        session, actor=actor, community_id=community_id, user_id=user_id
    )


@router.post(
    "/communities/{community_id}/join-requests/{user_id}/decline", status_code=HTTPStatus.NO_CONTENT
)
async def decline_join_request(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, user_id: UUID
) -> None:
    await join_requests.decline_join_request(
        session, actor=actor, community_id=community_id, user_id=user_id
    )


@router.get("/me/join-requests")
async def list_own_join_requests(
    session: DatabaseSession, actor: CurrentActor, page: PageQuery
) -> Page[JoinRequestResponse]:
    return await join_requests.list_own_join_requests(session, actor=actor, page=page)


@router.delete("/me/join-requests/{community_id}", status_code=HTTPStatus.NO_CONTENT)
async def withdraw_join_request(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> None:
    await join_requests.withdraw_join_request(session, actor=actor, community_id=community_id)
