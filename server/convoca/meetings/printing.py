from functools import partial
from uuid import UUID

from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.database import get_deletable_row
from convoca.core.formatted_text import convert_to_html
from convoca.meetings.attendance_records import (
    RECORD_SORT_KEYS,
    build_recorded_attendee,
    select_recorded_attendees,
)
from convoca.meetings.minutes_queries import get_minutes
from convoca.meetings.minutes_schemas import RecordedAttendee
from convoca.models.communities import Community
from convoca.polls.paper.schemas import VoterName
from convoca.rendering.html import render_page
from convoca.rendering.localizer import Localizer
from convoca.users.display_names import format_tagged_name


def format_voter_name(localizer: Localizer, voter: VoterName) -> str:
    display_name = voter.display_name or localizer.translate("members.deleted")
    name = format_tagged_name(display_name, voter.name_tag)
    return f"{name} ({voter.household})" if voter.household else name


async def list_all_attendees(session: AsyncSession, meeting_id: UUID) -> list[RecordedAttendee]:
    rows = await session.execute(select_recorded_attendees(meeting_id).order_by(*RECORD_SORT_KEYS))
    return [build_recorded_attendee(record, holder) for record, holder in rows]


async def render_minutes(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, localizer: Localizer
) -> HTMLResponse:
    minutes = await get_minutes(session, actor=actor, meeting_id=meeting_id)
    community = await get_deletable_row(session, Community, minutes.community_id)
    return render_page(
        "meetings/templates/minutes.html",
        localizer,
        community_name=community.name,
        minutes=minutes,
        attendees=await list_all_attendees(session, meeting_id) if minutes.can_see_names else [],
        convert_to_html=convert_to_html,
        format_voter_name=partial(format_voter_name, localizer),
    )
