from dataclasses import replace

from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.database import get_deletable_row
from convoca.core.formatted_text import convert_to_html
from convoca.models.communities import Community
from convoca.polls.access import PollView
from convoca.polls.details import get_poll_record
from convoca.polls.paper.tellers import require_teller
from convoca.rendering.html import render_page
from convoca.rendering.localizer import Localizer


async def render_blank_ballot(
    session: AsyncSession, *, actor: Actor, view: PollView, localizer: Localizer
) -> HTMLResponse:
    """Every copy is the same, so that no paper can be traced to its voter."""
    require_teller(actor, view.poll)
    community = await get_deletable_row(session, Community, view.poll.community_id)
    poll = await get_poll_record(session, replace(actor, language=localizer.language), view)
    return render_page(
        "polls/paper/templates/blank_ballot.html",
        localizer,
        community_name=community.name,
        poll=poll,
        description=convert_to_html(poll.description, poll.text_format),
    )
