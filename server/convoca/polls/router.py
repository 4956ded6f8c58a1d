from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from convoca.adapters.container import AppBallotKeyStore
from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.downloads import build_download_response
from convoca.core.pagination import Page, PageQuery
from convoca.polls import (
    addenda,
    ballot_blt,
    ballot_csv,
    ballots,
    comments,
    details,
    electorates,
    outcomes,
    own_voters,
    queries,
    results,
    service,
)
from convoca.polls.access import SyncedPollView
from convoca.polls.live_results import AppLiveResultsCache
from convoca.polls.own_voters import OwnVoter
from convoca.polls.schemas import (
    AddendumCreate,
    BallotQuery,
    BallotReceipt,
    BallotRequest,
    CommentPage,
    CommentQuery,
    ElectorateSizes,
    NamedVotePage,
    OutcomeRequest,
    OwnBallot,
    PollCreate,
    PollDetail,
    PollListQuery,
    PollResults,
    PollSummary,
    PollUpdate,
)

router = APIRouter(tags=["polls"])


@router.get("/communities/{community_id}/polls")
async def list_polls(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    actor: CurrentActor,
    community_id: UUID,
    query: Annotated[PollListQuery, Query()],
) -> Page[PollSummary]:
    return await queries.sync_and_list_polls(
        session, key_store=key_store, actor=actor, community_id=community_id, query=query
    )


@router.post("/communities/{community_id}/polls", status_code=HTTPStatus.CREATED)
async def create_poll(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    cache: AppLiveResultsCache,
    actor: CurrentActor,
    community_id: UUID,
    request: PollCreate,
) -> PollDetail:
    await service.create_poll(
        session, key_store=key_store, actor=actor, community_id=community_id, request=request
    )
    return await details.reload_poll_detail(session, cache, actor, request.id)


@router.get("/communities/{community_id}/electorates")
async def get_electorate_sizes(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> ElectorateSizes:
    return await electorates.get_electorate_sizes(session, actor=actor, community_id=community_id)


@router.get("/polls/{poll_id}")
async def get_poll(
    session: DatabaseSession, cache: AppLiveResultsCache, actor: CurrentActor, view: SyncedPollView
) -> PollDetail:
    return await details.get_poll_detail(session, cache, actor, view)


@router.put("/polls/{poll_id}")
async def update_poll(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    cache: AppLiveResultsCache,
    actor: CurrentActor,
    poll_id: UUID,
    request: PollUpdate,
) -> PollDetail:
    await service.update_poll(
        session, key_store=key_store, actor=actor, poll_id=poll_id, request=request
    )
    return await details.reload_poll_detail(session, cache, actor, poll_id)


@router.post("/polls/{poll_id}/addenda", status_code=HTTPStatus.CREATED)
async def publish_addendum(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    cache: AppLiveResultsCache,
    actor: CurrentActor,
    poll_id: UUID,
    request: AddendumCreate,
) -> PollDetail:
    await addenda.publish_addendum(
        session, key_store=key_store, actor=actor, poll_id=poll_id, request=request
    )
    return await details.reload_poll_detail(session, cache, actor, poll_id)


@router.post("/polls/{poll_id}/close")
async def close_poll(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    cache: AppLiveResultsCache,
    actor: CurrentActor,
    poll_id: UUID,
) -> PollDetail:
    await service.close_poll(session, key_store=key_store, actor=actor, poll_id=poll_id)
    return await details.reload_poll_detail(session, cache, actor, poll_id)


@router.post("/polls/{poll_id}/cancel")
async def cancel_poll(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    cache: AppLiveResultsCache,
    actor: CurrentActor,
    poll_id: UUID,
) -> PollDetail:
    await service.cancel_poll(session, key_store=key_store, actor=actor, poll_id=poll_id)
    return await details.reload_poll_detail(session, cache, actor, poll_id)


@router.put("/polls/{poll_id}/outcome")
async def publish_outcome(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    cache: AppLiveResultsCache,
    actor: CurrentActor,
    poll_id: UUID,
    request: OutcomeRequest,
) -> PollDetail:
    await outcomes.publish_outcome(
        session, key_store=key_store, actor=actor, poll_id=poll_id, request=request
    )
    return await details.reload_poll_detail(session, cache, actor, poll_id)


@router.get("/polls/{poll_id}/own-voters")
async def list_own_voters(
    session: DatabaseSession, actor: CurrentActor, view: SyncedPollView
) -> list[OwnVoter]:
    return await own_voters.list_own_voters(session, actor=actor, poll=view.poll)


@router.get("/polls/{poll_id}/ballot")
async def get_own_ballot(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    actor: CurrentActor,
    view: SyncedPollView,
    query: Annotated[BallotQuery, Query()],
) -> OwnBallot:
    return await ballots.get_own_ballot(
        session, key_store=key_store, actor=actor, poll=view.poll, voter_id=query.voter_id
    )


@router.put("/polls/{poll_id}/ballot")
async def cast_ballot(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    actor: CurrentActor,
    poll_id: UUID,
    request: BallotRequest,
) -> BallotReceipt:
    return await ballots.cast_ballot(
        session, key_store=key_store, actor=actor, poll_id=poll_id, request=request
    )


@router.get("/polls/{poll_id}/results")
async def get_results(
    session: DatabaseSession, cache: AppLiveResultsCache, view: SyncedPollView
) -> PollResults:
    return await results.get_results(session, cache=cache, view=view)


@router.get("/polls/{poll_id}/votes")
async def list_named_votes(
    session: DatabaseSession, view: SyncedPollView, page: PageQuery
) -> NamedVotePage:
    return await results.list_named_votes(session, view=view, page=page)


@router.get("/polls/{poll_id}/comments")
async def list_poll_comments(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    view: SyncedPollView,
    query: Annotated[CommentQuery, Query()],
) -> CommentPage:
    return await comments.list_comments(session, key_store=key_store, view=view, query=query)


@router.get("/polls/{poll_id}/ballots.csv", response_class=Response)
async def export_ballots(session: DatabaseSession, view: SyncedPollView) -> Response:
    content = await ballot_csv.render_ballot_csv(session, poll=view.poll)
    return build_download_response(content, file_name="ballots.csv", media_type="text/csv")


@router.get("/polls/{poll_id}/ballots.blt", response_class=Response)
async def export_ranked_ballots(session: DatabaseSession, view: SyncedPollView) -> Response:
    content = await ballot_blt.render_ballot_blt(session, poll=view.poll)
    return build_download_response(content, file_name="ballots.blt", media_type="text/plain")
