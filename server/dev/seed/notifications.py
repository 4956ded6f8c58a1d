from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.clock import get_current_time
from convoca.models.deliveries import Delivery
from convoca.models.notifications import Notification

UNREAD_PERIOD = timedelta(hours=12)


async def mark_old_notifications_read(session: AsyncSession) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.created_at < get_current_time() - UNREAD_PERIOD)
        .values(read_at=Notification.created_at)
    )


async def cancel_pending_pushes(session: AsyncSession) -> None:
    await session.execute(delete(Delivery))
