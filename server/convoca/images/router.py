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
from convoca.images import access, uploads
from convoca.images.schemas import ImageResponse, ImageUploadQuery
from convoca.storage.multipart import MAX_BODY_BYTES

MEDIA_TYPE = "image/jpeg"

router = APIRouter(tags=["images"])


# Takes Request because FastAPI would read the whole body before authorizing an UploadFile.
@router.post(
    "/images",
    status_code=HTTPStatus.CREATED,
    max_body_size=MAX_BODY_BYTES,
    openapi_extra=FILE_REQUEST_BODY,
)
async def upload_image(
    session_factory: AppSessionFactory,
    adapters: AppAdapters,
    session_id: ClaimedSessionId,
    query: Annotated[ImageUploadQuery, Query()],
    request: Request,
) -> ImageResponse:
    image = await uploads.upload_image(
        session_factory, adapters.file_storage, session_id=session_id, query=query, request=request
    )
    return ImageResponse.model_validate(image)


@router.get("/images/{image_id}", response_class=FileResponse)
async def download_image(
    session: DatabaseSession, adapters: AppAdapters, actor: CurrentActor, image_id: UUID
) -> FileResponse:
    image = await access.get_readable_image(session, actor=actor, image_id=image_id)
    return FileResponse(adapters.file_storage.get_path(image.storage_key), media_type=MEDIA_TYPE)


@router.get("/images/{image_id}/thumbnail", response_class=FileResponse)
async def download_thumbnail(
    session: DatabaseSession, adapters: AppAdapters, actor: CurrentActor, image_id: UUID
) -> FileResponse:
    image = await access.get_readable_image(session, actor=actor, image_id=image_id)
    path = adapters.file_storage.get_path(image.thumbnail_storage_key)
    return FileResponse(path, media_type=MEDIA_TYPE)
