from collections.abc import AsyncIterator
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.history import select_all_acknowledgements
from convoca.discussions.mentions import render_mentions_for_community
from convoca.models.announcements import Announcement
from convoca.models.communities import Community, JoinRequest, Membership
from convoca.models.conversation import Reaction, ThreadSubscription, UserBlock
from convoca.models.discussions import Post, Thread
from convoca.models.events import Event, Rsvp, TaskSignup
from convoca.models.files import File
from convoca.models.images import Image
from convoca.models.moderation import ActionType, Appeal, ModerationAction, Report
from convoca.models.notifications import NotificationPreference, QuietHours
from convoca.models.polls import Ballot, Poll, PollAddendum
from convoca.models.roster import RosterEntry, RosterRejection
from convoca.models.users import User
from convoca.polls.ballot_storage import IS_PROXY_BALLOT
from convoca.privacy.meeting_records import select_personal_meeting_records
from convoca.privacy.records import BALLOT_ANSWER, POLL_OPTIONS, Sections, generate_export
from convoca.privacy.roster_records import select_roster_records
from convoca.users.schemas import Profile


def select_published_records(user_id: UUID) -> Sections:
    """Select what the user has published in the communities of which they are still a member.

    Any organizer can edit these records, so they would reveal later changes to a former member.
    """
    community_ids = select(Membership.community_id).filter_by(user_id=user_id, ended_at=None)
    return {
        "announcements": select(
            Announcement.id,
            Announcement.title,
            Announcement.body,
            Announcement.translations,
            Announcement.outdated_translations,
            Announcement.published_at,
        ).where(Announcement.author_id == user_id, Announcement.community_id.in_(community_ids)),
        "polls": select(
            Poll.id,
            Poll.question,
            Poll.description,
            POLL_OPTIONS,
            Poll.translations,
            Poll.outdated_translations,
        ).where(Poll.author_id == user_id, Poll.community_id.in_(community_ids)),
        "threads": select(Thread.id, Thread.title)
        .join(Post)
        .where(Post.is_root, Post.author_id == user_id, Thread.community_id.in_(community_ids)),
        "events": select(
            Event.id,
            Event.title,
            Event.location,
            Event.description,
            Event.translations,
            Event.outdated_translations,
        ).where(Event.author_id == user_id, Event.community_id.in_(community_ids)),
        "files": select(File.id, File.name, File.size_bytes, File.created_at).where(
            File.uploader_id == user_id, File.community_id.in_(community_ids)
        ),
    }


def select_conversation_records(user_id: UUID) -> Sections:
    return {
        "posts": select(
            Post.id,
            Post.thread_id,
            render_mentions_for_community(Post.body, Thread.community_id).label("body"),
            Post.status,
            Post.created_at,
        )
        .join_from(Post, Thread)
        .where(Post.author_id == user_id),
        "images": select(
            Image.id, Image.usage, Image.post_id, Image.description, Image.created_at
        ).filter_by(uploader_id=user_id),
        "reactions": select(Reaction.post_id, Reaction.kind, Reaction.created_at).filter_by(
            user_id=user_id
        ),
        "threadSubscriptions": select(
            ThreadSubscription.thread_id, ThreadSubscription.state
        ).filter_by(user_id=user_id),
        "blocks": select(UserBlock.blocked_id, UserBlock.created_at).filter_by(blocker_id=user_id),
    }


def select_moderation_records(user_id: UUID) -> Sections:
    return {
        "reports": select(
            Report.target_type, Report.reason, Report.note, Report.created_at
        ).filter_by(reporter_id=user_id),
        "moderationActions": select(
            ModerationAction.action,
            ModerationAction.target_type,
            ModerationAction.target_id,
            ModerationAction.reason,
            ModerationAction.until,
            ModerationAction.created_at,
            ModerationAction.reversed_at,
        ).where(
            ModerationAction.affected_user_id == user_id,
            # A dismissal would tell the user that someone has reported them.
            ModerationAction.action.in_([ActionType.HIDE, ActionType.MUTE]),
        ),
        "appeals": select(Appeal.text, Appeal.status, Appeal.created_at).filter_by(user_id=user_id),
    }


def select_personal_records(user_id: UUID) -> Sections:
    """Select the user's memberships, answers and settings. Anonymous ballots are left out."""
    acknowledgements = select_all_acknowledgements()
    return {
        "memberships": select(
            Membership.community_id,
            # A former member must not learn of a later rename.
            case((Membership.ended_at.is_(None), Community.name), else_="").label("name"),
            Membership.role,
            Membership.joined_at,
            Membership.ended_at,
        )
        .join(Community, Community.id == Membership.community_id)
        .where(Membership.user_id == user_id),
        "joinRequests": select(
            JoinRequest.community_id,
            JoinRequest.question,
            JoinRequest.answer,
            JoinRequest.created_at,
        ).filter_by(user_id=user_id),
        **select_roster_records(RosterEntry.user_id == user_id),
        "rosterRejections": select(RosterRejection.entry_id).filter_by(user_id=user_id),
        "acknowledgements": select(
            acknowledgements.c.announcement_id,
            acknowledgements.c.acknowledged_version.label("version"),
            acknowledgements.c.acknowledged_at,
        ).where(acknowledgements.c.user_id == user_id),
        **select_conversation_records(user_id),
        "ballots": select(
            Ballot.poll_id,
            Poll.question,
            POLL_OPTIONS,
            IS_PROXY_BALLOT,
            BALLOT_ANSWER,
            Ballot.updated_at,
        )
        .join(Poll)
        .where(Ballot.caster_id == user_id, ~Poll.anonymous),
        "pollAddenda": select(
            PollAddendum.poll_id, PollAddendum.text, PollAddendum.created_at
        ).filter_by(author_id=user_id),
        "rsvps": select(Rsvp.event_id, Rsvp.answer, Rsvp.guest_count, Rsvp.answered_at).filter_by(
            user_id=user_id
        ),
        "taskSignups": select(
            TaskSignup.event_id, TaskSignup.task_id, TaskSignup.created_at
        ).filter_by(user_id=user_id),
        **select_personal_meeting_records(user_id),
        **select_moderation_records(user_id),
        "notificationPreferences": select(
            NotificationPreference.community_id,
            NotificationPreference.category,
            NotificationPreference.channel,
        ).filter_by(user_id=user_id),
        "quietHours": select(
            QuietHours.quiet_start, QuietHours.quiet_end, QuietHours.time_zone
        ).filter_by(user_id=user_id),
    }


async def export_personal_data(session: AsyncSession, *, user: User) -> AsyncIterator[bytes]:
    sections = {**select_personal_records(user.id), **select_published_records(user.id)}
    return generate_export(
        session,
        sections,
        profile=Profile.model_validate(user),
        emailAlertsEnabled=user.email_alerts_enabled,
    )
