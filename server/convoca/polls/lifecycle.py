"""Status changes. Each takes the poll's lock exclusively; ballots take the same lock shared."""

from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.filters import COMMUNITY_IDS_PARAMETER, NOW_PARAMETER, match_ids
from convoca.core.clock import get_current_time
from convoca.core.database import call_after_commit
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.locks import LockScope, acquire_lock
from convoca.core.logs import log_error_without_message
from convoca.models.base import inline_enum
from convoca.models.notifications import NotificationKind
from convoca.models.polls import Poll, PollStatus, StoredAnswer
from convoca.models.voters import EligibleVoter, PaperCount
from convoca.notifications.service import create_notifications
from convoca.polls.ballot_changes import delete_ballot_change_counters
from convoca.polls.ballot_keys import BallotKeyMissingError, destroy_key_if_unused
from convoca.polls.ballot_storage import list_answers, replace_with_unlinked_ballots
from convoca.polls.comment_targets import store_target_texts
from convoca.polls.electorates import VoterSelection, select_electorate, store_voters
from convoca.polls.meeting_terms import amend_motion, is_amendable
from convoca.polls.paper.tellers import notify_tellers
from convoca.polls.removed_entries import clear_removed_names
from convoca.polls.snapshots import get_final_results, store_final_snapshot
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType

STATUS_ERROR_CODES = {
    PollStatus.DRAFT: ErrorCode.POLL_NOT_OPEN,
    PollStatus.OPEN: ErrorCode.POLL_NOT_CLOSED,
    PollStatus.COUNTING: ErrorCode.POLL_COUNTING,
    PollStatus.CLOSED: ErrorCode.POLL_CLOSED,
    PollStatus.CANCELLED: ErrorCode.POLL_CANCELLED,
}


def get_status_at(poll: Poll, instant: datetime) -> PollStatus:
    if poll.status not in (PollStatus.DRAFT, PollStatus.OPEN):
        return poll.status
    if poll.closes_at <= instant:
        return PollStatus.CLOSED
    return PollStatus.OPEN if poll.opens_at <= instant else poll.status


def is_status_change_due(poll: Poll) -> bool:
    return get_status_at(poll, get_current_time()) is not poll.status


def require_status(poll: Poll, *allowed_statuses: PollStatus) -> None:
    """Check the stored status. The caller has already run `sync_poll_status` on `poll`."""
    if poll.status not in allowed_statuses:
        raise ConflictError(
            STATUS_ERROR_CODES[poll.status], f"poll_id={poll.id} has status={poll.status}"
        )


async def lock_poll(session: AsyncSession, poll_id: UUID) -> Poll | None:
    """Wait for the ballots in progress, block new ones, and load the poll if it still exists."""
    await acquire_lock(session, LockScope.POLL, poll_id)
    return await session.get(Poll, poll_id, populate_existing=True)


async def publish_poll_change(session: AsyncSession, poll: Poll) -> None:
    community_id = poll.community_id
    await publish_event(session, RealtimeEventType.POLL_STATUS_CHANGED, community_id, poll.id)
    if poll.tied_poll_id:
        await publish_event(
            session, RealtimeEventType.POLL_STATUS_CHANGED, community_id, poll.tied_poll_id
        )
    if poll.meeting_id:
        await publish_event(
            session, RealtimeEventType.AGENDA_CHANGED, community_id, poll.meeting_id
        )


async def notify_poll_change(
    session: AsyncSession, poll: Poll, kind: NotificationKind, *, actor_id: UUID | None
) -> None:
    caster_ids = select(EligibleVoter.caster_id).filter_by(poll_id=poll.id)
    await create_notifications(
        session,
        kind,
        poll.community_id,
        poll.id,
        actor_id=actor_id,
        recipient_ids=caster_ids if poll.meeting_id else None,
    )
    await publish_poll_change(session, poll)


async def open_poll(session: AsyncSession, poll: Poll, voters: VoterSelection) -> None:
    await store_voters(session, poll, voters)
    poll.status = PollStatus.OPEN


async def unlink_voters(
    session: AsyncSession, key_store: BallotKeyStore, poll: Poll, answers: list[StoredAnswer]
) -> None:
    await replace_with_unlinked_ballots(session, poll, answers)
    await store_target_texts(session, key_store, poll, answers)
    await delete_ballot_change_counters(session, poll.id)
    # A rollback restores the encrypted ballots, which then still need the key.
    call_after_commit(
        session, partial(destroy_key_if_unused, session, poll.id, key_store=key_store)
    )


def record_early_end(poll: Poll, ended_by_id: UUID | None) -> None:
    poll.closes_at = get_current_time()
    poll.ended_early = poll.meeting_id is None
    poll.ended_by_id = ended_by_id


async def start_paper_count(session: AsyncSession, poll: Poll) -> None:
    poll.status = PollStatus.COUNTING
    session.add(PaperCount(poll_id=poll.id))
    await notify_tellers(session, poll, actor_id=poll.ended_by_id)
    await publish_poll_change(session, poll)


async def apply_amendment_result(session: AsyncSession, amendment: Poll, motion_id: UUID) -> None:
    tally = (await get_final_results(session, amendment)).tally
    motion = await lock_poll(session, motion_id)
    if tally and tally.has_passed() and motion and is_amendable(motion):
        await amend_motion(session, motion, amendment)
        await publish_poll_change(session, motion)


async def publish_final_results(
    session: AsyncSession, poll: Poll, *, actor_id: UUID | None
) -> None:
    """Close a locked poll whose snapshot has been stored."""
    poll.status = PollStatus.CLOSED
    await clear_removed_names(session, poll)
    if poll.motion_id:
        await apply_amendment_result(session, poll, poll.motion_id)
    await notify_poll_change(session, poll, NotificationKind.POLL_CLOSED, actor_id=actor_id)


async def close_locked_poll(session: AsyncSession, key_store: BallotKeyStore, poll: Poll) -> None:
    answers = await list_answers(session, key_store, poll)
    if poll.anonymous:
        await unlink_voters(session, key_store, poll, answers)
    poll.remind_at = None
    if poll.issued_paper_count > 0:
        await start_paper_count(session, poll)
        return

    await store_final_snapshot(session, poll, answers)
    await publish_final_results(session, poll, actor_id=poll.ended_by_id)


async def cancel_locked_poll(session: AsyncSession, key_store: BallotKeyStore, poll: Poll) -> None:
    if poll.anonymous:
        try:
            answers = await list_answers(session, key_store, poll)
        except BallotKeyMissingError:
            # Nobody can read these ballots, and a cancelled poll is never counted.
            answers = []
        await unlink_voters(session, key_store, poll, answers)

    poll.status = PollStatus.CANCELLED
    poll.remind_at = None
    await clear_removed_names(session, poll)
    await notify_poll_change(
        session, poll, NotificationKind.POLL_CANCELLED, actor_id=poll.ended_by_id
    )


async def sync_poll_status(
    session: AsyncSession, poll_id: UUID, *, key_store: BallotKeyStore
) -> None:
    """Lock the poll, and open or close it if its time has come. Requests and a job call this."""
    poll = await lock_poll(session, poll_id)
    if poll is None or not is_status_change_due(poll):
        return

    if poll.status is PollStatus.DRAFT:
        await open_poll(session, poll, select_electorate(poll))
    if poll.closes_at <= get_current_time():
        await close_locked_poll(session, key_store, poll)
    else:
        await notify_poll_change(
            session, poll, NotificationKind.POLL_OPENED, actor_id=poll.author_id
        )


def select_due_poll_ids() -> Select[UUID]:
    is_due_to_open = and_(
        Poll.status == inline_enum(PollStatus.DRAFT), Poll.opens_at <= NOW_PARAMETER
    )
    is_due_to_close = and_(
        Poll.status == inline_enum(PollStatus.OPEN), Poll.closes_at <= NOW_PARAMETER
    )
    # Ordered by id, so that concurrent requests take the locks in the same order.
    return select(Poll.id).where(or_(is_due_to_open, is_due_to_close)).order_by(Poll.id)


# Prebuilt, because an organizer's dashboard exceeds its budget when each request builds it.
DUE_POLL_IDS = select_due_poll_ids().where(match_ids(Poll.community_id, COMMUNITY_IDS_PARAMETER))


async def sync_community_polls(
    session: AsyncSession, key_store: BallotKeyStore, community_ids: list[UUID]
) -> None:
    """Open or close the due polls. One that fails is logged and keeps its status."""
    poll_ids = (await session.scalars(DUE_POLL_IDS, {"community_ids": community_ids})).all()
    # An opening takes `VOTER_ACCOUNTS`, which follows every `POLL` lock in the lock order.
    for poll_id in poll_ids:
        await acquire_lock(session, LockScope.POLL, poll_id)
    for poll_id in poll_ids:
        try:
            async with session.begin_nested():
                await sync_poll_status(session, poll_id, key_store=key_store)
        except Exception as error:
            log_error_without_message(f"Status change of poll_id={poll_id}", error)
