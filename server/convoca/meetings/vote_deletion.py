from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.locks import add_row_lock
from convoca.discussions.subject_threads import delete_thread
from convoca.models.discussions import Thread
from convoca.models.polls import Poll, PollStatus
from convoca.polls.lifecycle import lock_poll, publish_poll_change


async def delete_unused_polls(
    session: AsyncSession, condition: ColumnElement[bool], error_code: ErrorCode
) -> None:
    """Raise `error_code` if a matching poll is in use. The caller holds the meeting's lock."""
    # An edit or a cancellation of a poll takes its lock, but not the meeting's.
    draft_ids = select(Poll.id).where(condition, Poll.status == PollStatus.DRAFT)
    for poll_id in await session.scalars(draft_ids.order_by(Poll.id)):
        await lock_poll(session, poll_id)
    # A reply locks its thread, so none can arrive between the check and the deletion.
    statement = select(Poll).join(Thread, Thread.id == Poll.thread_id).where(condition)
    polls = (await session.scalars(add_row_lock(statement, Thread))).all()
    is_in_use = (Poll.eligible_count > 0) | (Thread.last_post_number > 0)
    if used_poll := await session.scalar(statement.where(is_in_use)):
        raise ConflictError(error_code, f"poll_id={used_poll.id} has opened or has a reply")

    for poll in polls:
        await publish_poll_change(session, poll)
        # The poll's foreign key to its thread cascades.
        await delete_thread(session, poll.thread_id)
