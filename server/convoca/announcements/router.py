from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from convoca.adapters.container import AppAdapters
from convoca.announcements import (
    deletions,
    editing,
    history,
    printing,
    queries,
    receipts,
    recipients,
    reminders,
    service,
)
from convoca.announcements.schemas import (
    Acknowledgement,
    AnnouncementCreate,
    AnnouncementDeletion,
    AnnouncementDetail,
    AnnouncementSummary,
    AnnouncementUpdate,
    AnnouncementVersionResponse,
    Recipient,
    RecipientQuery,
)
from convoca.authorization.actor import CurrentActor
from convoca.authorization.versions import VersionedRequest
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page, PageQuery
from convoca.core.settings import AppSettings
from convoca.notifications.schemas import ReminderReach
from convoca.rendering.negotiation import PrintLocalizer

router = APIRouter(tags=["announcements"])


@router.get("/communities/{community_id}/announcements")
async def list_announcements(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, page: PageQuery
) -> Page[AnnouncementSummary]:
    return await queries.list_announcements(
        session, actor=actor, community_id=community_id, page=page
    )


@router.post("/communities/{community_id}/announcements", status_code=HTTPStatus.CREATED)
async def create_announcement(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, request: AnnouncementCreate
) -> AnnouncementDetail:
    await service.create_announcement(
        session, actor=actor, community_id=community_id, request=request
    )
    return await queries.get_announcement(session, actor=actor, announcement_id=request.id)


@router.get("/announcements/{announcement_id}")
async def get_announcement(
    session: DatabaseSession, actor: CurrentActor, announcement_id: UUID
) -> AnnouncementDetail:
    return await queries.get_announcement(session, actor=actor, announcement_id=announcement_id)


@router.put("/announcements/{announcement_id}")
async def update_announcement(
    session: DatabaseSession,
    actor: CurrentActor,
    announcement_id: UUID,
    request: AnnouncementUpdate,
) -> AnnouncementDetail:
    await editing.update_announcement(
        session, actor=actor, announcement_id=announcement_id, request=request
    )
    return await queries.get_announcement(session, actor=actor, announcement_id=announcement_id)


@router.delete("/announcements/{announcement_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_announcement(
    session: DatabaseSession, actor: CurrentActor, announcement_id: UUID
) -> None:
    await service.delete_announcement(session, actor=actor, announcement_id=announcement_id)


@router.get("/announcements/{announcement_id}/versions")
async def list_announcement_versions(
    session: DatabaseSession, actor: CurrentActor, announcement_id: UUID, page: PageQuery
) -> Page[AnnouncementVersionResponse]:
    return await history.list_versions(
        session, actor=actor, announcement_id=announcement_id, page=page
    )


@router.get("/communities/{community_id}/deleted-announcements")
async def list_deleted_announcements(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, page: PageQuery
) -> Page[AnnouncementDeletion]:
    return await deletions.list_deletions(
        session, actor=actor, community_id=community_id, page=page
    )


@router.get("/deleted-announcements/{announcement_id}")
async def get_deleted_announcement(
    session: DatabaseSession, actor: CurrentActor, announcement_id: UUID
) -> AnnouncementDeletion:
    return await deletions.get_deletion(session, actor=actor, announcement_id=announcement_id)


@router.put("/announcements/{announcement_id}/seen", status_code=HTTPStatus.NO_CONTENT)
async def mark_announcement_seen(
    session: DatabaseSession, actor: CurrentActor, announcement_id: UUID
) -> None:
    await receipts.mark_seen(session, actor=actor, announcement_id=announcement_id)


@router.put("/announcements/{announcement_id}/acknowledgement")
async def acknowledge_announcement(
    session: DatabaseSession,
    actor: CurrentActor,
    announcement_id: UUID,
    request: VersionedRequest | None = None,
) -> Acknowledgement:
    return await receipts.acknowledge_announcement(
        session,
        actor=actor,
        announcement_id=announcement_id,
        expected_version=request.expected_version if request else None,
    )


@router.get("/announcements/{announcement_id}/recipients")
async def list_recipients(
    session: DatabaseSession,
    actor: CurrentActor,
    announcement_id: UUID,
    query: Annotated[RecipientQuery, Query()],
) -> Page[Recipient]:
    return await recipients.list_recipients(
        session, actor=actor, announcement_id=announcement_id, query=query
    )


@router.post("/announcements/{announcement_id}/reminder", status_code=HTTPStatus.NO_CONTENT)
async def send_announcement_reminder(
    session: DatabaseSession, actor: CurrentActor, announcement_id: UUID
) -> None:
    await reminders.send_reminder(session, actor=actor, announcement_id=announcement_id)


@router.get("/announcements/{announcement_id}/reminder-reach")
async def get_reminder_reach(
    session: DatabaseSession, actor: CurrentActor, announcement_id: UUID
) -> ReminderReach:
    return await reminders.get_reminder_reach(session, actor=actor, announcement_id=announcement_id)


@router.get("/announcements/{announcement_id}/print", response_class=HTMLResponse)
async def print_announcement(
    session: DatabaseSession,
    settings: AppSettings,
    adapters: AppAdapters,
    actor: CurrentActor,
    localizer: PrintLocalizer,
    announcement_id: UUID,
) -> HTMLResponse:
    return await printing.render_notice(
        session,
        settings,
        adapters.file_storage,
        localizer,
        actor=actor,
        announcement_id=announcement_id,
    )


@router.get("/announcements/{announcement_id}/unacknowledged/print", response_class=HTMLResponse)
async def print_unacknowledged_list(
    session: DatabaseSession, actor: CurrentActor, localizer: PrintLocalizer, announcement_id: UUID
) -> HTMLResponse:
    return await printing.render_unacknowledged_list(
        session, localizer, actor=actor, announcement_id=announcement_id
    )
