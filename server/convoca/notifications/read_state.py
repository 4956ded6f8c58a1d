from uuid import UUID

from sqlalchemy import CompoundSelect, Update, and_, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.dml import ReturningUpdate

from convoca.authorization.actor import Actor
from convoca.authorization.filters import IdExpression
from convoca.core.clock import get_current_time
from convoca.core.errors import NotFoundError
from convoca.core.locks import lock_row
from convoca.models.files import File
from convoca.models.notifications import Notification, NotificationKind
from convoca.notifications.visibility import IS_BATCH


async def mark_read(session: AsyncSession, *, actor: Actor, notification_id: UUID) -> None:
    notification = await lock_row(session, Notification, notification_id)
    if notification is None or notification.user_id != actor.id:
        raise NotFoundError
    notification.read_at = notification.read_at or get_current_time()


def build_unread_update(user_id: IdExpression) -> Update:
    return (
        update(Notification)
        .filter_by(user_id=user_id, read_at=None)
        .execution_options(dml_strategy="core_only")
    )


async def mark_all_read(session: AsyncSession, *, actor: Actor, ref_id: UUID | None = None) -> None:
    """Mark the actor's notifications as read: all of them, or those about `ref_id`."""
    statement = build_unread_update(actor.id).values(read_at=get_current_time())
    await session.execute(statement if ref_id is None else statement.filter_by(ref_id=ref_id))


async def mark_post_notifications_read(
    session: AsyncSession, *, actor: Actor, post_ids: list[UUID]
) -> None:
    await session.execute(
        build_unread_update(actor.id)
        .where(Notification.post_id.in_(post_ids), ~IS_BATCH)
        .values(read_at=get_current_time())
    )


def build_poll_read_update(user_id: IdExpression, poll_id: IdExpression) -> ReturningUpdate[UUID]:
    return (
        build_unread_update(user_id)
        .filter_by(ref_id=poll_id)
        # The current time would record when the user cast a ballot, which may be anonymous.
        .values(read_at=Notification.created_at)
        .returning(Notification.id)
    )


async def mark_poll_reminders_read(
    session: AsyncSession, *, poll_id: UUID, user_ids: CompoundSelect[UUID | None]
) -> None:
    await session.execute(
        update(Notification)
        .filter_by(kind=NotificationKind.POLL_REMINDER, ref_id=poll_id)
        .where(Notification.user_id.in_(user_ids))
        .values(read_at=Notification.created_at)
    )


async def mark_file_notifications_read(
    session: AsyncSession, *, actor: Actor, file_ids: list[UUID]
) -> None:
    """Mark as read the notifications about `file_ids`, and the batches in their communities."""
    is_batch_in_community = and_(
        Notification.item_count > 1,
        Notification.community_id.in_(select(File.community_id).where(File.id.in_(file_ids))),
    )
    await session.execute(
        build_unread_update(actor.id)
        .filter_by(kind=NotificationKind.FILE_UPLOADED)
        .where(or_(Notification.ref_id.in_(file_ids), is_batch_in_community))
        .values(read_at=get_current_time())
    )
