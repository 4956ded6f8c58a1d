"""Reads and hides every kind of reportable item through one interface."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    Select,
    case,
    func,
    literal,
    null,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.service import set_announcement_hidden
from convoca.authorization.filters import match_ids
from convoca.discussions.editing import set_post_hidden
from convoca.discussions.mentions import render_mentions_for_community
from convoca.files.attachments import IS_UNUSED_ATTACHMENT
from convoca.files.service import set_file_hidden
from convoca.images.schemas import parse_images
from convoca.memberships.service import set_directory_entry_hidden
from convoca.models.announcements import Announcement, AnnouncementStatus
from convoca.models.communities import Membership
from convoca.models.discussions import Post, PostStatus, Thread
from convoca.models.files import File
from convoca.models.moderation import CommentTarget, ModerationAction, TargetType
from convoca.models.polls import Poll
from convoca.models.users import User
from convoca.moderation.schemas import Target, TargetReference
from convoca.polls.comment_targets import set_comment_hidden
from convoca.users.schemas import summarize_user


class TargetKey(NamedTuple):
    community_id: UUID
    target_type: TargetType
    target_id: UUID


TRANSLATION = func.jsonb_each(Announcement.translations).table_valued("value").c.value
# A report can be about any language, so moderators read them all.
TRANSLATED_ANNOUNCEMENT_TEXTS = select(
    func.string_agg(
        func.concat_ws("\n", TRANSLATION.op("->>")("title"), TRANSLATION.op("->>")("body")), "\n\n"
    )
).scalar_subquery()

TARGET_QUERIES: dict[TargetType, Select[*tuple[Any, ...]]] = {
    TargetType.POST: select(
        Post.id.label("target_id"),
        Thread.community_id,
        case((Post.is_root, Thread.title), else_=Thread.select_visible_title()).label("title"),
        render_mentions_for_community(Post.body, Thread.community_id).label("body"),
        Post.created_at.label("added_at"),
        (Post.status == PostStatus.HIDDEN).label("is_hidden"),
        User,
    )
    .join(Thread, Thread.id == Post.thread_id)
    .outerjoin(Post.author)
    .where(Post.status != PostStatus.DELETED),
    TargetType.ANNOUNCEMENT: select(
        Announcement.id.label("target_id"),
        Announcement.community_id,
        Announcement.title,
        func.concat_ws("\n\n", Announcement.body, TRANSLATED_ANNOUNCEMENT_TEXTS).label("body"),
        Announcement.published_at.label("added_at"),
        (Announcement.status == AnnouncementStatus.HIDDEN).label("is_hidden"),
        User,
    ).outerjoin(Announcement.author),
    TargetType.FILE: select(
        File.id.label("target_id"),
        File.community_id,
        File.name.label("title"),
        literal("").label("body"),
        File.created_at.label("added_at"),
        File.is_hidden,
        User,
    )
    .outerjoin(File.uploader)
    .where(~IS_UNUSED_ATTACHMENT),
    TargetType.USER: select(
        Membership.user_id.label("target_id"),
        Membership.community_id,
        literal("").label("title"),
        literal("").label("body"),
        Membership.joined_at.label("added_at"),
        Membership.is_hidden,
        User,
    )
    .join(User, User.id == Membership.user_id)
    .where(Membership.ended_at.is_(None)),
    # Neither an author nor the time of a ballot, in a named poll too.
    TargetType.COMMENT: select(
        CommentTarget.id.label("target_id"),
        Poll.community_id,
        Poll.question.label("title"),
        func.coalesce(CommentTarget.text, "").label("body"),
        Poll.opens_at.label("added_at"),
        CommentTarget.is_hidden,
        null().label("User"),
    ).join_from(CommentTarget, Poll),
}
IMAGE_COLUMNS = {TargetType.POST: Post.images, TargetType.ANNOUNCEMENT: Announcement.images}


def get_target_key(reference: TargetReference | ModerationAction) -> TargetKey:
    return TargetKey(reference.community_id, reference.target_type, reference.target_id)


async def load_targets(session: AsyncSession, keys: Iterable[TargetKey]) -> dict[TargetKey, Target]:
    """Load the targets that still exist, with one query per target type."""
    ids_by_type = defaultdict(set)
    for key in keys:
        ids_by_type[key.target_type].add(key.target_id)

    targets = {}
    for target_type, target_ids in ids_by_type.items():
        images = IMAGE_COLUMNS.get(target_type, null())
        query = TARGET_QUERIES[target_type].add_columns(images.label("images"))
        statement = query.where(match_ids(query.selected_columns.target_id, target_ids))
        for row in await session.execute(statement):
            targets[TargetKey(row.community_id, target_type, row.target_id)] = Target(
                type=target_type,
                id=row.target_id,
                community_id=row.community_id,
                author=summarize_user(row.User),
                title=row.title,
                body=row.body,
                images=parse_images(row.images),
                created_at=row.added_at,
                is_hidden=row.is_hidden,
                reported_text=None,
            )
    return targets


async def find_target(session: AsyncSession, key: TargetKey) -> Target | None:
    return (await load_targets(session, [key])).get(key)


async def set_target_hidden(session: AsyncSession, key: TargetKey, *, is_hidden: bool) -> None:
    target_exists = await find_target(session, key) is not None
    match key.target_type:
        case TargetType.POST if target_exists:
            await set_post_hidden(session, key.target_id, is_hidden=is_hidden)
        case TargetType.ANNOUNCEMENT if target_exists:
            await set_announcement_hidden(session, key.target_id, is_hidden=is_hidden)
        case TargetType.FILE if target_exists:
            await set_file_hidden(session, key.target_id, is_hidden=is_hidden)
        case TargetType.COMMENT if target_exists:
            await set_comment_hidden(session, key.target_id, is_hidden=is_hidden)
        case TargetType.USER:
            # Also applies to a former member, whose entry keeps its state if they rejoin.
            await set_directory_entry_hidden(
                session, key.community_id, key.target_id, is_hidden=is_hidden
            )
