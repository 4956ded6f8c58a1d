"""Decides who receives an event, with the permission checks of the matching HTTP routes."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor, load_member_actors
from convoca.authorization.filters import match_ids
from convoca.authorization.permissions import can_see_community_name
from convoca.models.communities import Community, Role
from convoca.models.notifications import Notification
from convoca.realtime.schemas import Envelope, RealtimeEvent, RealtimeEventType

Audience = dict[UUID, Actor]


def can_receive_event(actor: Actor, event_type: RealtimeEventType, community: Community) -> bool:
    if event_type is RealtimeEventType.JOIN_REQUESTS_CHANGED:
        return actor.has_inherited_role(community, Role.ORGANIZER)
    if event_type is RealtimeEventType.MODERATION_CHANGED:
        return actor.has_inherited_role(community, Role.MODERATOR)
    if event_type is RealtimeEventType.MEMBERS_CHANGED:
        return can_see_community_name(actor, community)
    return actor.is_member(community.id)


async def list_recipient_ids(
    session: AsyncSession, envelope: Envelope, community: Community, actors: Collection[Actor]
) -> Collection[UUID]:
    user_ids = [
        actor.id
        for actor in actors
        if can_receive_event(actor, envelope.event.type, community)
        and actor.id != envelope.excluded_user_id
    ]
    if envelope.notified_at is None or not user_ids:
        return user_ids
    notified_ids = await session.scalars(
        select(Notification.user_id).where(
            match_ids(Notification.user_id, user_ids),
            Notification.created_at == envelope.notified_at,
            Notification.ref_id == envelope.event.ref_id,
        )
    )
    return notified_ids.all()


async def load_audiences(
    session: AsyncSession, envelopes: Collection[Envelope], connected_user_ids: set[UUID]
) -> dict[RealtimeEvent, Audience]:
    """Map each event to the connected users who may receive it right now, if there are any."""
    community_ids = {
        community_id for envelope in envelopes if (community_id := envelope.event.community_id)
    }
    rows = await session.scalars(select(Community).where(match_ids(Community.id, community_ids)))
    communities = {community.id: community for community in rows}
    root_ids = {community.root_id for community in communities.values()}
    actors = await load_member_actors(session, user_ids=connected_user_ids, root_ids=root_ids)

    # Several envelopes can carry the same event to overlapping audiences.
    audiences: defaultdict[RealtimeEvent, Audience] = defaultdict(dict)
    for envelope in envelopes:
        event = envelope.event
        if envelope.user_id is not None:
            audiences[event].setdefault(envelope.user_id, Actor(id=envelope.user_id, roles={}))
        elif event.community_id in communities:
            community = communities[event.community_id]
            for user_id in await list_recipient_ids(session, envelope, community, actors.values()):
                audiences[event][user_id] = actors[user_id]
    return audiences
