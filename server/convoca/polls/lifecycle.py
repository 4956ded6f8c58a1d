"""Status changes. Each takes the poll's lock exclusively; ballots take the same lock shared."""

from datetime import datetime
from random import SystemRandom
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, delete, func, insert, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import match_any_id
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.locks import LockScope, acquire_lock
from convoca.models.base import inline_enum
from convoca.models.communities import Membership
from convoca.models.notifications import NotificationKind
from convoca.models.polls import Ballot, EligibleVoter, Poll, PollStatus
from convoca.notifications.service import create_notifications
from convoca.polls.ballot_changes import delete_ballot_change_counters
from convoca.polls.snapshots import store_final_snapshot
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType

STATUS_ERROR_CODES = {
    PollStatus.DRAFT: ErrorCode.POLL_NOT_OPEN,
    PollStatus.OPEN: ErrorCode.POLL_NOT_CLOSED,
    PollStatus.CLOSED: ErrorCode.POLL_CLOSED,
    PollStatus.CANCELLED: ErrorCode.POLL_CANCELLED,
}
IS_DUE = or_(
    and_(Poll.status == inline_enum(PollStatus.DRAFT), Poll.opens_at <= bindparam("now")),
    and_(Poll.status == inline_enum(PollStatus.OPEN), Poll.closes_at <= bindparam("now")),
)
# Ordered by id, so that concurrent requests take the locks in the same order.
DUE_POLLS = select(Poll).where(IS_DUE).order_by(Poll.id)
DUE_COMMUNITY_POLLS = DUE_POLLS.where(match_any_id(Poll.community_id, "community_ids"))


def get_status_at(poll: Poll, instant: datetime) -> PollStatus:
    if poll.status in (PollStatus.CLOSED, PollStatus.CANCELLED):
        return poll.status
    if poll.closes_at <= instant:
        return PollStatus.CLOSED
    return PollStatus.OPEN if poll.opens_at <= instant else poll.status


def require_status(poll: Poll, *allowed_statuses: PollStatus) -> None:
    """Check the stored status. The caller has already run `sync_poll_status` on `poll`."""
    if poll.status not in allowed_statuses:
        raise ConflictError(
            STATUS_ERROR_CODES[poll.status], f"poll_id={poll.id} has status={poll.status}"
        )


async def lock_poll(session: AsyncSession, poll: Poll) -> None:
    """Wait for the ballots in progress, block new ones, and reload `poll`."""
    await acquire_lock(session, LockScope.POLL, poll.id)
    await session.refresh(poll)


async def notify_poll_change(
    session: AsyncSession, poll: Poll, kind: NotificationKind, *, actor_id: UUID | None
) -> None:
    await create_notifications(session, kind, poll.community_id, poll.id, actor_id=actor_id)
    await publish_event(session, RealtimeEventType.POLL_STATUS_CHANGED, poll.community_id, poll.id)


async def open_poll(session: AsyncSession, poll: Poll) -> None:
    members_at_opening = select(literal(poll.id), Membership.user_id).where(
        Membership.community_id == poll.community_id,
        Membership.joined_at <= poll.opens_at,
        or_(Membership.ended_at.is_(None), Membership.ended_at > poll.opens_at),
    )
    await session.execute(
        insert(EligibleVoter).from_select(["poll_id", "user_id"], members_at_opening)
    )
    result = await session.execute(select(func.count()).where(EligibleVoter.poll_id == poll.id))
    poll.eligible_count = result.scalar_one()
    poll.status = PollStatus.OPEN


async def unlink_ballots(session: AsyncSession, poll: Poll) -> None:
    """Rewrite the ballots in random order, with new ids and without voters or timestamps."""
    answers = list(
        await session.scalars(
            delete(Ballot).where(Ballot.poll_id == poll.id).returning(Ballot.answer)
        )
    )
    SystemRandom().shuffle(answers)
    session.add_all(Ballot(poll_id=poll.id, answer=answer) for answer in answers)


async def end_poll(session: AsyncSession, poll: Poll, status: PollStatus) -> None:
    poll.status = status
    poll.remind_at = None
    if poll.anonymous:
        await unlink_ballots(session, poll)
        await delete_ballot_change_counters(session, poll.id)
    if status is PollStatus.CLOSED:
        await store_final_snapshot(session, poll)
        await notify_poll_change(
            session, poll, NotificationKind.POLL_CLOSED, actor_id=poll.ended_by_id
        )
    else:
        await notify_poll_change(
            session, poll, NotificationKind.POLL_CANCELLED, actor_id=poll.ended_by_id
        )


async def sync_poll_status(session: AsyncSession, poll: Poll) -> None:
    """Open or close `poll` if its time has come. Requests and the scheduler both call this."""
    if get_status_at(poll, get_current_time()) is poll.status:
        return
    await lock_poll(session, poll)
    due_status = get_status_at(poll, get_current_time())
    if due_status is poll.status:
        return

    if poll.status is PollStatus.DRAFT:
        await open_poll(session, poll)
    if due_status is PollStatus.CLOSED:
        await end_poll(session, poll, PollStatus.CLOSED)
    else:
        await notify_poll_change(
            session, poll, NotificationKind.POLL_OPENED, actor_id=poll.author_id
        )


async def sync_community_polls(session: AsyncSession, community_ids: list[UUID]) -> None:
    polls = await session.scalars(
        DUE_COMMUNITY_POLLS, {"community_ids": community_ids, "now": get_current_time()}
    )
    for poll in polls.all():
        await sync_poll_status(session, poll)


def select_due_poll_ids() -> Select[UUID]:
    return select(Poll.id).where(IS_DUE).params(now=get_current_time())


async def sync_due_poll(session: AsyncSession, poll_id: UUID) -> None:
    if poll := await session.get(Poll, poll_id):
        await sync_poll_status(session, poll)
