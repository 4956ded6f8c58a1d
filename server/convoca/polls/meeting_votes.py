"""The status changes that only a meeting's poll has. The caller holds the poll's lock."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.clock import get_current_time
from convoca.core.database import count_rows
from convoca.core.errors import ConflictError, ErrorCode
from convoca.models.meetings import Meeting
from convoca.models.polls import Poll, PollStatus
from convoca.models.voters import EligibleVoter
from convoca.polls.ballot_writes import count_submission
from convoca.polls.electorates import VoterSelection
from convoca.polls.lifecycle import (
    lock_poll,
    open_poll,
    publish_final_results,
    publish_poll_change,
    record_early_end,
    require_status,
)
from convoca.polls.meeting_terms import is_amendable, require_no_amendment, serialize_wording
from convoca.polls.paper.answers import convert_to_answers
from convoca.polls.paper.schemas import Papers, PaperTotals
from convoca.polls.snapshots import (
    build_results,
    build_snapshot,
    get_final_results,
    store_final_snapshot,
)


async def lock_amendable_motion(session: AsyncSession, motion_id: UUID) -> Poll:
    motion = await lock_poll(session, motion_id)
    if motion is None or not is_amendable(motion):
        raise ConflictError(
            ErrorCode.MOTION_NOT_AMENDABLE, f"poll_id={motion_id} is not an unopened motion"
        )
    return motion


async def open_meeting_poll(
    session: AsyncSession, poll: Poll, voters: VoterSelection, *, quorum_count: int | None
) -> None:
    running_statuses = (PollStatus.OPEN, PollStatus.COUNTING)
    if poll.motion_id:
        motion = await lock_amendable_motion(session, poll.motion_id)
        await require_no_amendment(session, motion, *running_statuses)
        poll.previous_wording = serialize_wording(motion)
    else:
        await require_no_amendment(session, poll, PollStatus.DRAFT, *running_statuses)

    poll.opens_at = get_current_time()
    poll.quorum_count = quorum_count
    await open_poll(session, poll, voters)
    represented_ids = select(EligibleVoter.id).filter_by(poll_id=poll.id, has_proxy=True)
    poll.proxy_count = await count_rows(session, represented_ids)


async def has_recorded_hands(session: AsyncSession, poll: Poll, totals: PaperTotals) -> bool:
    if not poll.is_show_of_hands:
        return False
    answers = convert_to_answers(poll, Papers(totals=totals))
    snapshot = build_snapshot(poll, answers, lot_seed=poll.lot_seed)
    return build_results(poll, snapshot) == await get_final_results(session, poll)


async def close_by_show_of_hands(
    session: AsyncSession, poll: Poll, totals: PaperTotals, *, actor_id: UUID
) -> None:
    require_status(poll, PollStatus.OPEN)
    if poll.anonymous or poll.has_ballots:
        raise ConflictError(
            ErrorCode.SHOW_OF_HANDS_UNAVAILABLE, f"poll_id={poll.id} is anonymous or has ballots"
        )
    present_count = poll.eligible_count - poll.proxy_count
    if totals.paper_count > present_count:
        raise ConflictError(
            ErrorCode.TOO_MANY_HANDS, f"the totals exceed presentCount={present_count}"
        )

    answers = convert_to_answers(poll, Papers(totals=totals))
    await store_final_snapshot(session, poll, answers)
    await count_submission(session, poll.id, new_ballot_count=len(answers))
    poll.is_show_of_hands = True
    poll.live_results = False
    record_early_end(poll, actor_id)
    await publish_final_results(session, poll, actor_id=actor_id)


async def mark_not_held(session: AsyncSession, poll: Poll, *, actor_id: UUID) -> None:
    record_early_end(poll, actor_id)
    poll.status = PollStatus.CANCELLED
    await publish_poll_change(session, poll)


async def copy_electorate_to_polls(session: AsyncSession, meeting: Meeting) -> None:
    await session.execute(
        update(Poll).filter_by(meeting_id=meeting.id).values(electorate=meeting.electorate)
    )
