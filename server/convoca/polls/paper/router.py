from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from convoca.adapters.container import AppBallotKeyStore
from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page
from convoca.polls.access import SyncedPollView
from convoca.polls.paper import blank_ballot, counts, voters
from convoca.polls.paper.schemas import (
    PaperCountConfirmation,
    PaperCountDetail,
    PaperCountUpdate,
    Voter,
    VoterQuery,
)

# A count holds every paper, and a ranking of ten options takes about 140 bytes.
MAX_COUNT_BODY_BYTES = 2 * 1024**2

router = APIRouter(tags=["polls"])


@router.get("/polls/{poll_id}/voters")
async def list_voters(
    session: DatabaseSession,
    actor: CurrentActor,
    view: SyncedPollView,
    query: Annotated[VoterQuery, Query()],
) -> Page[Voter]:
    return await voters.list_voters(session, actor=actor, poll=view.poll, query=query)


@router.post("/polls/{poll_id}/voters/{voter_id}/paper-ballot", status_code=HTTPStatus.NO_CONTENT)
async def issue_paper_ballot(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    actor: CurrentActor,
    poll_id: UUID,
    voter_id: UUID,
) -> None:
    await voters.issue_paper_ballot(
        session, key_store=key_store, actor=actor, poll_id=poll_id, voter_id=voter_id
    )


@router.delete("/polls/{poll_id}/voters/{voter_id}/paper-ballot", status_code=HTTPStatus.NO_CONTENT)
async def revoke_paper_ballot(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    actor: CurrentActor,
    poll_id: UUID,
    voter_id: UUID,
) -> None:
    await voters.revoke_paper_ballot(
        session, key_store=key_store, actor=actor, poll_id=poll_id, voter_id=voter_id
    )


@router.get("/polls/{poll_id}/paper-count")
async def get_paper_count(
    session: DatabaseSession, actor: CurrentActor, view: SyncedPollView
) -> PaperCountDetail:
    return await counts.get_paper_count(session, actor=actor, poll=view.poll)


@router.put("/polls/{poll_id}/paper-count", max_body_size=MAX_COUNT_BODY_BYTES)
async def enter_papers(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    actor: CurrentActor,
    poll_id: UUID,
    request: PaperCountUpdate,
) -> PaperCountDetail:
    poll = await counts.enter_papers(
        session, key_store=key_store, actor=actor, poll_id=poll_id, request=request
    )
    return await counts.get_paper_count(session, actor=actor, poll=poll)


@router.post("/polls/{poll_id}/paper-count/confirm", status_code=HTTPStatus.NO_CONTENT)
async def confirm_papers(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    actor: CurrentActor,
    poll_id: UUID,
    request: PaperCountConfirmation,
) -> None:
    await counts.confirm_papers(
        session,
        key_store=key_store,
        actor=actor,
        poll_id=poll_id,
        expected_version=request.expected_version,
    )


@router.get("/polls/{poll_id}/blank-ballot", response_class=HTMLResponse)
async def print_blank_ballot(
    session: DatabaseSession, actor: CurrentActor, view: SyncedPollView
) -> HTMLResponse:
    return await blank_ballot.render_blank_ballot(session, actor=actor, view=view)
