from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page
from convoca.events import deletion, details, editing, queries, service
from convoca.events.recurrence import list_rule_dates
from convoca.events.schemas import (
    EventCreate,
    EventDetail,
    EventListQuery,
    EventSummary,
    EventUpdate,
)
from convoca.events.series_schemas import RecurrencePreview, RecurrencePreviewRequest, SeriesScope

router = APIRouter(tags=["events"])


@router.get("/communities/{community_id}/events")
async def list_events(
    session: DatabaseSession,
    actor: CurrentActor,
    community_id: UUID,
    query: Annotated[EventListQuery, Query()],
) -> Page[EventSummary]:
    return await queries.list_events(session, actor=actor, community_id=community_id, query=query)


@router.post("/communities/{community_id}/events", status_code=HTTPStatus.CREATED)
async def create_event(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, request: EventCreate
) -> EventDetail:
    await service.create_event(session, actor=actor, community_id=community_id, request=request)
    return await details.get_event(session, actor=actor, event_id=request.id)


@router.get("/events/{event_id}")
async def get_event(session: DatabaseSession, actor: CurrentActor, event_id: UUID) -> EventDetail:
    return await details.get_event(session, actor=actor, event_id=event_id)


@router.put("/events/{event_id}")
async def update_event(
    session: DatabaseSession,
    actor: CurrentActor,
    event_id: UUID,
    request: EventUpdate,
    scope: SeriesScope = SeriesScope.THIS,
) -> EventDetail:
    await editing.update_event(
        session, actor=actor, event_id=event_id, request=request, scope=scope
    )
    return await details.get_event(session, actor=actor, event_id=event_id)


@router.post("/events/{event_id}/cancel")
async def cancel_event(
    session: DatabaseSession,
    actor: CurrentActor,
    event_id: UUID,
    scope: SeriesScope = SeriesScope.THIS,
) -> EventDetail:
    await editing.cancel_event(session, actor=actor, event_id=event_id, scope=scope)
    return await details.get_event(session, actor=actor, event_id=event_id)


@router.delete("/events/{event_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_event(
    session: DatabaseSession,
    actor: CurrentActor,
    event_id: UUID,
    scope: SeriesScope = SeriesScope.THIS,
) -> None:
    await deletion.delete_event(session, actor=actor, event_id=event_id, scope=scope)


@router.post("/recurrence-preview")
async def preview_recurrence(
    _actor: CurrentActor, request: RecurrencePreviewRequest
) -> RecurrencePreview:
    return RecurrencePreview(dates=list_rule_dates(request.recurrence, request.start_date))
