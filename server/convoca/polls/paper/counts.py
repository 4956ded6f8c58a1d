"""After the close, one teller enters the papers and another confirms them."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.actor import Actor
from convoca.authorization.permissions import get_content
from convoca.authorization.versions import increment_version, require_version
from convoca.core.clock import get_current_time
from convoca.core.database import get_deletable_row
from convoca.core.errors import ConflictError, ErrorCode
from convoca.models.polls import Poll, PollStatus
from convoca.models.users import User
from convoca.models.voters import PaperCount
from convoca.polls.ballot_storage import list_plaintext_answers, replace_with_unlinked_ballots
from convoca.polls.ballot_writes import count_submission
from convoca.polls.lifecycle import (
    publish_final_results,
    require_status,
    sync_poll_status,
)
from convoca.polls.paper.answers import convert_to_answers
from convoca.polls.paper.schemas import PaperCountDetail, PaperCountUpdate, Papers
from convoca.polls.paper.tellers import can_confirm_own_count, notify_tellers, require_teller
from convoca.polls.snapshots import store_final_snapshot
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType
from convoca.users.schemas import summarize_user


async def is_allowed_confirmer(
    session: AsyncSession, actor: Actor, poll: Poll, count: PaperCount
) -> bool:
    return count.entered_by_id != actor.id or await can_confirm_own_count(session, actor, poll)


async def get_paper_count(session: AsyncSession, *, actor: Actor, poll: Poll) -> PaperCountDetail:
    require_teller(actor, poll)
    require_status(poll, PollStatus.COUNTING)
    count = await get_deletable_row(session, PaperCount, poll.id)
    teller = await session.get(User, count.entered_by_id) if count.entered_by_id else None
    return PaperCountDetail(
        version=count.version,
        papers=Papers.model_validate(count.papers or {}),
        is_complete=count.is_complete,
        entered_by=summarize_user(teller),
        can_confirm=count.is_complete and await is_allowed_confirmer(session, actor, poll, count),
    )


async def lock_poll_as_teller(
    session: AsyncSession, key_store: BallotKeyStore, actor: Actor, poll_id: UUID
) -> Poll:
    poll = await get_content(session, actor, Poll, poll_id)
    require_teller(actor, poll)
    await sync_poll_status(session, poll_id, key_store=key_store)
    return poll


async def enter_papers(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    poll_id: UUID,
    request: PaperCountUpdate,
) -> Poll:
    poll = await lock_poll_as_teller(session, key_store, actor, poll_id)
    require_status(poll, PollStatus.COUNTING)
    if request.papers.entered_count > poll.issued_paper_count:
        raise ConflictError(
            ErrorCode.TOO_MANY_PAPERS,
            f"the papers exceed issuedPaperCount={poll.issued_paper_count}",
        )
    convert_to_answers(poll, request.papers)

    count = await get_deletable_row(session, PaperCount, poll_id)
    entry = (request.papers.model_dump(mode="json"), request.is_complete, actor.id)
    is_retry = entry == (count.papers, count.is_complete, count.entered_by_id)
    if is_retry:
        return poll
    increment_version(count, request.expected_version)
    count.papers, count.is_complete, count.entered_by_id = entry
    if request.is_complete:
        await notify_tellers(session, poll, actor_id=actor.id)
    await publish_event(session, RealtimeEventType.POLL_UPDATED, poll.community_id, poll_id)
    return poll


async def publish_combined_results(
    session: AsyncSession, poll: Poll, papers: Papers, *, actor_id: UUID
) -> None:
    """Close a locked, anonymous poll, whose stored ballots then no longer show their source."""
    paper_answers = convert_to_answers(poll, papers)
    answers = await list_plaintext_answers(session, poll) + paper_answers
    await replace_with_unlinked_ballots(session, poll, answers)
    await store_final_snapshot(
        session, poll, answers, paper_count=len(paper_answers), spoiled_count=papers.spoiled_count
    )
    await count_submission(session, poll.id, new_ballot_count=papers.entered_count)
    await publish_final_results(session, poll, actor_id=actor_id)


async def confirm_papers(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    poll_id: UUID,
    expected_version: int,
) -> None:
    poll = await lock_poll_as_teller(session, key_store, actor, poll_id)
    require_status(poll, PollStatus.COUNTING, PollStatus.CLOSED)
    count = await get_deletable_row(session, PaperCount, poll_id)
    require_version(count, expected_version)
    if count.confirmed_at:
        return
    if not count.is_complete:
        raise ConflictError(ErrorCode.COUNT_INCOMPLETE, "the count has isComplete=false")
    if not await is_allowed_confirmer(session, actor, poll, count):
        raise ConflictError(
            ErrorCode.SECOND_TELLER_REQUIRED,
            "the teller who entered the papers cannot confirm them",
        )

    await publish_combined_results(
        session, poll, Papers.model_validate(count.papers), actor_id=actor.id
    )
    count.papers = None
    count.confirmed_by_id = actor.id
    count.confirmed_at = get_current_time()
    count.is_self_confirmed = count.entered_by_id == actor.id
