from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from convoca.adapters.container import AppBallotKeyStore
from convoca.authorization.actor import CurrentActor, CurrentUser
from convoca.core.database import DatabaseSession
from convoca.core.downloads import spool_download_response
from convoca.privacy import community_export, deletion, personal_export
from convoca.privacy.schemas import DeletionPreview, DeletionRequest

router = APIRouter(tags=["privacy"])


@router.get("/me/deletion-preview")
async def preview_deletion(session: DatabaseSession, user: CurrentUser) -> DeletionPreview:
    return await deletion.preview_deletion(session, user=user)


@router.post("/me/deletion-request", status_code=HTTPStatus.NO_CONTENT)
async def request_deletion(
    session: DatabaseSession, user: CurrentUser, request: DeletionRequest | None = None
) -> None:
    successor_ids = request.successor_ids if request else {}
    await deletion.request_deletion(session, user=user, successor_ids=successor_ids)


@router.get("/me/export", response_class=Response)
async def export_personal_data(session: DatabaseSession, user: CurrentUser) -> Response:
    chunks = await personal_export.export_personal_data(session, user=user)
    return await spool_download_response(
        chunks, file_name="my-data.json", media_type="application/json"
    )


@router.get("/communities/{community_id}/export", response_class=Response)
async def export_community_records(
    session: DatabaseSession, key_store: AppBallotKeyStore, actor: CurrentActor, community_id: UUID
) -> Response:
    chunks = await community_export.export_community_records(
        session, key_store=key_store, actor=actor, community_id=community_id
    )
    return await spool_download_response(
        chunks, file_name="records.json", media_type="application/json"
    )
