"""The wording of an alert e-mail. Its subject never holds members' text."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.email import Email
from convoca.core.settings import Settings
from convoca.core.translations import get_translation
from convoca.models.announcements import Announcement
from convoca.models.communities import Community
from convoca.models.events import Event
from convoca.models.notifications import Notification
from convoca.models.polls import Poll
from convoca.models.translations import Translatable
from convoca.models.users import Language, User
from convoca.notifications.kinds import REF_TYPES_BY_KIND, RefType
from convoca.notifications.unsubscribe_tokens import encode_unsubscribe_token

TARGET_MODELS: dict[RefType, type[Translatable]] = {
    RefType.ANNOUNCEMENT: Announcement,
    RefType.POLL: Poll,
    RefType.EVENT: Event,
}


async def build_section(
    session: AsyncSession, settings: Settings, notification: Notification, language: Language
) -> str:
    generic_line = get_translation(language, "push", notification.kind)
    ref_type = REF_TYPES_BY_KIND[notification.kind]
    link = settings.build_public_url(f"/links/{ref_type}/{notification.ref_id}")
    community = await session.get_one(Community, notification.community_id)
    if not community.email_includes_text:
        return f"{generic_line}\n{link}"
    target = await session.get_one(TARGET_MODELS[ref_type], notification.ref_id)
    texts = target.list_plain_texts(language, include_urls=True)
    return "\n\n".join([f"{community.name}\n{generic_line}", *filter(None, texts), link])


def build_subject(notifications: Sequence[Notification], language: Language) -> str:
    if len(notifications) > 1:
        return get_translation(language, "alert_email", "subject_for_several")
    generic_line = get_translation(language, "push", notifications[0].kind)
    return get_translation(language, "alert_email", "subject").format(alert=generic_line)


async def build_alert_email(
    session: AsyncSession, settings: Settings, user: User, notifications: Sequence[Notification]
) -> Email | None:
    """Describe the last of `notifications` about each target. Return None if nothing is to send."""
    if not (user.email and user.email_alerts_enabled and notifications):
        return None

    latest_notifications = list({item.ref_id: item for item in notifications}.values())
    sections = [
        await build_section(session, settings, notification, user.locale)
        for notification in latest_notifications
    ]
    token = encode_unsubscribe_token(settings, user.id)
    unsubscribe_url = settings.build_public_url(
        f"/links/unsubscribe/{token}?language={user.locale}"
    )
    footer = get_translation(user.locale, "alert_email", "footer").format(link=unsubscribe_url)
    return Email(
        recipient=user.email,
        subject=build_subject(latest_notifications, user.locale),
        body="\n\n----\n\n".join([*sections, footer]),
        unsubscribe_url=unsubscribe_url,
    )
