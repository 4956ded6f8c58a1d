from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.models.moderation import ModerationAction, ReportReason, TargetType
from convoca.moderation.actions import create_action
from convoca.moderation.appeals import create_appeal
from convoca.moderation.reports import create_report
from convoca.moderation.schemas import ActionCreate, ReportCreate, TargetReference
from dev.seed.clock import backdate_clock
from dev.seed.communities import ELM_STREET
from dev.seed.discussions import PRIVATE_INFO_POST, SPAM_POST
from dev.seed.files import REPORTED_FILE
from dev.seed.ids import derive_id
from dev.seed.users import AMAL, GRACE, IRINA, LUC, TOM

APPEAL_TEXT = "I only wanted someone to talk to them. I'm happy to take the number out."


def build_reference(target_type: TargetType, target_id: UUID) -> TargetReference:
    return TargetReference(community_id=ELM_STREET.id, target_type=target_type, target_id=target_id)


async def seed_report(
    session: AsyncSession,
    reporter: str,
    target: TargetReference,
    reason: ReportReason,
    note: str = "",
) -> None:
    request = ReportCreate(**dict(target), reason=reason, note=note)
    await create_report(session, actor=ELM_STREET.get_actor(reporter), request=request)


async def seed_spam_cases(session: AsyncSession) -> None:
    post = build_reference(TargetType.POST, SPAM_POST.id)
    with backdate_clock(hours=29):
        await seed_report(session, IRINA, post, ReportReason.SPAM)
    with backdate_clock(hours=28):
        hide = ActionCreate(**dict(post), action="hide")
        await create_action(session, actor=ELM_STREET.get_actor(LUC), request=hide)
    with backdate_clock(hours=26):
        file = build_reference(TargetType.FILE, REPORTED_FILE.id)
        await seed_report(session, AMAL, file, ReportReason.SPAM, "An ad for his own business.")


async def seed_private_info_case(session: AsyncSession) -> None:
    """Auto-hide Tom's post and mute him. He appeals the hide, and can still appeal the mute."""
    post = build_reference(TargetType.POST, PRIVATE_INFO_POST.id)
    for reporter, age_hours in ((GRACE, 1.3), (AMAL, 1.2), (IRINA, 1.0)):
        with backdate_clock(hours=age_hours):
            await seed_report(session, reporter, post, ReportReason.PRIVATE_INFO)
    with backdate_clock(hours=0.7):
        # A mute that targeted the post would close the post's reports.
        user = build_reference(TargetType.USER, derive_id(TOM))
        mute = ActionCreate(**dict(user), action="mute", mute_days=7)
        await create_action(session, actor=ELM_STREET.get_actor(LUC), request=mute)
    with backdate_clock(hours=0.4):
        hide_ids = await session.scalars(
            select(ModerationAction.id).filter_by(target_id=post.target_id)
        )
        await create_appeal(
            session, actor=ELM_STREET.get_actor(TOM), action_id=hide_ids.one(), text=APPEAL_TEXT
        )


async def seed_moderation(session: AsyncSession) -> None:
    await seed_spam_cases(session)
    await seed_private_info_case(session)
