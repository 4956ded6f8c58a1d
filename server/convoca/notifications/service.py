from collections.abc import Collection
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    Select,
    Uuid,
    and_,
    false,
    func,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import match_ids, select_member_ids, select_root_id
from convoca.core.clock import get_current_time
from convoca.core.database import count_rows
from convoca.delivery.queue import enqueue_deliveries
from convoca.models.communities import Community, Membership
from convoca.models.conversation import UserBlock
from convoca.models.deliveries import DeliveryKind
from convoca.models.notifications import (
    Notification,
    NotificationChannel,
    NotificationKind,
    NotificationPreference,
)
from convoca.notifications.kinds import (
    BATCHED_KINDS,
    BLOCKABLE_KINDS,
    COLLAPSING_KINDS,
    IN_APP_ONLY_KINDS,
    get_category,
    get_default_channel,
    is_decision_about_recipient,
)
from convoca.notifications.thread_alerts import replace_unread_alerts
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType

# The longest gap between two items of one batch.
BATCH_INTERVAL = timedelta(hours=1)

RecipientIds = Select[UUID] | Select[UUID | None] | Collection[UUID]


def match_channel(kind: NotificationKind, channel: NotificationChannel) -> ColumnElement[bool]:
    """Match the rows of `select_addressee_ids` whose preference for `kind` is `channel`."""
    default_channel = get_default_channel(get_category(kind))
    return func.coalesce(NotificationPreference.channel, default_channel) == channel


def select_addressee_ids(
    kind: NotificationKind,
    community_id: UUID,
    actor_id: UUID | None,
    recipient_ids: RecipientIds | None,
) -> Select[UUID]:
    """Select the addressed members, each joined with their preference for `kind`, if any."""
    statement = (
        select_member_ids(community_id)
        .outerjoin_from(
            Membership,
            NotificationPreference,
            and_(
                NotificationPreference.user_id == Membership.user_id,
                NotificationPreference.community_id == select_root_id(community_id),
                NotificationPreference.category == get_category(kind),
            ),
        )
        .where(Membership.user_id.is_distinct_from(actor_id))
    )
    if kind in BLOCKABLE_KINDS:
        blocker_ids = select(UserBlock.blocker_id).filter_by(blocked_id=actor_id)
        statement = statement.where(Membership.user_id.not_in(blocker_ids))
    if recipient_ids is None:
        return statement
    return statement.where(Membership.user_id.in_(recipient_ids))


async def extend_unread_batches(
    session: AsyncSession,
    kind: NotificationKind,
    community_id: UUID,
    ref_id: UUID,
    *,
    user_ids: Select[UUID],
    now: datetime,
) -> list[UUID]:
    """Add `ref_id` to the recent unread notifications of `kind`, and return their users' ids."""
    extended_user_ids = await session.scalars(
        update(Notification)
        .filter_by(kind=kind, community_id=community_id, read_at=None)
        .where(Notification.user_id.in_(user_ids), Notification.created_at > now - BATCH_INTERVAL)
        .values(item_count=Notification.item_count + 1, ref_id=ref_id, created_at=now)
        .returning(Notification.user_id)
    )
    return list(extended_user_ids)


async def insert_notifications_with_pushes(
    session: AsyncSession, rows: Select[*tuple[Any, ...]], *, is_pushed: ColumnElement[bool]
) -> None:
    """Insert `rows` and queue their pushes in one statement, which evaluates `rows` once."""
    column_names = rows.selected_columns.keys()
    new_rows = rows.add_columns(is_pushed.label("is_pushed")).cte()
    insertion = insert(Notification).from_select(
        column_names, select(*(new_rows.c[name] for name in column_names))
    )
    pushed_ids = select(new_rows.c.id).where(new_rows.c.is_pushed).add_cte(insertion.cte())
    await enqueue_deliveries(session, DeliveryKind.PUSH, pushed_ids)


async def create_notifications(
    session: AsyncSession,
    kind: NotificationKind,
    community_id: UUID,
    ref_id: UUID,
    *,
    actor_id: UUID | None,
    recipient_ids: RecipientIds | None = None,
    post_id: UUID | None = None,
) -> None:
    """Notify the current members of `community_id`, or those of them in `recipient_ids`.

    Skips `actor_id`, applies each recipient's preference and queues the pushes.
    """
    now = get_current_time()
    user_ids = select_addressee_ids(kind, community_id, actor_id, recipient_ids)
    if not is_decision_about_recipient(kind):
        user_ids = user_ids.where(~match_channel(kind, NotificationChannel.OFF))
    if kind in BATCHED_KINDS:
        extended_user_ids = await extend_unread_batches(
            session, kind, community_id, ref_id, user_ids=user_ids, now=now
        )
        user_ids = user_ids.where(~match_ids(Membership.user_id, extended_user_ids))

    rows = user_ids.add_columns(
        Membership.community_id,
        literal(kind.value).label("kind"),
        literal(ref_id, Uuid).label("ref_id"),
        literal(post_id, Uuid).label("post_id"),
        literal(now).label("created_at"),
        func.gen_random_uuid().label("id"),
    )
    if kind in COLLAPSING_KINDS:
        rows = replace_unread_alerts(rows, kind, ref_id)
    is_pushed = (
        false() if kind in IN_APP_ONLY_KINDS else match_channel(kind, NotificationChannel.PUSH)
    )
    await insert_notifications_with_pushes(session, rows, is_pushed=is_pushed)
    await publish_event(
        session, RealtimeEventType.NOTIFICATION_CREATED, community_id, ref_id, notified_at=now
    )


async def count_opted_out_recipients(
    session: AsyncSession,
    kind: NotificationKind,
    community_id: UUID,
    *,
    actor_id: UUID,
    recipient_ids: RecipientIds,
) -> int:
    """Count the recipients whom `create_notifications` skips because their channel is off."""
    user_ids = select_addressee_ids(kind, community_id, actor_id, recipient_ids).where(
        match_channel(kind, NotificationChannel.OFF)
    )
    return await count_rows(session, user_ids)


async def notify_non_member(
    session: AsyncSession, kind: NotificationKind, community: Community, user_id: UUID
) -> None:
    notification = Notification(
        id=uuid4(),
        user_id=user_id,
        community_id=community.id,
        community_name=community.name,
        kind=kind,
        ref_id=community.id,
    )
    session.add(notification)
    await enqueue_deliveries(session, DeliveryKind.PUSH, select(literal(notification.id)))
    await publish_event(
        session, RealtimeEventType.NOTIFICATION_CREATED, community.id, community.id, user_id=user_id
    )
