from collections.abc import AsyncIterator
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.announcements.history import select_all_acknowledgements
from convoca.authorization.actor import Actor
from convoca.authorization.permissions import require_role
from convoca.communities.queries import list_joined_subtree_ids
from convoca.discussions.mentions import render_mentions_for_community
from convoca.files.attachments import IS_UNUSED_ATTACHMENT
from convoca.models.announcements import Announcement, AnnouncementVersion, DeletedAnnouncement
from convoca.models.communities import Community, Membership, Role
from convoca.models.conversation import Reaction
from convoca.models.discussions import Post, PostStatus, Thread
from convoca.models.events import Event
from convoca.models.files import Directory, File
from convoca.models.polls import Ballot, Poll, PollStatus
from convoca.models.roster import RosterEntry
from convoca.models.users import User
from convoca.polls.access import build_poll_view, select_poll_views
from convoca.polls.ballot_storage import IS_PROXY_BALLOT
from convoca.polls.details import get_poll_record
from convoca.polls.lifecycle import sync_community_polls
from convoca.privacy.event_records import select_event_records
from convoca.privacy.meeting_records import select_meeting_records
from convoca.privacy.records import BALLOT_ANSWER, Sections, generate_export
from convoca.privacy.roster_records import select_roster_records

AUTHOR_NAME = User.display_name.label("author_name")
# Describe the exporting organizer, and would reveal that they voted in an anonymous poll.
VIEWER_FIELDS = {
    "has_voted",
    "has_paper_ballot",
    "can_vote",
    "ineligibility_reason",
    "can_manage",
    "is_teller",
}


def select_announcement_history(community_ids: list[UUID]) -> Sections:
    announcement_ids = select(Announcement.id).where(Announcement.community_id.in_(community_ids))
    acknowledgements = select_all_acknowledgements()
    return {
        "announcementVersions": select(
            AnnouncementVersion.announcement_id,
            AnnouncementVersion.version,
            AnnouncementVersion.title,
            AnnouncementVersion.body,
            AnnouncementVersion.text_format,
            AnnouncementVersion.translations,
            AnnouncementVersion.attachment_names_by_id,
            AnnouncementVersion.images,
            AnnouncementVersion.published_at,
        )
        .where(AnnouncementVersion.announcement_id.in_(announcement_ids))
        .order_by(AnnouncementVersion.announcement_id, AnnouncementVersion.version),
        "acknowledgements": select(
            acknowledgements.c.announcement_id,
            acknowledgements.c.acknowledged_version.label("version"),
            User.display_name,
            acknowledgements.c.acknowledged_at,
        )
        .join(User, User.id == acknowledgements.c.user_id)
        .where(acknowledgements.c.announcement_id.in_(announcement_ids))
        .order_by(acknowledgements.c.acknowledged_at),
        "deletedAnnouncements": select(
            DeletedAnnouncement.id,
            DeletedAnnouncement.community_id,
            DeletedAnnouncement.published_at,
            User.display_name.label("deleted_by_name"),
            DeletedAnnouncement.deleted_at,
        )
        .outerjoin(DeletedAnnouncement.deleted_by)
        .where(DeletedAnnouncement.community_id.in_(community_ids)),
    }


def select_community_records(community_ids: list[UUID]) -> Sections:
    return {
        "communities": select(
            Community.id,
            Community.parent_id,
            Community.name,
            Community.description,
            Community.cover_scene,
            Community.cover_image_id,
        ).where(Community.id.in_(community_ids)),
        "members": select(
            Membership.community_id, User.display_name, Membership.role, Membership.joined_at
        )
        .join(User, User.id == Membership.user_id)
        .where(Membership.community_id.in_(community_ids), Membership.ended_at.is_(None)),
        "announcements": select(
            Announcement.id,
            Announcement.community_id,
            AUTHOR_NAME,
            Announcement.version,
            Announcement.title,
            Announcement.body,
            Announcement.text_format,
            Announcement.translations,
            Announcement.outdated_translations,
            Announcement.images,
            Announcement.status,
            Announcement.published_at,
            Announcement.pinned_at,
            Announcement.recipient_count,
            Announcement.acknowledged_count,
        )
        .outerjoin(Announcement.author)
        .where(Announcement.community_id.in_(community_ids)),
        **select_announcement_history(community_ids),
        **select_roster_records(RosterEntry.community_id.in_(community_ids)),
        "namedBallots": select(
            Ballot.poll_id, User.display_name.label("voter_name"), IS_PROXY_BALLOT, BALLOT_ANSWER
        )
        .join(Poll, Poll.id == Ballot.poll_id)
        .outerjoin(User, User.id == Ballot.caster_id)
        .where(
            Poll.community_id.in_(community_ids), Poll.status == PollStatus.CLOSED, ~Poll.anonymous
        ),
        "threads": select(
            Thread.id,
            Thread.community_id,
            Thread.title,
            Thread.subject_type,
            Thread.subject_id,
            Thread.pinned_at,
        ).where(Thread.community_id.in_(community_ids)),
        "posts": select(
            Post.id,
            Post.thread_id,
            Post.parent_id,
            AUTHOR_NAME,
            render_mentions_for_community(Post.body, Thread.community_id).label("body"),
            Post.images,
            Post.status,
            Post.created_at,
        )
        .join(Thread, Thread.id == Post.thread_id)
        .outerjoin(Post.author)
        .where(Thread.community_id.in_(community_ids), Post.status != PostStatus.DELETED)
        .order_by(Post.thread_id, Post.sort_path),
        "reactions": select(Reaction.post_id, Reaction.kind, User.display_name)
        .join(User, User.id == Reaction.user_id)
        .join(Post, Post.id == Reaction.post_id)
        .join(Thread, Thread.id == Post.thread_id)
        .where(Thread.community_id.in_(community_ids)),
        "events": select(
            Event.id,
            Event.community_id,
            Event.title,
            Event.location,
            Event.description,
            Event.text_format,
            Event.translations,
            Event.outdated_translations,
            Event.cover_scene,
            Event.cover_image_id,
            Event.starts_at,
            Event.ends_at,
            Event.all_day,
            Event.status,
            Event.going_count,
            Event.guest_count,
            Event.series_id,
            Event.poll_id,
        ).where(Event.community_id.in_(community_ids)),
        **select_event_records(community_ids),
        **select_meeting_records(community_ids),
        "directories": select(Directory.community_id, Directory.path).where(
            Directory.community_id.in_(community_ids)
        ),
        "files": select(
            File.id,
            File.community_id,
            File.directory_path,
            File.announcement_id,
            File.agenda_item_id,
            File.name,
            File.size_bytes,
            File.pinned_at,
        ).where(File.community_id.in_(community_ids), ~IS_UNUSED_ATTACHMENT),
    }


async def list_poll_records(
    session: AsyncSession, actor: Actor, community_ids: list[UUID]
) -> list[object]:
    rows = await session.execute(
        select_poll_views(actor.id).where(Poll.community_id.in_(community_ids)).order_by(Poll.id)
    )
    original_reader = replace(actor, language=None)
    polls = [await get_poll_record(session, original_reader, build_poll_view(*row)) for row in rows]
    return [poll.model_dump(by_alias=True, exclude=VIEWER_FIELDS) for poll in polls]


async def export_community_records(
    session: AsyncSession, *, key_store: BallotKeyStore, actor: Actor, community_id: UUID
) -> AsyncIterator[bytes]:
    """Export a community, and those below it of which the organizer is a member."""
    require_role(actor, community_id, Role.ORGANIZER)
    community_ids = await list_joined_subtree_ids(session, actor, community_id)
    await sync_community_polls(session, key_store, community_ids)
    polls = await list_poll_records(session, actor, community_ids)
    return generate_export(session, select_community_records(community_ids), polls=polls)
