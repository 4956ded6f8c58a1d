"""A report keeps a copy of its target's text, so that an edit cannot hide what was reported."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import match_any_id
from convoca.models.moderation import Report, TargetType
from convoca.moderation.schemas import ReportedText, Target
from convoca.moderation.targets import TargetKey, load_targets, select_targets

HAS_REPORTED_TEXT = Report.reported_body.is_not(None)
TEXT_COLUMNS = (
    Report.community_id,
    Report.target_type,
    Report.target_id,
    Report.reported_title,
    Report.reported_body,
)
DISTINCT_REPORTED_TEXTS = (
    select(*TEXT_COLUMNS)
    .where(match_any_id(Report.target_id, "target_ids"), HAS_REPORTED_TEXT)
    .group_by(*TEXT_COLUMNS)
    .order_by(func.min(Report.created_at))
)


def copy_reported_text(report: Report, target: Target) -> None:
    if target.type is TargetType.USER:
        return
    report.reported_body = target.body
    # A post's title is its thread's, which can be hidden or deleted while the post remains.
    if target.type is not TargetType.POST:
        report.reported_title = target.title


async def load_targets_with_reported_texts(
    session: AsyncSession, keys: Iterable[TargetKey], *report_conditions: ColumnElement[bool]
) -> dict[TargetKey, Target]:
    targets = await load_targets(session, keys)
    rows = await session.execute(
        DISTINCT_REPORTED_TEXTS.where(*report_conditions),
        {"target_ids": [key.target_id for key in targets]},
    )
    for community_id, target_type, target_id, title, body in rows:
        target = targets.get(TargetKey(community_id, target_type, target_id))
        if target is None or target.reported_text is not None:
            continue
        text = ReportedText(title=title or target.title, body=body or "")
        if (text.title, text.body) != (target.title, target.body):
            target.reported_text = text
    return targets


async def erase_reported_texts(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    await session.execute(
        update(Report)
        .where(HAS_REPORTED_TEXT, *conditions)
        .values(reported_title=None, reported_body=None)
    )


async def erase_texts_of_deleted_targets(session: AsyncSession) -> None:
    for target_type in TargetType:
        target_exists = select_targets(target_type, Report.target_id).correlate(Report).exists()
        await erase_reported_texts(session, Report.target_type == target_type, ~target_exists)
