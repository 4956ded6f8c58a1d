"""Sends a changed poll as each member sees it, so that an opening or a close causes no request."""

from collections import defaultdict
from collections.abc import Collection
from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.models.polls import Poll, PollStatus
from convoca.models.voters import EligibleVoter, VoterStatus
from convoca.polls.access import PollView, build_poll_view
from convoca.polls.details import get_poll_record
from convoca.polls.schemas import PollDetail
from convoca.realtime.audience import group_actors
from convoca.realtime.schemas import AddressedMessage, RealtimeEventType, SocketEvent


class PollChangeEvent(SocketEvent):
    type: Literal[RealtimeEventType.POLL_STATUS_CHANGED] = RealtimeEventType.POLL_STATUS_CHANGED
    community_id: UUID
    poll: PollDetail | None = Field(
        description="Null if it has live results, or a reason why this member cannot vote."
    )
    is_awaiting_vote: bool = Field(description="Whether the member's dashboard lists it.")


async def list_statuses_by_caster_id(
    session: AsyncSession, poll_id: UUID, caster_ids: Collection[UUID]
) -> defaultdict[UUID | None, list[VoterStatus]]:
    voters = await session.execute(
        select(EligibleVoter.caster_id, EligibleVoter.status).where(
            EligibleVoter.poll_id == poll_id, match_ids(EligibleVoter.caster_id, caster_ids)
        )
    )
    statuses = defaultdict(list)
    for caster_id, status in voters.all():
        statuses[caster_id].append(status)
    return statuses


async def build_change_event(
    session: AsyncSession, actor: Actor, view: PollView
) -> PollChangeEvent:
    poll, statuses = view.poll, view.participation.statuses
    is_open = poll.status is PollStatus.OPEN
    is_record_complete = not view.can_see_live_results and (bool(statuses) or not is_open)
    return PollChangeEvent(
        community_id=poll.community_id,
        ref_id=poll.id,
        poll=await get_poll_record(session, actor, view) if is_record_complete else None,
        is_awaiting_vote=is_open
        and VoterStatus.PENDING in statuses
        and not actor.is_archived(poll.community_id),
    )


async def build_poll_change_messages(
    session: AsyncSession, poll_id: UUID, actors: Collection[Actor]
) -> list[AddressedMessage]:
    user_ids = {actor.id for actor in actors}
    poll = await session.get(Poll, poll_id)
    if poll is None:
        return [AddressedMessage(None, user_ids)]

    statuses = await list_statuses_by_caster_id(session, poll_id, user_ids)
    groups = group_actors(
        actors, lambda actor: (actor.roles[poll.community_id], *statuses[actor.id])
    )
    return [
        AddressedMessage(
            await build_change_event(session, actor, build_poll_view(poll, statuses[actor.id])),
            group_ids,
        )
        for actor, group_ids in groups
    ]
