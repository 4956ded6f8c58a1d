from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import require_membership
from convoca.core.database import get_deletable_row
from convoca.core.locks import prevent_deletion
from convoca.core.pagination import Page
from convoca.models.base import build_upsert
from convoca.models.communities import Community
from convoca.models.notifications import (
    NotificationCategory,
    NotificationChannel,
    NotificationPreference,
    QuietHours,
)
from convoca.models.users import User
from convoca.notifications.kinds import get_default_channel
from convoca.notifications.schemas import PreferenceResponse, QuietWindow
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType


async def publish_preference_change(session: AsyncSession, user_id: UUID) -> None:
    await publish_event(session, RealtimeEventType.PROFILE_UPDATED, None, user_id, user_id=user_id)


async def list_preferences(
    session: AsyncSession, *, actor: Actor, community_id: UUID
) -> Page[PreferenceResponse]:
    require_membership(actor, community_id)
    community = await get_deletable_row(session, Community, community_id)
    preferences = await session.scalars(
        select(NotificationPreference).filter_by(user_id=actor.id, community_id=community.root_id)
    )
    channels = {preference.category: preference.channel for preference in preferences}
    items = [
        PreferenceResponse(
            category=category, channel=channels.get(category, get_default_channel(category))
        )
        for category in NotificationCategory
    ]
    return Page(items=items, next_cursor=None)


async def set_preference(
    session: AsyncSession,
    *,
    actor: Actor,
    community_id: UUID,
    category: NotificationCategory,
    channel: NotificationChannel,
) -> None:
    require_membership(actor, community_id)
    community = await prevent_deletion(session, Community, community_id)
    await session.execute(
        build_upsert(
            NotificationPreference,
            user_id=actor.id,
            community_id=community.root_id,
            category=category,
            channel=channel,
        )
    )
    await publish_preference_change(session, actor.id)


async def find_quiet_window(session: AsyncSession, *, actor: Actor) -> QuietWindow | None:
    quiet_hours = await session.get(QuietHours, actor.id)
    return QuietWindow.model_validate(quiet_hours, from_attributes=True) if quiet_hours else None


async def set_quiet_window(
    session: AsyncSession, *, actor: Actor, window: QuietWindow | None
) -> None:
    if window is None:
        await session.execute(delete(QuietHours).where(QuietHours.user_id == actor.id))
    else:
        await session.execute(build_upsert(QuietHours, user_id=actor.id, **window.model_dump()))
    await publish_preference_change(session, actor.id)


async def set_email_alerts(session: AsyncSession, *, user_id: UUID, is_enabled: bool) -> None:
    statement = update(User).filter_by(id=user_id).values(email_alerts_enabled=is_enabled)
    # An unsubscribe link can name an erased user.
    if await session.scalar(statement.returning(User.id)):
        await publish_preference_change(session, user_id)
