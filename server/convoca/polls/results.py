from uuid import UUID

from sqlalchemy import Nullable, Text, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.models.polls import SORT_PREFIX_LENGTH, Ballot, Poll
from convoca.models.users import User
from convoca.polls.kinds.registry import ANSWER_ADAPTER, get_kind_definition
from convoca.polls.queries import can_see_results, get_poll_with_participation
from convoca.polls.schemas import CommentQuery, NamedVote, PollComment, PollResults
from convoca.polls.snapshots import build_results
from convoca.users.schemas import summarize_user


async def get_poll_with_visible_results(session: AsyncSession, actor: Actor, poll_id: UUID) -> Poll:
    poll, has_voted = await get_poll_with_participation(session, actor, poll_id)
    if not can_see_results(poll, has_voted):
        raise ConflictError(ErrorCode.RESULTS_HIDDEN, f"results of poll_id={poll_id} are hidden")
    return poll


async def get_results(session: AsyncSession, *, actor: Actor, poll_id: UUID) -> PollResults:
    poll = await get_poll_with_visible_results(session, actor, poll_id)
    return await build_results(session, poll)


async def list_named_votes(
    session: AsyncSession, *, actor: Actor, poll_id: UUID, page: PageRequest
) -> Page[NamedVote]:
    poll = await get_poll_with_visible_results(session, actor, poll_id)
    if poll.anonymous:
        raise ConflictError(ErrorCode.RESULTS_HIDDEN, f"poll_id={poll_id} is anonymous")

    statement = (
        select(Ballot.answer, Nullable(User)).outerjoin(User).where(Ballot.poll_id == poll_id)
    )
    result = await fetch_page(session, statement, page, sort_keys=[Ballot.cast_at, Ballot.id])
    items = [
        NamedVote(voter=summarize_user(voter), answer=ANSWER_ADAPTER.validate_python(answer))
        for answer, voter in result.rows
    ]
    return Page(items=items, next_cursor=result.next_cursor)


async def list_comments(
    session: AsyncSession, *, actor: Actor, poll_id: UUID, query: CommentQuery
) -> Page[PollComment]:
    """List open-text answers, or one option's feedback comments, sorted by content."""
    poll = await get_poll_with_visible_results(session, actor, poll_id)

    text = get_kind_definition(poll.kind).build_comment_column(query.option_id)
    statement = (
        select(text, Nullable(User))
        .select_from(Ballot)
        .outerjoin(User)
        .where(Ballot.poll_id == poll_id, text != "")
    )
    # A plain ballot id in the cursor would link one anonymous voter's comments on several options.
    tie_breaker = func.md5(func.concat(Ballot.id, query.option_id, text), type_=Text)
    sort_keys = [func.left(text, SORT_PREFIX_LENGTH, type_=Text), tie_breaker]
    result = await fetch_page(session, statement, query, sort_keys=sort_keys)
    items = [
        PollComment(text=comment, author=None if poll.anonymous else summarize_user(author))
        for comment, author in result.rows
    ]
    return Page(items=items, next_cursor=result.next_cursor)
