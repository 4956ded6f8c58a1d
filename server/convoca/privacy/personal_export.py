from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.models.announcements import Announcement, AnnouncementReceipt
from convoca.models.communities import Community, Membership
from convoca.models.discussions import Post
from convoca.models.events import Rsvp
from convoca.models.files import File
from convoca.models.moderation import Appeal, Report
from convoca.models.notifications import NotificationPreference, QuietHours
from convoca.models.polls import Ballot, Poll
from convoca.models.users import User
from convoca.privacy.records import Sections, render_export
from convoca.users.schemas import Profile


def select_personal_records(user_id: UUID) -> Sections:
    """Select what the user has entered. Anonymous ballots are left out."""
    return {
        "memberships": select(
            Membership.community_id,
            Community.name,
            Membership.role,
            Membership.joined_at,
            Membership.ended_at,
        )
        .join(Community, Community.id == Membership.community_id)
        .where(Membership.user_id == user_id),
        "announcements": select(
            Announcement.id, Announcement.community_id, Announcement.published_at
        ).filter_by(author_id=user_id),
        "acknowledgements": select(
            AnnouncementReceipt.announcement_id, AnnouncementReceipt.acknowledged_at
        ).where(
            AnnouncementReceipt.user_id == user_id, AnnouncementReceipt.acknowledged_at.is_not(None)
        ),
        "posts": select(Post.id, Post.thread_id, Post.body, Post.status, Post.created_at).filter_by(
            author_id=user_id
        ),
        "ballots": select(
            Ballot.poll_id, Poll.question, Poll.options, Ballot.answer, Ballot.updated_at
        )
        .join(Poll)
        .where(Ballot.voter_id == user_id, ~Poll.anonymous),
        "rsvps": select(Rsvp.event_id, Rsvp.answer, Rsvp.answered_at).filter_by(user_id=user_id),
        "files": select(File.id, File.name, File.size_bytes, File.created_at).filter_by(
            uploader_id=user_id
        ),
        "reports": select(
            Report.target_type, Report.reason, Report.note, Report.created_at
        ).filter_by(reporter_id=user_id),
        "appeals": select(Appeal.text, Appeal.status, Appeal.created_at).filter_by(user_id=user_id),
        "notificationPreferences": select(
            NotificationPreference.community_id,
            NotificationPreference.category,
            NotificationPreference.channel,
        ).filter_by(user_id=user_id),
        "quietHours": select(
            QuietHours.quiet_start, QuietHours.quiet_end, QuietHours.time_zone
        ).filter_by(user_id=user_id),
    }


async def export_personal_data(session: AsyncSession, *, user: User) -> bytes:
    return await render_export(
        session, select_personal_records(user.id), profile=Profile.model_validate(user)
    )
