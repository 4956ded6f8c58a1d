from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page
from convoca.events import queries, rsvps, service
from convoca.events.schemas import (
    AttendeeQuery,
    EventCreate,
    EventDetail,
    EventListQuery,
    EventSummary,
    EventUpdate,
    RsvpRequest,
)
from convoca.users.schemas import UserSummary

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
    return await queries.get_event(session, actor=actor, event_id=request.id)


@router.get("/events/{event_id}")
async def get_event(session: DatabaseSession, actor: CurrentActor, event_id: UUID) -> EventDetail:
    return await queries.get_event(session, actor=actor, event_id=event_id)


@router.put("/events/{event_id}")
async def update_event(
    session: DatabaseSession, actor: CurrentActor, event_id: UUID, request: EventUpdate
) -> EventDetail:
    await service.update_event(session, actor=actor, event_id=event_id, request=request)
    return await queries.get_event(session, actor=actor, event_id=event_id)


@router.post("/events/{event_id}/cancel")
async def cancel_event(
    session: DatabaseSession, actor: CurrentActor, event_id: UUID
) -> EventDetail:
    await service.cancel_event(session, actor=actor, event_id=event_id)
    return await queries.get_event(session, actor=actor, event_id=event_id)


@router.put("/events/{event_id}/rsvp")
async def set_rsvp(
    session: DatabaseSession, actor: CurrentActor, event_id: UUID, request: RsvpRequest
) -> EventSummary:
    return await rsvps.set_rsvp(session, actor=actor, event_id=event_id, request=request)


@router.get("/events/{event_id}/attendees")
async def list_attendees(
    session: DatabaseSession,
    actor: CurrentActor,
    event_id: UUID,
    query: Annotated[AttendeeQuery, Query()],
) -> Page[UserSummary]:
    return await queries.list_attendees(session, actor=actor, event_id=event_id, query=query)
