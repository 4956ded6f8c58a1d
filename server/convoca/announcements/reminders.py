from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.queries import (
    REMINDER_INTERVAL,
    get_visible_announcement,
    is_reminder_interval_over,
)
from convoca.announcements.receipts import require_acknowledgement_requested
from convoca.announcements.recipients import select_recipient_ids
from convoca.announcements.service import lock_managed_announcement, require_published
from convoca.authorization.actor import Actor
from convoca.authorization.permissions import require_role
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode
from convoca.models.communities import Role
from convoca.models.notifications import NotificationKind
from convoca.notifications.schemas import ReminderReach
from convoca.notifications.service import count_opted_out_recipients, create_notifications


async def send_reminder(session: AsyncSession, *, actor: Actor, announcement_id: UUID) -> None:
    announcement = await lock_managed_announcement(session, actor, announcement_id)
    require_published(announcement)
    require_acknowledgement_requested(announcement)
    if not is_reminder_interval_over(announcement):
        raise ConflictError(
            ErrorCode.REMINDER_TOO_SOON, f"reminders must be {REMINDER_INTERVAL} apart"
        )

    announcement.reminded_at = get_current_time()
    await create_notifications(
        session,
        NotificationKind.ANNOUNCEMENT_REMINDER,
        announcement.community_id,
        announcement_id,
        actor_id=actor.id,
        recipient_ids=select_recipient_ids(announcement_id, acknowledged=False),
    )


async def get_reminder_reach(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID
) -> ReminderReach:
    announcement = await get_visible_announcement(session, actor, announcement_id)
    require_role(actor, announcement.community_id, Role.ORGANIZER)

    opted_out_count = await count_opted_out_recipients(
        session,
        NotificationKind.ANNOUNCEMENT_REMINDER,
        announcement.community_id,
        actor_id=actor.id,
        recipient_ids=select_recipient_ids(announcement_id, acknowledged=False),
    )
    return ReminderReach(opted_out_count=opted_out_count)
