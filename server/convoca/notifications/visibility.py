"""A notification stores ids only. Its title is read from the target, so hiding takes effect."""

from functools import cache

from sqlalchemy import Case, and_, case, exists, or_, select

from convoca.authorization.filters import match_membership
from convoca.models.announcements import Announcement, AnnouncementStatus
from convoca.models.discussions import Post, PostStatus, Thread
from convoca.models.events import Event
from convoca.models.files import File
from convoca.models.notifications import Notification
from convoca.models.polls import Poll
from convoca.models.users import Language
from convoca.notifications.kinds import KINDS_BY_REF_TYPE, RefType

IS_BATCH = Notification.item_count > 1


@cache
def build_target_title(language: Language | None) -> Case[str]:
    """NULL if the target is hidden or deleted. A batch names no item, and outlasts its items."""
    title_queries = {
        RefType.ANNOUNCEMENT: select(
            Announcement.translate_column(Announcement.title, language)
        ).where(
            Announcement.id == Notification.ref_id,
            Announcement.status == AnnouncementStatus.PUBLISHED,
        ),
        RefType.POLL: select(Poll.translate_column(Poll.question, language)).where(
            Poll.id == Notification.ref_id
        ),
        RefType.EVENT: select(Event.translate_column(Event.title, language)).where(
            Event.id == Notification.ref_id
        ),
        RefType.FILE: select(File.name).where(File.id == Notification.ref_id, ~File.is_hidden),
        RefType.THREAD: select(Thread.select_visible_title(language))
        .join(Post, Post.thread_id == Thread.id)
        .where(Post.id == Notification.post_id, or_(Post.status == PostStatus.VISIBLE, IS_BATCH)),
    }
    return case(
        (and_(IS_BATCH, Notification.post_id.is_(None)), ""),
        *(
            (Notification.kind.in_(KINDS_BY_REF_TYPE[ref_type]), query.scalar_subquery())
            for ref_type, query in title_queries.items()
        ),
        else_="",
    )


IS_VISIBLE = and_(
    build_target_title(language=None).is_not(None),
    or_(
        Notification.community_name.is_not(None),
        exists().where(match_membership(Notification.user_id, Notification.community_id)),
    ),
)
