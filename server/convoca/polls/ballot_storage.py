"""Reads and writes answers. Those of an anonymous poll are encrypted until it ends."""

from datetime import datetime
from random import SystemRandom
from typing import NamedTuple

from pydantic_core import from_json
from sqlalchemy import ColumnElement, Text, cast, delete, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.core.clock import get_current_time
from convoca.models.polls import Ballot, Poll, StoredAnswer
from convoca.models.voters import EligibleVoter
from convoca.polls.ballot_cipher import BallotCipher
from convoca.polls.ballot_keys import create_or_get_key, get_key

# Limits memory use: a padded answer with comments can have 60 kB.
DECRYPTION_BATCH_SIZE = 500

# A named ballot carries its caster's name, so without this mark a holder seems to vote twice.
IS_PROXY_BALLOT = (
    select(EligibleVoter.has_proxy)
    .where(EligibleVoter.id == Ballot.voter_id)
    .scalar_subquery()
    .is_(true())
    .label("is_proxy")
)


class AnswerColumns(NamedTuple):
    answer: StoredAnswer | None
    encrypted_answer: bytes | None
    saved_at: datetime | None


async def build_answer_columns(
    key_store: BallotKeyStore, poll: Poll, answer: StoredAnswer
) -> AnswerColumns:
    if not poll.has_encrypted_ballots:
        return AnswerColumns(answer, encrypted_answer=None, saved_at=get_current_time())
    cipher = BallotCipher(poll, await create_or_get_key(key_store, poll))
    # No time is stored, because it could be matched to a change in the live results.
    return AnswerColumns(None, cipher.encrypt_answer(answer), saved_at=None)


async def find_answer(
    session: AsyncSession,
    key_store: BallotKeyStore,
    poll: Poll,
    voter_condition: ColumnElement[bool],
) -> StoredAnswer | None:
    ballot = await session.scalar(select(Ballot).join(EligibleVoter).where(voter_condition))
    if ballot is None:
        return None
    if ballot.encrypted_answer is None:
        return ballot.answer
    cipher = BallotCipher(poll, await get_key(key_store, poll.id))
    return cipher.decrypt_answer(ballot.encrypted_answer)


async def list_plaintext_answers(session: AsyncSession, poll: Poll) -> list[StoredAnswer]:
    # One JSON document parses several times faster than one per row.
    document = await session.scalar(
        select(cast(func.json_agg(Ballot.answer), Text)).where(Ballot.poll_id == poll.id)
    )
    answers: list[StoredAnswer] = from_json(document or "[]")
    return answers


async def list_decrypted_answers(
    session: AsyncSession, key_store: BallotKeyStore, poll: Poll
) -> list[StoredAnswer]:
    if poll.ballot_count == 0:
        return []
    cipher = BallotCipher(poll, await get_key(key_store, poll.id))
    result = await session.stream(select(Ballot.encrypted_answer).filter_by(poll_id=poll.id))
    return [
        cipher.decrypt_answer(row.encrypted_answer)
        async for rows in result.partitions(DECRYPTION_BATCH_SIZE)
        for row in rows
    ]


async def list_answers(
    session: AsyncSession, key_store: BallotKeyStore, poll: Poll
) -> list[StoredAnswer]:
    if poll.has_encrypted_ballots:
        return await list_decrypted_answers(session, key_store, poll)
    return await list_plaintext_answers(session, poll)


async def replace_with_unlinked_ballots(
    session: AsyncSession, poll: Poll, answers: list[StoredAnswer]
) -> None:
    """Store `answers` as plaintext in random order, with new ids and no voters or timestamps."""
    await session.execute(delete(Ballot).where(Ballot.poll_id == poll.id))
    shuffled_answers = SystemRandom().sample(answers, len(answers))
    if shuffled_answers:
        await session.execute(
            insert(Ballot), [{"poll_id": poll.id, "answer": answer} for answer in shuffled_answers]
        )
