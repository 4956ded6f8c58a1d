from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import Select, exists
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.actor import Actor
from convoca.authorization.filters import (
    COMMUNITY_IDS_PARAMETER,
    NOW_PARAMETER,
    VIEWER_ID_PARAMETER,
    IdExpression,
    IdsExpression,
    match_ids,
)
from convoca.authorization.permissions import require_membership
from convoca.core.database import count_rows
from convoca.core.pagination import Page, fetch_page
from convoca.models.base import inline_enum, inline_integer
from convoca.models.polls import Poll, PollStatus
from convoca.models.users import User
from convoca.models.voters import EligibleVoter, VoterStatus
from convoca.polls.access import PollView, build_poll_view, select_poll_views
from convoca.polls.details import build_detail, list_addenda_by_poll_id
from convoca.polls.lifecycle import sync_community_polls
from convoca.polls.schemas import PollDetail, PollListQuery, PollPhase, PollSummary

STATUSES_BY_PHASE = {
    PollPhase.OPEN: [PollStatus.OPEN],
    PollPhase.UPCOMING: [PollStatus.DRAFT],
    PollPhase.ENDED: [PollStatus.COUNTING, PollStatus.CLOSED, PollStatus.CANCELLED],
}


def build_summary(actor: Actor, view: PollView) -> PollSummary:
    poll = view.poll
    return PollSummary(
        id=poll.id,
        version=poll.version,
        community_id=poll.community_id,
        kind=poll.kind,
        question=poll.get_text(actor.language).question,
        status=poll.status,
        anonymous=poll.anonymous,
        electorate=poll.electorate,
        opens_at=poll.opens_at,
        closes_at=poll.closes_at,
        meeting_id=poll.meeting_id,
        ballot_count=poll.ballot_count,
        eligible_count=poll.eligible_count,
        reply_count=poll.reply_count,
        has_voted=view.participation.has_voted,
        has_pending_ballot=view.participation.has_pending_ballot,
        has_paper_ballot=view.participation.has_paper_ballot,
        can_vote=view.can_vote,
    )


async def sync_and_list_polls(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    community_id: UUID,
    query: PollListQuery,
) -> Page[PollSummary]:
    require_membership(actor, community_id)
    await sync_community_polls(session, key_store, [community_id])

    statement = select_poll_views(actor.id).where(Poll.community_id == community_id)
    if query.phase is not None:
        statement = statement.where(Poll.status.in_(STATUSES_BY_PHASE[query.phase]))
    result = await fetch_page(
        session,
        statement,
        query,
        sort_keys=[Poll.closes_at, Poll.id],
        descending=query.phase in (None, PollPhase.ENDED),
    )
    items = [build_summary(actor, build_poll_view(*row)) for row in result.rows]
    return Page(items=items, next_cursor=result.next_cursor)


def select_polls_awaiting_vote(
    user_id: IdExpression, community_ids: IdsExpression
) -> Select[Poll, Sequence[VoterStatus]]:
    return select_poll_views(user_id).where(
        match_ids(Poll.community_id, community_ids),
        Poll.status == inline_enum(PollStatus.OPEN),
        # Excludes a poll whose close has failed.
        Poll.closes_at > NOW_PARAMETER,
        exists().where(
            EligibleVoter.poll_id == Poll.id,
            EligibleVoter.caster_id == user_id,
            EligibleVoter.status == VoterStatus.PENDING,
        ),
    )


async def count_polls_awaiting_vote(
    session: AsyncSession, *, actor: Actor, community_ids: list[UUID]
) -> int:
    return await count_rows(session, select_polls_awaiting_vote(actor.id, community_ids))


# Prebuilt, because the dashboard exceeds its budget when each request builds it.
@cache
def select_newest_polls_awaiting_vote(limit: int) -> Select[Poll, Sequence[VoterStatus], User]:
    return (
        select_polls_awaiting_vote(VIEWER_ID_PARAMETER, COMMUNITY_IDS_PARAMETER)
        .add_columns(User)
        .outerjoin(User, User.id == Poll.author_id)
        .order_by(Poll.opens_at.desc())
        .limit(inline_integer(limit))
    )


async def list_polls_awaiting_vote(
    session: AsyncSession, *, actor: Actor, community_ids: list[UUID], limit: int
) -> list[PollDetail]:
    """Return details rather than summaries, so that the app can open these polls offline."""
    result = await session.execute(
        select_newest_polls_awaiting_vote(limit),
        {"viewer_id": actor.id, "community_ids": community_ids},
    )
    rows = result.all()
    addenda = await list_addenda_by_poll_id(session, [row.Poll.id for row in rows])
    return [
        build_detail(actor, build_poll_view(poll, statuses), author, addenda[poll.id])
        for poll, statuses, author in rows
    ]
