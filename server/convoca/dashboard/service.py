from datetime import timedelta
from itertools import filterfalse

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.communities.queries import list_joined_subtree_ids
from convoca.core.clock import get_current_time
from convoca.dashboard.announcements import Group, load_pending_announcements
from convoca.dashboard.reviews import list_review_queues
from convoca.dashboard.schemas import (
    ACTIVITY_SECTION_LIMIT,
    TASK_SECTION_LIMIT,
    Dashboard,
    DashboardQuery,
)
from convoca.discussions.thread_lists import list_unread_threads
from convoca.events.queries import list_upcoming_events
from convoca.files.queries import list_unseen_files
from convoca.meetings.details import list_meetings_in_progress
from convoca.polls.queries import count_polls_awaiting_vote, list_polls_awaiting_vote

ACTIVITY_PERIOD = timedelta(days=14)


async def get_dashboard(session: AsyncSession, *, actor: Actor, query: DashboardQuery) -> Dashboard:
    joined_ids = actor.community_ids
    if query.community_id is not None:
        joined_ids = await list_joined_subtree_ids(session, actor, query.community_id)
    # An archive has no tasks for its members, but its reports still need a decision.
    community_ids = list(filterfalse(actor.is_archived, joined_ids))
    since = get_current_time() - ACTIVITY_PERIOD

    announcements = await load_pending_announcements(
        session, actor=actor, community_ids=community_ids, limit=TASK_SECTION_LIMIT
    )
    polls = await list_polls_awaiting_vote(
        session, actor=actor, community_ids=community_ids, limit=TASK_SECTION_LIMIT
    )
    poll_count = len(polls)
    if poll_count == TASK_SECTION_LIMIT:
        poll_count = await count_polls_awaiting_vote(
            session, actor=actor, community_ids=community_ids
        )
    task_counts = [announcements.counts[Group.UNACKNOWLEDGED], poll_count]

    return Dashboard(
        meetings=await list_meetings_in_progress(session, actor=actor, community_ids=community_ids),
        reviews=await list_review_queues(session, actor=actor, community_ids=joined_ids),
        announcements=announcements.items,
        earlier_announcement_ids=announcements.earlier_ids,
        earlier_announcement_count=announcements.counts[Group.EARLIER],
        unlisted_task_count=sum(max(count - TASK_SECTION_LIMIT, 0) for count in task_counts),
        polls=polls,
        events=await list_upcoming_events(
            session,
            actor=actor,
            community_ids=community_ids,
            utc_offset_minutes=query.utc_offset_minutes,
            limit=TASK_SECTION_LIMIT,
        ),
        files=await list_unseen_files(
            session,
            actor=actor,
            community_ids=community_ids,
            since=since,
            limit=ACTIVITY_SECTION_LIMIT,
        ),
        threads=await list_unread_threads(
            session,
            actor=actor,
            community_ids=community_ids,
            since=since,
            limit=ACTIVITY_SECTION_LIMIT,
        ),
    )
