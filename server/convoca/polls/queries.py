from uuid import UUID

from sqlalchemy import Nullable, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_any_id
from convoca.authorization.permissions import require_membership
from convoca.core.clock import get_current_time
from convoca.core.errors import NotFoundError
from convoca.core.pagination import Page, fetch_page
from convoca.models.base import inline_enum
from convoca.models.communities import Role
from convoca.models.polls import EligibleVoter, Poll, PollStatus
from convoca.models.users import User
from convoca.polls.kinds.registry import CONFIG_ADAPTER
from convoca.polls.lifecycle import IS_DUE, get_status_at, sync_community_polls, sync_poll_status
from convoca.polls.options import OPTIONS_ADAPTER
from convoca.polls.schemas import (
    PollBase,
    PollDetail,
    PollListQuery,
    PollOutcome,
    PollPhase,
    PollSummary,
)
from convoca.polls.snapshots import build_results
from convoca.users.schemas import UserSummary, summarize_user

STATUSES_BY_PHASE = {
    PollPhase.OPEN: [PollStatus.OPEN],
    PollPhase.UPCOMING: [PollStatus.DRAFT],
    PollPhase.ENDED: [PollStatus.CLOSED, PollStatus.CANCELLED],
}
# has_voted is NULL for a user who is not an eligible voter.
POLLS_WITH_PARTICIPATION = select(Poll, Nullable(EligibleVoter.has_voted)).outerjoin(
    EligibleVoter,
    and_(EligibleVoter.poll_id == Poll.id, EligibleVoter.user_id == bindparam("actor_id")),
)
POLL_WITH_PARTICIPATION = POLLS_WITH_PARTICIPATION.where(Poll.id == bindparam("poll_id"))
# Polls that are due to open or close come first, which saves a separate query for them.
POLLS_AWAITING_VOTE = (
    POLLS_WITH_PARTICIPATION.where(
        match_any_id(Poll.community_id, "community_ids"),
        or_(IS_DUE, and_(Poll.status == inline_enum(PollStatus.OPEN), ~EligibleVoter.has_voted)),
    )
    .order_by(IS_DUE.desc(), Poll.opens_at.desc())
    .limit(bindparam("limit"))
    # A second execution must see a status that another request has changed since the first.
    .execution_options(populate_existing=True)
)


def can_see_results(poll: Poll, has_voted: bool | None) -> bool:
    if poll.status is PollStatus.OPEN:
        return poll.live_results and bool(has_voted)
    return poll.status is PollStatus.CLOSED


def build_summary(poll: Poll, has_voted: bool | None) -> PollSummary:
    return PollSummary(
        **vars(PollBase.model_validate(poll)),
        has_voted=bool(has_voted),
        can_vote=poll.status is PollStatus.OPEN and has_voted is not None,
    )


def build_detail(actor: Actor, poll: Poll, has_voted: bool | None) -> PollDetail:
    return PollDetail(
        **vars(build_summary(poll, has_voted)),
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


async def get_poll_with_participation(
    session: AsyncSession, actor: Actor, poll_id: UUID
) -> tuple[Poll, bool | None]:
    """Return the poll with its current status, and `has_voted`, which is None if not eligible."""
    parameters = {"actor_id": actor.id, "poll_id": poll_id}
    row = (await session.execute(POLL_WITH_PARTICIPATION, parameters)).first()
    if row is None:
        raise NotFoundError
    poll, has_voted = row
    require_membership(actor, poll.community_id)

    stored_status = poll.status
    await sync_poll_status(session, poll)
    if poll.status is not stored_status:
        _, has_voted = (await session.execute(POLL_WITH_PARTICIPATION, parameters)).one()
    return poll, has_voted


async def find_user_summary(session: AsyncSession, user_id: UUID | None) -> UserSummary | None:
    return summarize_user(await session.get(User, user_id)) if user_id else None


async def get_poll(session: AsyncSession, *, actor: Actor, poll_id: UUID) -> PollDetail:
    poll, has_voted = await get_poll_with_participation(session, actor, poll_id)

    detail = build_detail(actor, poll, has_voted)
    detail.ended_by = await find_user_summary(session, poll.ended_by_id)
    if can_see_results(poll, has_voted):
        detail.results = await build_results(session, poll)
    if poll.outcome_text and poll.outcome_published_at:
        detail.outcome = PollOutcome(
            text=poll.outcome_text,
            author=await find_user_summary(session, poll.outcome_author_id),
            published_at=poll.outcome_published_at,
        )
    return detail


async def list_polls(
    session: AsyncSession, *, actor: Actor, community_id: UUID, query: PollListQuery
) -> Page[PollSummary]:
    require_membership(actor, community_id)
    await sync_community_polls(session, [community_id])

    statement = POLLS_WITH_PARTICIPATION.where(Poll.community_id == community_id).params(
        actor_id=actor.id
    )
    if query.phase is not None:
        statement = statement.where(Poll.status.in_(STATUSES_BY_PHASE[query.phase]))
    result = await fetch_page(
        session,
        statement,
        query,
        sort_keys=[Poll.closes_at, Poll.id],
        descending=query.phase in (None, PollPhase.ENDED),
    )
    return Page(items=[build_summary(*row) for row in result.rows], next_cursor=result.next_cursor)


async def list_polls_awaiting_vote(
    session: AsyncSession, *, actor: Actor, community_ids: list[UUID], limit: int
) -> list[PollDetail]:
    """Return details rather than summaries, so that the app can open these polls offline."""
    now = get_current_time()
    parameters = {"actor_id": actor.id, "community_ids": community_ids, "now": now, "limit": limit}
    rows = (await session.execute(POLLS_AWAITING_VOTE, parameters)).all()
    if any(get_status_at(poll, now) is not poll.status for poll, _ in rows):
        await sync_community_polls(session, community_ids)
        rows = (await session.execute(POLLS_AWAITING_VOTE, parameters)).all()
    return [build_detail(actor, *row) for row in rows]
