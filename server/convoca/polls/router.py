from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.downloads import build_download_response
from convoca.core.pagination import Page, PageQuery
from convoca.polls import ballot_csv, ballots, queries, results, service
from convoca.polls.schemas import (
    BallotRequest,
    CommentQuery,
    NamedVote,
    OutcomeRequest,
    OwnBallot,
    PollComment,
    PollContent,
    PollCreate,
    PollDetail,
    PollListQuery,
    PollResults,
    PollSummary,
)

router = APIRouter(tags=["polls"])


@router.get("/communities/{community_id}/polls")
async def list_polls(
    session: DatabaseSession,
    actor: CurrentActor,
    community_id: UUID,
    query: Annotated[PollListQuery, Query()],
) -> Page[PollSummary]:
    return await queries.list_polls(session, actor=actor, community_id=community_id, query=query)


@router.post("/communities/{community_id}/polls", status_code=HTTPStatus.CREATED)
async def create_poll(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, request: PollCreate
) -> PollDetail:
    await service.create_poll(session, actor=actor, community_id=community_id, request=request)
    return await queries.get_poll(session, actor=actor, poll_id=request.id)


@router.get("/polls/{poll_id}")
async def get_poll(session: DatabaseSession, actor: CurrentActor, poll_id: UUID) -> PollDetail:
    return await queries.get_poll(session, actor=actor, poll_id=poll_id)


@router.put("/polls/{poll_id}")
async def update_poll(
    session: DatabaseSession, actor: CurrentActor, poll_id: UUID, request: PollContent
) -> PollDetail:
    await service.update_poll(session, actor=actor, poll_id=poll_id, request=request)
    return await queries.get_poll(session, actor=actor, poll_id=poll_id)


@router.post("/polls/{poll_id}/close")
async def close_poll(session: DatabaseSession, actor: CurrentActor, poll_id: UUID) -> PollDetail:
    await service.close_poll(session, actor=actor, poll_id=poll_id)
    return await queries.get_poll(session, actor=actor, poll_id=poll_id)


@router.post("/polls/{poll_id}/cancel")
async def cancel_poll(session: DatabaseSession, actor: CurrentActor, poll_id: UUID) -> PollDetail:
    await service.cancel_poll(session, actor=actor, poll_id=poll_id)
    return await queries.get_poll(session, actor=actor, poll_id=poll_id)


@router.put("/polls/{poll_id}/outcome")
async def publish_outcome(
    session: DatabaseSession, actor: CurrentActor, poll_id: UUID, request: OutcomeRequest
) -> PollDetail:
    await service.publish_outcome(session, actor=actor, poll_id=poll_id, text=request.text)
    return await queries.get_poll(session, actor=actor, poll_id=poll_id)


@router.get("/polls/{poll_id}/ballot")
async def get_own_ballot(session: DatabaseSession, actor: CurrentActor, poll_id: UUID) -> OwnBallot:
    return await ballots.get_own_ballot(session, actor=actor, poll_id=poll_id)


@router.put("/polls/{poll_id}/ballot")
async def cast_ballot(
    session: DatabaseSession, actor: CurrentActor, poll_id: UUID, request: BallotRequest
) -> OwnBallot:
    return await ballots.cast_ballot(session, actor=actor, poll_id=poll_id, request=request)


@router.get("/polls/{poll_id}/results")
async def get_results(session: DatabaseSession, actor: CurrentActor, poll_id: UUID) -> PollResults:
    return await results.get_results(session, actor=actor, poll_id=poll_id)


@router.get("/polls/{poll_id}/votes")
async def list_named_votes(
    session: DatabaseSession, actor: CurrentActor, poll_id: UUID, page: PageQuery
) -> Page[NamedVote]:
    return await results.list_named_votes(session, actor=actor, poll_id=poll_id, page=page)


@router.get("/polls/{poll_id}/comments")
async def list_poll_comments(
    session: DatabaseSession,
    actor: CurrentActor,
    poll_id: UUID,
    query: Annotated[CommentQuery, Query()],
) -> Page[PollComment]:
    return await results.list_comments(session, actor=actor, poll_id=poll_id, query=query)


@router.get("/polls/{poll_id}/ballots.csv", response_class=Response)
async def export_ballots(session: DatabaseSession, actor: CurrentActor, poll_id: UUID) -> Response:
    content = await ballot_csv.render_ballot_csv(session, actor=actor, poll_id=poll_id)
    return build_download_response(content, file_name="ballots.csv", media_type="text/csv")
