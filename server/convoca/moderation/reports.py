from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import require_membership
from convoca.authorization.rate_limits import REPORTS_PER_USER, consume_attempt
from convoca.core.database import get_deletable_row
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.models.communities import Community
from convoca.models.moderation import Report, ReportStatus
from convoca.models.notifications import NotificationKind
from convoca.moderation.cases import lock_case, notify_moderators, publish_case_change
from convoca.moderation.hides import hide_automatically
from convoca.moderation.reported_texts import copy_reported_text
from convoca.moderation.schemas import ReportCreate
from convoca.moderation.targets import get_target_key

AUTO_HIDE_REPORT_COUNT = 3


async def create_report(session: AsyncSession, *, actor: Actor, request: ReportCreate) -> Report:
    require_membership(actor, request.community_id)
    await consume_attempt(session, REPORTS_PER_USER, actor.id)
    community = await get_deletable_row(session, Community, request.community_id)
    case = await lock_case(session, community, get_target_key(request))
    if case.target is None:
        raise NotFoundError
    if case.affected_user_id == actor.id:
        raise ConflictError(ErrorCode.OWN_CONTENT, "users cannot report their own content")
    earlier_reports = (await session.scalars(select(Report).filter_by(**case.key._asdict()))).all()
    if any(report.reporter_id == actor.id for report in earlier_reports):
        raise ConflictError(ErrorCode.ALREADY_REPORTED, "the user has already reported this target")

    report = Report(
        **request.model_dump(), reporter_id=actor.id, affected_user_id=case.affected_user_id
    )
    copy_reported_text(report, case.target)
    session.add(report)
    open_count = 1 + sum(earlier.status is ReportStatus.OPEN for earlier in earlier_reports)
    if open_count >= AUTO_HIDE_REPORT_COUNT and not case.target.is_hidden:
        await hide_automatically(session, case)
    else:
        await notify_moderators(session, case, NotificationKind.REPORT_FILED, actor_id=actor.id)
    await publish_case_change(session, case)
    return report
