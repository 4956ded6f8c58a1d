from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from convoca.adapters.container import AppBallotKeyStore
from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page, PageQuery
from convoca.models.moderation import AppealStatus
from convoca.moderation import actions, appeals, comments, history, mutes, queue, reports
from convoca.moderation.schemas import (
    ActionCreate,
    ActionResponse,
    AppealCreate,
    AppealDecision,
    AppealResponse,
    CommentTargetCreate,
    CommentTargetResponse,
    MemberMutes,
    OwnActionQuery,
    QueueCounts,
    ReportCreate,
    ReportedItem,
    ReportResponse,
)
from convoca.polls.access import SyncedPollView

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=HTTPStatus.CREATED)
async def create_report(
    session: DatabaseSession, actor: CurrentActor, request: ReportCreate
) -> ReportResponse:
    report = await reports.create_report(session, actor=actor, request=request)
    return ReportResponse.model_validate(report)


@router.post("/polls/{poll_id}/comment-targets")
async def register_comment_target(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    view: SyncedPollView,
    request: CommentTargetCreate,
) -> CommentTargetResponse:
    return await comments.register_comment(
        session, key_store=key_store, view=view, text=request.text
    )


@router.get("/communities/{community_id}/reports")
async def list_reported_items(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    actor: CurrentActor,
    community_id: UUID,
    page: PageQuery,
) -> Page[ReportedItem]:
    return await queue.list_reported_items(
        session, key_store=key_store, actor=actor, community_id=community_id, page=page
    )


@router.get("/communities/{community_id}/appeals")
async def list_appealed_actions(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, page: PageQuery
) -> Page[ActionResponse]:
    return await history.list_appealed_actions(
        session, actor=actor, community_id=community_id, page=page
    )


@router.get("/communities/{community_id}/moderation-actions")
async def list_moderation_actions(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    actor: CurrentActor,
    community_id: UUID,
    page: PageQuery,
) -> Page[ActionResponse]:
    return await history.list_actions(
        session, key_store=key_store, actor=actor, community_id=community_id, page=page
    )


@router.get("/communities/{community_id}/moderation-counts")
async def count_queue_items(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> QueueCounts:
    return await queue.count_queue_items(session, actor=actor, community_id=community_id)


@router.get("/communities/{community_id}/members/{user_id}/mutes")
async def get_member_mutes(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, user_id: UUID
) -> MemberMutes:
    return await mutes.get_member_mutes(
        session, actor=actor, community_id=community_id, user_id=user_id
    )


@router.get("/me/moderation-actions")
async def list_own_moderation_actions(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[OwnActionQuery, Query()]
) -> Page[ActionResponse]:
    return await history.list_own_actions(session, actor=actor, query=query)


@router.post("/moderation-actions", status_code=HTTPStatus.NO_CONTENT)
async def create_moderation_action(
    session: DatabaseSession, actor: CurrentActor, request: ActionCreate
) -> None:
    await actions.create_action(session, actor=actor, request=request)


@router.post("/moderation-actions/{action_id}/reverse", status_code=HTTPStatus.NO_CONTENT)
async def reverse_moderation_action(
    session: DatabaseSession, actor: CurrentActor, action_id: UUID
) -> None:
    await actions.reverse_action(session, actor=actor, action_id=action_id)


@router.post("/moderation-actions/{action_id}/appeal", status_code=HTTPStatus.CREATED)
async def create_appeal(
    session: DatabaseSession, actor: CurrentActor, action_id: UUID, request: AppealCreate
) -> AppealResponse:
    appeal = await appeals.create_appeal(
        session, actor=actor, action_id=action_id, text=request.text
    )
    return AppealResponse.model_validate(appeal)


@router.patch("/moderation-actions/{action_id}/appeal", status_code=HTTPStatus.NO_CONTENT)
async def decide_appeal(
    session: DatabaseSession, actor: CurrentActor, action_id: UUID, request: AppealDecision
) -> None:
    await appeals.decide_appeal(
        session, actor=actor, action_id=action_id, status=AppealStatus(request.status)
    )
