"""Personal subscription links. The token in the link is the only credential."""

import secrets
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_membership, select_subtree_ids
from convoca.authorization.permissions import require_membership
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.core.locks import prevent_deletion
from convoca.events.ical import render_calendar
from convoca.models.base import build_upsert
from convoca.models.communities import Community, Membership
from convoca.models.events import CalendarFeed, Event
from convoca.models.users import User


async def find_feed_token(session: AsyncSession, *, actor: Actor, community_id: UUID) -> str | None:
    require_membership(actor, community_id)
    feed = await session.get(CalendarFeed, (actor.id, community_id))
    return feed.token if feed else None


async def create_feed_token(session: AsyncSession, *, actor: Actor, community_id: UUID) -> str:
    """Create the actor's link. Their earlier link for this community stops working."""
    require_membership(actor, community_id)
    community = await prevent_deletion(session, Community, community_id)
    if not community.calendar_feed_enabled:
        raise ConflictError(ErrorCode.CALENDAR_FEED_DISABLED, "calendarFeedEnabled is false")

    token = secrets.token_urlsafe()
    await session.execute(
        build_upsert(CalendarFeed, user_id=actor.id, community_id=community_id, token=token)
    )
    return token


async def revoke_feeds(session: AsyncSession, user_id: UUID, community_ids: list[UUID]) -> None:
    await session.execute(
        delete(CalendarFeed).where(
            CalendarFeed.user_id == user_id, CalendarFeed.community_id.in_(community_ids)
        )
    )


def select_feed_communities(feed: CalendarFeed) -> Select[Community]:
    """Select the owner's communities in the feed's subtree that allow subscriptions."""
    return (
        select(Community)
        .join(Membership, match_membership(feed.user_id, Community.id))
        .where(
            Community.id.in_(select_subtree_ids(feed.community_id)), Community.calendar_feed_enabled
        )
    )


async def render_feed(session: AsyncSession, *, token: str) -> bytes:
    feed = await session.scalar(select(CalendarFeed).filter_by(token=token))
    if feed is None:
        raise NotFoundError
    communities = await session.scalars(select_feed_communities(feed))
    names_by_id = {community.id: community.name for community in communities}
    if feed.community_id not in names_by_id:
        raise NotFoundError

    events = await session.scalars(
        select(Event).where(Event.community_id.in_(names_by_id)).order_by(Event.starts_at)
    )
    language = await session.scalar(select(User.locale).filter_by(id=feed.user_id))
    return render_calendar(events, language, name=names_by_id[feed.community_id])
