from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from convoca.authorization.actor import CurrentActor, CurrentUser
from convoca.authorization.tokens import ClaimedSessionId
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page, PageQuery
from convoca.models.notifications import NotificationCategory
from convoca.notifications import device_tokens, inbox, preferences, read_state
from convoca.notifications.schemas import (
    DeviceTokenUpdate,
    EmailAlertsSetting,
    NotificationResponse,
    PreferenceResponse,
    PreferenceUpdate,
    QuietHoursSetting,
    UnreadCount,
)
from convoca.notifications.unsubscribe_router import router as unsubscribe_router

router = APIRouter(tags=["notifications"])
router.include_router(unsubscribe_router)


@router.get("/notifications")
async def list_notifications(
    session: DatabaseSession, actor: CurrentActor, page: PageQuery
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(session, actor=actor, page=page)


@router.get("/notifications/unread-count")
async def count_unread_notifications(session: DatabaseSession, actor: CurrentActor) -> UnreadCount:
    return await inbox.count_unread(session, actor=actor)


@router.put("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(session: DatabaseSession, actor: CurrentActor) -> None:
    await read_state.mark_all_read(session, actor=actor)


@router.put("/notifications/{notification_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notification_read(
    session: DatabaseSession, actor: CurrentActor, notification_id: UUID
) -> None:
    await read_state.mark_read(session, actor=actor, notification_id=notification_id)


@router.get("/communities/{community_id}/notification-preferences")
async def list_notification_preferences(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> Page[PreferenceResponse]:
    return await preferences.list_preferences(session, actor=actor, community_id=community_id)


@router.put(
    "/communities/{community_id}/notification-preferences/{category}",
    status_code=HTTPStatus.NO_CONTENT,
)
async def set_notification_preference(
    session: DatabaseSession,
    actor: CurrentActor,
    community_id: UUID,
    category: NotificationCategory,
    request: PreferenceUpdate,
) -> None:
    await preferences.set_preference(
        session, actor=actor, community_id=community_id, category=category, channel=request.channel
    )


@router.get("/me/quiet-hours")
async def get_quiet_hours(session: DatabaseSession, actor: CurrentActor) -> QuietHoursSetting:
    return QuietHoursSetting(window=await preferences.find_quiet_window(session, actor=actor))


@router.put("/me/quiet-hours", status_code=HTTPStatus.NO_CONTENT)
async def set_quiet_hours(
    session: DatabaseSession, actor: CurrentActor, request: QuietHoursSetting
) -> None:
    await preferences.set_quiet_window(session, actor=actor, window=request.window)


@router.get("/me/email-alerts")
async def get_email_alerts(user: CurrentUser) -> EmailAlertsSetting:
    return EmailAlertsSetting(is_enabled=user.email_alerts_enabled)


@router.put("/me/email-alerts", status_code=HTTPStatus.NO_CONTENT)
async def set_email_alerts(
    session: DatabaseSession, user: CurrentUser, request: EmailAlertsSetting
) -> None:
    await preferences.set_email_alerts(session, user_id=user.id, is_enabled=request.is_enabled)


@router.put("/me/device-token", status_code=HTTPStatus.NO_CONTENT)
async def register_device_token(
    session: DatabaseSession,
    _: CurrentUser,
    session_id: ClaimedSessionId,
    request: DeviceTokenUpdate,
) -> None:
    await device_tokens.register_device_token(session, session_id=session_id, request=request)
