"""A report keeps a copy of its target's text, so that an edit cannot hide what was reported."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import match_ids
from convoca.discussions.mentions import render_mentions_for_community
from convoca.images.schemas import ImageResponse, parse_images
from convoca.models.discussions import Post, Thread
from convoca.models.moderation import Report, ReportStatus, TargetType
from convoca.moderation.schemas import ReportedText, Target
from convoca.moderation.targets import TARGET_QUERIES, TargetKey

HAS_REPORTED_TEXT = Report.reported_body.is_not(None)
TEXT_COLUMNS = (
    Report.community_id,
    Report.target_type,
    Report.target_id,
    Report.reported_title,
    Report.reported_body,
    Report.reported_images,
)


class TextCopy(NamedTuple):
    title: str | None
    body: str
    images: list[ImageResponse]
    reported_at: datetime


def copy_reported_text(report: Report, target: Target) -> None:
    # A comment is identified by its text, so an edit cannot change it.
    if target.type in (TargetType.USER, TargetType.COMMENT):
        return
    report.reported_body = target.body
    report.reported_images = [image.model_dump(mode="json") for image in target.images]
    if target.type is TargetType.POST:
        # The stored body holds no names, which must not outlast their accounts.
        report.reported_body = select(Post.body).filter_by(id=target.id).scalar_subquery()
        own_title = select(Thread.title).join(Post).where(Post.id == target.id, Post.is_root)
        report.reported_title = own_title.scalar_subquery()
    else:
        report.reported_title = target.title


async def load_text_copies(
    session: AsyncSession, keys: Iterable[TargetKey], *, open_only: bool = False
) -> defaultdict[TargetKey, list[TextCopy]]:
    """Map each target to its distinct reported texts, earliest first."""
    reported_at = func.min(Report.created_at).label("reported_at")
    body = render_mentions_for_community(Report.reported_body, Report.community_id).label("body")
    statement = (
        select(*TEXT_COLUMNS, body, reported_at)
        .where(match_ids(Report.target_id, [key.target_id for key in keys]), HAS_REPORTED_TEXT)
        .group_by(*TEXT_COLUMNS)
        .order_by(reported_at)
    )
    if open_only:
        statement = statement.where(Report.status == ReportStatus.OPEN)
    copies = defaultdict(list)
    for row in await session.execute(statement):
        key = TargetKey(row.community_id, row.target_type, row.target_id)
        images = parse_images(row.reported_images)
        copies[key].append(TextCopy(row.reported_title, row.body, images, row.reported_at))
    return copies


def add_reported_text(target: Target, copies: Iterable[TextCopy]) -> Target:
    """Return `target` with the first of `copies` that differs from its current text."""
    for copy in copies:
        title = copy.title or target.title
        if (title, copy.body, copy.images) != (target.title, target.body, target.images):
            text = ReportedText(title=title, body=copy.body, images=copy.images)
            return target.model_copy(update={"reported_text": text})
    return target


async def erase_reported_texts(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    await session.execute(
        update(Report)
        .where(HAS_REPORTED_TEXT, *conditions)
        .values(reported_title=None, reported_body=None, reported_images=None)
    )


async def erase_texts_of_deleted_targets(session: AsyncSession) -> None:
    for target_type, query in TARGET_QUERIES.items():
        target = query.where(query.selected_columns.target_id == Report.target_id).correlate(Report)
        await erase_reported_texts(session, Report.target_type == target_type, ~target.exists())
