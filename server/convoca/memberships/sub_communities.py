"""Archives, restores and deletes sub-communities."""

from uuid import UUID

from sqlalchemy import exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids, select_subtree_ids
from convoca.communities.members import lock_managed_community
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode, ForbiddenError
from convoca.files.attachments import IS_UNUSED_ATTACHMENT
from convoca.files.deletion import delete_files
from convoca.images.deletion import delete_images
from convoca.models.communities import Community
from convoca.models.discussions import Thread
from convoca.models.files import File
from convoca.models.images import Image
from convoca.models.polls import Poll, PollStatus
from convoca.models.roster import RosterEntry
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


async def lock_sub_community(session: AsyncSession, actor: Actor, community_id: UUID) -> Community:
    community = await lock_managed_community(session, actor, community_id)
    if community.parent_id is None:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"community_id={community_id} is a root")
    return community


async def lock_subtree(session: AsyncSession, community_id: UUID) -> list[UUID]:
    """Return the subtree's ids. FOR UPDATE waits for content that is being inserted there."""
    return list(await session.scalars(select_subtree_ids(community_id).with_for_update()))


async def publish_tree_change(session: AsyncSession, community: Community) -> None:
    await publish_event(
        session, RealtimeEventType.COMMUNITY_UPDATED, community.root_id, community.root_id
    )


async def require_no_unfinished_polls(session: AsyncSession, community_ids: list[UUID]) -> None:
    """In an archive, a poll would refuse ballots and then close as if it had run its full time."""
    is_running = Poll.status.in_([PollStatus.DRAFT, PollStatus.OPEN]) & (
        Poll.closes_at > get_current_time()
    )
    awaits_papers = Poll.status.in_([PollStatus.OPEN, PollStatus.COUNTING]) & (
        Poll.issued_paper_count > 0
    )
    has_unfinished_poll = exists().where(
        match_ids(Poll.community_id, community_ids), is_running | awaits_papers
    )
    if await session.scalar(select(has_unfinished_poll)):
        raise ConflictError(ErrorCode.UNFINISHED_POLLS, "a poll has status=draft, open or counting")


async def archive_sub_community(session: AsyncSession, *, actor: Actor, community_id: UUID) -> None:
    """Archive a sub-community and those below it."""
    community = await lock_sub_community(session, actor, community_id)
    subtree_ids = await lock_subtree(session, community_id)
    await require_no_unfinished_polls(session, subtree_ids)

    await session.execute(
        update(Community)
        .where(Community.id.in_(subtree_ids), Community.archived_at.is_(None))
        .values(archived_at=get_current_time())
    )
    await publish_tree_change(session, community)


async def restore_sub_community(session: AsyncSession, *, actor: Actor, community_id: UUID) -> None:
    """Restore a sub-community, and those below it that were archived together with it."""
    community = await lock_sub_community(session, actor, community_id)
    parent = await session.get_one(Community, community.parent_id)
    if parent.is_archived:
        raise ConflictError(ErrorCode.COMMUNITY_ARCHIVED, f"parent_id={parent.id} is archived")

    await session.execute(
        update(Community)
        .where(
            Community.id.in_(select_subtree_ids(community_id)),
            Community.archived_at == community.archived_at,
        )
        .values(archived_at=None)
    )
    await publish_tree_change(session, community)


async def delete_sub_community(session: AsyncSession, *, actor: Actor, community_id: UUID) -> None:
    community = await lock_sub_community(session, actor, community_id)
    await lock_subtree(session, community_id)
    # Every announcement, poll and event has a thread.
    has_content = or_(
        exists().where(Thread.community_id == community_id),
        exists().where(File.community_id == community_id, ~IS_UNUSED_ATTACHMENT),
        exists().where(Community.parent_id == community_id),
        exists().where(RosterEntry.sub_community_id == community_id),
    )
    if await session.scalar(select(has_content)):
        raise ConflictError(
            ErrorCode.COMMUNITY_NOT_EMPTY,
            f"community_id={community_id} has content, roster entries or sub-communities",
        )

    await delete_files(session, File.community_id == community_id)
    await delete_images(session, Image.community_id == community_id)
    await publish_tree_change(session, community)
    await session.delete(community)
