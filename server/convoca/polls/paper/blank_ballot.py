from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.database import get_deletable_row
from convoca.models.communities import Community
from convoca.polls.access import PollView
from convoca.polls.details import get_poll_record
from convoca.polls.paper.ballot_wording import BallotWording
from convoca.polls.paper.tellers import require_teller
from convoca.rendering.html import render_page


async def render_blank_ballot(
    session: AsyncSession, *, actor: Actor, view: PollView
) -> HTMLResponse:
    """Every copy is the same for every `actor`, so that no paper can be traced to its voter."""
    require_teller(actor, view.poll)
    community = await get_deletable_row(session, Community, view.poll.community_id)
    wording = BallotWording(view.poll, community.language)
    return render_page(
        "polls/paper/templates/blank_ballot.html",
        wording.localizers[community.language],
        community_name=community.name,
        original_question=view.poll.question,
        poll=await get_poll_record(session, actor, view),
        wording=wording,
    )
