"""Open-text answers, or one option's feedback comments, sorted by content."""

from sqlalchemy import ARRAY, Integer, Nullable, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.core.pagination import fetch_page
from convoca.models.polls import SORT_PREFIX_LENGTH, Ballot, Poll
from convoca.models.users import User
from convoca.polls.access import PollView
from convoca.polls.ballot_storage import list_answers
from convoca.polls.comment_targets import index_by_target_id, list_hidden_targets, list_hidden_texts
from convoca.polls.kinds.registry import ANSWER_ADAPTER, get_kind_definition
from convoca.polls.results import require_visible_results
from convoca.polls.schemas import CommentPage, CommentQuery, PollComment
from convoca.users.schemas import summarize_user


async def list_comment_texts(
    session: AsyncSession, key_store: BallotKeyStore, poll: Poll, option_id: str
) -> list[str]:
    definition = get_kind_definition(poll.kind)
    answers = map(ANSWER_ADAPTER.validate_python, await list_answers(session, key_store, poll))
    texts = (definition.get_comments(answer).get(option_id) for answer in answers)
    return sorted(filter(None, texts))


async def list_decrypted_comments(
    session: AsyncSession, key_store: BallotKeyStore, poll: Poll, query: CommentQuery
) -> CommentPage:
    hidden_ids = {target.id for target in await list_hidden_targets(session, poll)}
    all_texts = await list_comment_texts(session, key_store, poll, query.option_id)
    texts_by_id = await index_by_target_id(key_store, poll, all_texts)
    hidden_texts = {texts_by_id.get(target_id) for target_id in hidden_ids}
    texts = [text for text in all_texts if text not in hidden_texts]
    # PostgreSQL receives only the texts, and sorts them with the same collation as stored ones.
    text = func.unnest(literal(texts, ARRAY(Text)), type_=Text).column_valued()
    comments = select(
        text.label("text"),
        func.row_number(type_=Integer).over(partition_by=text).label("duplicate_number"),
    ).subquery()
    sort_keys = [
        func.left(comments.c.text, SORT_PREFIX_LENGTH, type_=Text),
        func.md5(func.concat(comments.c.duplicate_number, comments.c.text), type_=Text),
    ]
    result = await fetch_page(session, select(comments.c.text), query, sort_keys=sort_keys)
    items = [PollComment(text=comment, author=None) for (comment,) in result.rows]
    return CommentPage(
        items=items, next_cursor=result.next_cursor, has_hidden_texts=bool(hidden_ids)
    )


async def list_plaintext_comments(
    session: AsyncSession, poll: Poll, query: CommentQuery
) -> CommentPage:
    hidden_texts = await list_hidden_texts(session, poll)
    text = get_kind_definition(poll.kind).build_comment_column(query.option_id)
    statement = (
        select(text, Nullable(User))
        .select_from(Ballot)
        .outerjoin(User)
        .where(Ballot.poll_id == poll.id, text != "", text.not_in(hidden_texts))
    )
    # A plain ballot id in the cursor would link one anonymous voter's comments on several options.
    tie_breaker = func.md5(func.concat(Ballot.id, query.option_id, text), type_=Text)
    sort_keys = [func.left(text, SORT_PREFIX_LENGTH, type_=Text), tie_breaker]
    result = await fetch_page(session, statement, query, sort_keys=sort_keys)
    items = [
        PollComment(text=comment, author=None if poll.anonymous else summarize_user(author))
        for comment, author in result.rows
    ]
    return CommentPage(
        items=items, next_cursor=result.next_cursor, has_hidden_texts=bool(hidden_texts)
    )


async def list_comments(
    session: AsyncSession, *, key_store: BallotKeyStore, view: PollView, query: CommentQuery
) -> CommentPage:
    require_visible_results(view)
    if view.poll.has_encrypted_ballots:
        return await list_decrypted_comments(session, key_store, view.poll, query)
    return await list_plaintext_comments(session, view.poll, query)
