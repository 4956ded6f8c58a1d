from uuid import UUID

from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.database import get_deletable_row
from convoca.core.formatted_text import convert_to_html
from convoca.meetings.attendance_records import RECORD_SORT_KEYS, select_recorded_attendees
from convoca.meetings.minutes_queries import get_minutes
from convoca.models.communities import Community
from convoca.polls.details import get_tellers
from convoca.rendering.html import render_page
from convoca.rendering.localizer import Localizer


async def render_minutes(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, localizer: Localizer
) -> HTMLResponse:
    minutes = await get_minutes(session, actor=actor, meeting_id=meeting_id)
    community = await get_deletable_row(session, Community, minutes.community_id)
    for poll in (poll for item in minutes.items for poll in item.polls):
        if poll.results and poll.issued_paper_count > 0:
            poll.tellers = await get_tellers(session, poll.id)
    attendees = select_recorded_attendees(meeting_id).order_by(*RECORD_SORT_KEYS)
    return render_page(
        "meetings/templates/minutes.html",
        localizer,
        community_name=community.name,
        minutes=minutes,
        attendees=(await session.execute(attendees)).all() if minutes.can_see_names else [],
        convert_to_html=convert_to_html,
    )
