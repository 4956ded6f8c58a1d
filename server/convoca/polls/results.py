from sqlalchemy import Nullable, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.pagination import PageRequest, fetch_page
from convoca.models.polls import Ballot, PollStatus
from convoca.models.users import User
from convoca.polls.access import PollView
from convoca.polls.ballot_storage import IS_PROXY_BALLOT
from convoca.polls.comment_targets import list_hidden_texts, parse_and_redact_answer
from convoca.polls.live_results import LiveResultsCache
from convoca.polls.schemas import NamedVote, NamedVotePage, PollResults
from convoca.polls.snapshots import get_final_results
from convoca.users.display_names import assign_name_tags
from convoca.users.schemas import summarize_user

# Stands for a hidden text in every language.
OMISSION_MARK = "[…]"


def require_visible_results(view: PollView) -> None:
    if view.poll.status is not PollStatus.CLOSED and not view.can_see_live_results:
        raise ConflictError(
            ErrorCode.RESULTS_HIDDEN, f"results of poll_id={view.poll.id} are hidden"
        )


async def get_results(
    session: AsyncSession, *, cache: LiveResultsCache, view: PollView
) -> PollResults:
    require_visible_results(view)
    if view.poll.status is PollStatus.CLOSED:
        return await get_final_results(session, view.poll)
    return await cache.load_results(session, view.poll)


async def list_named_votes(
    session: AsyncSession, *, view: PollView, page: PageRequest
) -> NamedVotePage:
    require_visible_results(view)
    poll = view.poll
    if poll.anonymous:
        raise ConflictError(ErrorCode.RESULTS_HIDDEN, f"poll_id={poll.id} is anonymous")

    statement = (
        select(Ballot.answer, Nullable(User), IS_PROXY_BALLOT)
        .outerjoin_from(Ballot, User)
        .where(Ballot.poll_id == poll.id)
    )
    result = await fetch_page(session, statement, page, sort_keys=[Ballot.cast_at, Ballot.id])
    hidden_texts = await list_hidden_texts(session, poll)
    items = [
        NamedVote(
            voter=summarize_user(voter),
            is_proxy=is_proxy,
            answer=parse_and_redact_answer(answer, hidden_texts, OMISSION_MARK),
        )
        for answer, voter, is_proxy in result.rows
    ]
    await assign_name_tags(session, poll.community_id, [item.voter for item in items if item.voter])
    return NamedVotePage(
        items=items, next_cursor=result.next_cursor, has_hidden_texts=bool(hidden_texts)
    )
