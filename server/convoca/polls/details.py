from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.models.communities import Role
from convoca.models.polls import PollStatus
from convoca.models.users import User
from convoca.polls.access import PollView, get_poll_view
from convoca.polls.kinds.registry import CONFIG_ADAPTER
from convoca.polls.live_results import LiveResultsCache
from convoca.polls.options import OPTIONS_ADAPTER
from convoca.polls.schemas import PollDetail, PollOutcome
from convoca.polls.snapshots import get_final_results
from convoca.users.schemas import UserSummary, summarize_user


def build_detail(actor: Actor, view: PollView) -> PollDetail:
    poll = view.poll
    return PollDetail(
        id=poll.id,
        community_id=poll.community_id,
        kind=poll.kind,
        question=poll.question,
        status=poll.status,
        anonymous=poll.anonymous,
        opens_at=poll.opens_at,
        closes_at=poll.closes_at,
        ballot_count=poll.ballot_count,
        eligible_count=poll.eligible_count,
        reply_count=poll.reply_count,
        has_voted=view.participation.has_voted,
        can_vote=view.can_vote,
        description=poll.description,
        options=OPTIONS_ADAPTER.validate_python(poll.options),
        config=CONFIG_ADAPTER.validate_python(poll.config),
        quorum_percent=poll.quorum_percent,
        live_results=poll.live_results,
        revision=poll.revision,
        thread_id=poll.thread_id,
        can_manage=actor.has_role(poll.community_id, Role.ORGANIZER),
        ended_early=poll.ended_early,
    )


async def find_user_summary(session: AsyncSession, user_id: UUID | None) -> UserSummary | None:
    return summarize_user(await session.get(User, user_id)) if user_id else None


async def get_poll_record(session: AsyncSession, actor: Actor, view: PollView) -> PollDetail:
    """Return the poll with its final results and outcome, but never with live results."""
    poll = view.poll
    detail = build_detail(actor, view)
    detail.ended_by = await find_user_summary(session, poll.ended_by_id)
    if poll.status is PollStatus.CLOSED:
        detail.results = await get_final_results(session, poll)
    if poll.outcome_text and poll.outcome_published_at:
        detail.outcome = PollOutcome(
            text=poll.outcome_text,
            author=await find_user_summary(session, poll.outcome_author_id),
            published_at=poll.outcome_published_at,
        )
    return detail


async def get_poll_detail(
    session: AsyncSession, cache: LiveResultsCache, actor: Actor, view: PollView
) -> PollDetail:
    detail = await get_poll_record(session, actor, view)
    if view.can_see_live_results:
        detail.results = await cache.load_results(session, view.poll)
    return detail


async def reload_poll_detail(
    session: AsyncSession, cache: LiveResultsCache, actor: Actor, poll_id: UUID
) -> PollDetail:
    view = await get_poll_view(session, actor, poll_id)
    return await get_poll_detail(session, cache, actor, view)
