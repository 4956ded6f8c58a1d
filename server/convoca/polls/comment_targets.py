"""Makes a poll's free texts available to moderation. Equal texts in one poll are one target."""

import hmac
from collections.abc import Collection, Iterable
from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.core.errors import NotFoundError
from convoca.core.locks import LockScope, acquire_lock
from convoca.models.moderation import CommentTarget
from convoca.models.polls import Poll, PollKind, PollStatus, StoredAnswer
from convoca.polls.ballot_keys import BallotKeyMissingError, get_key
from convoca.polls.ballot_storage import list_answers
from convoca.polls.kinds.registry import ANSWER_ADAPTER, Answer, get_kind_definition
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType

HIDDEN_TEXT_PLACEHOLDER = "[hidden by moderation]"


def extract_comment_texts(poll: Poll, answers: Iterable[StoredAnswer]) -> set[str]:
    definition = get_kind_definition(poll.kind)
    return {
        text
        for answer in map(ANSWER_ADAPTER.validate_python, answers)
        for text in definition.get_comments(answer).values()
    }


async def index_by_target_id(
    key_store: BallotKeyStore, poll: Poll, texts: Collection[str]
) -> dict[UUID, str]:
    # A poll has no key before its first ballot.
    if not texts:
        return {}
    # Without the ballot key, a stored id cannot confirm a guess of an encrypted text.
    key = await get_key(key_store, poll.id) if poll.has_encrypted_ballots else poll.id.bytes
    return {
        UUID(bytes=hmac.digest(key, text.encode(), "sha256")[:16], version=4): text
        for text in texts
    }


async def create_comment_target(
    session: AsyncSession, key_store: BallotKeyStore, poll: Poll, text: str
) -> UUID:
    if text not in extract_comment_texts(poll, await list_answers(session, key_store, poll)):
        raise NotFoundError

    # A target keeps its id after the close has destroyed the key that it was derived from.
    stored_id = await session.scalar(select(CommentTarget.id).filter_by(poll_id=poll.id, text=text))
    if stored_id:
        return stored_id

    (target_id,) = await index_by_target_id(key_store, poll, [text])
    stored_text = None if poll.has_encrypted_ballots else text
    await session.execute(
        insert(CommentTarget)
        .values(id=target_id, poll_id=poll.id, text=stored_text)
        .on_conflict_do_nothing()
    )
    return target_id


async def store_target_texts(
    session: AsyncSession, key_store: BallotKeyStore, poll: Poll, answers: list[StoredAnswer]
) -> None:
    """Store the texts that were withheld while the poll's ballots were encrypted."""
    statement = select(CommentTarget).filter_by(poll_id=poll.id, text=None)
    targets = (await session.scalars(statement)).all()
    if not targets:
        return
    texts = await index_by_target_id(key_store, poll, extract_comment_texts(poll, answers))
    for target in targets:
        target.text = texts.get(target.id)


async def decrypt_target_texts(
    session: AsyncSession, key_store: BallotKeyStore, target_ids: Collection[UUID]
) -> dict[UUID, str]:
    """Return, by target id, the texts of the open polls to which `target_ids` belong."""
    poll_ids = await session.scalars(
        select(Poll.id)
        .join(CommentTarget)
        .where(CommentTarget.id.in_(target_ids), Poll.status == PollStatus.OPEN)
        .distinct()
        .order_by(Poll.id)
    )
    texts: dict[UUID, str] = {}
    for poll_id in poll_ids.all():
        # Otherwise a concurrent close could rewrite the ballots and destroy their key.
        await acquire_lock(session, LockScope.POLL, poll_id, shared=True)
        poll = await session.get_one(Poll, poll_id)
        # One lost key must not block the whole moderation queue. The poll reports it.
        with suppress(BallotKeyMissingError):
            answers = await list_answers(session, key_store, poll)
            texts |= await index_by_target_id(key_store, poll, extract_comment_texts(poll, answers))
    return texts


async def set_comment_hidden(session: AsyncSession, target_id: UUID, *, is_hidden: bool) -> None:
    target = await session.get_one(CommentTarget, target_id)
    poll = await session.get_one(Poll, target.poll_id)
    target.is_hidden = is_hidden
    await publish_event(session, RealtimeEventType.POLL_STATUS_CHANGED, poll.community_id, poll.id)


async def list_hidden_targets(session: AsyncSession, poll: Poll) -> list[CommentTarget]:
    return list(
        await session.scalars(select(CommentTarget).filter_by(poll_id=poll.id, is_hidden=True))
    )


async def list_hidden_texts(session: AsyncSession, poll: Poll) -> list[str]:
    return [target.text for target in await list_hidden_targets(session, poll) if target.text]


def parse_and_redact_answer(
    stored_answer: object, hidden_texts: Collection[str], placeholder: str = HIDDEN_TEXT_PLACEHOLDER
) -> Answer:
    answer = ANSWER_ADAPTER.validate_python(stored_answer)
    definition = get_kind_definition(PollKind(answer.kind))
    for option_id, text in definition.get_comments(answer).items():
        if text in hidden_texts:
            definition.set_comment(answer, option_id, placeholder)
    return answer
