import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from convoca.authorization.actor import CurrentActor, load_actor
from convoca.authorization.rate_limits import ROSTER_UPLOADS_PER_USER, consume_attempt
from convoca.authorization.tokens import ClaimedSessionId
from convoca.core.database import AppSessionFactory, DatabaseSession
from convoca.core.multipart import FILE_REQUEST_BODY, open_uploaded_file
from convoca.roster.access import get_roster_community
from convoca.roster.imports import service
from convoca.roster.imports.schemas import ImportOptions, ImportPreview, ImportResult
from convoca.roster.imports.table import Table, read_table

MAX_BODY_BYTES = 10 * 1024**2

router = APIRouter(tags=["roster"])


async def read_uploaded_table(
    session_factory: AppSessionFactory,
    session_id: ClaimedSessionId,
    community_id: UUID,
    options: Annotated[ImportOptions, Query()],
    request: Request,
) -> Table:
    """Authorize the upload, then receive and parse it without holding a database connection."""
    async with session_factory.begin() as session:
        actor = await load_actor(session, session_id)
        await get_roster_community(session, actor, community_id)
        await consume_attempt(session, ROSTER_UPLOADS_PER_USER, actor.id)
    async with open_uploaded_file(request) as upload:
        return await asyncio.to_thread(read_table, await upload.read(), options)


# A route declares it before DatabaseSession, so that the transaction begins after the upload.
UploadedTable = Annotated[Table, Depends(read_uploaded_table)]


@router.post(
    "/communities/{community_id}/roster/import-preview",
    max_body_size=MAX_BODY_BYTES,
    openapi_extra=FILE_REQUEST_BODY,
)
async def preview_roster_import(
    table: UploadedTable, session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> ImportPreview:
    return await service.preview_import(
        session, actor=actor, community_id=community_id, table=table
    )


@router.post(
    "/communities/{community_id}/roster/import",
    max_body_size=MAX_BODY_BYTES,
    openapi_extra=FILE_REQUEST_BODY,
)
async def import_roster(
    table: UploadedTable, session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> ImportResult:
    return await service.import_roster(session, actor=actor, community_id=community_id, table=table)
