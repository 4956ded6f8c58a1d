"""Sends by e-mail the alerts that need action and that no push could deliver."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import match_ids
from convoca.core.clock import get_current_time
from convoca.delivery.handlers import (
    EMAIL_RETRY_DELAYS,
    DeliveryContext,
    NextAttempt,
    define_item_handler,
)
from convoca.delivery.queue import enqueue_deliveries
from convoca.models.deliveries import DeliveryKind, PendingEmailAlert
from convoca.models.notifications import Notification, NotificationKind, QuietHours
from convoca.models.polls import Poll, PollStatus
from convoca.models.users import User
from convoca.notifications.alert_email import build_alert_email
from convoca.notifications.quiet_hours import is_within_quiet_hours
from convoca.notifications.visibility import IS_VISIBLE

MIN_EMAIL_INTERVAL = timedelta(minutes=15)
QUIET_HOURS_POLL_INTERVAL = timedelta(minutes=5)
MAX_ALERT_AGE = timedelta(days=2)

EMAILED_POLL_KINDS = [NotificationKind.POLL_OPENED, NotificationKind.POLL_REMINDER]
EMAILED_KINDS = [
    NotificationKind.ANNOUNCEMENT_PUBLISHED,
    NotificationKind.ANNOUNCEMENT_CHANGED,
    NotificationKind.ANNOUNCEMENT_REMINDER,
    *EMAILED_POLL_KINDS,
    NotificationKind.EVENT_CHANGED,
    NotificationKind.EVENT_CANCELLED,
    NotificationKind.SERIES_CHANGED,
    NotificationKind.SERIES_CANCELLED,
    NotificationKind.WAITLIST_PROMOTED,
    NotificationKind.RSVP_REQUESTED,
]


async def add_pending_email_alerts(
    session: AsyncSession, notification_ids: Collection[UUID]
) -> None:
    rows = (
        select(Notification.id)
        .join(User, User.id == Notification.user_id)
        .where(
            match_ids(Notification.id, notification_ids),
            Notification.kind.in_(EMAILED_KINDS),
            User.email_alerts_enabled,
        )
    )
    await session.execute(
        insert(PendingEmailAlert).from_select(["notification_id"], rows).on_conflict_do_nothing()
    )


async def enqueue_alert_emails(session: AsyncSession) -> None:
    # The order prevents a deadlock between workers that insert the same ids.
    user_ids = (
        select(Notification.user_id)
        .join(PendingEmailAlert)
        .group_by(Notification.user_id)
        .order_by(Notification.user_id)
    )
    await enqueue_deliveries(session, DeliveryKind.EMAIL_ALERT, user_ids)


def match_actionable_alerts() -> ColumnElement[bool]:
    now = get_current_time()
    is_unread = Notification.read_at.is_(None)
    is_poll_actionable = exists().where(
        Poll.id == Notification.ref_id,
        Poll.status == PollStatus.OPEN,
        Poll.closes_at > now,
        # Voting marks the alert as read, so a missing e-mail would show the relay who has voted.
        or_(is_unread, Poll.anonymous),
    )
    return and_(
        IS_VISIBLE,
        Notification.created_at > now - MAX_ALERT_AGE,
        case((Notification.kind.in_(EMAILED_POLL_KINDS), is_poll_actionable), else_=is_unread),
    )


def select_pending_alerts(user_id: UUID) -> Select[Notification, bool]:
    return (
        select(Notification, match_actionable_alerts().label("is_actionable"))
        .join(PendingEmailAlert)
        .where(Notification.user_id == user_id)
        .order_by(Notification.created_at)
    )


async def deliver_alert_email(context: DeliveryContext, user_id: UUID) -> NextAttempt | None:
    async with context.session_factory() as session:
        rows = (await session.execute(select_pending_alerts(user_id))).all()
        if not rows:
            return None
        quiet_hours = await session.get(QuietHours, user_id)
        if quiet_hours and is_within_quiet_hours(quiet_hours, get_current_time()):
            return NextAttempt(QUIET_HOURS_POLL_INTERVAL)
        user = await session.get_one(User, user_id)
        notifications = [row.Notification for row in rows if row.is_actionable]
        email = await build_alert_email(session, context.settings, user, notifications)

    if email:
        await context.adapters.email_sender.send(email)
    handled_ids = [row.Notification.id for row in rows]
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(PendingEmailAlert).where(
                match_ids(PendingEmailAlert.notification_id, handled_ids)
            )
        )
    # A user has one delivery at most, so keeping it in the queue defers their next e-mail.
    return NextAttempt(MIN_EMAIL_INTERVAL) if email else None


EMAIL_ALERT_HANDLER = define_item_handler(
    DeliveryKind.EMAIL_ALERT, EMAIL_RETRY_DELAYS, deliver_alert_email
)
