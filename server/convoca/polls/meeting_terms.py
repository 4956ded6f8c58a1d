"""The terms of a meeting's poll: those that the meeting sets, and its amended wording."""

from datetime import UTC, datetime
from typing import TypeVar

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.errors import ConflictError, ErrorCode, InvalidInputError
from convoca.discussions.subject_threads import copy_titles_to_thread
from convoca.models.polls import Poll, PollKind, PollStatus
from convoca.models.voters import Electorate
from convoca.polls.kinds.registry import get_kind_definition
from convoca.polls.schemas import PollContent, Wording
from convoca.texts.editing import update_search_text

# The chair opens and closes a meeting's poll, so no job may find it due. The times are not null,
# because a client of API version 1 lists these polls too, and fails on a null time.
UNSCHEDULED_OPENING_TIME = datetime(2199, 12, 1, tzinfo=UTC)
UNSCHEDULED_CLOSING_TIME = datetime(2199, 12, 2, tzinfo=UTC)

ContentT = TypeVar("ContentT", bound=PollContent)


def apply_meeting_terms(content: ContentT, electorate: Electorate) -> ContentT:
    return content.model_copy(
        update={
            "electorate": electorate,
            "quorum_percent": None,
            "quorum_count": None,
            "opens_at": UNSCHEDULED_OPENING_TIME,
            "closes_at": UNSCHEDULED_CLOSING_TIME,
        }
    )


async def has_amendment(session: AsyncSession, motion: Poll, *statuses: PollStatus) -> bool:
    condition = exists().where(Poll.motion_id == motion.id, Poll.status.in_(statuses))
    return bool(await session.scalar(select(condition)))


async def require_no_amendment(session: AsyncSession, motion: Poll, *statuses: PollStatus) -> None:
    if await has_amendment(session, motion, *statuses):
        raise ConflictError(
            ErrorCode.AMENDMENT_PENDING, f"poll_id={motion.id} has an undecided amendment"
        )


async def require_unrecorded_wording(session: AsyncSession, poll: Poll) -> None:
    if poll.status is not PollStatus.DRAFT or await has_amendment(
        session, poll, PollStatus.OPEN, PollStatus.COUNTING, PollStatus.CLOSED
    ):
        raise ConflictError(
            ErrorCode.WORDING_ON_RECORD, f"poll_id={poll.id} or an amendment of it has opened"
        )


async def require_changeable_kind(session: AsyncSession, poll: Poll, kind: PollKind) -> None:
    if kind is poll.kind:
        return
    if poll.motion_id:
        raise InvalidInputError(ErrorCode.INVALID_INPUT, f"an amendment keeps kind={poll.kind}")
    # Otherwise the poll would wait for an amendment that can no longer open.
    await require_no_amendment(session, poll, PollStatus.DRAFT)


def serialize_wording(poll: Poll) -> dict[str, str]:
    return Wording.model_validate(poll).model_dump(mode="json")


def is_amendable(poll: Poll) -> bool:
    is_unopened_motion = poll.motion_id is None and poll.status is PollStatus.DRAFT
    return is_unopened_motion and get_kind_definition(poll.kind).accepts_amendments


async def amend_motion(session: AsyncSession, motion: Poll, amendment: Poll) -> None:
    motion.previous_wording = motion.previous_wording or serialize_wording(motion)
    motion.question = amendment.question
    motion.description = amendment.description
    motion.text_format = amendment.text_format
    motion.outdated_translations = {
        language: text
        for language, text in (motion.outdated_translations | motion.translations).items()
        if language not in amendment.translations
    }
    motion.translations = amendment.translations
    motion.revision += 1
    motion.version += 1
    update_search_text(motion)
    await copy_titles_to_thread(session, motion)
