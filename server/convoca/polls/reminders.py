from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.clock import get_current_time
from convoca.models.notifications import NotificationKind
from convoca.models.polls import EligibleVoter, Poll, PollStatus
from convoca.notifications.service import create_notifications

MAX_LEAD_TIME = timedelta(days=1)


def choose_reminder_time(opens_at: datetime, closes_at: datetime) -> datetime:
    """Return the start of the poll's last quarter, but at most one day before it closes."""
    return closes_at - min(MAX_LEAD_TIME, (closes_at - opens_at) / 4)


async def send_next_poll_reminder(session: AsyncSession) -> bool:
    """Claim one poll whose reminder is due. Return False if there is none."""
    now = get_current_time()
    poll = await session.scalar(
        select(Poll)
        .where(Poll.status == PollStatus.OPEN, Poll.remind_at <= now, Poll.closes_at > now)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    if poll is None:
        return False

    poll.remind_at = None
    await create_notifications(
        session,
        NotificationKind.POLL_REMINDER,
        poll.community_id,
        poll.id,
        actor_id=None,
        recipient_ids=select(EligibleVoter.user_id).filter_by(poll_id=poll.id, has_voted=False),
    )
    return True
