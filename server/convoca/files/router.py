from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.responses import FileResponse

from convoca.adapters.container import AppAdapters
from convoca.authorization.actor import CurrentActor
from convoca.authorization.tokens import ClaimedSessionId
from convoca.core.database import AppSessionFactory, DatabaseSession
from convoca.core.multipart import FILE_REQUEST_BODY
from convoca.core.pagination import Page
from convoca.files import directories, file_store, queries, service, uploads
from convoca.files.schemas import (
    DirectoryRequest,
    FileListQuery,
    FileMetadata,
    FileStore,
    FileUpdate,
    SeenFiles,
    UploadQuery,
)
from convoca.storage.multipart import MAX_BODY_BYTES

router = APIRouter(tags=["files"])


# Takes Request because FastAPI would read the whole body before authorizing an UploadFile.
@router.post(
    "/files",
    status_code=HTTPStatus.CREATED,
    max_body_size=MAX_BODY_BYTES,
    openapi_extra=FILE_REQUEST_BODY,
)
async def upload_file(
    session_factory: AppSessionFactory,
    adapters: AppAdapters,
    session_id: ClaimedSessionId,
    query: Annotated[UploadQuery, Query()],
    request: Request,
) -> FileMetadata:
    return await uploads.upload_file(
        session_factory, adapters.file_storage, session_id=session_id, query=query, request=request
    )


@router.put("/files/seen", status_code=HTTPStatus.NO_CONTENT)
async def mark_files_seen(
    session: DatabaseSession, actor: CurrentActor, request: SeenFiles
) -> None:
    await service.mark_files_seen(session, actor=actor, file_ids=request.file_ids)


@router.get("/files/{file_id}", response_class=FileResponse)
async def download_file(
    session: DatabaseSession, adapters: AppAdapters, actor: CurrentActor, file_id: UUID
) -> FileResponse:
    file = await queries.get_readable_file(session, actor=actor, file_id=file_id)
    # An explicit Content-Type stops Starlette from declaring every text file as UTF-8.
    return FileResponse(
        adapters.file_storage.get_path(file.storage_key),
        filename=file.name,
        headers={"Content-Type": file.mime},
    )


@router.get("/files/{file_id}/metadata")
async def get_file_metadata(
    session: DatabaseSession, actor: CurrentActor, file_id: UUID
) -> FileMetadata:
    return await queries.get_file_metadata(session, actor=actor, file_id=file_id)


@router.patch("/files/{file_id}")
async def update_file(
    session: DatabaseSession, actor: CurrentActor, file_id: UUID, request: FileUpdate
) -> FileMetadata:
    return await service.update_file(session, actor=actor, file_id=file_id, request=request)


@router.delete("/files/{file_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_file(session: DatabaseSession, actor: CurrentActor, file_id: UUID) -> None:
    await service.delete_file(session, actor=actor, file_id=file_id)


@router.get("/communities/{community_id}/files")
async def list_files(
    session: DatabaseSession,
    actor: CurrentActor,
    community_id: UUID,
    query: Annotated[FileListQuery, Query()],
) -> Page[FileMetadata]:
    return await queries.list_files(session, actor=actor, community_id=community_id, query=query)


@router.get("/communities/{community_id}/file-store")
async def get_file_store(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> FileStore:
    return await file_store.get_file_store(session, actor=actor, community_id=community_id)


@router.post("/communities/{community_id}/directories", status_code=HTTPStatus.NO_CONTENT)
async def create_directory(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, request: DirectoryRequest
) -> None:
    await directories.create_directory(
        session, actor=actor, community_id=community_id, path=request.path
    )


@router.patch("/directories/{directory_id}", status_code=HTTPStatus.NO_CONTENT)
async def move_directory(
    session: DatabaseSession, actor: CurrentActor, directory_id: UUID, request: DirectoryRequest
) -> None:
    await directories.move_directory(
        session, actor=actor, directory_id=directory_id, path=request.path
    )


@router.delete("/directories/{directory_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_directory(
    session: DatabaseSession, actor: CurrentActor, directory_id: UUID
) -> None:
    await directories.delete_directory(session, actor=actor, directory_id=directory_id)
