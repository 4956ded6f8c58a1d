from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from convoca.authorization.actor import CurrentActor
from convoca.authorization.permissions import get_content, require_membership
from convoca.core.database import DatabaseSession
from convoca.core.downloads import build_download_response
from convoca.core.settings import AppSettings, Settings
from convoca.events import feeds, ical
from convoca.events.schemas import CalendarFeedResponse
from convoca.models.events import Event

router = APIRouter(tags=["events"])


def build_calendar_response(content: bytes) -> Response:
    return build_download_response(content, file_name="calendar.ics", media_type="text/calendar")


def build_feed_response(settings: Settings, token: str | None) -> CalendarFeedResponse:
    url = settings.build_public_url(f"/calendar-feeds/{token}.ics") if token else None
    return CalendarFeedResponse(url=url)


@router.get("/events/{event_id}/ics", response_class=Response)
async def export_event(session: DatabaseSession, actor: CurrentActor, event_id: UUID) -> Response:
    event = await get_content(session, actor, Event, event_id)
    return build_calendar_response(ical.render_calendar([event], actor.language))


@router.get("/communities/{community_id}/ics", response_class=Response)
async def export_calendar(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> Response:
    require_membership(actor, community_id)
    return build_calendar_response(
        await ical.render_community_calendar(session, community_id, actor.language)
    )


@router.get("/communities/{community_id}/calendar-feed")
async def get_calendar_feed(
    session: DatabaseSession, settings: AppSettings, actor: CurrentActor, community_id: UUID
) -> CalendarFeedResponse:
    token = await feeds.find_feed_token(session, actor=actor, community_id=community_id)
    return build_feed_response(settings, token)


@router.post("/communities/{community_id}/calendar-feed")
async def create_calendar_feed(
    session: DatabaseSession, settings: AppSettings, actor: CurrentActor, community_id: UUID
) -> CalendarFeedResponse:
    token = await feeds.create_feed_token(session, actor=actor, community_id=community_id)
    return build_feed_response(settings, token)


@router.delete("/communities/{community_id}/calendar-feed", status_code=HTTPStatus.NO_CONTENT)
async def revoke_calendar_feed(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> None:
    require_membership(actor, community_id)
    await feeds.revoke_feeds(session, actor.id, [community_id])


@router.get("/calendar-feeds/{token}.ics", response_class=Response)
async def read_calendar_feed(
    session: DatabaseSession, token: Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
) -> Response:
    return build_calendar_response(await feeds.render_feed(session, token=token))
