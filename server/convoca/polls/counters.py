from collections.abc import Collection
from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.core.schemas import ResponseModel
from convoca.models.polls import Poll
from convoca.models.voters import EligibleVoter
from convoca.polls.access import build_poll_view
from convoca.polls.live_results import LiveResultsCache
from convoca.polls.schemas import PollResults
from convoca.realtime.schemas import AddressedMessage, CounterEvent, RealtimeEventType


class PollCounts(ResponseModel):
    ballot_count: int
    eligible_count: int
    issued_paper_count: int
    reply_count: int


class PollCountsEvent(CounterEvent):
    type: Literal[RealtimeEventType.POLL_UPDATED] = RealtimeEventType.POLL_UPDATED
    counts: PollCounts
    results: PollResults | None = Field(description="The live results of a named poll, if visible.")


async def list_result_viewer_ids(
    session: AsyncSession, poll: Poll, user_ids: Collection[UUID]
) -> set[UUID]:
    voters = await session.execute(
        select(EligibleVoter.caster_id, EligibleVoter.status).where(
            EligibleVoter.poll_id == poll.id, match_ids(EligibleVoter.caster_id, user_ids)
        )
    )
    return {
        voter.caster_id
        for voter in voters
        if build_poll_view(poll, [voter.status]).can_see_live_results
    }


async def build_poll_messages(
    session: AsyncSession, poll_id: UUID, actors: Collection[Actor], *, cache: LiveResultsCache
) -> list[AddressedMessage]:
    poll = await session.get(Poll, poll_id)
    if poll is None:
        return []
    user_ids = {actor.id for actor in actors}
    counts_event = PollCountsEvent(
        community_id=poll.community_id,
        ref_id=poll_id,
        counts=PollCounts.model_validate(poll),
        results=None,
    )
    # A tally that follows each ballot would tie that ballot's answer to its time.
    viewer_ids = set() if poll.anonymous else await list_result_viewer_ids(session, poll, user_ids)
    if not viewer_ids:
        return [AddressedMessage(counts_event, user_ids)]

    results = await cache.load_results(session, poll)
    results_event = counts_event.model_copy(update={"results": results})
    return [
        AddressedMessage(counts_event, user_ids - viewer_ids),
        AddressedMessage(results_event, viewer_ids),
    ]
