"""Personal subscription links. The token in the link is the only credential."""

import secrets
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_membership
from convoca.authorization.permissions import require_membership
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.events.ical import render_community_calendar
from convoca.models.base import build_upsert
from convoca.models.communities import Community, Membership
from convoca.models.events import CalendarFeed


async def find_feed_token(session: AsyncSession, *, actor: Actor, community_id: UUID) -> str | None:
    require_membership(actor, community_id)
    feed = await session.get(CalendarFeed, (actor.id, community_id))
    return feed.token if feed else None


async def create_feed_token(session: AsyncSession, *, actor: Actor, community_id: UUID) -> str:
    """Create the actor's link. Their earlier link for this community stops working."""
    require_membership(actor, community_id)
    community = await session.get_one(Community, community_id)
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


async def render_feed(session: AsyncSession, *, token: str) -> bytes:
    community_id = await session.scalar(
        select(Community.id)
        .join(CalendarFeed)
        .join(Membership, match_membership(CalendarFeed.user_id, Community.id))
        .where(CalendarFeed.token == token, Community.calendar_feed_enabled)
    )
    if community_id is None:
        raise NotFoundError
    return await render_community_calendar(session, community_id)
