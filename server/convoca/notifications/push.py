import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta
from enum import Enum, auto
from functools import partial
from uuid import UUID

from sqlalchemy import delete, exists, select

from convoca.adapters.errors import DeliveryError
from convoca.adapters.push import PushPayload, PushToken, UnregisteredTokenError
from convoca.authorization.filters import match_ids
from convoca.core.clock import get_current_time
from convoca.core.translations import get_translation
from convoca.delivery.handlers import Attempt, DeliveryContext, DeliveryHandler, NextAttempt
from convoca.models.deliveries import Delivery, DeliveryKind
from convoca.models.notifications import DeviceToken, Notification, NotificationKind, QuietHours
from convoca.models.polls import Poll
from convoca.models.users import Language, User
from convoca.notifications.device_tokens import list_tokens_by_user
from convoca.notifications.email_alerts import add_pending_email_alerts
from convoca.notifications.kinds import REF_TYPES_BY_KIND
from convoca.notifications.quiet_hours import is_within_quiet_hours
from convoca.notifications.visibility import IS_VISIBLE

logger = logging.getLogger(__name__)

RETRY_DELAYS = [
    timedelta(seconds=30),
    timedelta(minutes=2),
    timedelta(minutes=10),
    timedelta(hours=1),
]
# After two failed attempts, the user counts as having no working token.
EMAIL_FALLBACK_ATTEMPT_NUMBER = 3
IS_ANONYMOUS_POLL = exists().where(Poll.id == Notification.ref_id, Poll.anonymous)


class PushResult(Enum):
    ACCEPTED = auto()
    FAILED = auto()
    TOKEN_DELETED = auto()


def build_payload(notification: Notification, language: Language) -> PushPayload:
    data = {
        "id": str(notification.id),
        "kind": notification.kind.value,
        "refType": REF_TYPES_BY_KIND[notification.kind].value,
        "refId": str(notification.ref_id),
        # The app finds the push's server by this id, so that the push need not name the host.
        "recipientId": str(notification.user_id),
    }
    if notification.post_id:
        data["postId"] = str(notification.post_id)
    return PushPayload(message=get_translation(language, "push", notification.kind), data=data)


async def send_push(context: DeliveryContext, token: PushToken, payload: PushPayload) -> PushResult:
    try:
        await context.adapters.push_sender.send(token, payload)
    except UnregisteredTokenError as error:
        logger.warning("Deleting a device token of platform=%s: %s", token.platform, error)
        async with context.session_factory.begin() as session:
            await session.execute(delete(DeviceToken).where(DeviceToken.token == token.value))
        return PushResult.TOKEN_DELETED
    except DeliveryError as error:
        logger.warning("Push to platform=%s failed: %s", token.platform, error)
        return PushResult.FAILED
    return PushResult.ACCEPTED


async def deliver_pushes(
    context: DeliveryContext, tokens: list[PushToken], payload: PushPayload
) -> NextAttempt | None:
    results = await asyncio.gather(*(send_push(context, token, payload) for token in tokens))
    # One accepted device cancels the retry, which would alert that device again.
    if PushResult.ACCEPTED in results:
        return None
    if PushResult.FAILED in results:
        raise DeliveryError("no device accepted the push")
    # The next attempt finds no token, and falls back to e-mail.
    return NextAttempt(delay=timedelta(0), failed_attempt_count=1)


def needs_push(notification: Notification, *, is_anonymous_poll: bool) -> bool:
    # A failed push leads to an e-mail, so an anonymous vote must not cancel the attempts.
    if is_anonymous_poll and notification.kind is NotificationKind.POLL_OPENED:
        return True
    return notification.read_at is None


def needs_email(
    notification: Notification, *, is_anonymous_poll: bool, can_push: bool, attempt_number: int
) -> bool:
    # A reminder is pushed to non-voters alone, so an e-mail after a failure would identify one.
    if is_anonymous_poll and notification.kind is NotificationKind.POLL_REMINDER:
        return not can_push and attempt_number == 1
    return not can_push or attempt_number == EMAIL_FALLBACK_ATTEMPT_NUMBER


async def prepare_pushes(
    context: DeliveryContext, deliveries: Sequence[Delivery]
) -> dict[UUID, Attempt]:
    now = get_current_time()
    attempt_counts = {delivery.ref_id: delivery.attempt_count for delivery in deliveries}
    attempts: dict[UUID, Attempt] = {}
    fallback_ids = []
    async with context.session_factory.begin() as session:
        result = await session.execute(
            select(Notification, User.locale, QuietHours, IS_ANONYMOUS_POLL.label("is_anonymous"))
            .join(User, User.id == Notification.user_id)
            .outerjoin(QuietHours, QuietHours.user_id == Notification.user_id)
            .where(match_ids(Notification.id, attempt_counts), IS_VISIBLE)
        )
        rows = result.all()
        tokens = await list_tokens_by_user(session, {row.Notification.user_id for row in rows})
        for notification, language, quiet_hours, is_anonymous in rows:
            user_tokens = tokens[notification.user_id]
            can_push = context.adapters.push_sender.is_enabled and bool(user_tokens)
            is_quiet = quiet_hours is not None and is_within_quiet_hours(quiet_hours, now)
            if needs_email(
                notification,
                is_anonymous_poll=is_anonymous,
                can_push=can_push,
                attempt_number=attempt_counts[notification.id],
            ):
                fallback_ids.append(notification.id)
            if (
                can_push
                and not is_quiet
                and needs_push(notification, is_anonymous_poll=is_anonymous)
            ):
                payload = build_payload(notification, language)
                attempts[notification.id] = partial(deliver_pushes, context, user_tokens, payload)
        await add_pending_email_alerts(session, fallback_ids)
    return attempts


PUSH_HANDLER = DeliveryHandler(DeliveryKind.PUSH, RETRY_DELAYS, prepare_pushes)
