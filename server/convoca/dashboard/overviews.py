"""Summarizes the dashboard per root community, with the dashboard's own conditions."""

from collections import Counter
from itertools import filterfalse
from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.dashboard.announcements import select_pending_ids
from convoca.dashboard.reviews import list_review_queues
from convoca.dashboard.schemas import CommunityOverview
from convoca.events.queries import (
    build_summary,
    build_viewer_time,
    match_upcoming_events,
    select_summaries,
)
from convoca.events.schemas import EventSummary
from convoca.models.announcements import Announcement
from convoca.models.base import inline_enum
from convoca.models.communities import Community, Membership, Role
from convoca.models.events import Event
from convoca.models.polls import Poll
from convoca.models.users import User
from convoca.polls.queries import select_polls_awaiting_vote
from convoca.users.schemas import summarize_member

STAFF_PREVIEW_COUNT = 3


def select_communities_with_staff(community_ids: list[UUID]) -> Select[UUID, UUID, User]:
    """Select each community at least once, and a root once per listed organizer or moderator."""
    is_listed_staff = and_(
        Membership.community_id == Community.id,
        Community.parent_id.is_(None),
        Membership.role.in_([inline_enum(Role.ORGANIZER), inline_enum(Role.MODERATOR)]),
        Membership.ended_at.is_(None),
        ~Membership.is_hidden,
    )
    return (
        select(Community.id, Community.root_id, User)
        .outerjoin_from(Community, Membership, is_listed_staff)
        .outerjoin(User, User.id == Membership.user_id)
        .where(match_ids(Community.id, community_ids))
        .order_by(Membership.joined_at)
    )


def select_task_counts(user_id: UUID, community_ids: list[UUID]) -> Select[UUID, int, int]:
    announcements = (
        select_pending_ids(user_id, community_ids)
        .with_only_columns(Announcement.community_id, func.count().label("item_count"))
        .where(Announcement.requires_ack)
        .group_by(Announcement.community_id)
        .subquery()
    )
    polls = (
        select_polls_awaiting_vote(user_id, community_ids)
        .with_only_columns(Poll.community_id, func.count().label("item_count"))
        .group_by(Poll.community_id)
        .subquery()
    )
    return (
        select(
            Community.root_id,
            func.coalesce(announcements.c.item_count, 0).label("announcement_count"),
            func.coalesce(polls.c.item_count, 0).label("poll_count"),
        )
        .outerjoin_from(Community, announcements, announcements.c.community_id == Community.id)
        .outerjoin(polls, polls.c.community_id == Community.id)
        .where(match_ids(Community.id, community_ids))
    )


async def list_next_events(
    session: AsyncSession, actor: Actor, community_ids: list[UUID], utc_offset_minutes: int
) -> list[EventSummary]:
    rows = await session.execute(
        select_summaries(actor_id=actor.id)
        .join(Community, Community.id == Event.community_id)
        .where(match_upcoming_events(community_ids, utc_offset_minutes))
        .ext(distinct_on(Community.root_id))
        .order_by(Community.root_id, build_viewer_time(Event.starts_at, utc_offset_minutes))
    )
    return [build_summary(actor, *row) for row in rows]


async def list_overviews(
    session: AsyncSession, *, actor: Actor, utc_offset_minutes: int
) -> list[CommunityOverview]:
    active_ids = list(filterfalse(actor.is_archived, actor.community_ids))
    rows = (await session.execute(select_communities_with_staff(actor.community_ids))).all()
    root_ids = {row.id: row.root_id for row in rows}

    announcement_counts, poll_counts, review_counts = (Counter[UUID]() for _ in range(3))
    for counts in await session.execute(select_task_counts(actor.id, active_ids)):
        announcement_counts[counts.root_id] += counts.announcement_count
        poll_counts[counts.root_id] += counts.poll_count
    for queue in await list_review_queues(session, actor=actor, community_ids=actor.community_ids):
        review_counts[root_ids[queue.community_id]] += queue.item_count
    events = await list_next_events(session, actor, active_ids, utc_offset_minutes)
    next_events = {root_ids[event.community_id]: event for event in events}

    def build_overview(root_id: UUID) -> CommunityOverview:
        staff = [row.User for row in rows if row.id == root_id and row.User]
        return CommunityOverview(
            community_id=root_id,
            unacknowledged_count=announcement_counts[root_id],
            poll_count=poll_counts[root_id],
            review_count=review_counts[root_id],
            next_event=next_events.get(root_id),
            first_staff=[summarize_member(user) for user in staff[:STAFF_PREVIEW_COUNT]],
        )

    return [build_overview(root_id) for root_id in sorted(set(root_ids.values()))]
