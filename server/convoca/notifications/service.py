from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, Uuid, and_, case, delete, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.clock import get_current_time
from convoca.models.communities import Community, Membership
from convoca.models.notifications import (
    Notification,
    NotificationChannel,
    NotificationKind,
    NotificationPreference,
)
from convoca.notifications.kinds import (
    get_category,
    get_default_channel,
    is_decision_about_recipient,
)
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType

RecipientIds = Select[UUID] | Select[UUID | None] | Collection[UUID]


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
    category = get_category(kind)
    root_id = select(Community.root_id).where(Community.id == community_id).scalar_subquery()
    channel = func.coalesce(NotificationPreference.channel, get_default_channel(category))
    rows = (
        select(
            Membership.user_id,
            Membership.community_id,
            literal(kind.value).label("kind"),
            literal(ref_id).label("ref_id"),
            literal(post_id, Uuid).label("post_id"),
            literal(now).label("created_at"),
            case((channel == NotificationChannel.PUSH, now)).label("push_due_at"),
        )
        .outerjoin(
            NotificationPreference,
            and_(
                NotificationPreference.user_id == Membership.user_id,
                NotificationPreference.community_id == root_id,
                NotificationPreference.category == category,
            ),
        )
        .where(
            Membership.community_id == community_id,
            Membership.ended_at.is_(None),
            Membership.user_id.is_distinct_from(actor_id),
        )
    )
    if recipient_ids is not None:
        rows = rows.where(Membership.user_id.in_(recipient_ids))
    if not is_decision_about_recipient(kind):
        rows = rows.where(channel != NotificationChannel.OFF)

    await session.execute(insert(Notification).from_select(rows.selected_columns.keys(), rows))
    await publish_event(
        session, RealtimeEventType.NOTIFICATION_CREATED, community_id, ref_id, notified_at=now
    )


async def delete_unread_notifications(
    session: AsyncSession, kind: NotificationKind, ref_id: UUID, *, user_ids: RecipientIds
) -> None:
    await session.execute(
        delete(Notification)
        .filter_by(kind=kind, ref_id=ref_id, read_at=None)
        .where(Notification.user_id.in_(user_ids))
    )
