import asyncio
import logging
from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from itertools import compress
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.push import PushDeliveryError, PushPayload, PushSender, PushToken
from convoca.core.clock import get_current_time
from convoca.core.translations import get_translation
from convoca.models.auth import UserSession
from convoca.models.notifications import DeviceToken, Notification, QuietHours
from convoca.models.users import Language, User
from convoca.notifications.kinds import REF_TYPES_BY_KIND
from convoca.notifications.quiet_hours import is_within_quiet_hours
from convoca.notifications.visibility import IS_VISIBLE

logger = logging.getLogger(__name__)

BATCH_SIZE = 50
RETRY_DELAYS = [
    timedelta(seconds=30),
    timedelta(minutes=2),
    timedelta(minutes=10),
    timedelta(hours=1),
]


@dataclass(frozen=True)
class Push:
    notification_id: UUID
    payload: PushPayload
    token: PushToken


def build_payload(notification: Notification, language: Language) -> PushPayload:
    data = {
        "id": str(notification.id),
        "kind": notification.kind.value,
        "refType": REF_TYPES_BY_KIND[notification.kind].value,
        "refId": str(notification.ref_id),
    }
    if notification.post_id:
        data["postId"] = str(notification.post_id)
    return PushPayload(message=get_translation(language, "push", notification.kind), data=data)


async def list_tokens_by_user(
    session: AsyncSession, user_ids: Collection[UUID]
) -> defaultdict[UUID, list[PushToken]]:
    rows = await session.execute(
        select(UserSession.user_id, DeviceToken.token, DeviceToken.platform)
        .join(DeviceToken)
        .where(UserSession.user_id.in_(user_ids))
    )
    tokens = defaultdict(list)
    for user_id, token, platform in rows:
        tokens[user_id].append(PushToken(value=token, platform=platform))
    return tokens


def record_attempt(notification: Notification) -> None:
    """Schedule the retry before sending, so that it also happens if the worker is killed."""
    if notification.push_attempt_count < len(RETRY_DELAYS):
        retry_delay = RETRY_DELAYS[notification.push_attempt_count]
        notification.push_due_at = get_current_time() + retry_delay
    notification.push_attempt_count += 1


async def claim_due_pushes(session: AsyncSession) -> tuple[int, list[Push]]:
    """Claim one batch of due notifications. Return their number and the pushes to send."""
    now = get_current_time()
    result = await session.execute(
        select(Notification, User.locale, QuietHours, IS_VISIBLE.label("is_visible"))
        .join(User, User.id == Notification.user_id)
        .outerjoin(QuietHours, QuietHours.user_id == Notification.user_id)
        .where(Notification.push_due_at <= now)
        .order_by(Notification.push_due_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=Notification, skip_locked=True)
    )
    rows = result.all()
    tokens = await list_tokens_by_user(session, {row.Notification.user_id for row in rows})

    pushes: list[Push] = []
    for notification, language, quiet_hours, is_visible in rows:
        notification.push_due_at = None
        is_quiet = quiet_hours is not None and is_within_quiet_hours(quiet_hours, now)
        user_tokens = tokens[notification.user_id]
        if user_tokens and is_visible and not is_quiet and notification.read_at is None:
            record_attempt(notification)
            payload = build_payload(notification, language)
            pushes += [Push(notification.id, payload, token) for token in user_tokens]
    return len(rows), pushes


async def send_push(sender: PushSender, push: Push) -> bool:
    """Return whether `sender` accepted `push`."""
    try:
        await sender.send(push.token, push.payload)
    except PushDeliveryError as error:
        logger.warning("Push of notification_id=%s failed: %s", push.notification_id, error)
        return False
    return True


async def dispatch_push_batch(session: AsyncSession, *, sender: PushSender) -> int:
    """Claim and send one batch of due pushes. Return the number of claimed notifications."""
    claimed_count, pushes = await claim_due_pushes(session)
    if not pushes:
        return claimed_count
    # Releases the row locks, or marking a notification as read would wait for the gateway.
    await session.commit()

    results = await asyncio.gather(*(send_push(sender, push) for push in pushes))
    # One accepted device cancels the retry: the token of an uninstalled app fails every time.
    delivered_ids = {push.notification_id for push in compress(pushes, results)}
    await session.execute(
        update(Notification).where(Notification.id.in_(delivered_ids)).values(push_due_at=None)
    )
    return claimed_count
