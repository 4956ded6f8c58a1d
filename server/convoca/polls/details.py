from collections import defaultdict
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy import Nullable, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import ID_ARRAY, match_ids
from convoca.core.database import get_deletable_row
from convoca.models.events import Event, EventStatus
from convoca.models.polls import Poll, PollAddendum, PollStatus
from convoca.models.users import Language, User
from convoca.models.voters import PaperCount
from convoca.polls.access import PollView, get_poll_view
from convoca.polls.ineligibility import get_ineligibility_reason
from convoca.polls.kinds.registry import CONFIG_ADAPTER, get_kind_definition
from convoca.polls.live_results import LiveResultsCache
from convoca.polls.options import OPTIONS_ADAPTER
from convoca.polls.paper.tellers import is_teller
from convoca.polls.runoffs import find_runoff_id
from convoca.polls.schemas import (
    Addendum,
    MeetingVote,
    PollDetail,
    PollLot,
    PollOutcome,
    PollTellers,
)
from convoca.polls.snapshots import get_final_results
from convoca.polls.text_schemas import PollTextResponse, PollTranslation
from convoca.texts.schemas import build_translation_responses
from convoca.users.schemas import summarize_user

# Prebuilt, because an organizer's dashboard exceeds its budget when each request builds it.
ADDENDA = (
    select(PollAddendum, Nullable(User))
    .outerjoin(User)
    .where(match_ids(PollAddendum.poll_id, bindparam("poll_ids", type_=ID_ARRAY)))
    .order_by(PollAddendum.created_at)
)


def build_lot(poll: Poll) -> PollLot | None:
    is_counted = poll.status not in (PollStatus.DRAFT, PollStatus.CANCELLED)
    if not is_counted or not get_kind_definition(poll.kind).draws_lots:
        return None
    return PollLot(
        seed_hash=sha256(poll.lot_seed.encode()).hexdigest(),
        seed=poll.lot_seed if poll.status is PollStatus.CLOSED else None,
    )


async def list_addenda_by_poll_id(
    session: AsyncSession, poll_ids: list[UUID]
) -> defaultdict[UUID, list[Addendum]]:
    rows = await session.execute(ADDENDA, {"poll_ids": poll_ids})
    addenda = defaultdict(list)
    for addendum, author in rows:
        addenda[addendum.poll_id].append(
            Addendum(
                id=addendum.id,
                text=addendum.text,
                author=summarize_user(author),
                published_at=addendum.created_at,
            )
        )
    return addenda


def build_detail(
    actor: Actor, view: PollView, author: User | None, addenda: list[Addendum]
) -> PollDetail:
    poll = view.poll
    language = poll.get_translation_language(actor.language)
    text = poll.get_text(language)
    return PollDetail(
        id=poll.id,
        version=poll.version,
        community_id=poll.community_id,
        kind=poll.kind,
        question=text.question,
        status=poll.status,
        anonymous=poll.anonymous,
        electorate=poll.electorate,
        opens_at=poll.opens_at,
        closes_at=poll.closes_at,
        meeting_id=poll.meeting_id,
        meeting_vote=MeetingVote.model_validate(poll) if poll.meeting_id else None,
        ballot_count=poll.ballot_count,
        eligible_count=poll.eligible_count,
        reply_count=poll.reply_count,
        has_voted=view.participation.has_voted,
        has_pending_ballot=view.participation.has_pending_ballot,
        has_paper_ballot=view.participation.has_paper_ballot,
        can_vote=view.can_vote,
        author=summarize_user(author),
        description=text.description,
        text_format=poll.text_format,
        translation_language=language,
        original=PollTextResponse.model_validate(poll) if language else None,
        translations=build_translation_responses(poll, PollTranslation),
        late_translation_times={
            Language(key): datetime.fromisoformat(time)
            for key, time in poll.late_translation_times.items()
        },
        addenda=addenda,
        lot=build_lot(poll),
        options=OPTIONS_ADAPTER.validate_python(text.options),
        config=CONFIG_ADAPTER.validate_python(poll.config),
        quorum_percent=poll.quorum_percent,
        quorum_count=poll.quorum_count,
        required_ballot_count=poll.required_ballot_count,
        paper_ballots=poll.paper_ballots,
        issued_paper_count=poll.issued_paper_count,
        is_teller=is_teller(actor, poll),
        live_results=poll.live_results,
        revision=poll.revision,
        thread_id=poll.thread_id,
        can_manage=actor.can_publish(poll.community_id),
        ended_early=poll.ended_early,
        ended_by_operator=poll.ended_by_operator,
    )


async def get_users_by_id(session: AsyncSession, *user_ids: UUID | None) -> dict[UUID | None, User]:
    users = await session.scalars(select(User).where(User.id.in_(user_ids)))
    return {user.id: user for user in users}


async def get_tellers(session: AsyncSession, poll_id: UUID) -> PollTellers:
    count = await get_deletable_row(session, PaperCount, poll_id)
    users = await get_users_by_id(session, count.entered_by_id, count.confirmed_by_id)
    return PollTellers(
        entered_by=summarize_user(users.get(count.entered_by_id)),
        confirmed_by=summarize_user(users.get(count.confirmed_by_id)),
        is_self_confirmed=count.is_self_confirmed,
    )


async def get_poll_record(session: AsyncSession, actor: Actor, view: PollView) -> PollDetail:
    """Return the poll with its final results and outcome, but never with live results."""
    poll = view.poll
    addenda = await list_addenda_by_poll_id(session, [poll.id])
    users = await get_users_by_id(session, poll.author_id, poll.ended_by_id, poll.outcome_author_id)
    detail = build_detail(actor, view, users.get(poll.author_id), addenda[poll.id])
    detail.ended_by = summarize_user(users.get(poll.ended_by_id))
    if poll.status is PollStatus.CLOSED:
        detail.results = await get_final_results(session, poll)
        detail.event_id = await session.scalar(
            select(Event.id).filter_by(poll_id=poll.id, status=EventStatus.SCHEDULED)
        )
        detail.runoff_id = await find_runoff_id(session, poll.id)
    if poll.status is PollStatus.CLOSED and poll.issued_paper_count > 0:
        detail.tellers = await get_tellers(session, poll.id)
    if poll.outcome_text and poll.outcome_published_at:
        detail.outcome = PollOutcome(
            text=poll.outcome_text,
            author=summarize_user(users.get(poll.outcome_author_id)),
            published_at=poll.outcome_published_at,
        )
    return detail


async def get_poll_detail(
    session: AsyncSession, cache: LiveResultsCache, actor: Actor, view: PollView
) -> PollDetail:
    detail = await get_poll_record(session, actor, view)
    if view.poll.status is PollStatus.OPEN and not view.participation.statuses:
        detail.ineligibility_reason = await get_ineligibility_reason(session, view.poll, actor.id)
    if view.can_see_live_results:
        detail.results = await cache.load_results(session, view.poll)
    return detail


async def reload_poll_detail(
    session: AsyncSession, cache: LiveResultsCache, actor: Actor, poll_id: UUID
) -> PollDetail:
    view = await get_poll_view(session, actor, poll_id)
    return await get_poll_detail(session, cache, actor, view)
