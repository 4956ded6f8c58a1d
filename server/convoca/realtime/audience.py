"""Decides who receives an event, with the permission checks of the matching HTTP routes."""

from collections import defaultdict
from collections.abc import Callable, Collection, Hashable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor, load_member_actors
from convoca.authorization.filters import match_ids
from convoca.authorization.permissions import can_see_community_name
from convoca.models.communities import Community, Role
from convoca.models.notifications import Notification
from convoca.realtime.schemas import Envelope, RealtimeEvent, RealtimeEventType
from convoca.realtime.subscriber import Subscriber

# The sockets that would accept each envelope, before any permission check.
Candidates = dict[Envelope, list[Subscriber]]
Audience = dict[Subscriber, Actor]


def group_actors(
    actors: Collection[Actor], get_key: Callable[[Actor], Hashable]
) -> list[tuple[Actor, set[UUID]]]:
    """Return one actor for each distinct key, with the ids of all actors that have this key."""
    groups = defaultdict(list)
    for actor in actors:
        groups[get_key(actor)].append(actor)
    return [(group[0], {actor.id for actor in group}) for group in groups.values()]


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
    session: AsyncSession, candidates: Candidates
) -> dict[RealtimeEvent, Audience]:
    """Map each event to the sockets that may receive it right now, if there are any."""
    broadcasts = [envelope for envelope in candidates if envelope.user_id is None]
    community_ids = {
        community_id for envelope in broadcasts if (community_id := envelope.event.community_id)
    }
    rows = await session.scalars(select(Community).where(match_ids(Community.id, community_ids)))
    communities = {community.id: community for community in rows}
    actors = await load_member_actors(
        session,
        user_ids={
            subscriber.user_id for envelope in broadcasts for subscriber in candidates[envelope]
        },
        root_ids={community.root_id for community in communities.values()},
    )

    # Several envelopes can carry the same event to overlapping audiences.
    audiences: defaultdict[RealtimeEvent, Audience] = defaultdict(dict)
    for envelope, subscribers in candidates.items():
        event, recipients = envelope.event, {}
        if envelope.user_id is not None:
            recipients = {envelope.user_id: Actor(id=envelope.user_id, roles={})}
        elif event.community_id in communities:
            community = communities[event.community_id]
            user_ids = await list_recipient_ids(session, envelope, community, actors.values())
            recipients = {user_id: actors[user_id] for user_id in user_ids}
        if audience := {
            subscriber: actor
            for subscriber in subscribers
            if (actor := recipients.get(subscriber.user_id))
        }:
            audiences[event].update(audience)
    return audiences
