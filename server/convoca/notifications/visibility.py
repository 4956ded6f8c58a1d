"""A notification stores ids only. Its title is read from the target, so hiding takes effect."""

from sqlalchemy import and_, case, exists, or_, select

from convoca.authorization.filters import match_membership
from convoca.models.announcements import Announcement, AnnouncementStatus
from convoca.models.discussions import Post, PostStatus, Thread
from convoca.models.events import Event
from convoca.models.files import File
from convoca.models.notifications import Notification
from convoca.models.polls import Poll
from convoca.models.users import User
from convoca.notifications.kinds import KINDS_BY_REF_TYPE, RefType

RECIPIENT_LANGUAGE = (
    select(User.locale)
    .where(User.id == Notification.user_id)
    .correlate(Notification)
    .scalar_subquery()
)
IS_BATCH = Notification.item_count > 1
TITLE_QUERIES = {
    RefType.ANNOUNCEMENT: select(
        Announcement.translate_column(Announcement.title, RECIPIENT_LANGUAGE)
    ).where(
        Announcement.id == Notification.ref_id, Announcement.status == AnnouncementStatus.PUBLISHED
    ),
    RefType.POLL: select(Poll.translate_column(Poll.question, RECIPIENT_LANGUAGE)).where(
        Poll.id == Notification.ref_id
    ),
    RefType.EVENT: select(Event.translate_column(Event.title, RECIPIENT_LANGUAGE)).where(
        Event.id == Notification.ref_id
    ),
    RefType.FILE: select(File.name).where(File.id == Notification.ref_id, ~File.is_hidden),
    RefType.THREAD: select(Thread.select_visible_title(RECIPIENT_LANGUAGE))
    .join(Post, Post.thread_id == Thread.id)
    .where(Post.id == Notification.post_id, or_(Post.status == PostStatus.VISIBLE, IS_BATCH)),
}

# NULL if the target is hidden or deleted. A batch names none of its items, and outlasts them.
TARGET_TITLE = case(
    (and_(IS_BATCH, Notification.post_id.is_(None)), ""),
    *(
        (Notification.kind.in_(KINDS_BY_REF_TYPE[ref_type]), query.scalar_subquery())
        for ref_type, query in TITLE_QUERIES.items()
    ),
    else_="",
)

IS_VISIBLE = and_(
    TARGET_TITLE.is_not(None),
    or_(
        Notification.community_name.is_not(None),
        exists().where(match_membership(Notification.user_id, Notification.community_id)),
    ),
)
