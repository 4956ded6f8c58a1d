from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.clock import get_current_time
from convoca.core.locks import add_row_lock
from convoca.models.notifications import NotificationKind
from convoca.models.polls import Poll, PollStatus
from convoca.models.voters import EligibleVoter, VoterStatus
from convoca.notifications.read_state import mark_poll_reminders_read
from convoca.notifications.service import create_notifications

MAX_LEAD_TIME = timedelta(days=1)


def choose_reminder_time(opens_at: datetime, closes_at: datetime) -> datetime:
    """Return the start of the poll's last quarter, but at most one day before it closes."""
    return closes_at - min(MAX_LEAD_TIME, (closes_at - opens_at) / 4)


def select_poll_ids_due_for_reminder() -> Select[UUID]:
    now = get_current_time()
    return select(Poll.id).where(
        Poll.status == PollStatus.OPEN, Poll.remind_at <= now, Poll.closes_at > now
    )


async def send_poll_reminder(session: AsyncSession, poll_id: UUID) -> None:
    claim = select_poll_ids_due_for_reminder().where(Poll.id == poll_id)
    if await session.scalar(add_row_lock(claim, Poll, skip_locked=True)) is None:
        return

    poll = await session.get_one(Poll, poll_id)
    poll.remind_at = None
    caster_ids = select(EligibleVoter.caster_id).filter_by(poll_id=poll.id)
    pending_caster_ids = caster_ids.filter_by(status=VoterStatus.PENDING)
    # E-mails to the non-voters alone would show the relay who has voted in an anonymous poll.
    await create_notifications(
        session,
        NotificationKind.POLL_REMINDER,
        poll.community_id,
        poll.id,
        actor_id=None,
        recipient_ids=caster_ids if poll.anonymous else pending_caster_ids,
    )
    if poll.anonymous:
        await mark_poll_reminders_read(
            session, poll_id=poll.id, user_ids=caster_ids.except_(pending_caster_ids)
        )
