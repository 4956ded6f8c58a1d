from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.downloads import build_download_response
from convoca.core.pagination import Page, PageQuery
from convoca.events import attendees, reminders, rsvps, tasks
from convoca.events.schemas import Attendee, AttendeeQuery, EventSummary, PartyRequest, RsvpRequest
from convoca.notifications.schemas import ReminderReach

router = APIRouter(tags=["events"])


@router.put("/events/{event_id}/rsvp")
async def set_rsvp(
    session: DatabaseSession, actor: CurrentActor, event_id: UUID, request: RsvpRequest
) -> EventSummary:
    return await rsvps.set_rsvp(session, actor=actor, event_id=event_id, request=request)


@router.put("/events/{event_id}/waitlist-entry")
async def join_waitlist(
    session: DatabaseSession,
    actor: CurrentActor,
    event_id: UUID,
    request: PartyRequest | None = None,
) -> EventSummary:
    """A party that fits is going at once. An RSVP of `maybe` or `no` leaves the waitlist."""
    return await rsvps.join_waitlist(
        session, actor=actor, event_id=event_id, request=request or PartyRequest()
    )


@router.get("/events/{event_id}/attendees")
async def list_attendees(
    session: DatabaseSession,
    actor: CurrentActor,
    event_id: UUID,
    query: Annotated[AttendeeQuery, Query()],
) -> Page[Attendee]:
    return await attendees.list_attendees(session, actor=actor, event_id=event_id, query=query)


@router.get("/events/{event_id}/attendees.csv", response_class=Response)
async def export_attendees(
    session: DatabaseSession, actor: CurrentActor, event_id: UUID
) -> Response:
    content = await attendees.render_attendee_csv(session, actor=actor, event_id=event_id)
    return build_download_response(content, file_name="attendees.csv", media_type="text/csv")


@router.get("/events/{event_id}/unanswered-members")
async def list_unanswered_members(
    session: DatabaseSession, actor: CurrentActor, event_id: UUID, page: PageQuery
) -> Page[Attendee]:
    return await attendees.list_unanswered_members(
        session, actor=actor, event_id=event_id, page=page
    )


@router.post("/events/{event_id}/reminder", status_code=HTTPStatus.NO_CONTENT)
async def request_missing_rsvps(
    session: DatabaseSession, actor: CurrentActor, event_id: UUID
) -> None:
    await reminders.request_missing_rsvps(session, actor=actor, event_id=event_id)


@router.get("/events/{event_id}/reminder-reach")
async def get_rsvp_reminder_reach(
    session: DatabaseSession, actor: CurrentActor, event_id: UUID
) -> ReminderReach:
    return await reminders.get_reminder_reach(session, actor=actor, event_id=event_id)


@router.put("/events/{event_id}/tasks/{task_id}/signup", status_code=HTTPStatus.NO_CONTENT)
async def create_task_signup(
    session: DatabaseSession, actor: CurrentActor, event_id: UUID, task_id: UUID
) -> None:
    await tasks.create_signup(session, actor=actor, event_id=event_id, task_id=task_id)


@router.delete("/events/{event_id}/tasks/{task_id}/signup", status_code=HTTPStatus.NO_CONTENT)
async def delete_task_signup(
    session: DatabaseSession, actor: CurrentActor, event_id: UUID, task_id: UUID
) -> None:
    await tasks.delete_signup(session, actor=actor, event_id=event_id, task_id=task_id)
