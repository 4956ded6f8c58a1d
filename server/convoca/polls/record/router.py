from dataclasses import replace

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession, get_deletable_row
from convoca.core.formatted_text import convert_to_html
from convoca.models.communities import Community
from convoca.models.polls import PollStatus
from convoca.polls.access import SyncedPollView
from convoca.polls.comments import list_plaintext_comments
from convoca.polls.details import get_poll_record
from convoca.polls.lifecycle import require_status
from convoca.polls.schemas import CommentQuery
from convoca.rendering.html import render_page
from convoca.rendering.negotiation import PrintLocalizer

MAX_PRINTED_ANSWER_COUNT = 100

router = APIRouter()


@router.get("/polls/{poll_id}/print", response_class=HTMLResponse)
async def render_poll_record(
    session: DatabaseSession, actor: CurrentActor, view: SyncedPollView, localizer: PrintLocalizer
) -> HTMLResponse:
    require_status(view.poll, PollStatus.CLOSED)
    community = await get_deletable_row(session, Community, view.poll.community_id)
    answer_query = CommentQuery(limit=MAX_PRINTED_ANSWER_COUNT)
    return render_page(
        "polls/record/templates/record.html",
        localizer,
        community_name=community.name,
        poll=await get_poll_record(session, replace(actor, language=localizer.language), view),
        text_answers=await list_plaintext_comments(session, view.poll, answer_query),
        convert_to_html=convert_to_html,
    )
